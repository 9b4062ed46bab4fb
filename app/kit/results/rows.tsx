import { formatDay } from '@va/contract/day'
import type { BudgetLine, Repeating } from '@va/contract/query/findings'
import { costOf } from '@va/contract/query/meaning'
import type { SpendingQuery } from '@va/contract/query/query'
import type { Coverage } from '@va/contract/screen/spec'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ValueLine } from '../../ui/Figures'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { inset, size, themedStyles, useColors } from '../../ui/theme'
import { aboutIn, moneyIn, shortDay, standingOf, type Remark } from './headlines'

/** A repeating payment or a budget, in words. */
export type MoneyLine = {
  /** What finds its records. */
  label: string
  name: string
  figure: string
  detail?: string
  status?: Pick<Remark, 'words' | 'tone'>
  /** How full its bar is, and where its pace would have it, from 0 to 1. */
  share?: number
  pace?: number
}

export const speakLine = ({ name, figure, detail, status }: MoneyLine): string =>
  [`${name}: ${figure}`, detail, status?.words].filter(Boolean).join(', ')

export function repeatingLine(
  payment: Repeating,
  coverage: Coverage,
  { per, of }: SpendingQuery,
  now?: Date,
): MoneyLine {
  const { id, payee, amount, every, varies, isGuess, next, change } = payment
  const often = /^\d/.test(every) ? `every ${every}` : `a ${every}`
  const isUp = change !== undefined && change.was < amount
  return {
    label: id,
    name: payee,
    figure: aboutIn(coverage, costOf([payment], per)),
    detail: `${varies ? 'About ' : isGuess ? 'Paid once, probably ' : ''}${moneyIn(coverage, amount)} ${often} · next ${shortDay(next, now)}`,
    status: change && {
      words: `${isUp ? 'Up' : 'Down'} from ${moneyIn(coverage, change.was)} in ${formatDay(change.on, 'MMMM y')}`,
      tone: isUp === (of === 'income') ? 'success' : 'caution',
    },
  }
}

export const everything = 'All spending'

export function budgetLine(line: BudgetLine, coverage: Coverage, by?: SpendingQuery['by']): MoneyLine {
  const { label, amount, limit, elapsed, count, refunds } = line
  return {
    label,
    name: by === 'month' ? formatDay(`${label}-01`, 'MMMM y') : label || everything,
    figure: `${moneyIn(coverage, amount).slice(0, -4)} of ${moneyIn(coverage, limit)}`,
    detail: refunds ? `After ${moneyIn(coverage, refunds)} of refunds` : undefined,
    status: count === 0 && elapsed >= 1 ? { words: 'Nothing recorded' } : standingOf(line, coverage),
    share: amount / limit,
    pace: line.usual ?? elapsed,
  }
}

/** Its words say all that it shows. */
export function Meter({ share = 0, pace = 0, status }: Pick<MoneyLine, 'share' | 'pace' | 'status'>): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const warning = pace > 0 && status?.tone !== 'success' ? status?.tone : undefined
  const backgroundColor = warning === 'caution' ? colors.chart[1] : colors[warning ?? 'accent']
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${100 * Math.min(1, Math.max(0, share))}%`, backgroundColor }]} />
      {pace > 0 && pace < 1 && <View style={[styles.pace, { left: `${100 * pace}%` }]} />}
    </View>
  )
}

export function MoneyRow({
  line,
  inGroup,
  onPress,
}: {
  line: MoneyLine
  inGroup?: boolean
  onPress?: () => void
}): ReactElement {
  const styles = useStyles()
  const { name, figure, detail, status, share } = line
  const style = [styles.row, !inGroup && styles.ruled]
  const content = (
    <>
      <ValueLine name={name} figure={figure} />
      {share !== undefined && <Meter {...line} />}
      {detail && (
        <Text variant="footnote" tone="muted">
          {detail}
        </Text>
      )}
      {status && (
        <Text variant="footnote" tone={!status.tone || status.tone === 'success' ? 'muted' : status.tone}>
          {status.words}
        </Text>
      )}
    </>
  )
  return onPress ? (
    <Press label={speakLine(line)} style={style} onPress={onPress}>
      {content}
    </Press>
  ) : (
    <View style={style}>{content}</View>
  )
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: size.target, gap: 2, paddingHorizontal: inset, paddingVertical: 10, outlineOffset: -2 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  track: { height: 6, marginVertical: 4, borderRadius: 3, backgroundColor: colors.wash },
  bar: { height: 6, borderRadius: 3 },
  pace: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}))
