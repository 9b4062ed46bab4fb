import type { ScreenSpec } from '@va/contract/screen/spec'
import Copy from 'lucide-react-native/icons/copy'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import type { ViewState } from '../kit/host'
import { screenToText } from '../kit/screenToText'
import { IconButton } from '../ui/Button'
import { toast } from '../ui/toast'
import { usePorts, useTemperatureUnit } from './context'

export function ShareButtons({ screen, viewState }: { screen: ScreenSpec; viewState: ViewState }): ReactElement {
  const { copyText, shareText, region, now } = usePorts()
  const temperature = useTemperatureUnit()
  const text = (): string => screenToText(screen, { locale: region().locale, temperature, now, viewState })
  const copy = (): Promise<void> =>
    copyText(text()).then(
      () => toast.done('Copied'),
      () => toast.failed("Couldn't copy. Allow access to the clipboard and try again."),
    )
  return (
    <>
      <IconButton label="Copy as text" icon={Copy} kind="quiet" onPress={copy} />
      {shareText && (
        <IconButton
          label="Share"
          icon={Share}
          kind="quiet"
          onPress={() => shareText(text()).catch(() => toast.failed("Couldn't share. Copy it instead."))}
        />
      )}
    </>
  )
}
