import type { ArkErrors } from 'arktype'
import type { Fields } from '../json'
import type { Typeset } from '../markup/typeset'

/** All that app and relay know of a component type. Its shorthand is `{"<type>": head, ...rest}`. */
export type Definition<Props> = {
  /** For the prompt: when to choose this type, and what its options mean. */
  description: string
  /** For the prompt: shorthand to imitate. A test proves that each one is valid. */
  usage: Fields[]
  props: (written: unknown) => Props | ArkErrors
  /** For a part, where `props` demands more than the first items can give. */
  partProps?: (written: unknown) => NoInfer<Props> | ArkErrors
  /** Shorthand to long form. Anything unexpected passes through, for `props` to refuse. */
  expand: (head: unknown, rest: Fields) => Fields
  shorten: (props: NoInfer<Props>) => [head: unknown, rest?: Fields]
  /** Removes the values that the device or the relay fills in, and that a model therefore may not type. */
  unfilled?: (props: Fields) => Fields
  /** Keys, at any depth, whose strings never hold markup: code, formulas, addresses, path data. */
  literal?: string[]
  /** TeX for the relay to set, other than what stands between dollars in prose. */
  formulas?: (props: NoInfer<Props>) => string[]
  /** For edits: an item that heads those after it, as a day does in an agenda. */
  isHeading?: (item: unknown) => boolean
  /** For edits: how many of an item's cells the user reads, where the last is not words. */
  cellsRead?: (written: Fields) => number | undefined
  /** For edits: a cell as the user reads it, where the shorthand marks parts of it with braces. */
  withoutBraces?: (cell: string) => string
  /** For edits: the props that the user can overrule, in the shape of the state that does so. */
  defaults?: (props: NoInfer<Props>) => Fields
  example: NoInfer<Props>
  /** Its props come without markup. */
  toText: (props: NoInfer<Props>, typeset?: Typeset) => string
}

export const defineComponent = <Props>(definition: Definition<Props>): Definition<Props> => definition
