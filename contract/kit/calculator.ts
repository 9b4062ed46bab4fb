import { type } from 'arktype'
import { parseFormula } from '../formula'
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

const Parts = type({
  '+': 'delete',
  'title?': Cell,
  inputs: Input.array().atLeastLength(1).atMostLength(16),
  outputs: type({ ...named, formula: Cell })
    .array()
    .atLeastLength(1)
    .atMostLength(16),
})
type Parts = typeof Parts.infer

/**
 * Each output for these inputs, or nothing if a formula is bad, a name is used twice or outputs form a circle.
 * The main result is written first, so an output may use those after it as well as those before.
 */
export function calculate(
  { inputs, outputs }: Parts,
  entered = inputs.map(({ value }) => value),
): number[] | undefined {
  const values = new Map(inputs.map(({ name }, i) => [name, entered[i] ?? NaN]))
  for (let known = 0; known < values.size;) {
    known = values.size
    for (const { name, formula } of outputs) {
      const compute = values.has(name) ? undefined : parseFormula(formula, new Set(values.keys()))
      if (compute) values.set(name, compute(values))
    }
  }
  return values.size === inputs.length + outputs.length ? outputs.map(({ name }) => values.get(name) ?? NaN) : undefined
}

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
export function describeCalculation(props: Parts, shown: string[], results: number[] = []): string {
  return joinLines(
    props.title,
    ...props.outputs.map(({ label, unit }, i) => `${label}: ${formatResult(results[i] ?? NaN, unit)}`),
    ...props.inputs.map(({ label }, i) => `${label}: ${shown[i]}`),
  )
}

export const calculator = defineComponent({
  description:
    'For figures that the user may want to vary (bills, loans, conversions); it needs no run_code. Input: [name,label,value,unit], plus min,max,step for a slider; or choices (the default first). out: [name,label,formula,unit], main result first. Names are unique. Formulas use input and out names, + - * / ^ < == ?: min max round floor ceil abs sqrt exp ln. Guard a zero rate with ?:.',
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
  props: Parts.narrow((parts) => calculate(parts) !== undefined),
  expand: (inputs, { out, outputs = out, ...rest }) => ({
    ...rest,
    inputs: mapItems(inputs, toInput),
    outputs: mapItems(outputs, toOutput),
  }),
  shorten: ({ inputs, outputs, ...rest }) => [
    inputs.map(fromInput),
    { ...rest, out: outputs.map(({ name, label, formula, unit }) => withoutEmptyEnd([name, label, formula, unit])) },
  ],
  literal: ['formula'],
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
