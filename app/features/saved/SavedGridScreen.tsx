import type { LegendListRef } from '@legendapp/list/react-native'
import { useIsFocused, useScrollToTop } from '@react-navigation/native'
import Bookmark from 'lucide-react-native/icons/bookmark'
import SearchX from 'lucide-react-native/icons/search-x'
import { useDeferredValue, useRef, useState, type ReactElement } from 'react'
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStoredPages } from '../../data/db/useStored'
import { savedPageSize, type SavedScreen } from '../../data/screens/savedStore'
import { useStores } from '../../host/context'
import { EmptyState } from '../../ui/EmptyState'
import { List } from '../../ui/List'
import { Unreadable } from '../../ui/Notice'
import { layout, Page } from '../../ui/Page'
import { SearchField } from '../../ui/SearchField'
import { useTextScale } from '../../ui/textScale'
import { size, space } from '../../ui/theme'
import { SavedTile, tileHeight, tileMargin } from './SavedTile'

const narrowestTile = 160

export function SavedGridScreen(): ReactElement {
  const { saved } = useStores()
  const [search, setSearch] = useState('')
  const list = useRef<LegendListRef>(null)
  useScrollToTop(list)
  const room = Math.min(useWindowDimensions().width, size.column - 1)
  const textScale = useTextScale()
  const columns = Math.max(1, Math.floor(room / (narrowestTile * textScale)))
  const {
    pages: latest,
    isStale,
    isError,
    readMore,
    retry,
  } = useStoredPages(['saved', 'pages', search], {
    read: (after?: SavedScreen) => saved.page(after, search),
    next: (page) => page[savedPageSize - 1],
  })
  // Behind another tab, the tiles are built in a render that gives way to a touch.
  const deferred = useDeferredValue(latest)
  const pages = useIsFocused() ? latest : deferred
  const screens = pages?.flat() ?? []

  return (
    <Page title="Saved">
      <View style={[layout.column, styles.grid]}>
        {(screens.length > 0 || search !== '' || isStale) && (
          <View style={styles.search}>
            <SearchField label="Search saved screens" value={search} onChangeText={setSearch} />
          </View>
        )}
        {isError && <Unreadable what="your saved screens" onRetry={retry} />}
        {pages && !isStale && screens.length === 0 && (
          <ScrollView>
            {search ? (
              <EmptyState icon={SearchX} title="No saved screen holds that." hint="Try fewer or other words." />
            ) : (
              <EmptyState
                icon={Bookmark}
                title="Saved screens appear here."
                hint="Keep an answer with the bookmark under it. It reopens just as you left it, with or without a connection."
              />
            )}
          </ScrollView>
        )}
        {screens.length > 0 && (
          <List
            key={columns}
            ref={list}
            data={screens}
            numColumns={columns}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SavedTile saved={item} />}
            estimatedItemSize={tileHeight(textScale)}
            // A browser cannot measure the tiles that are built behind another tab. A phone's text may scale unevenly.
            getFixedItemSize={Platform.OS === 'web' ? () => tileHeight(textScale) : undefined}
            extraData={textScale}
            recycleItems={false}
            showImmediately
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
  search: { paddingHorizontal: tileMargin, paddingBottom: space.s },
  content: { paddingBottom: space.xl },
})
