import { filmName, type CarouselItem } from '@va/contract/kit/carousel'
import { useState, type ReactElement } from 'react'
import { Platform, View } from 'react-native'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { radius, space, themedStyles, typeScale } from '../../ui/theme'
import type { Host } from '../host'
import { Cover } from './Cover'

type Props = {
  film: CarouselItem
  place: number
  width: number
  host: Host
  /** Some film in the row has a poster or a rating, so all of them carry a caption. */
  hasCaption: boolean
  /** The width for a caption beside the cover, or zero to put it underneath. */
  roomBeside: number
}

/** A serif letter is about this share of the font size wide. */
const letterWidth = 0.6

export function FilmTile({ film, place, width, host, hasCaption, roomBeside }: Props): ReactElement {
  const styles = useStyles()
  const { title, year, rating, posterUrl } = film
  const [hasFailed, setFailed] = useState(false)
  const poster = posterUrl && !hasFailed ? host.posterUri(posterUrl) : undefined
  const isTypeset = !poster && roomBeside === 0
  const room = (width - 2 * space.m) / useTextScale() / letterWidth
  const longestLine = Math.max(title.length / 3.5, ...title.split(/[\s-]/, 40).map((word) => word.length))
  const variant = (['title', 'section', 'headline', 'secondary'] as const).find(
    (each) => typeScale[each].size * longestLine <= room,
  )
  const score = rating?.toFixed(1)
  const facts = [year, score && `★ ${score}`].filter(Boolean).join(' · ')

  return (
    <Press
      label={score ? `${filmName(film)}, ${score} out of 10` : filmName(film)}
      accessibilityHint="Starts a question about this film"
      style={[styles.tile, roomBeside ? styles.sideBySide : { width }]}
      onPress={() => host.draft(`Tell me more about ${filmName(film)}`)}
    >
      <Cover film={film} place={place} width={width} uri={poster} onError={() => setFailed(true)}>
        {isTypeset && (
          <View style={styles.typeset}>
            <Text variant={variant ?? 'footnote'} numberOfLines={5} style={styles.title}>
              {title}
            </Text>
            {year !== undefined && !hasCaption && (
              <Text variant="axis" tabular style={styles.year}>
                {year}
              </Text>
            )}
          </View>
        )}
      </Cover>
      {hasCaption && (
        <View style={{ width: roomBeside || width }}>
          {!isTypeset && (
            <Text variant={roomBeside ? 'headline' : 'cell'} strong numberOfLines={roomBeside ? 6 : 2}>
              {title}
            </Text>
          )}
          <Text variant="footnote" tone="muted" tabular>
            {facts}
          </Text>
        </View>
      )}
    </Press>
  )
}

const useStyles = themedStyles((colors) => ({
  tile: { gap: space.s, borderRadius: radius.thumbnail },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end', gap: space.l },
  typeset: { gap: 6, padding: space.m },
  title: {
    color: colors.onCover,
    fontWeight: '400',
    fontFamily: Platform.select({ ios: 'Georgia', android: 'serif', default: 'Georgia, "Times New Roman", serif' }),
  },
  year: { color: colors.onCover, letterSpacing: 2 },
}))
