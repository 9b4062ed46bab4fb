import { calendarWindow, shiftDay, type Day, type DayRange } from '@va/contract/day'
import { wordsOf } from '../../../format/words'

const mine = 'my (?:day|morning|afternoon|evening|week|schedule|calendar|agenda|diary|meetings|appointments)'
const when =
  '(?:for )?(?:today|tonight|tomorrow(?: morning| afternoon| evening)?|this (?:morning|afternoon|evening|week))'
const openings = [
  `(?:(?:what|how)(?:s| is| does| do| are)|show(?: me)?|check)(?: on| in)? ${mine}(?: ${when})?(?: looks?| looking)?(?: like)?`,
  `what (?:do i have|have i got)(?: on| planned| scheduled| coming up)?(?:(?: in)? ${mine})?`,
  '(?:do i have|have i got) (?:any (?:meetings|appointments|events)|anything(?: on| planned| scheduled)?)',
  'what (?:meetings|appointments|events) (?:do i have|have i got)',
  '(?:when )?am i (?:free|busy)',
  mine,
]
// The whole question must match: "plan my day in Porto" and "my week of spending" are about something else.
const plainQuestion = new RegExp(`^(?:please )?(?:${openings.join('|')})(?: ${when})?(?: please)?$`)

/** The days that a plain English question about one's own schedule means. Any other is left to the model. */
export function scheduleAskedFor(question: string, today: Day): DayRange | undefined {
  const words = wordsOf(question).join(' ')
  if (!plainQuestion.test(words)) return undefined
  if (words.includes('tomorrow')) return { from: shiftDay(today, 1), to: shiftDay(today, 1) }
  return /day|tonight|morning|afternoon|evening/.test(words) ? { from: today, to: today } : calendarWindow(today)
}
