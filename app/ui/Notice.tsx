import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import { useEffect, type PropsWithChildren, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { announce } from './announce'
import { Button } from './Button'
import { Icon, type Glyph } from './Icon'
import { Text } from './Text'
import { radius, space, themedStyles } from './theme'

type Props = PropsWithChildren<{ text: string; tone?: 'muted' | 'danger'; icon?: Glyph; style?: ViewProps['style'] }>

/** A state of affairs or a failure, said in place. Its children are what to do about it. */
export function Notice({ text, tone = 'muted', icon, style, children }: Props): ReactElement {
  const styles = useStyles()
  const isFailure = tone === 'danger'
  useEffect(() => {
    if (isFailure) announce(text)
  }, [isFailure, text])
  return (
    <View style={[styles.notice, isFailure && styles.failure, style]}>
      <View style={styles.line}>
        <Icon of={icon ?? (isFailure ? CircleAlert : Info)} tone={tone} />
        <Text role={isFailure ? 'alert' : undefined} variant="secondary" tone={tone} style={styles.text}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  )
}

export function Unreadable({ what, onRetry }: { what: string; onRetry: () => void }): ReactElement {
  return (
    <Notice tone="danger" text={`Couldn't read ${what}. Nothing has been changed.`}>
      <Button small kind="tinted" label="Try again" onPress={onRetry} />
    </Notice>
  )
}

const useStyles = themedStyles((colors) => ({
  notice: { gap: space.s, padding: space.m, borderRadius: radius.control, backgroundColor: colors.fill },
  failure: { backgroundColor: colors.dangerTint },
  line: { flexDirection: 'row', gap: space.s },
  text: { flex: 1 },
}))
