import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import type { ReactElement, ReactNode } from 'react'
import { usePorts } from '../../host/context'
import { Icon } from '../../ui/Icon'
import { Row } from '../../ui/Row'
import { toast } from '../../ui/toast'

type Props = { title: string; detail?: string; leading?: ReactNode; url?: string }

/** A row that opens an address of the app's or the relay's own choosing. A path is a page on the relay. */
export function LinkRow({ url, ...row }: Props): ReactElement {
  const { links, network } = usePorts()
  if (!url) return <Row {...row} />
  const address = url.startsWith('/') ? network.relayUrl + url : url
  return (
    <Row
      {...row}
      role="link"
      trailing={<Icon of={ArrowUpRight} tone="muted" size={18} />}
      onPress={() => links.open(address).catch(() => toast.failed("Couldn't open the link."))}
    />
  )
}
