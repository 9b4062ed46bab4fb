import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { Image, View } from 'react-native'
import { useStores } from '../../../host/context'
import { radius, themedStyles } from '../../../ui/theme'

export function Thumbnail({ photo }: { photo: string }): ReactElement {
  const styles = useStyles()
  const { files } = useStores()
  const { data: uri } = useQuery({ queryKey: ['photo', photo], queryFn: async () => (await files.uri(photo)) ?? null })
  return (
    <View accessible role="img" aria-label="Your photo" style={styles.frame}>
      {uri ? <Image aria-hidden source={{ uri }} style={styles.picture} /> : null}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  frame: { width: 56, height: 56, borderRadius: radius.thumbnail, overflow: 'hidden', backgroundColor: colors.fill },
  picture: { flex: 1 },
}))
