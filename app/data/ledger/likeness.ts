import { dayNumber } from '@va/contract/day'
import { groupBy } from '@va/contract/lists'
import type { Hash } from './saltedHash'
import { bookingDays, clearingDays, firstNameWord } from './sameRow'
import { asBooked, directionOf, type UserRecord } from './userRecord'

// A pending row clears on another day, perhaps with a tip. A hash finds only what is equal, so a deleted row also
// leaves a likeness: a hash of its day, its payee's first word and its rough size, which can be tried in turn.

const sizeStep = 1.05
/** A third more, as for a tip. A hold that is further off, as a pump's or a deposit, was never the payment. */
const tipSteps = 6
const sizeOffsets = Array.from({ length: 2 * tipSteps + 1 }, (_, i) => i - tipSteps)

type Outline = { day: number; name: string; size: number; isPending: boolean; amount: number }

function outlineOf(record: UserRecord): Outline {
  const { date, amount = 1, currency, bank } = asBooked(record)
  return {
    day: dayNumber(date),
    name: `${directionOf(record)}/${currency}/${firstNameWord(record)}`,
    size: Math.floor(Math.log(amount) / Math.log(sizeStep)),
    isPending: !!bank?.isPending,
    amount,
  }
}

const markOf = (isPending: boolean): string => (isPending ? 'h' : 'p')
/** Rules out nearly all rows at little cost, and is too short to tell a day or a payee. */
const sieveOf = (hash: Hash, day: number, name: string, isPending: boolean): string =>
  markOf(isPending) + hash(String(day)).slice(0, 2) + hash(name).slice(0, 2)
const stemOf = (hash: Hash, { day, name, size, isPending }: Outline): string =>
  `${sieveOf(hash, day, name, isPending)}.${hash(`${day}/${name}/${size}`)}`
const amountOf = (hash: Hash, { day, name, amount }: Outline): string => hash(`${day}/${name}/=${amount}`).slice(0, 4)

/** Its last part tells twins apart. */
export function likenessOf(hash: Hash, row: UserRecord): string {
  const outline = outlineOf(row)
  return [stemOf(hash, outline), amountOf(hash, outline), hash(`${row.rowKey}/twin`).slice(0, 4)].join('.')
}

export const isLikeness = (id: string): boolean => id.includes('.')

/** A likeness that a row may be. A lower `cost` is likelier. */
export type Resemblance = { id: string; cost: number }

export type Likenesses = {
  /** Those left by this very row or a twin, or else by its hold of the same day and sum. */
  own: (row: UserRecord) => string[]
  /** Those of a payment's hold, or a hold's payment. `since` is the number of the file's first day. */
  inOtherState: (row: UserRecord, since: number) => Resemblance[]
}

export function readLikenesses(hash: Hash, ids: string[]): Likenesses {
  const byStem = groupBy(ids.filter(isLikeness), (id) => id.split('.', 2).join('.'))
  const sieves = new Set([...byStem.keys()].map((stem) => stem.split('.')[0]))
  const marks = new Set([...byStem.keys()].map((stem) => stem[0]))
  const hasAmount = (id: string, outline: Outline): boolean => id.split('.')[2] === amountOf(hash, outline)
  return {
    own(row) {
      const outline = outlineOf(row)
      return [outline.isPending, !outline.isPending]
        .flatMap((isPending) => byStem.get(stemOf(hash, { ...outline, isPending })) ?? [])
        .filter((id) => hasAmount(id, outline))
    },
    inOtherState(row, since) {
      if (!marks.has(markOf(!row.bank?.isPending))) return []
      const own = outlineOf(row)
      const [isPending, way] = [!own.isPending, own.isPending ? 1 : -1]
      const found: Resemblance[] = []
      for (let gap = 0; gap <= clearingDays; gap++) {
        const day = own.day + way * gap
        if (!sieves.has(sieveOf(hash, day, own.name, isPending))) continue
        for (const offset of sizeOffsets) {
          const other = { ...own, day, isPending, size: own.size + offset }
          for (const id of byStem.get(stemOf(hash, other)) ?? []) {
            const isEqual = hasAmount(id, other)
            // A hold before the file may have cleared before it too. An equal sum is then the next day's fare.
            const isShown = day >= since || (!isEqual && offset <= 0 && gap <= bookingDays)
            if (isShown && (isEqual || firstNameWord(row)))
              found.push({ id, cost: (isEqual ? 0 : 1 + Math.abs(offset)) * (clearingDays + 1) + gap })
          }
        }
      }
      return found
    },
  }
}
