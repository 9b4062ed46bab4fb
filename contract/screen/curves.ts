import { parseFormula, type Formula } from '../formula'
import type { ComponentType, PropsOf } from '../kit'

type Component<T extends ComponentType = ComponentType> = { [K in T]: { type: K; id: string; props: PropsOf<K> } }[T]

export type Mark = { x: number; y: number; label?: string }

/** Functions of x over a range, with all other names given their values. NaN is where one has no value. */
export type Graph = { curves: ((x: number) => number)[]; from: number; to: number; marks: Mark[] }

/** The calculators whose names a chart may use. Where two define a name, it means that of the first, which is nearest. */
export function calculatorsFor(id: string, screen: Component[]): Component<'calculator'>[] {
  const related = screen.filter(({ type, props }) => type === 'calculator' || (type === 'chart' && props.curves))
  // A chart between two calculators pairs up in the order that the screen began with.
  const place = related.findIndex((each) => each.id === id) + (related[0]?.type === 'chart' ? 0.25 : -0.25)
  const distance = (each: Component): number => Math.abs(related.indexOf(each) - place)
  return related.filter((each) => each.type === 'calculator').sort((a, b) => distance(a) - distance(b))
}

const usualRange = { from: -10, to: 10 }

/** Reads a chart's formulas once, to be graphed for any values. Gives nothing if they use a name that is not defined. */
export function compileGraph(
  { curves = [], x = usualRange, marks = [] }: PropsOf<'chart'>,
  calculators: Component<'calculator'>[],
): ((values: ReadonlyMap<string, number>) => Graph) | undefined {
  const names = calculators.flatMap(({ props }) => [...props.inputs, ...props.outputs].map(({ name }) => name))
  const read = (term: number | string, ...own: string[]): Formula | undefined =>
    parseFormula(String(term), new Set([...names, ...own]))
  const formulas = curves.flatMap(({ formula }) => read(formula, 'x') ?? [])
  const [from, to] = [read(x.from), read(x.to)]
  if (!from || !to || formulas.length < curves.length) return undefined
  const places = marks.map((mark) => ({ label: mark.label, x: read(mark.x), y: read(mark.y) }))

  return (values) => {
    const withX = new Map(values)
    return {
      curves: formulas.map((formula) => (at) => formula(withX.set('x', at))),
      from: Math.min(from(values), to(values)),
      to: Math.max(from(values), to(values)),
      marks: places
        .map((mark) => ({ label: mark.label, x: mark.x?.(values) ?? NaN, y: mark.y?.(values) ?? NaN }))
        .filter((mark) => Number.isFinite(mark.x + mark.y)),
    }
  }
}

/** It is a chart whose curves use a name that nothing on this screen defines. */
export const lacksNames = ({ type, id, props }: Component, screen: Component[]): boolean =>
  type === 'chart' && props.curves !== undefined && !compileGraph(props, calculatorsFor(id, screen))
