import { builtInCategories } from '@va/contract/payees'
import type { FromBank, UserRecord } from '../ledger/userRecord'
import { isRound } from './rhythm'

// What a row's words have left for patterns to decide.

export const hasClue = ({ bank }: UserRecord, ...clues: FromBank['clue'][]): boolean => clues.includes(bank?.clue)
export const looksSaved = (row: UserRecord): boolean =>
  isRound(row) && hasClue(row, 'fund', 'goal', 'account', 'bank', 'card')

// Banks file a card's repayment under Bills too.
const spentOn = new Set<string | undefined>(builtInCategories.filter((name) => name !== 'Bills'))

/** Neither its words nor its other side have said what it is. */
export const isOpen = ({ bank }: UserRecord): boolean =>
  bank?.relatedAs !== 'transfer' &&
  (bank?.isTentative ?? !spentOn.has(bank?.category)) &&
  (bank?.wording ?? 'possibleTransfer') === 'possibleTransfer'
