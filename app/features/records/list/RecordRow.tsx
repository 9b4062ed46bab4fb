import { formatDay, type Day } from '@va/contract/day'
import { formatAmount } from '@va/contract/money'
import { truncate } from '@va/contract/text'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { UserRecord } from '../../../data/ledger/userRecord'
import { useNavigator } from '../../../host/routes'
import { Press } from '../../../ui/Press'
import { Text } from '../../../ui/Text'
import { useTextScale } from '../../../ui/textScale'
import { space } from '../../../ui/theme'

const previewCharacters = 140

export function RecordRow({ record, today }: { record: UserRecord; today: Day }): ReactElement {
  const { id, kind, title, amount, currency, category, date, body } = record
  const navigator = useNavigator()
  const scale = useTextScale()
  const day = formatDay(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM y')
  const money = amount && currency ? formatAmount(amount, currency) : undefined
  const detail = truncate([category, body].filter(Boolean).join(' · '), previewCharacters).replace(/\s+/g, ' ')
  return (
    <Press
      label={[title, detail, money, day].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => navigator.navigate('RecordEditor', { id })}
    >
      <View style={styles.content}>
        <View style={[styles.words, { flexBasis: 88 * scale }]}>
          <Text numberOfLines={2}>{title}</Text>
          {detail !== '' && (
            <Text variant="footnote" tone="muted" numberOfLines={kind === 'spending' ? 1 : 2}>
              {detail}
            </Text>
          )}
        </View>
        {money && (
          <Text variant="secondary" strong tabular>
            {money}
          </Text>
        )}
      </View>
      <View style={[styles.day, { minWidth: 32 * scale }]}>
        {day.split(' ').map((part, i) => (
          <Text key={i} variant={i === 0 ? 'headline' : 'axis'} tone={i === 0 ? 'text' : 'muted'} tabular>
            {part}
          </Text>
        ))}
      </View>
    </Press>
  )
}

const styles = StyleSheet.create({
  row: {
    // The day is drawn first and read last.
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    outlineOffset: -2,
  },
  day: { alignItems: 'center' },
  // The amount drops under the title where the two do not fit side by side.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
})
