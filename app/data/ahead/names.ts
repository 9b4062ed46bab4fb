import type { Schedule } from '@va/contract/plan'
import { sql } from 'drizzle-orm'
import { readJson, type Database, type Db } from '../db/database'
import { inSlices } from '../files/files'
import { listAccounts } from '../ledger/accounts'
import { listBudgets } from '../ledger/budgets'
import { recordsRevision } from '../ledger/records'
import { knownCategories } from '../ledger/spendingTotals'
import { phrasesIn } from '../payees/phrases'
import { listTrackers } from '../query/names'
import { categoryPhrases, currencyPhrases, currencyPlaces, topics } from './lexicon'
import { addWords, meaningOf, singular, tokensOf, type Dictionary } from './spelling'

/** What a phrase names in the ledger, as the keys of a query. */
export type Subject = {
  category?: string
  payee?: string
  match?: string
  account?: string
  currency?: string
  of?: 'income'
}

type Payee = { name: string; words: string; isIncome: boolean }

/** The meanings of a title's words, and of all the words under it. */
export type Worded = { inTitle: string[]; inText: Set<string> }
export type Written = Schedule & Worded & { id: string; kind: 'plan' | 'note'; title: string; body?: string }
export type Tracker = { title: string; unit: string | null; inTitle: string[] }

/** All that words can name in the records. It is held in memory, so that a key costs no look-up. */
export type Names = {
  revision: number
  hasMoney: boolean
  /** By `phraseKey`. "Food" has two subjects. */
  subjects: Map<string, Subject[]>
  payeesByWord: Map<string, Payee[]>
  trackers: Tracker[]
  written: Written[]
  dictionary: Dictionary
}

/** "Pure Gym" is PureGym, and "sainsbury" Sainsbury's. */
export const phraseKey = (words: string[]): string => words.map(singular).join('')
const keyOf = (phrase: string): string => phraseKey(tokensOf(phrase))
const spacedOut = (words: string[]): string => ` ${words.map(singular).join(' ')} `

export function worded(title: string, text: string, dictionary: Dictionary): Worded {
  const [head, rest] = [tokensOf(title), tokensOf(text)]
  addWords(dictionary, [...head, ...rest])
  // "Check-up" is also typed as one word.
  const pairs = head.slice(1).map((word, i) => head[i] + word)
  return { inTitle: head.map(meaningOf), inText: new Set([...head, ...pairs, ...rest].map(meaningOf)) }
}

const most = { categories: 500, payees: 30_000, written: 1000, bodyCharacters: 1000, payeesInLabel: 4 }

/** It leaps from one payee to the next in the index. One that was ever paid is no source of income. */
const readPayees = (db: Db): Promise<[name: string, kind: string][]> =>
  readJson(
    db,
    sql`WITH payees (name) AS (
        SELECT '' UNION ALL SELECT (SELECT min(payee_key) FROM records WHERE payee_key > name) FROM payees
        WHERE name NOT NULL LIMIT ${most.payees})
      SELECT json_group_array(json_array(ifnull(payee, title), kind)) FROM records WHERE seq IN (
        SELECT ifnull(
          (SELECT seq FROM records INDEXED BY records_by_payee WHERE payee_key = name AND kind = 'spending'),
          (SELECT seq FROM records INDEXED BY records_by_payee WHERE payee_key = name AND kind = 'income'))
        FROM payees WHERE name <> '')`,
  )

/** `json_patch` leaves out the fields that are null. */
const readWritten = (db: Db, kind: Written['kind']): Promise<Omit<Written, keyof Worded>[]> =>
  readJson(
    db,
    sql`SELECT json_group_array(json_patch('{}', json_object('id', id, 'kind', kind, 'title', title, 'date', date,
        'body', substr(body, 1, ${most.bodyCharacters}), 'time', time, 'repeat', repeat, 'done', done)))
      FROM (SELECT * FROM records WHERE kind = ${kind} ORDER BY date DESC LIMIT ${most.written})`,
  )

/** The payees that hold one of these phrases: by name while a label can list them, and otherwise by the phrases. */
export function payeesHolding(phrases: string[], { payeesByWord }: Pick<Names, 'payeesByWord'>): Subject | undefined {
  const found = phrases.flatMap((phrase) => {
    const words = tokensOf(phrase)
    const sought = spacedOut(words)
    const all = payeesByWord.get(singular(words[0] ?? ''))?.filter((each) => each.words.includes(sought)) ?? []
    // Uber is not Uber Eats.
    const exact = all.filter((each) => each.words === sought)
    return all.length > 0 ? { phrase, payees: exact.length > 0 ? exact : all } : []
  })
  const payees = [...new Set(found.flatMap((each) => each.payees))]
  if (payees.length === 0) return undefined
  return payees.length > most.payeesInLabel ? { match: found.map(({ phrase }) => phrase).join('|') } : subjectOf(payees)
}

const subjectOf = (payees: Payee[]): Subject => ({
  payee: payees.map(({ name }) => name.replaceAll('|', ' ')).join('|'),
  ...(payees.every(({ isIncome }) => isIncome) && { of: 'income' }),
})

export async function readNames({ read }: Database): Promise<Names> {
  const stored = await read(async (db) => ({
    revision: await recordsRevision(db),
    categories: await knownCategories(db, most.categories),
    budgets: await listBudgets(db),
    accounts: await listAccounts(db),
    trackers: await listTrackers(db),
    payees: await readPayees(db),
    written: [...(await readWritten(db, 'plan')), ...(await readWritten(db, 'note'))],
  }))
  const dictionary: Dictionary = new Map()
  const subjects: Names['subjects'] = new Map()
  const payeesByWord: Names['payeesByWord'] = new Map()
  /** The first to claim a phrase keeps it. */
  function name(words: string[], named: Subject[]): void {
    const key = phraseKey(words)
    if (named.length === 0 || subjects.has(key)) return
    subjects.set(key, named)
    addWords(dictionary, words)
  }
  const nameAll = (list: string, named: Subject[]): void =>
    phrasesIn(list).forEach((each) => name(tokensOf(each), named))
  const categoriesCalled = (names = ''): Subject[] =>
    names.split('|').flatMap((each) => subjects.get(keyOf(each))?.filter(({ category }) => category) ?? [])

  for (const category of [...stored.categories, ...stored.budgets.map((each) => each.category)])
    if (category) name(tokensOf(category), [{ category }])
  const trackers = stored.trackers.map((each) => ({ ...each, ...worded(each.title, '', dictionary) }))
  for (const account of stored.accounts) name(tokensOf(account.name), [{ account: account.name }])

  await inSlices(stored.payees, ([label, kind]) => {
    const words = tokensOf(label)
    const payee = { name: label, words: spacedOut(words), isIncome: kind === 'income' }
    name(words, [subjectOf([payee])])
    for (const word of words.map(singular)) if (!payeesByWord.get(word)?.push(payee)) payeesByWord.set(word, [payee])
  })

  for (const [names, list] of Object.entries(categoryPhrases)) nameAll(list, categoriesCalled(names))
  for (const [list, payees, category] of topics) {
    const found = payeesHolding(phrasesIn(payees), { payeesByWord })
    nameAll(list, found ? [found] : categoriesCalled(category))
  }
  for (const [currency, list] of Object.entries(currencyPhrases)) nameAll(list, [{ currency }])
  for (const [currency, list] of Object.entries(currencyPlaces))
    if (stored.accounts.length > 0 && stored.accounts.every((each) => each.currency !== currency))
      for (const place of phrasesIn(list)) nameAll(`in ${place}`, [{ currency }])
  // Whoever has an appointment at the vet is a pet.
  for (const { title } of stored.written.filter((each) => /\bvets?\b/i.test(each.title)))
    for (const pet of title.match(/(?!Vet)\p{Lu}\p{L}+(?=['’]s| (?:to|at) the vet)/gu) ?? [])
      name(tokensOf(pet), categoriesCalled('Pets'))
  const accountsThat = (test: (account: (typeof stored.accounts)[number]) => boolean): Subject[] =>
    stored.accounts.filter(test).map((each) => ({ account: each.name }))
  nameAll(
    'credit card, card',
    accountsThat(({ isCard }) => isCard),
  )
  for (const word of stored.accounts.flatMap((each) => tokensOf(each.name)))
    name(
      [word],
      accountsThat((each) => tokensOf(each.name).includes(word)),
    )

  const written: Written[] = []
  await inSlices(stored.written, (each) =>
    written.push({ ...each, ...worded(each.title, each.body ?? '', dictionary) }),
  )
  const hasMoney = stored.categories.length + stored.payees.length > 0
  return { revision: stored.revision, hasMoney, subjects, payeesByWord, trackers, written, dictionary }
}
