import { startTransition, useEffect, useState } from 'react'

/** One press opens this many rows. A phone should not hold thousands of views that nobody asked for. */
const rowsPerPress = 500
/** Opened rows arrive a screenful at a time, so that the page never stops answering. */
const rowsPerPaint = 10

export type Fold = {
  /** How many rows to draw. */
  shown: number
  total: number
  /** How many rows there will be once all that were asked for have arrived. */
  opened: number
  next?: 'all' | 'more' | 'fewer'
  toggle: () => void
  /** Call it when every row changes, as after a sort, to draw them from the top again. */
  restart: () => void
}

/** Keeps a long list to its `first` rows until the user asks for the rest with `ShowAll`. */
export function useFold(total: number, first = 8): Fold {
  const [asked, setAsked] = useState(0)
  const [drawn, setDrawn] = useState(rowsPerPaint)
  const opened = Math.min(total, first + asked)
  const shown = Math.min(opened, first + drawn)

  useEffect(() => {
    if (shown === opened) return
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(drawn + rowsPerPaint)))
    return () => cancelAnimationFrame(frame)
  }, [shown, opened, drawn])

  const restart = (): void => setDrawn(rowsPerPaint)
  const toggle = (): void => {
    if (opened === total) restart()
    setAsked(opened === total ? 0 : asked + rowsPerPress)
  }
  const whenFolded = total - opened > rowsPerPress ? 'more' : 'all'
  const next = opened < total ? whenFolded : 'fewer'
  return { shown, total, opened, next: total > first ? next : undefined, toggle, restart }
}
