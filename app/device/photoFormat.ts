import { limits } from '@va/contract/limits'

type Size = { width: number; height: number }

export const photoFormat = {
  /** Keeps the small print of a receipt readable. */
  quality: 0.85,
  /** Shrinks to the longest side allowed, and never enlarges. */
  size({ width, height }: Size): Size {
    const scale = Math.min(1, limits.photoSide / Math.max(width, height))
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) }
  },
}
