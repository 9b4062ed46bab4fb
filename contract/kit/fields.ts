import { type, type ArkErrors, type Out, type Type } from 'arktype'
import { isFields, mapItems, omit } from '../json'
import { limits } from '../limits'

/** Names the positions in a list of tuples: `[["Tea", 3]]` becomes `[{label: "Tea", value: 3}]`. */
export const nameTuples = (list: unknown, ...keys: string[]): unknown =>
  mapItems(list, (item) =>
    Array.isArray(item) && item.length === keys.length
      ? Object.fromEntries(keys.map((key, i) => [key, item[i]]))
      : item,
  )

/** A list for the shorthand, which leaves out an empty one. */
export const unlessEmpty = <Item>(items: Item[]): Item[] | undefined => (items.length > 0 ? items : undefined)

/** A tuple for the shorthand. An absent cell is left off its end, and is `null` before that. */
export const withoutAbsentEnd = (cells: unknown[]): unknown[] =>
  cells.slice(0, cells.findLastIndex((cell) => cell !== undefined) + 1).map((cell) => cell ?? null)

/** Text, where a number means the same thing. */
export const Cell = type('string | number').pipe((cell) => String(cell))

/** In a table of features, a model may write a cell as `true` or `false`. */
export const asTick = (cell: unknown): unknown => (typeof cell === 'boolean' ? (cell ? '✓' : '✗') : cell)

export const Words = Cell.narrow((text) => text.trim() !== '')

const plainNumber = /^-?(0|[1-9]\d{0,14})(\.\d+)?$/
/** "1.200" is twelve hundred in much of the world. */
const mayBeThousands = /^-?[1-9]\d{0,2}\.\d{3}$/

/** A number that may be written in quotes, as long as it has only one reading that the range allows. */
export function quotable(range: Type<number>): Type<(In: number | string) => Out<number>> {
  const isClear = (text: string): boolean =>
    plainNumber.test(text) && !(mayBeThousands.test(text) && range.allows(Number(text.replace('.', ''))))
  return type('number | string').pipe(
    (value) => (typeof value === 'string' && isClear(value) ? Number(value) : value),
    range,
  ) as never
}

/** Large enough for any real figure, and small enough that sums and scales stay finite. */
export const Figure = quotable(type('number').atLeast(-1e100).atMost(1e100))

/** A list whose items stand alone, so that one bad item costs only itself. */
export const validItems = <Item>(
  parse: (item: unknown) => Item | ArkErrors,
  most: number = limits.rows,
): Type<(In: unknown[]) => Out<Item[]>> =>
  type('unknown[]').pipe((items) =>
    items
      .slice(0, most)
      .map((item) => parse(item))
      .filter((item): item is Item => !(item instanceof type.errors)),
  ) as never

type Parser = (written: unknown) => unknown

/** Parses props whose `options` only change the look, so that a bad one costs only itself. */
export function withoutInvalid<Props>(
  options: Record<string, Parser>,
  parse: (written: unknown) => Props | ArkErrors,
): (written: unknown) => Props | ArkErrors {
  return (written) => {
    if (!isFields(written)) return parse(written)
    const invalid = Object.entries(options).filter(
      ([key, option]) => key in written && option(written[key]) instanceof type.errors,
    )
    return parse(omit(written, ...invalid.map(([key]) => key)))
  }
}
