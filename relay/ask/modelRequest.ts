import type { AskRequest } from '@va/contract/ask'
import { calendarWindow } from '@va/contract/day'
import type { Fields } from '@va/contract/json'
import { unlessEmpty } from '@va/contract/kit/fields'
import { queryOf } from '@va/contract/query/query'
import { shortenComponent } from '@va/contract/screen/shorthand'
import { componentToText, parseScreen, unfilled, type KitComponent, type ScreenSpec } from '@va/contract/screen/spec'
import { truncate } from '@va/contract/text'
import { isDeepStrictEqual } from 'node:util'
import { weekdayOf } from '../tools/lookUpForecast'
import { jsonInTag, type ToolSpec } from '../tools/toolDefinitions'
import { askLimits } from './askLimits'
import type { Message, ModelRequest } from './provider'
import { systemPrompt } from './systemPrompt'

/** The component shows the user's records or events, whether or not the client marked it so. */
export const holdsDeviceValues = (component: KitComponent): boolean =>
  component.origin === 'records' ||
  component.origin === 'calendar' ||
  (component.type !== 'carousel' && !isDeepStrictEqual(component.props, unfilled(component)?.props))

/**
 * Parts an earlier screen into what the model wrote and what was filled in. Models imitate their own turns, so
 * filled values left in `reply` would teach them to type forecasts and totals.
 */
function recallScreen(screen: ScreenSpec): { reply: string; filled: string[] } {
  const components = screen.components.flatMap(withoutDeviceValues)
  let room = askLimits.earlierScreenCharacters
  const ui = components.map(asNamed).filter((written) => {
    const { length } = JSON.stringify(written)
    if (length > room) return false
    room -= length
    return true
  })
  const filled = components.filter(({ origin }) => origin && origin !== 'films')
  const share = Math.floor(askLimits.earlierScreenCharacters / filled.length)
  return {
    reply: JSON.stringify({ title: truncate(screen.title, askLimits.titleCharacters), ui }),
    filled: filled.map((component) => truncate(componentToText(component), share)),
  }
}

/** A client may send what its device filled in, with a copy for each further currency. Only the query goes on. */
function withoutDeviceValues(component: KitComponent): KitComponent[] {
  if (!holdsDeviceValues(component)) return [component]
  const isCopy = component.id.endsWith(`:${component.coverage?.currency}`)
  const named = queryOf(component) && !isCopy && unfilled(component)
  return named ? [named] : []
}

function asNamed(component: KitComponent): Fields {
  const written = shortenComponent(unfilled(component) ?? component)
  if (component.type === 'weather') return { ...written, days: undefined }
  const computed = component.origin === 'code' && ['series', 'rows', 'value'].find((prop) => written[prop])
  return computed ? { ...written, [computed]: `@${computed}` } : written
}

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
