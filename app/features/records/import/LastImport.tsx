import { useMutation } from '@tanstack/react-query'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useStored } from '../../../data/db/useStored'
import { countEarlier } from '../../../data/import/reviewEarlier'
import { formatCount } from '../../../format/numbers'
import { formatPeriod } from '../../../format/time'
import { useStores } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { Button } from '../../../ui/Button'
import { Card, Divider } from '../../../ui/Card'
import { ConfirmSheet } from '../../../ui/ConfirmSheet'
import { Icon } from '../../../ui/Icon'
import { Row } from '../../../ui/Row'
import { storageFailure, toast } from '../../../ui/toast'
import { useImportSession } from './useImportSession'

/** A wrong answer shows only once the records are in the list, so Undo stays longer than a toast would. */
export function LastImport(): ReactElement | null {
  const { records } = useStores()
  const { last, update } = useImportSession()
  const dismiss = (): void => update({ last: undefined })
  const { data: left } = useStored(['records', 'left', last !== undefined], async () => (last ? records.count() : null))
  const [edited, setEdited] = useState(0)
  async function takeBack(): Promise<void> {
    await last?.undo()
    dismiss()
    toast.done('Import undone')
  }
  const undo = useMutation({
    async mutationFn() {
      const count = await last?.countEdited()
      return count ? setEdited(count) : takeBack()
    },
    onError: () => toast.failed(storageFailure('undo')),
  })
  if (!last || left === 0) return <ReviewOffer />
  return (
    <Card flush>
      <Row
        title={`Imported ${formatCount(last.count, 'record')}`}
        detail={last.period && formatPeriod(last.period)}
        leading={<Icon of={CircleCheck} tone="success" />}
      />
      <Divider />
      <View style={styles.line}>
        <Button small kind="plain" label="Undo" busy={undo.isPending} style={styles.button} onPress={undo.mutate} />
        <Button small kind="quiet" label="Dismiss" style={styles.button} onPress={dismiss} />
      </View>
      {edited > 0 && (
        <ConfirmSheet
          title="Undo the import?"
          message={`You have edited ${formatCount(edited, 'record')} of this import. Undoing it deletes ${edited > 1 ? 'them' : 'that record'} too, with your edits.`}
          confirmLabel="Undo import"
          describeFailure={() => storageFailure('undo')}
          onConfirm={takeBack}
          onClose={() => setEdited(0)}
        />
      )}
    </Card>
  )
}

/** Stands on Records until the user has applied the review or declined it. */
function ReviewOffer(): ReactElement | null {
  const navigator = useNavigator()
  const { database, notices } = useStores()
  const isAnswered = useStore(notices, ({ earlierImports }) => earlierImports)
  const { data: count } = useStored(['records', 'earlier', isAnswered], async () =>
    isAnswered ? 0 : database.read(countEarlier),
  )
  const decline = (): void =>
    void notices.update({ earlierImports: true }).catch(() => toast.failed(storageFailure('save')))
  if (!count || isAnswered) return null
  return (
    <Card flush>
      <Row
        title="Review earlier imports"
        detail={`Find the payees, categories and transfers in ${formatCount(count, 'record')}. You see each change first.`}
        leading={<Icon of={Sparkles} tone="accent" />}
      />
      <Divider />
      <View style={styles.line}>
        <Button
          small
          kind="plain"
          label="Review"
          style={styles.button}
          onPress={() => navigator.navigate('EarlierImports')}
        />
        <Button small kind="quiet" label="No thanks" style={styles.button} onPress={decline} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', flexWrap: 'wrap' }, button: { flexGrow: 1 } })
