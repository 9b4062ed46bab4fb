import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useRef, useState, type ReactElement } from 'react'
import { Platform, ScrollView, StyleSheet, View } from 'react-native'
import { formatCount } from '../../format/numbers'
import { IconButton } from '../../ui/Button'
import { useContentWidth } from '../../ui/layout'
import { useReduceMotion } from '../../ui/motion'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { inset, space } from '../../ui/theme'
import { useHasGrown, useIsGrowing } from '../growth'
import type { ViewProps } from '../host'
import { Panel } from '../Panel'
import { OriginMark } from '../results/OriginMark'
import { FilmTile } from './FilmTile'

const narrowestStride = 118
/** How much of the next film shows. */
const peek = 0.4

export function CarouselView({ props: { items, title }, origin, coverage, host }: ViewProps<'carousel'>): ReactElement {
  const scroller = useRef<ScrollView>(null)
  const isStill = useReduceMotion()
  const textScale = useTextScale()
  const [contentWidth, onLayout] = useContentWidth()
  const [{ first, furthest }, setPosition] = useState({ first: 0, furthest: 0 })

  const width = contentWidth + 2 * inset
  const perPage = Math.max(1, Math.floor(width / (narrowestStride * textScale) - peek))
  const stride = Math.floor(Math.min(width / (perPage + peek), 1.25 * narrowestStride * textScale))
  const last = items.length - perPage
  const hasGrown = useHasGrown()
  const isGrowing = useIsGrowing()
  const roomBeside =
    !hasGrown && items.length === 1 && contentWidth - stride >= narrowestStride * textScale ? contentWidth - stride : 0
  const captioned = items.map(({ posterUrl, rating }) => Boolean(posterUrl) || rating !== undefined)
  // A film that is already drawn does not change for a later one.
  const hasCaption = (place: number): boolean =>
    roomBeside > 0 || captioned.slice(0, hasGrown ? place + 1 : undefined).includes(true)

  function follow(offset: number): void {
    const isAtEnd = offset > 0 && offset + width >= items.length * stride
    const next = isAtEnd ? last : Math.round(offset / stride)
    if (next !== first) setPosition({ first: next, furthest: Math.max(furthest, next) })
  }
  const turn = (pages: number): void =>
    scroller.current?.scrollTo({ x: (first + pages * perPage) * stride, animated: !isStill })

  const credit = <OriginMark origin={origin} coverage={coverage} host={host} />
  return (
    <Panel title={title}>
      <View onLayout={onLayout}>
        <ScrollView
          ref={scroller}
          horizontal
          // A browser snaps to each child with this, and ignores the interval.
          pagingEnabled={Platform.OS === 'web'}
          snapToInterval={stride}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          style={styles.scroller}
          contentContainerStyle={styles.row}
          onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.x)}
        >
          {items.slice(0, furthest + 3 * perPage + 6).map((film, i) => (
            <View key={i} style={styles.stop}>
              <FilmTile
                film={film}
                place={i}
                width={stride - inset}
                host={host}
                hasCaption={hasCaption(i)}
                roomBeside={roomBeside}
              />
            </View>
          ))}
        </ScrollView>
      </View>
      {isGrowing ? null : last > 0 && Platform.OS === 'web' ? (
        <View style={styles.arrows}>
          <View style={styles.count}>
            <Text variant="footnote" tone="muted">
              {formatCount(items.length, 'film')}
            </Text>
            {credit}
          </View>
          <IconButton label="Previous films" icon={ChevronLeft} disabled={first <= 0} onPress={() => turn(-1)} />
          <IconButton label="More films" icon={ChevronRight} disabled={first >= last} onPress={() => turn(1)} />
        </View>
      ) : (
        credit
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -inset, marginVertical: -space.xs },
  row: { paddingEnd: inset, paddingVertical: space.xs },
  stop: { paddingStart: inset },
  arrows: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.xs, marginEnd: -space.s },
  count: { flex: 1 },
})
