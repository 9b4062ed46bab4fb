import type { ComponentType } from '@va/contract/kit'
import { isProposal } from '@va/contract/kit/button'
import { withoutMarkup } from '@va/contract/markup/component'
import { formatAmount, toAmount } from '@va/contract/money'
import { componentToText, parseScreen, type KitComponent } from '@va/contract/screen/spec'
import { withResults } from '@va/contract/screen/stored'
import { truncate } from '@va/contract/text'
import { and, desc, eq, exists, inArray, lt, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { alias } from 'drizzle-orm/sqlite-core'
import { formatMeasure } from '../../format/measure'
import { formatCount } from '../../format/numbers'
import { fold } from '../../format/words'
import type { Db } from '../db/database'
import { screens } from '../screens/screens'
import { threads, turns, type Turn, type TurnState } from './turn'

/** A thread with the state of its newest turn. */
export type ThreadSummary = {
  id: string
  title: string
  updatedAt: string
  position: number
  turnId: string
  state: TurnState
  shape: ComponentType | null
  hint: string
}

export type ThreadQuery = { search?: string; before?: number }
/** `next` is the `before` of the following page. */
export type ThreadPage = { threads: ThreadSummary[]; next?: number }

const pageSize = 30
const searched = alias(turns, 'searched')

const hintCharacters = 120

function gistOf(component: KitComponent): string {
  const {
    type,
    props,
    coverage: { total, currency = '', tracked, gap, average, recurring, refunds, converted } = {},
  } = withoutMarkup(component)
  if (gap) return ''
  if (tracked)
    return `${tracked.name}: ${tracked.figures ? formatMeasure(tracked.latest) : `${formatCount(tracked.streak, 'day')} in a row`}`
  if (type === 'weather') return [props.place, props.days[0]?.summary].filter(Boolean).join(': ')
  if (type === 'button') return isProposal(props) ? props.label : ''
  const after = refunds ? '\nAfter refunds' : ''
  if (type === 'card' || total === undefined) return componentToText(component).slice(0, 2 * hintCharacters) + after
  return average || recurring ? '' : `${converted ? '≈ ' : ''}${formatAmount(toAmount(total), currency)}${after}`
}

/** What an answer comes to, in a line: what it changed, or its title and then the user's own figure or its first words. */
export function hintOf({ screen, results, edit }: Pick<Turn, 'screen' | 'results' | 'edit'>): string {
  const components = screen ? withResults(screen, results) : []
  const lead =
    components.find(({ origin, coverage }) => origin === 'records' && !coverage?.gap) ??
    components.find(({ type }) => type !== 'button') ??
    components[0]
  const lines = edit ? [edit.note] : [screen?.title ?? '', ...(lead ? gistOf(lead).split('\n') : [])]
  const parts = new Set(lines.map((line) => line.replace(/^[-•] /, '').trim()).filter(Boolean))
  return truncate([...parts].join(' · '), hintCharacters)
}

/** A space, or punctuation that is not inside a number or a name: that of `Lisbon?` but not of `1,250` or `node.js`. */
const betweenWords = /[\s;!?¿¡"“”«»()…、。]+|[.:](?=\s|$)|,(?!\d)/

/** An answer may have grouped a number's thousands in any way. */
function spellingsOf(word: string): string[] {
  const [, whole, fraction = ''] = /^(\d{4,15}|\d{1,3}(?:,\d{3})+)(\.\d+)?$/.exec(word) ?? []
  if (!whole) return [word]
  return ['', ',', '.', ' '].map((mark) => whole.replaceAll(',', '').replace(/\B(?=(\d{3})+$)/g, mark) + fraction)
}

const holds = (text: SQLWrapper, word: string): SQL | undefined =>
  or(...spellingsOf(word).map((spelling) => sql`instr(${text}, ${spelling})`))

/** Newest first. A search finds the threads that hold every word, in their name or any question or answer. */
export async function listThreads(db: Db, { search = '', before }: ThreadQuery): Promise<ThreadPage> {
  const words = fold(search).split(betweenWords).filter(Boolean)
  const hasEachWord = (words.length > 0 || !search ? words : [search]).map((word) =>
    or(
      holds(threads.nameWords, word),
      exists(
        db
          .select({ position: searched.position })
          .from(searched)
          .where(and(eq(searched.threadId, threads.id), holds(searched.words, word))),
      ),
    ),
  )
  const { id, title, updatedAt, lastPosition: position } = threads
  const page = await db
    .select({
      id,
      title,
      updatedAt,
      position,
      turnId: turns.id,
      state: turns.state,
      shape: turns.shape,
      hint: turns.hint,
    })
    .from(threads)
    .innerJoin(turns, eq(turns.position, position))
    .where(and(eq(threads.isHidden, false), before === undefined ? undefined : lt(position, before), ...hasEachWord))
    .orderBy(desc(position))
    .limit(pageSize)
  const unhinted = page.flatMap(({ turnId, hint }) => (hint === null ? turnId : []))
  const older =
    unhinted.length === 0
      ? []
      : await db
          .select({ id: turns.id, edit: turns.edit, screen: screens.screen, results: screens.results })
          .from(turns)
          .innerJoin(screens, eq(screens.id, turns.id))
          .where(inArray(turns.id, unhinted))
  const hints = new Map(older.map((turn) => [turn.id, hintOf({ ...turn, screen: parseScreen(turn.screen) ?? null })]))
  const hinted = page.map((row) => ({ ...row, hint: row.hint ?? hints.get(row.turnId) ?? '' }))
  return { threads: hinted, next: page[pageSize - 1]?.position }
}
