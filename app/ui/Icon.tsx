import type { LucideIcon, LucideProps } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useColors, type Tone } from './theme'

/** Import each one alone: `import Plus from 'lucide-react-native/icons/plus'`. */
export type Glyph = LucideIcon

type Props = Pick<LucideProps, 'color' | 'fill' | 'strokeWidth'> & { of: Glyph; size?: number; tone?: Tone }

/** Always decorative: the text or label beside it carries the meaning. */
export function Icon({ of: Drawing, size = 20, tone = 'text', ...paint }: Props): ReactElement {
  return <Drawing aria-hidden size={size} color={useColors()[tone]} style={styles.icon} {...paint} />
}

// In a browser it is no view, and would shrink and lie under its neighbours.
const styles = StyleSheet.create({ icon: { flexShrink: 0, position: 'relative' } })
