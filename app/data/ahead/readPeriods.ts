import { formatDay, isDay, shiftDay, type Day } from '@va/contract/day'
import { daysOf, unitAround, type TimeUnit } from '@va/contract/query/period'
import { formatPeriod, namePeriod } from '../../format/time'
import { holidays } from './lexicon'

// A period here is as the shorthand writes it: `last-month`, `2027-03`, `2026-03-01..today` or `all`.

const months = 'january february march april may june july august september october november december'.split(' ')
const weekdays = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ')
const numbers = 'one two three four five six seven eight nine ten eleven twelve'.split(' ')
/** Those of the north. A row names their days, so nobody in the south is misled. */
const seasons = ['spring', 'summer', 'autumn', 'winter']

/** The likeliest first, for finishing a half-typed word. */
export const periodWords = [
  ...'month week year this last today yesterday tomorrow since past next'.split(' '),
  ...[months, weekdays, seasons, numbers].flat(),
  ...'previous tonight fortnight christmas easter halloween lately recently ever start beginning couple'.split(' '),
]

/** `isAhead` takes a bare "Friday" or "March" for the one to come. */
type Clock = { today: Day; isAhead: boolean }
type Rule = [pattern: string, read: (parts: (string | undefined)[], clock: Clock) => string | undefined]

const month = `(${months.map((name) => `${name.slice(0, 3)}(?:${name.slice(3)})?`).join('|')}|sept)(?! i )`
const count = `([1-9]\\d{0,2}|${numbers.join('|')}|couple(?: of)?|few)`
const unit = '(day|week|month|year)'
const side = '(?:(this|last|next) )?'
const year = '(?: (?:of )?((?:19|20)\\d\\d|last year|this year))?'
const date = '(\\d\\d?)(?:st|nd|rd|th)?'

const countOf = (word = ''): number => Number(word) || numbers.indexOf(word) + 1 || ({ a: 1, few: 3 }[word] ?? 2)
const monthOf = (word = ''): number => months.findIndex((name) => name.startsWith(word)) + 1
const padded = (number: number | string = ''): string => String(number).padStart(2, '0')

function unitsAgo(name: string | undefined, ago: number, today: Day): string {
  const { from, to } = unitAround(today, name as TimeUnit, -ago)
  return `${from}..${to}`
}

/** The day of the year `MM-DD` in the year that was said, or else in the nearest on the side that is meant. */
function inYear(day: string, said: string | undefined, which: string | undefined, { today, isAhead }: Clock): Day {
  const now = Number(today.slice(0, 4))
  if (said) return `${Number(said) || now - Number(said === 'last year')}-${day}`
  const isLater = which === 'next' || (isAhead && which !== 'last')
  return `${isLater ? now + Number(day < today.slice(5)) : now - Number(day > today.slice(5))}-${day}`
}

function monthsFrom(
  first: number,
  length: number,
  said: string | undefined,
  which: string | undefined,
  clock: Clock,
): string {
  const thisMonth = `${clock.today.slice(0, 7)}-01`
  const nearest = inYear(`${padded(first)}-01`, said, which, { ...clock, today: thisMonth })
  // In January, "last January" and "next January" are both a year away.
  const isRunning = !said && nearest <= thisMonth && unitAround(nearest, 'month', length).from > thisMonth
  const shift = isRunning && which === 'last' ? -12 : isRunning && which === 'next' ? 12 : 0
  return `${unitAround(nearest, 'month', shift).from}..${unitAround(nearest, 'month', shift + length - 1).to}`
}

function dayCalled(
  name: string | undefined,
  number: string | undefined,
  said: string | undefined,
  clock: Clock,
): Day | undefined {
  const day = inYear(`${padded(monthOf(name))}-${padded(number)}`, said, undefined, clock)
  return isDay(day) ? day : undefined
}

function weekdayCalled(place: number, which: string | undefined, { today, isAhead }: Clock): Day {
  const day = shiftDay(unitAround(today, 'week').from, place)
  if (which === 'next') return shiftDay(day, 7)
  if (which === 'last') return day < today ? day : shiftDay(day, -7)
  return shiftDay(day, isAhead ? 7 * Number(day < today) : -7 * Number(day > today))
}

function holidayFrom(
  first: string,
  last: string,
  said: string | undefined,
  which: string | undefined,
  clock: Clock,
): string {
  // From July on, "this Christmas" is the one to come.
  const isThisYear = which === 'this' && clock.today.slice(5) >= '07'
  const from = inYear(first, said ?? (isThisYear ? 'this year' : undefined), which, clock)
  return `${from}..${Number(from.slice(0, 4)) + Number(last < first)}-${last}`
}

/** The days of the holidays that move, in a year from 1900 to 2099. */
const movable: Record<string, (year: number) => [Day, Day]> = {
  // From Good Friday to the Monday, around the Sunday after Gauss's full moon.
  'easter(?: weekend)?'(year) {
    const moon = (19 * (year % 19) + 24) % 30
    const sunday = unitAround(shiftDay(`${year}-03-22`, moon - Number(moon >= 28)), 'week').to
    return [shiftDay(sunday, -2), shiftDay(sunday, 1)]
  },
  'black friday'(year) {
    const day = weekdayCalled(4, undefined, { today: `${year}-11-23`, isAhead: true })
    return [day, day]
  },
}

const holidayRules: Rule[] = [
  ...holidays.map(([names, first, last = first]): Rule => [
    `${side}(?:${names})${year}`,
    ([which, said], clock) => holidayFrom(first, last, said, which, clock),
  ]),
  ...Object.entries(movable).map(([name, daysIn]): Rule => [
    `${side}${name}${year}`,
    ([which, said], clock) => {
      const [start] = daysIn(Number(clock.today.slice(0, 4)))
      return daysIn(Number(inYear(start.slice(5), said, which, clock).slice(0, 4))).join('..')
    },
  ]),
]

const rolling: Record<string, string> = { week: '7-days', fortnight: '14-days', month: '30-days', year: '365-days' }

/** Longer phrases come before those that they hold. */
const rules: Rule[] = [
  ['(?:of )?all time|ever|since (?:i|we) (?:started|began)(?: tracking| logging)?', () => 'all'],
  ['(?:same|this) month last year|a year ago', (_, { today }) => unitsAgo('month', 12, today)],
  ['ytd|year to date|since (?:the )?new year|for the year', () => 'this-year'],
  ['mtd|month to date|for the month(?! of)', () => 'this-month'],
  [`since the (?:start|beginning) of (?:the|this) ${unit}`, ([name]) => `this-${name}`],
  [`${unit} before last`, ([name], { today }) => unitsAgo(name, 2, today)],
  [`(?:${count}|(a)) ${unit}s? ago`, ([n, a, name], { today }) => unitsAgo(name, countOf(n ?? a), today)],
  [`${date} (?:of )?${month}${year}`, ([number, name, said], clock) => dayCalled(name, number, said, clock)],
  [`${month} ${date}${year}`, ([name, number, said], clock) => dayCalled(name, number, said, clock)],
  [
    `${side}(?:month of )?${month}${year}`,
    ([which, name, said], clock) => monthsFrom(monthOf(name), 1, said, which, clock),
  ],
  [
    `${side}(${seasons.join('|')})${year}`,
    ([which, name = '', said], clock) => monthsFrom(3 * seasons.indexOf(name) + 3, 3, said, which, clock),
  ],
  [`q([1-4])${year}`, ([nth, said], clock) => monthsFrom(3 * Number(nth) - 2, 3, said, undefined, clock)],
  [
    '(this|last) quarter',
    ([which], { today }) => {
      const first = -((Number(today.slice(5, 7)) - 1) % 3) - (which === 'last' ? 3 : 0)
      return `${unitAround(today, 'month', first).from}..${unitAround(today, 'month', first + 2).to}`
    },
  ],
  ['since christmas', (_, clock) => `${inYear('12-25', undefined, 'last', clock)}..today`],
  ...holidayRules,
  [
    `(last|past|previous|next) ${count} ${unit}s?`,
    ([which, n, name]) =>
      `${which === 'next' ? which : 'last'}-${name === 'week' ? `${7 * countOf(n)}-day` : `${countOf(n)}-${name}`}s`,
  ],
  ['(?:the last|past|last(?= fortnight)) (week|fortnight|month|year)(?! of)', ([name = '']) => `last-${rolling[name]}`],
  ['(?:the next|coming|next(?= fortnight)) (week|fortnight|month|year)', ([name = '']) => `next-${rolling[name]}`],
  ['(?:the )?(?:(?:week|month|year) before|previous (?:week|month|year)(?= $))', () => 'before'],
  [
    '(this|current|last|next) (week|month|year)s?',
    ([which, name]) => `${which === 'current' ? 'this' : which}-${name}`,
  ],
  [
    '(this|last|next|over the|the) weekend',
    ([said], clock) => {
      const which = said === 'over the' && !clock.isAhead ? 'last' : said
      // "What do I spend at the weekend" may mean every one.
      if (which === 'the' && !clock.isAhead) return undefined
      const sunday = weekdayCalled(6, which, { ...clock, isAhead: true })
      return `${shiftDay(sunday, -1)}..${sunday}`
    },
  ],
  [
    `(?<! a )${side}(${weekdays.join('|')})`,
    ([which, name = ''], clock) => weekdayCalled(weekdays.indexOf(name), which, clock),
  ],
  [
    'on the (\\d\\d?)(?:st|nd|rd|th)(?= $)',
    ([number], { today, isAhead }) => {
      const gap = Math.sign(Number(today.slice(8)) - Number(number))
      const day =
        unitAround(today, 'month', isAhead ? Math.max(gap, 0) : Math.min(gap, 0)).from.slice(0, 8) + padded(number)
      return isDay(day) ? day : undefined
    },
  ],
  ['todays?|tonight', () => 'today'],
  ['(yesterday|tomorrow)s?', ([name]) => name],
  ['lately|recently', () => 'last-30-days'],
  ['((?:19|20)\\d\\d)', ([said]) => said],
]
/** `20th to 27th december` */
const daysOfOneMonth = new RegExp(` ${date} (to|and) (?:the )?${date} (?:of )?${month}(?= )`)
const patterns = rules.map(([pattern, read]) => [new RegExp(` (?:${pattern})(?= )`, 'g'), read] as const)

/** The words with `@0`, `@1`… in place of the periods that they name. What is not understood stays as it was. */
export function readPeriods(words: string[], today: Day, isAhead = false): { words: string[]; periods: string[] } {
  const found: string[] = []
  const mark = (period: string): string => ` @${found.push(period) - 1}`
  let text = ` ${words.join(' ')} `.replace(daysOfOneMonth, ' $1 $4 $2 $3 $4')
  for (const [pattern, read] of patterns)
    text = text.replace(pattern, (whole, ...parts: string[]) => {
      const period = read(parts.slice(0, -2), { today, isAhead })
      return period ? mark(period) : whole
    })

  function span(first = '', last = ''): string {
    const [{ from: start = '' }, { to = '' }] = [daysOf(first, today), daysOf(last, today)]
    // The December of "December to February" is the one before that February.
    const isTooLate = start > to && isDay(to) && first.includes('-01..')
    const from = isTooLate ? inYear(start.slice(5), undefined, 'last', { today: to, isAhead }) : start
    return isDay(from) && isDay(to) && from <= to ? mark(`${from}..${last === 'today' ? last : to}`) : ' since'
  }
  text = text
    .replace(/ (?:between @(\d+) and|(?:from )?@(\d+) (?:to|until|till|through)) @(\d+)/g, (whole, a, b, last) =>
      / compare/.test(text) ? whole : span(found[a ?? b], found[last]),
    )
    .replace(
      / (?:since (?:the )?(?:(?:start|beginning) of )?@(\d+)|from @(\d+) (?:onwards?|(?:to|until|till) now))/g,
      (_, a, b) => span(found[a ?? b], 'today'),
    )
  const left = text.trim().split(' ')
  return { words: left, periods: left.flatMap((word) => (word[0] === '@' && found[Number(word.slice(1))]) || []) }
}

/** The day, week, month or year before one. Other periods have none. */
export function periodBefore(period: string, today: Day): string | undefined {
  if (/^this-\w+$/.test(period)) return period.replace('this', 'last')
  const { from, to } = daysOf(period, today)
  if (!from || !isDay(from)) return undefined
  const name = ['day', 'week', 'month', 'year'].find((each) => unitsAgo(each, 0, from) === `${from}..${to}`)
  return name && unitsAgo(name, 1, from)
}

/** By its days, so that nobody has to guess what "last 3 months" was taken for: `December 2026`, `Since 1 Mar 2026`. */
export function describePeriod(period: string, today: Day): string {
  const days = daysOf(period, today)
  if (days.from && days.from < today && days.to === today) return `Since ${formatDay(days.from)}`
  if (days.from?.endsWith('-01') && days.to && days.to === unitAround(days.to, 'month').to && !namePeriod(days))
    return `${formatDay(days.from, 'MMM y')} to ${formatDay(days.to, 'MMM y')}`
  const name = namePeriod(days) ?? formatPeriod(days) ?? 'All time'
  return days.from && days.to && days.from <= today && days.to > today && namePeriod(days) ? `${name} so far` : name
}
