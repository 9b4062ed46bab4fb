import { isPhotoKey, photoSubjects, type PhotoKey } from '@va/contract/photos'
import { useState, type ReactElement } from 'react'
import { Image, View, type ImageSourcePropType } from 'react-native'
import credits from '../../assets/photos/credits.json'
import { Text } from '../../ui/Text'
import { radius, space, themedStyles } from '../../ui/theme'
import { NamedPicture } from './NamedPicture'

// Metro bundles only the files that are named in full.
export const photoFiles: Record<PhotoKey, ImageSourcePropType> = {
  'place-city-sunset': require('../../assets/photos/place-city-sunset.jpg'),
  'place-singapore': require('../../assets/photos/place-singapore.jpg'),
  'place-rome': require('../../assets/photos/place-rome.jpg'),
  'place-mountain-lake': require('../../assets/photos/place-mountain-lake.jpg'),
  'place-green-hills': require('../../assets/photos/place-green-hills.jpg'),
  'place-desert': require('../../assets/photos/place-desert.jpg'),
  'place-mountain-trail': require('../../assets/photos/place-mountain-trail.jpg'),
  'place-sunset': require('../../assets/photos/place-sunset.jpg'),
  'place-paris': require('../../assets/photos/place-paris.jpg'),
  'place-berlin': require('../../assets/photos/place-berlin.jpg'),
  'place-machu-picchu': require('../../assets/photos/place-machu-picchu.jpg'),
  'place-great-wall': require('../../assets/photos/place-great-wall.jpg'),
  'place-petra': require('../../assets/photos/place-petra.jpg'),
  'place-castle': require('../../assets/photos/place-castle.jpg'),
  'food-fig': require('../../assets/photos/food-fig.jpg'),
  'food-citrus': require('../../assets/photos/food-citrus.jpg'),
  'food-coffee': require('../../assets/photos/food-coffee.jpg'),
}

/** For the top of a flush card: a subject's picture, or a bundled photo with its credit. With neither there is no gap. */
export function HeaderPhoto({ image = '' }: { image?: string }): ReactElement | null {
  const styles = useStyles()
  const [failed, setFailed] = useState<string>()
  if (!isPhotoKey(image)) return <NamedPicture subject={image} />
  if (failed === image) return null
  const author = credits.find(({ file }) => file === `${image}.jpg`)?.author
  return (
    <View style={styles.frame}>
      <Image
        accessible
        aria-label={photoSubjects[image]}
        source={photoFiles[image]}
        style={styles.photo}
        onError={() => setFailed(image)}
      />
      <View style={styles.credit}>
        <Text variant="axis" tone="muted" numberOfLines={1}>
          Photo: {author}
        </Text>
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  frame: { aspectRatio: 16 / 9, backgroundColor: colors.fill },
  photo: { position: 'absolute', width: '100%', height: '100%' },
  credit: {
    position: 'absolute',
    bottom: -1,
    right: 0,
    maxWidth: '85%',
    paddingTop: space.xs,
    paddingLeft: space.m,
    paddingRight: space.l,
    borderTopLeftRadius: radius.control,
    backgroundColor: colors.card,
  },
}))
