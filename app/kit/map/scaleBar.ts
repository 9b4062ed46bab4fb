import { formatCount } from '../../format/numbers'

const longestPixels = 96

/** The longest round distance that fits, in miles where roads are signed in them. */
export function scaleBar(metresPerPixel: number, locale: string): { pixels: number; label: string } {
  const room = metresPerPixel * longestPixels
  const [small, large] = /-(US|GB)\b/.test(locale)
    ? [
        { name: 'ft', metres: 0.3048 },
        { name: 'mi', metres: 1609.344 },
      ]
    : [
        { name: 'm', metres: 1 },
        { name: 'km', metres: 1000 },
      ]
  const { name, metres } = room >= large.metres ? large : small
  const power = 10 ** Math.floor(Math.log10(room / metres))
  const count = power * ([5, 2].find((step) => step * power * metres <= room) ?? 1)
  return { pixels: (count * metres) / metresPerPixel, label: `${formatCount(count)} ${name}` }
}
