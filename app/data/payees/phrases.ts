import { fold, isUnspaced, wordsOf } from '../../format/words'

/** `start` and `end` count the characters of the words joined without spaces. */
export type Match<Meaning> = { meaning: Meaning; start: number; end: number }
type Stem<Meaning> = { letters: string; opensWord: boolean; endsWord: boolean; spansWords: boolean; meaning: Meaning }

const longestPhrase = 6
const headLength = 5
const beyondAscii = /[^ -~]/
const plainLetters: Record<string, string> = { ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd' }
const spelledOut: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' }
// Japanese banks write small kana large, and a long vowel as any dash: ｺ-ﾋ- for コーヒー.
const smallKana = /[ァィゥェォッャュョ]/g
const kanaDash = /([ァ-ヺ])[-ー−‐―・]/g
// "TESCO2041", "INN000AZ", "xx8812" and "0105260renta", but not a reference such as "K7EE2PQ".
const gluedNumber = /\b(?:(?:[a-z]{4,}|xx)(?=\d+\b)|[a-z]{3,}(?=000)|\d{2,}(?=[a-z]{4,}\b))/g
// "PadariaSaoJose"
const gluedWord = /([a-z]{3})([A-Z][a-z]{2})/g

const accented = /[\u00DF-\u00F6\u00F8-\u021B]/g
const plainOf = (letter: string): string => (plainLetters[letter] ??= fold(letter))

/** A text's words, the same whichever way a bank spells them. */
export function bankWords(text: string): string[] {
  const lower = text.replace(gluedWord, '$1 $2').toLowerCase().replaceAll('&', ' and ').replace(gluedNumber, '$& ')
  const plain = lower.replace(accented, plainOf)
  if (!beyondAscii.test(plain) && !plain.includes("'")) return plain.match(/[a-z\d]+/g) ?? []
  return wordsOf(
    lower
      .normalize('NFKC')
      .replace(/[øæœłđ]/g, plainOf)
      .replace(smallKana, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1))
      .replace(kanaDash, '$1'),
  )
}

/** Spaces do not count, because banks write both "PURE GYM" and "PUREGYM". */
export const keyOf = (text: string): string =>
  beyondAscii.test(text) || text.includes('&') ? bankWords(text).join('') : text.toLowerCase().replace(/[^a-z\d]+/g, '')

// Most phrases need little work, and there are tens of thousands.
const plainPhrase = /^[A-Za-z ]+$/
const plainWord = /^(?:[а-ик-я]+|[一-鿿가-힣]+)$/
const needsFolding = /[^ -%'-~]/
const betweenWords = /[^a-z\d]+/g
const umlaut = /[äöüøå]/g

function keyOfLower(lower: string): string {
  const plain = lower.replace(accented, plainOf)
  return needsFolding.test(plain) ? keyOf(lower) : plain.replace(betweenWords, '')
}

/** "Bäckerei" is found as BACKEREI and as BAECKEREI. */
function keysOf(phrase: string): string[] {
  const lower = phrase.toLowerCase()
  if (plainWord.test(lower)) return [lower]
  if (!needsFolding.test(lower)) return [lower.replace(betweenWords, '')]
  const spelled = lower.replace(umlaut, (letter) => spelledOut[letter] ?? letter)
  return spelled === lower ? [keyOfLower(lower)] : [keyOfLower(lower), keyOfLower(spelled)]
}

/** A list has its phrases between commas or on lines of their own. A line that starts with # is a heading. */
export const phrasesIn = (list: string): string[] =>
  list
    .replace(/^\s*#.*/gm, '')
    .split(/[,\n]/)
    .map((phrase) => phrase.trim())
    .filter(Boolean)

export const keysIn = (list: string): Set<string> => new Set(phrasesIn(list).flatMap(keysOf))

/** Each phrase of several lists, with the name of its list. */
export const labelled = <Label extends string>(lists: Partial<Record<Label, string>>): [string, Label][] =>
  (Object.entries(lists) as [Label, string][]).flatMap(([label, list]) =>
    phrasesIn(list).map((phrase): [string, Label] => [phrase, label]),
  )

export function addTo<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = map.get(key)
  if (values) values.push(value)
  else map.set(key, [value])
}

/** Three plain letters or two others as one number, which spares a string for each letter that is read. */
function openingOf(text: string, at: number): number {
  const first = text.charCodeAt(at)
  return (first << 14) ^ text.charCodeAt(at + 1) ^ (first < 128 ? text.charCodeAt(at + 2) << 7 : 0)
}

const shortNumber = /\d{3,4}/g
/** The numbers that are part of some phrase, as in "Rema 1000". */
const listedNumbers = new Set<string>()

/** A text with the numbers of branches and cards as zeros, so that one reading serves all its rows. */
export const withoutNumbers = (text: string): string =>
  text.replace(shortNumber, (number) => (listedNumbers.has(number) ? number : number.length > 3 ? '0000' : '000'))

type PhraseFinder<Meaning> = {
  /** Gives the phrase's key. */
  add: (phrase: string, meaning: Meaning) => string
  addKey: (key: string, meaning: Meaning) => void
  find: (words: string[]) => Match<Meaning>[]
}

/**
 * Finds phrases among words, in a time that does not grow with the lists. A phrase matches whole words, unless a star
 * lets it be part of a compound: `*miete` finds "Kaltmiete". A word of a script without spaces is found anywhere.
 */
export function phraseFinder<Meaning>(): PhraseFinder<Meaning> {
  const whole = new Map<string, Meaning[]>()
  const heads = new Set<string>()
  const stems = new Map<number, Stem<Meaning>[]>()

  // Phrases come in runs of one meaning, which share its array.
  let latest: Meaning[] = []

  function addKey(key: string, meaning: Meaning): void {
    if (latest[0] !== meaning) latest = [meaning]
    whole.set(key, whole.get(key)?.concat(latest) ?? latest)
    if (key.length >= headLength) heads.add(key.slice(0, headLength))
  }

  function add(phrase: string, meaning: Meaning): string {
    if (plainPhrase.test(phrase)) {
      const key = phrase.toLowerCase().replaceAll(' ', '')
      addKey(key, meaning)
      return key
    }
    const isAnywhere = phrase.charCodeAt(0) > 127 && !/[a-z\d ]/i.test(phrase) && isUnspaced(phrase)
    const opensWord = !isAnywhere && phrase[0] !== '*'
    const endsWord = !isAnywhere && !phrase.endsWith('*')
    const keys = keysOf(phrase)
    for (const letters of keys) {
      if (opensWord && endsWord) addKey(letters, meaning)
      else
        addTo(stems, openingOf(letters, 0), { letters, opensWord, endsWord, spansWords: /[ -]/.test(phrase), meaning })
    }
    phrase.match(shortNumber)?.forEach((number) => listedNumbers.add(number))
    return keys[0] ?? ''
  }

  /** Those that open in the word between `from` and `to` of the `text`, whose words are joined without spaces. */
  function addStems(text: string, from: number, to: number, matches: Match<Meaning>[]): void {
    for (let start = from; start < to - 1; start++) {
      const some = stems.get(openingOf(text, start))
      if (!some) continue
      for (const { letters, opensWord, endsWord, spansWords, meaning } of some) {
        const end = start + letters.length
        if ((opensWord && start > from) || (endsWord && end !== to) || (end > to && !spansWords)) continue
        if (text.startsWith(letters, start)) matches.push({ meaning, start, end })
      }
    }
  }

  function find(words: string[]): Match<Meaning>[] {
    const matches: Match<Meaning>[] = []
    const text = words.join('')
    let start = 0
    words.forEach((word, index) => {
      let joined = ''
      for (let last = index; last < words.length && last < index + longestPhrase; last++) {
        joined += words[last]
        if (joined.length >= headLength && !heads.has(joined.slice(0, headLength))) break
        whole.get(joined)?.forEach((meaning) => matches.push({ meaning, start, end: start + joined.length }))
      }
      addStems(text, start, start + word.length, matches)
      start += word.length
    })
    return matches
  }

  return { add, addKey, find }
}

/** Leaves out a match that is part of a longer one, as "rent" is of "rent a car". */
export const longestOnly = <Meaning>(matches: Match<Meaning>[]): Match<Meaning>[] =>
  matches.filter(
    ({ start, end }) =>
      !matches.some((other) => other.start <= start && other.end >= end && other.end - other.start > end - start),
  )

/** Finds what a text means when it is one of the phrases and nothing else. */
export function exactFinder<Meaning>(phrases: [string, Meaning][]): (text: string) => Meaning | undefined {
  const meanings = new Map(phrases.flatMap(([phrase, meaning]) => keysOf(phrase).map((key) => [key, meaning] as const)))
  return (text) => meanings.get(keyOf(text))
}
