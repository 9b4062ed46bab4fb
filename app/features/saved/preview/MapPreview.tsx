import type { PropsOf } from '@va/contract/kit'
import type { ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'
import { dotsPath } from '../../../kit/map/dotsPath'
import { Ground } from '../../../kit/map/Ground'
import { plotView } from '../../../kit/map/plotView'
import { space, useColors } from '../../../ui/theme'
import { canvas, canvasProps } from './canvas'

export function MapPreview({ pins }: PropsOf<'map'>): ReactElement {
  const { accent, onAccent } = useColors()
  const view = plotView(pins, canvas, space.xl + space.xs)
  const dots = dotsPath(view.points)
  return (
    <Svg {...canvasProps} preserveAspectRatio="xMidYMid slice">
      <Ground view={view} cell={space.xl} inset={space.s} />
      <Path d={dots} stroke={onAccent} strokeWidth={13} strokeLinecap="round" />
      <Path d={dots} stroke={accent} strokeWidth={9} strokeLinecap="round" />
    </Svg>
  )
}
