import { componentToText, parseScreen } from '@va/contract/screen/spec'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { and, desc, eq, gte, isNull, sql, type SQL } from 'drizzle-orm'
import { isUnspaced, wordsOf } from '../../format/words'
import type { Database, Db } from '../db/database'
import { savedScreens, screens } from './screens'

const { id, words } = savedScreens

const singular = (word: string): string => word.replace(/(?<=...)s$/, '')
const indexed = (text: string): string => ` ${[...new Set(wordsOf(text).map(singular))].join(' ')} `

/** The title's words, and on a second line the rest. Filled values are left out, so that they never decide what is sent. */
function wordsOfSaved(title: string, spec: unknown): string {
  const { title: own = '', components = [] } = parseScreen(spec) ?? {}
  const days = components.flatMap((each) => (each.type === 'agenda' ? each.props.items : []))
  const weekdays = days.map(({ start }) => format(parseISO(start.slice(0, 10)), 'EEEE'))
  return `${indexed(own.trim() || title)}\n${indexed([...components.map(componentToText), ...weekdays].join('\n'))}`
}

/** Gives words to the screens that were saved, changed or restored since the last search. */
export async function indexSaved(database: Database): Promise<void> {
  const unindexed = (db: Db): Promise<{ id: string; title: string; screen: unknown }[]> =>
    db
      .select({ id, title: savedScreens.title, screen: screens.screen })
      .from(savedScreens)
      .innerJoin(screens, eq(screens.id, id))
      .where(isNull(words))
      .limit(50)
  while ((await database.read(unindexed)).length > 0)
    await database.write([], async (db) => {
      for (const row of await unindexed(db))
        await db
          .update(savedScreens)
          .set({ words: wordsOfSaved(row.title, row.screen) })
          .where(eq(id, row.id))
    })
}

/** For the search field: the screens that hold every word, even in part. */
export const holdingAll = (search: string): SQL | undefined =>
  and(...wordsOf(search).map((word) => sql`instr(${words}, ${singular(word)})`))

/**
 * The screens that a question may be about, best first. One word in common says too little unless it is in the title,
 * which counts double, and a long question must share a third of its words.
 */
export async function matchingIds(db: Db, keywords: string[], where: SQL | undefined, most: number): Promise<string[]> {
  const points = keywords.map((word) => {
    const at = sql`instr(${words}, ${isUnspaced(word) ? word : ` ${singular(word)} `})`
    return sql`(${at} > 0) + (${at} BETWEEN 1 AND instr(${words}, char(10)))`
  })
  const score = sql`(${sql.join(points, sql` + `)})`
  const rows = await db
    .select({ id })
    .from(savedScreens)
    .where(and(gte(score, Math.max(2, keywords.length / 3)), where))
    .orderBy(desc(score), desc(savedScreens.savedAt))
    .limit(most)
  return rows.map((row) => row.id)
}
