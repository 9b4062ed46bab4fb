import type { AskRequest, EarlierTurn } from '@va/contract/ask'
import { isFields } from '@va/contract/json'
import { parseLink } from '@va/contract/link'
import { queryOf } from '@va/contract/query/meaning'
import { cellsOf } from '@va/contract/screen/edit/part'
import { parseScreen, type KitComponent } from '@va/contract/screen/spec'
import { labelKeys } from '@va/contract/screen/stored'
import { unescape } from 'node:querystring'
import type { KnownLinks } from '../tools/readPage'
import type { Toolbox } from '../tools/toolbox'
import { holdsDeviceValues } from './modelRequest'
import { neutralWords } from './neutralWords'
import { vocabularyOf, wordsIn } from './vocabulary'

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

function privateData(request: AskRequest): unknown[] {
  const { records, calendar, aboutMe, savedScreens = [] } = request
  const events = calendar?.events ?? []
  return [...recordsIn(records), ...events, ...savedScreens, ...(aboutMe?.facts ?? []), ...offeredQuestions(request)]
}

const holdsPrivateData = (request: AskRequest): boolean =>
  Boolean(request.photo || request.attachments?.length) ||
  earlierTurns(request).some(isPrivateTurn) ||
  privateData(request).length > 0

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

const isPrivateTurn = (turn: EarlierTurn): boolean => turn.private || componentsOf(turn).some(holdsDeviceValues)

/** What was typed into a screen's forms. Their choices are a model's words. */
const entriesOf = (turn: EarlierTurn): string[] =>
  componentsOf(turn).flatMap(({ type, id, props }) => {
    const { answers } = Object(turn.state?.[id])
    if (type !== 'form' || !isFields(answers)) return []
    return labelKeys(props.fields).flatMap((key, i) => (props.fields[i]?.choices?.length ? [] : cellsOf(answers[key])))
  })

/** The texts of a request that no private data can have had a part in, and those that the user let go. */
function publicTexts(request: AskRequest): (string | undefined)[] {
  const turns = earlierTurns(request)
  const shown = turns.filter((turn) => !isPrivateTurn(turn))
  const components = turns.flatMap(componentsOf)
  return [
    typedIn(request),
    ...[...turns, request].flatMap(({ question, mayLookUp }) => (mayLookUp ? question : [])),
    ...turns.flatMap(entriesOf),
    ...shown.map(({ screen }) => parseScreen(screen)?.title),
    ...cellsOf(shown.flatMap(componentsOf).map(({ props }) => props)),
    ...components.flatMap(({ type, props, origin }) =>
      type === 'weather' && origin === 'forecast' ? props.place : [],
    ),
    ...neutralWords(request),
  ]
}

/** Gives the words for which a text that the model wrote must stay on the relay. */
export type OutboundGuard = (text: string, use: 'search' | 'forecast' | 'picture') => string[]

/**
 * A query goes to a stranger, and no list of private words would catch their paraphrase. So once the model has read
 * private data, it may use only words that came from elsewhere. `files` is their text.
 */
export function outboundGuard(
  request: AskRequest,
  files: string | undefined,
  tools: () => Pick<Toolbox, 'shared' | 'found'>,
): OutboundGuard {
  const isPrivate = remembered(() => holdsPrivateData(request))
  const typed = remembered(() => vocabularyOf([typedIn(request)]))
  const own = remembered(() => vocabularyOf(publicTexts(request)))
  const found = remembered(() =>
    vocabularyOf([...cellsOf(earlierTurns(request).map(({ sources }) => sources)), ...tools().found()]),
  )
  const secret = remembered(() =>
    vocabularyOf([files, ...cellsOf([privateData(request), tools().shared().map(recordsIn)])]),
  )
  const isHomeTown = vocabularyOf([request.homeTown])

  return (text, use) => {
    const reads = tools().shared().length
    function isAllowed(word: string): boolean {
      // It is set for the sake of forecasts and local searches.
      if (isHomeTown(word)) return use !== 'picture' || typed()(word)
      if ((reads === 0 && !isPrivate()) || own()(word)) return true
      // To pick the user's own clinic out of six results would tell as much as to name it unprompted.
      return found(tools().found().length)(word) && !secret(reads)(word)
    }
    return [...new Set(wordsIn(text))].filter((word) => !isAllowed(word))
  }
}

/** Makes a value when it is first needed, and again only for another `version`. */
function remembered<Value>(make: () => Value): (version?: number) => Value {
  let last: { version?: number; value: Value } | undefined
  return (version) => (last = last && last.version === version ? last : { version, value: make() }).value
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
  const isTyped = vocabularyOf([typed])
  const chosen = wordsIn(queries).filter((word) => word.length >= 3 && !isTyped(word))
  return sources.some((source) => isSame(source.url)) && !echoes(url, chosen, toolbox.privateIn(queries, 'search'))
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

/**
 * Some sites answer any search with a page whose address repeats the query. An honest address shares words with its
 * query too, so outside the parameters only those count that could not be sent now.
 */
function echoes(url: string, chosen: string[], withheld: string[]): boolean {
  const address = unescape(url).toLowerCase()
  const parameters = address.replace(/^[^?#]*/, '')
  return chosen.some((word) => (withheld.includes(word) ? address : parameters).includes(word.toLowerCase()))
}
