import { useMutation, useQuery } from '@tanstack/react-query'
import { formatAmount } from '@va/contract/money'
import { format } from 'date-fns/format'
import { useId, useState, type ReactElement } from 'react'
import { listConflicts } from '../../../data/backup/conflicts'
import { isLocked, unlockBackup, WrongPassphrase } from '../../../data/backup/passphrase'
import { readBackup, type Backup } from '../../../data/backup/readBackup'
import { restoreBackup, type Restored } from '../../../data/backup/restoreBackup'
import { RefusedFile } from '../../../data/files/files'
import type { UserRecord } from '../../../data/ledger/userRecord'
import { formatCount } from '../../../format/numbers'
import { usePorts, useStores } from '../../../host/context'
import type { PickedFile } from '../../../ports'
import { Button } from '../../../ui/Button'
import { Field } from '../../../ui/Field'
import { Notice } from '../../../ui/Notice'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { offerUndo, storageFailure, toast } from '../../../ui/toast'
import { Conflicts } from './Conflicts'

export const secretInput = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const

const failure = storageFailure('restore, so nothing was changed')

const names: [Exclude<keyof Restored, 'reticked' | 'lapsed'>, string][] = [
  ['records', 'record'],
  ['accounts', 'account name'],
  ['rules', 'rule'],
  ['budgets', 'budget'],
  ['facts', 'fact'],
  ['threads', 'conversation'],
  ['saved', 'saved screen'],
  ['pins', 'pin'],
  ['settings', 'weather setting'],
]

/** Empty if there is none of anything. */
function inWords(counts: Restored): string {
  const parts = names.flatMap(([key, name]) => (counts[key] ? formatCount(counts[key], name) : []))
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ')
}

function describe({ createdAt, records, threads, saved }: Backup): string {
  const held = inWords({ records: records.length, threads: threads.length, saved: saved.length })
  return `Made on ${format(new Date(createdAt), 'd MMMM y')}, with ${held || 'no records or conversations'}.`
}

export function RestoreSheet({ file, onClose }: { file: PickedFile; onClose: () => void }): ReactElement {
  const [stores, ports] = [useStores(), usePorts()]
  const reading = useQuery({
    queryKey: ['backup', useId()],
    queryFn: async () => ((await isLocked(file)) ? 'locked' : readBackup(file)),
    structuralSharing: false,
  })
  const [percent, setPercent] = useState(0)
  const unlocking = useMutation({
    onMutate: () => setPercent(0),
    mutationFn: async (passphrase: string) => readBackup(await unlockBackup(file, passphrase, ports, setPercent)),
  })
  const restoring = useMutation({
    async mutationFn(backup: Backup) {
      const hadRecords = (await stores.records.count()) > 0
      const restored = await restoreBackup(stores, backup)
      // Neither of these may make a finished restore look failed.
      if (!hadRecords) stores.notices.update({ backup: { at: backup.createdAt } }).catch(() => {})
      const conflicts = await listConflicts(stores, 1).catch(() => [])
      const { otherVersions, reticked, lapsed } = restored
      return { restored, needsReading: conflicts.length > 0 || Boolean(otherVersions ?? reticked ?? lapsed) }
    },
    onSuccess({ restored, needsReading }) {
      if (needsReading) return
      onClose()
      toast.done(inWords(restored) ? `Restored ${inWords(restored)}` : 'This device already has all of that backup')
    },
  })
  const backup = reading.data === 'locked' ? unlocking.data : reading.data
  const wrong = unlocking.error instanceof WrongPassphrase ? unlocking.error : undefined
  const refusal = reading.error ?? (wrong ? null : unlocking.error)
  const error = refusal ?? restoring.error
  const needsPassphrase = reading.data === 'locked' && !backup && !refusal

  if (restoring.data?.needsReading)
    return (
      <Sheet title="Backup restored" onClose={onClose}>
        <Outcome restored={restoring.data.restored} />
        <Conflicts onClose={onClose} />
      </Sheet>
    )
  const title = refusal ? "Can't use this file" : needsPassphrase ? 'This backup is locked' : 'Restore this backup?'
  return (
    <Sheet title={title} isBusy={restoring.isPending} onClose={onClose}>
      {backup && <Text>{describe(backup)}</Text>}
      {backup && <Text tone="muted">Nothing on this device is deleted, and the edits of both are kept.</Text>}
      {error && <Notice tone="danger" text={error instanceof RefusedFile ? error.message : failure} />}
      {needsPassphrase && (
        <Unlock error={wrong?.message} isBusy={unlocking.isPending} percent={percent} onSubmit={unlocking.mutate} />
      )}
      {!refusal && !needsPassphrase && (
        <Button
          label={backup ? 'Restore' : 'Checking the file'}
          busy={!backup || restoring.isPending}
          onPress={() => backup && restoring.mutate(backup)}
        />
      )}
      <Button kind="plain" label="Cancel" disabled={restoring.isPending} onPress={onClose} />
    </Sheet>
  )
}

type UnlockProps = { error?: string; isBusy: boolean; percent: number; onSubmit: (passphrase: string) => void }

function Unlock({ error, isBusy, percent, onSubmit }: UnlockProps): ReactElement {
  const [passphrase, setPassphrase] = useState('')
  const submit = (): void => void (isBusy || onSubmit(passphrase))
  return (
    <>
      <Field
        {...secretInput}
        autoFocus
        label="Passphrase"
        autoComplete="current-password"
        error={error}
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={submit}
      />
      <Button label={isBusy ? `Unlocking, ${percent}%` : 'Unlock'} busy={isBusy} onPress={submit} />
    </>
  )
}

function Outcome({ restored }: { restored: Restored }): ReactElement {
  const { otherVersions, reticked, lapsed } = restored
  return (
    <>
      {inWords(restored) ? <Text>Restored {inWords(restored)}.</Text> : null}
      {otherVersions ? (
        <Text>
          {formatCount(otherVersions, 'screen was', 'screens were')} changed on both devices. Both versions are kept:
          look in Saved for “other version”.
        </Text>
      ) : null}
      {reticked && (
        <Notice
          text={`This older backup cannot tell whether you took a tick away since. Check the ticks that it added to ${listed(reticked.map((name) => `“${name}”`))}.`}
        />
      )}
      {lapsed && <Lapsed holds={lapsed} />}
    </>
  )
}

const mostListed = 10

const listed = (all: string[]): string =>
  all.slice(0, mostListed).join(', ') + (all.length > mostListed ? ` and ${all.length - mostListed} more` : '')

function Lapsed({ holds }: { holds: UserRecord[] }): ReactElement {
  const { records } = useStores()
  const what = formatCount(holds.length, 'pending payment')
  const removing = useMutation({
    mutationFn: () => records.remove(holds.map(({ id }) => id)),
    onSuccess: (removed) => removed && offerUndo(`Removed ${what}`, removed.undo),
  })
  const named = holds.map(
    ({ title, amount, currency = '' }) => `${title} (${amount && formatAmount(amount, currency)})`,
  )
  if (removing.isSuccess) return <Text role="status">Removed {what}.</Text>
  return (
    <>
      <Notice text={`The backup's later bank rows show that ${what} never went through: ${listed(named)}.`}>
        <Button
          small
          kind="tinted"
          label="Remove from my records"
          busy={removing.isPending}
          onPress={removing.mutate}
        />
      </Notice>
      {removing.isError && <Notice tone="danger" text={storageFailure('remove that')} />}
    </>
  )
}
