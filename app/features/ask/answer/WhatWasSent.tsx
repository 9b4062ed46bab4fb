import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import { versionOfFact } from '../../../data/sharing/facts'
import type { Turn } from '../../../data/turns/turn'
import { usePorts, useStores } from '../../../host/context'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { describeSent } from './describeSent'

export function WhatWasSent({ turn }: { turn: Turn }): ReactElement {
  const { records, saved, facts } = useStores()
  const { now } = usePorts()
  // The turn keeps only ids, so a deleted record leaves no title behind.
  const ids = [...turn.sent.records.ids, ...(turn.sent.records.partIds ?? [])]
  const { data: titles } = useStored(['records', 'sent', turn.id, ...ids], async () => {
    const found = (await Promise.all(ids.map(records.get))).flatMap((record) => record ?? [])
    return Object.fromEntries([
      ...(await facts.list()).map((fact) => [versionOfFact(fact), fact.text]),
      ...found.map(({ id, title, updatedAt }) => [id, updatedAt > turn.createdAt ? `${title} (edited since)` : title]),
    ])
  })
  const { data: names } = useStored(['saved', 'sent', turn.id], async () => {
    const found = (await Promise.all((turn.sent.savedIds ?? []).map(saved.get))).flatMap((screen) => screen ?? [])
    return Object.fromEntries(found.map(({ id, title }) => [id, title]))
  })
  return (
    <View style={styles.list}>
      <Text heading={turn.screen ? 3 : 2} variant="secondary" strong>
        What was sent
      </Text>
      {titles &&
        names &&
        describeSent(turn, { ...titles, ...names }, now()).map(([name, account]) => (
          <View key={name} accessible style={styles.line}>
            <Text variant="footnote" tone="muted" style={styles.name}>
              {name}
            </Text>
            <Text variant="footnote" style={styles.account}>
              {account}
            </Text>
          </View>
        ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.s },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  name: { minWidth: 88 },
  account: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
})
