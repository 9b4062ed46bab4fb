import { limits } from '@va/contract/limits'
import { formatAmount } from '@va/contract/money'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Inbox from 'lucide-react-native/icons/inbox'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { UseQueryResult } from '@tanstack/react-query'
import { formatDay } from '@va/contract/day'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import type { RuleChange, UnknownPayee } from '../../../data/ledger/ledgerStore'
import type { MergeOffer } from '../../../data/ledger/merging'
import { payeeKey } from '../../../data/payees/payees'
import type { Proposals } from '../../../data/sharing/payeeNames'
import { formatCount } from '../../../format/numbers'
import { useStores } from '../../../host/context'
import { useNavigator, type ScreenProps } from '../../../host/routes'
import { Button } from '../../../ui/Button'
import { Card } from '../../../ui/Card'
import { Chip } from '../../../ui/Chip'
import { EmblemIcon, emblemOf } from '../../../ui/Emblem'
import { EmptyState } from '../../../ui/EmptyState'
import { Icon } from '../../../ui/Icon'
import { Notice, Unreadable } from '../../../ui/Notice'
import { Page, PageScroll } from '../../../ui/Page'
import { Group, Row } from '../../../ui/Row'
import { useTextScale } from '../../../ui/textScale'
import { space } from '../../../ui/theme'
import { offerBriefUndo, offerUndo } from '../../../ui/toast'
import { emblemFor, kinds } from '../kinds'
import { CategorySheet, ChangeFailure, useAccounts, useChange } from '../pickers'
import { SendNamesSheet } from './SendNamesSheet'

type Unknown = { payee: string; detail: string }

/** A payee who was paid in two currencies is one line. */
function byPayee(found: UnknownPayee[]): Unknown[] {
  const names = new Map(found.map(({ payee }) => [payeeKey(payee), payee]))
  return [...names].map(([key, payee]) => {
    const own = found.filter((each) => payeeKey(each.payee) === key)
    const count = own.reduce((sum, each) => sum + each.count, 0)
    const amounts = own.map(({ amount, currency }) => formatAmount(amount, currency))
    return { payee, detail: [...amounts, formatCount(count, 'payment')].join(' · ') }
  })
}

function useReview(): UseQueryResult<{ unknown: Unknown[]; hasMore: boolean; offers: MergeOffer[] }> {
  const { ledger } = useStores()
  return useStored(['records', 'review'], async () => {
    const all = byPayee(await ledger.unknownPayees(3 * limits.sharedRecords))
    const unknown = all.slice(0, limits.sharedRecords)
    return { unknown, hasMore: all.length > unknown.length, offers: await ledger.mergeOffers() }
  })
}

function Prompt(): ReactElement | null {
  const navigator = useNavigator()
  const { unknown = [], offers = [], hasMore } = useReview().data ?? {}
  const waiting = [
    unknown.length > 0 &&
      (hasMore ? `${unknown.length}+ unknown payees` : formatCount(unknown.length, 'unknown payee')),
    offers.length > 0 && formatCount(offers.length, 'possible duplicate'),
  ].filter(Boolean)
  if (waiting.length === 0) return null
  return (
    <Card flush>
      <Row
        title={`Review ${waiting[0]}`}
        detail={waiting[1] ? `and ${waiting[1]}` : undefined}
        label={`Review ${waiting.join(' and ')}`}
        leading={<Icon of={Inbox} tone="accent" />}
        trailing={<Icon of={ChevronRight} size={16} tone="muted" />}
        onPress={() => navigator.navigate('Review')}
      />
    </Card>
  )
}

/** The way into the review. Someone who only types their records is not nagged for categories. */
export const ReviewPrompt = (): ReactElement | null => (useAccounts().length > 0 ? <Prompt /> : null)

function Duplicate({ offer }: { offer: MergeOffer }): ReactElement {
  const { ledger } = useStores()
  const changing = useChange()
  const { typed, row } = offer
  const account = useAccounts().find(({ id }) => id === row.accountId)?.name ?? 'Your bank'
  const button = { small: true, disabled: changing.isPending, style: styles.grows }
  const merge = async (): Promise<void> => offerUndo('Records merged', (await ledger.merge(offer)).undo, typed.title)
  return (
    <View role="group" aria-label={`${typed.title} and ${row.title}`} style={styles.pair}>
      {[typed, row].map(({ id, title, kind, category, amount, currency, date }) => (
        <Row
          key={id}
          title={title}
          detail={[
            amount && currency && formatAmount(amount, currency),
            formatDay(date),
            id === typed.id ? 'Typed by you' : account,
          ].join(' · ')}
          leading={<EmblemIcon of={emblemFor(kind, category)} />}
          style={styles.side}
        />
      ))}
      <ChangeFailure of={changing} />
      <View style={[styles.line, styles.buttons]}>
        <Button
          {...button}
          kind="plain"
          label="Keep both"
          onPress={() => changing.mutate(() => ledger.keepBoth(offer))}
        />
        <Button {...button} kind="tinted" label="Merge" onPress={() => changing.mutate(merge)} />
      </View>
    </View>
  )
}

const mostOffers = 10

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  const { ledger } = useStores()
  const scale = useTextScale()
  const { data, isError, refetch } = useReview()
  const { unknown = [], offers = [], hasMore } = data ?? {}
  const [chosen, setChosen] = useState<string>()
  const [isSending, setSending] = useState(false)
  const [proposals, setProposals] = useState<Proposals>()
  const changing = useChange(() => setChosen(undefined))
  const proposed = unknown.flatMap(({ payee }) =>
    proposals?.has(payee) ? { payee, category: proposals.get(payee) } : [],
  )

  const apply = (rules: RuleChange[]): void =>
    changing.mutate(async () => {
      const { count, undo } = await ledger.applyRules(rules)
      offerBriefUndo(`Applied to ${formatCount(count, 'record')}`, undo)
    })

  return (
    <Page title="Review" onBack={navigation.goBack}>
      <PageScroll>
        {isError && <Unreadable what="your records" onRetry={refetch} />}
        {offers.length > 0 && (
          <Group title="The same payment?" footer="Merging keeps your words, with the bank's date.">
            {offers.slice(0, mostOffers).map((offer) => (
              <Duplicate key={offer.typed.id} offer={offer} />
            ))}
          </Group>
        )}
        {unknown.length > 0 && (
          <View style={styles.section}>
            {proposed.length > 0 ? (
              <Notice
                icon={Sparkles}
                text="These are the AI's guesses. Tap one to take it, or a name to choose for yourself."
              >
                <Button
                  small
                  label={`Apply ${formatCount(proposed.length, 'suggestion')}`}
                  busy={changing.isPending}
                  onPress={() => apply(proposed)}
                />
              </Notice>
            ) : (
              <Button kind="tinted" label="Suggest categories" icon={Sparkles} onPress={() => setSending(true)} />
            )}
            {proposals?.size === 0 && <Notice text="The AI knew none of these. Tap a name to choose for yourself." />}
            {!chosen && <ChangeFailure of={changing} />}
            <Group
              title="Unknown payees, largest first"
              footer={`Each choice becomes a rule, for future records too.${hasMore ? ' Smaller payees follow as you go.' : ''}`}
            >
              {unknown.map(({ payee, detail }) => {
                const category = proposals?.get(payee)
                return (
                  <View key={payee} style={styles.line}>
                    <Row
                      title={payee}
                      detail={detail}
                      lines={2}
                      trailing={!category && <Icon of={ChevronRight} size={16} tone="muted" />}
                      style={[styles.grows, { flexBasis: 150 * scale }]}
                      onPress={() => setChosen(payee)}
                    />
                    {category && (
                      <Chip
                        active
                        label={`${category}, for ${payee}`}
                        text={category}
                        icon={emblemOf(category)[0]}
                        disabled={changing.isPending}
                        style={styles.proposal}
                        onPress={() => apply([{ payee, category }])}
                      />
                    )}
                  </View>
                )
              })}
            </Group>
          </View>
        )}
        {data && unknown.length + offers.length === 0 && (
          <EmptyState icon={CircleCheck} title="All sorted" hint="New payees appear here after an import.">
            <Button
              kind="tinted"
              label="Back to Records"
              onPress={() => navigation.popTo('Tabs', { screen: 'Records' })}
            />
          </EmptyState>
        )}
      </PageScroll>
      {chosen !== undefined && (
        <CategorySheet
          title={chosen}
          changing={changing}
          onChoose={(category) => apply([{ payee: chosen, category }])}
          onClose={() => setChosen(undefined)}
        >
          <Button
            kind="plain"
            label="It's my own account"
            icon={kinds.transfer.icon}
            disabled={changing.isPending}
            onPress={() => apply([{ payee: chosen, kind: 'transfer' }])}
          />
        </CategorySheet>
      )}
      {isSending && (
        <SendNamesSheet
          payees={unknown.map(({ payee }) => payee)}
          onProposed={setProposals}
          onClose={() => setSending(false)}
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  section: { gap: space.l },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  grows: { flexGrow: 1, flexShrink: 1 },
  proposal: { marginStart: 'auto', marginEnd: space.m },
  pair: { gap: space.m, padding: space.l },
  side: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  buttons: { gap: space.s },
})
