import { limits } from '@va/contract/limits'
import { countCharacters } from '@va/contract/text'
import { textUpTo } from '@va/contract/schemas'
import { type } from 'arktype'
import { eq, sql } from 'drizzle-orm'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { fold } from '../../format/words'
import type { Ports } from '../../ports'
import type { Database, Db } from '../db/database'
import { Instant } from '../ledger/userRecord'

export const facts = sqliteTable('facts', {
  id: text().primaryKey(),
  text: text().notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
})

/** One line of About me. */
export type Fact = typeof facts.$inferSelect

/** A function, because this store opens before arktype is loaded. */
export const factSchema = (): type.Any<
  Pick<Fact, 'id' | 'text'> & Record<'createdAt' | 'updatedAt', typeof Instant.t>
> =>
  type({
    '+': 'delete',
    id: '0 < string <= 200',
    text: textUpTo(limits.factCharacters),
    createdAt: Instant,
    updatedAt: Instant,
  })

export const listFacts = (db: Db): Promise<Fact[]> =>
  db
    .select()
    .from(facts)
    .orderBy(facts.createdAt, sql`rowid`)

/** Names a fact in its present words, without holding them. */
export const versionOfFact = ({ id, updatedAt }: Fact): string => `${id} ${updatedAt}`

export const tidyFact = (words: string): string => words.replace(/\s+/g, ' ').trim()

export const findFact = (all: Fact[], words: string): Fact | undefined =>
  all.find((fact) => fold(fact.text) === fold(tidyFact(words)))

/** Why these words cannot join the others. */
export function factProblem(words: string, others: Fact[]): string | undefined {
  if (!tidyFact(words)) return 'Enter something to remember.'
  if (countCharacters(tidyFact(words)) > limits.factCharacters)
    return `Use at most ${limits.factCharacters} characters.`
  return findFact(others, words) && 'That is already in About me.'
}

export const factsAreFull = `About me holds ${limits.facts} facts. Remove one to make room.`

/** Adds or rewords a fact. A rewording is dated later whatever the clock says, so that sharing notices it. */
export async function putFact(db: Db, id: string, words: string, now: Date): Promise<void> {
  const [stored] = await db.select().from(facts).where(eq(facts.id, id))
  if (stored?.text === tidyFact(words)) return
  const updatedAt = new Date(Math.max(+now, stored ? Date.parse(stored.updatedAt) + 1 : 0)).toISOString()
  await mergeFacts(db, [factSchema().assert({ createdAt: updatedAt, ...stored, id, text: tidyFact(words), updatedAt })])
}

/** The later wording stays, and words that are here already are not added again. Gives how many were stored. */
export async function mergeFacts(db: Db, list: Fact[]): Promise<number> {
  const own = await listFacts(db)
  const newer = list.filter(
    (fact) =>
      !findFact(own, fact.text) && !own.some(({ id, updatedAt }) => id === fact.id && updatedAt >= fact.updatedAt),
  )
  for (const fact of newer) await db.insert(facts).values(fact).onConflictDoUpdate({ target: facts.id, set: fact })
  return newer.length
}

export type FactStore = {
  list: () => Promise<Fact[]>
  save: (id: string, words: string) => Promise<void>
  /** Gives a function that puts it back. */
  remove: (id: string) => Promise<() => Promise<void>>
}

export function factStore({ read, write, erase }: Database, now: Ports['now']): FactStore {
  return {
    list: () => read(listFacts),
    save: (id, words) => write(['records'], (db) => putFact(db, id, words, now())),
    async remove(id) {
      const removed = await erase(['records'], (db) => db.delete(facts).where(eq(facts.id, id)).returning())
      return () => write(['records'], async (db) => void (await mergeFacts(db, removed)))
    },
  }
}
