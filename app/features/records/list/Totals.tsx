import { formatAmount } from '@va/contract/money'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { TransferTotal } from '../../../data/ledger/browsing'
import { formatCount } from '../../../format/numbers'
import { BigFigure } from '../../../ui/Figures'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'

type Props = {
  label: string
  /** Absent while they are being read, or if they cannot be. A zero would pass for an answer then. */
  totals?: TransferTotal[]
}

/** One sum for each currency, the most used one large. */
export function Totals({ label, totals }: Props): ReactElement {
  const [first = '0', ...others] = totals?.map(({ amount, currency }) => formatAmount(amount, currency)) ?? ['–']
  const count = totals?.reduce((sum, each) => sum + each.count, 0)
  const all = (part: 'refunds' | 'received'): string | undefined =>
    totals?.flatMap((each) => (each[part] ? formatAmount(each[part], each.currency) : [])).join(' and ')
  const [refunds, received] = [all('refunds'), all('received')]
  const note = refunds ? `Spending after refunds of ${refunds}` : received && `Moved out, with ${received} moved in`
  return (
    <View role="group" aria-label={label} style={styles.totals}>
      <BigFigure text={first} />
      <View style={styles.others}>
        {others.map((figure) => (
          <Text key={figure} variant="headline" tabular>
            {figure}
          </Text>
        ))}
      </View>
      <Text variant="footnote" tone="muted" style={styles.caption}>
        {count ? `${label} · ${formatCount(count, 'entry', 'entries')}` : label}
      </Text>
      {note ? (
        <Text variant="footnote" tone="muted" style={styles.caption}>
          {note}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  totals: { alignItems: 'center', gap: 2 },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.l },
  caption: { textAlign: 'center' },
})
