import { useState } from 'react'
import { StyleSheet, useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native'
import { useTextScale } from './textScale'
import { inset, size, space } from './theme'

const rightToLeftLetter = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/

/** As in a browser, the first letter decides. */
export const isRightToLeft = (text: string): boolean => rightToLeftLetter.test(/\p{L}/u.exec(text)?.[0] ?? '')

/** A row that starts on the side where this text does, so that a tick or a number comes before its words. */
export const directionOf = (text: string): ViewStyle => (isRightToLeft(text) ? styles.reversed : styles.row)

/** The width inside a panel, less what is `beside`. Until `onLayout` it comes from the window, so the first paint is whole. */
export function useContentWidth(beside = 0): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const expected = Math.min(useWindowDimensions().width - 2 * space.l, size.column) - 2 * inset - beside
  const [width, setWidth] = useState(expected)
  // A screen that is covered by another measures zero.
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width))]
}

/** A tablet on its side, or a desktop window. */
export const useIsWide = (): boolean => useWindowDimensions().width >= size.wideWindow

/** The smallest phones. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < 360

/** Text is so large that what stood side by side must stack. */
export const useIsLargeText = (): boolean => useTextScale() >= 1.4

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, reversed: { flexDirection: 'row-reverse' } })
