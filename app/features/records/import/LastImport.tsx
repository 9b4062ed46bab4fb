import { useMutation } from '@tanstack/react-query'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import { formatCount } from '../../../format/numbers'
import { formatPeriod } from '../../../format/time'
import { useStores } from '../../../host/context'
import { Button } from '../../../ui/Button'
import { Card, Divider } from '../../../ui/Card'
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
  const undo = useMutation({
    async mutationFn() {
      await last?.undo()
      dismiss()
      toast.done('Import undone')
    },
    onError: () => toast.failed(storageFailure('undo')),
  })
  if (!last || left === 0) return null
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
    </Card>
  )
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', flexWrap: 'wrap' }, button: { flexGrow: 1 } })
