import type { ReactElement } from 'react'
import { Icon, type Glyph } from '../../ui/Icon'
import { Row } from '../../ui/Row'

type Props = { icon: Glyph; title: string; detail?: string; isDestructive?: boolean; onPress?: () => void }

/** A row whose title says what pressing it does. Without `onPress` it only states a fact. */
export function ActionRow({ icon, title, detail, isDestructive, onPress }: Props): ReactElement {
  const tone = isDestructive ? 'danger' : 'accent'
  return (
    <Row
      label={title}
      accessibilityHint={detail}
      title={title}
      detail={detail}
      tone={onPress && tone}
      leading={<Icon of={icon} tone={onPress ? tone : 'muted'} />}
      onPress={onPress}
    />
  )
}
