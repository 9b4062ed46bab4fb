import type { Bounds, Rgba, Shape } from '@va/contract/drawing/shape'
import { drawing } from '@va/contract/kit/drawing'
import { parseToRgba, rgba } from 'color2k'
import { createElement, memo, useId, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg'
import { Gradual } from '../../ui/later'
import { systemFont, textWidth } from '../../ui/textScale'
import { useColors } from '../../ui/theme'
import { byValueOf, useHasGrown } from '../growth'
import type { ViewProps } from '../host'
import { iconNamed } from '../icons/iconNamed'
import { Panel } from '../Panel'
import { compose, lineSpacing, solid, type Figure, type Picture } from './compose'

export function DrawingView({ props }: ViewProps<'drawing'>): ReactElement {
  const picture = usePicture(props.shapes)
  const { width, height } = boxOf(picture.frame)
  // A late shape may widen the frame, which then shrinks into the room that the drawing began with.
  const [firstRatio] = useState(width / height)
  const hasGrown = useHasGrown()
  const room = { aspectRatio: hasGrown ? firstRatio : width / height, backgroundColor: solid(picture.paper) }
  return (
    <Panel flush title={props.title}>
      <View accessible role="img" aria-label={drawing.toText(props)} style={room}>
        <Canvas {...picture} fit={room.aspectRatio === width / height ? 'slice' : 'meet'} />
      </View>
    </Panel>
  )
}

/** The drawing alone, filling its parent. */
export function DrawingPreview({ shapes }: { shapes: Shape[] }): ReactElement {
  return <Canvas {...usePicture(shapes)} />
}

const emsOf = (words: string): number => textWidth(words, 16, true) / 16

function usePicture(shapes: Shape[]): Picture {
  const { paper, ink } = useColors()
  return useMemo(
    () => compose(shapes, { light: parseToRgba(paper), dark: parseToRgba(ink) }, emsOf),
    [shapes, paper, ink],
  )
}

const boxOf = ({ left, top, right, bottom }: Bounds): Record<'x' | 'y' | 'width' | 'height', number> => ({
  x: left,
  y: top,
  width: right - left,
  height: bottom - top,
})

function Canvas({ figures, frame, paper, fit = 'slice' }: Picture & { fit?: 'slice' | 'meet' }): ReactElement {
  const id = useId().replace(/\W/g, '')
  const box = boxOf(frame)
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
      preserveAspectRatio={`xMidYMid ${fit}`}
      style={StyleSheet.absoluteFill}
    >
      <Rect {...box} fill={solid(paper)} />
      <Gradual first={40}>
        {figures.map((figure, i) => (
          <Painted key={i} id={`${id}-${i}`} figure={figure} />
        ))}
      </Gradual>
    </Svg>
  )
}

const Painted = memo(function Painted({ id, figure }: { id: string; figure: Figure }): ReactElement {
  return (
    <G>
      <Gradient id={`${id}-fill`} colours={figure.fill} {...figure.bounds} />
      <Gradient id={`${id}-stroke`} colours={figure.stroke} {...figure.bounds} />
      <Drawn id={id} figure={figure} />
    </G>
  )
}, byValueOf('figure'))

/** It is placed on the canvas and not in its shape's box, which has no height for a level line. */
function Gradient({ id, colours, top, bottom }: Bounds & { id: string; colours: Rgba[] }): ReactElement | null {
  if (colours.length < 2) return null
  return (
    <Defs>
      <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={top} y2={Math.max(bottom, top + 1)}>
        {colours.map((colour, i) => (
          <Stop key={i} offset={i / (colours.length - 1)} stopColor={solid(colour)} stopOpacity={colour[3]} />
        ))}
      </LinearGradient>
    </Defs>
  )
}

const iconSide = 24

function Drawn({ id, figure }: { id: string; figure: Figure }): ReactElement | null {
  const paintOf = (part: 'fill' | 'stroke'): string => {
    const [first, second] = figure[part]
    return second ? `url(#${id}-${part})` : first ? rgba(...first) : 'none'
  }
  const paint = { fill: paintOf('fill'), stroke: paintOf('stroke'), strokeWidth: figure.strokeWidth }
  const { x, y, width, height } = boxOf(figure.bounds)
  switch (figure.kind) {
    case 'rect':
      return <Rect {...paint} {...{ x, y, width, height }} rx={Math.min(figure.corner, width / 2, height / 2)} />
    case 'ellipse':
      return <Ellipse {...paint} cx={x + width / 2} cy={y + height / 2} rx={width / 2} ry={height / 2} />
    case 'path':
      return <Path {...paint} d={figure.d} strokeLinecap="round" strokeLinejoin="round" />
    case 'icon': {
      const [glyph, colour] = [iconNamed(figure.icon), figure.fill[0]]
      if (!glyph || !colour) return null
      return (
        <G transform={`translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${(width / iconSide).toFixed(3)})`}>
          {createElement(glyph, { size: iconSide, color: rgba(...colour) })}
        </G>
      )
    }
    case 'text': {
      const { lines, size } = figure
      const font = { fontSize: size, fontFamily: systemFont, fontWeight: '600', textAnchor: 'middle' } as const
      const write = (stroke: string): ReactElement[] =>
        lines.map((words, i) => (
          <Text
            key={i}
            x={x + width / 2}
            y={y + (i * lineSpacing + 0.95) * size}
            {...font}
            fill={paint.fill}
            stroke={stroke}
            strokeWidth={3}
            strokeLinejoin="round"
          >
            {words}
          </Text>
        ))
      return (
        <>
          {figure.stroke.length > 0 && write(paint.stroke)}
          {write('none')}
        </>
      )
    }
  }
}
