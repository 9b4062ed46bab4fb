import { listLines, numberAt, pointToText, type Point } from '@va/contract/kit/list'
import { pointsOf } from '@va/contract/lists'
import { itemKeys } from '@va/contract/screen/stored'
import { joinLines } from '@va/contract/text'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { directionOf, useContentWidth } from '../../ui/layout'
import { ShowAll } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import { textWidth, useTextScale } from '../../ui/textScale'
import { space, typeScale } from '../../ui/theme'
import { TickRow } from '../../ui/TickRow'
import { useGrowingFold } from '../growth'
import type { Shown, ViewProps } from '../host'
import { withoutIconTags } from '../icons/iconNamed'
import { RichText, usePlainText } from '../markup/RichText'
import { Panel } from '../Panel'
import { OriginMark } from '../results/OriginMark'
import { RecordsGap } from '../results/RecordsGap'
import { readViewState } from '../viewState'
import { Points } from './Points'
import { Ticks, useTicks } from './ticks'

/** Whoever asks for a hundred ideas wants to see them, and nothing that must be ticked is hidden. */
const mostUnfolded = 500

export function ListView(view: ViewProps<'list'>): ReactElement {
  const { id, props, origin, coverage, host } = view
  const { title, items, records, as } = props
  const fold = useGrowingFold(items.length, 8, records && as ? undefined : mostUnfolded)
  if (records && items.length === 0)
    return <RecordsGap id={id} title={title} query={records} coverage={coverage} host={host} />

  return (
    <Panel title={title}>
      {as ? <Points list={withoutIconTags(props)} shown={fold.shown} /> : <Checklist {...view} shown={fold.shown} />}
      <ShowAll fold={fold} />
      <OriginMark origin={origin} coverage={coverage} props={props} host={host} />
    </Panel>
  )
}

ListView.drawsMarkup = true

/** A box, and the gaps on either side of an item's words. */
const besideWords = 40

function Checklist({ id, props, coverage, host, shown }: ViewProps<'list'> & { shown: number }): ReactElement {
  const plain = usePlainText()
  const [ticked, toggle] = useTicks(host, id)
  const [width] = useContentWidth()
  const scale = useTextScale()
  const points = pointsOf(props).slice(0, shown)
  const names = itemKeys(points.map(({ lead }) => plain(lead)))
  const isShort = (point: Point): boolean =>
    !point.detail && (textWidth(plain(pointToText(point)), typeScale.secondary.size) + besideWords) * scale <= width / 2
  if (coverage?.plans)
    return (
      <View style={styles.plans}>
        {coverage.plans.slice(0, shown).map((plan, i) => (
          <host.PlanTick key={plan.id} {...plan} text={props.items[i] ?? ''} />
        ))}
      </View>
    )

  // The first two decide, so that no item moves when more arrive.
  const hasColumns = !props.ordered && points.slice(0, 2).every(isShort)
  return (
    <View style={[styles.ticks, directionOf(points[0]?.lead ?? '')]}>
      {points.map((point, i) => (
        <ChecklistRow
          key={names[i]}
          {...point}
          name={names[i] ?? ''}
          number={numberAt(props, i)}
          isHalf={hasColumns && isShort(point)}
          ticked={ticked.has(names[i] ?? '')}
          onToggle={toggle}
        />
      ))}
    </View>
  )
}

type RowProps = Point & {
  name: string
  number?: number
  isHalf: boolean
  ticked: boolean
  onToggle: (name: string) => void
}

/** A component of its own, so that a tick or a new item draws one row. */
const ChecklistRow = memo(function ChecklistRow({
  name,
  number,
  isHalf,
  ticked,
  onToggle,
  ...point
}: RowProps): ReactElement {
  const plain = usePlainText()
  const { lead, detail, mark } = point
  return (
    <TickRow
      text={plain(pointToText(point), { aloud: true })}
      number={number}
      ticked={ticked}
      style={isHalf ? styles.half : styles.whole}
      onToggle={() => onToggle(name)}
    >
      <RichText text={lead} variant="secondary" strong={detail !== undefined} tone={ticked ? 'muted' : 'text'} />
      {mark && (
        <Text variant="footnote" tone="muted">
          {' '}
          · {plain(mark)}
        </Text>
      )}
      {detail && '\n'}
      {detail && <RichText text={detail} variant="secondary" tone={ticked ? 'muted' : 'soft'} />}
    </TickRow>
  )
})

ListView.toText = ({ id, props, coverage, host }: Shown<'list'>): string => {
  const ticked = new Set(props.as ? [] : readViewState(host, id, Ticks).ticked)
  const names = itemKeys(pointsOf(props).map(({ lead }) => lead))
  function isTicked(i: number): boolean | undefined {
    const plan = coverage?.plans?.[i]
    return plan ? host.donePlans?.some(({ id, day }) => id === plan.id && day === plan.day) : ticked.has(names[i] ?? '')
  }
  return joinLines(
    props.title,
    ...listLines(withoutIconTags(props)).map((line, i) => (isTicked(i) ? `${line} ✓` : line)),
  )
}

const styles = StyleSheet.create({
  ticks: { flexWrap: 'wrap', marginVertical: -space.s },
  plans: { marginVertical: -space.s },
  half: { width: '50%' },
  whole: { width: '100%' },
})
