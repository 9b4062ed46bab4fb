import type { ScreenSpec } from '@va/contract/screen/spec'
import { screenIdOf, type Turn } from '../turns/turn'
import type { Question } from './buildRequest'

/** So many of the longest queries still fit in a question. */
const mostLookUps = 8

const quoted = (texts: string[]): string => texts.map((text) => `“${text}”`).join(', ')

/** The searches and forecasts that the relay did not send, as the user reads them. Empty if there are none. */
export function heldLookUps({ working }: Pick<Turn, 'working'>): string {
  const held = (working?.steps ?? []).flatMap((step) => {
    if (step.tool === 'search') return step.isWithheld ? step.query : []
    return step.tool === 'forecast' && step.isWithheld ? `weather in ${step.place}` : []
  })
  return quoted([...new Set(held)].slice(0, mostLookUps))
}

const lookUpText = (turn: Turn): string => `Look up ${heldLookUps(turn)}`

/** Whether the later turn came of allowing this one's look-ups. If it went wrong, it has a Retry of its own. */
export const allows = (later: Turn, turn: Turn): boolean =>
  later.sent?.mayLookUp === true && later.question === lookUpText(turn)

/** It is a button's question and not a typed one, so it is withheld with the data that its words may have come from. */
export const lookUpQuestion = (turn: Turn): Question => ({
  text: lookUpText(turn),
  photo: null,
  threadId: turn.threadId,
  about: screenIdOf(turn),
  buttonReads: turn.reads,
  mayLookUp: true,
})

/** The same for a screen's pictures. */
export const heldSubjects = ({ components }: ScreenSpec): string =>
  quoted([...new Set(components.flatMap(({ heldPictures = [] }) => heldPictures.map(({ subject }) => subject)))])

export const withHeldPictures = (screen: ScreenSpec): ScreenSpec => ({
  ...screen,
  components: screen.components.map(({ heldPictures, ...component }) =>
    heldPictures ? { ...component, pictures: [...(component.pictures ?? []), ...heldPictures] } : component,
  ),
})
