import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { announce } from '../../ui/announce'
import { Icon } from '../../ui/Icon'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { radius, size, space, themedStyles } from '../../ui/theme'
import { useIsGrowing } from '../growth'
import type { Host } from '../host'

const confirmedMs = 2000

type Props = {
  text: string
  host: Pick<Host, 'copy'>
  tone?: 'accent' | 'text'
  label?: string
  /** Only its icon, beside a line of text. */
  quiet?: boolean
}

/** Copies exactly this text, and says so in its own place. */
export function CopyButton({ text, host, tone = 'accent', label = 'Copy', quiet }: Props): ReactElement {
  const styles = useStyles()
  const isGrowing = useIsGrowing()
  const [isCopied, setCopied] = useState(false)
  useEffect(() => {
    if (!isCopied) return
    announce('Copied')
    const timer = setTimeout(() => setCopied(false), confirmedMs)
    return () => clearTimeout(timer)
  }, [isCopied])
  return (
    <Press
      label={label}
      disabled={isGrowing}
      onPress={() => void host.copy(text).then(setCopied)}
      style={styles.target}
    >
      <View style={quiet ? styles.quiet : [styles.pill, tone === 'text' && styles.neutral]}>
        <Icon of={isCopied ? Check : Copy} size={quiet ? 18 : 15} tone={tone} />
        <Text variant="footnote" tone={tone} strong aria-live="polite" style={quiet && styles.unseen}>
          {isCopied ? 'Copied' : 'Copy'}
        </Text>
      </View>
    </Press>
  )
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: size.target, justifyContent: 'center' },
  quiet: { width: size.target, alignItems: 'center' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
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
