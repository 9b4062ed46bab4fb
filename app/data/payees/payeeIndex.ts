import { isUnspaced } from '../../format/words'
import { inSlices } from '../files/files'
import type { Category, TellingWords } from './bankRow'
import brands from './lists/brands/brands.json'
import { branchWords } from './lists/clutter'
import { knownNames } from './lists/knownNames'
import { streets, towns } from './lists/places'
import { tellingWords } from './lists/tellingWords'
import { misleading } from './lists/words/misleading'
import { addTo, phraseFinder, phrasesIn } from './phrases'

// The lists of names and words, made quick to search.

/** What can tell a category, strongest first: "TESCO PETROL" is fuel, but "TESCO HOSPITAL" is a Tesco. */
export const strengths = ['purpose', 'name', 'brand', 'trade', 'mention', 'local', 'hint', 'aside', 'opening'] as const
export type Evidence = (typeof strengths)[number]

export type Entry = {
  role: Evidence | 'faint' | 'branch' | 'street' | 'misleading'
  category?: Category
  name?: string
  /** It is also an ordinary word or somebody else's name. */
  alone?: boolean
  /** The currencies of the countries where it has this meaning, if not all. */
  home?: string
}
export type Keyed = { key: string; entry: Entry }

const telling = phraseFinder<Entry>()
/** These are kept apart, so that they hide no other match. */
const faint = phraseFinder<Entry>()
export const findEntries = telling.find
export const findFaint = faint.find

export const openingLength = 5
const byOpening = new Map<string, Keyed[]>()

/** The longer names and single words that open with the same few letters as `key`. */
export const openingLike = (key: string): Keyed[] => byOpening.get(key.slice(0, openingLength)) ?? []

export const isAtHome = ({ home }: Entry, currency?: string): boolean => !!currency && !!home?.includes(currency)

function add(phrase: string, entry: Entry): string {
  const key = telling.add(phrase, entry)
  const isCutOrGlued = key.length > openingLength && (entry.name ?? !phrase.includes(' '))
  if (isCutOrGlued) addTo(byOpening, key.slice(0, openingLength), { key, entry })
  return key
}

/** "Egon@NOK" without its currencies. */
function bare(phrase: string): string {
  const at = phrase.indexOf('@')
  return at < 0 ? phrase : phrase.slice(0, at)
}
const homeOf = (phrase: string): string | undefined => phrase.slice(bare(phrase).length) || undefined

const vowelsWithin = /\B[aeiou]/g
const shortestSqueezed = 7

function addKnownName(line: string, category: Category): void {
  const spellings = line.split(' = ')
  const name = bare(spellings[0] ?? '').replace('?', '')
  for (const text of spellings) {
    const home = homeOf(text)
    const entry: Entry = { role: 'name', category, name, alone: !!home || text.endsWith('?'), home }
    const key = add(bare(text), entry)
    if (entry.alone || key.length < shortestSqueezed) continue
    // A long name also comes with an s, or without its vowels, as "BRGHTWHL".
    if (!key.endsWith('s')) telling.addKey(`${key}s`, entry)
    const squeezed = key.length > shortestSqueezed ? key.replace(vowelsWithin, '') : key
    if (squeezed !== key && squeezed.length >= shortestSqueezed) telling.addKey(squeezed, entry)
  }
}

/** Nobody has sifted the brands for ordinary words and surnames, so a short one counts only as the whole name. */
function addBrand(name: string, category: Category): void {
  const alone = name.length < (name.includes(' ') ? 8 : 10) && (name.length < 3 || !isUnspaced(name))
  const entry: Entry = { role: 'brand', category, name, alone }
  if (alone) telling.add(name, entry)
  else add(name, entry)
}

function addWord(phrase: string, entry: Entry): void {
  const { role } = entry
  const take = role === 'faint' ? faint.add : role === 'purpose' || role === 'trade' ? add : telling.add
  if (phrase.includes('@')) take(bare(phrase), { ...entry, home: homeOf(phrase) })
  else take(phrase, entry)
}

const entriesOf = Object.entries as <Key extends string, Value>(lists: Partial<Record<Key, Value>>) => [Key, Value][]

function* wordSteps(list: string, entry: Entry): Generator<() => void> {
  for (const phrase of phrasesIn(list)) yield () => addWord(phrase, entry)
}

/** One run of steps, since many a list is too short to earn a pause by itself. */
function* indexSteps(): Generator<() => void> {
  for (const [category, list] of entriesOf(knownNames))
    for (const line of phrasesIn(list)) yield () => addKnownName(line, category)
  for (const [category, names] of entriesOf<Category, string[]>(brands.names))
    for (const name of names) yield () => addBrand(name, category)
  for (const [category, words] of entriesOf(tellingWords))
    for (const [role, list] of entriesOf<keyof TellingWords, string>(words)) yield* wordSteps(list, { role, category })
  for (const [role, list] of entriesOf({ branch: `${branchWords},${towns}`, street: streets, misleading }))
    yield* wordSteps(list, { role })
}

/** Must be over before a payee is recognised. It takes several frames, and so pauses between them. */
export const indexPayees = (): Promise<void> => inSlices(indexSteps(), (step) => step())
