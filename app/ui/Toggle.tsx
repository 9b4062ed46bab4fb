import type { ReactElement, ReactNode } from 'react'
import { Row } from './Row'
import { SwitchMark } from './SwitchMark'

type Props = { label: string; detail?: string; leading?: ReactNode; value: boolean; onChange: (value: boolean) => void }

/** A row that is one large switch. */
export function Toggle({ label, detail, leading, value, onChange }: Props): ReactElement {
  return (
    <Row
      role="switch"
      aria-checked={value}
      accessibilityHint={detail}
      label={label}
      title={label}
      detail={detail}
      leading={leading}
      trailing={<SwitchMark value={value} />}
      onPress={() => onChange(!value)}
    />
  )
}
