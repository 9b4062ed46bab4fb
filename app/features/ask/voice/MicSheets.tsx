import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { usePorts } from '../../../host/context'
import { Button } from '../../../ui/Button'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import type { MicrophoneAccess } from './useMicrophoneAccess'

type Props = { access: MicrophoneAccess; onClose: () => void }

const speechService = Platform.select({
  ios: "Apple's speech service",
  android: "your phone's speech service, usually Google's,",
  default: "your browser's speech service",
})

export function ServerNoticeSheet({ access, onClose }: Props): ReactElement {
  const accept = (): void => {
    access.acceptServer()
    onClose()
  }
  return (
    <Sheet title="Before you dictate" onClose={onClose}>
      <Text tone="muted">
        Your voice may be sent to {speechService} to be turned into text. Visual Assistant keeps no recording, and you
        can edit the words before you send them.
      </Text>
      <Button label="Continue" onPress={accept} />
      <Button kind="plain" label="Not now" onPress={onClose} />
    </Sheet>
  )
}

export function MicOffSheet({ access, onClose }: Props): ReactElement {
  const { openSystemSettings } = usePorts().links
  const closing = (action: () => Promise<unknown>) => (): void => {
    onClose()
    void action()
  }
  if (access.permission === 'unavailable') {
    return (
      <Sheet title="Dictation isn't available here" onClose={onClose}>
        <Text tone="muted">
          There is no speech recognition to use. Your keyboard may have a dictation key of its own.
        </Text>
      </Sheet>
    )
  }
  return (
    <Sheet title="Turn on the microphone" onClose={onClose}>
      <Text tone="muted">
        {openSystemSettings
          ? 'To dictate, allow Visual Assistant the microphone and speech recognition in system settings.'
          : "To dictate, allow the microphone for this site in your browser's settings."}
      </Text>
      {access.permission === 'denied' && <Button label="Allow microphone" onPress={closing(access.request)} />}
      {openSystemSettings && <Button kind="tinted" label="Open settings" onPress={closing(openSystemSettings)} />}
    </Sheet>
  )
}
