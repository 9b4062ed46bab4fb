import { formatAmount, toAmount } from '@va/contract/money'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Preview } from '../../../data/import/previewImport'
import { skipReasons, skipWording } from '../../../data/import/statement'
import { isMoney, type MoneyKind } from '../../../data/ledger/userRecord'
import { formatCount } from '../../../format/numbers'
import { formatPeriod } from '../../../format/time'
import { Button } from '../../../ui/Button'
import { Card, Divider } from '../../../ui/Card'
import { ValueLine } from '../../../ui/Figures'
import { Icon } from '../../../ui/Icon'
import { Notice } from '../../../ui/Notice'
import { Press } from '../../../ui/Press'
import { Text } from '../../../ui/Text'
import { size, space } from '../../../ui/theme'

/** In the order in which the preview shows them. */
export const kindNames = {
  spending: { one: 'Spending', all: 'Spending', meaning: 'A purchase, bill or fee' },
  refund: { one: 'Refund', all: 'Refunds', meaning: 'Money back, which lowers your spending' },
  transfer: { one: 'Transfer', all: 'Transfers', meaning: 'Between your own accounts, or a card repayment' },
  income: { one: 'Income', all: 'Income', meaning: 'Pay, interest or a gift' },
} satisfies Record<MoneyKind, object>
export const shownKinds = Object.keys(kindNames) as MoneyKind[]

type Props = { name: string; preview: Preview; onShow: (rows: MoneyKind | 'all') => void }

/** The figures of the file as it is read now. */
export function PreviewSummary({ name, preview, onShow }: Props): ReactElement {
  const { plan, records, lines, totals, period, skipped } = preview
  const missing = (['date', 'amount'] as const).filter((role) => !plan.reading.columns[role])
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
      {totals.size > 0 && (
        <View style={styles.sides}>
          {(['out', 'in'] as const).map((side) => (
            <View key={side} role="group" aria-label={`Money ${side}`} style={styles.side}>
              <Text variant="secondary" tone="muted">{`Money ${side}`}</Text>
              {[...totals].map(([currency, sums]) => (
                <Text key={currency} variant="headline" tabular>
                  {formatAmount(sums[side]?.amount ?? toAmount(0), currency)}
                </Text>
              ))}
            </View>
          ))}
        </View>
      )}
      {totals.size > 0 && <Divider />}
      {records.length === 0 ? (
        <Text variant="section">Nothing new in this file</Text>
      ) : (
        <View>
          {shownKinds.map((kind) => (
            <KindTotal key={kind} kind={kind} totals={totals} onPress={() => onShow(kind)} />
          ))}
        </View>
      )}
      {remarksOn(preview).map((remark) => (
        <Text key={remark} variant="secondary">
          {remark}
        </Text>
      ))}
      {lines.length > 0 && <Button small kind="tinted" label="See all rows" onPress={() => onShow('all')} />}
      {missing.length > 0 && (
        <Notice
          tone="danger"
          text={`No ${missing.join(' or ')} column was found. Choose it below, or check that each row has an amount and a date with its year.`}
        />
      )}
      {skippedCount > 0 && (
        <View style={styles.skipped}>
          <Text variant="secondary" strong>
            {formatCount(skippedCount, 'row')} will be skipped
          </Text>
          {skipReasons.map(
            (reason) =>
              skipped[reason] && (
                <ValueLine
                  key={reason}
                  tone="muted"
                  name={skipWording[reason]}
                  figure={formatCount(skipped[reason].length)}
                />
              ),
          )}
        </View>
      )}
    </Card>
  )
}

function remarksOn({ plan, records, lines, changes }: Preview): string[] {
  const replaced = lines.filter(({ skip, replaces }) => replaces && !skip)
  const cleared = replaced.filter(({ replaces }) => replaces?.rowKey).length
  const become = (kind: MoneyKind): number =>
    changes.filter(({ before, after }) => before.kind !== kind && after.kind === kind).length
  const counts: [number, string, string][] = [
    [records.filter(({ kind }) => !isMoney(kind)).length, 'plan or note', 'plans and notes'],
    [replaced.length - cleared, 'row joins a record that you typed', 'rows join records that you typed'],
    [cleared, 'row replaces its pending one', 'rows replace their pending ones'],
    [
      plan.lapsed?.length ?? 0,
      'pending record was never paid, and is removed',
      'pending records were never paid, and are removed',
    ],
    [become('transfer'), 'earlier record turns out to be a transfer', 'earlier records turn out to be transfers'],
    [become('refund'), 'earlier record turns out to be a refund', 'earlier records turn out to be refunds'],
  ]
  return counts.filter(([count]) => count > 0).map((counted) => formatCount(...counted))
}

function KindTotal({
  kind,
  totals,
  onPress,
}: Pick<Preview, 'totals'> & { kind: MoneyKind; onPress: () => void }): ReactElement | null {
  const having = [...totals].filter(([, sums]) => sums[kind])
  if (having.length === 0) return null
  const isNet = kind === 'spending' && having.some(([, sums]) => sums.refund)
  const figures = having.map(([currency, sums]) =>
    formatAmount(toAmount((sums[kind]?.amount ?? 0) - (isNet ? (sums.refund?.amount ?? 0) : 0)), currency),
  )
  const count = having.reduce((all, [, sums]) => all + (sums[kind]?.count ?? 0), 0)
  const detail = `${formatCount(count, 'record')}${isNet ? ', after refunds' : ''}`
  return (
    <Press label={[kindNames[kind].all, ...figures, detail].join(', ')} style={styles.kind} onPress={onPress}>
      <View style={styles.words}>
        <View style={styles.line}>
          <Text strong={kind === 'spending'}>{kindNames[kind].all}</Text>
          <View style={styles.figures}>
            {figures.map((figure) => (
              <Text key={figure} strong={kind === 'spending'} tabular>
                {figure}
              </Text>
            ))}
          </View>
        </View>
        <Text variant="footnote" tone="muted">
          {detail}
        </Text>
      </View>
      <Icon of={ChevronRight} tone="muted" size={18} />
    </Press>
  )
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  side: { flexGrow: 1 },
  kind: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.xs },
  words: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.m },
  figures: { alignItems: 'flex-end' },
  skipped: { gap: space.xs },
})
