import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { useColors, type Tone } from './theme'

/** Import each one alone: `import Plus from 'lucide-react-native/icons/plus'`. */
export type Glyph = LucideIcon

export type IconProps = { of: Glyph; size?: number; tone?: Tone; color?: string; fill?: string; strokeWidth?: number }

/** Always decorative: the text or label beside it carries the meaning. */
export function Icon({ of: Drawing, size = 20, tone = 'text', ...paint }: IconProps): ReactElement {
  return <Drawing aria-hidden size={size} color={useColors()[tone]} {...paint} />
}
