import { isFields } from '../json'
import { definitionOf, type ComponentType, type PropsOf } from '../kit'
import { formulasIn, hasMarkup, plainText, type CitedSource } from './plainText'
import type { Tex, Typeset } from './typeset'

/** These sit outside `props`, where only the relay can set them. */
export type Markup = {
  /** A model wrote it in shorthand, and its strings hold markup. Without this, all text is literal. */
  marked?: true
  typeset?: Typeset
  /** What the numbers that its strings cite stand for. */
  sources?: CitedSource[]
}

type Component<T extends ComponentType = ComponentType> = Markup & { type: T; props: PropsOf<T> }

/** The props, with a change to each string that may hold markup. */
export function mapProse({ type, props }: Component, change: (text: string, asBlocks: boolean) => string): unknown {
  const { literal = [] } = definitionOf(type)
  function visit(value: unknown): unknown {
    if (typeof value === 'string') return change(value, type === 'text')
    if (Array.isArray(value)) return value.map(visit)
    if (!isFields(value)) return value
    return Object.fromEntries(Object.entries(value).map(([key, it]) => [key, literal.includes(key) ? it : visit(it)]))
  }
  return visit(props)
}

/** The strings that would read differently if the component were marked. */
export function stringsWithMarkup(component: Component): string[] {
  const found: string[] = []
  mapProse(component, (text, asBlocks) => {
    if (hasMarkup(text, asBlocks)) found.push(text)
    return text
  })
  return found
}

/** The same component in literal text, as it is copied, searched, or drawn by a view that knows no markup. `kept` strings stay as they are. */
export function withoutMarkup<Given extends Component>(component: Given, kept?: Set<string>): Given {
  const { marked, sources, ...rest } = component
  if (!marked) return component
  const props = mapProse(
    component,
    (text, asBlocks) => (!kept?.has(text) && plainText(text, { typeset: rest.typeset, sources, asBlocks })) || text,
  )
  return { ...rest, props } as Given
}

/** All the TeX that the relay must set for a component. */
export function formulasOf<T extends ComponentType>(component: Component<T>): Tex[] {
  const own = definitionOf(component.type).formulas?.(component.props) ?? []
  const inline = component.marked ? stringsWithMarkup(component).flatMap(formulasIn) : []
  const all = [...own.map((tex) => ({ tex, display: true })), ...inline]
  return [...new Map(all.map((each) => [`${each.display} ${each.tex}`, each])).values()]
}
