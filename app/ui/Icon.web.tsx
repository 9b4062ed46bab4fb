import type { ReactElement } from 'react'
import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'
import type { Glyph, IconProps } from './Icon'
import { useColors } from './theme'

// react-native-svg spends about as long on one stroke as a whole view takes. So a browser draws each glyph once, on a
// hidden sheet, and every icon refers to that drawing.

const sheet = createRoot(document.body.appendChild(Object.assign(document.createElement('div'), { hidden: true })))
const drawings = new Map<Glyph, ReactElement>()
let isStale = false

/** As a style sheet does, the sheet gains what a render asks for. That is drawn before the next paint. */
function idOf(Drawing: Glyph): string {
  const known = drawings.get(Drawing)?.key
  if (known) return known
  const id = `glyph-${drawings.size}`
  drawings.set(Drawing, <Drawing key={id} id={id} color="inherit" fill="inherit" strokeWidth="inherit" />)
  if (!isStale) queueMicrotask(drawSheet)
  isStale = true
  return id
}

function drawSheet(): void {
  isStale = false
  flushSync(() => sheet.render([...drawings.values()]))
}

// It is no view, and would shrink and lie under its neighbours.
const inPlace = { flexShrink: 0, position: 'relative' } as const

export function Icon({ of, size = 20, tone = 'text', color, fill = 'none', strokeWidth = 2 }: IconProps): ReactElement {
  const colors = useColors()
  const stroke = color ?? colors[tone]
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} style={inPlace} {...{ stroke, fill, strokeWidth }}>
      <use href={`#${idOf(of)}`} />
    </svg>
  )
}
