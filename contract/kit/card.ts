import { type, type ArkErrors } from 'arktype'
import { filledFromSpending, shortenSpending, SpendingQuery } from '../query/query'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, nameTuples, validItems, withoutInvalid, Words } from './fields'

const Tone = type("'tip' | 'warning' | 'care'")

const Given = type({
  '+': 'delete',
  /** Where there are `figures` it is made from them and their `heading`, for an app that knows none. */
  title: Cell.default(''),
  'body?': Cell,
  'value?': Cell,
  'image?': 'string',
  'tone?': Tone,
  'figures?': validItems(type({ '+': 'delete', label: Cell, value: Words })),
  'heading?': Cell,
  'spending?': SpendingQuery,
})
type Card = typeof Given.infer

function titleOf({ title, heading, figures }: Card): string {
  return figures ? joinLines(heading, ...figures.map(({ label, value }) => `${label}: ${value}`)) : title
}

function withTitle(given: Card): Card {
  const { heading, ...card } = given
  const { value, tone, ...keyFigures } = given
  return given.figures ? { ...keyFigures, title: titleOf(given) } : card
}

const cardWith = (fewestFigures: number): ((written: unknown) => Card | ArkErrors) =>
  withoutInvalid(
    { tone: Tone },
    // Figures beside a query would pass for the user's own.
    Given.pipe(withTitle).narrow(({ title, figures, spending }) =>
      figures ? figures.length >= fewestFigures && !spending : title.trim() !== '',
    ),
  )

export const card = defineComponent<Card>({
  description: 'The answer, large; 2-4 short key figures; or one callout (tip, warning, care). Optional: image.',
  usage: [
    { card: 'Height', value: '330 m', body: 'With antennas.' },
    {
      card: [
        ['Range', '4 m'],
        ['Power', '5 V'],
      ],
    },
    { card: 'See a doctor if', tone: 'warning', body: '…' },
    { card: 'Coffee', spending: '2027', match: 'coffee|latte|cafe' },
  ],
  props: cardWith(1),
  // The body follows the figures in a part of its own.
  partProps: cardWith(0),
  expand: (head, { title, ...rest }) =>
    Array.isArray(head)
      ? { ...rest, heading: title, figures: nameTuples(head, 'label', 'value') }
      : { ...rest, title: head },
  shorten: ({ title, spending, figures, heading, ...rest }) =>
    figures
      ? [figures.map(({ label, value }) => [label, value]), { ...rest, title: heading }]
      : [title, { ...rest, ...shortenSpending(spending) }],
  unfilled: filledFromSpending('value'),
  example: { title: 'Eiffel Tower', value: '330 m', body: 'The height with its antennas.', image: 'place-paris' },
  toText: (props) => {
    const { value, body, spending } = props
    return joinLines(
      value ? `${props.title}: ${value}${spending?.per ? ` per ${spending.per}` : ''}` : titleOf(props),
      body,
    )
  },
})
