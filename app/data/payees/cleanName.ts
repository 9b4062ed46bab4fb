import { bankKeys, fromNameOn, namesBankFirst } from './findName'
import { connectives, fillers, leadIns, legalForms, processors, smallWords, trailers } from './lists/clutter'
import { regions, towns } from './lists/places'
import { keyOf, keysIn } from './phrases'

const leadInKeys = keysIn(leadIns)
const connectiveKeys = keysIn(connectives)
const fillerKeys = keysIn(fillers)
const processorKeys = keysIn(processors)
const endKeys = keysIn(`${legalForms},${trailers}`)
const legalKeys = keysIn(`${legalForms},asunto,kiinteistö`)
const regionKeys = keysIn(regions)
const townKeys = keysIn(towns)
const smallKeys = keysIn(smallWords)

// "SUMUP *BLUE DOOR", "ZETTLE_*CLIMPSON", "PADDLE.NET* READWISE"
const starred = /([a-z][a-z\d.]*)[_ ]*\*+ */gi
// "ｶ)ﾔﾏﾀﾞ", "株式会社山田", "上海某某有限公司", "支付宝-"
const asianClutter =
  /株式会社|有限会社|(?:股份)?有限(?:责任)?公司|\([株有カユ]\)?|\(주\)|주식회사|(?:^| )[カユ]\)|(?:支付宝|财付通|微信支付|消费|快捷支付)-/g
// "Müller, Klaus"
const surnameFirst = /^([^\s,]+), (?=[^\s,]+(?:$| \|))/
// "NETFLIX.COM", "BOLT.EU/O/2609", "WWW.SHOP.CO.UK"
const webAddress =
  /\b(?:https?:\/\/)?www\.|\.(?:com?|net|org|gov|io|ai|tv|eu|de|fr|es|it|nl|be|ch|at|se|no|dk|fi|pl|cz|pt|ie|ca|in|jp)\b\S*/gi
// "*1023-MIGROS", "00.00Bakmi"
const afterNumber = /(\d{4}(?=-)|\d\.\d\d)-?(?=\p{L}{3,}(?![\p{L}\d]))/gu
// "Coop-1234", "TURKCELL-5320115124", "Coop365 Kochsgade"
const beforeNumber = /(\p{Ll}{3}|(?:^| )\p{Lu}{5,})-(?=\d{3})|(^\p{Lu}\p{Ll}{3,}(?=\d{3} )|[가-힣]{2}(?=\d{3}))/gu
// "ENI30924 BOLOGNA" would else go by its town.
const numberedBefore = /\b(?!xx)([a-z]{3,})(\d{3,} )(?=(\S+))/gi
// "22 SEP"
const writtenDay = /\b\d\d?[ -](?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b/gi
// Fields are set apart by runs of spaces or by marks. The slash of "A/S" and "S/MKTS" is none.
const fieldBreak = / {2,}| [-–/] |[|,;\\*()<>[\]\t\n]|\/\/|(?<=\p{L}{3})\/|\/(?=\p{L}{5})/gu
// A number, date, time, card or reference: "4411", "12/19", "#12", "E8", "PG5GNFD2", but not "Mangal 2" or "7-Eleven".
const code =
  /\d{3}|\d[./:-]\d|^#|\d\p{L}+\d|\p{L}\d+\p{L}|^\p{L}{1,2}\d+$|^\d\d\p{L}{3}|^x{3,}(?![a-wyz]{3})|^\p{L}{4}\+\S/iu
// A few names are that short: "O2", "Q8", "1&1".
const shortName = /^(?:\p{L}\d|\d&\d|GS25)$/u
// "INSTANTOVERSCHRIJVING", "Terminüberweisung", "Firmenlastschrift"
const compoundLeadIn =
  /.(?:overschrijving|overboeking|berweisung|lastschrift|overforing|overforsel|betalning|betaling)$/
// "KFC" and "ATM", but not "St" or "Mr".
const initials = /^(?!st$|mrs?$|dr$)[b-df-hj-np-tv-xz]+$|atm$/

type Piece = { text: string; key: string }
const joined = (pieces: Piece[]): string => pieces.map(({ key }) => key).join('')

/** How many pieces, from `at` on, make the longest phrase among `keys`. */
function phraseAt(pieces: Piece[], at: number, keys: Set<string>): number {
  let found = 0
  let phrase = ''
  pieces.slice(at, at + 5).forEach(({ key }, index) => {
    phrase += key
    if (key && keys.has(phrase)) found = index + 1
  })
  return found
}

/** A letter or two before a star are a processor's too, if a word follows: "DM*Spotify". */
const isProcessor = (name: string, after: string): boolean =>
  processorKeys.has(keyOf(name)) || (name.length <= 2 && /^\p{L}{4,}(?![^\s.])/u.test(after))

const piecesOf = (text: string): Piece[] =>
  text
    .replace(starred, (whole, name: string, at: number) =>
      isProcessor(name, at === 0 ? text.slice(whole.length) : '') ? '' : whole,
    )
    .replace(/(?<![^ |])(\w+)-/g, (whole, word: string, at: number) =>
      (at === 0 || word.length > 3) && leadInKeys.has(keyOf(word)) ? `${word} ` : whole,
    )
    .replace(afterNumber, '$1 ')
    .replace(beforeNumber, '$1$2 ')
    .replace(numberedBefore, (whole, name: string, number: string, next: string) =>
      townKeys.has(keyOf(next)) ? `${name} ${number}` : whole,
    )
    .replace(surnameFirst, '$1 ')
    .replace(asianClutter, ' ')
    .replace(/([ァ-ヺ])-/g, '$1ー')
    .replace(webAddress, '|')
    .replace(writtenDay, '|')
    .replace(/(\D):/g, '$1: ')
    .replace(fieldBreak, ' | ')
    .split(' ')
    .filter(Boolean)
    .map((piece) => ({ text: piece, key: keyOf(piece) }))

/** Fillers, and `banks` if any are given, could open a name. They are passed only on the way to more of the lead-in. */
function withoutLeadIn(pieces: Piece[], banks?: Set<string>): Piece[] {
  let [at, start, isLedIn] = [0, 0, false]
  for (let piece = pieces[0]; piece; piece = pieces[at]) {
    const isCode = (code.test(piece.text) || !/\p{L}/u.test(piece.text)) && !shortName.test(piece.text)
    // The C of "4412 03NOV26 C , PRET" is for contactless.
    const isLink =
      at > 0 && (connectiveKeys.has(piece.key) || (/^[a-z]$/.test(piece.key) && pieces[at + 1]?.text === '|'))
    const leadIn = phraseAt(pieces, at, leadInKeys) || Number(compoundLeadIn.test(piece.key))
    const sure = leadIn || Number(isCode || isLink)
    const filler = sure ? 0 : Math.max(phraseAt(pieces, at, fillerKeys), banks ? phraseAt(pieces, at, banks) : 0)
    if (!sure && !filler) break
    isLedIn ||= leadIn > 0
    if (sure && (isLedIn || start === at)) start = at + sure
    at += sure + filler
  }
  return isLedIn && at === pieces.length ? [] : pieces.slice(start)
}

function untilTrailer(pieces: Piece[]): Piece[] {
  // A legal form may also open a name, as in "As Oy Kalevanrinne".
  const opening = pieces.slice(0, 2).every(({ key }) => legalKeys.has(key)) ? 1 : 0
  const end = pieces.findIndex(
    ({ text }, at) =>
      at > opening &&
      (/[|@]|:$/.test(text) || code.test(text) || (!isLoose(pieces[at - 1]) && phraseAt(pieces, at, endKeys))),
  )
  return end < 0 ? pieces : pieces.slice(0, end)
}

/** A place stays where it is part of the name, as in "Metro de Lisboa" and "LB Hackney". */
function withoutPlace(pieces: Piece[], places: Set<string>): Piece[] {
  const length = [3, 2, 1].find((count) => count < pieces.length && places.has(joined(pieces.slice(-count))))
  const rest = length ? pieces.slice(0, -length) : pieces
  return isLoose(rest.at(-1)) || (places === townKeys && /^[a-z]{2}$/.test(joined(rest))) ? pieces : rest
}

const isLoose = (piece?: Piece): boolean => !piece?.key || smallKeys.has(piece.key)

/** Capitals are left where someone chose them, and in initials: "McGee's", "KFC". */
function capitalised(pieces: Piece[]): string {
  const name = pieces.map(({ text }) => text).join(' ')
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name
  const words = pieces.map(({ text, key }, at) => {
    if (at > 0 && smallKeys.has(key)) return text.toLowerCase()
    if (initials.test(key)) return text.toUpperCase()
    // The lower case of a Turkish İ is an i and a second dot.
    return text
      .toLowerCase()
      .replace(/(?<=.i)\u0307/g, '')
      .normalize()
      .replace(/(?:^\p{L}['’]|^|[-.&/])\p{L}/gu, (opening) => opening.toUpperCase())
  })
  return words.join(' ')
}

/**
 * The name in a bank's text: "SUMUP *BLUE DOOR CAFE 4411 LONDON" gives "Blue Door Cafe". A text such as
 * "DIRECT DEBIT 0042" names nobody, and goes by its own words.
 */
export function cleanName(text: string): { name: string; namesNobody: boolean } {
  // Some banks open each text with an apostrophe, for spreadsheets.
  const pieces = piecesOf(fromNameOn(text.normalize('NFKC').trim().replace(/^'/, '')))
  const beyondBank = namesBankFirst(text) ? withoutLeadIn(pieces, bankKeys) : []
  const named = beyondBank.length > 0 ? beyondBank : withoutLeadIn(pieces)
  const words = named.length ? [] : pieces.filter((piece) => /\p{L}/u.test(piece.text) && !code.test(piece.text))
  // A digit does not make a code of "BIRRIERIALAS9ESQ", where nothing else could be the name.
  const unnamed = words.length > 0 ? words : pieces.filter((piece) => /^\p{L}{6,}\d\d?\p{L}+$/u.test(piece.text))
  const name = [regionKeys, regionKeys, townKeys].reduce(withoutPlace, named.length ? untilTrailer(named) : unnamed)
  while (name.length > 1 && isLoose(name.at(-1))) name.pop()
  return { name: capitalised(name).replace(/^["'.:/-]+|["._:/-]+$/g, ''), namesNobody: words.length > 0 }
}
