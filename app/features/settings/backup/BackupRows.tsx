import { countCharacters } from '@va/contract/text'
import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Lock from 'lucide-react-native/icons/lock'
import Split from 'lucide-react-native/icons/split'
import { useRef, useState, type ReactElement } from 'react'
import type { TextInput } from 'react-native'
import { shortestPassphrase } from '../../../data/backup/passphrase'
import { usePorts } from '../../../host/context'
import type { PickedFile } from '../../../ports'
import { Button } from '../../../ui/Button'
import { Field } from '../../../ui/Field'
import { Group } from '../../../ui/Row'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { toast } from '../../../ui/toast'
import { ActionRow } from '../rows'
import { Conflicts, useConflicts } from './Conflicts'
import { RestoreSheet, secretInput } from './RestoreSheet'
import { useBackUp } from './useBackUp'

const footer =
  'All that you keep lives on this device only. A backup is one file of it, with no sign-in or consent. Without a passphrase, anyone who has the file can read it.'

export function BackupRows(): ReactElement {
  const { documents } = usePorts()
  const [file, setFile] = useState<PickedFile>()
  const [sheet, setSheet] = useState<'passphrase' | 'conflicts'>()
  const { backUp, isPending } = useBackUp()
  const conflicts = useConflicts()
  const choose = (): void => void documents.pick('backup').then(setFile, () => toast.failed("Couldn't open that file."))
  const close = (): void => setSheet(undefined)

  return (
    <>
      <Group title="Your data" footer={footer}>
        <ActionRow icon={Archive} title={isPending ? 'Backing up…' : 'Back up'} onPress={() => backUp()} />
        <ActionRow icon={Lock} title="Back up with a passphrase" onPress={() => setSheet('passphrase')} />
        <ActionRow icon={ArchiveRestore} title="Restore a backup" onPress={choose} />
        {conflicts?.length ? (
          <ActionRow
            icon={Split}
            title="Choose between edits"
            detail="A restore found things that were changed on both devices."
            onPress={() => setSheet('conflicts')}
          />
        ) : null}
      </Group>
      {file && <RestoreSheet file={file} onClose={() => setFile(undefined)} />}
      {sheet === 'passphrase' && <PassphraseSheet onClose={close} />}
      {sheet === 'conflicts' && (
        <Sheet title="Choose between edits" onClose={close}>
          <Conflicts onClose={close} />
        </Sheet>
      )}
    </>
  )
}

function PassphraseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { backUp, isPending, percent } = useBackUp(onClose)
  const [passphrase, setPassphrase] = useState('')
  const [repeated, setRepeated] = useState('')
  const [wasSubmitted, setSubmitted] = useState(false)
  const repeatField = useRef<TextInput>(null)
  const isShort = countCharacters(passphrase) < shortestPassphrase
  const differs = !isShort && repeated !== passphrase

  function submit(): void {
    setSubmitted(true)
    if (!isShort && !differs) backUp(passphrase)
  }
  return (
    <Sheet title="Choose a passphrase" isBusy={isPending} onClose={onClose}>
      <Text tone="muted">Keep it somewhere safe. Nobody can open this backup without it, or reset it.</Text>
      <Field
        {...secretInput}
        autoFocus
        label="Passphrase"
        autoComplete="new-password"
        returnKeyType="next"
        hint="Four or more unrelated words work well."
        error={wasSubmitted && isShort ? `Use at least ${shortestPassphrase} characters.` : undefined}
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={() => repeatField.current?.focus()}
      />
      <Field
        {...secretInput}
        ref={repeatField}
        label="Repeat it"
        autoComplete="new-password"
        error={wasSubmitted && differs ? "The two don't match." : undefined}
        value={repeated}
        onChangeText={setRepeated}
        onSubmitEditing={submit}
      />
      <Button
        icon={Lock}
        label={isPending ? `Locking, ${percent}%` : 'Lock and back up'}
        busy={isPending}
        onPress={submit}
      />
    </Sheet>
  )
}
