// What can be told about a line without marks, from its numbers and the symbols that most languages share.
// Where that is not enough, a line is multiplied as a whole or left alone, and is never guessed at.
import { findAmounts, readAmount, type Amount } from './amounts'

/** The symbols h, min and s, or a word that they shorten: "1 hr.", "10 Minuten", "a 5-minute rest". */
const timeSymbol =
  /^[ -]?(?:more )?(?:(h|hrs?|h[eo]u?r[ae]?s?)|(min|mins|minut[a-z]{0,2})|secs?|seconde?s?|s)(?![a-zà-ž'’])\.?/i

/** A heat, strength, ratio or size: "180 °C", "70%", "2:1", "23 cm", "9-inch", "9x13" (but not "2 x 400 g"). */
const fixedSymbol =
  /^(?: ?[°º℃℉%"”″]|:\d|-[a-z]| ?(?:[cm]m|inch(?:es)?)\b| ?[x×] ?\d+(?![\d.,]| ?(?:k?g|[cm]?l|oz|lb)\b))/i

/** An amount for each eater: "20 g parmesan per person", "80 g Reis pro Portion". */
const rate =
  /^[^\d,;(]*(?:\b(?:per|pro|par|por|je) |\/ ?)(?:pers|pess|por[tcz]|serv|head|guest)|^[^\d]*[,(] ?per (?:pers|serv)/i

const measureSymbol = /^ ?(?:[mk]?g|[mcd]?l|(?:fl\.? )?oz|lbs?|tsp|tbsp|cups?)(?![a-zà-ž])/i

/** After a count, the size of each pack: "2 x 400 g", "2 (14 oz)", "1 large (28 oz) can", "1 tin (400 g)". */
const packSize = /^(?: ?[x×] ?| \(?)\d|^ (?:can|tin|jar)s? \(|^[^(]*\([^)]*(?:\) (?:can|tin|jar)s?\b|each\))/i

/** The same for a `size` that a model marked as well as the count, by the words `between` the two. */
export const isPackSize = (between: string, size: string): boolean =>
  /^ ?[x×] ?$/.test(between) || (/^[^\d(,]*\($/.test(between) && /^[^()]*(?:\) (?:can|tin|jar)s?\b|each\))/i.test(size))

/** It is a number that could grow with the servings. A model's mark on any other is a slip. */
export const mayScale = ({ ends, after }: Amount): boolean =>
  ends.every((end) => readAmount(end) > 0 && readAmount(end) < Infinity) &&
  ![timeSymbol, fixedSymbol, rate].some((pattern) => pattern.test(after))

/**
 * The amounts to scale in an ingredient: the one that it starts with, and the same in other units.
 * `whole` is a line with further numbers that may or may not grow, and `unknown` one that starts with no amount.
 */
export function leadingAmounts(line: string): Amount[] | 'whole' | 'unknown' {
  const all = findAmounts(line)
  const [first, ...others] = all.filter(mayScale)
  if (!first) return all.every(({ after }) => rate.test(after)) ? [] : 'unknown'
  if (!/^[\s•*~≈-]*$/.test(line.slice(0, first.start))) return 'unknown'
  const [second] = others
  if (!second) return [first]
  if (others.length > 1) return 'whole'
  if (!measureSymbol.test(first.after)) return packSize.test(first.after) ? [first] : 'whole'
  const between = line.slice(first.end, second.start).replace(measureSymbol, '')
  return /^ ?[(/] ?$/.test(between) && measureSymbol.test(second.after) ? [first, second] : 'whole'
}

/** What may stand between the hours and the minutes of one time. */
export const joinsParts = /^,? ?(?:(?:and|et|y|e) )?$/

/** The lengths of time in a step, in seconds. A range gives its shorter end, which is when to check. */
export function timesIn(step: string): number[] {
  const times: { seconds: number; unit: number; isSure: boolean }[] = []
  let last: { end: number; time?: (typeof times)[number]; mayBeHours?: boolean } = { end: 0 }
  for (const { start, end, ends, after } of findAmounts(step)) {
    const [symbol = '', inHours, inMinutes] = timeSymbol.exec(after) ?? []
    const between = step.slice(last.end, start)
    const count = readAmount(ends[0] ?? '')
    // The 30 in "1h30" has no symbol of its own.
    const isBare = last.time && /^ ?$/.test(between) && /^m?(?:[.,;)]|$)/.test(after)
    const unit = inHours ? 3600 : inMinutes ? 60 : symbol ? 1 : isBare ? (last.time?.unit ?? 0) / 60 : 0

    if (unit < 1) last = { end, mayBeHours: count <= 12 }
    else if (last.time && last.time.unit > unit && joinsParts.test(between)) {
      last = {
        end: end + symbol.length,
        time: Object.assign(last.time, { unit, seconds: last.time.seconds + count * unit }),
      }
    } else {
      // The upper end of "45 min to 1 h", and parts of a time: "1 Stunde 10 Minuten", "6:30 min", "1 hour and a half".
      const isUpperEnd = last.time && /^ ?(?:[-–—~]|to|or|à|a|bis) ?$/.test(between)
      const isPart =
        (last.mayBeHours && /^(?::| ?[^\s,]+(?: (?!for )\S{1,3})? )$/.test(between)) ||
        /^ \S+ (?:a half|demie|media)/.test(after.slice(symbol.length))
      const time = { seconds: count * unit, unit, isSure: !isUpperEnd && !isPart }
      times.push(time)
      last = { end: end + symbol.length, time }
    }
  }
  return times.filter(({ isSure }) => isSure).map(({ seconds }) => seconds)
}
