import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { Easing, Keyboard, Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import { announce } from './announce'
import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'
import { floating, radius, space, themedStyles } from './theme'

/** Words a failed write, such as `storageFailure('save this screen')`. A full disk is the cause that a user can mend. */
export const storageFailure = (action: string): string =>
  `Couldn't ${action}. Free some space on this device and try again.`

type Action = { label: string; onPress: () => void }
type Details = { isFailure?: boolean; action?: Action }

/** The library lifts a toast over the keyboard only on iOS. */
const isBottomCovered = (): boolean => Platform.OS === 'android' && Keyboard.isVisible()

function show(text: string, props: Details, atTop = isBottomCovered()): void {
  const position = atTop ? 'top' : 'bottom'
  announce(text)
  Toast.show({ text1: text, props, position, visibilityTime: props.action || props.isFailure ? 8000 : 3500 })
}

export const toast = {
  done: (text: string, action?: Action): void => show(text, { action }),
  failed: (text: string, action?: Action): void => show(text, { isFailure: true, action }),
  /** For when the ask bar may be tall with words that the user needs to see. */
  failedAtTop: (text: string): void => show(text, { isFailure: true }, true),
}

function ToastCard({ text1, props: { isFailure, action }, isVisible, hide }: ToastConfigParams<Details>): ReactElement {
  const styles = useStyles()
  const act = (): void => {
    hide()
    action?.onPress()
  }
  // The live region stays mounted, since a browser announces only changes to one that it already knows.
  return (
    <View role="status" style={styles.region}>
      {isVisible && (
        <View style={[styles.card, !action && styles.passive]}>
          <Icon of={isFailure ? CircleAlert : CircleCheck} tone={isFailure ? 'danger' : 'success'} />
          <Text variant="secondary" strong style={styles.text}>
            {text1}
          </Text>
          {action && <Button small kind="plain" label={action.label} onPress={act} />}
        </View>
      )}
    </View>
  )
}

const config: ToastConfig = { success: (params) => <ToastCard {...params} /> }

/** Above the tab bar and the ask bar, so that a toast covers neither. */
const clearance = 140

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <Toast
      config={config}
      // The default spring draws for a second, on the JavaScript thread in a browser and on Android.
      animationConfig={{ type: 'timing', duration: 200, easing: Easing.out(Easing.cubic) }}
      position="bottom"
      topOffset={insets.top + space.xxl}
      bottomOffset={insets.bottom + clearance}
    />
  )
}

/** Says what was done, with Undo. Only memory may hold what it puts back, so a failure offers another try. */
export function offerUndo(text: string, undo: () => Promise<unknown>): void {
  const onPress = (): void =>
    void undo().catch(() => toast.failed(storageFailure('undo that'), { label: 'Try again', onPress }))
  toast.done(text, { label: 'Undo', onPress })
}

const useStyles = themedStyles((colors) => ({
  region: { maxWidth: '100%', paddingHorizontal: space.l, pointerEvents: 'box-none' },
  card: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.l,
    paddingEnd: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    ...floating(colors),
  },
  passive: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: 14, paddingHorizontal: space.s },
}))
