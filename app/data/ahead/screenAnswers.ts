import { dayOf, formatDay } from '@va/contract/day'
import { omit, type Fields } from '@va/contract/json'
import { shortenPeriod } from '@va/contract/query/period'
import { queryOf } from '@va/contract/query/meaning'
import { asWritten } from '@va/contract/screen/shorthand'
import { componentToText, parseScreen, type KitComponent } from '@va/contract/screen/spec'
import { desc, eq, sql } from 'drizzle-orm'
import type { Database, Db } from '../db/database'
import { inSlices } from '../files/files'
import { indexSaved } from '../screens/findSaved'
import { savedScreens, screens } from '../screens/screens'
import { turns } from '../turns/turn'
import { dotted, type Finding, type QuickAnswer } from './answer'
import { describeFilter } from './describeMoney'
import { answerMoney } from './moneyAnswers'
import { worded, type Worded } from './names'
import { readQuestion } from './readQuestion'
import type { Dictionary } from './spelling'
import { bestNamed, excerptOf, tellingWords, withWordInTitle } from './writtenAnswers'

type Titled = Worded & { id: string; title: string; at: string }

/** The saved screens, and the earlier questions whose screen holds a query. The newest come first. */
export type Screens = { saved: Titled[]; asked: Titled[]; dictionary: Dictionary }

const most = { screens: 500, wordCharacters: 1000, questionCharacters: 200 }

export async function readScreens(database: Database): Promise<Screens> {
  // On a full disk, a screen that has no words yet is found by its title.
  await indexSaved(database).catch(() => {})
  const { id, title, savedAt, words } = savedScreens
  const hasQuery = ['spending', 'records', 'measurements', 'calendar'].map((key) => sql`instr(spec, ${`"${key}":{`})`)
  const stored = await database.read(async (db) => ({
    saved: await db
      .select({
        id,
        title: sql<string>`ifnull(nullif(trim(spec ->> 'title'), ''), ${title})`,
        at: savedAt,
        text: sql<string | null>`substr(${words}, 1, ${most.wordCharacters})`,
      })
      .from(savedScreens)
      .innerJoin(screens, eq(screens.id, id))
      .orderBy(desc(savedAt))
      .limit(most.screens),
    asked: await db.values<[string, string, string]>(sql`
      SELECT recent.id, question, recent.created_at
      FROM (SELECT id, thread_id, position, question, created_at, state, edit, provider FROM turns ORDER BY position DESC LIMIT ${most.screens}) AS recent
      CROSS JOIN threads ON threads.id = thread_id CROSS JOIN screens ON screens.id = recent.id
      WHERE NOT is_hidden AND recent.state = 'done' AND edit ISNULL AND length(question) <= ${most.questionCharacters}
        AND provider NOTNULL AND (${sql.join(hasQuery, sql` OR `)})
      ORDER BY position DESC`),
  }))
  const found: Screens = { saved: [], asked: [], dictionary: new Map() }
  await inSlices(stored.saved, ({ text, ...each }) =>
    found.saved.push({ ...each, ...worded(each.title, text ?? '', found.dictionary) }),
  )
  await inSlices(stored.asked, ([id, title, at]) =>
    found.asked.push({ id, title, at, ...worded(title, '', found.dictionary) }),
  )
  return found
}

async function readComponents(db: Db, id: string): Promise<KitComponent[]> {
  const [row] = await db.select({ screen: screens.screen }).from(screens).where(eq(screens.id, id))
  return parseScreen(row?.screen)?.components ?? []
}

/** A row quotes only what was written. The figures that a saved screen keeps may be long out of date. */
export async function savedAnswers(
  words: string[],
  { read, today }: Finding,
  { saved }: Screens,
  isLoose = false,
): Promise<QuickAnswer[]> {
  const answers: QuickAnswer[] = []
  const reading = readQuestion(words, today, { isTimeless: isLoose })
  for (const each of bestNamed(withWordInTitle(saved, words), reading, isLoose).slice(0, 2)) {
    const components = await read(['screen', each.id], (db) => readComponents(db, each.id))
    const text = components
      .filter((component) => !queryOf(component))
      .map(componentToText)
      .join('\n')
      .slice(0, 4000)
    const detail = dotted(`Saved ${formatDay(dayOf(new Date(each.at)))}`, excerptOf(text, words, each))
    answers.push({ kind: 'saved', label: each.title, detail, figures: [], opens: { savedId: each.id } })
  }
  return answers
}

/** A model's words were about the figures of their day, so only its queries come along, named by what they read. */
function withoutWording(component: KitComponent): Fields {
  const query = queryOf(component)
  const name = query?.source === 'spending' ? describeFilter(query) : undefined
  return { ...omit(asWritten(component), 'title', 'body'), [component.type === 'card' ? 'card' : 'title']: name }
}

/** The latest question that holds all the typed words, once they are at least half of its own. */
export async function earlierAnswers(words: string[], finding: Finding, { asked }: Screens): Promise<QuickAnswer[]> {
  const typed = tellingWords(words)
  const earlier = asked.find(({ inTitle }) => {
    // In their order, since "Tesco but not Aldi" is another question than "Aldi but not Tesco".
    const met = inTitle.reduce((count, word) => count + Number(word === typed[count]), 0)
    return met > 0 && met === typed.length && 2 * met >= tellingWords(inTitle).length
  })
  if (!earlier) return []
  const { components, turn } = await finding.read(['turn', earlier.id], async (db) => ({
    components: (await readComponents(db, earlier.id)).filter((each) => queryOf(each)),
    turn: (await db.select({ reads: turns.reads }).from(turns).where(eq(turns.id, earlier.id)))[0],
  }))
  const lead = components[0] && queryOf(components[0])
  if (!lead || !turn) return []
  const opens = { title: '', ui: components.map(withoutWording), reads: turn.reads }
  const { source, from, to, ...query } = lead
  if (source !== 'spending')
    return [{ kind: 'earlier', label: earlier.title, detail: 'Asked before · Opens as of today', figures: [], opens }]
  const answer = await answerMoney({ period: shortenPeriod({ from, to }) ?? 'all', query, isGuess: true }, finding)
  return answer
    ? [
        {
          kind: 'earlier',
          label: answer.label,
          detail: dotted(answer.detail, `“${earlier.title}”`),
          figures: answer.figures,
          opens,
        },
      ]
    : []
}
