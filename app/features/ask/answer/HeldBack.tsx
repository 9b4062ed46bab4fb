import type { ScreenSpec } from '@va/contract/screen/spec'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { heldLookUps, heldSubjects, lookUpQuestion, withHeldPictures } from '../../../data/sharing/heldBack'
import type { StoredTurn } from '../../../data/turns/turn'
import { Button } from '../../../ui/Button'
import { Notice } from '../../../ui/Notice'
import { useAsk } from '../askContext'

type Props = { turn: StoredTurn; screen: ScreenSpec; onChange: (screen: ScreenSpec) => void }

/** Shows the words that the relay kept from other services in case they are private, and lets the user send them. */
export function HeldBack({ turn, screen, onChange }: Props): ReactElement {
  const { send } = useAsk()
  const [lookUps, subjects] = [heldLookUps(turn), heldSubjects(screen)]
  return (
    <>
      {lookUps && (
        <Notice icon={Lock} text={`Not looked up, in case it is private: ${lookUps}`}>
          <Button small kind="tinted" label="Allow and look up" onPress={() => send(lookUpQuestion(turn))} />
        </Notice>
      )}
      {subjects && (
        <Notice icon={Lock} text={`Not sent to Wikipedia for pictures, in case it is private: ${subjects}`}>
          <Button small kind="tinted" label="Show pictures" onPress={() => onChange(withHeldPictures(screen))} />
        </Notice>
      )}
    </>
  )
}
