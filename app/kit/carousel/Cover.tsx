import type { CarouselItem } from '@va/contract/kit/carousel'
import type { PropsWithChildren, ReactElement } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { radius, useColors } from '../../ui/theme'

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`

/** Shapes on a 100 by 150 sheet, which grow lighter where they overlap: a moon, searchlights, hills, an eclipse, a doorway. */
const motifs = [
  [disc(66, 36, 14), disc(66, 36, 14), disc(66, 36, 29), disc(66, 36, 46)],
  ['M8 0h10L100 78v52Z', 'M92 0H82L0 78v52Z', 'M46 0h8L72 150H28Z'],
  ['M0 62L30 28l70 76v46H0Z', 'M0 100L70 40l30 28v82H0Z', disc(76, 19, 7), disc(76, 19, 7)],
  [disc(38, 40, 25), disc(62, 40, 25), disc(50, 40, 6)],
  ['M14 150V48a36 36 0 0 1 72 0v102Z', 'M28 150V48a22 22 0 0 1 44 0v102Z', disc(50, 48, 8)],
]

const hashOf = (text: string): number =>
  [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 9973, 7)

type Props = PropsWithChildren<{ film: CarouselItem; place: number; uri?: string; width: number; onError?: () => void }>

/** A film's poster or, where there is none, a drawn cover with the children on it. */
export function Cover({ film, place, uri, width, onError, children }: Props): ReactElement {
  const { covers, onCover } = useColors()
  const frame = { width, height: Math.round(width * 1.5) }
  return (
    // The colour goes by place, so that neighbours never share one.
    <View style={[styles.cover, frame, { backgroundColor: covers[place % covers.length] }]}>
      {uri ? (
        <Image source={{ uri }} style={frame} onError={onError} />
      ) : (
        <>
          <Svg {...frame} viewBox="0 0 100 150" style={styles.art}>
            {motifs[hashOf(film.title) % motifs.length]?.map((shape, i) => (
              <Path key={i} d={shape} fill={onCover} fillOpacity={0.09} />
            ))}
          </Svg>
          {children}
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end', borderRadius: radius.thumbnail, overflow: 'hidden' },
  art: { position: 'absolute' },
})
