import type { RecordsQuery, SpendingQuery } from '@va/contract/query/query'
import type { Coverage } from '@va/contract/screen/spec'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { EmptyNote } from '../../ui/Card'
import { Chip, ChipRow } from '../../ui/Chip'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import type { Host } from '../host'
import { Panel } from '../Panel'
import { Headline } from './Readout'
import { describeGap } from './wording'

type Props = { id: string; title?: string; query: SpendingQuery | RecordsQuery; coverage?: Coverage; host: Host }

/** Stands in for a component whose query found no records, since a zero would pass for an answer. */
export function RecordsGap({ id, title, query, coverage, host }: Props): ReactElement {
  const categories = coverage?.categories ?? []
  const fold = useFold(categories.length, 12)
  return (
    <Panel title={title}>
      <EmptyNote icon={SearchX} text={describeGap(query, coverage, host.now())} />
      <Headline coverage={coverage} query={query} host={host} />
      {categories.length > 0 && (
        <View>
          <Text variant="footnote" tone="muted">
            Try one of your categories
          </Text>
          <ChipRow>
            {categories.slice(0, fold.shown).map((category, i) => (
              <Chip key={i} label={category} onPress={() => host.chooseCategory(id, category)} />
            ))}
          </ChipRow>
          <ShowAll fold={fold} />
        </View>
      )}
    </Panel>
  )
}
