import { isFields, type Fields } from '../json'
import { fromHundredths } from '../money'
import { queryOf } from '../query/meaning'
import { resultIn, type Results } from './results'
import { unfilled, type KitComponent, type ScreenSpec } from './spec'
import { itemKeys, labelKeys, type ScreenState, type StoredScreen } from './stored'

/**
 * A screen as the first database and backup 1 hold it: the device's values are inside each component,
 * each further currency is a copy with the id `c1:USD`, and state names items by their place.
 */
export type FilledScreen = {
  screen: ScreenSpec
  viewState?: ScreenState
  /** Only an answer kept its queries as the model wrote them. */
  filling?: { query: KitComponent }[]
}

/** Splits a filled screen into spec, results and state. `at` is when it was answered or saved. */
export function upgradeScreen({ screen, viewState = {}, filling = [] }: FilledScreen, at: string): StoredScreen {
  const all = screen.components.map(withAmount)
  const components: KitComponent[] = []
  const results: Results = {}
  for (const component of all.filter((each) => !all.some((first) => isCopy(each, first)))) {
    if (!queryOf(component)) {
      components.push(component)
      continue
    }
    const written = filling.find(({ query }) => query.id === component.id)?.query ?? withoutUsersWords(component)
    const category = categoryOf(component)
    components.push(written)
    results[component.id] = {
      ...resultIn([component, ...all.filter((each) => isCopy(each, component))], at),
      ...(mayBeChosen(component) && (category !== categoryOf(written) || !mayBeChosen(written)) && { category }),
    }
  }

  const states = all.flatMap((component) => {
    const state = viewState[component.id]
    return isFields(state) ? [[component.id, { ...state, ...byItem(component, state) }]] : []
  })
  return { screen: { ...screen, components }, results, viewState: Object.fromEntries(states) }
}

function withAmount(component: KitComponent): KitComponent {
  const { coverage } = component
  if (!coverage?.total) return component
  return { ...component, coverage: { ...coverage, total: fromHundredths(coverage.total, coverage.currency) } }
}

const isCopy = ({ id, coverage }: KitComponent, first: KitComponent): boolean =>
  id === `${first.id}:${coverage?.currency}`

const categoryOf = ({ props }: KitComponent): string | undefined =>
  'spending' in props ? props.spending?.category : undefined

/** A category chip made one of the user's own categories both the title and the only filter by words. */
function mayBeChosen({ props, coverage }: KitComponent): boolean {
  if (!('spending' in props) || !props.spending?.category) return false
  const { category, match } = props.spending
  return props.title === category && !match && (coverage?.categories?.includes(category) ?? true)
}

/** A spec may go to a model, so a category that may be the user's own is left to the result. */
function withoutUsersWords(component: KitComponent): KitComponent {
  const { props } = component
  if (!mayBeChosen(component) || !('spending' in props)) return unfilled(component) ?? component
  const { category, ...spending } = props.spending ?? {}
  return withoutUsersWords({ ...component, props: { ...props, title: 'Spending', spending } } as KitComponent)
}

/** The parts of a component's state that named an item by its place. */
function byItem({ type, props }: KitComponent, { ticked, step, selected, sort, entries }: Fields): Fields {
  if (type === 'map') return { selected: keyAt(labelKeys(props.pins), selected) }
  if (type === 'table' && isFields(sort))
    return { sort: { ...sort, column: keyAt(itemKeys(props.columns), sort.column) } }
  if (type === 'recipe')
    return {
      ticked: itemKeys(props.ingredients).filter((_, i) => Array.isArray(ticked) && ticked.includes(i)),
      step: keyAt(itemKeys(props.steps), step),
    }
  if (type !== 'calculator' || !Array.isArray(entries)) return {}
  const named = props.inputs.flatMap(({ name, options }, i) => {
    const entry: unknown = options ? keyAt(labelKeys(options), entries[i]) : entries[i]
    return entry === null || entry === undefined ? [] : [[name, entry]]
  })
  return { entries: Object.fromEntries(named) }
}

const keyAt = (keys: string[], index: unknown): string | undefined =>
  typeof index === 'number' ? keys[index] : undefined
