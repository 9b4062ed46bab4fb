import type { RecordsQuery, SpendingQuery } from '@va/contract/query/query'
import type { Coverage } from '@va/contract/screen/spec'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatPeriod } from '../../format/time'
import { Card, CardTitle, EmptyNote } from '../../ui/Card'
import { Chip } from '../../ui/Chip'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'
import type { Host } from '../host'
import { describeFilter } from './describeOrigin'

/** Says what was looked for and not found. */
function describeGap(query: SpendingQuery & Partial<RecordsQuery>, coverage?: Coverage, now?: Date): string {
  if (!coverage) return 'Your records could not be read. Ask again to see these figures.'
  const { kind, currency, from, to } = query
  const things = kind ? `${kind}s` : 'spending records'
  const period = formatPeriod(query, now)
  const terms = [
    describeFilter(query),
    currency && `in ${currency}`,
    from && to ? `${from === to ? 'on' : 'from'} ${period}` : period,
  ].filter(Boolean)
  const found = `No ${things} ${terms.join(' ') || 'yet'}.`
  return coverage.gap === 'no_records' ? `${found} Add some in Records.` : found
}

type Props = { id: string; title?: string; query: SpendingQuery | RecordsQuery; coverage?: Coverage; host: Host }

/** Stands in for a component whose query found no records, since a zero would pass for an answer. */
export function RecordsGap({ id, title, query, coverage, host }: Props): ReactElement {
  const categories = coverage?.categories ?? []
  const fold = useFold(categories.length, 12)
  return (
    <Card>
      <CardTitle title={title} />
      <EmptyNote icon={SearchX} text={describeGap(query, coverage, host.now())} />
      {categories.length > 0 && (
        <View>
          <Text variant="footnote" tone="muted">
            Try one of your categories
          </Text>
          <View style={styles.chips}>
            {categories.slice(0, fold.shown).map((category, i) => (
              <Chip key={i} label={category} onPress={() => host.chooseCategory(id, category)} />
            ))}
          </View>
          <ShowAll fold={fold} />
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s } })
