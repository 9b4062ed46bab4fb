import type { PropsOf } from '@va/contract/kit'
import { batchesOf } from '@va/contract/lists'
import { isPhotoKey } from '@va/contract/photos'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { use, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { BigFigure } from '../../ui/Figures'
import { Icon } from '../../ui/Icon'
import { directionOf, isRightToLeft, useContentWidth } from '../../ui/layout'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import { scalable, textWidth, useTextScale } from '../../ui/textScale'
import { inset, space, themedStyles, typeScale, useColors } from '../../ui/theme'
import { DrawnContext, type ViewProps } from '../host'
import { Detail } from '../markup/RichBlocks'
import { RichText, usePlainText } from '../markup/RichText'
import { Panel } from '../Panel'
import { HeaderPhoto } from '../photos/HeaderPhoto'
import { OriginMark } from '../results/OriginMark'
import { Headline, recordsOpener, RecordsTotal } from '../results/Readout'
import { RecordsGap } from '../results/RecordsGap'
import { leadOf } from '../results/wording'

type Card = PropsOf<'card'>

const callouts = {
  tip: { name: 'Tip', icon: Lightbulb, tone: 'accent', tint: 'accentTint' },
  warning: { name: 'Warning', icon: TriangleAlert, tone: 'caution', tint: 'cautionTint' },
  care: { name: 'Support', icon: HeartHandshake, tone: 'success', tint: 'successTint' },
} as const

export function CardView(view: ViewProps<'card'>): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const { id, props, origin, coverage, host } = view
  const { title, value, body, image = '', spending, figures } = props
  const { pictures } = use(DrawnContext)
  if (figures) return <KeyFigures {...props} figures={figures} />
  if (spending && (coverage?.gap || !value))
    return <RecordsGap id={id} title={title} query={spending} coverage={coverage} host={host} />

  const openRecords = recordsOpener(view)
  const callout = props.tone && callouts[props.tone]
  const isAnswer = view.isOpening && !spending && !isPhotoKey(image) && !pictures
  return (
    <Panel flush tinted={isAnswer || !!callout} style={callout && { backgroundColor: colors[callout.tint] }}>
      <HeaderPhoto image={image} />
      <View style={styles.content}>
        {callout ? (
          <View style={[styles.callout, directionOf(title)]}>
            <View accessible role="img" aria-label={callout.name} style={styles.symbol}>
              <Icon of={callout.icon} size={17} tone={callout.tone} />
            </View>
            <RichText text={title} heading={3} variant="secondary" strong selectable style={styles.fill} />
          </View>
        ) : (
          <RichText
            text={title}
            heading={3}
            variant={value ? 'cell' : 'headline'}
            tone={value ? 'accent' : 'text'}
            strong
            selectable
          />
        )}
        {(spending?.per || spending?.of === 'net') && (
          <Text variant="cell" tone="muted">
            {leadOf(coverage, spending).name}
          </Text>
        )}
        {value && openRecords ? <RecordsTotal total={value} onPress={() => openRecords(title)} /> : null}
        {value && !openRecords ? <Value text={value} /> : null}
        <Headline coverage={coverage} query={spending} host={host} />
        {body ? <Detail text={body} tone="text" /> : null}
        {origin && (
          <View style={styles.origin}>
            <OriginMark origin={origin} coverage={coverage} props={props} host={host} />
          </View>
        )}
      </View>
    </Panel>
  )
}

CardView.drawsMarkup = true

/** A value is large and bold already, so of its markup only a formula matters. */
function Value({ text }: { text: string }): ReactElement {
  const plain = usePlainText()
  const hasFormula = plain(text).split('$').length < text.split('$').length
  return hasFormula ? <RichText text={text} variant="answer" selectable /> : <BigFigure text={plain(text)} />
}

const figurePadding = space.m
const figureSizes = ['section', 'headline'] as const

/** As many to a row as fit with each value on one line, in rows of equal length. */
function KeyFigures({ figures, heading, body, image }: Card & Required<Pick<Card, 'figures'>>): ReactElement {
  const styles = useStyles()
  const plain = usePlainText()
  const scale = useTextScale()
  const [contentWidth] = useContentWidth()
  const fold = useFold(figures.length, 12)
  const shown = figures.slice(0, fold.shown)
  const fits = (perRow: number, size: number): boolean =>
    shown.every(({ label, value }) => {
      const words = plain(label)
        .split(' ', 20)
        .map((word) => textWidth(word, typeScale.footnote.size))
      const widest = Math.max(textWidth(plain(value), size, true), ...words)
      return widest * scale <= (contentWidth + 2 * figurePadding) / perRow - 2 * figurePadding
    })
  const layouts = [4, 3, 2, 1]
    .filter((perRow) => figures.length % perRow === 0 || (perRow === 2 && figures.length > 1))
    .flatMap((perRow) => figureSizes.map((variant) => ({ perRow, variant })))
  const { perRow = 1, variant = 'headline' } =
    layouts.find((each) => fits(each.perRow, typeScale[each.variant].size)) ?? {}
  const firstLabel = figures[0]?.label ?? ''
  const between = isRightToLeft(firstLabel) ? styles.ruledRight : styles.ruledLeft
  return (
    <Panel flush title={heading}>
      <HeaderPhoto image={image} />
      {batchesOf(shown, perRow).map((row, i) => (
        <View key={i} style={[styles.figures, directionOf(firstLabel), i > 0 && styles.ruledAbove]}>
          {row.map(({ label, value }, place) => (
            <View key={place} accessible style={[styles.figure, place > 0 && between]}>
              <RichText text={label} variant="footnote" tone="muted" />
              <RichText text={value} variant={variant} tone="accent" selectable />
            </View>
          ))}
        </View>
      ))}
      {body || fold.next ? (
        <View style={[styles.content, styles.ruledAbove]}>
          <ShowAll fold={fold} />
          {body ? <Detail text={body} /> : null}
        </View>
      ) : null}
    </Panel>
  )
}

const useStyles = themedStyles((colors) => ({
  content: { paddingHorizontal: inset, paddingVertical: space.m, gap: 3 },
  callout: { gap: space.s },
  symbol: { height: scalable(typeScale.secondary.line), justifyContent: 'center' },
  fill: { flex: 1, minWidth: 0 },
  origin: { paddingTop: space.xs },
  figures: { paddingHorizontal: inset - figurePadding },
  figure: {
    flex: 1,
    minWidth: 0,
    justifyContent: 'space-between',
    gap: 1,
    paddingHorizontal: figurePadding,
    paddingVertical: 10,
  },
  ruledAbove: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  ruledLeft: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  ruledRight: { borderRightWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
}))
