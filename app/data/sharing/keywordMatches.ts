import { sql } from 'drizzle-orm'
import { isUnspaced, wordsOf } from '../../format/words'
import type { Db } from '../db/database'
import { fromUserColumns, userColumns } from '../ledger/records'
import { formsOf } from '../ledger/searchIndex'
import type { UserRecord } from '../ledger/userRecord'

const lists = {
  en: `a about above after again all also am an and any anything are as at be because been before being best between both
    but by can can't could day days did didn't do does doesn't doing don't done down during each else ever every few find
    for from get give go going good got had has have he help her here him his how i i'd i'll i'm i've if in into is it
    it's its just know last less let like list long look made make many may me might month months more most much must my
    need new next no not now of off on once one only or other our out over own per please same see she should show so
    some something such take tell than thanks that that's the their them then there these they thing things this those
    through time to today tomorrow too two under until up us use very vs want was way we week weeks were what what's when
    where where's which while who who's whom why will with without would year years yes yesterday you your`,
  de: `aber alle als am an auch auf aus bei bin bis bitte das dass dem den der des die diese diesem diesen dieser du ein
    eine einem einen einer er es für gibt hab habe haben hat heute ich im ist jahr kann letzte letzten mein meine meinem
    meinen meiner mich mir mit monat nach nicht noch oder sich sie sind über um und uns viel vom von vor wann war warum
    welche wer wie wir wird wo woche zeig zeige zu zum zur`,
  es: `al año como con cual cuando cuanto de del dime donde el ella en es esta este esto fue ha hay hoy la las le lo los
    más mes mi mis muestra muéstrame muy para pero por que quien se semana ser si sin sobre son su sus te tengo tu un una
    uno yo`,
  fr: `ai au aujourd'hui aux avec ce ces cette combien comment dans elle est et il je les ma mais moi mois mon montre ne
    nous ont ou par pas plus pour pourquoi qu quand quel quelle quelles quels qui quoi sa semaine ses sont sur une vous`,
  it: `alla che chi ci cosa da dei della di dove gli ho mese mia mie miei mio mostrami nel nella non quale questa questo sono`,
  pt: `ao com da das dos ele em eu foi isso meu meus minha minhas na não nas nos onde os qual quando quanto quem são tem uma`,
  nl: `aan dat deze dit een heb het hoe hoeveel ik maand mijn naar niet op van voor waar wat zijn`,
  ru: `без бы был где для до если есть же за из или как какой когда кто ли меня мне мои мой моя мы на не но он она они от по
    покажи про сколько так то что это этом`,
  ar: `في من على إلى عن ما ماذا هل كم كيف هذا هذه أنا مع`,
  hi: `का की के को में से है हैं और पर क्या मैं मैंने मेरा मेरी मेरे यह इस कितना`,
}

/** Words that say nothing of a question's subject. A record that shares only these with it stays on the device. */
const stopWords: ReadonlySet<string> = new Set(wordsOf(Object.values(lists).join(' ')))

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
