import { accountNumber } from './accounts'
import { cellAt, isWords, type SheetRow } from './cells'
import { mostLabels } from './chooseColumns'
import { labelsParty, meaningsOf } from './vocabulary'

/** What the lines under a transaction add to it. `memo` lacks those that only give a date or a number. */
export type FurtherLines = { party?: string; account?: string; memo: string[] }

const searchedRows = 400
const iban = /^[A-Z]{2}\d\d[A-Z\d ]{10,38}$/

function split(line: string): { label: string; value: string } {
  const [, label = '', value = line] = /^([^:\d]{2,40}): *(.+)/.exec(line) ?? []
  return { label, value }
}

export function linesReader(rows: SheetRow[], title?: number): (lines: string[]) => FurtherLines {
  const continued = rows.slice(0, searchedRows).filter(({ lines }) => lines)
  const variety = (textOf: (row: SheetRow) => string): number =>
    new Set(continued.map((row) => textOf(row).replace(/\S*\d\S*/g, ''))).size
  // Where the titles are few, they say how the money moved, and the next line says to whom.
  const titles = variety((row) => cellAt(row, title))
  const isNameBelow = titles <= 2 * mostLabels && variety(({ lines }) => lines?.[0] ?? '') >= 2 * titles
  const labels = new Map<string, 'party' | 'memo' | 'other'>()

  function roleOf(label: string): string {
    const tells = (): boolean => !label || meaningsOf(label).some((each) => each === 'description' || each === 'note')
    if (!labels.has(label)) labels.set(label, labelsParty(label) ? 'party' : tells() ? 'memo' : 'other')
    return labels.get(label) ?? 'other'
  }
  return (lines) => {
    const parts = lines.map(split)
    const memo = parts.flatMap(({ label, value }) => (roleOf(label) === 'memo' ? value : []))
    const named = parts.find(({ label, value }) => roleOf(label) === 'party' && /\p{L}{2}/u.test(value))
    return {
      party: named?.value ?? (isNameBelow && memo[0] === lines[0] && isWords(memo[0] ?? '') ? memo[0] : undefined),
      account: accountNumber(parts.find(({ value }) => iban.test(value))?.value ?? ''),
      memo,
    }
  }
}
