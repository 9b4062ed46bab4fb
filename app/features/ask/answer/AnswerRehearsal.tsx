import { componentTypes, definitionOf, type ComponentType } from '@va/contract/kit'
import { parseScreen } from '@va/contract/screen/spec'
import { useEffect, type ReactElement } from 'react'
import { ShowWorking } from '../../../host/ShowWorking'
import { Frozen } from '../../../host/Versions'
import { loadHighlighter } from '../../../kit/code/CodeView'
import { loadLibrary } from '../../../kit/useLibrary'
import { Rehearsal, whileIdle } from '../../../ui/later'
import { StartingTurn } from './TurnView'

function Example({ type }: { type: ComponentType }): ReactElement | undefined {
  const props = { ...definitionOf(type).example, image: null }
  const screen = parseScreen({ title: type, components: [{ type, id: type, props, marked: true }] })
  return screen && <Frozen screen={screen} results={{}} viewState={{}} />
}

function Frame(): ReactElement {
  return (
    <>
      <StartingTurn text="" photo={null} />
      <ShowWorking working={null} />
    </>
  )
}

/** A start runs none of the code of an answer. This does, a view at a time, before the first answer needs it. */
export function AnswerRehearsal(): ReactElement {
  useEffect(() => whileIdle([() => loadLibrary(loadHighlighter)]), [])
  return (
    <Rehearsal>
      <Frame />
      {componentTypes.map((type) => (
        <Example key={type} type={type} />
      ))}
    </Rehearsal>
  )
}
