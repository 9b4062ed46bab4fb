import { isUnspaced } from '../../format/words'
import { inSlices } from '../files/files'
import type { Category, TellingWords } from './bankRow'
import brands from './lists/brands/brands.json'
import { branchWords } from './lists/clutter'
import { knownNames } from './lists/knownNames'
import { streets, towns } from './lists/places'
import { tellingWords } from './lists/tellingWords'
import { misleading } from './lists/words/misleading'
import { addTo, bankWords, keyOf, labelled, longestOnly, type Match, phraseFinder } from './phrases'

/** What can tell a category, strongest first: "TESCO PETROL" is fuel, but "TESCO HOSPITAL" is a Tesco. */
const strengths = ['purpose', 'name', 'brand', 'trade', 'mention', 'hint', 'aside', 'opening'] as const
type Evidence = (typeof strengths)[number]
export type Payee = { name: string; category?: Category; evidence?: Evidence }

/** Whether more than a stray word tells what was paid for. */
export const isTrader = ({ evidence }: Payee): boolean =>
  !!evidence && strengths.indexOf(evidence) < strengths.indexOf('hint')

export const isTentative = ({ evidence }: Payee): boolean => evidence === 'aside' || evidence === 'opening'

type Entry = {
  role: Evidence | 'branch' | 'street' | 'misleading'
  category?: Category
  name?: string
  alone?: boolean
}

/** Shorter names turn up by chance, in references and in other names. */
const distinctiveLength = 6
const shortestHint = 4
// "盒马" or "ファミマ", but not "イオン", which is also part of "ライオン".
const distinctiveInAsia = /[一-鿿]{2}|[ァ-ヺ가-힣]{4}/
const shortestCutOff = 10
export const highStreet = new Set<Category | undefined>(['Groceries', 'Shopping', 'Transport'])

const shortestCutWord = 7

const { add, find: findEntries } = phraseFinder<Entry>()
const longNames = new Map<string, { key: string; entry: Entry }[]>()
const gluedNames = new Map<string, { key: string; entry: Entry }[]>()
/** The openings of long telling words. One that two categories share tells nothing. */
const cutWords = new Map<string, Category | undefined>()

function addName(text: string, entry: Entry): string {
  const key = add(text, entry)
  if (key.length > shortestCutOff) addTo(longNames, key.slice(0, shortestCutOff), { key, entry })
  return key
}

function addKnownName([line, category]: [string, Category]): void {
  const spellings = line.split(' = ')
  const name = spellings[0]?.replace('?', '')
  for (const text of spellings) {
    const entry: Entry = { role: 'name', category, name, alone: text.endsWith('?') }
    const key = addName(text, entry)
    if (entry.alone || !/^[a-z]{7,}$/.test(key)) continue
    // A long name also comes with an s, without its vowels, as "BRGHTWHL", or run into the next word, as "YOUTUBEGOOGLE".
    if (!key.endsWith('s')) add(`${key}s`, entry)
    const squeezed = key.replace(/(?!^)[aeiou]/g, '')
    if (squeezed.length >= 7) add(squeezed, entry)
    if (key.length >= 9 || category === 'Subscriptions') addTo(gluedNames, key.slice(0, 7), { key, entry })
  }
}

function gluedHint(word: string): Entry | undefined {
  const found = gluedNames.get(word.slice(0, 7))?.find(({ key }) => word !== key && word.startsWith(key))
  const { category, name } = found?.entry ?? {}
  return category && { role: 'hint', category, name: category === 'Subscriptions' ? name : undefined }
}

// "MYSINGTELAPP", "FLYSCOOT"
const aroundName = /^(?:my|mein|mijn|fly|www)(?=[a-z]{5})|(?:app|online|bill)$/g

/** A known name within that of its app or site. */
function wrappedHint(word: string): Entry | undefined {
  const core = word.length > 7 ? word.replace(aroundName, '') : word
  const category = core !== word && core.length > shortestHint ? knownAs(core)?.category : undefined
  return category && { role: 'hint', category }
}

/** A short chain that opens the text, run into its branch's number: "ENI29026 PARMA". */
function numberedChain(word = ''): Entry | undefined {
  const chain = /^[a-z]{3}000+$/.test(word) ? knownAs(word.slice(0, 3)) : undefined
  return chain && highStreet.has(chain.category) ? { ...chain, role: 'opening' } : undefined
}

const knownAs = (word: string): Entry | undefined =>
  findEntries([word]).find(({ meaning }) => meaning.role === 'name')?.meaning

/** Nobody has sifted the brands for ordinary words and surnames, so a short one counts only as the whole name. */
function addBrand(name: string, category: Category): void {
  const alone = name.length < (name.includes(' ') ? 8 : 10) && (name.length < 3 || !isUnspaced(name))
  addName(name, { role: 'brand', category, name, alone })
}

function addTellingWord(phrase: string, role: Evidence, category: Category): void {
  const word = add(phrase, { role, category })
  if (role === 'hint' || phrase.includes(' ')) return
  for (let length = shortestCutWord; length < word.length; length++) {
    const opening = word.slice(0, length)
    cutWords.set(opening, cutWords.has(opening) && cutWords.get(opening) !== category ? undefined : category)
  }
}

/** Must be over before a payee is recognised. It takes several frames, and so pauses between them. */
export async function indexPayees(): Promise<void> {
  await inSlices(labelled(knownNames), addKnownName)
  for (const [category, names] of Object.entries(brands.names) as [Category, string[]][])
    await inSlices(names, (name) => addBrand(name, category))
  for (const [category, words] of Object.entries(tellingWords) as [Category, TellingWords][])
    await inSlices(labelled(words), ([phrase, role]) => addTellingWord(phrase, role, category))
  const context = labelled({ branch: `${branchWords},${towns}`, street: streets, misleading })
  await inSlices(context, ([phrase, role]) => add(phrase, { role }))
}

/** The one name that a bank has cut off within a word, as in "HOLLAND & BARRE". */
function completed(key: string): Entry | undefined {
  const [first, ...others] = longNames.get(key.slice(0, shortestCutOff))?.filter((it) => it.key.startsWith(key)) ?? []
  if (!first || others.some((other) => !other.key.startsWith(first.key))) return undefined
  let opening = ''
  return bankWords(first.entry.name ?? '').some((word) => (opening += word) === key) ? undefined : first.entry
}

/** What a name's last word hints at, where the bank has cut it off: "TIGERS CHILDCA". */
function cutHint(name: string): Entry | undefined {
  const category = cutWords.get(bankWords(name).slice(1).at(-1) ?? '')
  return category && { role: 'hint', category }
}

/** A known name that lacks only its last letter or two: "MERCADON". */
function cutName(key: string): Entry | undefined {
  const isCut = (it: { key: string }): boolean =>
    key.length > 7 && it.key.length - key.length < 3 && it.key.startsWith(key)
  return gluedNames.get(key.slice(0, 7))?.find(isCut)?.entry
}

/** Who was paid and for what, from all that the bank wrote and the name in it. A doubtful match gives none. */
export function recognisePayee(text: string, cleaned: string): Payee {
  const key = keyOf(cleaned)
  const words = bankWords(text)
  const letters = words.join('')
  const nameStart = letters.indexOf(key)
  const nameEnd = nameStart + key.length
  const matches = findEntries(words)
  const trade = matches.find(({ meaning, end }) => meaning.role === 'trade' && end === nameEnd)
  const follows = (role: Entry['role'], end: number): boolean =>
    matches.some(({ meaning, start }) => meaning.role === role && start === end)

  const credible = matches.flatMap((match): Match<Entry>[] => {
    const { meaning, start, end } = match
    // What stands before the name is the bank's own wording, as in "MOBILE TFR".
    if (meaning.role === 'hint' && meaning.category === 'Bills' && end <= nameStart) return []
    if (!meaning.name) return meaning.role === 'branch' || follows('street', end) ? [] : [match]
    // The "Shell Beach Cafe" is no Shell, and "IKEA Restaurant" sells no furniture.
    const isOtherTrade = trade && trade.start >= end && trade.meaning.category !== meaning.category
    if (isOtherTrade && highStreet.has(meaning.category)) return []
    const opensName = start <= nameStart && end > nameStart
    const isWholeName =
      end >= nameEnd || follows('branch', end) || (meaning.role === 'name' && trade?.start === end && !isOtherTrade)
    if (opensName && (!meaning.alone || isWholeName)) return [match]
    const mayOpen = meaning.role === 'name' && end - start > 2
    if (opensName) return mayOpen ? [{ ...match, meaning: { role: 'opening', category: meaning.category } }] : []
    const isBranch =
      meaning.role === 'name' && highStreet.has(meaning.category) && end - start > 2 && letters.startsWith('000', end)
    if (meaning.alone && !isBranch) return []
    const isDistinctive = end - start >= distinctiveLength || distinctiveInAsia.test(letters.slice(start, end))
    if (!isDistinctive && !isBranch && end - start < shortestHint) return []
    const role = isDistinctive && !meaning.alone && meaning.role === 'name' ? 'mention' : 'aside'
    // A subscription is found by its payee, so it goes by its name whatever the bank puts first.
    const name = role === 'mention' && meaning.category === 'Subscriptions' ? meaning.name : undefined
    return [{ ...match, meaning: { role, category: meaning.category, name } }]
  })

  const entries = [...longestOnly(credible).map(({ meaning }) => meaning), completed(key)]
  if (!entries.some((entry) => entry?.category)) {
    const glued = words.map((word) => gluedHint(word) ?? wrappedHint(word))
    entries.push(cutName(key), cutHint(cleaned), ...glued, numberedChain(words[0]))
  }
  // A shop's subscription is named further on: "AMAZON EU … AMZNPrime".
  const service = entries.find((entry) => entry?.role === 'mention' && entry.name)
  if (service?.name && service.name.startsWith(entries[0]?.name ?? '\0'))
    return { name: service.name, category: service.category, evidence: 'name' }
  for (const evidence of strengths) {
    const entry = entries.find((candidate) => candidate?.role === evidence)
    if (!entry) continue
    // "Tesco Petrol" is kept apart from "Tesco", or a rule for the one would take in the other.
    const known = entries.find((other) => other?.name && other.category === entry.category)
    const name = entry.name ?? known?.name ?? cleaned
    return { name, category: entry.category, evidence }
  }
  return { name: cleaned }
}
