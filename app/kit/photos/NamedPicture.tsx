import { parseLink } from '@va/contract/link'
import type { Picture, PictureCredit } from '@va/contract/pictures'
import Info from 'lucide-react-native/icons/info'
import { use, useEffect, useState, type ReactElement } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { Button } from '../../ui/Button'
import { Icon } from '../../ui/Icon'
import { Press } from '../../ui/Press'
import { Sheet } from '../../ui/Sheet'
import { Text } from '../../ui/Text'
import { inset, radius, space, themedStyles, useColors } from '../../ui/theme'
import { DrawnContext, type Host } from '../host'

/** `ratio` is its width over its height. */
type Loaded = { uri: string; ratio: number }

function useLoaded(uri?: string): Loaded | undefined {
  const [loaded, setLoaded] = useState<Loaded>()
  useEffect(() => {
    let isWanted = true
    // Without a picture the cover stays, so a failure needs no answer.
    if (uri)
      Image.getSize(
        uri,
        (width, height) => isWanted && setLoaded({ uri, ratio: width / height }),
        () => {},
      )
    return () => void (isWanted = false)
  }, [uri])
  return loaded?.uri === uri ? loaded : undefined
}

type Props = {
  subject?: string
  /** It is a square of this side, beside the item with this name. Otherwise it heads a card. */
  item?: { name: string; place: number; side: number }
}

/** The place of a subject's picture. It is a drawn cover until one comes, and for good if none does, so nothing moves. */
export function NamedPicture({ subject = '', item }: Props): ReactElement | null {
  const styles = useStyles()
  const { covers, onCover } = useColors()
  const { host, pictures } = use(DrawnContext)
  const picture = pictures?.find((each) => each.subject === subject)
  const loaded = useLoaded(picture && host?.posterUri(picture.url))
  const [isOpen, setOpen] = useState(false)
  if (!host || !(item ? pictures : picture)) return null

  const frame = item ? [styles.tile, { width: item.side, height: item.side }] : styles.header
  const backgroundColor = covers[(item?.place ?? subject.length) % covers.length]
  return (
    <View testID="picture-place" style={[frame, { backgroundColor }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, item ? styles.centred : styles.titled]}>
        <Svg width="100%" height="100%" viewBox="0 0 160 90" preserveAspectRatio="xMaxYMid slice" style={styles.art}>
          {[16, 36, 58, 84].map((r) => (
            <Circle key={r} cx={132} cy={20} r={r} fill={onCover} fillOpacity={0.06} />
          ))}
        </Svg>
        <Text
          variant={item ? 'section' : 'answer'}
          numberOfLines={2}
          selectable={false}
          style={[styles.name, !item && styles.title]}
        >
          {item ? /[\p{L}\p{N}]/u.exec(item.name)?.[0] : subject.replace(/ \(.*\)$/, '')}
        </Text>
      </View>
      {picture && loaded && (
        <>
          <Press
            label={`Picture of ${subject}. Show its author and licence`}
            style={styles.whole}
            onPress={() => setOpen(true)}
          >
            <Fitted {...loaded} side={item?.side} />
            {!item && (
              <View style={styles.hint}>
                <Icon of={Info} size={16} tone="muted" />
              </View>
            )}
          </Press>
          {isOpen && <CreditSheet picture={picture} loaded={loaded} host={host} onClose={() => setOpen(false)} />}
        </>
      )}
    </View>
  )
}

/** Cutting an upright picture to its middle would take off a head or a spire. */
function Fitted({ uri, ratio, side }: Loaded & { side?: number }): ReactElement {
  const styles = useStyles()
  const source = { uri }
  if (side && ratio < 1)
    return (
      <Image
        source={source}
        style={[styles.whole, styles.paper, { height: side / ratio, top: (side - side / ratio) / 5 }]}
      />
    )
  if (side || ratio >= 1.25) return <Image source={source} style={[styles.whole, styles.paper]} />
  return (
    <>
      <Image source={source} blurRadius={24} style={[styles.whole, styles.paper, styles.backdrop]} />
      <Image source={source} resizeMode="contain" style={styles.whole} />
    </>
  )
}

type SheetProps = { picture: Picture; loaded: Loaded; host: Host; onClose: () => void }

function CreditSheet({ picture, loaded: { uri, ratio }, host, onClose }: SheetProps): ReactElement {
  const styles = useStyles()
  const [credit, setCredit] = useState<PictureCredit | 'failed'>()
  useEffect(() => void host.pictureCredit(picture).then(setCredit, () => setCredit('failed')), [host, picture])
  const page = typeof credit === 'object' ? parseLink(credit.url) : undefined
  return (
    <Sheet title={picture.subject} onClose={onClose}>
      <Image source={{ uri }} resizeMode="contain" style={[styles.large, { aspectRatio: Math.max(ratio, 0.9) }]} />
      {typeof credit === 'object' ? (
        <View>
          <Text variant="secondary" strong selectable>
            {credit.author}
          </Text>
          <Text variant="secondary" tone="soft" selectable>
            {credit.licence}
          </Text>
        </View>
      ) : (
        <Text variant="secondary" tone="soft">
          {credit ? 'Go online to see its author and licence.' : 'Finding its author and licence…'}
        </Text>
      )}
      {page && <Button kind="tinted" label={`Open ${page.host}`} onPress={() => host.openUrl(page.href)} />}
    </Sheet>
  )
}

const useStyles = themedStyles((colors) => ({
  header: { aspectRatio: 16 / 9, overflow: 'hidden' },
  tile: { borderRadius: radius.thumbnail, overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  titled: { justifyContent: 'flex-end' },
  art: { position: 'absolute' },
  name: { color: colors.onCover },
  title: { margin: inset },
  whole: { position: 'absolute', width: '100%', height: '100%', outlineOffset: -2 },
  // A diagram with no ground of its own was drawn for a light page.
  paper: { backgroundColor: colors.onCover },
  backdrop: { transform: [{ scale: 1.4 }] },
  hint: {
    position: 'absolute',
    end: space.s,
    bottom: space.s,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  large: { width: '100%', borderRadius: radius.control, backgroundColor: colors.fill },
}))
