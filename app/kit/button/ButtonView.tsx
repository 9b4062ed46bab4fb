import { parseLink } from '@va/contract/link'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import CornerDownRight from 'lucide-react-native/icons/corner-down-right'
import SquarePen from 'lucide-react-native/icons/square-pen'
import { useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '../../ui/Icon'
import { directionOf } from '../../ui/layout'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { radius, size, space, themedStyles } from '../../ui/theme'
import type { ViewProps } from '../host'

const icons = { ask: CornerDownRight, openUrl: ArrowUpRight, saveRecord: SquarePen }
const doubleTapMs = 600

export function ButtonView({ props: { label, action, payload }, host, isFirst }: ViewProps<'button'>): ReactElement {
  const styles = useStyles()
  const lastPress = useRef(-Infinity)
  const site = action === 'openUrl' ? parseLink(payload)?.host : undefined
  const tone = isFirst ? 'onAccent' : 'accent'

  const act = (): void => {
    const now = performance.now()
    if (now - lastPress.current < doubleTapMs) return
    lastPress.current = now
    host.haptic('select')
    host[action](payload)
  }

  return (
    <Press
      label={site ? `${label}, ${site}` : label}
      style={[styles.button, isFirst && styles.filled, directionOf(label)]}
      onPress={act}
    >
      <Icon of={icons[action]} tone={tone} />
      <View style={styles.words}>
        <Text strong tone={tone}>
          {label}
        </Text>
        {site && (
          <Text variant="footnote" tone={tone}>
            {site}
          </Text>
        )}
      </View>
    </Press>
  )
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.button,
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  filled: { backgroundColor: colors.accent },
  words: { flex: 1 },
}))
