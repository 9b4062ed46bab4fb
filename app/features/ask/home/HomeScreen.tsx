import SearchX from 'lucide-react-native/icons/search-x'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStoredPages } from '../../../data/db/useStored'
import type { ThreadSummary } from '../../../data/turns/listThreads'
import { useStores, useToday } from '../../../host/context'
import { EmptyState } from '../../../ui/EmptyState'
import { AboveKeyboard } from '../../../ui/keyboard'
import { List } from '../../../ui/List'
import { Unreadable } from '../../../ui/Notice'
import { layout, Page, PageScroll } from '../../../ui/Page'
import { SearchField } from '../../../ui/SearchField'
import { space } from '../../../ui/theme'
import { AskBar } from '../bar/AskBar'
import { Invitation, SuggestionStrip } from './Invitation'
import { ThreadRow } from './ThreadRow'
import { ThreadSheet } from './ThreadSheet'

type Props = { notice: ReactElement }

function ThreadList({ notice }: Props): ReactElement {
  const store = useStores().threads
  const today = useToday()
  const [typed, setTyped] = useState('')
  const [chosen, choose] = useState<ThreadSummary>()
  const search = useDeferredValue(typed.trim())
  const { pages, isError, isStale, readMore, retry } = useStoredPages(['threads', 'list', search], {
    read: (before?: number) => store.list({ search, before }),
    next: (page) => page.next,
  })
  const threads = pages?.flatMap((page) => page.threads)

  if (isError)
    return (
      <PageScroll>
        <Unreadable what="your conversations" onRetry={retry} />
      </PageScroll>
    )
  if (!threads) return <View style={styles.list} />
  if (threads.length === 0 && !typed && !search && !isStale) return <Invitation notice={notice} />
  return (
    <>
      <View style={[layout.column, styles.search]}>
        <SearchField label="Search conversations" value={typed} onChangeText={setTyped} />
      </View>
      <List
        data={threads}
        extraData={[threads, today]}
        keyExtractor={({ id }) => id}
        estimatedItemSize={68}
        recycleItems
        onEndReached={readMore}
        ListHeaderComponent={
          search ? null : (
            <>
              <View style={layout.column}>{notice}</View>
              <SuggestionStrip />
            </>
          )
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
  return (
    <Page title="Ask">
      <AboveKeyboard>
        <ThreadList notice={notice} />
        <AskBar />
      </AboveKeyboard>
    </Page>
  )
}

const styles = StyleSheet.create({ list: { flex: 1 }, search: { paddingBottom: space.m }, end: { height: space.l } })
