import type { ReactElement } from 'react'
import { ExplainedRow } from '../../ui/ExplainedRow'
import { Icon, type Glyph } from '../../ui/Icon'

type Props = { icon: Glyph; title: string; detail?: string; isDestructive?: boolean; onPress?: () => void }

/** A row whose title says what pressing it does. Without `onPress` it only states a fact. */
export function ActionRow({ icon, title, detail, isDestructive, onPress }: Props): ReactElement {
  const tone = isDestructive ? 'danger' : 'accent'
  return (
    <ExplainedRow
      title={title}
      detail={detail}
      tone={onPress && tone}
      leading={<Icon of={icon} tone={onPress ? tone : 'muted'} />}
      onPress={onPress}
    />
  )
}
