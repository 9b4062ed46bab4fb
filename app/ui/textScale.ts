import { Platform, useWindowDimensions } from 'react-native'

/** How much the user has enlarged text: 1 as standard, 2 at 200%. */
export const useTextScale = (): number => useWindowDimensions().fontScale

/** A font size that follows the user's text setting. A phone scales points by itself. */
export const scalable = (points: number): number => points

export const systemFont: string | undefined = undefined
export const monospaceFont: string = Platform.select({ ios: 'Menlo', default: 'monospace' })
