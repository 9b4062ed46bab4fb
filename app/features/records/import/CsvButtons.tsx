import { useMutation } from '@tanstack/react-query'
import { dayOf } from '@va/contract/day'
import Download from 'lucide-react-native/icons/download'
import Upload from 'lucide-react-native/icons/upload'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { exportCsv } from '../../../data/import/exportCsv'
import { usePorts, useStores } from '../../../host/context'
import { Button } from '../../../ui/Button'
import { space } from '../../../ui/theme'
import { storageFailure, toast } from '../../../ui/toast'
import { LastImport } from './LastImport'
import { useImportSession } from './useImportSession'

export function CsvButtons(): ReactElement {
  const { documents, now } = usePorts()
  const { database } = useStores()
  const { chooseFile } = useImportSession()
  const exporting = useMutation({
    async mutationFn() {
      const { bytes, count } = await exportCsv(database)
      if (count === 0) return toast.failed('There are no records to export yet.')
      await documents.save({ name: `records-${dayOf(now())}.csv`, mediaType: 'text/csv', bytes })
    },
    onError: () => toast.failed(storageFailure('export')),
  })
  return (
    <>
      <View style={styles.line}>
        <Button small kind="tinted" label="Import CSV" icon={Download} style={styles.button} onPress={chooseFile} />
        <Button
          small
          kind="tinted"
          label="Export CSV"
          icon={Upload}
          busy={exporting.isPending}
          style={styles.button}
          onPress={exporting.mutate}
        />
      </View>
      <LastImport />
    </>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1 },
})
