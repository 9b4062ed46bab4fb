import { Platform, useWindowDimensions } from 'react-native'

/** How much the user has enlarged text: 1 as standard, 2 at 200%. */
export const useTextScale = (): number => useWindowDimensions().fontScale

/** A font size that follows the user's text setting. A phone scales points by itself. */
export const scalable = (points: number): number => points

export const systemFont: string | undefined = undefined
export const monospaceFont: string = Platform.select({ ios: 'Menlo', default: 'monospace' })

/** About how wide a line is in San Francisco or Roboto, before the user's scale. A phone cannot measure ahead of layout. */
export function textWidth(text: string, size: number, isStrong = false): number {
  const count = (letters: RegExp): number => text.match(letters)?.length ?? 0
  const narrow = count(/[ .,:;'()/ijlIfrt]/g)
  const ems =
    text.length * 0.58 -
    narrow * 0.24 +
    count(/[A-Z\d]/g) * 0.08 +
    count(/[mwMW%]/g) * 0.3 +
    count(/[\u2e80-\uffef]/g) * 0.44
  return ems * size * (isStrong ? 1.05 : 1)
}
