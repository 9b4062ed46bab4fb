import { isDay, type Day } from '@va/contract/day'
import { fold } from '../../format/words'

/** What a written date means to those who put the day first, and the month first. The two agree if it is plain. */
export type DayReadings = { dayFirst?: Day; monthFirst?: Day }

const languages = ['en-GB', 'en-US', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'sv', 'da', 'pl', 'tr', 'ru']
/** Their months are looked up only for a date that needs them, since each language takes time to load. */
const moreLanguages = 'ro nb fi cs sk hu el uk bg id ms ca et lv sl sr-Latn is he ar'.split(' ')
const fillers = 'st nd rd th er of the de del r г 年 月 日 년 월 일'.split(' ')
const longestDate = 60

const lettersOf = (text: string): string[] => fold(text).match(/\p{L}+/gu) ?? []

let known: Map<string, number> | undefined
let moreMonths: Map<string, number> | undefined

function namesOf(some: string[], options: Intl.DateTimeFormatOptions): string[][] {
  const formats = some.map((language) => new Intl.DateTimeFormat(language, { ...options, calendar: 'gregory' }))
  // The firsts of a year's months fall on every weekday too.
  const firsts = Array.from({ length: 12 }, (_, month) => new Date(2021, month, 1, 12))
  return firsts.map((first) => formats.flatMap((format) => lettersOf(format.format(first))))
}

const widths = ['long', 'short'] as const
const monthsIn = (some: string[]): (readonly [string, number])[] =>
  widths
    .flatMap((month) => [...namesOf(some, { month }), ...namesOf(some, { month, day: 'numeric' })])
    .flatMap((names, i) => names.map((name) => [name, (i % 12) + 1] as const))

/** Each word that a date may hold, with its month, or 0 for a weekday or a filler. */
function dateWords(): Map<string, number> {
  return new Map([
    ...widths.flatMap((weekday) => namesOf(languages, { weekday }).flat()).map((word) => [word, 0] as const),
    ...monthsIn(languages),
    ...fillers.map((word) => [word, 0] as const),
  ])
}

const aroundOneWord = /^(?:\d\d?[ .-]+\p{L}{3,}[ .,-]+\d\d(?:\d\d)?|\d{4}\.? \p{L}{3,}\.? \d\d?)\.?$/u

function meaningOf(word: string, text: string): number | undefined {
  const meaning = (known ??= dateWords()).get(word)
  if (meaning !== undefined || !aroundOneWord.test(text.trim())) return meaning
  return (moreMonths ??= new Map(monthsIn(moreLanguages))).get(word)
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
  const words = lettersOf(text).map((word) => meaningOf(word, text))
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
