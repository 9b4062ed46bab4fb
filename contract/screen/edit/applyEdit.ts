import { type } from 'arktype'
import { isFields, isSameJson, omit, type Fields } from '../../json'
import { limits } from '../../limits'
import { stringsWithMarkup } from '../../markup/component'
import { queryOf } from '../../query/meaning'
import { expandComponent, parseWritten } from '../shorthand'
import { parseScreen, unusedId, type KitComponent, type ScreenSpec } from '../spec'
import { changeItems, ItemStep } from './itemSteps'
import { mainList, openComponent, partOf, remaining, setProp, toWritten, type Part } from './part'
import type { Lineage } from './patch'
import { EditProblem, quoted } from './words'

export type Edit = { steps: Fields[]; title?: string }

export type Edited = { screen: ScreenSpec; lineage: Lineage; problem?: undefined } | { problem: string }

type Built = { component: KitComponent | Promise<KitComponent>; trimmed: boolean }

export type EditOptions = {
  /** Validates and fills a component that the edit wrote. The `literal` strings must not be read as markup. */
  build?: (written: Fields, id: string, literal: Set<string>) => Built | undefined
  /** The ids of components that are not here in full. They can be replaced or removed, but not changed. */
  cut?: string[]
}

/** A place on the screen. It has a `part` once a step has changed what stands there. */
type Slot = { id: string; before?: KitComponent; part?: Part }
type Draft = {
  title: string
  slots: Slot[]
  usedIds: Set<string>
  cut: string[]
  lastAfter: Map<Slot, Slot>
  searched: number
}

/** Each step reads all of its component, on a thread that other answers share. This is ten times the longest reply. */
const mostSearched = 10 * limits.replyCharacters

/** Applies all the steps, or else none. It works on each type's shorthand, so it knows no type by name. */
export async function applyEdit(screen: ScreenSpec, edit: Edit, options: EditOptions = {}): Promise<Edited> {
  const { build = buildAsBefore(screen), cut = [] } = options
  const slots: Slot[] = screen.components.map((before) => ({ id: before.id, before }))
  const usedIds = new Set([...slots.map(({ id }) => id), ...cut])
  const draft: Draft = { title: edit.title ?? screen.title, slots, usedIds, cut, lastAfter: new Map(), searched: 0 }
  let where = ''
  try {
    if (edit.steps.length > limits.editSteps) throw new EditProblem(`Use at most ${limits.editSteps} steps.`)
    let id: unknown
    for (const [i, step] of edit.steps.entries()) {
      where = `Step ${i + 1}: `
      // Several changes to one component's items need its id only once.
      id = 'find' in step || 'add' in step ? (step.id ?? id) : step.id
      takeStep(draft, { ...step, id })
    }
    where = ''
    const kept = slots.filter(({ part }) => !part || !isEmptied(part))
    if (kept.length === 0 || kept.length > limits.components)
      throw new EditProblem(`A screen has from 1 to ${limits.components} components.`)
    const components = await Promise.all(kept.map((slot) => finish(slot, build)))
    const edited = { ...screen, title: draft.title, components }
    if (parseScreen(edited)?.components.length !== components.length)
      throw new EditProblem('A component that stays needs one that was changed or removed.')
    return { screen: edited, lineage: kept.flatMap(lineageOf) }
  } catch (error) {
    if (error instanceof EditProblem) return { problem: where + error.message }
    throw error
  }
}

/** With no relay to mark it or set its formulas, a component keeps the markup and pictures that it had. */
const buildAsBefore =
  ({ components }: ScreenSpec): NonNullable<EditOptions['build']> =>
  (written, id) => {
    const parsed = parseWritten(written, id)
    const { marked, typeset, sources, pictures, heldPictures } = components.find((each) => each.id === id) ?? {}
    if (!parsed) return undefined
    const isMarked = marked && (sources !== undefined || stringsWithMarkup(parsed.component).length > 0)
    const kept = {
      ...(typeset && { typeset }),
      ...(sources && { sources }),
      ...(pictures && { pictures }),
      ...(heldPictures && { heldPictures }),
    }
    return { ...parsed, component: { ...parsed.component, ...(isMarked && { marked }), ...kept } }
  }

function takeStep(draft: Draft, step: Fields): void {
  const { id, set, ...rest } = step
  const written = omit(step, 'id', 'after', 'before', 'same')
  const expanded = expandComponent(written)
  if (expanded) return putComponent(draft, step, (newId) => partOf(newId, expanded.type, written))
  if (id === undefined && Array.isArray(rest.swap)) return swapComponents(draft, rest.swap, rest.keep === true)
  if (id === undefined && isFields(set) && typeof set.title === 'string') return void (draft.title = set.title)

  const slot = slotOf(draft, id)
  const keys = Object.keys(omit(rest, 'same'))
  if (keys.length === 1 && rest.remove === true) return void draft.slots.splice(draft.slots.indexOf(slot), 1)
  if (isFields(set))
    for (const [key, value] of Object.entries(set)) setProp(open(draft, slot), key, value, rest.same === true)
  else if (set !== undefined || keys.length === 0) throw new EditProblem('It does not say what to change.')

  if (keys.length === 1 && ('after' in rest || 'before' in rest)) place(draft, slot, rest)
  else if (keys.length > 0) {
    const itemStep = ItemStep(rest)
    if (itemStep instanceof type.errors) throw new EditProblem(itemStep.summary)
    changeItems(open(draft, slot), itemStep)
  }
}

function slotOf({ slots }: Draft, id: unknown): Slot {
  const slot = slots.find((each) => each.id === (typeof id === 'number' ? String(id) : id))
  if (slot) return slot
  throw new EditProblem(`The screen has no component with the id ${quoted(id)}.`)
}

function open(draft: Draft, slot: Slot): Part {
  draft.searched += JSON.stringify(slot.part ? toWritten(slot.part) : slot.before?.props).length
  if (draft.searched > mostSearched) throw new EditProblem(`${slot.id} is too long for so many steps.`)
  if (slot.part) return slot.part
  if (!slot.before || draft.cut.includes(slot.id))
    throw new EditProblem(`${slot.id} is too long to change. Replace it or remove it.`)
  return (slot.part = openComponent(slot.before))
}

function putComponent(draft: Draft, step: Fields, partFor: (id: string) => Part): void {
  const isPlaced = 'after' in step || 'before' in step
  const named = draft.slots.find(({ id }) => id === step.id)
  // An inserted component may claim an id that is taken. Only one of the same type can be that component, moved.
  const isOther = isPlaced && (partFor('').type !== named?.before?.type || [step.after, step.before].includes(step.id))
  const slot: Slot = named && !isOther ? named : { id: unusedId(step.id, draft.usedIds) }
  if (slot !== named && !isPlaced && step.id !== undefined) slotOf(draft, step.id)
  const earlier = slot.before && step.same === true ? openComponent(slot.before).lists : undefined
  slot.part = partFor(slot.id)
  for (const [key, items] of slot.part.lists)
    for (const item of items)
      Object.assign(item, {
        index: undefined,
        was: earlier?.get(key)?.length === items.length ? item.index : undefined,
      })
  draft.usedIds.add(slot.id)
  if (isPlaced) place(draft, slot, step)
  else if (slot !== named) draft.slots.push(slot)
}

/** Several components that are put after the same one keep the order in which they were written. */
function place(draft: Draft, slot: Slot, { after, before }: Fields): void {
  const { slots, lastAfter } = draft
  if (slots.includes(slot)) slots.splice(slots.indexOf(slot), 1)
  if (before !== undefined) return void slots.splice(slots.indexOf(slotOf(draft, before)), 0, slot)
  const anchor = slotOf(draft, after)
  const at = Math.max(slots.indexOf(anchor), slots.indexOf(lastAfter.get(anchor) ?? anchor))
  slots.splice(at + 1, 0, slot)
  lastAfter.set(anchor, slot)
}

function swapComponents(draft: Draft, ids: unknown[], keepsTitles: boolean): void {
  const { slots } = draft
  const [one, other] = [slotOf(draft, ids[0]), slotOf(draft, ids[1])]
  const [i, j] = [slots.indexOf(one), slots.indexOf(other)]
  slots[i] = other
  slots[j] = one
  if (!keepsTitles) return
  const [first, second] = [open(draft, one), open(draft, other)]
  const { title } = first.fields
  setProp(first, 'title', second.fields.title)
  setProp(second, 'title', title)
}

/** A component goes with its last item. */
function isEmptied(part: Part): boolean {
  const items = part.lists.get(mainList(part) ?? '')
  const isAlone = part.lists.size === 1 || part.lists.has('rows')
  return items !== undefined && isAlone && remaining(items).length === 0 && !parseWritten(toWritten(part))
}

async function finish({ id, before, part }: Slot, build: NonNullable<EditOptions['build']>): Promise<KitComponent> {
  const built = part && build(toWritten(part), id, part.literal)
  if (!part && before) return before
  if (!built || built.trimmed)
    throw new EditProblem(`${id} would not be a valid ${part?.type}, or holds a link that is not allowed.`)
  const component = await built.component
  // No step can reach what code computed, so it is still what its mark says.
  const mark = { origin: 'code' as const, ...(before?.coverage && { coverage: before.coverage }) }
  const edited = part?.computed && !queryOf(component) ? { ...component, ...mark } : component
  return before && isSameJson(before, edited) ? before : edited
}

const lineageOf = ({ id, part }: Slot): Lineage =>
  [...(part?.lists ?? [])].flatMap(([list, items]) =>
    remaining(items).flatMap(({ was }, index) => (was === undefined ? [] : [{ id, list, index, was }])),
  )
