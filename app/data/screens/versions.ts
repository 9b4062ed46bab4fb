import { isFields } from '@va/contract/json'
import { carryState, joinState, pairItems } from '@va/contract/screen/edit/carryState'
import { applyPatch, Lineage, Patch, patchBetween } from '@va/contract/screen/edit/patch'
import { Result, type Results } from '@va/contract/screen/results'
import type { ScreenSpec } from '@va/contract/screen/spec'
import type { StoredScreen } from '@va/contract/screen/stored'
import { type } from 'arktype'

/** One change to a screen, with all that it takes to step back to the version before. */
export const Change = type({
  '+': 'delete',
  /** The turn that asked for it, or an id of its own if it was made by hand. */
  id: 'string',
  at: 'string',
  note: 'string',
  'isByHand?': 'true',
  back: Patch,
  lineage: Lineage,
  /** The results and the state that only the version before has a place for. */
  results: type.Record('string', Result),
  viewState: 'Record<string, unknown>',
})
export type Change = typeof Change.infer

/** A screen at its newest, and the changes that led there, oldest first. */
export type LivingScreen = StoredScreen & { changes: Change[] }

export const changedAt = ({ changes }: Pick<LivingScreen, 'changes'>): string => changes.at(-1)?.at ?? ''

export type NewVersion = Pick<Change, 'id' | 'at' | 'note' | 'isByHand' | 'lineage'> & {
  screen: ScreenSpec
  /** For the components whose query is new. */
  results?: Results
}

const only = (results: Results, isKept: (id: string) => boolean): Results =>
  Object.fromEntries(Object.entries(results).filter(([id]) => isKept(id)))

const isTouchedBy =
  ({ removed, components }: Patch) =>
  (id: string): boolean =>
    removed.includes(id) || components.some((component) => isFields(component) && component.id === id)

export function withChange(before: LivingScreen, { screen, results, ...made }: NewVersion): LivingScreen {
  const back = patchBetween(screen, before.screen)
  const isTouched = isTouchedBy(back)
  const pairs = pairItems(before.screen, screen, made.lineage)
  const { kept, lost } = carryState(before.viewState, before.screen, screen, pairs)
  return {
    screen,
    results: { ...only(before.results, (id) => !isTouched(id)), ...results },
    viewState: kept,
    changes: [...before.changes, { ...made, back, results: only(before.results, isTouched), viewState: lost }],
  }
}

/** The version before, with what the user has done since, and with the state of the items that the change removed. */
export function withoutLastChange(after: LivingScreen): LivingScreen | undefined {
  const change = after.changes.at(-1)
  const screen = change && applyPatch(after.screen, change.back)
  if (!change || !screen) return undefined
  const isTouched = isTouchedBy(change.back)
  const pairs = pairItems(screen, after.screen, change.lineage).map(({ from, to }) => ({ from: to, to: from }))
  return {
    screen,
    results: { ...only(after.results, (id) => !isTouched(id)), ...change.results },
    viewState: joinState(change.viewState, carryState(after.viewState, after.screen, screen, pairs).kept),
    changes: after.changes.slice(0, -1),
  }
}

/** The screen as it was after so many changes. */
export function versionOf(newest: LivingScreen, changes: number): LivingScreen | undefined {
  let version: LivingScreen | undefined = newest
  while (version && version.changes.length > changes) version = withoutLastChange(version)
  return version
}

/**
 * What to call undone above a screen. `own` is the note of the question that it stands under, if that was undone, and
 * `next` is what Redo would bring back. An earlier question has a line of its own, but a change by hand has none.
 */
export function undoneNoteOf({ own, last, next }: { own?: string; last?: Change; next?: Change }): string | undefined {
  if (!next) return last?.isByHand ? undefined : own
  return next.isByHand ? next.note : (own ?? next.note)
}
