import { startsWithTimeUnit } from './findTimes'
import { digit, letter, numberPattern, rangePattern, readRecipeNumber } from './numbers'
import { units } from './units'

export type LineKind = 'ingredient' | 'step'

/** A number, or the two ends of a range and what joins them. */
export type Quantity = {
  start: number
  end: number
  from: string
  joint?: string
  to?: string
  before: string
  after: string
}

const quantity = new RegExp(
  String.raw`(?<!${digit}[.,/:]?|#|${letter}(?<! x))(${numberPattern})(?:(${rangePattern})(${numberPattern}))?`,
  'gi',
)
/** How many characters on either side can decide what a number is. */
const reach = 48

const vessel = /\b(?:pans?|tins?|dish(?:es)?|trays?|skillets?|springform|mou?lds?|ramekins?|\w+form|moule|molde)\b/i
const vesselSize =
  /^[\s-]?\S+ (?:(?!(?:of|in|into|to|the|a|on|onto|over) )[a-z-]+ ){0,2}(?:\w*pan|tin|can|jar|dish|pot|bowl|mou?ld|ramekin|measure|oven)(?:e?s)?\b/i
const pack =
  /^ ?(?:[x×](?![a-z])|\(?\d)|^ (?:\w+ )?(?:can|tin|jar|pack(?:et|age)?|box|bag|bottle|carton|block|sachet|envelope|tub|pot|bar|dose|becher|pck|päckchen|lata|boîte)(?:e?s|n)?\b/i
const sizedPack = /^ ?\S+ (?:can|tin|jar|pack(?:et|age)?|box|bag|bottle|carton|block)\b/i
const spelledAmount =
  /^(?:(?:zest|juice)[a-z ]{0,12} of )?(?:an?|one|two|three|four|five|six|eight|ten|half) (?!little|few|bit)/i
const eachAfter = /^(?:(?! and | then )[^,.;)])*\b(?:each|per|apiece|at a time)\b/i
const eachBefore = /(?:\b(?:each|every|per|je)\b|à)[^,.;]*$/i
const pieces = '(?:balls?|portions?|pieces?|patt(?:y|ies)|scoops?|mounds?)'
const pieceAfter = new RegExp(String.raw`^ ?\S+ (?:${pieces}|(?:of )?(?:the )?(?:batter|dough|mixture|filling))\b`, 'i')
const pieceBefore = new RegExp(String.raw`\b${pieces},? (?:of |weighing |\()?(?:about )?$`, 'i')
const heatBefore = /\b(?:oven|ofen|fan|umluft|gas|mark|thermostat|stufe|at|bei|to):? $/i
const introducesCount = /(?:\b(?:of|from|plus|and|or|von|de|di)|[+:,–]|さじ|カップ) ?$/i
const isAside = /\((?:about|approx\.?|around|roughly|ca\.|~)? ?$/i
const isOpening = /^[\s•*~≈-]*(?:about|approx\.?|approximately|around|roughly|up to|scant|ca\.|etwa|environ)? ?$/i

function candidates(line: string): Quantity[] {
  return [...line.matchAll(quantity)]
    .map(({ 0: whole, 1: from = '', 2: joint, 3: to, index: start }) => {
      const end = start + whole.length
      const before = line.slice(Math.max(0, start - reach), start)
      return { start, end, from, joint, to, before, after: line.slice(end, end + reach) }
    })
    .filter(({ from, to = from }) =>
      [from, to].every((end) => readRecipeNumber(end) > 0 && readRecipeNumber(end) < Infinity),
    )
    .filter(({ after }) => !units.fixed.test(after) && !startsWithTimeUnit(after))
    .filter((each) => !isHeat(each))
}

const isMeasure = ({ after }: Quantity): boolean => units.measure.test(after)
/** "2 C flour" is cups, and "180C" is not. */
const isHeat = (each: Quantity): boolean =>
  (/^ ?C\b/.test(each.after) && readRecipeNumber(each.from) >= 20) ||
  (heatBefore.test(each.before) && !isMeasure(each) && !units.food.test(each.after) && !isOpening.test(each.before))
const isPerPiece = ({ before, after }: Quantity): boolean => eachAfter.test(after) || eachBefore.test(before)
const isSize = ({ before, after }: Quantity): boolean =>
  units.length.test(after) || /^-\p{L}/u.test(after) || /\d ?[x×] ?$/.test(before)

/** An ingredient with no number to change, such as "9-inch pie crust" or "Half a lemon". Equipment is not one. */
export function isCountedWhole(line: string): boolean {
  if (spelledAmount.test(line)) return !vessel.test(line) || /\btins? of\b/i.test(line)
  const [first] = candidates(line)
  if (!first || !isOpening.test(first.before)) return false
  return (isMeasure(first) && sizedPack.test(first.after)) || (isSize(first) && !vessel.test(line))
}

/** The numbers in a line that grow with the servings. */
export function findQuantities(line: string, kind: LineKind): Quantity[] {
  const amounts = candidates(line).filter((each) => !isSize(each))
  if (kind === 'step')
    return amounts
      .filter((each) => (isMeasure(each) && !vesselSize.test(each.after)) || units.food.test(each.after))
      .filter((each) => !isPerPiece(each) && !pieceAfter.test(each.after) && !pieceBefore.test(each.before))

  const endsLine = ({ after }: Quantity): boolean => /^ ?(?:[^\p{Ll}\p{Lu}\s]{0,3}|large|medium|small)$/u.test(after)
  const isAmount = (each: Quantity): boolean =>
    isMeasure(each) || introducesCount.test(each.before) || isAside.test(each.before)
  const first = amounts.find(
    (each) =>
      isOpening.test(each.before) || isAmount(each) || (endsLine(each) && !/\b(?:type?|no\.) ?$/i.test(each.before)),
  )
  // "9x13 dish" and "900 g loaf tin" are equipment.
  if (!first || (/^[x×]\d+ (?!g|ml|oz)/.test(first.after) && vessel.test(line))) return []
  if (isMeasure(first) && vesselSize.exec(first.after)?.[0] === first.after) return []
  // In "2 tins (400 g)" there are more tins, and each holds what it did.
  const packSizeEnd =
    !isMeasure(first) && pack.test(first.after) ? first.end + line.slice(first.end).search(/ (?:or|plus|and) |$/) : 0
  return amounts.filter(
    (each) => each === first || (each.start >= Math.max(first.end, packSizeEnd) && isAmount(each) && !isPerPiece(each)),
  )
}
