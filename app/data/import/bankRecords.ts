import { limits } from '@va/contract/limits'
import { truncate } from '@va/contract/text'
import CRC32 from 'crc-32'
import { fold } from '../../format/words'
import { inSlices } from '../files/files'
import { withRules, type Rules } from '../ledger/rules'
import { categoryKey, type FromBank, type UserRecord } from '../ledger/userRecord'
import type { BankRow } from '../payees/bankRow'
import { loadPayees } from '../payees/payees'
import type { Sheet } from './sheet/sheet'
import type { Statement } from './statement'

/** A bank's way of saying that it has no category, or a code that we do not know. */
const noCategory =
  /^(\W*|\d+|general|other|others|misc|miscellaneous|none|n\/a|unknown|uncategori[sz]ed|unassigned|sonstiges?|unkategorisiert|autres?|divers|otros|varios|outros|altro|overige?|inne|diversos|varie|övrigt|annet|andet|muut?|ostatní|egyéb|diğer|sin categoría|sem categoria|non catégorisé|à catégoriser|ohne kategorie|bez kategorii|nezařazeno|okategoriserat|ukategorisere?t|기타|其他|その他|未分類)$/i
/** Some banks' "category" says only how the money moved. */
const wayOfPaying =
  /^(payments?|pos|purchases?|(debit |credit )?card( payments?)?|debit|credit|dep|deposit|withdrawal|direct debit|standing order|eftpos|bpay|chq|cheque|check|int|lastschrift|überweisung|kartenzahlung|prélèvements?|virements?|carte|recibos?|tarjetas?|transferencias?|transferências?|pagos?|pagamentos?|pagamenti|bonific[oi]|addebiti|dauerauftrag|incasso|betaalautomaat|overschrijving|ideal|kortköp|varekjøp|korttiosto|przelewy?|platba kartou)$/i

/** Shopping at one bank, and any payment by card at another. */
const purchases = /^(compras?|achats?|acquisti|einkäufe|aankopen|zakupy|nákupy)$/i

/** `isKept` names the file's categories that stay as written. The others become ours where they plainly mean the same. */
export async function createDescriber(isKept: (category: string) => boolean): Promise<(row: BankRow) => FromBank> {
  const { createRowDescriber, translateCategory } = await loadPayees()
  const describe = createRowDescriber()
  const read = new Map<string, string | undefined>()
  function statedAs(cell: string): string | undefined {
    if (read.has(cell)) return read.get(cell)
    const written =
      noCategory.test(cell) || (wayOfPaying.test(cell) && !isKept(cell))
        ? undefined
        : truncate(cell, limits.recordCategoryCharacters)
    read.set(cell, written && isKept(written) ? written : (translateCategory(cell) ?? written))
    return read.get(cell)
  }
  return (row) => {
    const { kind, payee, category, wording } = describe(row)
    const isOutdone = category && row.category && purchases.test(row.category) && !isKept(row.category)
    const stated = row.category && !isOutdone ? statedAs(row.category) : undefined
    // "Other" gives way to what the payee tells, but is still more than nothing.
    const vague = row.category && /^(general|other|misc)/i.test(row.category) && !stated ? row.category : undefined
    return {
      kind,
      payee: truncate(payee, limits.recordTitleCharacters).trim(),
      category: stated ?? category ?? vague,
      isStated: stated ? true : undefined,
      wording: wording ?? (category && row.direction === 'out' ? 'trader' : undefined),
    }
  }
}

/** The row that a stored record's bank text came from. */
export function bankRowOf({ bankText, title, direction = 'out' }: UserRecord, isCard: boolean): BankRow {
  const [text = '', ...rest] = (bankText ?? title).split(' · ')
  return { text, memo: rest.join(' '), direction, isCard }
}

/** With none of a bank's columns, a file is someone's own list, and its categories are their own words. */
const isHandKept = ({ known }: Sheet, { reading: { columns } }: Statement): boolean =>
  !known &&
  !(
    columns.balance ??
    columns.id ??
    columns.type ??
    columns.status ??
    columns.account ??
    columns.card ??
    columns.credit
  )

const namesTitles = /^(title|titel|titre|titulo|titolo|item|what|expense)$/
/** A bank writes in capitals, and a card processor puts a star. */
const isTyped = (text: string): boolean => text !== text.toUpperCase() && !text.includes('*')

type Making = { importId: string; now: string; rules: Rules; usedCategories: Set<string> }

/** A record for each of the statement's rows, in their order, and in no account yet. */
export async function bankRecords(
  sheet: Sheet,
  statement: Statement,
  { importId, now, rules, usedCategories }: Making,
): Promise<UserRecord[]> {
  const isOwnList = isHandKept(sheet, statement)
  const describe = await createDescriber((category) => isOwnList || usedCategories.has(categoryKey(category)))
  const layout = (
    CRC32.str(
      sheet.columns
        .map(({ heading }) => fold(heading))
        .filter(Boolean)
        .sort()
        .join(),
    ) >>> 0
  ).toString(36)
  const hasOwnTitles = isOwnList && namesTitles.test(fold(statement.reading.columns.title?.heading ?? ''))
  const made: UserRecord[] = []
  await inSlices(statement.rows, (row) => {
    const { source, date, amount, currency, note, type, category, account } = row
    const direction = row.direction === 'neutral' ? undefined : row.direction
    const bank: FromBank = Object.assign(
      describe({ text: row.payee, memo: note, type, category, direction: direction ?? 'out', isCard: account.isCard }),
      {
        layout,
        id: row.bankId?.slice(-100),
        balance: row.balance,
        counterparty: row.counterpartyAccount,
        isPending: row.isPending || undefined,
      },
    )
    if (!direction) bank.kind = 'transfer'
    const title = truncate(row.payee, limits.recordTitleCharacters)
    const record: UserRecord = {
      id: `${importId}-${source.number}`,
      kind: bank.kind,
      title,
      payee: undefined,
      category: undefined,
      amount,
      currency,
      date,
      direction,
      body: note && truncate(note, limits.recordBodyCharacters),
      bankText: truncate(row.text, limits.recordBodyCharacters) || undefined,
      bank,
      userSet: hasOwnTitles && isTyped(row.payee) && title !== bank.payee ? ['title'] : undefined,
      rowKey: row.fingerprint,
      accountId: undefined,
      createdAt: now,
      updatedAt: now,
    }
    made.push(withRules(record, rules))
  })
  return made
}
