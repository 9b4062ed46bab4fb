import { calendarWindow, dayOf, shiftDay, type Day, type DayRange } from '@va/contract/day'
import type { AskEvent } from '@va/contract/events'
import { queryOf } from '@va/contract/query/query'
import { parseComponent, unfilled, unusedId } from '@va/contract/screen/spec'
import { wordsOf } from '../../format/words'
import type { AskSources } from '../account/openStores'
import { resolve } from '../query/resolve'
import { receiveEdit } from './receiveEdit'
import type { Turn } from './turn'
import { idsIn, type Slot, type TurnEvent } from './turnMachine'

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

/** Takes the events of one answer in order, and resolves each query on the device as it arrives. */
export function answerReceiver(
  turn: () => Turn,
  sources: AskSources,
): (event: Exclude<AskEvent, { type: 'read_records' }>) => Promise<TurnEvent> {
  const today = dayOf(new Date(turn().createdAt))
  let slots: Slot[] = []
  let working: Turn['working'] = null

  /** Validates a component again, since app and relay versions drift. Values that came beside a query are discarded. */
  async function receive(index: number, arrived: unknown): Promise<Slot> {
    const parsed = parseComponent(arrived)
    const written = parsed && (queryOf(parsed.component) ? unfilled(parsed.component) : parsed.component)
    if (!parsed || !written) return { index, isDamaged: true, raw: JSON.stringify(arrived) }
    const id = unusedId(written.id, idsIn(slots.filter((slot) => slot.index !== index)))
    const component = { ...written, id }
    const { [id]: result } = await resolve({ components: [component] }, sources, today)
    return { index, component, result, isDamaged: parsed.trimmed && !result }
  }

  async function missingAgenda(): Promise<Slot | undefined> {
    const calendar = scheduleAskedFor(turn().question, today)
    const couldRead = turn().sent.calendar.status === 'included'
    const hasOne = slots.some(
      ({ component }) => component?.type === 'agenda' && (component.props.calendar || couldRead),
    )
    if (!calendar || hasOne) return undefined
    const index = Math.max(0, ...slots.map((slot) => slot.index)) + 1
    return receive(index, { type: 'agenda', id: '', props: { calendar } })
  }

  return async (event) => {
    if (event.type === 'error') return event
    if (event.type === 'done' && event.edit) {
      const edited = await receiveEdit(event.edit, { ...turn(), working }, sources)
      return edited ? { ...event, edited } : { type: 'error', error: 'edit_failed' }
    }
    if (event.type === 'done') return { ...event, agenda: await missingAgenda() }
    if (event.type === 'start') slots = []
    if (event.type === 'working') working = event.working
    if (event.type !== 'component') return { type: 'progress', event }
    const slot = await receive(event.index, event.component)
    slots.push(slot)
    return { type: 'progress', event: { type: 'component', slot } }
  }
}
