import type { ScreenSpec } from '@va/contract/screen/spec'
import type { ReactElement } from 'react'
import { heldLookUps, heldSubjects, lookUpQuestion, withHeldPictures } from '../../../data/sharing/heldBack'
import type { StoredTurn } from '../../../data/turns/turn'
import { Button } from '../../../ui/Button'
import { useAsk } from '../askContext'
import { Remark } from './Remark'

type Props = { turn: StoredTurn; screen: ScreenSpec; wasAllowed: boolean; onChange: (screen: ScreenSpec) => void }

/** Shows the words that the relay kept from other services in case they are private, and lets the user send them. */
export function HeldBack({ turn, screen, wasAllowed, onChange }: Props): ReactElement {
  const { send } = useAsk()
  const [lookUps, subjects] = [heldLookUps(turn), heldSubjects(screen)]
  return (
    <>
      {lookUps && !wasAllowed && (
        <Remark text={`Not looked up, in case it is private: ${lookUps}`}>
          <Button small kind="plain" label="Allow and look up" onPress={() => send(lookUpQuestion(turn))} />
        </Remark>
      )}
      {subjects && (
        <Remark text={`Not sent to Wikipedia, in case it is private: ${subjects}`}>
          <Button small kind="plain" label="Show pictures" onPress={() => onChange(withHeldPictures(screen))} />
        </Remark>
      )}
    </>
  )
}
