import type { ReactElement, ReactNode } from 'react'
import { ExplainedRow } from './Row'
import { SwitchMark } from './SwitchMark'

type Props = { label: string; detail?: string; leading?: ReactNode; value: boolean; onChange: (value: boolean) => void }

/** A row that is one large switch. */
export function Toggle({ label, detail, leading, value, onChange }: Props): ReactElement {
  return (
    <ExplainedRow
      role="switch"
      aria-checked={value}
      title={label}
      detail={detail}
      leading={leading}
      trailing={<SwitchMark value={value} />}
      onPress={() => onChange(!value)}
    />
  )
}
