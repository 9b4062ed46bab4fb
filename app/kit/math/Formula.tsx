import { findFormula, type Formula, type Piece, type Typeset } from '@va/contract/markup/typeset'
import type { ReactElement } from 'react'
import { Platform, ScrollView, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useContentWidth } from '../../ui/layout'
import { Text, Unbroken } from '../../ui/Text'
import { monospaceFont, useTextScale } from '../../ui/textScale'
import { space, useColors, type Tone } from '../../ui/theme'
import { fitFormula, indent, inlinePieces } from './fitFormula'

/** TeX's letters are smaller than the system font's at the same size. */
const enlarged = 1.1
/** Italic letters lean out of their boxes by up to this much, in thousandths of an em. */
const bleed = 150

/** The relay can only estimate how wide a device draws words. A browser lets them spill a little. */
const fitted = Platform.select({ native: { numberOfLines: 1, adjustsFontSizeToFit: true } })

type PieceProps = ViewProps & { piece: Piece; shapes: Typeset['shapes']; em: number; tone?: Tone }

function PieceView({ piece, shapes, em, tone = 'text', style, ...rest }: PieceProps): ReactElement {
  const color = useColors()[tone]
  const { width, ascent, descent, ink, words } = piece
  const unit = em / 1000
  const [wide, high] = [width + 2 * bleed, ascent + descent + 2 * bleed]
  return (
    <View style={[{ width: width * unit, height: (ascent + descent) * unit }, style]} {...rest}>
      <Svg
        width={wide * unit}
        height={high * unit}
        viewBox={`${-bleed} ${-ascent - bleed} ${wide} ${high}`}
        style={{ position: 'absolute', left: -bleed * unit, top: -bleed * unit }}
        aria-hidden
      >
        {ink.map(([shape, x, y, scale], i) => (
          <Path
            key={i}
            d={Object.hasOwn(shapes, shape) ? shapes[shape] : ''}
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill={color}
            stroke={color}
            strokeWidth={10}
          />
        ))}
      </Svg>
      {words?.map(({ text, x, y, scale, width: room }, i) => (
        // SVG text is not shaped on a phone, so Arabic and Indic words need a real Text.
        <View
          key={i}
          style={[styles.words, { left: x * unit, top: (ascent + y) * unit - scale * em, width: room * unit }]}
        >
          <Text
            {...fitted}
            allowFontScaling={false}
            tone={tone}
            style={{ fontSize: scale * em, lineHeight: 1.3 * scale * em }}
          >
            <Unbroken>{text}</Unbroken>
          </Text>
        </View>
      ))}
    </View>
  )
}

/** A view in a line of text stands on the baseline, so it is lowered by what hangs below its own. */
const lowered = (by: number): ViewStyle =>
  Platform.OS === 'web' ? ({ verticalAlign: -by } as ViewStyle) : { transform: [{ translateY: by }] }

type InlineProps = Pick<PieceProps, 'shapes' | 'tone'> & {
  formula: Formula
  size: number
  /** What follows it, and must not begin a line. */
  punctuation: string
}

/** A formula inside a `Text`. A line may break between its pieces, which keep their order in right-to-left text. */
export function InlineFormula({ formula, size, punctuation, ...rest }: InlineProps): ReactElement {
  const [room] = useContentWidth()
  const pieces = inlinePieces(formula.pieces)
  const widest = Math.max(...pieces.map(({ width }) => width)) / 1000
  const em = Math.min(size * enlarged * useTextScale(), (room - space.xxl) / widest)
  const drawn = pieces.map((piece, i) => (
    <PieceView
      key={i}
      piece={piece}
      em={em}
      style={lowered((piece.descent * em) / 1000)}
      {...(i === 0 ? { accessible: true, role: 'img', 'aria-label': formula.spoken } : { 'aria-hidden': true })}
      {...rest}
    />
  ))
  const [isolate, endIsolate] = pieces.length > 1 ? ['\u2066', '\u2069'] : []
  return (
    <>
      {isolate}
      {drawn.slice(0, -1)}
      <Unbroken>
        {drawn.at(-1)}
        {endIsolate}
        {punctuation}
      </Unbroken>
    </>
  )
}

type DisplayProps = {
  tex: string
  typeset?: Typeset
  size?: number /** The width that it loses to what stands beside it. */
  beside?: number
  align: 'flex-start' | 'center' | 'flex-end'
}

/** A formula on lines of its own. TeX that could not be set shows as its source. */
export function DisplayFormula({ tex, typeset, size = 17, beside, align }: DisplayProps): ReactElement {
  const [room, onLayout] = useContentWidth(beside)
  const scale = useTextScale()
  const formula = findFormula(typeset, { tex, display: true })
  if (!typeset || !formula)
    return (
      <Text variant="secondary" selectable style={styles.source}>
        {tex}
      </Text>
    )

  const { em, lines, overflows } = fitFormula(formula.pieces, size * enlarged * scale, room)
  const drawn = (
    <View accessible role="img" aria-label={formula.spoken} style={[styles.lines, { gap: em * 0.4 }]}>
      {lines.map((line, row) => {
        const top = Math.max(...line.map(({ ascent }) => ascent))
        return (
          <View key={row} style={[styles.line, row > 0 && { marginLeft: indent * em }]}>
            {line.map((piece, i) => (
              <PieceView
                key={i}
                piece={piece}
                shapes={typeset.shapes}
                em={em}
                style={{ marginTop: ((top - piece.ascent) * em) / 1000, marginLeft: i && (piece.gap * em) / 1000 }}
              />
            ))}
          </View>
        )
      })}
    </View>
  )
  return (
    <View onLayout={onLayout} style={!overflows && { alignItems: align }}>
      {overflows ? (
        <ScrollView horizontal persistentScrollbar tabIndex={0}>
          {drawn}
        </ScrollView>
      ) : (
        drawn
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  words: { position: 'absolute', alignItems: 'center' },
  source: { fontFamily: monospaceFont },
  lines: { paddingVertical: space.xs },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
})
