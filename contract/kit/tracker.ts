import { type } from 'arktype'
import { periodOf, shortenPeriod, withoutPeriod } from '../query/period'
import { MeasurementsQuery } from '../query/query'
import { defineComponent } from './defineComponent'

export const tracker = defineComponent({
  description: 'Logged measurements or habits; show: line, average, total, streak.',
  usage: [{ tracker: 'Weight', when: 'last-3-months' }],
  props: type({ '+': 'delete', measurements: MeasurementsQuery }),
  expand: (name, { show, ...rest }) => ({ ...withoutPeriod(rest), measurements: { ...periodOf(rest), name, show } }),
  shorten: ({ measurements: { name, show, ...period } }) => [name, { when: shortenPeriod(period), show }],
  literal: ['measurements'],
  example: { measurements: { name: 'Weight' } },
  toText: ({ measurements }) => measurements.name,
})
