import { useQuery } from '@tanstack/react-query'
import Archive from 'lucide-react-native/icons/archive'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { isBackupDue } from '../../../data/backup/isBackupDue'
import { useStored } from '../../../data/db/useStored'
import { usePorts, useStores } from '../../../host/context'
import { Button } from '../../../ui/Button'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { useBackUp } from './useBackUp'

/** Leads to a backup when one is due, and to installing the app where a browser will not promise to keep its data. */
export function BackupNotice(): ReactElement | null {
  const { mayEvict, now } = usePorts()
  const { database, notices } = useStores()
  const { eviction: knowsOfEviction, backup } = useStore(notices)
  const { data: isAtRisk } = useQuery({ queryKey: ['mayEvict'], queryFn: async () => (await mayEvict?.()) ?? false })
  const { data: isDue } = useStored(['records', 'backup due', backup], () =>
    database.read((db) => isBackupDue(db, backup, now())),
  )
  const [isOpen, setOpen] = useState(false)
  const { backUp, isPending } = useBackUp(() => setOpen(false))
  if (!isDue && (!isAtRisk || knowsOfEviction)) return null

  function dismiss(): void {
    const putOff = { backup: { ...backup, at: now().toISOString() } }
    // A failed write costs only a repeated notice.
    notices.update({ ...(isAtRisk && { eviction: true }), ...(isDue && putOff) }).catch(() => {})
  }
  return (
    <View style={styles.notice}>
      <Text variant="footnote" tone="muted" style={styles.words}>
        {[isDue && 'Your data has no recent backup.', isAtRisk && 'This browser may erase what you keep here.']
          .filter(Boolean)
          .join(' ')}
      </Text>
      <View style={styles.actions}>
        <Button small kind="plain" label="Protect it" onPress={() => setOpen(true)} />
        <Button small kind="quiet" label="Got it" onPress={dismiss} />
      </View>
      {isOpen && (
        <Sheet title="Protect your data" onClose={() => setOpen(false)}>
          <Text tone="muted">
            {isAtRisk
              ? 'It lives only in this browser, which may erase it when space runs low. Safari does after seven days without a visit.'
              : 'It lives only on this device, and signing in on another does not bring it along.'}
          </Text>
          {isAtRisk && (
            <View style={styles.way}>
              <Text strong>Install the app</Text>
              <Text variant="secondary" tone="muted">
                In Safari, choose Share, then Add to Home Screen or Add to Dock. That app starts empty, so restore a
                backup there. In other browsers, choose Install in the menu.
              </Text>
            </View>
          )}
          <View style={styles.way}>
            <Text strong>Keep a backup</Text>
            <Text variant="secondary" tone="muted">
              It is one file, and is not encrypted. Settings can make one with a passphrase, and restore either.
            </Text>
          </View>
          <Button icon={Archive} label="Make a backup" busy={isPending} onPress={() => backUp()} />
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
