import type { EarlierTurn } from '@va/contract/ask'
import { limits } from '@va/contract/limits'
import { unfilled, type KitComponent, type ScreenSpec } from '@va/contract/screen/spec'
import type { AskSources } from '../account/openStores'
import { deviceSourceOf } from '../fill/fillComponent'
import { withoutCurrencyCopies } from '../fill/fillScreen'
import type { Conversation } from '../turns/threadStore'
import type { Filling, Opening, Sent, Turn } from '../turns/turn'
import { inSlot } from '../turns/turnMachine'
import { mayShare } from './mayShare'
import { isPrivate, joinReads, type Reads } from './reads'

type Earlier = Pick<Turn, 'question' | 'buttonReads' | 'reads' | 'screen'> & {
  /** With no `reads`, the values never go. */
  filling: (Pick<Filling, 'query'> & Partial<Filling>)[]
}

/** `filled` is what the device's own values add to `reads`. */
type Shared = { turn: EarlierTurn; reads: Reads; filled?: Reads }

/** Each filled component goes with its values, or else as the model named it. */
async function shareScreen(
  screen: ScreenSpec,
  filling: Earlier['filling'],
  sources: AskSources,
): Promise<{ screen: ScreenSpec; filled: Reads }> {
  const components: KitComponent[] = []
  const filled: Reads[] = []
  for (const component of screen.components) {
    const { query, reads } = filling.find((each) => each.query.id === component.id) ?? {}
    if (!deviceSourceOf(component)) components.push(component)
    else if (reads && (await mayShare(reads, sources))) {
      components.push(...inSlot(component.id, screen.components))
      filled.push(reads)
    } else if (query) components.push(query)
  }
  return { screen: { ...screen, components }, filled: joinReads(filled) }
}

async function shareTurn(earlier: Earlier, sources: AskSources): Promise<Shared[]> {
  const { question, buttonReads } = earlier
  if (buttonReads && !(await mayShare(buttonReads, sources))) return []
  const asked = { question, ...(buttonReads && { fromButton: true }) }
  if (!earlier.screen || !(await mayShare(earlier.reads, sources)))
    return question ? [{ turn: asked, reads: buttonReads ?? {} }] : []

  const { screen, filled } = await shareScreen(earlier.screen, earlier.filling, sources)
  const reads = joinReads([earlier.reads, filled])
  return [{ turn: { ...asked, screen, ...(isPrivate(reads) && { private: true }) }, reads, filled }]
}

/** Nothing says which records a saved screen shows, nor whether a category in it is the model's or the user's own. */
function fromOpening({ screen, reads }: Opening): Earlier {
  const filling = withoutCurrencyCopies(screen.components)
    .filter((each) => deviceSourceOf(each) && !('spending' in each.props && each.props.spending?.category))
    .flatMap((each) => unfilled(each) ?? [])
    .map((query) => ({ query }))
  return { question: 'Open my saved screen', buttonReads: reads, reads, screen, filling }
}

/** What may still be sent of a thread's last turns. */
export async function shareHistory(
  { opening, finished }: Conversation,
  sources: AskSources,
): Promise<{ shared: EarlierTurn[]; reads: Reads; sent: Sent['history'] }> {
  const earlier = [...(opening ? [fromOpening(opening)] : []), ...finished].slice(-limits.historyTurns)
  const all = (await Promise.all(earlier.map((each) => shareTurn(each, sources)))).flat()
  return {
    shared: all.map(({ turn }) => turn),
    reads: joinReads(all.map(({ reads }) => reads)),
    sent: {
      questions: all.length,
      screens: all.filter(({ turn }) => turn.screen).length,
      withFigures: all.filter(({ filled }) => filled?.records).length,
      withEvents: all.filter(({ filled }) => filled?.calendar).length,
    },
  }
}
