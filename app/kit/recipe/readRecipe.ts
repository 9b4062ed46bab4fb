import type { PropsOf } from '@va/contract/kit'
import { recipeMark } from '@va/contract/kit/recipe'
import { itemKeys } from '@va/contract/screen/stored'
import { decimalMarkOf, formatCount } from '../../format/numbers'
import { findAmounts, readAmount, scaleAmount, type Amount, type Scaling } from './amounts'
import { isPackSize, joinsParts, leadingAmounts, mayScale, timesIn } from './unmarked'

/** Words and scaled amounts in turn: every odd part is an amount. */
export type Parts = string[]

export type Ingredient = { key: string; parts: Parts }
/** Its `times` are in seconds. */
export type Step = Ingredient & { times: number[] }

/** A recipe for the servings that the user chose. Its notes say what could not be scaled for lack of marks. */
export type Recipe = {
  ingredients: Ingredient[]
  steps: Step[]
  isScaled: boolean
  ingredientsNote?: string
  stepsNote?: string
}

function scaleIn(text: string, amounts: Amount[], scaling: Scaling): Parts {
  const scaled = amounts.flatMap((amount, i) => [
    scaling.factor === 1 ? text.slice(amount.start, amount.end) : scaleAmount(amount, scaling).text,
    text.slice(amount.end, amounts[i + 1]?.start),
  ])
  return [text.slice(0, amounts[0]?.start), ...scaled]
}

/** The seconds that a mark stands for, if it is a time. Its own words decide where they can be read. */
function secondsOf(words: string, note = ''): number | undefined {
  const minutes = /^\s*\d*[.,]?\d+(?=[\d\s–-]*(?:m|min)?$)/.exec(note)?.[0]
  const [read] = timesIn(words)
  // A model may give "30 seconds" as 30, or "2 hours" as 2.
  const isSlip = read !== undefined && findAmounts(words).length === 1 && findAmounts(words)[0]?.ends[0] === minutes
  return minutes === undefined || isSlip ? read : Number(minutes.replace(',', '.')) * 60
}

/** What one mark shows: "1 egg" with the other form "eggs", before the rest of its line. */
function scaleMark(words: string, otherForm: string | undefined, rest: string, scaling: Scaling): Parts {
  if (secondsOf(words, otherForm) !== undefined) return [words]
  const found = findAmounts(words).map((amount) => ({ ...amount, after: amount.after + rest }))
  // Braces round "1 large (28 oz) can" must not give four times as much.
  const leading = leadingAmounts(words)
  const amounts = (Array.isArray(leading) && leading.length === 1 ? found.slice(0, 1) : found).filter(mayScale)
  const parts = scaleIn(words, amounts, scaling)
  const [only] = amounts.length === 1 ? amounts : []
  if (!only || !otherForm || scaling.factor === 1) return parts
  const keepsForm = readAmount(only.ends.at(-1) ?? '') > 1 === scaleAmount(only, scaling).most > 1
  // The other form may repeat the count, as in "2 eggs". In "large (28 oz) cans" its number is the size.
  const repeated = findAmounts(otherForm)
  const other = otherForm.slice(repeated.length >= found.length ? repeated[0]?.end : 0).trim()
  return keepsForm || !parts[2]?.trim() ? parts : [...parts.slice(0, 2), parts[2].replace(/\S.*/s, () => other)]
}

function scaleMarked(line: string, scaling: Scaling): Parts {
  const parts = ['']
  let from = 0
  for (const { 0: whole, 1: words = '', 2: note, index } of line.matchAll(recipeMark)) {
    const before = line.slice(from, index)
    from = index + whole.length
    const rest = line.slice(from, from + 80)
    const isSize = parts.length > 1 && isPackSize(before, words + rest)
    const [first = '', ...others] = isSize ? [words] : scaleMark(words, note, rest, scaling)
    parts.push(`${parts.pop()}${before}${first}`, ...others)
  }
  return [...parts.slice(0, -1), `${parts.at(-1)}${line.slice(from)}`]
}

const longestTimer = 72 * 3600

/** A step's marked times. One with none marked may still name a time by its symbol. */
function timesOf(step: string): number[] {
  const marked: number[] = []
  let hoursEnd: number | undefined
  for (const { 0: whole, 1: words = '', 2: note, index } of step.matchAll(recipeMark)) {
    const seconds = secondsOf(words, note)
    if (seconds === undefined) continue
    // "{1 hr.} {10 min.}" is one time.
    const isRest = hoursEnd !== undefined && seconds < 3600 && joinsParts.test(step.slice(hoursEnd, index))
    marked.push(seconds + (isRest ? (marked.pop() ?? 0) : 0))
    hoursEnd = seconds % 3600 === 0 ? index + whole.length : undefined
  }
  const all = marked.length > 0 ? marked : timesIn(step.replace(recipeMark, '$1'))
  return [...new Set(all.map(Math.round))].filter((seconds) => seconds > 0 && seconds <= longestTimer)
}

const hasMarks = (lines: string[]): boolean => lines.some((line) => line.search(recipeMark) >= 0)

/** A number and the start of its word, by which a step's "500 ml" is known as that of an ingredient. */
const amountsIn = (line: string): string[] =>
  findAmounts(line)
    .filter(mayScale)
    .map(({ ends, after }) => `${ends.join()} ${after.trim().charAt(0)}`)

/** Names the steps that still give an ingredient's amount as written, because the model did not mark it there. */
function unscaledSteps(
  { ingredients, steps }: PropsOf<'recipe'>,
  scaled: Pick<Recipe, 'ingredients' | 'steps'>,
): string {
  const isChanged = ({ parts }: Ingredient): boolean => parts.length > 1
  const changed = new Set(
    scaled.ingredients.flatMap((each, i) => (isChanged(each) ? amountsIn(ingredients[i] ?? '') : [])),
  )
  const numbers = scaled.steps.flatMap((each, i) =>
    !isChanged(each) && amountsIn(steps[i] ?? '').some((amount) => changed.has(amount)) ? i + 1 : [],
  )
  return numbers.length === 0 ? '' : `${numbers.length === 1 ? 'step' : 'steps'} ${numbers.join(', ')}`
}

export function readRecipe(props: PropsOf<'recipe'>, locale: string, wanted?: number): Recipe {
  const { servings = 1, marks = props } = props
  const factor = (wanted ?? servings) / servings
  // The decimal mark is the recipe's own, or else the reader's.
  const decimalMark = /\d([.,])\d{1,2}(?!\d)/.exec(props.ingredients.join('\n'))?.[1] ?? decimalMarkOf(locale)
  const scaling = { factor, decimalMark }
  const isScaled = factor !== 1
  const written = props.servings ? formatCount(servings, 'serving') : '1 batch'
  const times = Number.isInteger(factor * 4) ? scaleIn('1', findAmounts('1'), scaling)[1] : `${wanted}/${servings}`

  function scaleUnmarked(line: string): Parts {
    const amounts = leadingAmounts(line)
    if (Array.isArray(amounts)) return scaleIn(line, amounts, scaling)
    if (!isScaled) return [line]
    return amounts === 'whole' ? ['', `${times} ×`, ` ${line}`] : [`${line} (for ${written})`]
  }

  /** The model may have forgotten the mark, or meant a size, as in "900 g loaf tin". So the line is not guessed at. */
  function scaleAmongMarked(line: string): Parts {
    const parts = scaleMarked(line, scaling)
    const isLeftOut = isScaled && parts.length === 1 && findAmounts(line.replace(recipeMark, '')).some(mayScale)
    return isLeftOut ? [`${parts[0]} (for ${written})`] : parts
  }

  const isMarked = hasMarks(marks.ingredients)
  const scaled = {
    ingredients: itemKeys(props.ingredients).map((key, i) => {
      const line = marks.ingredients[i] ?? ''
      return { key, parts: isMarked ? scaleAmongMarked(line) : scaleUnmarked(line) }
    }),
    steps: itemKeys(props.steps).map((key, i) => {
      const line = marks.steps[i] ?? ''
      return { key, parts: scaleMarked(line, scaling), times: timesOf(line) }
    }),
  }
  const unscaled = isScaled && (hasMarks(marks.steps) ? unscaledSteps(props, scaled) : 'the steps')
  return {
    ...scaled,
    isScaled,
    ingredientsNote:
      isScaled && !isMarked && props.ingredients.some((line) => findAmounts(line).length === 0)
        ? `Amounts in words are for ${written}.`
        : undefined,
    stepsNote: unscaled ? `Amounts in ${unscaled} are for ${written}.` : undefined,
  }
}
