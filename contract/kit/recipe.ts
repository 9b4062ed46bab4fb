import { type } from 'arktype'
import { limits } from '../limits'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, Words, quotable } from './fields'

// A recipe with a line missing is a wrong recipe, so one bad line costs all of it.
const Lines = Words.array().atMostLength(limits.rows)

/**
 * A mark: `{200}` scales, `{1 egg|eggs}` has a second form, and `{1 hr 10 min|70}` is a time, in minutes.
 * The braces of TeX, as in `\frac{1}{2}`, are none.
 */
export const recipeMark = /(?<![}^_]|\\[a-z]{1,12})\{+([^{}|]{1,120})(?:\|([^{}]{0,80}))?\}+/g

const withoutMarks = (lines: string[]): string[] => lines.map((line) => line.replace(recipeMark, '$1'))
const areSame = (a: string[], b: string[]): boolean => a.length === b.length && a.every((line, i) => line === b[i])

const Marks = type({ '+': 'delete', ingredients: Lines, steps: Lines })

const Servings = quotable(type('0 < number <= 10000'))

const Written = type({
  '+': 'delete',
  ingredients: Lines,
  steps: Lines.default(() => []),
  'marks?': 'unknown',
  'title?': Cell,
  'servings?': Servings,
  /** The servings that it opens with, where those differ from what its quantities are written for. */
  'scaleTo?': Servings,
  'image?': 'string',
})

type Props = Omit<typeof Written.infer, 'marks'> & { marks?: typeof Marks.infer }

/** The lines are always clean, for any app, search or copy. `marks` holds the same lines as the model marked them. */
function splitMarks({ marks: given, ingredients, steps, ...rest }: typeof Written.infer): Props {
  const clean = { ...rest, ingredients: withoutMarks(ingredients), steps: withoutMarks(steps) }
  if (!areSame(clean.ingredients, ingredients) || !areSame(clean.steps, steps))
    return { ...clean, marks: { ingredients, steps } }
  const marks = given === undefined ? undefined : Marks(given)
  if (!marks || marks instanceof type.errors) return clean
  const agree = areSame(withoutMarks(marks.ingredients), ingredients) && areSame(withoutMarks(marks.steps), steps)
  return agree ? { ...clean, marks } : clean
}

const Begun = Written.pipe(splitMarks)

export const recipe = defineComponent({
  description:
    'In ingredients and steps, brace every amount that grows with servings (not sizes or per-piece amounts), with |the other of singular and plural if it differs, and every time, with |minutes. Optional: image; scaleTo (other servings, scaled for you).',
  usage: [{ servings: 1, recipe: ['{2 eggs|egg}'], steps: ['Boil in {0.5} l water for {7 min|7}.'] }],
  props: Begun.narrow(({ ingredients, steps }) => ingredients.length > 0 && steps.length > 0),
  partProps: Begun,
  expand: (ingredients, rest) => ({ ...rest, ingredients }),
  shorten: ({ ingredients, steps, marks = { ingredients, steps }, ...rest }) => [
    marks.ingredients,
    { steps: marks.steps, ...rest },
  ],
  defaults: ({ servings, scaleTo }) => ({ servings: scaleTo ?? servings }),
  withoutBraces: (line) => line.replace(recipeMark, '$1'),
  example: splitMarks({
    title: 'Lemon posset',
    servings: 4,
    image: 'food-citrus',
    ingredients: ['{400} ml double cream', '{1/2 cup|cups} sugar', '{1–2 lemons|lemon}, juiced'],
    steps: [
      'Simmer the cream and sugar for {3 minutes|3}.',
      'Stir in the lemon juice.',
      'Pour into glasses and chill for {2 hours|120}.',
    ],
  }),
  toText: ({ title, servings, ingredients, steps }) =>
    joinLines(
      title,
      servings ? `Ingredients for ${servings}` : 'Ingredients',
      ...ingredients.map((ingredient) => `• ${ingredient}`),
      'Steps',
      ...steps.map((step, i) => `${i + 1}. ${step}`),
    ),
})
