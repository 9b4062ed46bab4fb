import type { LegendListRef } from '@legendapp/list/react-native'
import { formatDay } from '@va/contract/day'
import SearchX from 'lucide-react-native/icons/search-x'
import { useDeferredValue, useLayoutEffect, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStoredPages } from '../../../data/db/useStored'
import { threadsReading } from '../../../data/today/homeReadings'
import type { ThreadSummary } from '../../../data/turns/listThreads'
import { useStores, useToday } from '../../../host/context'
import { EmptyState } from '../../../ui/EmptyState'
import { AboveKeyboard } from '../../../ui/keyboard'
import { useIsLargeText } from '../../../ui/layout'
import { List } from '../../../ui/List'
import { Unreadable } from '../../../ui/Notice'
import { layout, Page, PageScroll } from '../../../ui/Page'
import { SearchField } from '../../../ui/SearchField'
import { Text } from '../../../ui/Text'
import { size, space } from '../../../ui/theme'
import { AskBar } from '../bar/AskBar'
import { Today } from '../today/Today'
import { useDay, type UserDay } from '../today/useDay'
import { Invitation, SuggestionStrip } from './Invitation'
import { ThreadRow } from './ThreadRow'
import { ThreadSheet } from './ThreadSheet'

type Props = { notice: ReactElement }

function ThreadList({ notice, day }: Props & { day: UserDay }): ReactElement {
  const today = useToday()
  const [typed, setTyped] = useState('')
  const [chosen, choose] = useState<ThreadSummary>()
  const search = useDeferredValue(typed.trim())
  const [key, paging] = threadsReading(useStores(), search)
  const { pages, isError, isStale, readMore, retry } = useStoredPages(key, paging)
  const threads = pages?.flatMap((page) => page.threads)
  const list = useRef<LegendListRef>(null)
  const aboveSearch = useRef(0)
  const hasTyped = useRef(false)
  // A search hides all that is above its field, which stays at the top as that goes and comes back.
  useLayoutEffect(() => {
    if (typed) hasTyped.current = true
    if (hasTyped.current)
      void list.current?.scrollToOffset({ offset: typed ? 0 : aboveSearch.current, animated: false })
  }, [typed])

  if (isError)
    return (
      <PageScroll>
        <Unreadable what="your conversations" onRetry={retry} />
      </PageScroll>
    )
  if (!threads || day.isLoading) return <View style={styles.list} />
  if (threads.length === 0 && !typed && !search && !isStale)
    return <Invitation today={<Today day={day} />} notice={notice} />
  return (
    <>
      <List
        ref={list}
        maintainVisibleContentPosition={false}
        data={threads}
        extraData={`${threads[0]?.id} ${threads.at(-1)?.id} ${today}`}
        keyExtractor={({ id }) => id}
        estimatedItemSize={76}
        estimatedHeaderSize={size.target + space.m}
        recycleItems
        onEndReached={readMore}
        ListHeaderComponent={
          <>
            <View
              style={[layout.column, typed !== '' && styles.hidden]}
              onLayout={({ nativeEvent }) => void (typed || (aboveSearch.current = nativeEvent.layout.height))}
            >
              <Today day={day} />
              {notice}
            </View>
            <View style={[layout.column, styles.search]}>
              <SearchField label="Search conversations" value={typed} onChangeText={setTyped} />
            </View>
            {!search && <SuggestionStrip />}
          </>
        }
        ListFooterComponent={<View style={styles.end} />}
        ListEmptyComponent={<EmptyState icon={SearchX} title="Nothing found" hint="Try other words, or fewer." />}
        renderItem={({ item, index }) => (
          <ThreadRow
            thread={item}
            today={today}
            isFirst={index === 0}
            isLast={index === threads.length - 1}
            onOptions={choose}
          />
        )}
      />
      {chosen && <ThreadSheet thread={chosen} onClose={() => choose(undefined)} />}
    </>
  )
}

export function HomeScreen({ notice }: Props): ReactElement {
  const day = useDay()
  const today = useToday()
  const date = (
    <Text variant="secondary" tone="muted" style={styles.date}>
      {formatDay(today, useIsLargeText() ? 'd MMM' : 'EEEE d MMMM')}
    </Text>
  )
  return (
    <Page title={day.isLoading ? undefined : day.isEmpty ? 'Ask' : 'Today'} actions={!day.isEmpty && date}>
      <AboveKeyboard>
        <ThreadList notice={notice} day={day} />
        <AskBar />
      </AboveKeyboard>
    </Page>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  search: { paddingBottom: space.m },
  hidden: { display: 'none' },
  date: { marginTop: space.s },
  end: { height: space.l },
})
