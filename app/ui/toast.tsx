import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect, type ReactElement } from 'react'
import { Easing, Keyboard, Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import { create } from 'zustand'
import { announce } from './announce'
import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'
import { floating, radius, space, themedStyles } from './theme'

/** Words a failed write, such as `storageFailure('save this screen')`. A full disk is the cause that a user can mend. */
export const storageFailure = (action: string): string =>
  `Couldn't ${action}. Free some space on this device and try again.`

type Action = { label: string; onPress: () => void }

type Message = {
  text: string
  detail?: string
  /** What it is about, shown only where messages must be told apart. */
  subject?: string
  isFailure?: boolean
  action?: Action
  /** Later messages do not replace it. */
  isLasting?: boolean
}
type Shown = Message & { id: number }

// The library shows one toast, which here holds a stack of messages, the newest last.
let shown: Shown[] = []
let position: 'top' | 'bottom' = 'bottom'
let lastId = 0
let mayOffer = true

const mostInView = 3

const useIsReady = create(() => false)

/** The library brings all of `Animated` with it, so a start leaves it until this is called, or a message needs it. */
export const readyToasts = (): void => useIsReady.setState(true)

function keep(isKept: (message: Shown) => unknown, added?: Shown): void {
  const kept = shown.filter(isKept)
  if (!added && kept.length === shown.length) return
  shown = added ? [...kept, added] : kept
  if (shown.length === 0) Toast.hide()
  else if (useIsReady.getState()) present()
  else readyToasts()
}

function present(): void {
  Toast.show({
    props: { messages: shown.slice(-mostInView) },
    position,
    autoHide: false,
    onHide: () => (shown = []),
    // The default spring draws for a second, on the JavaScript thread in a browser and on Android.
    animationConfig: { type: 'timing', duration: 200, easing: Easing.out(Easing.cubic) },
  })
}

/** The library lifts a toast over the keyboard only on iOS. */
const isBottomCovered = (): boolean => Platform.OS === 'android' && Keyboard.isVisible()

function show(message: Message, atTop = isBottomCovered()): void {
  if (message.action && !mayOffer) return
  const id = ++lastId
  position = atTop ? 'top' : 'bottom'
  announce(message.text)
  keep(({ isLasting }) => isLasting, { ...message, id })
  setTimeout(() => keep((each) => each.id !== id), message.action || message.isFailure ? 8000 : 3500)
}

export const toast = {
  done: (text: string, action?: Action, detail?: string): void => show({ text, action, detail }),
  failed: (text: string, action?: Action): void => show({ text, isFailure: true, action }),
  /** For when the ask bar may be tall with words that the user needs to see. */
  failedAtTop: (text: string): void => show({ text, isFailure: true }, true),
}

/** Only memory may hold what an Undo puts back, so a failure offers another try. */
function undoAction(undo: () => Promise<unknown>): Action {
  const retry = { text: storageFailure('undo that'), isFailure: true, isLasting: true }
  const onPress = (): void => void undo().catch(() => show({ ...retry, action: { label: 'Try again', onPress } }))
  return { label: 'Undo', onPress }
}

/** Says what was done, with an Undo that stays for its whole time, whatever is done next. */
export const offerUndo = (text: string, undo: () => Promise<unknown>, subject?: string): void =>
  show({ text, subject, isLasting: true, action: undoAction(undo) })

/** The same for a change that loses nothing, so the next message may take its place. */
export const offerBriefUndo = (text: string, undo: () => Promise<unknown>): void =>
  show({ text, action: undoAction(undo) })

/** After a deletion for good, no earlier Undo may bring a part of it back. */
export const endOffers = (): void => keep(({ action }) => !action)

/** A toast's action works on the open account, so the function that this gives ends them all as the account closes. */
export function allowOffers(): () => void {
  mayOffer = true
  return () => {
    mayOffer = false
    endOffers()
  }
}

/** A longer label goes under the words. */
const longestBeside = 14

function MessageCard({ message, place }: { message: Shown; place: 'alone' | 'newest' | 'earlier' }): ReactElement {
  const styles = useStyles()
  const { id, text, subject, isFailure, action } = message
  const detail = message.detail ?? (place === 'alone' ? undefined : subject)
  const act = (): void => {
    if (!shown.includes(message)) return
    keep((each) => each.id !== id)
    action?.onPress()
  }
  return (
    <View style={[styles.card, action ? action.label.length > longestBeside && styles.stacked : styles.passive]}>
      <View style={styles.line}>
        <Icon of={isFailure ? CircleAlert : CircleCheck} tone={isFailure ? 'danger' : 'success'} />
        <View style={[styles.words, detail !== undefined && styles.twoLines]}>
          <Text variant="secondary" strong>
            {text}
          </Text>
          {detail !== undefined && (
            <Text variant="footnote" tone="muted" {...(!message.detail && { numberOfLines: 1, style: styles.subject })}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Button
          small
          kind="plain"
          label={action.label}
          aria-label={place === 'earlier' ? [action.label, text, subject].filter(Boolean).join(', ') : action.label}
          style={styles.action}
          onPress={act}
        />
      )}
    </View>
  )
}

function Messages({ props: { messages = [] }, isVisible }: ToastConfigParams<{ messages?: Shown[] }>): ReactElement {
  const styles = useStyles()
  const last = messages.length - 1
  // The live region stays mounted, since a browser announces only changes to one that it already knows.
  return (
    <View role="status" style={styles.region}>
      {isVisible &&
        messages.map((message, i) => (
          <MessageCard key={message.id} message={message} place={i < last ? 'earlier' : i > 0 ? 'newest' : 'alone'} />
        ))}
    </View>
  )
}

const config: ToastConfig = { success: (params) => <Messages {...params} /> }

/** Above the tab bar and the ask bar, so that a toast covers neither. */
const clearance = 140

export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets()
  const isReady = useIsReady()
  useEffect(() => {
    if (isReady && shown.length > 0) present()
  }, [isReady])
  if (!isReady) return null
  return (
    <Toast
      config={config}
      // The library slides out as it mounts, which would draw frames all through the app's start.
      animationConfig={{ type: 'timing', duration: 0 }}
      position="bottom"
      topOffset={insets.top + space.xxl}
      bottomOffset={insets.bottom + clearance}
    />
  )
}

const useStyles = themedStyles((colors) => ({
  region: { maxWidth: '100%', gap: space.xs, paddingHorizontal: space.l, pointerEvents: 'box-none' },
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
  stacked: { flexWrap: 'wrap' },
  passive: { pointerEvents: 'none' },
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1, paddingVertical: 14, paddingHorizontal: space.s },
  twoLines: { paddingVertical: space.s },
  subject: { maxWidth: 160 },
  action: { marginStart: 'auto' },
}))
