import { useQuery } from '@tanstack/react-query'
import Archive from 'lucide-react-native/icons/archive'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { usePorts, useStores } from '../../../host/context'
import { Button } from '../../../ui/Button'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { useBackUp } from './BackupRows'

/** Where a browser will not promise to keep the app's data, this leads to installing the app or making a backup. */
export function EvictionNotice(): ReactElement | null {
  const { mayEvict } = usePorts()
  const { notices } = useStores()
  const isDismissed = useStore(notices, ({ eviction }) => eviction)
  const { data: isAtRisk } = useQuery({ queryKey: ['mayEvict'], queryFn: async () => (await mayEvict?.()) ?? false })
  const [isOpen, setOpen] = useState(false)
  const { backUp, isPending } = useBackUp(() => setOpen(false))
  if (!isAtRisk || isDismissed) return null

  // A failed write costs only a repeated notice.
  const dismiss = (): void => void notices.update({ eviction: true }).catch(() => {})
  return (
    <View style={styles.notice}>
      <Text variant="footnote" tone="muted" style={styles.words}>
        This browser may erase what you keep here.
      </Text>
      <View style={styles.actions}>
        <Button small kind="plain" label="Protect it" onPress={() => setOpen(true)} />
        <Button small kind="quiet" label="Got it" onPress={dismiss} />
      </View>
      {isOpen && (
        <Sheet title="Protect your data" onClose={() => setOpen(false)}>
          <Text tone="muted">
            It lives only in this browser, which may erase it when space runs low. Safari does after seven days without
            a visit.
          </Text>
          <View style={styles.way}>
            <Text strong>Install the app</Text>
            <Text variant="secondary" tone="muted">
              In Safari, choose Share, then Add to Home Screen or Add to Dock. That app starts empty, so restore a
              backup there. In other browsers, choose Install in the menu.
            </Text>
          </View>
          <View style={styles.way}>
            <Text strong>Keep a backup</Text>
            <Text variant="secondary" tone="muted">
              It is one file, and is not encrypted. Settings can make or restore one at any time.
            </Text>
          </View>
          <Button icon={Archive} label="Download a backup" busy={isPending} onPress={backUp} />
        </Sheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: space.m,
    paddingStart: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginEnd: -space.s },
  way: { gap: space.xs },
})
