import { limits } from '@va/contract/limits'
import { parseCurrency } from '@va/contract/money'
import { PayeeCategories, proposalMs, type Category } from '@va/contract/payees'
import { truncate } from '@va/contract/text'
import { fold } from '../../format/words'
import type { AskSources } from '../account/openStores'
import type { FailureCode } from '../relay/failureWording'
import { isConsented } from './mayShare'

const setOf = (words: string): Set<string> => new Set(words.split(/\s+/).map(fold))

/** These say when, or how much, wherever they stand. */
const alwaysTelling = setOf(`january february march april may june july august september october november december
  jan feb mar apr jun jul aug sep sept oct nov dec monday tuesday wednesday thursday friday saturday sunday
  yesterday today pounds quid pence dollars bucks cents euros rupees pesos francs yen`)

/** These do so only beside one of those, or beside a number. */
const sometimesTelling =
  setOf(`on at of for and the am pm st nd rd th mon tue wed thu fri sat sun pound dollar euro kr zł rs
  one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen
  nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand first second third fifth eighth ninth twelfth`)

const languages = 'de fr es pt it nl pl cs sv da nb fi tr id ru uk el ro hu'.split(' ')
let months: Record<'long' | 'short', Set<string>> | undefined

/** Some languages write a month differently after a day. */
function monthNames(month: 'long' | 'short'): Set<string> {
  const formats = languages.flatMap((language) => [
    new Intl.DateTimeFormat(language, { month }),
    new Intl.DateTimeFormat(language, { month, day: 'numeric' }),
  ])
  const dates = formats.flatMap((each) => Array.from({ length: 12 }, (_, i) => each.format(new Date(2000, i, 15))))
  return new Set(
    dates
      .join(' ')
      .match(/[\p{L}\p{M}]{3,}/gu)
      ?.map(fold),
  )
}

/** 三月十五日, 500円 and 3월, but not the 三 of 三越. */
const countedInCjk = /[\d〇零一二三四五六七八九十百千万两]+[年月日号元円块圓년월일원]/g
/** A word such as "Joe's" or "B&Q", or else a run of digits and currency signs. */
const piece = /[\p{L}\p{M}]+(?:['’&][\p{L}\p{M}]+)*|&|[\p{N}\p{Sc}]+/gu

/** A name's words without any amount or date: "Rent 14 Dec £950" is "Rent". */
export function withoutFigures(name: string): string {
  const { long, short } = (months ??= { long: monthNames('long'), short: monthNames('short') })
  const pieces = name.normalize('NFKC').replace(countedInCjk, ' 0 ').match(piece) ?? []
  const tells = (word: string): boolean =>
    /[\p{N}\p{Sc}]/u.test(word) || alwaysTelling.has(fold(word)) || long.has(fold(word))
  const mayTell = (word: string): boolean =>
    short.has(fold(word)) ||
    parseCurrency(word) !== undefined ||
    sometimesTelling.has(
      fold(word)
        .replace(/ieth$/, 'y')
        .replace(/(?<=.)th$/, ''),
    )

  const gone = pieces.map(tells)
  const places = [...pieces.entries()]
  for (const [i, word] of [...places, ...places.reverse()])
    if ((gone[i - 1] || gone[i + 1]) && mayTell(word)) gone[i] = true
  return truncate(pieces.filter((_, i) => !gone[i]).join(' '), limits.recordTitleCharacters)
}

/** Exactly what `proposeCategories` would send for these payees. */
export const namesToSend = (payees: string[]): string[] =>
  [...new Set(payees.map(withoutFigures))].filter((name) => name.length > 1).slice(0, limits.sharedRecords)

export type Proposals = Map<string, Category>

/** Asks the model about payees whose names the user has just been shown. Nothing else leaves, and nothing is stored. */
export async function proposeCategories(
  payees: string[],
  { stores: { consent }, relay, session }: Pick<AskSources, 'stores' | 'relay' | 'session'>,
  call = new AbortController(),
): Promise<Proposals | FailureCode | 'no_consent'> {
  const mayAsk = (): boolean => isConsented({}, consent.getState())
  const names = namesToSend(payees)
  const token = session.getState().current?.token
  if (!mayAsk()) return 'no_consent'
  if (!token) return 'unauthorized'
  if (names.length === 0) return new Map()

  const stopWatching = consent.subscribe(() => mayAsk() || call.abort())
  const deadline = setTimeout(() => call.abort(), proposalMs)
  const sent = await relay.send('/v1/payees', { token, body: { names }, signal: call.signal })
  const answer: unknown = sent.failure ?? (await sent.value.json().catch(() => undefined))
  clearTimeout(deadline)
  stopWatching()

  if (!mayAsk()) return 'no_consent'
  if (call.signal.aborted) return 'timeout'
  if (sent.failure === 'unauthorized') session.expire(token)
  if (!PayeeCategories.allows(answer)) return sent.failure ?? 'network'
  if ('error' in answer) return answer.error
  return new Map(
    payees.flatMap((payee) => {
      const category = answer.categories[names.indexOf(withoutFigures(payee))]
      return category ? [[payee, category] as const] : []
    }),
  )
}
