import type { AskRequest } from '@va/contract/ask'
import { parseLink } from '@va/contract/link'
import { unescape } from 'node:querystring'
import type { KnownLinks } from '../../tools/readPage'
import type { Toolbox } from '../../tools/toolbox'
import { earlierTurns, holdsPrivateData, looksEncoded, typedIn } from '../privateWords'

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
