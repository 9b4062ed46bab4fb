import MessageSquareX from 'lucide-react-native/icons/message-square-x'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { deleteRecords } from '../../../data/records/bulkRecords'
import { useStores } from '../../../host/context'
import { ConfirmSheet } from '../../../ui/ConfirmSheet'
import { Group } from '../../../ui/Group'
import { toast } from '../../../ui/toast'
import { ConfirmedRow, type ConfirmProps } from './ConfirmedRow'
import { useKeptCounts } from './useKeptCounts'

export function DeleteGroup(): ReactElement {
  return (
    <Group>
      <ConfirmedRow icon={Trash} title="Delete all local records" Confirm={DeleteRecords} />
      <ConfirmedRow icon={MessageSquareX} title="Delete conversations" Confirm={DeleteConversations} />
    </Group>
  )
}

function DeleteRecords({ onClose }: ConfirmProps): ReactElement {
  const { saved } = useStores()
  const kept = useKeptCounts()
  return (
    <ConfirmSheet
      title="Delete your records?"
      message={`This removes ${kept.records} and ${kept.saved} from this device, for good. Figures already shown in conversations stay until you delete those.`}
      onConfirm={() => saved.deleteAll((db) => deleteRecords(db, 'all')).then(() => toast.done('Records deleted'))}
      onClose={onClose}
    />
  )
}

function DeleteConversations({ onClose }: ConfirmProps): ReactElement {
  const { threads } = useStores()
  const kept = useKeptCounts()
  return (
    <ConfirmSheet
      title="Delete your conversations?"
      message={`This removes ${kept.threads}, with any photos, from this device, for good. Saved screens and records stay.`}
      onConfirm={() => threads.deleteAll().then(() => toast.done('Conversations deleted'))}
      onClose={onClose}
    />
  )
}
