import type { LegendListRef } from '@legendapp/list/react-native'
import { useScrollToTop } from '@react-navigation/native'
import { formatDay } from '@va/contract/day'
import type { ComponentType } from '@va/contract/kit'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import SearchX from 'lucide-react-native/icons/search-x'
import { useDeferredValue, useLayoutEffect, useRef, useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStoredPages } from '../../../data/db/useStored'
import { threadsReading } from '../../../data/today/homeReadings'
import type { ThreadSummary } from '../../../data/turns/listThreads'
import { useAbout, useStores, useToday } from '../../../host/context'
import { glyphOf } from '../../../kit/glyphOf'
import { Chip } from '../../../ui/Chip'
import { EmptyState } from '../../../ui/EmptyState'
import { Icon } from '../../../ui/Icon'
import { AboveKeyboard } from '../../../ui/keyboard'
import { useIsLargeText } from '../../../ui/layout'
import { List } from '../../../ui/List'
import { Notice, Unreadable } from '../../../ui/Notice'
import { layout, Page, PageScroll } from '../../../ui/Page'
import { Group, Row } from '../../../ui/Row'
import { SearchField } from '../../../ui/SearchField'
import { Text } from '../../../ui/Text'
import { size, space } from '../../../ui/theme'
import { useAsk } from '../askContext'
import { AskBar } from '../bar/AskBar'
import { Today } from '../today/Today'
import { useDay, type UserDay } from '../today/useDay'
import { Badge, ThreadRow } from './ThreadRow'
import { ThreadSheet } from './ThreadSheet'

/** A line from whoever runs the relay, such as that its answers are scripted. */
function RelayNotice(): ReactElement | null {
  const notice = useAbout()?.notice
  return notice ? <Notice text={notice.text} /> : null
}

type Suggestion = { text: string; shape?: ComponentType }

const ownSuggestions: Suggestion[] = [
  { text: 'Best viewpoints in Edinburgh', shape: 'map' },
  { text: 'A quick chickpea dinner', shape: 'recipe' },
  { text: 'Heat pump or gas boiler?', shape: 'comparison' },
  { text: 'Where did my money go lately?', shape: 'chart' },
  { text: 'Five clever heist films', shape: 'carousel' },
]

/** Home before the first question. */
function Invitation({ today, notice }: Record<'today' | 'notice', ReactElement>): ReactElement {
  const { send } = useAsk()
  const suggestions = useAbout()?.suggestions?.map((text): Suggestion => ({ text })) ?? ownSuggestions
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={layout.rest}
      contentContainerStyle={[layout.column, styles.content]}
    >
      <View>
        {today}
        <Text variant="section" tone="muted">
          Ask anything — the answer comes back as a screen.
        </Text>
      </View>
      <RelayNotice />
      <Group title="Try one">
        {suggestions.map(({ text, shape }) => (
          <Row
            key={text}
            title={text}
            leading={shape && <Badge icon={glyphOf(shape)} />}
            trailing={<Icon of={ArrowUpRight} tone="muted" size={18} />}
            onPress={() => send({ text, photo: null })}
          />
        ))}
      </Group>
      {notice}
    </ScrollView>
  )
}

/** What the relay says and suggests stays within reach after the first question. */
function SuggestionStrip(): ReactElement | null {
  const { send } = useAsk()
  const { notice, suggestions } = useAbout() ?? {}
  if (!notice && !suggestions) return null
  return (
    // In a browser the list's header is no flex box, so the column needs one to be centred in.
    <View>
      <View style={[layout.column, styles.strip]}>
        <RelayNotice />
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.chips}>
          {suggestions?.map((text) => (
            <Chip key={text} label={text} onPress={() => send({ text, photo: null })} />
          ))}
        </ScrollView>
      </View>
    </View>
  )
}

type Props = { notice: ReactElement }

function ThreadList({ notice, day }: Props & { day: UserDay }): ReactElement {
  const today = useToday()
  const [typed, setTyped] = useState('')
  const [chosen, choose] = useState<ThreadSummary>()
  const search = useDeferredValue(typed.trim())
  const stores = useStores()
  const [key, paging] = threadsReading(stores, search)
  const { pages, isError, isStale, readMore, retry } = useStoredPages(key, paging)
  // The whole list is kept during a search, so that clearing it waits for no read.
  const [wholeKey, wholePaging] = threadsReading(stores, '')
  useStoredPages(wholeKey, wholePaging)
  const threads = pages?.flatMap((page) => page.threads)
  const list = useRef<LegendListRef>(null)
  useScrollToTop(list)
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
  content: { gap: space.xl, paddingBottom: space.l },
  strip: { gap: space.xs, paddingBottom: space.s },
  chips: { gap: space.s },
  list: { flex: 1 },
  search: { paddingBottom: space.m },
  hidden: { display: 'none' },
  date: { marginTop: space.s },
  end: { height: space.l },
})
