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

export const knownAs = (word: string): Entry | undefined =>
  findEntries([word]).find(({ meaning }) => meaning.role === 'name')?.meaning

/** The one name that a bank has cut off within a word, as in "HOLLAND & BARRE". */
export function completed(key: string): Entry | undefined {
  if (key.length < shortestCutOff) return undefined
  const [first, ...others] = openingLike(key).filter((it) => isName(it) && it.key.startsWith(key))
  if (!first || first.key === key || others.some((other) => !other.key.startsWith(first.key))) return undefined
  let opening = ''
  return bankWords(first.entry.name ?? '').some((word) => (opening += word) === key) ? undefined : first.entry
}

/** A known name that lacks only its last letter or two: "MERCADON". */
export const cutName = (key: string): Entry | undefined =>
  key.length > shortestCutWord
    ? longer(key).find((it) => isSureName(it) && it.key.length - key.length < 3)?.entry
    : undefined

/** What a name's last word hints at, where the bank has cut it off: "TIGERS CHILDCA". */
export function cutHint(name: string): Entry | undefined {
  const last = bankWords(name).slice(1).at(-1) ?? ''
  const category = last.length < shortestCutWord ? undefined : sharedCategory(longer(last).filter(isWord))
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

/**
 * What a shop's name suggests from a little of a known name or word: "VIRGIN ACT", "ST ANDREWS PRESB" or
 * "PARRILLALODEJESUS". It is too little for a payee who may be a person.
 */
export function traceIn(name: string): Category | undefined {
  const words = bankWords(name)
  const [key, last = ''] = [words.join(''), words.at(-1)]
  const isCut = key.length >= shortestCutOff
  const isGlued = (word: string) => (it: Keyed) =>
    it.key.length >= shortestGlued && word.length > it.key.length + 2 && word.startsWith(it.key) && isWord(it)
  return (
    (words.length > 1 && key.length >= shortestCutWord ? sharedCategory(longer(key).filter(isSureName)) : undefined) ??
    (isCut && words.length > 1 && last.length >= openingLength
      ? sharedCategory(longer(last).filter(isWord))
      : undefined) ??
    sharedCategory(words.flatMap((word) => openingLike(word).filter(isGlued(word))))
  )
}
