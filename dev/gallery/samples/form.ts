import { longLabel, longWord, written, type Samples } from '../sample'

export const form: Samples<'form'> = {
  'One question': written({ form: [['Where are you travelling from?']] }),
  'Right to left': written({
    form: [
      ['الميزانية', 'مثلًا 500'],
      ['الاستخدام', 'عمل', 'ألعاب'],
    ],
    submit: 'تابع',
  }),
  'Long labels': written({
    title: longLabel,
    form: [
      [longWord, longLabel],
      [longLabel, longWord, longLabel],
    ],
    submit: longLabel,
  }),
}
