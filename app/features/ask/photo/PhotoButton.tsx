import Camera from 'lucide-react-native/icons/camera'
import { useState, type ReactElement } from 'react'
import { IconButton } from '../../../ui/Button'
import { PhotoSheet } from './PhotoSheet'

type Props = { onPhoto: (jpeg: Uint8Array) => void; disabled?: boolean }

export function PhotoButton({ onPhoto, disabled }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <IconButton label="Attach photo" icon={Camera} kind="quiet" disabled={disabled} onPress={() => setOpen(true)} />
      {isOpen && <PhotoSheet onPhoto={onPhoto} onClose={() => setOpen(false)} />}
    </>
  )
}
