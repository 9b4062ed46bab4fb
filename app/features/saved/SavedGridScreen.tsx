import Bookmark from 'lucide-react-native/icons/bookmark'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStoredPages } from '../../data/db/useStored'
import { savedPageSize } from '../../data/screens/savedStore'
import { useStores } from '../../host/context'
import { EmptyState } from '../../ui/EmptyState'
import { List } from '../../ui/List'
import { Unreadable } from '../../ui/Notice'
import { layout, Page } from '../../ui/Page'
import { useTextScale } from '../../ui/textScale'
import { size, space } from '../../ui/theme'
import { SavedTile, tileMargin } from './SavedTile'

const narrowestTile = 160

export function SavedGridScreen(): ReactElement {
  const { saved } = useStores()
  const room = Math.min(useWindowDimensions().width, size.column - 1)
  const columns = Math.max(1, Math.floor(room / (narrowestTile * useTextScale())))
  const { pages, isError, readMore, retry } = useStoredPages(['saved', 'pages'], {
    read: saved.page,
    next: (page) => page[savedPageSize - 1],
  })
  const screens = pages?.flat() ?? []

  return (
    <Page title="Saved">
      <View style={[layout.column, styles.grid]}>
        {isError && <Unreadable what="your saved screens" onRetry={retry} />}
        {pages && screens.length === 0 && (
          <ScrollView>
            <EmptyState
              icon={Bookmark}
              title="Saved screens appear here."
              hint="Keep an answer with the bookmark under it. It reopens just as you left it, with or without a connection."
            />
          </ScrollView>
        )}
        {screens.length > 0 && (
          <List
            key={columns}
            data={screens}
            numColumns={columns}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SavedTile saved={item} />}
            estimatedItemSize={212}
            recycleItems={false}
            onEndReached={readMore}
            onEndReachedThreshold={1}
            contentContainerStyle={styles.content}
          />
        )}
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: space.l - tileMargin },
  content: { paddingBottom: space.xl },
})
