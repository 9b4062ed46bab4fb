import type { AskEvent } from '@va/contract/events'
import type { KitComponent } from '@va/contract/screen/spec'
import { answer, type AnswerPorts } from '../../relay/ask/answer'
import { plainRequest } from './plainRequest'

/** What an app shows once it has taken these events in. */
export function screenOf(events: AskEvent[]) {
  const kept = events.slice(events.findLastIndex(({ type }) => type === 'start'))
  const components = kept.filter((event) => event.type === 'component').sort((a, b) => a.index - b.index)
  return {
    title: kept.findLast((event) => event.type === 'title')?.title,
    components: components.map(({ component }) => component as KitComponent),
    working: kept.findLast((event) => event.type === 'working')?.working,
    last: kept.at(-1),
  }
}

/** Runs `answer` with no server in front. `events` grows while it runs. */
export function runAnswer(
  ports: Pick<AnswerPorts, 'primary'> & Partial<AnswerPorts>,
  request = {},
  signal = new AbortController().signal,
) {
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
