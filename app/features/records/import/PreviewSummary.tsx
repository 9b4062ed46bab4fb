import { formatAmount } from '@va/contract/money'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Preview } from '../../../data/import/previewImport'
import { skipReasons, skipWording } from '../../../data/import/statement'
import { formatCount } from '../../../format/numbers'
import { formatPeriod } from '../../../format/time'
import { Card, Divider } from '../../../ui/Card'
import { BigFigure } from '../../../ui/Figures'
import { Notice } from '../../../ui/Notice'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'

/** The figures of the file as it is read now. */
export function PreviewSummary({ name, preview }: { name: string; preview: Preview }): ReactElement {
  const { records, totals, period, skipped, columns } = preview
  const others = totals.reduce((left, { count }) => left - count, records.length)
  const missing = (['date', 'amount'] as const).filter((role) => !columns[role])
  const skippedCount = Object.values(skipped).reduce((sum, rows) => sum + rows.length, 0)
  return (
    <Card role="group" aria-label="Summary" aria-live="polite">
      <View>
        <Text variant="headline" numberOfLines={2}>
          {name}
        </Text>
        {period && (
          <Text variant="secondary" tone="muted">
            {formatPeriod(period)}
          </Text>
        )}
      </View>
      {totals.map(({ currency, amount, count }) => (
        <View key={currency}>
          <BigFigure text={formatAmount(amount, currency)} />
          <Text variant="secondary" tone="muted">
            {formatCount(count, 'spending record')}
          </Text>
        </View>
      ))}
      {others > 0 && <Text>{formatCount(others, 'plan or note', 'plans and notes')}</Text>}
      {records.length === 0 && <Text variant="section">No new spending found</Text>}
      {missing.length > 0 && (
        <Notice
          tone="danger"
          text={`No ${missing.join(' or ')} column was found. Choose it below, or check that each row has an amount and a date with its year.`}
        />
      )}
      {skippedCount > 0 && <Divider />}
      {skippedCount > 0 && (
        <View style={styles.skipped}>
          <Text variant="secondary" strong>
            {formatCount(skippedCount, 'row')} will be skipped
          </Text>
          {skipReasons.map(
            (reason) =>
              skipped[reason] && (
                <View key={reason} style={styles.line}>
                  <Text variant="secondary" tone="muted" style={styles.reason}>
                    {skipWording[reason]}
                  </Text>
                  <Text variant="secondary" tone="muted" tabular>
                    {formatCount(skipped[reason].length)}
                  </Text>
                </View>
              ),
          )}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  skipped: { gap: space.xs },
  line: { flexDirection: 'row', gap: space.m },
  reason: { flex: 1 },
})
