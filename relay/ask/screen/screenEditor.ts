import { clientCan, type AskRequest } from '@va/contract/ask'
import type { AskEvent, ScreenEdit } from '@va/contract/events'
import { isSameJson, mapItems, type Fields } from '@va/contract/json'
import type { ComponentType } from '@va/contract/kit'
import { formulasOf } from '@va/contract/markup/component'
import { queryOf } from '@va/contract/query/meaning'
import { applyEdit, type Edit } from '@va/contract/screen/edit/applyEdit'
import { patchBetween } from '@va/contract/screen/edit/patch'
import { asWritten } from '@va/contract/screen/shorthand'
import type { KitComponent, ScreenSpec } from '@va/contract/screen/spec'
import { truncate } from '@va/contract/text'
import { askLimits } from '../askLimits'
import { pastTurns, type PastTurn } from '../modelRequest'
import { extend, jsonTokenizer, openElement, parseElement, type Element } from '../reply/element'
import { unquote } from '../reply/strings'
import type { BuildComponent } from './componentBuilder'
import { plainTitle } from './markup'

/** `mend` tells the model why nothing was changed. A client that takes no edits was sent the whole screen. */
type Outcome = { mend: string } | { mend?: undefined; components: number; edit?: ScreenEdit }

type Context = { request: AskRequest; build: BuildComponent; emit: (event: AskEvent) => void; signal: AbortSignal }

const refuse = (problem: string): Outcome => ({
  mend: `None of that edit was applied. ${problem}\nReply with the whole edit, mended, or with a new screen.`,
})

const asLine = async (text: string | undefined, { signal }: Context): Promise<string> =>
  truncate((await plainTitle(text ?? '', signal)).replace(/\s+/g, ' ').trim(), askLimits.titleCharacters)

/** Applies the edit in a finished reply to the screen that its ids name. Gives nothing if the reply holds none. */
export async function editScreen(reply: string, hasScreen: boolean, context: Context): Promise<Outcome | undefined> {
  const { request, build } = context
  let past: PastTurn[] | undefined
  const ownerOf = (alias: unknown): PastTurn | undefined =>
    (past ??= pastTurns(request)).findLast(({ aliases }) => [...aliases.values()].includes(String(alias)))
  const written = readEdit(reply, (alias) => {
    const { screen, aliases } = ownerOf(alias) ?? {}
    return screen?.components.find(({ id }) => aliases?.get(id) === alias)?.type
  })
  if (!written || (hasScreen && written.steps.length === 0)) return undefined
  if (hasScreen) return refuse('A reply holds "ui" or "edit", never both.')
  if (written.isBroken) return refuse('It is not valid JSON.')

  const named = written.steps.flatMap(({ id, after, before, swap }) =>
    id === undefined ? [after, before, swap].flat() : [id],
  )
  const turn = named.map(ownerOf).find(Boolean) ?? (past ?? pastTurns(request)).find(({ isSubject }) => isSubject)
  if (!turn?.screen) return refuse('There is no screen to edit.')
  if (named.some((alias) => (ownerOf(alias) ?? turn) !== turn)) return refuse('An edit changes only one screen.')

  const steps = written.steps.map((step) => withOwnIds(step, turn))
  const edited = await applyEdit(
    turn.screen,
    { steps, title: (await asLine(written.title, context)) || undefined },
    { build: (written, id, literal) => build(written, id, { literal, earlier: turn.screen }), cut: turn.cut },
  )
  if (edited.problem !== undefined) return refuse(edited.problem)
  const { screen, lineage } = edited
  if (isSameJson(screen, turn.screen)) return refuse('It changes nothing.')

  const components = screen.components.length
  if (clientCan(request, 'edits'))
    return {
      components,
      edit: {
        of: turn.id,
        note: await asLine(written.note, context),
        patch: patchBetween(turn.screen, screen),
        lineage,
      },
    }
  await sendWhole(screen, turn.screen, context)
  return { components }
}

function withOwnIds(step: Fields, { aliases }: PastTurn): Fields {
  const own = (name: unknown): unknown => [...aliases].find(([, alias]) => alias === name)?.[0] ?? name
  const named = ['id', 'after', 'before', 'swap'].filter((key) => key in step)
  return { ...step, ...Object.fromEntries(named.map((key) => [key, own(mapItems(step[key], own))])) }
}

async function sendWhole(screen: ScreenSpec, before: ScreenSpec, { build, emit }: Context): Promise<void> {
  /** A history has no typeset formulas, and a query must go in the form that this client reads. */
  function complete(component: KitComponent): KitComponent | Promise<KitComponent> {
    const isLacking = queryOf(component) || (!component.typeset && formulasOf(component).length > 0)
    const built =
      isLacking &&
      before.components.includes(component) &&
      build(asWritten(component), component.id, { earlier: before })
    return built ? built.component : component
  }
  const components = await Promise.all(screen.components.map(async (each) => complete(each)))
  if (screen.title) emit({ type: 'title', title: screen.title })
  for (const [index, component] of components.entries()) emit({ type: 'component', index, component })
}

/** An edit `isBroken` if any of its steps is, since the others alone would do only part of what was asked. */
type WrittenEdit = Edit & { note?: string; isBroken: boolean }

/** The brace that opens a reply, as in `{"note":`, whatever prose or fence comes before it. */
const replyStart = /\{\s*"(?:note|edit|title|ui)"\s*:/

const stringsOf: Partial<Record<ComponentType, Element['strings']>> = { math: 'tex', code: 'code' }

/** Reads a whole reply that holds `edit`, with the repairs that a component of the type that each step names gets. */
function readEdit(reply: string, typeOf: (id: string) => ComponentType | undefined): WrittenEdit | undefined {
  const start = /"(edit|note)"/.test(reply) ? reply.search(replyStart) : -1
  if (start < 0) return undefined
  const texts = new Map<string, string | undefined>()
  let steps: Fields[] | undefined
  let step: Element | undefined
  let isBroken = false
  let depth = 0
  let key = ''
  let previous = ''

  function readStep(element: Element, token: string): void {
    const type = previous === ':' && element.key === '"id"' && typeOf(unquote(token) ?? '')
    if (type) element.strings ??= stringsOf[type]
    const state = extend(element, token, previous)
    if (state === 'open') return
    const written = state === 'closed' && parseElement(element)
    if (written) steps?.push(written)
    else isBroken = true
    step = undefined
  }

  function read(token: string): void {
    const isInEdit = key === '"edit"'
    if (token === '{' && isInEdit) step = openElement()
    else if (token === '{' || token === '[') depth += 1
    else if (token === '}' || token === ']') depth -= 1
    else if (token === ':' && depth === 1) key = previous
    else if (previous === ':' && depth === 1) texts.set(key, unquote(token))
    if (isInEdit && '{['.includes(token)) steps ??= []
    if (isInEdit && (token === '}' ? depth === 1 : depth > 1 && !'{[,'.includes(token))) isBroken = true
  }

  const tokenizer = jsonTokenizer(
    (token) => {
      if (step) readStep(step, token)
      else read(token)
      previous = token
      return depth > 0 && !isBroken
    },
    () => {},
  )
  tokenizer.write(reply.slice(start))
  isBroken ||= step !== undefined || depth > 1
  if (texts.has('"note"') && texts.has('"title"') && key !== '"ui"') steps ??= []
  return steps && { steps, note: texts.get('"note"'), title: texts.get('"title"'), isBroken }
}
