import { useMutation, useQuery } from '@tanstack/react-query'
import { formatDay } from '@va/contract/day'
import { groupBy, toggled } from '@va/contract/lists'
import { formatAmount, toAmount } from '@va/contract/money'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { applyReview, reviewEarlier } from '../../../data/import/reviewEarlier'
import type { Change } from '../../../data/ledger/changes'
import { isMoney, type UserRecord } from '../../../data/ledger/userRecord'
import { formatCount } from '../../../format/numbers'
import { usePorts, useStores } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { Button } from '../../../ui/Button'
import { Card } from '../../../ui/Card'
import { EmptyState } from '../../../ui/EmptyState'
import { ValueLine } from '../../../ui/Figures'
import { Icon } from '../../../ui/Icon'
import { Notice } from '../../../ui/Notice'
import { Page, PageScroll } from '../../../ui/Page'
import { Row } from '../../../ui/Row'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { offerUndo, storageFailure } from '../../../ui/toast'
import { BottomBar } from './ImportBar'
import { kindNames } from './PreviewSummary'
import { LongList } from './RowList'

const differ =
  (field: keyof UserRecord) =>
  ({ before, after }: Change): boolean =>
    before[field] !== after[field]

/** Those that the user would see, the ones that move a total first. */
const visible = (changes: Change[]): Change[] => [
  ...changes.filter(differ('kind')),
  ...changes.filter((change) => !differ('kind')(change) && (differ('title')(change) || differ('category')(change))),
]

/** Shows what today's import would make of records that an earlier version imported, and applies it on request. */
export function EarlierImportsScreen(): ReactElement {
  const navigator = useNavigator()
  const { database, notices } = useStores()
  const { now } = usePorts()
  const [kept, setKept] = useState<string[]>([])
  const leave = (): void => navigator.popTo('Tabs', { screen: 'Records' })
  const { data: changes, isError } = useQuery({
    queryKey: ['importReview'],
    queryFn: () => database.read(reviewEarlier).then(visible),
    structuralSharing: false,
  })
  const applying = useMutation({
    async mutationFn() {
      const { undo } = await applyReview(database, kept, now)
      const offer = (earlierImports: boolean): Promise<void> => notices.update({ earlierImports })
      await offer(true)
      offerUndo('Earlier imports updated', () => undo().then(() => offer(false)))
    },
    onSuccess: leave,
  })
  const chosen = changes?.filter(({ before }) => !kept.includes(before.id)) ?? []

  return (
    <Page title="Earlier imports" onBack={leave}>
      {changes?.length ? (
        <>
          <LongList
            items={changes}
            header={<ReviewSummary changes={chosen} />}
            keyOf={({ before }) => before.id}
            draw={(change) => (
              <ChangeRow
                {...change}
                isChosen={!kept.includes(change.before.id)}
                onPress={() => setKept((ids) => toggled(ids, change.before.id))}
              />
            )}
          />
          <BottomBar>
            {applying.isError && <Notice tone="danger" text={storageFailure('save')} />}
            <Button
              label={`Update ${formatCount(chosen.length, 'record')}`}
              disabled={chosen.length === 0}
              busy={applying.isPending}
              onPress={applying.mutate}
            />
          </BottomBar>
        </>
      ) : (
        <PageScroll>
          {isError ? (
            <Notice tone="danger" text="Couldn't read your records. Go back and try again." />
          ) : (
            <EmptyState
              icon={Sparkles}
              title={changes ? 'Nothing to review' : 'Reading your records'}
              hint={changes ? 'Your imported records are up to date.' : 'They stay on this device.'}
            />
          )}
        </PageScroll>
      )}
    </Page>
  )
}

const spentIn = ({ kind, amount }: UserRecord): number =>
  (kind === 'spending' ? 1 : kind === 'refund' ? -1 : 0) * (amount ?? 0)

function ReviewSummary({ changes }: { changes: Change[] }): ReactElement {
  const counted = { title: 'Clearer names', category: 'Categories found', kind: 'Transfers and refunds found' } as const
  return (
    <Card role="group" aria-label="Summary" style={styles.summary}>
      {[...groupBy(changes.filter(differ('kind')), ({ before }) => before.currency ?? '')].map(([currency, some]) => {
        const fall = some.reduce((sum, { before, after }) => sum + spentIn(before) - spentIn(after), 0)
        return (
          <Text key={currency} variant="headline" tabular>
            Spending {fall < 0 ? 'rises' : 'falls'} by {formatAmount(toAmount(Math.abs(fall)), currency)}
          </Text>
        )
      })}
      {(['kind', 'category', 'title'] as const).map((field) => (
        <ValueLine key={field} name={counted[field]} figure={formatCount(changes.filter(differ(field)).length)} />
      ))}
      <Text variant="footnote" tone="muted">
        What you edited stays, and so does any record that you untick. To add the refunds and income that were skipped,
        import the same files again.
      </Text>
    </Card>
  )
}

function ChangeRow({
  before,
  after,
  isChosen,
  onPress,
}: Change & { isChosen: boolean; onPress: () => void }): ReactElement {
  const { amount, currency } = before
  const kind = isMoney(after.kind) && after.kind !== before.kind && kindNames[after.kind].one
  return (
    <Row
      role="checkbox"
      aria-checked={isChosen}
      title={[after.title, kind, after.category].filter(Boolean).join(' · ')}
      detail={`${amount && currency ? formatAmount(amount, currency) : ''} · ${formatDay(before.date)}\n${before.title}`}
      lines={3}
      leading={<Icon of={isChosen ? CircleCheck : Circle} tone={isChosen ? 'accent' : 'muted'} size={22} />}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({ summary: { marginTop: space.s, marginBottom: space.m } })
