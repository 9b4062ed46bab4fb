import { useMutation } from '@tanstack/react-query'
import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Preview } from '../../../data/import/previewImport'
import { storeImport } from '../../../data/import/storeImport'
import { formatCount } from '../../../format/numbers'
import { usePorts, useStores } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { announce } from '../../../ui/announce'
import { Button } from '../../../ui/Button'
import { Divider } from '../../../ui/Card'
import { Notice } from '../../../ui/Notice'
import { layout } from '../../../ui/Page'
import { radius, space, themedStyles } from '../../../ui/theme'
import { storageFailure, toast } from '../../../ui/toast'
import { useImportSession } from './useImportSession'

type Props = { preview: Preview; isStale: boolean; onImported: () => void }

const failure = storageFailure('import, so nothing was stored')

export function ImportBar({ preview, isStale, onImported }: Props): ReactElement {
  const styles = useStyles()
  const { records, period } = preview
  const navigator = useNavigator()
  const context = { stores: useStores(), ports: usePorts() }
  const { update } = useImportSession()
  const [percent, setPercent] = useState(0)
  const { mutate, isPending, isError } = useMutation({
    async mutationFn() {
      const imported = await storeImport(preview, context, (done) => setPercent(Math.round(done * 100)))
      // The second of a double tap finds every record stored.
      if (imported.count === 0) return
      update({ last: { ...imported, period } })
      context.ports.haptic('success')
      announce(`Imported ${formatCount(imported.count, 'record')}`)
    },
    onError: () => navigator.isFocused() || toast.failed(failure),
  })

  return (
    <BottomBar>
      {isError && <Notice tone="danger" text={failure} />}
      {isPending && (
        <View role="progressbar" aria-label="Importing" aria-valuenow={percent} style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
      <Button
        label={records.length > 0 ? `Import ${formatCount(records.length, 'record')}` : 'Nothing to import'}
        disabled={records.length === 0}
        busy={isPending || isStale}
        onPress={() => mutate(undefined, { onSuccess: onImported })}
      />
    </BottomBar>
  )
}

export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <>
      <Divider />
      <View style={[layout.column, styles.bar, { paddingBottom: insets.bottom + space.m }]}>{children}</View>
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: { gap: space.m, paddingTop: space.m },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.fill, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: colors.accent },
}))
