import type { Category } from './bankRow'
import { completed, cutHint, cutName, gluedHint, wrappedHint } from './nearMatches'
import { type Entry, type Evidence, findEntries, findFaint, isAtHome, strengths } from './payeeIndex'
import { bankWords, keyOf, longestOnly, type Match } from './phrases'

export type Payee = {
  name: string
  category?: Category
  evidence?: Evidence
  /** The whole name is a known one, but others bear it too. */
  isAmbiguous?: boolean
}

/** Whether more than a stray word tells what was paid for. */
export const isTrader = ({ evidence }: Payee): boolean =>
  !!evidence && strengths.indexOf(evidence) < strengths.indexOf('local')

export const isTentative = ({ evidence }: Payee): boolean =>
  evidence === 'local' || evidence === 'aside' || evidence === 'opening'

/** Shorter names turn up by chance, in references and in other names. */
const distinctiveLength = 6
const shortestHint = 4
// "盒马" or "ファミマ", but not "イオン", which is also part of "ライオン".
const distinctiveInAsia = /[一-鿿]{2}|[ァ-ヺ]{4}|[가-힣]{3}/
export const highStreet = new Set<Category | undefined>(['Groceries', 'Shopping', 'Transport'])
/** A traveller pays another country's shops, but not its landlords or utilities. */
const paidAtHome = new Set<Category | undefined>(['Housing', 'Bills', 'Education', 'Subscriptions', 'Giving'])

const isAbroad = (entry: Entry, currency?: string): boolean => !!entry.home && !!currency && !isAtHome(entry, currency)

/** A country's word means nothing in another, nor where the country is unknown. */
const mayCount = (entry: Entry, currency?: string): boolean =>
  !entry.home ||
  (entry.name ? !isAbroad(entry, currency) || !paidAtHome.has(entry.category) : isAtHome(entry, currency))

/** Who was paid and for what, from all that the bank wrote and the name in it. A doubtful match gives none. */
export function recognisePayee(text: string, cleaned: string, currency?: string): Payee {
  const key = keyOf(cleaned)
  const words = bankWords(text)
  const letters = words.join('')
  const nameStart = letters.indexOf(key)
  const nameEnd = nameStart + key.length
  const matches = findEntries(words).filter(({ meaning }) => mayCount(meaning, currency))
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
    const as = (role: Evidence, name?: string): Match<Entry>[] => [
      { ...match, meaning: { role, category: meaning.category, name } },
    ]
    if (isAbroad(meaning, currency)) return opensName && isWholeName ? as('opening') : []
    if (opensName && (!meaning.alone || isWholeName)) return [match]
    if (opensName && isAtHome(meaning, currency)) return as('local')
    if (opensName) return meaning.role === 'name' && end - start > 2 ? as('opening') : []
    const isBranch =
      meaning.role === 'name' && highStreet.has(meaning.category) && end - start > 2 && letters.startsWith('000', end)
    // In "ENI29026 PARMA", the chain and its number look like a code before the name.
    if (isBranch && start === 0) return as('opening', meaning.name)
    if (isAtHome(meaning, currency) && end - start >= shortestHint && !isBranch) return as('opening')
    if (meaning.alone && !isBranch) return []
    const isDistinctive = end - start >= distinctiveLength || distinctiveInAsia.test(letters.slice(start, end))
    if (!isDistinctive && !isBranch && end - start < shortestHint) return []
    const role = isDistinctive && !meaning.alone && meaning.role === 'name' ? 'mention' : 'aside'
    // A subscription is found by its payee, so it goes by its name whatever the bank puts first.
    return as(role, role === 'mention' && meaning.category === 'Subscriptions' ? meaning.name : undefined)
  })

  const entries = [...longestOnly(credible).map(({ meaning }) => meaning), completed(key)]
  if (!entries.some((entry) => entry?.category)) {
    const glued = words.map((word) => gluedHint(word) ?? wrappedHint(word))
    entries.push(cutName(key), cutHint(cleaned), ...glued)
  }
  // A shop's subscription is named further on: "AMAZON EU … AMZNPrime".
  const service = entries.find((entry) => entry?.role === 'mention' && entry.name)
  if (service?.name && service.name.startsWith(entries[0]?.name ?? '\0'))
    return { name: service.name, category: service.category, evidence: 'name' }
  for (const evidence of strengths) {
    const found = entries.filter((candidate) => candidate?.role === evidence)
    const entry = found.find((each) => each && isAtHome(each, currency)) ?? found[0]
    if (!entry) continue
    // "Tesco Petrol" is kept apart from "Tesco", or a rule for the one would take in the other.
    const known = entries.find((other) => other?.name && other.category === entry.category)
    const name = entry.name ?? known?.name ?? cleaned
    return { name, category: entry.category, evidence, isAmbiguous: entry.alone && !isAtHome(entry, currency) }
  }
  return { name: cleaned }
}

/** A last resort for a payee that was not recognised: a faint word of the `text`, from the `name` on. */
export function faintCategory(text: string, name: string, currency?: string): Category | undefined {
  const words = bankWords(text)
  const nameStart = words.join('').indexOf(keyOf(name))
  const found = findFaint(words).filter(({ meaning, end }) => end > nameStart && mayCount(meaning, currency))
  const isMisleading = ({ start, end }: Match<Entry>): boolean =>
    findEntries(words).some((it) => it.meaning.role === 'misleading' && it.start <= start && it.end >= end)
  return longestOnly(found).find((match) => !isMisleading(match))?.meaning.category
}
