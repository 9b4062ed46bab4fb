import type { Category } from './bankRow'
import { type Entry, findEntries, type Keyed, openingLength, openingLike } from './payeeIndex'
import { bankWords } from './phrases'

// Names and words that a bank has cut off, or has run into others.

const shortestCutOff = 10
const shortestCutWord = 7
const shortestGlued = 7

const isName = ({ entry }: Keyed): boolean => !!entry.name
const isSureName = ({ entry }: Keyed): boolean => entry.role === 'name' && !entry.alone
const isWord = ({ entry }: Keyed): boolean => !entry.name && !entry.home
const longer = (key: string): Keyed[] => openingLike(key).filter((it) => it.key !== key && it.key.startsWith(key))

/** An opening that two categories share tells nothing. */
function sharedCategory(found: Keyed[]): Category | undefined {
  const category = found[0]?.entry.category
  return found.every(({ entry }) => entry.category === category) ? category : undefined
}

const knownAs = (word: string): Entry | undefined =>
  findEntries([word]).find(({ meaning }) => meaning.role === 'name')?.meaning

/** The one name that a bank has cut off within a word, as in "HOLLAND & BARRE". */
export function completed(key: string): Entry | undefined {
  if (key.length < shortestCutOff) return undefined
  const [first, ...others] = openingLike(key).filter((it) => isName(it) && it.key.startsWith(key))
  if (!first || first.key === key || others.some((other) => !other.key.startsWith(first.key))) return undefined
  let spelled = ''
  return bankWords(first.entry.name ?? '').some((word) => (spelled += word) === key) ? undefined : first.entry
}

/** A known name that lacks only its last letter or two: "MERCADON". */
export const cutName = (key: string): Entry | undefined =>
  key.length > shortestCutWord
    ? longer(key).find((it) => isSureName(it) && it.key.length - key.length < 3)?.entry
    : undefined

/** A word that is known as it stands was not cut off. */
const wordThatOpens = (last: string): Category | undefined =>
  findEntries([last]).length > 0 ? undefined : sharedCategory(longer(last).filter(isWord))

/** What a name's last word hints at, where the bank has cut it off: "TIGERS CHILDCA". */
export function cutHint(name: string): Entry | undefined {
  const last = bankWords(name).slice(1).at(-1) ?? ''
  const category = last.length < shortestCutWord ? undefined : wordThatOpens(last)
  return category && { role: 'aside', category }
}

/** A long name that is run into the next word: "YOUTUBEGOOGLE". */
export function gluedHint(word: string): Entry | undefined {
  if (word.length <= shortestGlued) return undefined
  const isLong = ({ key, entry }: Keyed): boolean =>
    key.length >= (entry.category === 'Subscriptions' ? shortestGlued : 9)
  const found = openingLike(word).find(
    (it) => word !== it.key && word.startsWith(it.key) && isSureName(it) && isLong(it),
  )
  const { category, name } = found?.entry ?? {}
  return category && { role: 'hint', category, name: category === 'Subscriptions' ? name : undefined }
}

// "MYSINGTELAPP", "FLYSCOOT"
const aroundName = /^(?:my|mein|mijn|fly|www)(?=[a-z]{5})|(?:app|online|bill)$/g

/** A known name within that of its app or site. */
export function wrappedHint(word: string): Entry | undefined {
  const core = word.length > shortestGlued ? word.replace(aroundName, '') : word
  const category = core !== word && core.length >= openingLength ? knownAs(core)?.category : undefined
  return category && { role: 'hint', category }
}

/** The words of a text from its name on, up to a number, which the name may have been cut off to make room for. */
function upToNumber(text: string, name: string[]): string[] {
  const words = bankWords(text)
  const from = words.slice(Math.max(0, words.indexOf(name[0] ?? '')))
  const end = from.findIndex((word) => /\d/.test(word))
  return end < 0 ? from : from.slice(0, end)
}

function cutPhrase(words: string[]): Category | undefined {
  const key = words.join('')
  return words.length > 1 && key.length >= shortestCutWord ? sharedCategory(longer(key).filter(isSureName)) : undefined
}

function cutWord(words: string[]): Category | undefined {
  const last = words.slice(1).at(-1) ?? ''
  const isCut = last.length > openingLength && words.join('').length >= shortestCutOff
  return isCut ? wordThatOpens(last) : undefined
}

const opening = (word: string): Keyed[] =>
  openingLike(word).filter(
    (it) => word.length > it.key.length + 2 && word.startsWith(it.key) && it.key.length >= shortestGlued && isWord(it),
  )

/**
 * What a shop's name suggests from a little of a known name or word: "VIRGIN ACT4008", "ST ANDREWS VETERI" or
 * "PARRILLALODEJESUS". It is too little for a payee who may be a person.
 */
export function traceIn(text: string, name: string): Category | undefined {
  const words = bankWords(name)
  return (
    cutPhrase(words) ?? cutPhrase(upToNumber(text, words)) ?? cutWord(words) ?? sharedCategory(words.flatMap(opening))
  )
}
