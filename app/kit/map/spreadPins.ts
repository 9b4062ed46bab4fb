import type { Point, Size } from './plotView'

export const pinSpacing = 32
const edge = 22
const goldenAngle = Math.PI * (3 - Math.sqrt(5))
const tries = 600

/** Moves each pin along a spiral to the nearest free spot, so that every number can be read and pressed. */
export function spreadPins(points: Point[], { width, height }: Size): Point[] {
  const placed: Point[] = []
  const isFree = ([x, y]: Point): boolean =>
    Math.min(x, y, width - x, height - y) >= edge && placed.every(([a, b]) => Math.hypot(x - a, y - b) >= pinSpacing)

  for (const [x, y] of points) {
    const along = (turn: number): Point => {
      const distance = 9 * Math.sqrt(turn)
      return [x + distance * Math.cos(turn * goldenAngle), y + distance * Math.sin(turn * goldenAngle)]
    }
    let turn = 0
    while (turn < tries && !isFree(along(turn))) turn++
    placed.push(along(turn % tries))
  }
  return placed
}
