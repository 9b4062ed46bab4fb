import type { EarlierTurn } from '@va/contract/ask'
import { limits } from '@va/contract/limits'
import type { AskSources } from '../account/openStores'
import type { Conversation } from '../turns/threadStore'
import type { Opening, Sent, Turn } from '../turns/turn'
import { mayShare } from './mayShare'
import { isPrivate, joinReads, type Reads } from './reads'

type Earlier = Pick<Turn, 'question' | 'buttonReads' | 'reads' | 'screen'>
type Shared = { turn: EarlierTurn; reads: Reads }

async function shareTurn(earlier: Earlier, sources: AskSources): Promise<Shared[]> {
  const { question, buttonReads } = earlier
  if (buttonReads && !(await mayShare(buttonReads, sources))) return []
  const asked = { question, ...(buttonReads && { fromButton: true }) }
  if (!earlier.screen || !(await mayShare(earlier.reads, sources)))
    return question ? [{ turn: asked, reads: buttonReads ?? {} }] : []

  const { screen, reads } = earlier
  return [{ turn: { ...asked, screen, ...(isPrivate(reads) && { private: true }) }, reads }]
}

const fromOpening = (opening: Opening): Earlier => ({
  ...opening,
  question: 'Open my saved screen',
  buttonReads: opening.reads,
})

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
      withFigures: 0,
      withEvents: 0,
    },
  }
}
