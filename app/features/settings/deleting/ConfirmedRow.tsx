import { useState, type ComponentType, type ReactElement } from 'react'
import type { Glyph } from '../../../ui/Icon'
import { ActionRow } from '../ActionRow'

export type ConfirmProps = { onClose: () => void }
type Props = { icon: Glyph; title: string; Confirm: ComponentType<ConfirmProps> }

/** A row for what cannot be undone: pressing it only opens the confirm step. */
export function ConfirmedRow({ Confirm, ...row }: Props): ReactElement {
  const [isConfirming, setConfirming] = useState(false)
  return (
    <>
      <ActionRow {...row} isDestructive onPress={() => setConfirming(true)} />
      {isConfirming && <Confirm onClose={() => setConfirming(false)} />}
    </>
  )
}
