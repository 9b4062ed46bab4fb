import type { StatementRow } from '../statement'
import { accountNumber } from './accounts'
import { cellAt, isWords, oneLine, wordsAt } from './cells'
import { describingColumns, mostLabels, partyColumn, type ChosenColumns } from './chooseColumns'
import type { Entry } from './entries'
import { linesReader } from './furtherLines'
import { means, type Column } from './profileColumns'
import type { Sheet } from './sheet'
import { namesPending, namesPlace, namesRecipient } from './vocabulary'

type Words = Pick<
  StatementRow,
  'payee' | 'note' | 'memo' | 'text' | 'type' | 'category' | 'subcategory' | 'counterpartyAccount' | 'isPending'
>

/** Gives what a row's cells say in words. */
export function wordsReader(
  sheet: Sheet,
  columns: ChosenColumns,
): (entry: Entry, direction: StatementRow['direction']) => Words {
  const describing = describingColumns(sheet.columns, columns)
  // Where no heading says which column names the payee, any of them may.
  const isTitleGuessed = columns.title?.meanings.length === 0
  const isTelling = (column: Column): boolean =>
    means(column, 'payee', 'description', 'note') ||
    /^code$/i.test(column.heading) ||
    (new Set(column.cells).size > mostLabels && !namesPlace(column.heading))
  const details = describing.filter(
    (column) => column !== columns.title && column !== columns.note && (isTitleGuessed || isTelling(column)),
  )
  const party = partyColumn(sheet.columns, columns)
  // What comes in has the holder as its recipient.
  const isRecipient = !!party && namesRecipient(party.heading) && !party.heading.includes('/')
  const postings = sheet.columns.find((column) => column.holds === 'dates' && means(column, 'postingDate'))
  const readLines = linesReader(sheet.rows, columns.title?.index)
  return ({ row, title }, direction) => {
    const cell = (role: keyof ChosenColumns): string => wordsAt(row, columns[role]?.index)
    const textOf = ({ index, holds }: Column): string => {
      const text = wordsAt(row, index)
      return holds === 'text' || holds === 'nothing' || isWords(text) ? text : ''
    }
    const note = cell('note')
    const category = oneLine(cell('category'))
    const type = cell('type')
    const texts = describing.map((column) => oneLine(textOf(column))).filter(Boolean)
    if (row.lines) texts.push(...row.lines.map(oneLine))
    const below = row.lines && readLines(row.lines)
    const named = oneLine(
      below?.party ||
        (direction === 'in' && cell('payer')) ||
        (direction === 'in' && isRecipient ? '' : wordsAt(row, party?.index)),
    )
    const payee = oneLine(named || title || note || texts[0] || category || type)
    const isUnposted = postings !== undefined && !/\d/.test(cellAt(row, postings.index))
    const ownNote = note && oneLine(note) !== payee ? note : undefined
    return {
      payee,
      note: ownNote,
      memo:
        details.length > 0 || below || (party && named)
          ? [(party ?? below) && named && title, ownNote, ...details.map(textOf), ...(below?.memo ?? [])]
              .filter((text) => text && text !== payee)
              .join(' | ')
          : ownNote,
      text: [payee, ...texts.filter((text, i) => text !== payee && texts.indexOf(text) === i)].join(' · '),
      type: type || undefined,
      category: category || undefined,
      subcategory: cell('subcategory') || undefined,
      counterpartyAccount: accountNumber(cell('counterparty')) ?? below?.account,
      isPending: isUnposted || namesPending(cell('status')) || /^pending ?[:*–-]/i.test(payee),
    }
  }
}
