import type { PropsOf } from '@va/contract/kit'
import { formatInput, type CalculatorInput } from '@va/contract/kit/calculator'
import type { DecimalMark } from '@va/contract/money'
import { labelKeys } from '@va/contract/screen/stored'
import { type } from 'arktype'
import { decimalMarkOf, readNumber } from '../../format/numbers'
import { indexOfKey } from '../viewState'

/** What the user gave an input: typed text, a slider's value, or the key of a choice. */
export type Entry = string | number

export const State = type({ 'entries?': 'Record<string, string | number>' })

/** A model names the inputs, and "constructor" is a possible name. */
export const entryOf = (entries: Record<string, Entry>, { name }: CalculatorInput): Entry | undefined =>
  Object.hasOwn(entries, name) ? entries[name] : undefined

export const chosenIndex = ({ options = [], value }: CalculatorInput, entry?: Entry): number =>
  indexOfKey(labelKeys(options), String(entry)) ?? options.findIndex((option) => option.value === value)

/** An input's value, which is NaN while its text is no number, and that value in words. */
export function readEntry(input: CalculatorInput, entry: Entry | undefined, mark: DecimalMark): [number, string] {
  const option = input.options?.[chosenIndex(input, entry)]
  if (option) return [option.value, option.label]
  const value = typeof entry === 'string' ? (readNumber(entry, mark) ?? NaN) : (entry ?? input.value)
  return [value, formatInput(value, input)]
}

/** Every input's value and its words, from a calculator's stored state. */
export function readInputs(
  { inputs }: PropsOf<'calculator'>,
  state: unknown,
  locale: string,
): { entered: number[]; shown: string[] } {
  const { entries = {} } = State.allows(state) ? state : {}
  const mark = decimalMarkOf(locale)
  const read = inputs.map((input) => readEntry(input, entryOf(entries, input), mark))
  return { entered: read.map(([value]) => value), shown: read.map(([, words]) => words) }
}

/** Without a step of its own, a slider moves by a power of ten that meets its start and both of its ends. */
export function stepOf({ value, min = 0, max = 0, step }: CalculatorInput): number {
  if (step) return step
  const coarsest = Math.max(0, Math.floor(Math.log10((max - min) / 40)))
  const sizes = Array.from({ length: 12 }, (_, i) => Number(`1e${coarsest - i}`))
  const meets = (size: number): boolean => [value, min, max].every((x) => Number((x / size).toPrecision(12)) % 1 === 0)
  return sizes.find(meets) ?? (max - min) / 100
}

export type SliderProps = {
  label: string
  value: number
  /** The value before the user moved it. */
  start: number
  /** The value with its unit, for a screen reader. */
  spoken: string
  min: number
  max: number
  step: number
  onChange: (value: number) => void
}
