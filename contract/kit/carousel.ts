import { type } from 'arktype'
import { isFields, mapItems } from '../json'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, nameTuples, validItems, Words, quotable } from './fields'

const Film = type({
  '+': 'delete',
  title: Words,
  'year?': quotable(type('number.integer')),
  // A path on the relay: the app loads a remote image from nowhere else.
  'posterUrl?': type(/^\/posters\/\w[\w.-]*$/).as<string>(),
  'rating?': '0 <= number <= 10',
  'externalId?': 'string',
})
export type CarouselItem = typeof Film.infer

export const filmName = ({ title, year }: CarouselItem): string => (year === undefined ? title : `${title} (${year})`)

function fromName(name: unknown): unknown {
  if (typeof name !== 'string') return name
  const year = / \((\d{4})\)$/.exec(name)
  return year ? { title: name.slice(0, year.index), year: Number(year[1]) } : { title: name }
}

export const carousel = defineComponent({
  description: 'Films only, by their usual English title. Posters and ratings are added for you.',
  usage: [{ carousel: ['Alien (1979)'] }],
  props: type({ '+': 'delete', items: validItems(Film), 'title?': Cell }).narrow(({ items }) => items.length > 0),
  expand: (names, { title }) => ({ title, items: nameTuples(mapItems(names, fromName), 'title', 'year') }),
  shorten: ({ items, title }) => [items.map(filmName), { title }],
  unfilled: ({ items, title }) => ({
    title,
    items: mapItems(items, (item) => (isFields(item) ? { title: item.title, year: item.year } : item)),
  }),
  example: {
    items: [
      { title: 'Rear Window', year: 1954 },
      { title: 'Charade', year: 1963 },
      { title: 'Knives Out', year: 2019 },
    ],
  },
  toText: ({ items, title }) =>
    joinLines(
      title,
      ...items.map((item) => `• ${filmName(item)}${item.rating === undefined ? '' : `, rated ${item.rating}`}`),
    ),
})
