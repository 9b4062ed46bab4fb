import { withoutMarkup } from '../markup/component'
import type { Source, Working } from '../working'
import type { Result, Results } from './results'
import type { KitComponent, ScreenSpec } from './spec'

/** What the user did to a screen (ticks, servings, sort order, inputs), by component id. */
export type ScreenState = Record<string, unknown>

/** A screen is three things: what the model wrote, what its queries gave, and what the user did. */
export type StoredScreen = { screen: ScreenSpec; results: Results; viewState: ScreenState }

/** What to draw for a component: itself with each part's values. Further currencies keep their state under `id:CODE`. */
export function withResult(component: KitComponent, result?: Result): KitComponent[] {
  if (!result) return [component]
  // The model's title named what was not found, and would mislabel the chosen category's figures.
  const named = result.category ? { title: result.category } : {}
  const literal = withoutMarkup(component)
  return result.parts.map(({ values, coverage }, i) => {
    const id = i === 0 ? component.id : `${component.id}:${coverage.currency ?? i}`
    return {
      // The user's own words are always literal.
      ...literal,
      id,
      props: { ...literal.props, ...values, ...named },
      origin: result.origin,
      coverage,
    } as KitComponent
  })
}

/** The components as they are drawn. */
export const withResults = ({ components }: ScreenSpec, results: Results): KitComponent[] =>
  components.flatMap((component) => withResult(component, results[component.id]))

/**
 * State names an item by its words and not its place, so it stays with the item when others come, go or move.
 * Repeats are numbered: `Salt, Rice, Salt` gives `1 Salt, 1 Rice, 2 Salt`.
 */
export function itemKeys(items: string[]): string[] {
  const repeats = new Map<string, number>()
  return items.map((words) => {
    const repeat = (repeats.get(words) ?? 0) + 1
    repeats.set(words, repeat)
    return `${repeat} ${words}`
  })
}

export const labelKeys = (items: { label: string }[] = []): string[] => itemKeys(items.map(({ label }) => label))

export const wordsOfKey = (key: string): string => key.slice(key.indexOf(' ') + 1)

/** What a screen offers to do. A tile shows this where there is nothing else, since a button has no text to copy. */
export const buttonLabels = ({ components }: ScreenSpec): string[] =>
  components.flatMap((each) => {
    const { type, props } = withoutMarkup(each)
    return type === 'button' ? (props.choices ?? props.label) : []
  })

/** A screen that was edited rests on the sources of each of its versions. */
export function withSources(working: Working | null, more: Source[] = []): Working | null {
  const byUrl = new Map([...(working?.sources ?? []), ...more].map((source) => [source.url, source]))
  return more.length > 0 ? { ...working, sources: [...byUrl.values()] } : working
}
