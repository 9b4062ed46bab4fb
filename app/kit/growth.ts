import { isSameJson } from '@va/contract/json'
import { createContext, use } from 'react'
import { useFold, type Fold } from '../ui/ShowAll'

/** What is still being added to a component: whole items, or the words of its last text. */
export type Growing = 'items' | 'words'

/**
 * Set for a component that was first drawn before it was whole, for as long as it stays on screen. Its view must keep the
 * layout that it began with, even once it has `ended`, and show no count or action that needs all of it until then.
 */
export const GrowthContext = createContext<Growing | 'ended' | undefined>(undefined)

export const useHasGrown = (): boolean => use(GrowthContext) !== undefined

export const useIsGrowing = (): boolean => (use(GrowthContext) ?? 'ended') !== 'ended'

/** Like `useFold`, but rows that were drawn as they arrived never fold away. */
export function useGrowingFold(total: number, first = 8, mostWhole?: number): Fold {
  const whole = mostWhole ?? first + 4
  return useFold(total, useHasGrown() ? whole : first, whole)
}

/** For `memo`, where one prop of a row is worked out afresh whenever its list grows. */
export const byValueOf =
  <Props extends object>(fresh: keyof Props) =>
  (before: Props, after: Props): boolean =>
    (Object.keys(after) as (keyof Props)[]).every((key) =>
      key === fresh ? isSameJson(before[key], after[key]) : before[key] === after[key],
    )
