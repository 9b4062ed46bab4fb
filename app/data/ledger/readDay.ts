import { isDay, type Day } from '@va/contract/day'
import { fold } from '../../format/words'

/** What a written date means to those who put the day first, and the month first. The two agree if it is plain. */
export type DayReadings = { dayFirst?: Day; monthFirst?: Day }

const languages = ['en-GB', 'en-US', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'sv', 'da', 'pl', 'tr', 'ru']
const fillers = 'st nd rd th er of the de del r г 年 月 日 년 월 일'.split(' ')
const longestDate = 60

const lettersOf = (text: string): string[] => fold(text).match(/\p{L}+/gu) ?? []

let known: Map<string, number> | undefined

/** Each word that a date may hold, with its month, or 0 for a weekday or a filler. */
function dateWords(): Map<string, number> {
  const namesOf = (options: Intl.DateTimeFormatOptions): string[][] => {
    const formats = languages.map((language) => new Intl.DateTimeFormat(language, options))
    // The firsts of a year's months fall on every weekday too.
    const firsts = Array.from({ length: 12 }, (_, month) => new Date(2021, month, 1, 12))
    return firsts.map((first) => formats.flatMap((format) => lettersOf(format.format(first))))
  }
  const widths = ['long', 'short'] as const
  const months = widths.flatMap((month) => [...namesOf({ month }), ...namesOf({ month, day: 'numeric' })])
  return new Map([
    ...widths.flatMap((weekday) => namesOf({ weekday }).flat()).map((word) => [word, 0] as const),
    ...months.flatMap((names, i) => names.map((name) => [name, (i % 12) + 1] as const)),
    ...fillers.map((word) => [word, 0] as const),
  ])
}

function toDay(year = '', month = '', day = ''): Day | undefined {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : ''
  const written = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
  return isDay(written) ? written : undefined
}

const plainly = (day?: Day): DayReadings => ({ dayFirst: day, monthFirst: day })

/** Reads `2027-04-03`, `20270403`, `3.4.27`, `4/3/2027`, `3 avril 2027` and the like. `thisYear` stands for a missing year. */
export function readDay(text: string, thisYear?: string): DayReadings {
  if (text.length > longestDate) return {}
  const words = lettersOf(text).map((word) => (known ??= dateWords()).get(word))
  if (words.includes(undefined) || text.includes(':')) return {}
  const month = words.filter(Boolean).at(-1)
  const written = fold(text).trim()
  const [first = '', second, third, ...more] =
    /^(\d{4})(\d\d)(\d\d)$/.exec(written)?.slice(1) ?? written.match(/\d+/g) ?? []
  const isYearFirst = first.length === 4

  if (more.length > 0 || (month && third)) return {}
  if (month)
    return plainly(isYearFirst ? toDay(first, String(month), second) : toDay(second ?? thisYear, String(month), first))
  if (isYearFirst) return plainly(toDay(first, second, third))
  if (/[月월]/.test(written) && !third) return plainly(toDay(thisYear, first, second))
  const dayFirst = toDay(third ?? thisYear, second, first)
  // No country writes month.day.year.
  if (dayFirst && written.includes('.')) return plainly(dayFirst)
  return { dayFirst, monthFirst: toDay(third ?? thisYear, first, second) }
}
