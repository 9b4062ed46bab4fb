import { type } from 'arktype'
import { ItemSubjects } from '../pictures'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, nameTuples, quotable, validItems, withoutInvalid } from './fields'

const Pin = type({
  '+': 'delete',
  lat: quotable(type('-90 <= number <= 90')),
  lng: quotable(type('-180 <= number <= 180')),
  label: Cell,
  'note?': Cell,
})
export type Pin = typeof Pin.infer

const Given = type({ '+': 'delete', pins: validItems(Pin), 'title?': Cell, 'image?': ItemSubjects })

const place = ['label', 'lat', 'lng']

export const map = defineComponent<typeof Given.infer>({
  description: 'Only with coordinates that you are sure of. Notes go on the pins, never in a second list.',
  usage: [{ map: [['Ribeira', 41.1407, -8.613, 'Riverside cafés']] }],
  props: withoutInvalid(
    { image: ItemSubjects },
    Given.narrow(({ pins }) => pins.length > 0),
  ),
  expand: (pins, { title, image }) => ({
    title,
    image,
    pins: nameTuples(nameTuples(pins, ...place), ...place, 'note'),
  }),
  shorten: ({ pins, title, image }) => [
    pins.map(({ label, lat, lng, note }) => (note === undefined ? [label, lat, lng] : [label, lat, lng, note])),
    { title, image },
  ],
  example: {
    pins: [
      { lat: 38.6916, lng: -9.216, label: 'Belém Tower' },
      { lat: 38.7139, lng: -9.1335, label: 'São Jorge Castle' },
      { lat: 38.7033, lng: -9.1789, label: 'LX Factory' },
    ],
  },
  toText: ({ pins, title }) =>
    joinLines(title, `Map of ${pins.map(({ label, note }) => (note ? `${label} (${note})` : label)).join(', ')}`),
})
