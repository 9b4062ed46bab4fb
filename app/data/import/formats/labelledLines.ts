import { meaningsOf } from '../sheet/vocabulary'

const labelled = /^\s*(\p{L}[\p{L} ]{1,30}):\s(.*)/u
const sampleCharacters = 4096

/** The labels of a text that gives each transaction as lines of `Date: …` and `Amount: …`, from the date on. */
export function findLabels(text: string): string[] | undefined {
  const lines = text.slice(0, sampleCharacters).split('\n')
  const all = lines.filter((line) => line.trim()).map((line) => labelled.exec(line)?.[1] ?? '')
  const date = all.find((label) => meaningsOf(label).includes('date') && all.indexOf(label) < all.lastIndexOf(label))
  if (!date) return undefined
  const start = all.indexOf(date)
  const labels = all.slice(start, all.indexOf(date, start + 1))
  return !labels.includes('') && labels.some((label) => meaningsOf(label).includes('amount')) ? labels : undefined
}

/** Such a text as a table, under the lines that stand above its first transaction. */
export function* readLabelledLines(text: string, labels: string[]): Generator<string[]> {
  let row: string[] | undefined
  for (const [line] of text.matchAll(/.+/g)) {
    const [, label = '', value = ''] = labelled.exec(line) ?? []
    const place = labels.indexOf(label)
    if (place === 0) {
      yield row ?? labels
      row = labels.map(() => '')
    }
    if (!row) yield [line]
    else if (place >= 0) row[place] = value
  }
  if (row) yield row
}
