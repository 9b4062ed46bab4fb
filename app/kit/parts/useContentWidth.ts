import { useState } from 'react'
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native'
import { size, space } from '../../ui/theme'

/** The width inside a card. It is worked out from the window until `onLayout` has run, so the first paint is whole. */
export function useContentWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const expected = Math.min(useWindowDimensions().width - 2 * space.l, size.column) - 2 * space.l
  const [width, setWidth] = useState(expected)
  // A screen that is covered by another measures zero.
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width))]
}
