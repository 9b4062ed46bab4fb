import type { ByCategory } from '../bankRow'
import { billsElsewhere } from './names/billsElsewhere'
import { billsInAmericas } from './names/billsInAmericas'
import { billsInEurope } from './names/billsInEurope'
import { coffee } from './names/coffee'
import { eatingOut } from './names/eatingOut'
import { education } from './names/education'
import { giving } from './names/giving'
import { groceries } from './names/groceries'
import { health } from './names/health'
import { housing } from './names/housing'
import { leisure } from './names/leisure'
import { shopping } from './names/shopping'
import { subscriptions } from './names/subscriptions'
import { transport } from './names/transport'
import { travel } from './names/travel'

/**
 * Firms and public bodies as banks spell them. "Amazon = amzn" gives other spellings. "Next?" is also an ordinary word,
 * a surname or a town, so it counts only as the whole name. So does "Egon@NOK", unless the account is in that currency.
 */
export const knownNames: ByCategory = {
  Groceries: groceries,
  'Eating out': eatingOut,
  Coffee: coffee,
  Transport: transport,
  Travel: travel,
  Housing: housing,
  Bills: [billsInEurope, billsInAmericas, billsElsewhere].join(),
  Subscriptions: subscriptions,
  Shopping: shopping,
  Health: health,
  Leisure: leisure,
  Education: education,
  Giving: giving,
}
