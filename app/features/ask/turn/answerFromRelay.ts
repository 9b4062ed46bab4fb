import type { AskRequest } from '@va/contract/ask'
import { dayOf } from '@va/contract/day'
import type { AskEvent } from '@va/contract/events'
import type { FillSources } from '../../../data/fill/fillComponent'
import type { RelayClient } from '../../../data/relay/relayClient'
import { fillSlot } from './fillSlot'
import type { Slot } from './progress'
import { readAnswerStream } from './readAnswerStream'
import { scheduleAskedFor } from './scheduleAskedFor'
import type { Answering, TurnEvent } from './turnMachine'

/** Streams one answer, and fills its components on the device as they arrive. */
export function answerFromRelay(
  body: AskRequest,
  token: string,
  sources: FillSources & { relay: RelayClient },
): Answering {
  let slots: Slot[] = []

  async function missingAgenda(): Promise<Slot | undefined> {
    const calendar = scheduleAskedFor(body.question, dayOf(sources.ports.now()))
    const couldRead = body.calendar?.status === 'included'
    const hasOne = slots.some(({ shown: [first] }) => first?.type === 'agenda' && (first.props.calendar || couldRead))
    if (!calendar || hasOne) return undefined
    const index = Math.max(0, ...slots.map((slot) => slot.index)) + 1
    return fillSlot(index, { type: 'agenda', id: '', props: { calendar } }, sources)
  }

  async function translate(event: AskEvent): Promise<TurnEvent> {
    if (event.type === 'error') return event
    if (event.type === 'done') return { ...event, agenda: await missingAgenda() }
    if (event.type === 'start') slots = []
    if (event.type !== 'component') return { type: 'progress', event }
    const slot = await fillSlot(event.index, event.component, sources)
    slots.push(slot)
    return { type: 'progress', event: { type: 'component', slot } }
  }

  return async (tell, signal) => {
    const error = await readAnswerStream(sources.relay, { body, token, signal }, async (events) => {
      for (const event of events) if (!signal.aborted) tell(await translate(event))
    })
    tell({ type: 'error', error })
  }
}
