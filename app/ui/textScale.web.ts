import { useSyncExternalStore } from 'react'

const standardPixels = 16
const measure = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / standardPixels

let scale = measure()
const listeners = new Set<() => void>()

// No event tells of a new text size, so watch a box that is one rem wide.
const ruler = document.documentElement.appendChild(document.createElement('div'))
Object.assign(ruler.style, { position: 'fixed', width: '1rem', visibility: 'hidden' })
new ResizeObserver(() => {
  scale = measure()
  listeners.forEach((listener) => listener())
}).observe(ruler)

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export const useTextScale = (): number => useSyncExternalStore(subscribe, () => scale)

/** A browser's text setting moves rems but not pixels. React Native's types know only numbers. */
export const scalable = (points: number): number => `${points / standardPixels}rem` as unknown as number

export const systemFont: string | undefined = 'system-ui, sans-serif'
export const monospaceFont: string = 'ui-monospace, Menlo, Consolas, monospace'

const pens: Record<number, CanvasRenderingContext2D> = {}

const penOf = (weight: number): CanvasRenderingContext2D =>
  (pens[weight] ??= Object.assign(document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D, {
    font: `${weight} ${standardPixels}px ${systemFont}`,
  }))

/** A browser's font may be any, so it is measured. Each digit counts as a zero, as wide as a tabular figure. */
export const textWidth = (text: string, size: number, isStrong = false): number =>
  (penOf(isStrong ? 600 : 400).measureText(text.replace(/\d/g, '0')).width * size) / standardPixels + 1
