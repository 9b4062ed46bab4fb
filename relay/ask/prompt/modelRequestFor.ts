import type { AskRequest } from '@va/contract/ask'
import { calendarWindow } from '@va/contract/day'
import type { Fields } from '@va/contract/json'
import { unlessEmpty } from '@va/contract/kit/fields'
import { parseScreen } from '@va/contract/screen/spec'
import { jsonInTag } from '../../tools/jsonInTag'
import type { ToolSpec } from '../../tools/toolDefinitions'
import { weekdayOf } from '../../tools/weekdayOf'
import type { Message, ModelRequest } from '../provider'
import { recallScreen } from './recallScreen'
import { systemPrompt } from './systemPrompt'

/** All that a model sees before it answers or calls a tool. */
export function modelRequestFor(request: AskRequest, tools: ToolSpec[]): ModelRequest {
  const messages: Message[] = []
  // What has no turn of its own rides in the next user message, since some models insist that roles alternate.
  let carried: { filledIntoLastScreen?: string[]; earlierQuestions?: string[] } = {}

  for (const turn of request.history ?? []) {
    const screen = parseScreen(turn.screen)
    if (!screen?.components.length) {
      carried.earlierQuestions = [...(carried.earlierQuestions ?? []), turn.question]
      continue
    }
    const { reply, filled } = recallScreen(screen)
    messages.push({ role: 'user', text: withContext(carried, turn.question) }, { role: 'assistant', text: reply })
    carried = { filledIntoLastScreen: unlessEmpty(filled) }
  }

  const text = withContext({ ...contextOf(request), ...carried }, request.question)
  messages.push({ role: 'user', text, ...(request.photo && { photo: request.photo }) })
  return { system: systemPrompt, messages, tools, mayCallTools: true }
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
