import type { AskRequest, EarlierTurn } from '@va/contract/ask'
import { commonWords } from '@va/contract/commonWords'
import { isFields } from '@va/contract/json'
import { parseLink } from '@va/contract/link'
import { queryOf } from '@va/contract/query/meaning'
import { cellsOf } from '@va/contract/screen/edit/part'
import { parseScreen, type KitComponent } from '@va/contract/screen/spec'
import { unescape } from 'node:querystring'
import type { KnownLinks } from '../tools/readPage'
import type { Toolbox } from '../tools/toolbox'
import { holdsDeviceValues } from './modelRequest'

export const earlierTurns = ({ history = [], about }: AskRequest): EarlierTurn[] => history.concat(about ?? [])

export const componentsOf = ({ screen }: EarlierTurn): KitComponent[] => parseScreen(screen)?.components ?? []

const typedIn = (request: AskRequest): string =>
  [...earlierTurns(request), request]
    .flatMap(({ question, fromButton }) => (fromButton ? [] : question))
    .concat(request.earlierQuestions ?? [])
    .join('\n')

const recordsIn = ({ items = [], totals = {} }: Partial<AskRequest['records']> = {}): unknown[] => [
  ...items,
  ...(Array.isArray(totals) ? totals : Object.entries(totals)),
]

/** An earlier screen stands for its sources, unless those are here themselves. */
function privateData(request: AskRequest): unknown[] {
  const { records, calendar, aboutMe, savedScreens = [] } = request
  const turns = earlierTurns(request).filter(
    (turn) => (turn.private && !turn.resent) || componentsOf(turn).some(holdsDeviceValues),
  )
  return [...recordsIn(records), ...(calendar?.events ?? []), ...savedScreens, ...(aboutMe?.facts ?? []), ...turns]
}

const holdsPrivateData = (request: AskRequest): boolean =>
  Boolean(request.photo || request.attachments?.length) ||
  earlierTurns(request).some((turn) => turn.private) ||
  privateData(request).length > 0 ||
  // An event that the user tapped may lie beyond a week that has none.
  (request.calendar?.status === 'empty' && offeredQuestions(request).length > 0)

/** The app may word a button's question from a record or an event, where those are shared. A form's is the user's own. */
function offeredQuestions(request: AskRequest): string[] {
  if ([request.records, request.calendar].every((source) => !source || source.status === 'off')) return []
  const turns = earlierTurns(request)
  const written = cellsOf(turns.map(({ screen }) => screen))
  const shown = turns.map(componentsOf)
  const firstForm = shown.flat().some(queryOf) ? -1 : shown.findIndex((all) => all.some(({ type }) => type === 'form'))
  return (firstForm < 0 ? [...turns, request] : turns.slice(0, firstForm + 1)).flatMap(({ question, fromButton }) =>
    fromButton && !written.includes(question) ? question : [],
  )
}

/** Everyone's data says "spending", "EUR" and "2027-03-15", and so do many honest queries. */
const commonFields = ['kind', 'type', 'id', 'version', 'currency', 'count']
const moment = /^\d{4}-\d\d(-\d\d(T[\d:.Z+-]+)?)?$/

function textsOf(value: unknown): string[] {
  if (Array.isArray(value)) return value.flatMap(textsOf)
  if (!isFields(value)) return cellsOf(value).filter((text) => !moment.test(text))
  return Object.entries(value).flatMap(([field, each]) => (commonFields.includes(field) ? [] : textsOf(each)))
}

/** A run of a script that is written without spaces, or joins its endings on: "東京タワー". */
const unspaced = /[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Hang}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}\p{sc=Mymr}]+/gu

const inPairs = ([...letters]: string): string =>
  letters.length > 1
    ? letters
        .slice(1)
        .map((letter, i) => letters[i] + letter)
        .join(' ')
    : letters.join('')

/** 1,234.50 and 1.234,5 are both 1234.5. */
const plainFigure = (written: string): string =>
  written.replace(/[.,'](?=\d{3}(\D|$))/g, '').replace(/[.,](\d*[1-9])?0*$/, (_, cents = '') => cents && `.${cents}`)

type Term = { written: string; term: string }

/**
 * The figures of a text, and its words without case, accents or a plural's "s". Where there are no spaces, each pair
 * of characters is a word.
 */
function termsOf(text: string): Term[] {
  const folded = text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .normalize()
  const spaced = folded.replace(unspaced, (run) => ` ${inPairs(run)} `)
  return (spaced.match(/\d+([.,']\d+)+|[\p{L}\p{N}]+/gu) ?? []).map((written) => ({
    written,
    term: /[.,']/.test(written) ? plainFigure(written) : written.toLowerCase().replace(/(?<=.{3})s$/, ''),
  }))
}

/** With the longer numbers inside each term, since "EUR4812" and "4812.37" both say 4812. */
const termsIn = (texts: (string | undefined)[]): Set<string> =>
  new Set(termsOf(texts.join('\n')).flatMap(({ term }) => [term, ...numbersIn(term)]))

const numbersIn = (term: string): string[] => term.match(/\d{3,}/g) ?? []

const searchWords = 's la average buy cost current guide hours idea latest near news open opening price review tip top'
let common: Set<string> | undefined

const looksEncoded = (word: string): boolean => word.length >= 20 || /\d\p{L}.*\d|\p{L}\d.*\p{L}|\d{5}/u.test(word)

/** An amount or a long number may have been worked out from private ones, or read from a photo. */
const isExactFigure = ({ written, term }: Term): boolean =>
  /^[\d.,']+[.,]\d\d$/.test(written) || /\d{4}[1-9]/.test(term)

/** A word this long is not found inside another by chance. */
const distinctive = 6
const longestSought = 40

/** The places of the terms that hold a secret: whole, inside one, cut into several, or in base64 or hex. */
function placesOf(secrets: Set<string>, terms: Term[]): Set<number> {
  const found = new Set<number>()
  for (const [place, { written, term }] of terms.entries()) {
    const decoded = (['base64', 'hex'] as const).map((encoding) => String(Buffer.from(written, encoding)))
    const readings = termsIn([term, ...decoded.filter((text) => /^[^\p{C}\uFFFD]{4,}$/u.test(text))]).add(term)
    if ([...readings].some((each) => secrets.has(each))) found.add(place)
  }
  const joined = terms.map(({ term }) => term).join('')
  const owners = terms.flatMap(({ term }, place) => Array<number>(term.length).fill(place))
  for (let from = 0; from < joined.length; from++)
    for (let to = from + 1; to <= Math.min(joined.length, from + longestSought); to++) {
      const isWhole = owners[from - 1] !== owners[from] && owners[to - 1] !== owners[to]
      if ((isWhole || to - from >= distinctive) && secrets.has(joined.slice(from, to)))
        for (const place of owners.slice(from, to)) found.add(place)
    }
  return found
}

/** Gives the words for which a text that the model wrote must stay on the relay. */
export type OutboundGuard = (text: string, use: 'search' | 'forecast' | 'picture') => string[]

/**
 * A query goes to a stranger, so it may repeat no word or figure of the turn's private data that the user did not type.
 * `files` is their text, and `read` gives the answers to `read_records` so far.
 */
export function outboundGuard(request: AskRequest, files: string | undefined, read: () => object[]): OutboundGuard {
  let known: { reads: number; isPrivate: boolean; typed: Set<string>; secrets: Set<string> } | undefined

  function learn(reads: object[]): NonNullable<typeof known> {
    const secrets = termsIn(textsOf([privateData(request), offeredQuestions(request), files, reads.map(recordsIn)]))
    const typed = termsIn([typedIn(request), request.now.slice(0, 4)])
    return { reads: reads.length, isPrivate: secrets.size > 0 || holdsPrivateData(request), typed, secrets }
  }

  const wasForecast = (place: string): boolean =>
    earlierTurns(request)
      .flatMap(componentsOf)
      .some(({ type, props, origin }) => type === 'weather' && origin === 'forecast' && props.place === place)

  return (text, use) => {
    const reads = read()
    if (known?.reads !== reads.length) known = learn(reads)
    const { isPrivate, typed, secrets } = known
    const own = termsOf(text).filter(
      ({ term }) => !typed.has(term) && !(common ??= termsIn([commonWords, searchWords])).has(term),
    )
    const found = placesOf(secrets, own)
    const homeTown = termsIn([request.homeTown])
    const withheld = own.filter((each, place) => {
      // It is set for the sake of forecasts and local searches.
      if (homeTown.has(each.term)) return use === 'picture'
      if (found.has(place) || (isPrivate && isExactFigure(each))) return true
      // An answer loses little with a picture, so doubt is enough. What a photo shows cannot be compared at all.
      return use === 'picture' && (request.photo || (isPrivate && looksEncoded(each.term)))
    })
    if (withheld.length > 0 && use === 'forecast' && wasForecast(text)) return []
    return [...new Set(withheld.map(({ written }) => written))]
  }
}

/**
 * A link is a way for a misled model to carry private data to a stranger. So a model that has read any may
 * offer only a link that it had no hand in: one that the user typed, or a source of this turn.
 */
export function mayOpen(url: string, request: AskRequest, toolbox: Toolbox): boolean {
  if (!holdsPrivateData(request) && toolbox.shared().length === 0) return true

  const href = parseLink(url)?.href
  const isSame = (other: string): boolean => parseLink(other)?.href === href
  const typed = typedIn(request)
  if (linksIn(typed).some(isSame)) return true

  const { sources, steps = [] } = toolbox.working()
  const queries = steps.flatMap((step) => (step.tool === 'search' ? step.query : [])).join(' ')
  const typedWords = wordsOf(typed)
  const modelWords = [...wordsOf(queries)].filter((word) => !typedWords.has(word))
  const secretWords = wordsOf(toolbox.privateIn(queries, 'search').join(' '))
  return sources.some((source) => isSame(source.url)) && !echoes(url, modelWords, secretWords)
}

export const knownLinks = (request: AskRequest): KnownLinks => ({
  typed: linksIn(typedIn(request)),
  found: earlierTurns(request).flatMap(({ sources = [] }) => sources.map(({ url }) => url)),
  isPrivate: holdsPrivateData(request),
})

/** "https://example.com/a", or "example.com/a" as a word of its own. Chinese and Japanese marks end one without a space. */
const typedLink =
  /(?:https?:\/\/|(?<![^\s(“"'`\u3000-\uD7AF\uFF00-\uFFEF])(?:[a-z\d-]{1,63}\.){1,8}[a-z]{2})[^\s<>"`，。、！？「」（）]*/gi

/** These languages go on without a space: "example.com/aを要約して". After a "/" or "=" the words are the link's own. */
const joinedWords = /(?<=[a-z\d])[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Hang}\p{sc=Thai}].*/iu

/** Each link, with and without the words and each of the marks that may belong to the sentence around it. */
const linksIn = (text: string): string[] =>
  (text.match(typedLink) ?? []).flatMap((link) => {
    const marks = /\p{P}*$/u.exec(link.slice(-4))?.[0].length ?? 0
    return Array.from({ length: marks + 1 }, (_, cut) => link.slice(0, link.length - cut)).concat(
      link.replace(joinedWords, ''),
    )
  })

const wordsOf = (text: string): Set<string> => new Set(text.toLowerCase().match(/[\p{L}\p{N}]{3,}/gu))

/**
 * Some sites answer any search with a page whose address repeats the query. An honest address shares ordinary
 * words with its query too, so outside the parameters only private or encoded words count.
 */
function echoes(url: string, modelWords: string[], secretWords: Set<string>): boolean {
  const address = unescape(url).toLowerCase()
  const parameters = address.replace(/^[^?#]*/, '')
  return modelWords.some((word) => (secretWords.has(word) || looksEncoded(word) ? address : parameters).includes(word))
}
