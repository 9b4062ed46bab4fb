import type { PropsOf } from '@va/contract/kit'
import { numberAt, type ListShape, type Point } from '@va/contract/kit/list'
import { pointsOf } from '@va/contract/lists'
import { subjectOfItem } from '@va/contract/pictures'
import type { KitComponent } from '@va/contract/screen/spec'
import { memo, use, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { NumberBadge } from '../../ui/Figures'
import { Icon } from '../../ui/Icon'
import { directionOf, useIsLargeText } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { radius, space, themedStyles, typeScale } from '../../ui/theme'
import { useHasGrown } from '../growth'
import { DrawnContext, ScreenContext } from '../host'
import { iconNamed } from '../icons/iconNamed'
import { Detail, RichBlocks } from '../markup/RichBlocks'
import { RichText, usePlainText } from '../markup/RichText'
import { NamedPicture } from '../photos/NamedPicture'

/** A lead and its detail share a line if together they have at most this many characters. */
const oneLine = 36
/** A longer detail is a paragraph, which reads better across the whole card. */
const fewLines = 180

/** A list that numbers on from another is a part of it, and is laid out alike. */
function beginningOf(list: PropsOf<'list'>, screen: KitComponent[]): PropsOf<'list'> {
  const lists = list.start ? screen.filter((each): each is KitComponent<'list'> => each.type === 'list') : []
  return lists.find(({ props }) => props.as === list.as)?.props ?? list
}

/** The items of a list that is read and not ticked. The first sets the layout, so none moves when more arrive. */
export function Points({ list, shown }: { list: PropsOf<'list'>; shown: number }): ReactElement {
  const plain = usePlainText()
  const isLarge = useIsLargeText()
  const points = pointsOf(list).slice(0, shown)
  const [first] = pointsOf(beginningOf(list, use(ScreenContext)))
  const hasPictures = use(DrawnContext).pictures !== undefined
  const hasIcons = useHasGrown() ? !!first?.mark && !isTag(first.mark) : points.some(({ mark }) => iconNamed(mark))
  const look = {
    shape: list.as,
    hasLeads: first?.detail !== undefined,
    hasIcons: list.as === 'points' && !isLarge && hasIcons,
    isCompact:
      !hasPictures && list.as !== 'timeline' && !!first?.detail && plain(first.lead + first.detail).length <= oneLine,
    isProse: list.as !== 'timeline' && (first?.detail?.length ?? 0) > fewLines,
  }
  return (
    <View role="list">
      {points.map((point, i) => (
        <PointRow
          key={i}
          {...point}
          {...look}
          subject={hasPictures ? subjectOfItem(list.image, point.lead) : undefined}
          place={i}
          number={numberAt(list, i)}
          isLast={i === points.length - 1}
        />
      ))}
    </View>
  )
}

type RowProps = Point & {
  shape?: ListShape
  number?: number
  subject?: string
  place: number
  hasLeads: boolean
  hasIcons: boolean
  isCompact: boolean
  isProse: boolean
  isLast: boolean
}

const PointRow = memo(function PointRow(row: RowProps): ReactElement {
  const styles = useStyles()
  const plain = usePlainText()
  const { lead, detail, mark, shape, subject, place, hasLeads, hasIcons, isCompact, isProse, isLast } = row
  // With no marker beside it, a detail runs on from its lead, which saves most items a line.
  const runsOn = shape === 'points' && !hasIcons && !isProse && !mark && subject === undefined
  const isInline = (isCompact || runsOn) && !detail?.includes('\n')
  const isRuled = hasLeads && !isCompact && (shape === 'points' || shape === 'ranked')
  const tag = mark && (row.number !== undefined || (shape === 'points' && isTag(mark))) && plain(mark)
  const direction = directionOf(lead)
  const tile = subject !== undefined && <NamedPicture subject={subject} item={{ name: plain(lead), place, side: 60 }} />
  // Large words need the whole width, so the picture goes above them.
  const above = useIsLargeText() && tile
  const picture = tile && !above && <View style={!isLast && !isProse && styles.apart}>{tile}</View>
  const leadsWithPicture = picture && shape === 'points'

  const isStrong = detail !== undefined || ((hasLeads || shape === 'timeline') && lead.length <= oneLine)
  const words = (
    <RichText text={lead} variant="secondary" strong={isStrong} selectable style={tag ? styles.beforeTag : undefined}>
      {detail && isInline && (
        <Text variant="secondary" tone="muted">
          {' · '}
        </Text>
      )}
      {detail && isInline && <RichText text={detail} variant="secondary" tone="soft" />}
    </RichText>
  )
  const head =
    shape === 'timeline' && mark ? (
      <Text variant="secondary" strong tone="accent" selectable>
        {`${plain(mark)}  `}
        {words}
      </Text>
    ) : tag ? (
      <View style={[styles.tagged, direction]}>
        {words}
        <Text variant="axis" tone="soft" style={styles.tag}>
          {tag}
        </Text>
      </View>
    ) : (
      words
    )
  if (isProse)
    return (
      <View role="listitem" style={[styles.paragraph, !isLast && styles.paragraphApart]}>
        <View style={[styles.row, styles.centred, direction]}>
          {leadsWithPicture ? picture : <Marker {...row} isLast />}
          <View style={styles.words}>
            {above}
            {head}
          </View>
          {!leadsWithPicture && picture}
        </View>
        {detail && <RichBlocks text={detail} variant="prose" />}
      </View>
    )
  return (
    <View role="listitem" style={[styles.row, direction, isRuled && !isLast && styles.ruled]}>
      {leadsWithPicture ? picture : <Marker {...row} />}
      <View
        style={[
          styles.words,
          leadsWithPicture && styles.beside,
          !isLast && (hasLeads || hasIcons || shape !== 'points' ? styles.apart : styles.close),
        ]}
      >
        {above}
        {head}
        {detail && !isInline && <Detail text={detail} variant="cell" />}
      </View>
      {!leadsWithPicture && picture}
    </View>
  )
})

/** A price or a time where an icon's name belongs is still worth showing. */
const isTag = (mark: string): boolean => /^[~≈<>]?[\d\p{Sc}]/u.test(mark)

/** What stands before an item: its number, its icon, its stop on the rail, or a bullet where no bold lead marks it. */
function Marker({ shape, number, mark, hasLeads, hasIcons, isCompact, isLast }: RowProps): ReactElement | null {
  const styles = useStyles()
  if (number !== undefined || shape === 'timeline')
    return (
      <View style={styles.track}>
        {number === undefined ? <View style={styles.stop} /> : <NumberBadge number={number} />}
        {shape !== 'ranked' && !isLast && <View style={styles.rail} />}
      </View>
    )
  if (!hasIcons) return hasLeads ? null : <View style={[styles.dot, styles.bullet]} />
  const icon = iconNamed(mark)
  const isSmall = isCompact || !hasLeads
  return (
    <View style={[styles.tile, isSmall && styles.smallTile]}>
      {icon ? <Icon of={icon} size={isSmall ? 14 : 17} tone="accent" /> : <View style={styles.dot} />}
    </View>
  )
}

const { line } = typeScale.secondary

const useStyles = themedStyles((colors) => ({
  row: { gap: 10 },
  ruled: { marginBottom: 6, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  words: { flex: 1, minWidth: 0, paddingTop: 1 },
  centred: { alignItems: 'center' },
  paragraph: { gap: space.xs },
  paragraphApart: { paddingBottom: space.l },
  beside: { justifyContent: 'center' },
  apart: { paddingBottom: 7 },
  close: { paddingBottom: 5 },
  // A long lead wraps, so that the tags line up. Only a wide tag goes below it.
  beforeTag: { flexGrow: 1, flexShrink: 1, flexBasis: '55%', minWidth: 0 },
  tagged: { flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'space-between', columnGap: space.s },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.wash,
  },
  track: { alignItems: 'center' },
  rail: { flex: 1, width: 2, marginVertical: 2, borderRadius: 1, backgroundColor: colors.accentTint },
  stop: {
    width: scalable(12),
    height: scalable(12),
    marginTop: scalable(line / 2 - 5),
    marginBottom: 3,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  tile: {
    width: 30,
    height: 30,
    marginTop: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.accentTint,
  },
  smallTile: { width: 24, height: 24, marginTop: -1 },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
  bullet: { marginTop: scalable(line / 2 - 2), marginHorizontal: 2 },
}))
