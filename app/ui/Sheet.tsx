import { NavigationContext } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import { use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react'
import { Modal, ScrollView, StyleSheet, View, type ModalProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Appear } from './Appear'
import { BannerPlace } from './Banner'
import { IconButton } from './Button'
import { AboveKeyboard } from './keyboard'
import { useIsWide } from './layout'
import { Text } from './Text'
import { floating, radius, space, themedStyles } from './theme'

type Props = PropsWithChildren<{
  title: string
  /** It is doing something that closing it would not stop, so it cannot be closed. */
  isBusy?: boolean
  onClose: () => void
}>

export const overWholeScreen: ModalProps = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
}

/** A browser's Back and Forward change the screen under a dialog. */
export function useCloseOnLeaving(onClose: () => void): void {
  const screen = use(NavigationContext)
  useEffect(() => screen?.addListener('blur', () => onClose()), [screen, onClose])
}

/** A dialog at the bottom of a phone, open while it is mounted. It covers toasts, so show a failure inside it. */
export function Sheet({ title, isBusy, onClose, children }: Props): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isWide = useIsWide()
  const dismiss = (): void => void (isBusy || onClose())
  useCloseOnLeaving(onClose)
  return (
    <Modal {...overWholeScreen} aria-label={title} onRequestClose={dismiss}>
      <AboveKeyboard>
        <View
          style={[
            styles.stage,
            isWide && styles.centred,
            { paddingTop: insets.top + space.l, paddingBottom: Math.max(insets.bottom, space.s) },
          ]}
        >
          <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={dismiss} />
          <Appear style={styles.sheet} onAccessibilityEscape={dismiss}>
            <View style={styles.head}>
              <Text heading={2} variant="section" style={styles.title}>
                {title}
              </Text>
              <IconButton label="Close" icon={X} kind="quiet" disabled={isBusy} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          </Appear>
          <DoubleTapGuard />
          <BannerPlace />
        </View>
      </AboveKeyboard>
    </Modal>
  )
}

const doubleTapMs = 400

/** Takes the second tap of the double tap that opened the sheet, which could otherwise confirm a deletion. */
function DoubleTapGuard(): ReactElement | null {
  const [isOver, setOver] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), doubleTapMs)
    return () => clearTimeout(timer)
  }, [])
  return isOver ? null : <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
}

const useStyles = themedStyles((colors) => ({
  stage: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: space.s,
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderRadius: radius.sheet,
    ...floating(colors),
  },
  head: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: space.m,
    paddingStart: space.xl,
    paddingEnd: space.m,
  },
  title: { flex: 1, paddingTop: 10 },
  body: { gap: space.m, padding: space.xl, paddingTop: space.s },
}))
