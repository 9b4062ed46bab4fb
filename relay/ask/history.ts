import type { AskRequest, EarlierTurn, SharedScreen } from '@va/contract/ask'
import type { Fields } from '@va/contract/json'
import { limits } from '@va/contract/limits'
import { queryOf } from '@va/contract/query/query'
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
import { askLimits } from './askLimits'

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
export function readScreen(sent: unknown): ScreenSpec | undefined {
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
export function recallScreen(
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
