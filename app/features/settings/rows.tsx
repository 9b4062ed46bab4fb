import { useFocusEffect } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import { useCallback, useState, type ComponentType, type ReactElement, type ReactNode } from 'react'
import { AppState } from 'react-native'
import { usePorts } from '../../host/context'
import type { Permission } from '../../ports'
import { Icon, type Glyph } from '../../ui/Icon'
import { ExplainedRow, Row } from '../../ui/Row'
import { storageFailure, toast } from '../../ui/toast'

type ActionRowProps = { icon: Glyph; title: string; detail?: string; isDestructive?: boolean; onPress?: () => void }

/** A row whose title says what pressing it does. Without `onPress` it only states a fact. */
export function ActionRow({ icon, title, detail, isDestructive, onPress }: ActionRowProps): ReactElement {
  const tone = isDestructive ? 'danger' : 'accent'
  return (
    <ExplainedRow
      title={title}
      detail={detail}
      tone={onPress && tone}
      leading={<Icon of={icon} tone={onPress ? tone : 'muted'} />}
      onPress={onPress}
    />
  )
}

type LinkRowProps = { title: string; detail?: string; leading?: ReactNode; url?: string }

/** A row that opens an address of the app's or the relay's own choosing. A path is a page on the relay. */
export function LinkRow({ url, ...row }: LinkRowProps): ReactElement {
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

export type ConfirmProps = { onClose: () => void }
type ConfirmedRowProps = { icon: Glyph; title: string; Confirm: ComponentType<ConfirmProps> }

/** A row for what cannot be undone: pressing it only opens the confirm step. */
export function ConfirmedRow({ Confirm, ...row }: ConfirmedRowProps): ReactElement {
  const [isConfirming, setConfirming] = useState(false)
  return (
    <>
      <ActionRow {...row} isDestructive onPress={() => setConfirming(true)} />
      {isConfirming && <Confirm onClose={() => setConfirming(false)} />}
    </>
  )
}

export const reportUnsaved = (): void => toast.failed(storageFailure('save that setting'))

/** Read again whenever the user comes back, since they may have been to the system's settings. */
export function usePermission(name: 'calendar' | 'tracking'): { permission?: Permission; refresh: () => void } {
  const { data, refetch } = useQuery({ queryKey: ['permission', name], queryFn: usePorts()[name].permission })
  const refresh = useCallback(() => void refetch(), [refetch])
  useFocusEffect(
    useCallback(() => {
      refresh()
      const subscription = AppState.addEventListener('change', refresh)
      return () => subscription.remove()
    }, [refresh]),
  )
  return { permission: data, refresh }
}
