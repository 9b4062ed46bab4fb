import { shareOf, tally } from '../tally'
import { isNonZero } from './cells'
import { currenciesOf, currencyMarkIn } from './currencySigns'
import { balanceSteps, means, type Column } from './profileColumns'

const holdsCurrencies = ({ holds, cells }: Column): boolean =>
  holds === 'text' && shareOf(cells, (cell) => currenciesOf(cell).length) > 0.9

const usualCurrency = ({ cells }: Column): string => tally(cells)[0]?.[0] ?? ''

/** Where every row names the shop's currency, the commonest is likely the account's. */
export const likelyCurrencies = (all: Column[]): string[] =>
  all
    .filter((column) => means(column, 'foreign') && holdsCurrencies(column))
    .flatMap((column) => currenciesOf(usualCurrency(column)).slice(0, 1))

/**
 * A card may list each amount twice: as the shop charged it, and as it was billed. The two are equal but for the rows
 * in another currency. Whatever their headings, this marks the shop's amount and its currency as foreign.
 */
export function markForeignColumns(all: Column[]): void {
  const currencies = all.filter(holdsCurrencies)
  const varying = currencies.find(({ cells }) => new Set(cells).size > 1)
  if (!varying) return
  const amounts = all.filter((column) => column.holds === 'figures' && shareOf(column.figures, isNonZero) > 0.9)

  function areTwins(one: Column, other: Column): boolean {
    const isEqual = (row: number): boolean => Math.abs(one.values[row] ?? 0) === Math.abs(other.values[row] ?? 1)
    const cells = varying?.cells ?? []
    const home = cells.find((_, row) => isEqual(row))
    return home !== undefined && cells.every((cell, row) => isEqual(row) === (cell === home))
  }
  function billedLikeness(column: Column): number {
    const next = all[column.index + 1]
    const proofs = all.map((balance) =>
      means(balance, 'balance') ? shareOf(balanceSteps(balance.values, [column.values]), Boolean) : 0,
    )
    return (
      1000 * Math.max(...proofs) +
      (currencyMarkIn(column.heading) || means(column, 'account') ? 3 : 0) +
      (next && next !== varying && currencies.includes(next) ? 2 : 0) -
      (next === varying ? 1 : 0) -
      (means(column, 'currency') ? 1 : 0) -
      (means(column, 'foreign') ? 4 : 0)
    )
  }

  // The shop's amount may be given only where it differs, right after its currency and before the billed one.
  const [before, after] = [all[varying.index - 1], all[varying.index + 1]]
  const home = usualCurrency(varying)
  const isSparse =
    after?.holds === 'figures' && varying.cells.every((cell, row) => isNonZero(after.figures[row]) === (cell !== home))
  if (isSparse && !amounts.some((amount) => amount === before) && !means(after, 'fee', 'extra'))
    for (const column of [after, varying]) column.meanings.push('foreign')

  for (const charged of amounts) {
    const isOutdone = amounts.some(
      (other) => areTwins(charged, other) && billedLikeness(other) > billedLikeness(charged),
    )
    if (isOutdone) for (const column of [charged, varying]) column.meanings.push('foreign')
  }
}
