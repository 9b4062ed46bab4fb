import { parseJson, type Fields } from '@va/contract/json'
import { definitionOf, isComponentType, type ComponentType } from '@va/contract/kit'
import { limits } from '@va/contract/limits'
import { growthOf } from '@va/contract/screen/parts'
import { parseElement, type Element } from './element'
import { codeLines, draftWords, paragraphs } from './strings'

const readers = { code: codeLines, text: paragraphs, prose: () => draftWords(true), bare: draftWords }

/** A string that is shown as it is written. */
export type OpenText = {
  type: ComponentType
  /** A `bare` one is a draft's version without a label, which is mostly a single line. */
  kind: keyof typeof readers
  /** The part that would end here, if this were all of the string. */
  partWith: (text: string) => Fields | undefined
}

export type PartListener = {
  /** The component's shorthand with only the items that are new, or nothing if they cannot be read. */
  onPart: (written: Fields | undefined) => void
  onWords: (words: string, text: OpenText) => void
}

export type PartReader = {
  /** Follows each token that leaves the element open. */
  take: (token: string, previous: string) => void
  takeOpenString: (piece: string, previous: string) => void
  /** Gives the listener the items that have closed. */
  flush: () => void
}

/** Every part repeats the options, so a component with more of them than any real one is shown whole. */
const longestOptions = 1000
/** The app copies its list for each part. Parts that grow with the list keep the sum of that linear. */
const partsPerDoubling = 64

/** Finds the items and words of one component in shorthand, while it is being written. */
export function partReader(element: Element, { onPart, onWords }: PartListener): PartReader {
  /** The items not yet given, by the key of their list. */
  const lists = new Map<string, string[]>()
  let type: ComponentType | undefined
  let hasStopped = false
  let options = ''
  let key = ''
  /** The option or item being read. */
  let source = ''
  let list: string[] | undefined
  let heading: string | undefined
  let isTitleDue = false
  let waiting = 0
  let given = 0
  let open: { text: OpenText; read: (piece: string) => string } | false | undefined

  function take(token: string, previous: string): void {
    if (hasStopped) return
    const depth = element.owed.length
    open = undefined
    source += element.added
    if (list) {
      if (depth > 2) return
      if (depth === 1) list = undefined
      else if (token !== ',') addItem(list)
      source = ''
    } else if (depth === 1 && token === ':') {
      key = previous.slice(1, -1)
      if (isComponentType(key)) type ??= key
      hasStopped = key === 'type' || (type !== undefined && !growthOf(type))
    } else if (depth === 1 && token === ',') {
      if (source !== ',') options += source
      source = ''
      hasStopped = options.length > longestOptions
    } else if (depth === 2 && token === '[' && type && growthOf(type)?.lists?.includes(key)) {
      hasStopped = lists.has(key)
      lists.set(key, (list = []))
      source = ''
      isTitleDue = Boolean(growthOf(type)?.titleFirst) && options.includes('"title":')
    }
  }

  function addItem(items: string[]): void {
    if (type && definitionOf(type).isHeading?.(parseJson(source))) return void (heading = source)
    items.push(heading ? `${heading},${source}` : source)
    waiting += 1
    hasStopped = given + waiting > ((type && growthOf(type)?.most) ?? limits.rows)
  }

  const parse = (fields: string): Fields | undefined =>
    parseElement({ source: `{${options}${fields}}`, tooDeep: element.tooDeep })

  function flush(least = Math.floor(given / partsPerDoubling)): void {
    if (hasStopped || (waiting === 0 && !isTitleDue) || waiting < least) return
    isTitleDue = false
    given += waiting
    waiting = 0
    onPart(parse([...lists].map(([name, items]) => `"${name}":[${items.splice(0).join()}]`).join()))
  }

  function openText(previous: string): OpenText | undefined {
    if (!type || growthOf(type)?.words !== key) return undefined
    const depth = element.owed.length
    const owner = type
    const otherLists = [...lists.keys()].map((name) => (name === key ? '' : `"${name}":[],`)).join('')
    const between = (before: string, after: string, kind: OpenText['kind']): OpenText => ({
      type: owner,
      kind,
      partWith: (text) => parse(`${otherLists}"${key}":${before}${JSON.stringify(text)}${after}`),
    })
    if (depth === 1 && previous === ':') return between('', '', type === 'code' || type === 'text' ? type : 'prose')
    if (list && depth === 2) return between('[', ']', 'bare')
    const followsLabel = list && depth === 3 && /^\["(?:[^"\\]|\\.){0,200}",$/.test(source)
    return followsLabel ? between(`[${source}`, ']]', 'prose') : undefined
  }

  function takeOpenString(piece: string, previous: string): void {
    if (hasStopped) return
    if (open === undefined) {
      const text = openText(previous)
      open = text ? { text, read: readers[text.kind]() } : false
      if (open) flush(0)
    }
    const words = open && open.read(piece)
    if (open && words) onWords(words, open.text)
  }

  return { take, takeOpenString, flush }
}
