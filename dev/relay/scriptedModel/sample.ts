import type { Day } from '@va/contract/day'
import type { Fields } from '@va/contract/json'

/** A question and its model-written reply, in the shorthand that a real model writes. */
export type Sample = {
  question: string
  /** Called first, through the relay's real tool loop. */
  tool?: { name: string; arguments: Fields }
  title: string
  ui: (today: Day) => Fields[]
}
