import { connectives, leadIns, legalForms, processors, smallWords, trailers } from './lists/clutter'
import { regions, towns } from './lists/places'
import { keyOf, keysOf, phrasesIn } from './phrases'

const keysIn = (list: string): Set<string> => new Set(phrasesIn(list).flatMap(keysOf))
const leadInKeys = keysIn(leadIns)
const connectiveKeys = keysIn(connectives)
const processorKeys = keysIn(processors)
const endKeys = keysIn(`${legalForms},${trailers}`)
const legalKeys = keysIn(`${legalForms},asunto,kiinteistö`)
const regionKeys = keysIn(regions)
const townKeys = keysIn(towns)
const smallKeys = keysIn(smallWords)

/** Labels after which the name stands, however much comes before. */
const nameLabels = [
  // "PP.4711.PP . Spotify, Ihr Einkauf bei Spotify", "BONIFICO A FAVORE DI ROSSI", "Card transaction issued by Lidl"
  /\b(?:ihr einkauf bei|a favore? d[ie]|presso|esercente|issued by)[: ]+(?=\S)/i,
  // "/TRTP/SEPA INCASSO/NAME/Eneco/", "Naam: Eneco", "ORIG CO NAME:GEICO", "ABWA+Lidl"
  /\/NAME\/|\bABW[AE]\+|\b(?:naam|name|empf(?:ä|ae)nger|auftraggeber|odbiorca|beneficiario|pour|de) ?: ?/i,
  // "EUROPESE DOMICILIERING SCHULDEISER : LUMINUS"
  /\b(?:schuldeiser|begunstigde|cr[ée]ancier|b[ée]n[ée]ficiaire|creditore?|acreedor|payee|merchant|beneficiary?) ?: ?(?=\p{L}{3})/iu,
  // "Ord: BARILLA SPA Ben: ROSSI MARCO", where the first is the other party
  /\b(?:ord|ordinante|ben|benef|nadawca|příjemce|mottagare|mottaker|modtager|saaja|kedvezményezett|alıcı|favorecido)\.?: ?(?=\p{L}{3})/iu,
  // "Bill payment MB-ENBRIDGE", for mobile banking
  /(?:^|\| |payment )mb-(?!way)/i,
  // "Einkauf ZKB Visa Debit Card Nr. xxxx 1234, Migros"
  /\b(?:card|karte) nr\.? [x\d ]+, /i,
  // "BETALING VIA BANCONTACT 03-02-2026 OM 12.30 UUR DELHAIZE". A row's time has become 000 by now.
  / (?:om|[aà]) [\d.:]{3,5} (?:uur|heures),? /i,
  // "ADDEBITO SEPA DD PER FATTURA A VOSTRO CARICO Incasso 4711 SDD da IT39001000002221101203 HERA"
  /\bsdd da (?=[a-z]{2}\d)/i,
  // "PAIEMENT CB 1403 ST HERBLAIN DECATHLON CARTE 4412", where the town comes first
  /^paiement (?:cb|psc) \d{4} (?:(?:ste?|sainte?|l[ae]s?) )?\S+ (?:sur \S+ |\d\d? )?(?=.+ carte \d)/i,
]
// "UPI/DR/412345678901/SWIGGY/YESB/swiggy@ybl/Pay", "NEFT CR-HDFC0000001-ACME PVT LTD-SALARY"
const indianPayment = /^(?:(?:to|by) transfer[- ]+|mmt\/)?(?:upi|neft|imps|rtgs|n?ach)(?: ?[dc]r?)? ?[-/*:]/i
const indianCode = /^(?:[dc]r|p2[amp]|upi|na|pay(?:ment)?(?: .*)?|\S*\d{3}.*|\s*)$/i
// "SUMUP *BLUE DOOR", "ZETTLE_*CLIMPSON", "PADDLE.NET* READWISE"
const starred = /([a-z][a-z\d.]*)[_ ]*\*+ */gi
// "ｶ)ﾔﾏﾀﾞ", "株式会社山田", "上海某某有限公司", "支付宝-"
const asianClutter =
  /株式会社|有限会社|(?:股份)?有限(?:责任)?公司|\([株有カユ]\)?|(?:^| )[カユ]\)|(?:支付宝|财付通|微信支付|消费|快捷支付)-/g
// "Müller, Klaus"
const surnameFirst = /^([^\s,]+), (?=[^\s,]+(?:$| \|))/
// "NETFLIX.COM", "BOLT.EU/O/2609", "WWW.SHOP.CO.UK"
const webAddress =
  /\b(?:https?:\/\/)?www\.|\.(?:com?|net|org|gov|io|ai|tv|eu|de|fr|es|it|nl|be|ch|at|se|no|dk|fi|pl|cz|pt|ie|ca|in|jp)\b\S*/gi
// "*1023-MIGROS", "00.00Bakmi"
const afterNumber = /(\d{4}(?=-)|\d\.\d\d)-?(?=\p{L}{3,}(?![\p{L}\d]))/gu
// "Coop-1234"
const beforeNumber = /(\p{Ll}{3})-(?=\d{3})/gu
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
const shortName = /^(?:\p{L}\d|\d&\d)$/u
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

function fromNameOn(text: string): string {
  if (indianPayment.test(text)) {
    const fields = text.replace(indianPayment, '').split(/[-/*|]/)
    return fields.find((field) => !indianCode.test(field.trim()))?.replace(/\d*@.*/, '') ?? text
  }
  for (const label of nameLabels) {
    const found = label.exec(text)
    if (found) return text.slice(found.index + found[0].length)
  }
  return text
}

/** A letter or two before a star are a processor's too, if a word follows: "DM*Spotify". */
const isProcessor = (name: string, after: string): boolean =>
  processorKeys.has(keyOf(name)) || (name.length <= 2 && /^\p{L}{4,}(?![^\s.])/u.test(after))

const piecesOf = (text: string): Piece[] =>
  text
    .replace(starred, (whole, name: string, at: number) =>
      isProcessor(name, at === 0 ? text.slice(whole.length) : '') ? '' : whole,
    )
    .replace(/^(\w+)-/, (whole, word: string) => (word.length < 4 && leadInKeys.has(keyOf(word)) ? `${word} ` : whole))
    .replace(afterNumber, '$1 ')
    .replace(beforeNumber, '$1 ')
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

function withoutLeadIn(pieces: Piece[]): Piece[] {
  let at = 0
  for (let piece = pieces[0]; piece; piece = pieces[at]) {
    const isCode = (code.test(piece.text) || !/\p{L}/u.test(piece.text)) && !shortName.test(piece.text)
    // The C of "4412 03NOV26 C , PRET" is for contactless.
    const isLink =
      at > 0 && (connectiveKeys.has(piece.key) || (/^[a-z]$/.test(piece.key) && pieces[at + 1]?.text === '|'))
    const length = phraseAt(pieces, at, leadInKeys) || Number(isCode || isLink || compoundLeadIn.test(piece.key))
    if (!length) break
    at += length
  }
  return pieces.slice(at)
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
    return text.toLowerCase().replace(/(?:^\p{L}['’]|^|[-.&/])\p{L}/gu, (opening) => opening.toUpperCase())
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
  const named = withoutLeadIn(pieces)
  const words = named.length ? [] : pieces.filter((piece) => /\p{L}/u.test(piece.text) && !code.test(piece.text))
  const name = [regionKeys, regionKeys, townKeys].reduce(withoutPlace, named.length ? untilTrailer(named) : words)
  while (name.length > 1 && isLoose(name.at(-1))) name.pop()
  return { name: capitalised(name).replace(/^["'.:/-]+|["._:/-]+$/g, ''), namesNobody: words.length > 0 }
}
