import type { PropsOf } from '@va/contract/kit'
import { calculate } from '@va/contract/kit/calculator'
import { describeValues } from '@va/contract/kit/chart'
import { formatNumber, formatResult, roundResult } from '@va/contract/numbers'
import { calculatorsFor, compileGraph, type Graph, type Mark } from '@va/contract/screen/curves'
import type { KitComponent } from '@va/contract/screen/spec'
import { joinLines } from '@va/contract/text'
import { scaleLinear } from 'd3-scale'
import { use, useDeferredValue, useMemo, useSyncExternalStore } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { readInputs } from '../calculator/readEntry'
import { ScreenContext, type Shown, type ViewProps } from '../host'
import type { ViewState } from '../viewState'
import { nameX } from './readChart'

type Props = PropsOf<'chart'>

/** What the calculators' names stand for, given the state of each. */
function valuesIn(calculators: KitComponent<'calculator'>[], states: unknown[], locale: string): Map<string, number> {
  const all = calculators.flatMap(({ props }, i) => [
    ...(calculate(props, readInputs(props, states[i], locale).entered) ?? []),
  ])
  return new Map(all.reverse())
}

/** A chart's curves as the screen's calculators stand at this moment. */
export function readGraph({ id, props, host, screen }: Shown<'chart'>): Graph | undefined {
  const calculators = calculatorsFor(id, screen)
  const states = calculators.map((each) => host.viewState.get(each.id))
  return compileGraph(props, calculators)?.(valuesIn(calculators, states, host.locale))
}

/** The same, kept up to date. A slider is drawn first, and a slow phone skips the curves that it has no time for. */
export function useGraph({ id, props, host }: ViewProps<'chart'>): Graph | undefined {
  const { viewState, locale } = host
  const screen = use(ScreenContext)
  const calculators = useShallow((all: KitComponent[]) => calculatorsFor(id, all))(screen)
  const statesIn = useShallow(({ get }: ViewState) => calculators.map((each) => get(each.id)))
  const states = useDeferredValue(useSyncExternalStore(viewState.subscribe, () => statesIn(viewState)))
  const graphFor = useMemo(() => compileGraph(props, calculators), [props, calculators])
  return useMemo(() => graphFor?.(valuesIn(calculators, states, locale)), [graphFor, calculators, states, locale])
}

/** About `count` round places along a graph, with both of its ends. */
export function stopsOf({ from, to }: Graph, count: number): number[] {
  return Number.isFinite(to - from) ? [...new Set([from, ...scaleLinear([from, to], [0, 1]).ticks(count), to])] : []
}

/** Each curve's value at a place. What is only the noise of floats, such as `sin(pi)`, is zero. */
export function valuesAt({ curves, from, to }: Graph, x: number): number[] {
  return curves.map((curve) => {
    const value = curve(x)
    return Math.abs(value) < Math.min(1, Math.abs(curve(x + (to - from) / 97))) * 1e-9 ? 0 : value
  })
}

const mostSteps = 600

/** Bars and stacks are drawn from the values at each whole x, such as each year of a loan. */
export function asSeries(props: Props, graph: Graph): Props | undefined {
  const { kind, curves = [], stacked, unit } = props
  const first = Math.ceil(graph.from)
  const count = Math.floor(graph.to) - first + 1
  if ((kind !== 'bar' && !stacked) || !(count >= 1 && count <= mostSteps)) return undefined
  const series = Array.from({ length: count }, (_, i) => {
    const label = String(first + i)
    const values = valuesAt(graph, first + i).map((value) =>
      Math.abs(value) <= 1e100 ? roundResult(value, unit) : null,
    )
    return curves.length > 1 ? { label, values } : { label, value: values[0] ?? undefined }
  })
  return { ...props, series, names: curves.length > 1 ? curves.map(({ name }) => name) : undefined }
}

export type Units = { unit?: string; xUnit?: string }

export const namePlace = (x: number, { xUnit }: Units): string => nameX(formatNumber(roundResult(x)), xUnit)

export const describePlace = (graph: Graph, x: number, names: string[], units: Units): string =>
  `${namePlace(x, units)}: ${describeValues(valuesAt(graph, x), (value) => formatResult(value, units.unit), names)}`

export const describeMark = ({ x, y, label }: Mark, units: Units): string =>
  `${label ? `${label}: ` : ''}${formatResult(y, units.unit)} at ${namePlace(x, units)}`

/** Curves as text: their values at a few places, and their formulas where those need no calculator to be read. */
export function describeGraph(props: Props, graph: Graph): string {
  const { title, curves = [] } = props
  const names = curves.map(({ name }) => name)
  return joinLines(
    title,
    ...(compileGraph(props, []) ? curves.map(({ name, formula }) => `${name}: ${formula}`) : []),
    ...stopsOf(graph, 6).map((x) => describePlace(graph, x, names, props)),
    ...graph.marks.map((mark) => describeMark(mark, props)),
  )
}
