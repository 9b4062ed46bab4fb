import type { PropsOf } from '@va/contract/kit'
import { longLabel, longWord, times, written, type Samples } from '../sample'

const side = (title: string, values: Record<string, string>): PropsOf<'comparison'>['left'] => ({
  title,
  rows: Object.entries(values).map(([key, value]) => ({ key, value })),
})
const features = (every: number): Record<string, string> =>
  Object.fromEntries(times(40, (i) => [`Feature ${i + 1}`, i % every === 0 ? 'Yes' : 'No']))

export const comparison: Samples<'comparison'> = {
  'One item': { props: { left: side('Train', { Time: '2 h' }), right: side('Bus', { Time: '4 h' }) } },
  'Three with a pick': written({
    title: 'Porto to Lisbon',
    comparison: ['Train', 'Bus', 'Car'],
    pick: 'Train',
    rows: [
      ['Time', '3 h', '3.5 h', '3 h'],
      ['Cost', '€32', '€12', '€65'],
      ['Bags', 'Free', 'free', 'Free'],
    ],
  }),
  'Four options': written({
    comparison: ['Python', 'JavaScript', 'Rust', 'Go'],
    pick: 'Python',
    rows: [
      ['Learning curve', 'Gentle', 'Moderate', 'Steep', 'Gentle'],
      ['Best for', 'Data and scripts', 'Web apps', 'Systems', 'Servers'],
    ],
  }),
  'Bytes and bits': written({
    comparison: ['Disk', 'Line'],
    rows: [
      ['Speed', '100 MB/s', '100 Mb/s'],
      ['Wired', 'Yes', 'yes'],
    ],
  }),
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
