import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, type Glyph } from './Icon'
import { Text } from './Text'
import { radius, space, themedStyles } from './theme'

type Props = PropsWithChildren<{ icon: Glyph; title: string; hint?: string }>

/** What stands where content would be. `hint` and the children say what to do next. */
export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon of={icon} size={28} tone="muted" />
      </View>
      <Text variant="section" style={styles.text}>
        {title}
      </Text>
      {hint ? (
        <Text variant="secondary" tone="muted" style={styles.text}>
          {hint}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  state: { alignItems: 'center', gap: space.s, paddingVertical: space.xxxl, paddingHorizontal: space.l },
  badge: { padding: space.l, marginBottom: space.s, borderRadius: radius.card, backgroundColor: colors.fill },
  text: { textAlign: 'center', width: '100%', maxWidth: 340 },
  actions: { maxWidth: '100%', marginTop: space.s, gap: space.s },
}))
