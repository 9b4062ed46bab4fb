import { isUnspaced } from '../../format/words'
import type { ByCategory, Category } from './bankRow'
import { billers } from './lists/billers'
import brands from './lists/brands/brands.json'
import { chains } from './lists/chains'
import { branchWords } from './lists/clutter'
import { onlineServices } from './lists/onlineServices'
import { streets, towns } from './lists/places'
import { purposes } from './lists/purposes'
import { hints, misleading, trades } from './lists/trades'
import { carriers } from './lists/travel'
import { addTo, bankWords, keyOf, labelled, longestOnly, type Match, phraseFinder } from './phrases'

/** What can tell a category, strongest first: "TESCO PETROL" is fuel, but "TESCO HOSPITAL" is a Tesco. */
const strengths = ['purpose', 'name', 'brand', 'trade', 'mention', 'hint'] as const
type Evidence = (typeof strengths)[number]
export type Payee = { name: string; category?: Category; evidence?: Evidence }

type Entry = {
  role: Evidence | 'branch' | 'street' | 'misleading'
  category?: Category
  name?: string
  alone?: boolean
}

/** Shorter names turn up by chance, in references and in other names. */
const distinctiveLength = 6
// "盒马" or "ファミマ", but not "イオン", which is also part of "ライオン".
const distinctiveInAsia = /[一-鿿]{2}|[ァ-ヺ가-힣]{4}/
const shortestCutOff = 10
const highStreet = new Set<Category | undefined>(['Groceries', 'Shopping', 'Transport'])

const telling = (lists: ByCategory, role: Evidence): [string, Entry][] =>
  labelled(lists).map(([phrase, category]) => [phrase, { role, category }])

/** "Amazon = amzn" gives other spellings. "Next?" is also an ordinary word, so it counts only as the whole name. */
const knownNames = [chains, onlineServices, billers, carriers].flatMap(labelled).flatMap(([line, category]) => {
  const spellings = line.split(' = ')
  const name = spellings[0]?.replace('?', '')
  return spellings.map((text): [string, Entry] => [text, { role: 'name', category, name, alone: text.endsWith('?') }])
})

/** A long name also comes without its vowels, as "BRGHTWHL" for Brightwheel. */
const squeezedNames = knownNames.flatMap(([text, entry]): [string, Entry][] => {
  const letters = keyOf(text).replace(/(?!^)[aeiou]/g, '')
  return /^[a-z]{7,}$/.test(letters) && !entry.alone ? [[letters, entry]] : []
})

/** An online service runs its name into the next word: "YOUTUBEGOOGLE". */
const gluedNames = labelled(onlineServices).flatMap(([line, category]): [string, Entry][] => {
  const [name = ''] = line.split(' = ')
  return /^[a-z]{7,}$/i.test(name) ? [[`${name}*`, { role: 'hint', category }]] : []
})

/** Nobody has sifted these for ordinary words and surnames, so a short one counts only as the whole name. */
const brandNames = (Object.entries(brands.names) as [Category, string[]][]).flatMap(([category, names]) =>
  names.map((name): [string, Entry] => {
    const alone = name.length < (isUnspaced(name) ? 3 : name.includes(' ') ? 8 : 10)
    return [name, { role: 'brand', category, name, alone }]
  }),
)

const context = labelled({ branch: `${branchWords},${towns}`, street: streets, misleading })
const findEntries = phraseFinder<Entry>([
  ...knownNames,
  ...squeezedNames,
  ...gluedNames,
  ...brandNames,
  ...telling(purposes, 'purpose'),
  ...telling(trades, 'trade'),
  ...telling(hints, 'hint'),
  ...context.map(([phrase, role]): [string, Entry] => [phrase, { role }]),
])

const longNames = new Map<string, { key: string; entry: Entry }[]>()
for (const [text, entry] of [...knownNames, ...brandNames]) {
  const key = text.length > shortestCutOff ? keyOf(text) : ''
  if (key.length > shortestCutOff) addTo(longNames, key.slice(0, shortestCutOff), { key, entry })
}

/** The one name that a bank has cut off within a word, as in "HOLLAND & BARRE". */
function completed(key: string): Entry | undefined {
  const [first, ...others] = longNames.get(key.slice(0, shortestCutOff))?.filter((it) => it.key.startsWith(key)) ?? []
  if (!first || others.some((other) => !other.key.startsWith(first.key))) return undefined
  let opening = ''
  return bankWords(first.entry.name ?? '').some((word) => (opening += word) === key) ? undefined : first.entry
}

const shortestCutWord = 7
/** The openings of long telling words. One that two categories share tells nothing. */
const cutWords = new Map<string, Category | undefined>()
for (const [phrase, category] of [purposes, trades].flatMap(labelled)) {
  const word = phrase.includes(' ') ? '' : keyOf(phrase)
  for (let length = shortestCutWord; length < word.length; length++) {
    const opening = word.slice(0, length)
    cutWords.set(opening, cutWords.has(opening) && cutWords.get(opening) !== category ? undefined : category)
  }
}

/** What a name's last word hints at, where the bank has cut it off: "TIGERS CHILDCA". */
function cutHint(name: string): Entry | undefined {
  const category = cutWords.get(bankWords(name).slice(1).at(-1) ?? '')
  return category && { role: 'hint', category }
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
    if (!meaning.name) return meaning.role === 'branch' || follows('street', end) ? [] : [match]
    // The "Shell Beach Cafe" is no Shell, and "IKEA Restaurant" sells no furniture.
    const isOtherTrade = trade && trade.start >= end && trade.meaning.category !== meaning.category
    if (isOtherTrade && highStreet.has(meaning.category)) return []
    const opensName = start <= nameStart && end > nameStart
    const isWholeName =
      end >= nameEnd || follows('branch', end) || (meaning.role === 'name' && trade?.start === end && !isOtherTrade)
    if (opensName) return !meaning.alone || isWholeName ? [match] : []
    const isDistinctive =
      !meaning.alone && (end - start >= distinctiveLength || distinctiveInAsia.test(letters.slice(start, end)))
    const mention: Entry = { role: 'mention', category: meaning.category }
    return meaning.role === 'name' && isDistinctive ? [{ ...match, meaning: mention }] : []
  })

  const entries = [...longestOnly(credible).map(({ meaning }) => meaning), completed(key), cutHint(cleaned)]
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
