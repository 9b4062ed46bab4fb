import { useWindowDimensions } from 'react-native'
import { size } from './theme'

/** A tablet on its side, or a desktop window. */
export const useIsWide = (): boolean => useWindowDimensions().width >= size.wideWindow
