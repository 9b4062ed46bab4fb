import type { ReactNode } from 'react'
import { Text, type TextProps } from '../../ui/Text'
import type { ScaledLine } from './scaleLine'

/** A line with its quantities in bold. It goes inside a `Text` of the same variant. */
export function Emphasised({ line, ...text }: { line: ScaledLine } & Pick<TextProps, 'variant' | 'tone'>): ReactNode {
  return line.map((part, i) =>
    i % 2 === 0 ? (
      part
    ) : (
      <Text key={i} strong {...text}>
        {part}
      </Text>
    ),
  )
}
