import { isUnspaced } from '../../format/words'
import type { UserRecord } from '../ledger/userRecord'
import { bankWords } from '../payees/phrases'

const titles = new Set(
  bankWords(`mr mrs ms miss dr herr herrn frau mme mlle monsieur madame sr sra don dona dna sig dhr mevr mw hr pan pani
    mag ing shri smt sdr bpk ibu de da do dos del la van der den von bin binti cj`),
)
const leadsToName = new Set(bankWords('to from a an para vers naar till til ke'))
// Banks write Müller as MULLER or as MUELLER.
const nameWords = (name: string): string[] =>
  bankWords(name.replace(/(?:様|さま|님)$/, ''))
    .filter((word) => !titles.has(word) && !/\d/.test(word))
    .map((word) => word.replace(/(?<=.)([aou])e(?=.)/g, '$1'))

/** "Jane Doe", "DOE, JANE ANN" and "MRS J A DOE" are one person, and "John Doe" is another. */
function isSameName(one: string[], other: string[]): boolean {
  if (one.length < 2 || other.length < 2) return one.join('') === other.join('') && isUnspaced(one.join(''))
  const shared = one.filter((word) => (word.length > 2 || isUnspaced(word)) && other.includes(word))
  if (shared.length === 0) return false
  // The payee may go on with a note, but one who only ends in the name was given it as a reference.
  const isPart = (word: string): boolean => one.some((own) => own.startsWith(word))
  const start = other.findIndex(isPart)
  if (start > 1 && other.length > one.length + 1 && !leadsToName.has(other[start - 1] ?? '')) return false
  const found = other.slice(start, start + one.length)
  if (shared.length > 1 && found.length === one.length && found.every(isPart)) return true
  const rests = [one.filter((word) => !other.includes(word)), other.filter((word) => !one.includes(word))]
  const [short = '', long = ''] = rests.map((words) => words.join('')).sort((a, b) => a.length - b.length)
  if (!short) return long.length <= 2 || shared.length > 1
  return short.length <= 2 ? short[0] === long[0] : shared.length > 1 && long.startsWith(short)
}

const joiningWord = / (?:&|\+|\/|and|or|und|u\.|oder|et|ou|en\/of|e\/o|en|y|och|og|ja) /i

/** "Anna und Max Weber" are Anna Weber and Max Weber. */
function eachHolder(names: string): string[][] {
  const holders = names.split(joiningWord).map(nameWords)
  const surname = holders.at(-1)?.slice(1).at(-1) ?? holders[0]?.[0] ?? ''
  return holders.map((words) => (words.length === 1 && holders.length > 1 ? [...words, surname] : words))
}

// An American direct debit or deposit names the holder: "INDN:DOE,JANE CO ID:123".
const namedInRow = /\b(?:INDN|IND NAME): ?(\D{4,40}?) +(?:CO ID|TRN)\b/

/** Tells a row to or from the user's own name, by the `known` ones and by whom the rows of their wages name. */
export function ownNameFinder(known: string[], rows: UserRecord[]): (row: UserRecord) => boolean {
  const credits = rows.filter(({ direction }) => direction === 'in')
  const inRows = credits.flatMap(({ bankText = '' }) => namedInRow.exec(bankText)?.[1] ?? [])
  const names = [...new Set([...known, ...inRows])].flatMap(eachHolder)
  // "J Doe" fits anyone whose name opens with a J, so it counts only where the full name is not known.
  const hasInitial = (name: string[]): boolean => name.some((word) => /^[a-z]$/.test(word))
  const holders = names.filter(
    (name) => !hasInitial(name) || !names.some((full) => !hasInitial(full) && isSameName(full, name)),
  )
  const wages = new Map<string, string>()
  for (const { bank, bankText = '' } of credits)
    if (bank?.wording === 'income') wages.set(bankText.replace(/\d+/g, '0'), bank.payee)
  const besideEmployer = [...wages].map(([text, payer]) => {
    const employer = nameWords(payer)
    return nameWords(text).filter((word) => !employer.includes(word))
  })
  const isInWages = (name: string[]): boolean =>
    name.filter((word) => word.length > 2).length > 1 &&
    besideEmployer.some((words) => name.every((word) => words.includes(word)))

  if (holders.length + besideEmployer.length === 0) return () => false
  return ({ bank, bankText = '' }) => {
    const words = bank?.clue === 'unnamed' ? nameWords(bankText) : []
    if (holders.some((own) => own.filter((word) => word.length > 2 && words.includes(word)).length > 1)) return true
    return eachHolder(bank?.payee ?? '').some((name) => isInWages(name) || holders.some((own) => isSameName(own, name)))
  }
}
