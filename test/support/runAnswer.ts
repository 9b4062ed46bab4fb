import type { AskEvent } from '@va/contract/events'
import { answer } from '../../relay/ask/answer'

export const plainRequest = {
  question: 'What is new?',
  now: '2027-03-15T10:00:00+01:00',
  timeZone: 'Europe/Berlin',
  locale: 'en-GB',
}

/** What an app shows once it has taken these events in. */
export function screenOf(events: AskEvent[]) {
  const kept = events.slice(events.findLastIndex(({ type }) => type === 'start'))
  const components = kept.filter((event) => event.type === 'component').sort((a, b) => a.index - b.index)
  return {
    title: kept.findLast((event) => event.type === 'title')?.title,
    components: components.map(({ component }) => component),
    working: kept.findLast((event) => event.type === 'working')?.working,
    last: kept.at(-1),
  }
}

/** Runs `answer` with no server in front. `events` grows while it runs. */
export function runAnswer(ports, request = {}, signal = new AbortController().signal) {
  const events: AskEvent[] = []
  const faults: unknown[] = []
  const finished = answer(
    { ...plainRequest, ...request },
    { films: { resolve: (items) => items }, ...ports },
    { signal, onEvent: (event) => events.push(event), onFault: (fault) => faults.push(fault) },
  )
  return Object.assign(
    finished.then((facts) => ({ ...screenOf(events), events, facts, faults })),
    { events },
  )
}
