import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { announce } from '../../ui/announce'
import { Icon } from '../../ui/Icon'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { radius, size, space, themedStyles } from '../../ui/theme'
import type { Host } from '../host'

const confirmedMs = 2000

type Props = { text: string; host: Pick<Host, 'copy'>; tone?: 'accent' | 'text' }

/** Copies exactly this text, and says so in its own place. */
export function CopyButton({ text, host, tone = 'accent' }: Props): ReactElement {
  const styles = useStyles()
  const [isCopied, setCopied] = useState(false)
  useEffect(() => {
    if (!isCopied) return
    announce('Copied')
    const timer = setTimeout(() => setCopied(false), confirmedMs)
    return () => clearTimeout(timer)
  }, [isCopied])
  return (
    <Press label="Copy" onPress={() => void host.copy(text).then(setCopied)} style={styles.target}>
      <View style={[styles.pill, tone === 'text' && styles.neutral]}>
        <Icon of={isCopied ? Check : Copy} size={15} tone={tone} />
        <Text variant="footnote" tone={tone} strong aria-live="polite">
          {isCopied ? 'Copied' : 'Copy'}
        </Text>
      </View>
    </Press>
  )
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: size.target, justifyContent: 'center' },
  neutral: { backgroundColor: colors.wash },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
}))
