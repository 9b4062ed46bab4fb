import SearchX from 'lucide-react-native/icons/search-x'
import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useStored } from '../../data/db/useStored'
import type { Listing } from '../../data/ledger/browsing'
import { recordsBehind, runQuery } from '../../data/query/runQuery'
import { useStores, useToday } from '../../host/context'
import type { ScreenProps } from '../../host/routes'
import { Card } from '../../ui/Card'
import { EmptyState } from '../../ui/EmptyState'
import { Notice, Unreadable } from '../../ui/Notice'
import { Page, PageScroll } from '../../ui/Page'
import { space } from '../../ui/theme'
import { RecordList } from './list/RecordList'
import { Totals } from './list/Totals'
import { useListed } from './list/useListed'

type CountedProps = Listing & Pick<ComponentProps<typeof RecordList>, 'header' | 'empty'>

function Counted({ filter, order, today, ...around }: CountedProps): ReactElement {
  return <RecordList listed={useListed({ filter, order, today })} today={today} {...around} />
}

export function RecordsBehindScreen({ route, navigation }: ScreenProps<'RecordsBehind'>): ReactElement {
  const { title, query, labels, counted } = route.params
  const { database, records } = useStores()
  const today = useToday()
  const { data, isError, refetch } = useStored(['records', 'behind', query, labels, today], async () => {
    const answer = await database.read((db) => runQuery(db, { ...query, source: 'spending' }, today))
    const filter = recordsBehind(query, answer, { currency: counted.currency, labels })
    const figure = answer.totals.find(({ currency }) => currency === counted.currency)
    return { filter, figure, totals: await records.totals(filter) }
  })
  const { amount, count, checksum } = data?.figure ?? {}
  const hasChanged = counted.total !== amount || counted.count !== count || (counted.checksum ?? checksum) !== checksum
  const order = query.sort ?? (query.top && !query.by ? 'largest' : 'latest')
  return (
    <Page title={title} onBack={navigation.goBack}>
      {isError && (
        <PageScroll>
          <Unreadable what="your records" onRetry={refetch} />
        </PageScroll>
      )}
      {data && (
        <Counted
          today={today}
          filter={data.filter}
          order={order}
          header={
            <Card style={styles.totals}>
              <Totals label="Total" totals={data.totals} />
              {hasChanged && (
                <Notice text="Your records have changed since this figure was worked out. These are the ones that match now." />
              )}
            </Card>
          }
          empty={
            <EmptyState
              icon={SearchX}
              title="These records are no longer here"
              hint="They were changed or deleted after this answer was made."
            />
          }
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({ totals: { marginTop: space.s, marginBottom: space.m } })
