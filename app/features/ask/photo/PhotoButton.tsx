import { useMutation } from '@tanstack/react-query'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { useState, type ReactElement } from 'react'
import { usePorts, useStores } from '../../../host/context'
import { Button, IconButton } from '../../../ui/Button'
import { Notice } from '../../../ui/Notice'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { storageFailure, toast } from '../../../ui/toast'

type PhotoSheetProps = { place: string; onClose: () => void }

const sources = [
  { source: 'camera', label: 'Take photo', icon: Camera },
  { source: 'library', label: 'Choose photo', icon: Images },
] as const

/** It stays open under the picker, because iOS cannot present one from a sheet that is closing. */
function PhotoSheet({ place, onClose }: PhotoSheetProps): ReactElement {
  const { camera, links } = usePorts()
  const { openSystemSettings } = links
  const { drafts } = useStores().threads

  async function take(source: (typeof sources)[number]['source']): ReturnType<typeof camera.photo> {
    if (!camera.leftOver) return camera.photo(source)
    const note = (awaitsPhoto?: true): Promise<void> => drafts.change(place, { awaitsPhoto }).catch(() => {})
    await note(true)
    return camera.photo(source).finally(() => void note())
  }

  const { mutate, variables, data, isPending, isError } = useMutation({
    mutationFn: take,
    onSuccess(photo) {
      if (photo === 'denied') return
      if (photo !== 'cancelled')
        drafts.attach(place, photo).catch(() => toast.failedAtTop(storageFailure('save the photo')))
      onClose()
    },
  })

  if (data === 'denied') {
    const setting = variables === 'camera' ? 'Camera' : 'Photos'
    return (
      <Sheet title={`${setting} access is off`} onClose={onClose}>
        <Text role="alert" tone="muted">
          To attach a photo, open system settings, find Visual Assistant and allow {setting}. Your question is kept.
        </Text>
        {openSystemSettings && (
          <Button label="Open settings" onPress={() => void openSystemSettings().finally(onClose)} />
        )}
        <Button kind="plain" label="Not now" onPress={onClose} />
      </Sheet>
    )
  }

  return (
    <Sheet title="Ask about a photo" onClose={onClose}>
      {isError && <Notice tone="danger" text="Couldn't read that as a photo. Try again, or choose a JPEG or PNG." />}
      {sources.map(({ source, ...button }) => (
        <Button
          key={source}
          kind="tinted"
          {...button}
          disabled={isPending}
          busy={isPending && variables === source}
          onPress={() => mutate(source)}
        />
      ))}
      <Text variant="footnote" tone="muted">
        Location and camera details are removed from the photo.
      </Text>
    </Sheet>
  )
}

/** Attaches a photo to the draft at `place`. */
export function PhotoButton({ place, disabled }: { place: string; disabled?: boolean }): ReactElement {
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <IconButton label="Attach photo" icon={Camera} kind="quiet" disabled={disabled} onPress={() => setOpen(true)} />
      {isOpen && <PhotoSheet place={place} onClose={() => setOpen(false)} />}
    </>
  )
}
