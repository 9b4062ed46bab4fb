import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import Bookmark from 'lucide-react-native/icons/bookmark'
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard'
import Settings from 'lucide-react-native/icons/settings'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { TabRoutes } from '../host/routes'
import { Icon, type Glyph } from '../ui/Icon'
import { useIsWide } from '../ui/layout'
import { Press } from '../ui/Press'
import { Text } from '../ui/Text'
import { useTextScale } from '../ui/textScale'
import { radius, size, space, themedStyles } from '../ui/theme'

const icons: Record<keyof TabRoutes, Glyph> = { Home: LayoutDashboard, Saved: Bookmark, Records: Wallet, Settings }

/** Along the bottom of a phone, and down the side of a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  const isWide = useIsWide()
  const hasRoomForNames = useTextScale() < 1.6 || isWide
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={
        isWide
          ? [styles.side, { paddingTop: insets.top + space.m, paddingLeft: insets.left + space.m }]
          : [styles.bottom, { paddingBottom: insets.bottom }]
      }
    >
      <View role="tablist" style={isWide ? styles.stack : styles.line}>
        {state.routes.map(({ key, name }, i) => {
          const isCurrent = i === state.index
          const tone = isCurrent ? 'accent' : 'muted'
          return (
            <Press
              key={key}
              role="tab"
              label={name}
              aria-selected={isCurrent}
              style={isWide ? [styles.sideTab, isCurrent && styles.current] : styles.tab}
              onPress={() => {
                // The tab that is in front takes this as a wish to see the top of its list.
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
                navigation.navigate(name)
              }}
            >
              <View style={!isWide && [styles.pill, isCurrent && styles.current]}>
                <Icon of={icons[name as keyof TabRoutes]} size={22} tone={tone} />
              </View>
              {hasRoomForNames && (
                <Text variant={isWide ? 'body' : 'axis'} strong={isCurrent} tone={tone}>
                  {name}
                </Text>
              )}
            </Press>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  bottom: { backgroundColor: colors.page, borderTopWidth: 1, borderColor: colors.hairline },
  side: {
    minWidth: 220,
    padding: space.m,
    backgroundColor: colors.page,
    borderEndWidth: 1,
    borderColor: colors.hairline,
  },
  line: { width: '100%', maxWidth: size.column, alignSelf: 'center', flexDirection: 'row' },
  stack: { gap: space.xs },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -2 },
  sideTab: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  pill: { paddingHorizontal: space.l, paddingVertical: 3, borderRadius: radius.pill },
  current: { backgroundColor: colors.accentTint },
}))
