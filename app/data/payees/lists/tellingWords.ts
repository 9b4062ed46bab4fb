import type { Category, TellingWords } from '../bankRow'
import { phrasesIn } from '../phrases'
import { councils } from './places'
import { bills } from './words/bills'
import { coffee } from './words/coffee'
import { eatingOut } from './words/eatingOut'
import { education } from './words/education'
import { giving } from './words/giving'
import { groceries } from './words/groceries'
import { health } from './words/health'
import { housing } from './words/housing'
import { leisure } from './words/leisure'
import { shopping } from './words/shopping'
import { subscriptions } from './words/subscriptions'
import { transport } from './words/transport'
import { travel } from './words/travel'

// "LEEDS CC" is a city council, and no credit card.
const councilsInShort = phrasesIn(councils).flatMap((place) => [`${place} cc`, `${place} mc`])

/** Everyday words in many languages, as `phraseFinder` reads them. */
export const tellingWords: Partial<Record<Category, TellingWords>> = {
  Groceries: groceries,
  'Eating out': eatingOut,
  Coffee: coffee,
  Transport: transport,
  Travel: travel,
  Housing: housing,
  Bills: { ...bills, trade: [bills.trade, ...councilsInShort].join() },
  Subscriptions: subscriptions,
  Shopping: shopping,
  Health: health,
  Leisure: leisure,
  Education: education,
  Giving: giving,
}
