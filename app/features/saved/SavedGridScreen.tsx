import { useIsFocused } from '@react-navigation/native'
import Bookmark from 'lucide-react-native/icons/bookmark'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement } from 'react'
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStoredPages } from '../../data/db/useStored'
import { savedPageSize, type SavedScreen } from '../../data/screens/savedStore'
import { useStores } from '../../host/context'
import { EmptyState } from '../../ui/EmptyState'
import { Rehearsal } from '../../ui/later'
import { List } from '../../ui/List'
import { Unreadable } from '../../ui/Notice'
import { layout, Page } from '../../ui/Page'
import { SearchField } from '../../ui/SearchField'
import { useTextScale } from '../../ui/textScale'
import { size, space } from '../../ui/theme'
import { SavedTile, tileMargin } from './SavedTile'

const narrowestTile = 160

export function SavedGridScreen(): ReactElement {
  const { saved } = useStores()
  const [search, setSearch] = useState('')
  const room = Math.min(useWindowDimensions().width, size.column - 1)
  const columns = Math.max(1, Math.floor(room / (narrowestTile * useTextScale())))
  const { pages, isStale, isError, readMore, retry } = useStoredPages(['saved', 'pages', search], {
    read: (after?: SavedScreen) => saved.page(after, search),
    next: (page) => page[savedPageSize - 1],
  })
  // In a browser, a list draws no rows until it is in front.
  const [wasShown, setShown] = useState(Platform.OS !== 'web')
  if (useIsFocused() && !wasShown) setShown(true)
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
        {!wasShown && (
          <Rehearsal>
            {screens.slice(0, 3 * columns).map((each) => (
              <SavedTile key={each.id} saved={each} />
            ))}
          </Rehearsal>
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
