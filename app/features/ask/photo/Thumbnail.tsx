import { useQuery } from '@tanstack/react-query'
import X from 'lucide-react-native/icons/x'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useState, type ReactElement } from 'react'
import { Image, Modal, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStores } from '../../../host/context'
import { BannerPlace } from '../../../ui/Banner'
import { IconButton } from '../../../ui/Button'
import { Press } from '../../../ui/Press'
import { overWholeScreen, useCloseOnLeaving } from '../../../ui/Sheet'
import { radius, space, themedStyles } from '../../../ui/theme'

/** A crop of a photo, which opens the whole of it. */
export function Thumbnail({ photo }: { photo: string }): ReactElement {
  const styles = useStyles()
  const { files } = useStores()
  const [isOpen, setOpen] = useState(false)
  const { data: uri } = useQuery({ queryKey: ['photo', photo], queryFn: async () => (await files.uri(photo)) ?? null })
  return (
    <>
      <Press label="Your photo" accessibilityHint="Opens it" disabled={!uri} onPress={() => setOpen(true)}>
        <View style={styles.frame}>{uri ? <Image aria-hidden source={{ uri }} style={styles.fill} /> : null}</View>
      </Press>
      {isOpen && uri ? <WholePhoto uri={uri} onClose={() => setOpen(false)} /> : null}
    </>
  )
}

/** Enough to read the small print of a receipt. */
const zoom = 2.5

function WholePhoto({ uri, onClose }: { uri: string; onClose: () => void }): ReactElement {
  const styles = useStyles()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const [room, setRoom] = useState({ width: 0, height: 0 })
  const [isZoomed, setZoomed] = useState(false)
  const { data: natural = room } = useQuery({
    queryKey: ['photo size', uri],
    queryFn: () =>
      new Promise<typeof room>((resolve, reject) =>
        Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
      ),
  })
  useCloseOnLeaving(onClose)
  const scale = (Math.min(room.width / natural.width, room.height / natural.height) || 0) * (isZoomed ? zoom : 1)
  const size = { width: Math.floor(natural.width * scale), height: Math.floor(natural.height * scale) }
  return (
    <Modal {...overWholeScreen} aria-label="Your photo" onRequestClose={onClose}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
        <View style={styles.bar}>
          <IconButton
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            icon={isZoomed ? ZoomOut : ZoomIn}
            kind="quiet"
            onPress={() => setZoomed(!isZoomed)}
          />
          <IconButton label="Close" icon={X} kind="quiet" onPress={onClose} />
        </View>
        <View style={styles.fill} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
          <ScrollView contentContainerStyle={styles.grown}>
            <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.grown, styles.centred]}>
              <Image
                accessible
                role="img"
                aria-label="The whole photo"
                source={{ uri }}
                resizeMode="contain"
                style={size}
              />
            </ScrollView>
          </ScrollView>
        </View>
        <BannerPlace />
      </View>
    </Modal>
  )
}

const useStyles = themedStyles((colors) => ({
  frame: { width: 56, height: 56, borderRadius: radius.thumbnail, overflow: 'hidden', backgroundColor: colors.fill },
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: colors.page },
  bar: { flexDirection: 'row', justifyContent: 'space-between', padding: space.s },
  grown: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
}))
