import type { PropsOf } from '@va/contract/kit'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { directionOf, isRightToLeft, useContentWidth } from '../../ui/layout'
import { ShowAll } from '../../ui/ShowAll'
import { textWidth, useTextScale } from '../../ui/textScale'
import { inset, space, themedStyles, typeScale } from '../../ui/theme'
import { useGrowingFold, useHasGrown } from '../growth'
import { Detail } from '../markup/RichBlocks'
import { RichText, usePlainText } from '../markup/RichText'
import { Panel } from '../Panel'
import { HeaderPhoto } from '../photos/HeaderPhoto'
import { layOutFigures, layOutFiguresEarly, type Figure, type Fits } from './layOutFigures'

const figurePadding = space.m

export function KeyFigures({ figures, heading, body, image }: PropsOf<'card'> & { figures: Figure[] }): ReactElement {
  const styles = useStyles()
  const plain = usePlainText()
  const scale = useTextScale()
  const [contentWidth] = useContentWidth()
  const hasGrown = useHasGrown()
  const fold = useGrowingFold(figures.length, 12)
  const fits: Fits = ({ label, value }, perRow, variant) => {
    // A label that wrapped would lower the value beside it, which may be drawn already.
    const lines = hasGrown ? [plain(label)] : plain(label).split(' ', 20)
    const widest = Math.max(
      textWidth(plain(value), typeScale[variant].size, true),
      ...lines.map((line) => textWidth(line, typeScale.footnote.size)),
    )
    return widest * scale <= (contentWidth + 2 * figurePadding) / perRow - 2 * figurePadding
  }
  const { rows, variant } = (hasGrown ? layOutFiguresEarly : layOutFigures)(figures.slice(0, fold.shown), fits)
  const firstLabel = figures[0]?.label ?? ''
  const isMirrored = isRightToLeft(firstLabel)
  const between = isMirrored ? styles.ruledRight : styles.ruledLeft
  return (
    <Panel flush title={heading}>
      <HeaderPhoto image={image} />
      {rows.map((row, i) => (
        <View key={i} style={[styles.figures, directionOf(firstLabel), i > 0 && styles.ruledAbove]}>
          {row.map(({ label, value }, place) => (
            <View key={place} accessible style={[styles.figure, !hasGrown && styles.level, place > 0 && between]}>
              <RichText text={label} variant="footnote" tone="muted" />
              <RichText text={value} variant={variant} tone="accent" selectable style={isMirrored && styles.right} />
            </View>
          ))}
        </View>
      ))}
      {body || fold.next ? (
        <View style={[styles.below, styles.ruledAbove]}>
          <ShowAll fold={fold} />
          {body ? <Detail text={body} /> : null}
        </View>
      ) : null}
    </Panel>
  )
}

const useStyles = themedStyles((colors) => ({
  below: { paddingHorizontal: inset, paddingVertical: space.m, gap: 3 },
  figures: { paddingHorizontal: inset - figurePadding },
  figure: {
    flex: 1,
    minWidth: 0,
    gap: 1,
    paddingHorizontal: figurePadding,
    paddingVertical: 10,
  },
  level: { justifyContent: 'space-between' },
  right: { textAlign: 'right' },
  ruledAbove: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  ruledLeft: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  ruledRight: { borderRightWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
}))
