import { dayOf } from '@va/contract/day'
import type { ScreenEdit } from '@va/contract/events'
import { isSameJson, omit } from '@va/contract/json'
import { queryOf } from '@va/contract/query/meaning'
import { applyPatch, differing } from '@va/contract/screen/edit/patch'
import type { Results } from '@va/contract/screen/results'
import { unfilled, type KitComponent } from '@va/contract/screen/spec'
import { withSources } from '@va/contract/screen/stored'
import type { AskSources } from '../account/openStores'
import { resolve } from '../query/resolve'
import { downloadPosters } from '../screens/savedStore'
import { withChange, type LivingScreen, type NewVersion } from '../screens/versions'
import { versionName } from '../screens/screens'
import type { Turn } from './turn'

/**
 * Applies the edit that answers a turn, and gives what the turn keeps of it. A thread's screen passes to that turn, and a
 * saved one changes where it is. Gives nothing if the screen has gone, or has changed since it was sent.
 */
export async function receiveEdit(
  { of = '', patch, lineage, ...said }: ScreenEdit,
  turn: Turn,
  sources: AskSources,
): Promise<Partial<Turn> | undefined> {
  const { saved: savedStore, threads, viewStates } = sources.stores
  const [id = ''] = of.split(':')
  const note = said.note.trim() || 'Changed as you asked'
  const saved = await savedStore.get(id)
  const edit = { of: id, note, ...(saved && { isOfSaved: true as const }) }
  // An answer is heard again from its start if the app closed before the turn was stored.
  if (saved?.changes.some((change) => change.id === turn.id)) return { edit }

  const holder = saved ? undefined : await threads.holderOf(turn.threadId, id)
  const before = saved ?? holder
  const patched = before?.screen && versionName(id, before) === of && applyPatch(before.screen, patch)
  if (!before?.screen || !patched) return undefined
  const earlier = { ...before, screen: before.screen }
  const screen = {
    ...patched,
    components: patched.components.flatMap((each) => (queryOf(each) ? (unfilled(each) ?? []) : each)),
  }
  const results = await resultsFor(differing(earlier.screen, screen), earlier, turn, sources)
  const version: NewVersion = { id: turn.id, at: sources.ports.now().toISOString(), note, lineage, screen, results }
  // A picture may be slow to come, and the edit does not wait for it.
  if (saved)
    downloadPosters({ components: differing(saved.screen, screen) }, sources.relay)
      .then(({ posters }) => savedStore.addPosters(id, posters))
      .catch(() => {})

  // Last of all, since the user may tick something at any moment.
  const after = withChange({ ...earlier, viewState: viewStates.get(before.id) ?? before.viewState }, version)
  if (saved) await savedStore.change(id, after, { reads: turn.reads, sources: turn.working?.sources })
  viewStates.set(saved ? id : turn.id, after.viewState).catch(() => {})
  if (!holder) return { edit }
  const { sources: cited = [] } = withSources(holder.working, holder.edit?.sources) ?? {}
  return { ...after, edit: { ...edit, question: holder.edit?.question ?? holder.question, sources: cited } }
}

/** A component that only has a new title keeps its figures, since a saved screen's must not change unasked. */
async function resultsFor(
  changed: KitComponent[],
  before: LivingScreen,
  turn: Turn,
  sources: AskSources,
): Promise<Results> {
  const untitled = (component?: KitComponent): unknown => component && [component.type, omit(component.props, 'title')]
  const kept: Results = {}
  for (const component of changed) {
    const [old, result] = [before.screen.components.find(({ id }) => id === component.id), before.results[component.id]]
    if (result && isSameJson(untitled(old), untitled(component))) kept[component.id] = result
  }
  const components = changed.filter(({ id }) => !kept[id])
  return { ...kept, ...(await resolve({ components }, sources, dayOf(new Date(turn.createdAt)))) }
}
