import { clientCan, type AskRequest } from '@va/contract/ask'
import { calendarWindow } from '@va/contract/day'
import type { Fields } from '@va/contract/json'
import { unlessEmpty } from '@va/contract/kit/fields'
import { weekdayOf } from '../tools/lookUpForecast'
import { jsonInTag, type ToolSpec } from '../tools/toolDefinitions'
import { pastTurns, readScreen, recallScreen } from './history'
import type { Message, ModelRequest } from './provider'
import { systemPrompt } from './systemPrompt'

/** What has no turn of its own rides in the next user message, since some models insist that roles alternate. */
type Carried = {
  filledIntoLastScreen?: string[]
  userSetOnLastScreen?: Fields
  sourcesOfLastScreen?: unknown[]
  earlierQuestions?: unknown[]
}

const outcomes = {
  cancelled: 'cancelled before you answered',
  failed: 'your answer failed',
  edited: 'done by an edit, which the screen shows',
  undone: 'the user undid your edit',
  withheld: 'your screen drew on private data that is changed or no longer shared, so you cannot see or edit it',
}

/** All that a model sees before it answers or calls a tool. */
export function modelRequestFor(request: AskRequest, tools: ToolSpec[], files = ''): ModelRequest {
  const messages: Message[] = []
  let carried: Carried = { earlierQuestions: unlessEmpty(request.earlierQuestions ?? []) }

  for (const turn of pastTurns(request)) {
    const { screen, question, outcome, sources = [] } = turn
    if (screen) {
      const { written, filled, state } = recallScreen(screen, turn)
      const reply = JSON.stringify(written)
      messages.push({ role: 'user', text: withContext(carried, question) }, { role: 'assistant', text: reply })
      carried = { filledIntoLastScreen: unlessEmpty(filled), userSetOnLastScreen: state }
    } else {
      const earlier = outcome ? { question, outcome: outcomes[outcome] } : question
      carried.earlierQuestions = [...(carried.earlierQuestions ?? []), earlier]
    }
    carried.sourcesOfLastScreen = unlessEmpty([...(carried.sourcesOfLastScreen ?? []), ...sources])
  }

  const question = files && request.question.trim() === '' ? '(A file, with no question.)' : request.question
  const text =
    files +
    withContext({ ...contextOf(request), savedScreens: savedIn(request), ...personalIn(request), ...carried }, question)
  messages.push({ role: 'user', text, ...(request.photo && { photo: request.photo }) })
  return { system: systemPrompt, messages, tools, mayCallTools: true }
}

function personalIn({ aboutMe, can }: AskRequest): Fields {
  const shared = aboutMe?.status === 'included' ? aboutMe : aboutMe && { status: aboutMe.status }
  const saveOnly = clientCan({ can }, 'proposals') ? undefined : 'spending, plan, note; no items or reminders'
  return { aboutMe: shared, saveOnly }
}

/** Their ids are not those of any screen that can be edited. */
function savedIn({ savedScreens = [] }: AskRequest): Fields[] | undefined {
  const recalled = savedScreens.flatMap(({ state, cut, ...sent }) => {
    const screen = readScreen(sent.screen)
    if (!screen) return []
    const aliases = new Map(screen.components.map(({ id }) => [id, `saved-${id}`]))
    const { written, filled, state: userSet } = recallScreen(screen, { state, cut, aliases })
    return { ...written, filled: unlessEmpty(filled), userSet }
  })
  return unlessEmpty(recalled)
}

function contextOf({ now, timeZone, locale, homeTown, temperature, records, calendar }: AskRequest): Fields {
  const today = now.slice(0, 10)
  const isCalendarRead = calendar?.status === 'included' || calendar?.status === 'empty'
  return {
    now,
    weekday: weekdayOf(today, 'long'),
    timeZone,
    locale,
    temperature,
    homeTown: homeTown?.trim() || undefined,
    records: records?.status === 'included' ? records : { status: records?.status ?? 'off' },
    calendar: isCalendarRead
      ? { ...calendar, window: `${today}..${calendarWindow(today).to}` }
      : { status: calendar?.status ?? 'off' },
  }
}

function withContext(context: Fields, question: string): string {
  const data = jsonInTag(context)
  const asked = question.trim() === '' ? '(A photo, with no question.)' : question
  return data === '{}' ? asked : `<context>${data}</context>\n${asked}`
}
