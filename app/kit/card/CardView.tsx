import { isPhotoKey } from '@va/contract/photos'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { use, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { BigFigure } from '../../ui/Figures'
import { Icon } from '../../ui/Icon'
import { directionOf } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { inset, space, typeScale, useColors } from '../../ui/theme'
import { DrawnContext, type ViewProps } from '../host'
import { Detail } from '../markup/RichBlocks'
import { RichText, usePlainText } from '../markup/RichText'
import { Panel } from '../Panel'
import { HeaderPhoto } from '../photos/HeaderPhoto'
import { OriginMark } from '../results/OriginMark'
import { Headline, recordsOpener, RecordsTotal } from '../results/Readout'
import { RecordsGap } from '../results/RecordsGap'
import { leadOf } from '../results/wording'
import { KeyFigures } from './KeyFigures'

const callouts = {
  tip: { name: 'Tip', icon: Lightbulb, tone: 'accent', tint: 'accentTint' },
  warning: { name: 'Warning', icon: TriangleAlert, tone: 'caution', tint: 'cautionTint' },
  care: { name: 'Support', icon: HeartHandshake, tone: 'success', tint: 'successTint' },
} as const

export function CardView(view: ViewProps<'card'>): ReactElement {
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: inset, paddingVertical: space.m, gap: 3 },
  callout: { gap: space.s },
  symbol: { height: scalable(typeScale.secondary.line), justifyContent: 'center' },
  fill: { flex: 1, minWidth: 0 },
  origin: { paddingTop: space.xs },
})
