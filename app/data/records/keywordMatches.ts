import { inArray, sql } from 'drizzle-orm'
import { isUnspaced, wordsOf } from '../../format/words'
import type { Db } from '../db/database'
import { formsOf } from './searchIndex'
import { stopCharacters, stopWords } from './stopWords'
import { records, toUserRecord } from './tables'
import type { UserRecord } from './userRecord'

const mostKeywords = 48
const hitsPerKeyword = 2000

/** Where nothing marks the end of a word, each stretch of about a word's length may be one. */
function stretchesOf(run: string): string[] {
  const characters = [...run]
  const length = /[\u0E00-\u17FF]/.test(run) ? 4 : /[\u30A1-\u30FC]/.test(run) ? 3 : 2
  if (characters.length <= length) return characters.length > 1 || /[\u3400-\u9FFF]/.test(run) ? [run] : []
  return characters.slice(length - 1).map((_, i) => characters.slice(i, i + length).join(''))
}

function keywordsOf(question: string): string[] {
  const keywords = wordsOf(question).flatMap((word) => {
    if (!isUnspaced(word)) return word.length > 1 && !stopWords.has(word) && !/^\d\d$/.test(word) ? [word] : []
    return word.split(stopCharacters).flatMap((run) => run.split(/([\u30A1-\u30FC]+)/).flatMap(stretchesOf))
  })
  return [...new Set(keywords)].slice(0, mostKeywords)
}

/** The records that share the most words with a question; among equals, the rarer words and then the later entry. */
export async function keywordMatches(db: Db, question: string, limit: number): Promise<UserRecord[]> {
  const keywords = keywordsOf(question)
  if (keywords.length === 0) return []
  const scores = new Map<number, number>()
  const hitLists = await db.values<[string]>(sql`
    SELECT (SELECT json_group_array(rowid)
      FROM (SELECT rowid FROM record_words(keyword.value) ORDER BY rowid DESC LIMIT ${hitsPerKeyword}))
    FROM json_each(${JSON.stringify([...new Set(keywords.map(formsOf))])}) AS keyword`)
  for (const [json] of hitLists) {
    const hits: number[] = JSON.parse(json)
    const weight = 1 + 1 / (mostKeywords * hits.length)
    for (const seq of hits) scores.set(seq, (scores.get(seq) ?? 0) + weight)
  }
  const best = [...scores]
    .sort(([seqA, a], [seqB, b]) => b - a || seqB - seqA)
    .slice(0, limit)
    .map(([seq]) => seq)
  const rows = await db.select().from(records).where(inArray(records.seq, best))
  return rows.sort((a, b) => best.indexOf(a.seq) - best.indexOf(b.seq)).map(toUserRecord)
}
