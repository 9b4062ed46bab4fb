import { limits } from '@va/contract/limits'
import { truncate } from '@va/contract/text'
import CRC32 from 'crc-32'
import { categoryKey, fold } from '../../format/words'
import { inSlices } from '../files/files'
import { withRules, type Rules } from '../ledger/rules'
import type { FromBank, UserRecord } from '../ledger/userRecord'
import type { BankRow, Category } from '../payees/bankRow'
import { loadPayees } from '../payees/payees'
import type { Sheet } from './sheet/sheet'
import type { Statement } from './statement'

/** A bank's way of saying that it has no category, or a code that we do not know. */
const noCategory =
  /^([^\p{L}]*|general|none|n\/a|unknown|unassigned|pending|nezařazen.|기타|其他|その他|未分類|прочее|другое|інше|λοιπά|lainnya)$|^(others?|misc\w*|sonstige\w?|autres?|divers\w*|otr[oa]s?|varios|vari|outr[oa]s|altr[oe]|overige?|inne|varie|övrigt|annet|andet|muut?|ostatn.|egyéb|diğer|altele|ostalo)( |$)|[ck]at[eé]g[oó]r|class?ifi/iu
/** Some banks' "category" says only how the money moved. */
const wayOfPaying =
  /^(payments? (and|&) credits|payment\/credit|payments?|refunds?|remboursements?|erstattung(en)?|devoluciones|rimborsi|(outgoing|external) transfers?|para transferi|(bank |money )?transfers?|überweisungen|virements? émis|overboekingen|överföring(ar)?|переводы|перекази|pos|purchases?|(debit |credit )?card( payments?)?|debit|credit|dep|deposit|withdrawal|direct debit|standing order|eftpos|bpay|chq|cheque|check|int|lastschrift|überweisung|kartenzahlung|prélèvements?|virements?|carte|recibos?|tarjetas?|transferencias?|transferências?|pagos?|pagamentos?|pagamenti|bonific[oi]|addebiti|dauerauftrag|incasso|betaalautomaat|overschrijving|ideal|kortköp|varekjøp|korttiosto|przelewy?|platba kartou)( (in |e?nviad|e?mitid|re[cç]|sent|out|wychodz|[ée]mis)\S*)?$/i

const isVague = (category: string): boolean => /^(general|other|misc)/i.test(category)

/**
 * `isKept` names the file's categories that stay as written. The others become ours where they plainly mean the same.
 * In someone's own list, even "Other" was their choice.
 */
export async function createDescriber(
  isKept: (category: string) => boolean,
  isOwnList = false,
): Promise<(row: BankRow) => FromBank> {
  const { createRowDescriber, translateCategory } = await loadPayees()
  const describe = createRowDescriber()
  const read = new Map<string, string | undefined>()
  function statedAs({ category: cell = '', subcategory = '' }: BankRow, listed?: Category): string | undefined {
    const key = `${cell}\0${subcategory}\0${listed}`
    if (read.has(key)) return read.get(key)
    const written =
      (noCategory.test(cell) && !(isOwnList && isVague(cell))) || (wayOfPaying.test(cell) && !isKept(cell))
        ? undefined
        : truncate(cell, limits.recordCategoryCharacters)
    const ours = translateCategory(subcategory, listed) ?? translateCategory(cell, listed)
    read.set(key, written && isKept(written) ? written : (ours ?? written))
    return read.get(key)
  }
  return (row) => {
    const { kind, payee, category, wording, clue, isTentative } = describe(row)
    const stated = (row.category ?? row.subcategory) ? statedAs(row, category) : undefined
    // A bank's "Other" gives way to what the payee tells. Unless the user has one too, it would only hide rows from review.
    const vague = row.category && isVague(row.category) && isKept(row.category)
    const isBroad =
      stated && (!category || isTentative) && stated !== 'Housing' && statedAs(row, 'Housing') === 'Housing'
    return {
      kind,
      payee: truncate(payee, limits.recordTitleCharacters).trim(),
      category: stated ?? category ?? (vague ? row.category : undefined),
      isStated: stated ? true : undefined,
      isTentative: isBroad || (isTentative && !stated) || undefined,
      wording: wording ?? (category && !isTentative && row.direction === 'out' ? 'trader' : undefined),
      clue,
    }
  }
}

/** The row that a stored record's bank text came from. */
export function bankRowOf({ bankText, title, direction = 'out', currency }: UserRecord, isCard: boolean): BankRow {
  const [text = '', ...rest] = (bankText ?? title).split(' · ')
  return { text, memo: rest.join(' '), direction, isCard, currency }
}

/** A bank writes in capitals, and a card processor puts a star. */
const isTyped = (text: string): boolean => text !== text.toUpperCase() && !text.includes('*')
const isPrinted = (text: string): boolean => /[A-Z]{4}|\d{4}|\*/.test(text)
const sampledRows = 200
const mostOwnColumns = 6

/** With none of a bank's columns or ways of writing, a file is someone's own list, and its categories their own words. */
function isHandKept({ known, columns: all }: Sheet, { reading: { columns }, accounts, rows }: Statement): boolean {
  const { balance, id, type, status, account, card, credit } = columns
  if (known ?? balance ?? id ?? type ?? status ?? account ?? card ?? credit ?? accounts[0]?.number) return false
  const sample = rows.slice(0, sampledRows)
  if (all.length > mostOwnColumns && sample.some(({ direction }) => direction === 'in')) return false
  return sample.filter(({ payee }) => isPrinted(payee)).length <= Math.max(5, sample.length / 3)
}

const namesTitles = /^(title|titel|titre|titulo|titolo|item|what|expense)$/

type Making = { importId: string; now: string; rules: Rules; usedCategories: Set<string> }

/** A record for each of the statement's rows, in their order, and in no account yet. */
export async function bankRecords(
  sheet: Sheet,
  statement: Statement,
  { importId, now, rules, usedCategories }: Making,
): Promise<UserRecord[]> {
  const isOwnList = isHandKept(sheet, statement)
  const describe = await createDescriber(
    (category) => isOwnList || usedCategories.has(categoryKey(category)),
    isOwnList,
  )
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
    const { source, date, amount, currency, note, memo, type, category, subcategory, account } = row
    const direction = row.direction === 'neutral' ? undefined : row.direction
    const bank: FromBank = Object.assign(
      describe({
        text: row.payee,
        memo,
        type,
        category,
        subcategory,
        direction: direction ?? 'out',
        isCard: account.isCard,
        currency,
      }),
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
      id: `${importId}-${source.number}${source.isFee ? '-fee' : ''}`,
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
