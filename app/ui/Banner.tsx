import { useId, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStore, useStore } from 'zustand'
import { Icon, type Glyph } from './Icon'
import { Text } from './Text'
import { scalable } from './textScale'
import { floating, radius, space, themedStyles } from './theme'

/** Its children are its buttons. */
type Props = PropsWithChildren<{ icon: Glyph; title: string; detail: string }>

const board = createStore<{ banners: (Props & { id: string })[]; places: string[] }>(() => ({
  banners: [],
  places: [],
}))

/** A message that waits for an answer at the top of the window, over any sheet, for as long as it is mounted. */
export function Banner(props: Props): null {
  const id = useId()
  useLayoutEffect(() => {
    const banner = { ...props, id }
    board.setState(({ banners }) => ({
      banners: banners.some((each) => each.id === id)
        ? banners.map((each) => (each.id === id ? banner : each))
        : [...banners, banner],
    }))
  }, [id, props])
  useLayoutEffect(
    () => () => board.setState(({ banners }) => ({ banners: banners.filter((each) => each.id !== id) })),
    [id],
  )
  return null
}

/** A sheet is a window of its own, so each has a place for banners. The last one to open draws them. */
export function BannerPlace({ isLowest }: { isLowest?: boolean }): ReactElement | null {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const place = useId()
  const { banners, places } = useStore(board)
  useLayoutEffect(() => {
    board.setState(({ places }) => ({ places: isLowest ? [place, ...places] : [...places, place] }))
    return () => board.setState(({ places }) => ({ places: places.filter((each) => each !== place) }))
  }, [place, isLowest])
  if (places.at(-1) !== place || banners.length === 0) return null
  return (
    <View style={[styles.place, { top: insets.top + space.s }]}>
      {banners.map(({ id, icon, title, detail, children }) => (
        <View key={id} style={styles.card}>
          <Icon of={icon} tone="accent" size={24} />
          <View role="alert" style={styles.words}>
            <Text variant="secondary" strong numberOfLines={3}>
              {title}
            </Text>
            <Text variant="footnote" tone="muted">
              {detail}
            </Text>
          </View>
          <View style={styles.buttons}>{children}</View>
        </View>
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    alignItems: 'center',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    ...floating(colors),
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(110), minWidth: 0 },
  buttons: { marginStart: 'auto' },
}))
