import type { RecordsQuery } from '@va/contract/kit/list'
import type { SpendingQuery } from '@va/contract/kit/spendingQuery'
import type { Coverage } from '@va/contract/screen'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../ui/Card'
import { Chip } from '../../ui/Chip'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'
import type { Host } from '../host'
import { CardTitle } from './CardTitle'
import { describeGap } from './describeGap'
import { EmptyNote } from './EmptyNote'
import { ShowAll } from './ShowAll'
import { useFold } from './useFold'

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
