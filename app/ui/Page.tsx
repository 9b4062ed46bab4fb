import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './Button'
import { focusHeading } from './focusHeading'
import { FormScroll } from './keyboard'
import { Text } from './Text'
import { size, space, themedStyles } from './theme'

type Props = PropsWithChildren<{
  title?: string
  /** With it, the page has a small title beside a back button; without it, a large one. */
  onBack?: () => void
  actions?: ReactNode
}>

/** A screen's ground and header, clear of the status bar. Its content scrolls by itself, or inside `PageScroll`. */
export function Page({ title, onBack, actions, children }: Props): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View
      ref={focusHeading}
      role="main"
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {title !== undefined && (
        <View style={[layout.column, styles.header, onBack ? styles.compact : styles.large]}>
          {onBack && <IconButton label="Go back" icon={ChevronLeft} onPress={onBack} />}
          <Text
            heading={1}
            variant={onBack ? 'headline' : 'title'}
            numberOfLines={onBack ? 1 : undefined}
            style={onBack ? styles.title : styles.largeTitle}
          >
            {title}
          </Text>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
      )}
      {children}
    </View>
  )
}

/** One scrolling column of groups or fields that stays usable with the keyboard open. */
export function PageScroll({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <FormScroll contentContainerStyle={[layout.column, styles.content, { paddingBottom: insets.bottom + space.xxl }]}>
      {children}
    </FormScroll>
  )
}

export const layout = StyleSheet.create({
  /** The one column, with its gutters. Margins centre it also in a list's header, which in a browser is no flex box. */
  column: { width: '100%', maxWidth: size.column + 2 * space.l, marginHorizontal: 'auto', paddingHorizontal: space.l },
  /** For what scrolls above the ask bar. Sized by its content, it would squeeze the bar off the screen. */
  rest: { flex: 1 },
})

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: 68, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: space.m },
  compact: { minHeight: 60, paddingVertical: space.s, paddingHorizontal: space.xs },
  // With large text, the actions go under the title and not off the screen.
  large: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  title: { flex: 1 },
  largeTitle: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  content: { flexGrow: 1, gap: space.xl, paddingTop: space.s },
}))
