type Reader = (cell: string) => number[] | undefined

const months = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec']
const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']

const weekday = String.raw`(${weekdays.join('|')})(?:s|nes|rs|ur)?(?:day)?\b`
const month = String.raw`(${months.join('|')})(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?\b\.?`
const day = String.raw`(\d\d?)(?:st|nd|rd|th|\.)?(?![\d:])`
const inWords = new RegExp(String.raw`^(?:${weekday},? )?(?:${day} )?${month}(?: ${day})?(?:,? (\d{4}))?`, 'i')
const dayOfWeek = new RegExp(`^${weekday}`, 'i')
const inDigits = /^(\d\d?)([./-])(\d\d?)\2(\d{4}|\d\d)(?!\d)/

const readIso: Reader = (cell) => {
  const match = /^(\d{4})[-/](0\d|1[0-2])(?:[-/](\d\d))?(?!\d)/.exec(cell)
  return match ? [Number(match[1]), Number(match[2]), Number(match[3] ?? 0)] : undefined
}

const readWords: Reader = (cell) => {
  const [, , before, name, after, year = 0] = inWords.exec(cell) ?? []
  if (name) return [Number(year), months.indexOf(name.toLowerCase()) + 1, Number(before ?? after ?? 0)]
  const dayName = dayOfWeek.exec(cell)?.[1]
  return dayName ? [0, 0, weekdays.indexOf(dayName.toLowerCase())] : undefined
}

/** A number over 12 shows which comes first, the day or the month. Without one, the user's own order holds. */
function digitsReader(cells: string[], locale: string): Reader {
  const exceeds = (part: number): boolean => cells.some((cell) => Number(inDigits.exec(cell)?.[part]) > 12)
  const isMonthFirst = exceeds(3) || (/-US\b/.test(locale) && !exceeds(1))
  return (cell) => {
    const match = inDigits.exec(cell)
    return match ? (isMonthFirst ? [4, 1, 3] : [4, 3, 1]).map((part) => Number(match[part])) : undefined
  }
}

function secondsOf(cell: string): number | undefined {
  const match = /(\d\d?)(?=:\d\d| ?[ap]m\b)(?::(\d\d)(?::(\d\d))?(\.\d+)?)? ?([ap]m)?/i.exec(cell)
  if (!match) return undefined
  const [, hour, minute = 0, second = 0, fraction = 0, half] = match
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour)
  return hours * 3600 + Number(minute) * 60 + Number(second) + Number(fraction)
}

/** A number for each cell that holds a date, a time or both, which grows with time. */
export function readMoments(cells: string[], locale: string): (number | undefined)[] {
  const readDigits = digitsReader(cells, locale)
  // Beside 1:05:30, 59:10 is minutes and seconds.
  const hasHours = cells.some((cell) => /^\d\d?:\d\d:\d\d/.test(cell))
  return cells.map((cell) => {
    if (hasHours && /^\d\d?:\d\d(\.\d+)?$/.test(cell))
      return secondsOf(cell.replace(/^\d+/, (minutes) => `0:${minutes.padStart(2, '0')}`))
    const date = readIso(cell) ?? readDigits(cell) ?? readWords(cell)
    if (!date) return /^\d\d?(:| ?[ap]m)/i.test(cell) ? secondsOf(cell) : undefined
    return date.reduce((sum, part) => sum * 100 + part) * 100_000 + (secondsOf(cell) ?? 0)
  })
}
