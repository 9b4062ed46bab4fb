import { dayNumber, formatDay, type Day } from '@va/contract/day'
import { dueFrom, isDoneOn } from '@va/contract/plan'
import { daysOf, expandPeriod } from '@va/contract/query/period'
import { truncate } from '@va/contract/text'
import { formatCount } from '../../format/numbers'
import { describeRepeat } from '../../format/time'
import { wordsOf } from '../../format/words'
import { phrasesIn } from '../payees/phrases'
import { runQuery } from '../query/runQuery'
import { dotted, mostAnswers, nothingRecorded, type Finding, type QuickAnswer } from './answer'
import { looseWords, relations, type Cue } from './lexicon'
import type { Worded, Written } from './names'
import { describePeriod } from './readPeriods'
import { isFiller, isUnread, readQuestion, type Phrase, type Reading } from './readQuestion'
import { meaningOf, reworded, tokensOf, type Rewording } from './spelling'

const [loose, people] = [phrasesIn(looseWords), phrasesIn(relations)]
/** A plan or note that lacks these words is not what was asked for. */
const binding: (Cue | undefined)[] = [
  'unsupported',
  'except',
  'spend',
  'budget',
  'income',
  'average',
  'count',
  'streak',
]

export const tellingWords = (words: string[]): string[] => words.filter((word) => !isFiller(word)).map(meaningOf)

const mayOwn = (phrase: Phrase): boolean =>
  isUnread(phrase) && phrase.words.some((word) => word.endsWith('s') || people.includes(meaningOf(word)))

/** "Dad's birthday" is not Mum's, nor "Ella's passport" the user's own. A pet goes by its name or by its sort. */
const isAnothers = ({ inTitle, inText }: Worded, phrases: Reading['phrases']): boolean =>
  phrases.some((phrase, i) => {
    const [word = '', next = ''] = [phrase.words[0], phrases[i + 1]?.words[0]]
    return mayOwn(phrase) && next !== 'vet' && !inText.has(meaningOf(word)) && inTitle.includes(meaningOf(next))
  })

/**
 * Those that the words name best. One must hold them all, or else have most of them with one in its title.
 * With `isLoose`, one telling word of its title is enough.
 */
export function bestNamed<Item extends Worded>(items: Item[], { phrases, has }: Reading, isLoose = false): Item[] {
  const meanings = (some: Reading['phrases']): string[] => some.flatMap(({ words }) => tellingWords(words))
  const firm = (some: Reading['phrases']): string[] => meanings(some).filter((word) => !loose.includes(word))
  const [all, sought, needed] = [
    meanings(phrases),
    firm(phrases.filter(isUnread)),
    firm(phrases.filter(({ cue }) => binding.includes(cue))),
  ]
  // "Ella's birthday" does not name all that is Ella's.
  const things = firm(
    phrases.filter((each, i) => isUnread(each) && !(mayOwn(each) && phrases.slice(i + 1, i + 2).some(isUnread))),
  )
  const scores = items.map((item) => {
    const { inTitle, inText } = item
    const held = sought.filter((word) => inText.has(word)).length
    const titled = all.filter((word) => inTitle.includes(word)).length
    if (held + titled === 0 || isAnothers(item, phrases)) return 0
    if (isLoose) return things.some((word) => /\p{L}/u.test(word) && inTitle.includes(word)) ? 2 * held + titled : 0
    if (!needed.every((word) => inText.has(word))) return 0
    const isWholeTitle = inTitle.every((word) => isFiller(word) || all.includes(word))
    const isNamed =
      (held === sought.length && /\p{L}/u.test(sought.join())) ||
      (titled > 0 && 2 * held + Number(isWholeTitle || (held > 0 && has('plans', 'notes'))) > sought.length)
    return isNamed ? 2 * held + titled : 0
  })
  const best = scores.reduce((a, b) => Math.max(a, b), 1)
  return items.filter((_, i) => scores[i] === best)
}

export function withWordInTitle<Item extends Worded>(items: Item[], words: string[]): Item[] {
  const meanings = tellingWords(words)
  return items.filter(({ inTitle }) => meanings.some((word) => inTitle.includes(word)))
}

const excerptCharacters = 120

/** A text from the line that holds the most of the words that its title lacks. */
export function excerptOf(text: string, words: string[], { inTitle }: Worded): string {
  const sought = tellingWords(words).filter((word) => !inTitle.includes(word))
  const lines = text
    .split('\n')
    .map((line) => line.replace(/^[-•] /, '').trim())
    .filter(Boolean)
  const hits = lines.map((line) => tokensOf(line).filter((word) => sought.includes(meaningOf(word))).length)
  return truncate(dotted(...lines.slice(hits.indexOf(Math.max(...hits)))), excerptCharacters)
}

function distanceTo(day: Day, today: Day): string {
  const days = dayNumber(day) - dayNumber(today)
  return (
    ['Yesterday', 'Today', 'Tomorrow'][days + 1] ??
    (days > 0 ? `In ${formatCount(days, 'day')}` : `${formatCount(-days, 'day')} ago`)
  )
}

function rowOf(record: Written, day: Day, words: string[], { today, names }: Finding): QuickAnswer {
  const { id, kind, title, time, body = '' } = record
  const match = wordsOf(title).slice(0, 12).join(' ')
  const opens = { title, ui: [{ list: `${kind}s`, match }], from: { revision: names.revision, ids: [id] } }
  const excerpt = excerptOf(body, words, record)
  if (kind === 'note') return { kind, label: title, detail: excerpt || `Note of ${formatDay(day)}`, figures: [], opens }
  const date = formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'd MMM y')
  const detail = dotted(distanceTo(day, today), isDoneOn(record, day) && 'Done', describeRepeat(record), excerpt)
  return { kind, label: title, detail, figures: [time ? `${date}, ${time}` : date], opens }
}

/** "What's on next week", "my notes". */
async function listAnswer(reading: Reading, { read, today }: Finding): Promise<QuickAnswer[]> {
  const { has, hasOnly, periods, phrases } = reading
  if (
    !has('plans', 'next', 'notes') ||
    !hasOnly('plans', 'next', 'notes', 'many', 'when', 'saved') ||
    phrases.some(isUnread) ||
    periods.length > 1
  )
    return []
  const [kind, label] = has('notes') ? (['note', 'Notes'] as const) : (['plan', 'Plans'] as const)
  const [when = kind === 'plan' ? 'next-30-days' : 'all'] = periods
  const query = { source: `${kind}s` as const, ...expandPeriod(when), top: 4 }
  const { records, count } = await read(query, (db) => runQuery(db, query, today))
  const titles = records.map(({ title }) => title).join(', ') + (count > records.length ? '…' : '')
  const detail = dotted(describePeriod(when, today).replace(' so far', ''), titles || nothingRecorded)
  return [
    {
      kind,
      label,
      detail,
      figures: count > 0 ? [formatCount(count, kind)] : [],
      opens: { title: label, ui: [{ list: query.source, when }] },
    },
  ]
}

const rewordings: Rewording[] = [
  [/need to buy/, 'shopping list'],
  [/ no$/, ' number'],
  // The row has the whole day, and names it.
  [/(day|tomorrow) (?:morning|afternoon|evening|night)\b/, '$1'],
]

/** The plans and notes that the words name: what is to come from the soonest, then notes, then what is past. */
export async function writtenAnswers(words: string[], finding: Finding, isLoose = false): Promise<QuickAnswer[]> {
  const { today, names } = finding
  if (names.written.length === 0) return []
  const looksBack = words.some((word) => ['last', 'was', 'did'].includes(word))
  const reading = readQuestion(reworded(words, rewordings), today, {
    isAhead: !looksBack,
    isTimeless: isLoose,
  })
  const { from, to } = daysOf(reading.periods[0] ?? 'all', today)
  const named = ['plan', 'note'].flatMap((kind) =>
    bestNamed(
      names.written.filter((each) => each.kind === kind),
      reading,
      isLoose,
    ),
  )
  const titled = withWordInTitle(named, words)
  const ofKind = (kind: Written['kind']): Written[] =>
    (titled.length > 0 ? titled : named).filter((each) => each.kind === kind)
  const plans = (reading.has('notes', 'much', 'purchase', 'total') ? [] : ofKind('plan'))
    .map((record) => ({ record, day: dueFrom(record, from ?? today) ?? record.date }))
    .filter(({ day }) => day >= (from ?? day) && day <= (to ?? day))
    .sort((a, b) => a.day.localeCompare(b.day))
  const notes = (from && !reading.has('notes') ? [] : ofKind('note')).map((record) => ({ record, day: record.date }))
  const [ahead, past] = [plans.filter(({ day }) => day >= today), plans.filter(({ day }) => day < today).reverse()]
  const dated = looksBack ? [...past, ...ahead] : ahead.length > 0 ? ahead : past
  const found = reading.has('when', 'next', 'plans') ? [...dated, ...notes] : [...notes, ...dated]
  if (found.length === 0 && !isLoose) return listAnswer(reading, finding)
  return found.slice(0, mostAnswers).map(({ record, day }) => rowOf(record, day, words, finding))
}
