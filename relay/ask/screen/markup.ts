import { clientCan, type AskRequest } from '@va/contract/ask'
import type { Fields } from '@va/contract/json'
import type { ComponentType } from '@va/contract/kit'
import { formulasOf, mapProse, stringsWithMarkup, withoutMarkup } from '@va/contract/markup/component'
import { citedNumbers, replaceCitations, type Citation } from '@va/contract/markup/inline'
import { formulasIn, plainText, type CitedSource } from '@va/contract/markup/plainText'
import { cellsOf } from '@va/contract/screen/edit/part'
import type { KitComponent, ScreenSpec } from '@va/contract/screen/spec'
import type { Source } from '@va/contract/working'
import type { Toolbox } from '../../tools/toolbox'
import { typesetter } from '../math/typeset'
import { mayOpen } from '../privateWords'
import type { BuildComponent } from './componentBuilder'

/** The types that a client without the `markup` ability draws. It drops any other, so those go to it as they are. */
const firstTypes: ComponentType[] = [
  ...(['text', 'card', 'chart', 'table', 'map', 'comparison', 'recipe'] as const),
  ...(['carousel', 'weather', 'agenda', 'list', 'button', 'calculator'] as const),
]

/** Marks the components whose shorthand holds markup, sets their formulas, and cleans them for a client that draws none. */
export function withMarkup(
  build: BuildComponent,
  request: AskRequest,
  signal: AbortSignal,
  cite: Cite,
): BuildComponent {
  const setFormulas = typesetter(signal)
  /** What follows a component that is being set waits for it, so that the screen still grows from the top. */
  let waiting: Promise<unknown> | undefined

  function forClient(component: KitComponent): KitComponent & { written?: unknown } {
    if (clientCan(request, 'markup') || !component.marked || !firstTypes.includes(component.type)) return component
    return { ...withoutMarkup(component), typeset: undefined, written: component.props }
  }

  function finish(component: KitComponent): KitComponent | Promise<KitComponent> {
    const formulas = formulasOf(component)
    if (formulas.length === 0 && !waiting) return forClient(component)
    const finished = Promise.resolve(waiting).then(async () => {
      const typeset = await setFormulas(formulas)
      if (waiting === finished) waiting = undefined
      return forClient({ ...component, ...(typeset && { typeset }) })
    })
    waiting = finished
    return finished
  }

  return (written, id, options = {}) => {
    const { literal, earlier } = options
    const built = build(written, id, options)
    if (!built) return undefined
    const { component } = built
    const complete = (it: KitComponent): KitComponent | Promise<KitComponent> =>
      finish(mark(cite(it, written, earlier), written, literal))
    return { ...built, component: component instanceof Promise ? component.then(complete) : complete(component) }
  }
}

/** A title also names tiles and files, so it holds no markup, and its formulas are typed: "Solving x² = 4". */
export function plainTitle(text: string, signal: AbortSignal): string | Promise<string> {
  const formulas = formulasIn(text)
  if (formulas.length === 0) return plainText(text)
  return typesetter(signal)(formulas).then((typeset) => plainText(text, { typeset }))
}

function mark(component: KitComponent, written: Fields, literal?: Set<string>): KitComponent {
  const strings = 'type' in written ? [] : stringsWithMarkup(component)
  if (strings.length === 0 && !component.sources) return component
  // What code or a service filled in may be the user's own words, which stay as they are. The model's are then cleaned.
  const source = component.origin && JSON.stringify(written)
  const filled = new Set(
    strings.filter((text) => literal?.has(text) || (source && !source.includes(JSON.stringify(text)))),
  )
  return filled.size === 0 ? { ...component, marked: true } : withoutMarkup({ ...component, marked: true }, filled)
}

/** Their brackets are part of what the user takes away or works through. */
export const verbatim: ComponentType[] = ['draft', 'code', 'math', 'drawing']

/** In any other, words are labels or are pressed, and a mark would be in the way. */
const showsMarks = ({ type, props }: KitComponent): boolean =>
  type === 'list' ? props.as !== undefined : ['text', 'card', 'table', 'comparison', 'map'].includes(type)

/** Where nothing was looked up, only single numbers that end a sentence are made-up citations. Others are data. */
const endsSentence = ({ text, before, after }: Citation): boolean =>
  !/[,–-]/.test(text) && (/[.!?。]$/.test(before) || /^[.!?。](?!\w)/.test(after))

/** `earlier` is the screen that the component is an edit of. */
export type Cite = (component: KitComponent, written: Fields, earlier?: ScreenSpec) => KitComponent

/** Gives a component the sources that it cites, so that it is complete in itself, and drops numbers that have none. */
export function citer(request: AskRequest, toolbox: Toolbox): Cite {
  const byScreen = new Map<ScreenSpec | undefined, CitedSource[]>()

  return (component, written, earlier) => {
    const own = cellsOf(written).filter((text) => text.includes('['))
    if (own.length === 0 || 'type' in written || verbatim.includes(component.type)) return component
    const { sources: found, steps = [] } = toolbox.working()
    const hasLooked = steps.some(({ tool }) => tool === 'search' || tool === 'read_page')
    const onScreen = byScreen.get(earlier) ?? earlier?.components.flatMap(({ sources = [] }) => sources) ?? []
    byScreen.set(earlier, onScreen)
    const earlierWords = cellsOf(earlier?.components.map(({ props }) => props)).join('\n')
    const cited = new Map<number, CitedSource>()

    /** One number means one source on a screen, whichever turn found it. */
    function numbered(source: Source | undefined, wish: number): CitedSource | undefined {
      const known = onScreen.find(({ url }) => url === source?.url)
      if (known || !source?.url.startsWith('https:') || !mayOpen(source.url, request, toolbox)) return known
      const taken = onScreen.map(({ number }) => number)
      const added = { ...source, number: taken.includes(wish) ? Math.max(...taken) + 1 : wish }
      onScreen.push(added)
      return added
    }

    function rewrite(citation: Citation): string {
      const isEarlier = earlierWords.includes(citation.before + citation.text)
      const sourceOf = (n: number): CitedSource | undefined =>
        isEarlier || found.length === 0 ? onScreen.find(({ number }) => number === n) : numbered(found[n - 1], n)
      const sources = new Set(citedNumbers(citation.text).flatMap((n) => sourceOf(n) ?? []))
      if (sources.size === 0 && (isEarlier || !(hasLooked || endsSentence(citation)))) return citation.text
      if (sources.size === 0 || !showsMarks(component)) return ''
      for (const source of sources) cited.set(source.number, source)
      return ` ${[...sources].map(({ number }) => `[${number}]`).join('')}`
    }

    // What code filled in may be the user's own words.
    const props = mapProse(component, (text) =>
      component.origin && !own.includes(text) ? text : replaceCitations(text, rewrite),
    )
    return { ...component, props, ...(cited.size > 0 && { sources: [...cited.values()] }) } as KitComponent
  }
}

/** The end of a text, where it may be a citation in the making: " ", " [1", " [1][". */
const openCitation = / ?(?:\[[\d^, –-]{0,20}\]?){0,8}$/

/** Takes the words of a text as they are written, and leaves out its citations, unless `rewrite` keeps them. */
export function uncitedDraft(rewrite = (_: Citation): string => ''): (words: string) => string {
  let line = ''
  let held = ''
  return (words) => {
    const text = held + words
    const ready = text.replace(openCitation, '')
    held = text.slice(ready.length)
    const shown = replaceCitations(line + ready, (it) => (it.at < line.length ? it.text : rewrite(it))).slice(
      line.length,
    )
    line = (line + shown).slice(-80)
    return shown
  }
}

/** The same with each citation checked as it closes, so that no mark pushes words aside when the text is whole. */
export function citedDraft(cite: Cite): (words: string) => { text: string; sources: CitedSource[] } {
  const sources: CitedSource[] = []
  const read = uncitedDraft(({ before, text }) => {
    const props = { text: before.replaceAll('[', '(') + text }
    const cited = cite({ type: 'text', id: '', props }, props) as KitComponent<'text'>
    sources.push(...(cited.sources ?? []))
    return cited.props.text.slice(before.length)
  })
  return (words) => ({ text: read(words), sources: sources.splice(0) })
}
