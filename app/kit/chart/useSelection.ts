import { useState } from 'react'
import type { Host } from '../host'

/** The index of the value that the user is pointing at. Each new one is felt as a tick. */
export function useSelection(host: Host, count: number): [number | undefined, (index: number | undefined) => void] {
  const [selected, setSelected] = useState<number>()
  const select = (index: number | undefined): void => {
    if (index !== selected && index !== undefined) host.haptic('select')
    setSelected(index)
  }
  // A chart that is filled again may have fewer values.
  return [selected !== undefined && selected < count ? selected : undefined, select]
}
