import { clientCan, type AskRequest, type EarlierTurn, type SharedScreen } from '@va/contract/ask'
import { calendarWindow, formatDay } from '@va/contract/day'
import type { Fields } from '@va/contract/json'
import { unlessEmpty } from '@va/contract/kit/fields'
import { limits } from '@va/contract/limits'
import { queryOf } from '@va/contract/query/meaning'
import { cutToFit } from '@va/contract/screen/cutToFit'
import { asWritten, computedKey } from '@va/contract/screen/shorthand'
import {
  componentToText,
  parseScreen,
  unfilled,
  unusedId,
  type KitComponent,
  type ScreenSpec,
} from '@va/contract/screen/spec'
import { truncate } from '@va/contract/text'
import { isDeepStrictEqual } from 'node:util'
import { jsonInTag, type ToolSpec } from '../tools/toolDefinitions'
import { askLimits } from './askLimits'
import type { Message, ModelRequest } from './provider'
import { systemPrompt } from './systemPrompt'

/** The component shows the user's records or events, whether or not the client marked it so. */
export const holdsDeviceValues = (component: KitComponent): boolean =>
  component.origin === 'records' ||
  component.origin === 'calendar' ||
  (component.type !== 'carousel' && !isDeepStrictEqual(component.props, unfilled(component)?.props))

/** A client may send what its device filled in, with a copy for each further currency. Only the query goes on. */
function withoutDeviceValues(component: KitComponent): KitComponent[] {
  if (!holdsDeviceValues(component)) return [component]
  const isCopy = component.id.endsWith(`:${component.coverage?.currency}`)
  const named = queryOf(component) && !isCopy && unfilled(component)
  return named ? [named] : []
}

/** What a model may know of a screen that a client sent. */
function readScreen(sent: unknown): ScreenSpec | undefined {
  const screen = parseScreen(sent)
  if (!screen?.components.length) return undefined
  const ids = new Set<string>()
  const components = screen.components.flatMap(withoutDeviceValues).map((component) => {
    const id = unusedId(component.id, ids)
    ids.add(id)
    return { ...component, id }
  })
  return { ...screen, components }
}

export type PastTurn = Omit<EarlierTurn, 'screen'> & {
  screen?: ScreenSpec
  /** The question is about its screen. */
  isSubject: boolean
  /** The id under which the model sees each component, by its own. */
  aliases: Map<string, string>
}

/**
 * The earlier turns as the model reads them, the last screen being the one that the question is about. That screen
 * keeps its ids. Another gets a suffix on any that is taken, so an id in an edit also says which screen is meant.
 */
export function pastTurns({ history = [], about }: AskRequest): PastTurn[] {
  const read = (turn: EarlierTurn): PastTurn => ({
    ...turn,
    screen: readScreen(turn.screen),
    isSubject: false,
    aliases: new Map(),
  })
  const turns = history.map(read)
  if (about) turns.splice(turns.findLastIndex(({ screen }) => screen) + 1, 0, read(about))

  const taken = new Set<string>()
  for (const [age, turn] of turns
    .filter(({ screen }) => screen)
    .reverse()
    .entries()) {
    turn.isSubject = age === 0
    const ids = turn.screen?.components.map(({ id }) => id) ?? []
    const suffix = ids.some((id) => taken.has(id)) ? `-${age}` : ''
    for (const id of ids) turn.aliases.set(id, id + suffix)
    for (const alias of turn.aliases.values()) taken.add(alias)
  }
  return turns
}

type Recalled = { written: Fields; filled: string[]; state?: Fields }

/**
 * Parts a screen into what the model wrote, what was filled in, and what the user did. Models imitate their own turns,
 * so filled values left in the first would teach them to type forecasts and totals.
 */
function recallScreen(
  whole: ScreenSpec,
  { aliases, isSubject, state = {}, cut: cutByClient = [] }: Partial<PastTurn> & Pick<SharedScreen, 'state' | 'cut'>,
): Recalled {
  const room = isSubject ? limits.subjectCharacters : limits.earlierScreenCharacters
  const computed = whole.components.filter(computedKey)
  const typed = cutToFit({ ...whole, components: whole.components.filter((each) => !computed.includes(each)) }, room)
  const nameOf = (id: string): string => aliases?.get(id) ?? id
  const ui = whole.components.map((component) => {
    const { id } = component
    const key = computedKey(component)
    const written = asWritten(typed.screen.components.find((each) => each.id === id) ?? component)
    const isCut = !key && [...typed.cut, ...cutByClient].includes(id)
    return { id: nameOf(id), ...written, ...(key && { [key]: `@${key}` }), ...(isCut && { truncated: true }) }
  })
  const filled = whole.components.filter(({ origin }) => origin && origin !== 'films')
  const share = Math.floor(limits.earlierScreenCharacters / filled.length)
  const states = whole.components
    .filter((component) => !queryOf(component) && Object.hasOwn(state, component.id))
    .map(({ id }) => [nameOf(id), state[id]])
  return {
    written: { title: truncate(whole.title, askLimits.titleCharacters), ui },
    filled: filled.map((component) => truncate(componentToText(component), share)),
    ...(states.length > 0 && { state: Object.fromEntries(states) }),
  }
}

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
    weekday: formatDay(today, 'EEEE'),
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
