import { componentTypes, definitionOf, type ComponentType } from '@va/contract/kit'
import { parseScreen, type ScreenSpec } from '@va/contract/screen/spec'
import { useEffect, type ReactElement } from 'react'
import { nothingSent } from '../../../data/ahead/quickAnswers'
import { proposalStore } from '../../../data/proposals/proposalStore'
import { withChange } from '../../../data/screens/versions'
import { unanswered } from '../../../data/turns/sender'
import type { StoredTurn } from '../../../data/turns/turn'
import { usePorts, useStores } from '../../../host/context'
import { ProposalCard } from '../../../host/proposals/ProposalCard'
import { Frozen } from '../../../host/Versions'
import { loadHighlighter } from '../../../kit/code/CodeView'
import { loadLibrary } from '../../../kit/useLibrary'
import { Rehearsal, whileIdle } from '../../../ui/later'
import { StartingTurn, TurnView } from './TurnView'

const nothing = (): void => {}

function exampleOf(type: ComponentType, changed?: object): ScreenSpec | undefined {
  const props = { ...definitionOf(type).example, image: null, ...changed }
  return parseScreen({ title: type, components: [{ type, id: type, props, marked: true }] })
}

/** Answers about money mostly have a ring and a table of days and names, which the examples lack. */
const ring = { kind: 'pie' }
const purchases = {
  columns: ['Date', 'Payee'],
  rows: [
    ['2000-01-01', 'Baker'],
    ['2000-01-02', 'Chemist'],
  ],
}

function Example({ type, changed }: { type: ComponentType; changed?: object }): ReactElement | undefined {
  const screen = exampleOf(type, changed)
  return screen && <Frozen screen={screen} results={{}} viewState={{}} />
}

/** All that stands around a finished screen, and around one that an edit has changed. */
function EditedTurn(): ReactElement | undefined {
  const [before, after, button] = [exampleOf('list'), exampleOf('list', { items: ['A jumper'] }), exampleOf('button')]
  if (!before || !after || !button) return undefined
  const screen = { ...after, components: [...after.components, ...button.components] }
  const [id, at] = ['example', new Date(0).toISOString()]
  const turn: StoredTurn = {
    ...unanswered,
    ...withChange({ ...unanswered, screen: before }, { id, at, note: id, lineage: [], screen }),
    id,
    threadId: id,
    position: 0,
    state: 'done',
    question: id,
    photo: null,
    attachments: [],
    buttonReads: null,
    about: null,
    reads: {},
    sent: nothingSent(new Date(at)),
    createdAt: at,
  }
  return <TurnView turn={turn} holder={turn} wasRetried={false} onDraft={nothing} onShowWorking={nothing} />
}

const lunch = { kind: 'spending', title: 'Lunch', amount: '12.50', currency: 'EUR' } as const
const standing = { lines: [{ shape: lunch.kind, title: lunch.title, detail: '', value: lunch.amount }] }

async function colourExample(): Promise<void> {
  const { code, lang = '' } = definitionOf('code').example
  const library = await loadLibrary(loadHighlighter)
  library?.highlight(code, lang)
}

/** A start runs none of the code of an answer. This does, a view at a time, before the first answer needs it. */
export function AnswerRehearsal(): ReactElement {
  const { database, threads } = useStores()
  const ports = usePorts()
  useEffect(() => {
    const proposal = { screenId: '', componentId: '', payload: JSON.stringify(lunch) }
    return whileIdle([
      () => threads.turns('').catch(nothing),
      () => proposalStore(database, ports).read(proposal).catch(nothing),
      colourExample,
    ])
  }, [database, threads, ports])
  return (
    <Rehearsal>
      <StartingTurn text="" photo={null} />
      {componentTypes.map((type) => (
        <Example key={type} type={type} />
      ))}
      <Example type="chart" changed={ring} />
      <Example type="table" changed={purchases} />
      <EditedTurn />
      <ProposalCard label="" standing={standing} onAccept={nothing} onEdit={nothing} onUndo={nothing} />
    </Rehearsal>
  )
}
