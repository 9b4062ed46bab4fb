import type { ReactElement } from 'react'
import { Text } from '../../ui/Text'

/** A component's own heading, where it has one. */
export function CardTitle({ title }: { title?: string }): ReactElement | null {
  if (!title?.trim()) return null
  return (
    <Text heading={3} variant="headline">
      {title}
    </Text>
  )
}
