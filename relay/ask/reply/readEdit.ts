import type { Fields } from '@va/contract/json'
import type { ComponentType } from '@va/contract/kit'
import type { Edit } from '@va/contract/screen/edit/applyEdit'
import { extend, jsonTokenizer, openElement, parseElement, type Element } from './element'
import { unquote } from './strings'

/** An edit `isBroken` if any of its steps is, since the others alone would do only part of what was asked. */
export type WrittenEdit = Edit & { note?: string; isBroken: boolean }

/** The brace that opens a reply, as in `{"note":`, whatever prose or fence comes before it. */
const replyStart = /\{\s*"(?:note|edit|title|ui)"\s*:/

const stringsOf: Partial<Record<ComponentType, Element['strings']>> = { math: 'tex', code: 'code' }

/** Reads a whole reply that holds `edit`, with the repairs that a component of the type that each step names gets. */
export function readEdit(reply: string, typeOf: (id: string) => ComponentType | undefined): WrittenEdit | undefined {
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
