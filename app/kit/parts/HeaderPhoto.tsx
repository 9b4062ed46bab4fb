import { isPhotoKey, photoSubjects } from '@va/contract/photos'
import { useState, type ReactElement } from 'react'
import { Image, View } from 'react-native'
import credits from '../../assets/photos/credits.json'
import { Text } from '../../ui/Text'
import { radius, space, themedStyles } from '../../ui/theme'
import { photoFiles } from './photoFiles'

/** A bundled photo with its credit, for the top of a flush card. An unknown key or a failed load leaves no gap. */
export function HeaderPhoto({ image = '' }: { image?: string }): ReactElement | null {
  const styles = useStyles()
  const [failed, setFailed] = useState<string>()
  if (!isPhotoKey(image) || failed === image) return null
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
