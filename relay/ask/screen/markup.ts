import { clientCan, type AskRequest } from '@va/contract/ask'
import type { Fields } from '@va/contract/json'
import type { ComponentType } from '@va/contract/kit'
import { formulasOf, stringsWithMarkup, withoutMarkup } from '@va/contract/markup/component'
import { formulasIn, plainText } from '@va/contract/markup/plainText'
import type { KitComponent } from '@va/contract/screen/spec'
import { typesetter } from '../math/typeset'
import type { Cite } from './citations'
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
