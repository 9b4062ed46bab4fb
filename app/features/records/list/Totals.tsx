import { formatAmount } from '@va/contract/money'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { CurrencyTotal } from '../../../data/ledger/spendingTotals'
import { formatCount } from '../../../format/numbers'
import { BigFigure } from '../../../ui/Figures'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'

type Props = {
  label: string
  /** Absent while they are being read, or if they cannot be. A zero would pass for an answer then. */
  totals?: CurrencyTotal[]
}

/** One sum for each currency, the most used one large. */
export function Totals({ label, totals }: Props): ReactElement {
  const [first = '0', ...others] = totals?.map(({ amount, currency }) => formatAmount(amount, currency)) ?? ['–']
  const count = totals?.reduce((sum, each) => sum + each.count, 0)
  const refunds = totals
    ?.flatMap((each) => (each.refunds ? formatAmount(each.refunds, each.currency) : []))
    .join(' and ')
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
      {refunds ? (
        <Text variant="footnote" tone="muted" style={styles.caption}>
          {`Spending after refunds of ${refunds}`}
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
