import { isSameJson } from '@va/contract/json'
import { isProposal } from '@va/contract/kit/button'
import { batchesOf } from '@va/contract/lists'
import { carryState, joinState, pairItems } from '@va/contract/screen/edit/carryState'
import { parseScreen } from '@va/contract/screen/spec'
import type { ScreenState } from '@va/contract/screen/stored'
import { truncate } from '@va/contract/text'
import { withSources } from '@va/contract/screen/stored'
import { eq, getTableColumns, inArray } from 'drizzle-orm'
import type { Db } from '../db/database'
import { posterPrefix, readSaved, type SavedScreen } from '../screens/savedStore'
import { putScreens, savedScreens, saveViewState, screenColumns, screens } from '../screens/screens'
import { versionOf, withChange, withoutLastChange, type LivingScreen } from '../screens/versions'
import { indexTurn, threadTitle } from '../turns/threadStore'
import { screenIdOf, turns, type Turn } from '../turns/turn'
import { otherThan, type Side } from './fieldVersion'
import type { Comparison, History } from './history'
import { digest, filterState, isEntry, stateValues } from './stateFields'
import { trackedAnswer, trackedSaved } from './tracked'

const batch = 50

type Sides<Screen> = Record<Side, Screen>

const lastChange = ({ changes }: LivingScreen): string | undefined => changes.at(-1)?.id

/** Whether this is one of that screen's versions. */
const ledTo = (earlier: LivingScreen, later: LivingScreen): boolean =>
  earlier.changes.length === 0 || later.changes.some(({ id }) => id === lastChange(earlier))

const contentOf = ({ screen, results }: LivingScreen): unknown => [parseScreen(screen), results]

/** Two devices may each have saved the same answer. */
const beganAlike = (one: SavedScreen, other: SavedScreen): boolean =>
  one.id === other.id || isSameJson(contentOf(versionOf(one, 0) ?? one), contentOf(versionOf(other, 0) ?? other))

/** The side whose spec is to show. */
function leading({ ours, theirs }: Sides<LivingScreen>, { newer, takesTheirs }: Comparison, areKin: boolean): Side {
  const isInLine = areKin && !newer('spec') && ledTo(ours, theirs) !== ledTo(theirs, ours)
  return (isInLine ? ledTo(ours, theirs) : takesTheirs('spec')) ? 'theirs' : 'ours'
}

type Carry = (state: ScreenState) => ScreenState

/** Moves state from one spec to another, and back. Where edits led there, they know which item became which. */
function wayBetween(from: LivingScreen, to: LivingScreen): { forth: Carry; back: Carry } {
  const versions: LivingScreen[] = []
  // Stepping back must not bring the state that an edit had set aside.
  let base = { ...to, changes: to.changes.map((change) => ({ ...change, viewState: {} })) }
  const newest = base
  while (ledTo(from, to) && base.changes.length > from.changes.length) {
    const before = withoutLastChange(base)
    if (!before) break
    versions.unshift(base)
    base = before
  }
  const byWords = (state: ScreenState, one: LivingScreen, other: LivingScreen): ScreenState =>
    carryState(state, one.screen, other.screen, pairItems(one.screen, other.screen, [])).kept
  const redo = (before: LivingScreen, { screen, changes }: LivingScreen): LivingScreen =>
    withChange(before, { id: '', at: '', note: '', lineage: changes.at(-1)?.lineage ?? [], screen })
  return {
    forth: (state) => versions.reduce(redo, { ...base, viewState: byWords(state, from, base) }).viewState,
    back: (viewState) => byWords(versionOf({ ...newest, viewState }, base.changes.length)?.viewState ?? {}, base, from),
  }
}

/** The ticks and entries of both sides, on the spec of one. */
function mergeState(sides: Sides<LivingScreen>, shown: Side, comparison: Comparison): ScreenState {
  const { takesTheirs, differs, isClearedOnBoth } = comparison
  const [kept, other] = [sides[shown], sides[otherThan(shown)]]
  if (isSameJson(kept.viewState, other.viewState)) return kept.viewState
  const { forth, back } = wayBetween(other, kept)
  const isOthers = (field: string): boolean => differs(field) && takesTheirs(field) === (shown === 'ours')
  // A tick that only moved to an item's new words is no new tick, and gives way to an untick under the old ones.
  const unticked = stateValues(forth(filterState(back(kept.viewState), isClearedOnBoth)))
  const isDropped = (field: string): boolean => isOthers(field) || field in unticked
  const [dropped, brought] = [filterState(kept.viewState, isDropped), filterState(other.viewState, isOthers)]
  if (Object.keys({ ...dropped, ...brought }).length === 0) return kept.viewState
  return joinState(
    forth(brought),
    filterState(kept.viewState, (field) => !isDropped(field)),
  )
}

/** The sides that have something which the merged screen has no place for. */
function displaced(
  sides: Sides<LivingScreen>,
  shown: Side,
  { newer, clashes, takesTheirs }: Comparison,
  areKin: boolean,
): Side[] {
  const [kept, other] = [sides[shown], sides[otherThan(shown)]]
  const isSpecKept =
    newer('spec') === shown || (areKin && ledTo(other, kept)) || isSameJson(contentOf(kept), contentOf(other))
  const overruled = clashes.filter(isEntry).map((field): Side => (takesTheirs(field) ? 'ours' : 'theirs'))
  return [...new Set(isSpecKept ? overruled : [otherThan(shown), ...overruled])]
}

/** A version to keep in Saved, and the files that its posters are copies of. Every device gives it the same id. */
export type OtherVersion = { saved: SavedScreen; copiedFrom: [name: string, source: string][] }

function otherVersion(from: SavedScreen): OtherVersion {
  const id = digest([from.turnId, trackedSaved.valuesOf(from)])
  const title = `${truncate(from.screen.title.trim() || from.title, 60)} (other version)`
  // A proposal is known by its screen's id, and would be carried out again under a second one.
  const components = from.screen.components.filter((each) => !(each.type === 'button' && isProposal(each.props)))
  const renamed = (name: string): string => posterPrefix(id) + name.slice(posterPrefix(from.id).length)
  const posters = Object.fromEntries(Object.entries(from.posters).map(([url, name]) => [url, renamed(name)]))
  return {
    saved: { ...from, id, turnId: id, title, screen: { ...from.screen, title, components }, changes: [], posters },
    copiedFrom: Object.values(from.posters).map((name) => [renamed(name), name]),
  }
}

/** Gives how many were not there yet. */
export async function saveOtherVersions(db: Db, others: OtherVersion[]): Promise<number> {
  let count = 0
  for (const { saved } of others) {
    const added = await db.insert(savedScreens).values(saved).onConflictDoNothing().returning({ id: savedScreens.id })
    if (added.length > 0) await putScreens(db, [saved])
    count += added.length
  }
  return count
}

/** The ids of the threads or the saved screens that changed. */
export type MergedScreens = { changed: string[]; others: OtherVersion[] }

export async function mergeSaved(db: Db, list: SavedScreen[], history: History): Promise<MergedScreens> {
  const outcome: MergedScreens = { changed: [], others: [] }
  for (const some of batchesOf(list, batch)) {
    const turnIds = some.map(({ turnId }) => turnId)
    const local = await readSaved(db, inArray(savedScreens.turnId, turnIds), batch)
    const arrived: SavedScreen[] = []
    for (const theirs of some) {
      const ours = local.find(({ turnId }) => turnId === theirs.turnId)
      if (!ours) {
        history.adopt(trackedSaved, theirs)
        arrived.push(theirs)
        continue
      }
      const [sides, areKin] = [{ ours, theirs }, beganAlike(ours, theirs)]
      const merging = history.compare(trackedSaved, ours, theirs)
      const shown = leading(sides, merging, areKin)
      const merged = { ...sides[shown], viewState: mergeState(sides, shown, merging) }
      merging.settleOn(merged)
      outcome.others.push(...displaced(sides, shown, merging, areKin).map((side) => otherVersion(sides[side])))
      if (shown === 'theirs') {
        await db.delete(savedScreens).where(eq(savedScreens.id, ours.id))
        arrived.push(merged)
      } else if (!isSameJson(merged.viewState, ours.viewState)) {
        await saveViewState(db, ours.id, merged.viewState)
        outcome.changed.push(ours.id)
      }
    }
    if (arrived.length === 0) continue
    await db.insert(savedScreens).values(arrived)
    await putScreens(db, arrived)
    outcome.changed.push(...arrived.map(({ id }) => id))
  }
  return outcome
}

type Answer = Turn & LivingScreen

const asSaved = (turn: Answer): SavedScreen => ({
  ...turn,
  turnId: screenIdOf(turn),
  savedAt: turn.createdAt,
  title: threadTitle(turn.edit?.question ?? turn.question),
  working: withSources(turn.working, turn.edit?.sources),
  posters: {},
})

/**
 * Merges the screens that both sides had, once all turns are stored. Each pair is the id of the turn that held a screen
 * here, and the turn that held it in the backup. A spec never passes to another turn, whose reads would not cover it.
 */
export async function mergeAnswers(db: Db, pairs: [string, Turn][], history: History): Promise<MergedScreens> {
  const outcome: MergedScreens = { changed: [], others: [] }
  for (const some of batchesOf(pairs, batch)) {
    const ids = some.flatMap(([ourId, { id }]) => [ourId, id])
    const stored = await db
      .select({ ...getTableColumns(turns), ...screenColumns })
      .from(turns)
      .innerJoin(screens, eq(screens.id, turns.id))
      .where(inArray(turns.id, ids))
    for (const [ourId, theirs] of some) {
      const [ours, placed] = [ourId, theirs.id].map((id) => stored.find((turn) => turn.id === id))
      if (!ours?.screen || !theirs.screen || !placed?.screen) continue
      const sides = { ours: { ...ours, screen: ours.screen }, theirs: { ...theirs, screen: theirs.screen } }
      const merging = history.compare(trackedAnswer, ours, theirs)
      const later = placed.position > ours.position ? 'theirs' : 'ours'
      const shown = ours === placed ? leading(sides, merging, true) : later
      const merged = { ...sides[shown], viewState: mergeState(sides, shown, merging) }
      merging.settleOn(merged)
      outcome.others.push(...displaced(sides, shown, merging, true).map((side) => otherVersion(asSaved(sides[side]))))
      // Only the turn that holds a screen keeps its changes.
      if (ours !== placed)
        await db
          .update(screens)
          .set({ changes: [] })
          .where(eq(screens.id, sides[otherThan(shown)].id))
      if (shown === 'ours' && isSameJson(merged.viewState, ours.viewState)) continue
      await db.update(turns).set(indexTurn(merged)).where(eq(turns.id, merged.id))
      await putScreens(db, [merged])
      outcome.changed.push(merged.threadId)
    }
  }
  return outcome
}
