import { commonWords } from '@va/contract/commonWords'
import { sql } from 'drizzle-orm'
import { isUnspaced, wordsOf } from '../../format/words'
import type { Db } from '../db/database'
import { fromUserColumns, userColumns } from '../ledger/records'
import { formsOf } from '../ledger/searchIndex'
import type { UserRecord } from '../ledger/userRecord'

/** A record that shares only these with a question stays on the device. */
const stopWords: ReadonlySet<string> = new Set(wordsOf(commonWords))

/** The same, in scripts without spaces: Japanese endings, Chinese function words and Korean particles. */
const stopCharacters =
  /[\u3041-\u309F]+|什[么麼]|怎[么麼][样樣]?|多少|哪[里裡个個]|[这這那上下][个個]月?|[今明昨][天日年]|[今先来]月|可以|告[诉訴]|一[下个個]|[时時]候|[我你他她私的了是在吗嗎呢吧请請何们們]|(?:에서|으로|[은는을를의에])$|^(?:오늘|내일|어제|이번|얼마나?|어떻게|무엇|언제|어디|뭐야|알려줘|보여줘)$|ฉัน|อะไร|เท่าไห?ร่?|ที่|ของ|ครับ|ค่ะ|ไหม|วันนี้/

const mostKeywords = 48
const hitsPerKeyword = 2000

/** Where nothing marks the end of a word, each stretch of about a word's length may be one. */
function stretchesOf(run: string): string[] {
  const characters = [...run]
  const length = /[\u0E00-\u17FF]/.test(run) ? 4 : /[\u30A1-\u30FC]/.test(run) ? 3 : 2
  if (characters.length <= length) return characters.length > 1 || /[\u3400-\u9FFF]/.test(run) ? [run] : []
  return characters.slice(length - 1).map((_, i) => characters.slice(i, i + length).join(''))
}

export function keywordsOf(text: string): string[] {
  const keywords = wordsOf(text).flatMap((word) => {
    if (!isUnspaced(word)) return word.length > 1 && !stopWords.has(word) && !/^\d\d$/.test(word) ? [word] : []
    return word.split(stopCharacters).flatMap((run) => run.split(/([\u30A1-\u30FC]+)/).flatMap(stretchesOf))
  })
  return [...new Set(keywords)]
}

/** The records that share the most words with a question; among equals, the rarer words and then the later entry. */
export async function keywordMatches(db: Db, question: string, limit: number): Promise<UserRecord[]> {
  const keywords = keywordsOf(question).slice(0, mostKeywords)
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
  const rows = await db.values(sql`
    SELECT ${userColumns} FROM json_each(${JSON.stringify(best)}) AS best CROSS JOIN records ON seq = best.value
    ORDER BY best.key`)
  return rows.map(fromUserColumns)
}
