import MessageSquareX from 'lucide-react-native/icons/message-square-x'
import Trash from 'lucide-react-native/icons/trash'
import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { useStored } from '../../data/db/useStored'
import { deleteRecords } from '../../data/ledger/records'
import { failureWording } from '../../data/relay/failureWording'
import { formatCount } from '../../format/numbers'
import { AccountContext, InstallContext, useProvided, useSession, useStores, type Account } from '../../host/context'
import { ConfirmSheet } from '../../ui/ConfirmSheet'
import { Group } from '../../ui/Row'
import { endOffers, toast } from '../../ui/toast'
import { ConfirmedRow, type ConfirmProps } from './rows'

type Counts = Record<'records' | 'saved' | 'threads', string>

/** What this account keeps, in words: `5 records`, or `all records` until they are counted. */
function useKeptCounts(): Counts {
  const stores = useStores()
  const describe = ({ data }: { data?: number }, noun: string): string =>
    data === undefined ? `all ${noun}s` : formatCount(data, noun)
  return {
    records: describe(
      useStored(['records', 'count'], () => stores.records.count()),
      'record',
    ),
    saved: describe(
      useStored(['saved', 'count'], () => stores.saved.count()),
      'saved screen',
    ),
    threads: describe(
      useStored(['threads', 'count'], () => stores.threads.count()),
      'conversation',
    ),
  }
}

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

  async function deleteAll(): Promise<void> {
    endOffers()
    await saved.deleteAll((db) => deleteRecords(db, 'all'))
    toast.done('Records deleted')
  }

  return (
    <ConfirmSheet
      title="Delete your records?"
      message={`This removes ${kept.records} and ${kept.saved} from this device, for good. Bank accounts, rules, budgets, pins, reminders and About me go too. Figures already shown in conversations stay until you delete those.`}
      onConfirm={deleteAll}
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
      message={`This removes ${kept.threads}, with any photos and files, from this device, for good. Saved screens and records stay, and so does what you pinned.`}
      onConfirm={() => threads.deleteAll().then(() => toast.done('Conversations deleted'))}
      onClose={onClose}
    />
  )
}

/** The device's half of deleting an account, once the relay has done its own. */
function useEraseAccount({ erase }: Account): () => Promise<void> {
  const session = useSession()
  return () =>
    erase()
      .then(session.end)
      .then(
        () => toast.done('Account deleted'),
        () => Promise.reject(new Error('Your account is deleted, but its data is still on this device. Try again.')),
      )
}

/** Finishes a deletion whose answer was lost, at launch and whenever the connection returns. */
export function useFinishDeletion(account: Account): void {
  const { leaving, ports } = useProvided(InstallContext)
  const eraseAccount = useEraseAccount(account)
  const finish = useEffectEvent(async () => {
    if (await leaving.isHalfDeleted().catch(() => false))
      await eraseAccount().catch(({ message }: Error) => toast.failed(message))
  })
  useEffect(() => ports.network.watch((isOnline) => void (isOnline && finish())), [ports])
}

export function DeleteAccount({ onClose }: ConfirmProps): ReactElement {
  const { leaving } = useProvided(InstallContext)
  const eraseAccount = useEraseAccount(useProvided(AccountContext))
  const kept = useKeptCounts()

  async function deleteAccount(): Promise<void> {
    const deletion = await leaving.deleteFromRelay()
    if (deletion.outcome === 'deleted') return eraseAccount()
    const known =
      deletion.outcome === 'kept' ? 'Nothing was deleted.' : "We can't tell yet whether your account was deleted."
    throw new Error(`${known} ${failureWording[deletion.failure]}`)
  }

  return (
    <ConfirmSheet
      title="Delete your account?"
      message={`This signs you out everywhere, and removes ${kept.records}, ${kept.saved} and ${kept.threads} from this device, for good.`}
      onConfirm={deleteAccount}
      describeFailure={({ message }) => message}
      onClose={onClose}
    />
  )
}
