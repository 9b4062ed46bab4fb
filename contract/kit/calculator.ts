import { type } from 'arktype'
import { parseFormula, type Formula } from '../formula'
import { isFields, mapItems } from '../json'
import { formatValue, formatResult } from '../numbers'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, Figure, nameTuples, Words } from './fields'

const Name = type('string <= 40').narrow((name) => /^[\p{L}_][\p{L}\d_]*$/u.test(name))
const named = { '+': 'delete', name: Name, label: Words, 'unit?': 'string <= 40' } as const

/** A choice if it has `options`, a slider if it has `min` and `max`, and otherwise a number to type. */
const Input = type({
  ...named,
  value: Figure,
  'min?': Figure,
  'max?': Figure,
  'step?': Figure.narrow((step) => step > 0),
  'options?': type({ '+': 'delete', label: Words, value: Figure }).array().atMostLength(24),
}).narrow(({ value, min = -Infinity, max = Infinity, options }) =>
  options ? options.some((option) => option.value === value) : min < max && min <= value && value <= max,
)
export type CalculatorInput = typeof Input.infer

export const isSlider = (input: CalculatorInput): input is CalculatorInput & { min: number; max: number } =>
  !input.options && input.min !== undefined && input.max !== undefined

const Parts = type({
  '+': 'delete',
  'title?': Cell,
  /** The slider that the main result is graphed over. */
  'plot?': type('unknown').pipe((name) => (typeof name === 'string' ? name : '')),
  inputs: Input.array().atLeastLength(1).atMostLength(16),
  outputs: type({ ...named, formula: Cell })
    .array()
    .atLeastLength(1)
    .atMostLength(16),
})
type Parts = typeof Parts.infer

type Step = [name: string, formula: Formula]

/**
 * The outputs in an order that they can be worked out in, or nothing if a formula is bad, a name is used twice or they
 * form a circle. The main result is written first, so an output may use those after it as well as those before.
 */
function compile({ inputs, outputs }: Parts): Step[] | undefined {
  const names = new Set(inputs.map(({ name }) => name))
  const awaited = new Set(outputs.map(({ name }) => name))
  const steps: Step[] = []
  for (let known = 0; known < names.size;) {
    known = names.size
    for (const { name, formula } of outputs) {
      const compute = names.has(name) ? undefined : parseFormula(formula, names, awaited)
      if (!compute) continue
      steps.push([name, compute])
      names.add(name)
    }
  }
  return names.size === inputs.length + outputs.length ? steps : undefined
}

/** A curve works a calculator out a hundred times for each move of a slider, so its formulas are read once. */
const compiled = new WeakMap<Parts, Step[] | undefined>()

/** The value of every input and output, by name, for these inputs. Nothing, if the calculator is not valid. */
export function calculate(
  parts: Parts,
  entered = parts.inputs.map(({ value }) => value),
): Map<string, number> | undefined {
  if (!compiled.has(parts)) compiled.set(parts, compile(parts))
  const inputs = new Map(parts.inputs.map(({ name }, i) => [name, entered[i] ?? NaN]))
  return compiled.get(parts)?.reduce((values, [name, formula]) => values.set(name, formula(values)), inputs)
}

const Props = Parts.narrow((parts) => compile(parts) !== undefined).pipe((parts): Parts => {
  // A plot that names no slider costs only itself.
  const { plot, ...rest } = parts
  return parts.inputs.some((input) => input.name === plot && isSlider(input)) ? parts : rest
})

/** An input is shown as it is, since rounding it would misstate what the results come from. */
export const formatInput = (value: number, { unit }: CalculatorInput): string =>
  Number.isFinite(value) ? formatValue(value, { unit }) : '–'

function toInput(written: unknown): unknown {
  if (!Array.isArray(written)) return written
  const [name, label, value, ...rest]: unknown[] = written
  const [unit, min, max, step] = !(Figure(rest[0]) instanceof type.errors) ? [undefined, ...rest] : rest
  const pairs = isFields(value) ? Object.entries(value) : value
  if (!Array.isArray(pairs)) return { name, label, value, unit: unit || undefined, min, max, step }
  return { name, label, value: pairs[0]?.[1], options: nameTuples(pairs, 'label', 'value') }
}

function toOutput(written: unknown): unknown {
  if (!Array.isArray(written)) return written
  const [name, label, formula, unit]: unknown[] = written
  return { name, label, formula, unit: unit || undefined }
}

const withoutEmptyEnd = (row: unknown[]): unknown[] => row.slice(0, row.findLastIndex((cell) => cell !== undefined) + 1)

function fromInput({ name, label, value, unit, min, max, step, options }: CalculatorInput): unknown {
  if (options) return [name, label, options.map((option) => [option.label, option.value])]
  return withoutEmptyEnd([name, label, value, unit ?? (min === undefined ? undefined : ''), min, max, step])
}

/** The results and what they come from. `shown` has each input in words. */
export function describeCalculation(props: Parts, shown: string[], values?: Map<string, number>): string {
  return joinLines(
    props.title,
    ...props.outputs.map(({ name, label, unit }) => `${label}: ${formatResult(values?.get(name) ?? NaN, unit)}`),
    ...props.inputs.map(({ label }, i) => `${label}: ${shown[i]}`),
  )
}

export const calculator = defineComponent({
  description:
    'When they ask for a figure worth varying; needs no run_code. Inputs: [name,label,value,unit], plus min,max,step for a slider; or choices. Main result first; "plot":"n" graphs it over that slider. Formulas: input and out names, + - * / ^ < == ?: min max round floor ceil abs sqrt exp ln sin cos pi. Guard a zero rate with ?:.',
  usage: [
    {
      calculator: [
        ['b', 'Bill', 84, 'EUR'],
        ['n', 'People', 2, '', 1, 12, 1],
        [
          't',
          'Tip',
          [
            ['10%', 0.1],
            ['None', 0],
          ],
        ],
      ],
      out: [['each', 'Each', 'b*(1+t)/n', 'EUR']],
    },
  ],
  props: Props,
  expand: (inputs, { out, outputs = out, ...rest }) => ({
    ...rest,
    inputs: mapItems(inputs, toInput),
    outputs: mapItems(outputs, toOutput),
  }),
  shorten: ({ inputs, outputs, ...rest }) => [
    inputs.map(fromInput),
    { ...rest, out: outputs.map(({ name, label, formula, unit }) => withoutEmptyEnd([name, label, formula, unit])) },
  ],
  literal: ['formula', 'name', 'plot'],
  defaults: ({ inputs }) => ({ entries: Object.fromEntries(inputs.map(({ name, value }) => [name, value])) }),
  example: {
    title: 'Split the bill',
    inputs: [
      { name: 'bill', label: 'Bill', value: 84, unit: 'EUR' },
      { name: 'people', label: 'People', value: 4, min: 1, max: 12 },
      {
        name: 'rate',
        label: 'Service',
        value: 0.1,
        options: [
          { label: '10%', value: 0.1 },
          { label: '15%', value: 0.15 },
          { label: 'None', value: 0 },
        ],
      },
    ],
    outputs: [
      { name: 'each', label: 'Each pays', formula: 'total / people', unit: 'EUR' },
      { name: 'tip', label: 'Tip', formula: 'bill * rate', unit: 'EUR' },
      { name: 'total', label: 'Total', formula: 'bill + tip', unit: 'EUR' },
    ],
  },
  toText: (props) => {
    const shown = props.inputs.map(
      (input) => input.options?.find(({ value }) => value === input.value)?.label ?? formatInput(input.value, input),
    )
    return describeCalculation(props, shown, calculate(props))
  },
})
