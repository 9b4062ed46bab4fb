import type { PropsOf } from '@va/contract/kit'
import { longLabel, longWord, times, type Samples } from '../sample'

const side = (title: string, values: Record<string, string>): PropsOf<'comparison'>['left'] => ({
  title,
  rows: Object.entries(values).map(([key, value]) => ({ key, value })),
})
const features = (every: number): Record<string, string> =>
  Object.fromEntries(times(40, (i) => [`Feature ${i + 1}`, i % every === 0 ? 'Yes' : 'No']))

export const comparison: Samples<'comparison'> = {
  'One item': { props: { left: side('Train', { Time: '2 h' }), right: side('Bus', { Time: '4 h' }) } },
  'Missing values': {
    props: {
      left: side('Train', { Time: '2 h', 'Dining car': 'Yes' }),
      right: side('Bus', { 'Wi-Fi': 'Free', time: '4 h' }),
    },
  },
  'Many items': { props: { left: side('Basic', features(3)), right: side('Plus', features(1)) } },
  'Long labels': {
    props: { left: side(longLabel, { [longLabel]: longWord }), right: side(longWord, { [longLabel]: longLabel }) },
  },
  'Right to left': {
    props: {
      left: side('القطار', { المدة: 'ساعتان', السعر: '40 درهماً' }),
      right: side('الحافلة', { المدة: 'أربع ساعات', السعر: '25 درهماً' }),
    },
  },
}
