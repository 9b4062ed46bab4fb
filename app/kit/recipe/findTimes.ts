import { digit, letter, numberPattern, rangePattern, readRecipeNumber } from './numbers'

const { raw } = String
const unitNames = {
  seconds: 'seconde?s?|secondi|secs?|s|sekunden?|segundos?|секунд[уы]?|秒|ثانية|ثوان',
  minutes: 'minut(?:e[snr]?|os?|i|y)?|mins?|dakika|минут[уы]?|мин|分(?!の\\d|之)|분|دقيقة|دقائق|דקות',
  hours: 'hours?|hrs?|h|stunden?|std|heures?|horas?|or[ae]|uur|час(?:а|ов)?|時間|小时|ساع(?:ة|ات)',
}
const fractions = { 'half an': 0.5, 'half a': 0.5, 'quarter of an': 0.25, 'three quarters of an': 0.75 }
const ones = { an: 1, a: 1, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9 }
const tens = { ten: 10, twenty: 20, thirty: 30, forty: 40, fifty: 50, ninety: 90 }
const others = { twelve: 12, fifteen: 15, 'twenty-five': 25, 'thirty-five': 35, 'forty-five': 45 }
const spelled: Record<string, number> = { ...fractions, ...ones, ...tens, ...others }

const word = raw`(?<!${letter}|-)(?:${Object.keys(spelled).join('|')})(?= (?:hour|minute|seconds|to |or |and a half))`
const unit = raw`(?:${Object.values(unitNames)
  .map((names) => `(${names})`)
  .join('|')})(?!${letter})`
const half = '( and a half| y media| et demie|半)?'
const time = new RegExp(
  raw`(?<!${digit}|/)(${numberPattern}|${word})(?:${rangePattern}(?:${numberPattern}|[a-z]{3,7}))?${half}(?: more| additional| extra| further)?[\s-]?${unit}(?:(?<=h) ?([0-5]\d)(?!\d| ?min))?${half}`,
  'gi',
)
const timeUnit = new RegExp(raw`^[\s-]?${unit}`, 'i')
const range = new RegExp(`^${rangePattern}$`)
const longestSeconds = 72 * 3600

/** Ways of writing a time that would otherwise be read as only their last or first part. */
const respell = (step: string): string =>
  step
    .replace(/\b(?:between|entre|zwischen|tra) (\S{1,9}) (?:and|y|et|und|e) /gi, '$1 to ')
    .replace(/ty (?=one|two|three|four|five|six|seven|eight|nine)/gi, 'ty-')
    .replace(/(\d):([0-5]\d) ?min\w*/gi, '$1 min $2 s')
    .replace(/(\d):([0-5]\d) ?(?:hours?|hrs?|h|std)\b/gi, '$1 h $2 min')
    .replace(/(\d ?min ?[0-5]\d)(?=$|[.,;)](?!\d))/gi, '$1 s')
    .replace(/(\d ?h ?\d\d?)m\b/gi, '$1 min')

export const startsWithTimeUnit = (text: string): boolean => timeUnit.test(text)

/** The lengths of time that a step names, in seconds. A range gives its shorter end, which is when to check. */
export function findTimes(written: string): number[] {
  const step = respell(written)
  const times: { seconds: number; unit: number; end: number; isUpperEnd: boolean }[] = []
  for (const match of step.matchAll(time)) {
    const [whole, count = '', halfBefore, inSeconds, inMinutes, , bareMinutes = 0, halfAfter] = match
    const unit = inSeconds ? 1 : inMinutes ? 60 : 3600
    const amount = (spelled[count.toLowerCase()] ?? readRecipeNumber(count)) + (halfBefore || halfAfter ? 0.5 : 0)
    const found = { seconds: amount * unit + Number(bareMinutes) * 60, unit, end: match.index + whole.length }

    const last = times.at(-1)
    const between = step.slice(last?.end, match.index)
    if (last && last.unit > unit && /^,? ?(?:and |und |et |y |e )?$/.test(between))
      Object.assign(last, found, { seconds: last.seconds + found.seconds })
    else times.push({ ...found, isUpperEnd: last !== undefined && range.test(between) })
  }
  const lengths = times.filter(({ isUpperEnd }) => !isUpperEnd).map(({ seconds }) => Math.round(seconds))
  return [...new Set(lengths)].filter((seconds) => seconds > 0 && seconds <= longestSeconds)
}
