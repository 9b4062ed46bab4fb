import { costOf } from '@va/contract/query/meaning'
import type { SpendingQuery } from '@va/contract/query/query'
import type { Coverage } from '@va/contract/screen/spec'
import { joinLines } from '@va/contract/text'
import PiggyBank from 'lucide-react-native/icons/piggy-bank'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { EmptyNote } from '../../ui/Card'
import { Chip, ChipRow } from '../../ui/Chip'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { inset, space } from '../../ui/theme'
import type { ViewProps } from '../host'
import { Panel } from '../Panel'
import { aboutIn, moneyIn } from './headlines'
import { OriginMark } from './OriginMark'
import { Headline, Readout, recordsOpener } from './Readout'
import { budgetLine, Meter, MoneyRow, repeatingLine, speakLine, type MoneyLine } from './rows'
import { describeGap } from './wording'

type Found = Pick<ViewProps<'card'>, 'origin' | 'coverage'> & {
  props: object & { title?: string; spending?: SpendingQuery }
}

/** Repeating payments and budgets have one view, whether a card, a chart or a table asked for them. */
export const hasFindings = ({ recurring, budget, gap }: Coverage = {}): boolean =>
  Boolean(recurring ?? budget) || gap === 'no_budget'

type Findings = { caption: string; figure: string; lines: (MoneyLine & { isEmpty?: boolean })[]; whole?: MoneyLine }

export function readFindings({ props: { spending = {} }, coverage = {} }: Found, now?: Date): Findings {
  const { budget, recurring: { payments = [], all = 0 } = {} } = coverage
  if (!budget)
    return {
      caption: `${spending.of === 'income' ? 'Income' : 'Cost'}${payments.length < all ? ' of these' : ''} per ${spending.per ?? 'year'}`,
      figure: aboutIn(coverage, costOf(payments, spending.per)),
      lines: payments.map((payment) => ({
        ...repeatingLine(payment, coverage, spending, now),
        share: payment.yearly / Math.max(...payments.map(({ yearly }) => yearly)),
      })),
    }
  const { whole, lines } = budget
  const [only] = lines.filter(
    ({ limit, amount }) => lines.length === 1 && limit === whole.limit && amount === whole.amount,
  )
  return {
    caption: `Spent of ${moneyIn(coverage, whole.limit)}${only && spending.by !== 'month' ? ` for ${only.label}` : ''}`,
    figure: moneyIn(coverage, whole.amount),
    whole: budgetLine(whole, coverage),
    lines: only ? [] : lines.map((line) => ({ ...budgetLine(line, coverage, spending.by), isEmpty: line.count === 0 })),
  }
}

export function findingsToText(found: Found): string {
  const { caption, figure, lines } = readFindings(found)
  return joinLines(found.props.title, `${caption}: ${figure}`, ...lines.map(speakLine))
}

export function FindingsView(view: Found & Pick<ViewProps<'card'>, 'host'> & { type: string }): ReactElement {
  const { type, props, origin, coverage, host } = view
  const { spending = {} } = props
  const title = props.title?.trim()
  const { caption, figure, lines, whole } = readFindings(view, host.now())
  const fold = useFold(lines.length, type === 'card' ? 4 : 16)
  if (coverage?.gap)
    return (
      <Panel title={title}>
        <EmptyNote icon={PiggyBank} text={describeGap(spending, coverage)} />
        <ChipRow>
          <Chip outlined label="Set a budget" onPress={() => host.showBudgets({ adding: spending.category ?? '' })} />
        </ChipRow>
      </Panel>
    )

  const openRecords = recordsOpener(view)
  const openAll = (): void => openRecords?.(title || (whole ? 'Against the budget' : 'Repeating payments'))
  return (
    <Panel flush title={title}>
      <View style={styles.lead}>
        <Readout wraps caption={caption} figure={figure} onOpenRecords={coverage?.count ? openAll : undefined} />
        {whole && <Meter {...whole} />}
        <Headline coverage={coverage} query={spending} host={host} />
      </View>
      {lines.slice(0, fold.shown).map((line) => (
        <MoneyRow
          key={line.label}
          line={whole || type === 'chart' ? line : { ...line, share: undefined }}
          onPress={line.isEmpty ? undefined : () => openRecords?.(line.name, [line.label])}
        />
      ))}
      <View style={styles.foot}>
        <ShowAll fold={fold} />
        {whole && (
          <ChipRow>
            <Chip outlined label="Change budgets" onPress={() => host.showBudgets({})} />
          </ChipRow>
        )}
        <OriginMark origin={origin} coverage={coverage} props={props} host={host} />
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  lead: { gap: space.xs, paddingHorizontal: inset, paddingTop: space.m, paddingBottom: space.s },
  foot: { gap: space.xs, paddingHorizontal: inset, paddingBottom: space.m },
})
