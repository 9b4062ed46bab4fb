import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useColors, type Tone } from './theme'

/** Import each one alone: `import Plus from 'lucide-react-native/icons/plus'`. */
export type Glyph = LucideIcon

type Props = { of: Glyph; size?: number; tone?: Tone }

/** Always decorative: the text or label beside it carries the meaning. */
export function Icon({ of: Drawing, size = 20, tone = 'text' }: Props): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[tone]} />
    </View>
  )
}
