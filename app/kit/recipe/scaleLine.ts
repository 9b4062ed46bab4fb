import { decimalMarkOf } from '../../format/numbers'
import { findQuantities, isCountedWhole, type LineKind, type Quantity } from './findQuantities'
import { readRecipeNumber, writeRecipeNumber, type Notation } from './numbers'
import { foodKinds, foods, units } from './units'

export type Scaling = { factor: number; decimalMark: string }

/** Words and quantities in turn: every odd part is a quantity. */
export type ScaledLine = string[]

const portions = 'cup|teaspoon|tablespoon|ounce|pound|pint|litre|liter|stick|clove|slice|sprig|stalk|can|tin|jar'
// The lime in "1 lime leaf" is not what is counted.
const endsPhrase = String.raw`(?=(?:e?s)?(?:$|[,)]| \(| (?:plus|or|and) ))`
const noun = new RegExp(
  String.raw`^((?: (?:${foodKinds}))* )(?:(${portions}|(?:${foods})${endsPhrase})s?|(pinch|bunch|(?:tomato|potato)${endsPhrase})(?:es)?)\b`,
)

/** "1 eggs" reads as a mistake, so the commonest English nouns follow their number. */
const agree = (words: string, count: number): string =>
  words.replace(noun, (_, lead: string, plain?: string, withEs?: string) =>
    count > 1 ? `${lead}${plain ? `${plain}s` : `${withEs}es`}` : `${lead}${plain ?? withEs}`,
  )

function fractionsFor({ from, to = '', after }: Quantity): Notation['fractions'] {
  if (/[.,]/.test(from + to) || units.metric.test(after)) return 'none'
  return (from + to).includes('/') ? 'slash' : 'vulgar'
}

export function scaleLine(line: string, kind: LineKind, { factor, decimalMark }: Scaling): ScaledLine {
  if (kind === 'ingredient' && isCountedWhole(line))
    return factor === 1
      ? [line]
      : ['', `${writeRecipeNumber(factor, { fractions: 'vulgar', decimalMark })} ×`, ` ${line}`]

  const quantities = findQuantities(line, kind)
  const parts = quantities.flatMap((quantity, i) => {
    const { start, end, from, joint, to, after } = quantity
    const words = line.slice(end, quantities[i + 1]?.start)
    if (factor === 1) return [line.slice(start, end), words]
    const values = (to ? [from, to] : [from]).map(
      (written) => readRecipeNumber(written, units.small.test(after)) * factor,
    )
    const notation = { fractions: fractionsFor(quantity), decimalMark }
    return [values.map((value) => writeRecipeNumber(value, notation)).join(joint), agree(words, Math.max(...values))]
  })
  return [line.slice(0, quantities[0]?.start), ...parts]
}

/** The mark that the recipe itself uses, or else the reader's. */
export const recipeDecimalMark = (lines: string[], locale: string): string =>
  /\d([.,])\d{1,2}(?!\d)/.exec(lines.join('\n'))?.[1] ?? decimalMarkOf(locale)
