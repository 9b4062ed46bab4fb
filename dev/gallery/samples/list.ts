import { longLabel, longWord, times, type Samples } from '../sample'

export const list: Samples<'list'> = {
  'One item': { props: { items: ['Passport'] } },
  'Many items': { props: { title: 'A hundred steps', ordered: true, items: times(100, (i) => `Step ${i + 1}`) } },
  'Long labels': { props: { title: longLabel, items: [longLabel, longWord] } },
  'Right to left': { props: { title: 'מה לארוז', ordered: true, items: ['דרכון', 'מטען לטלפון', 'משקפי שמש'] } },
}
