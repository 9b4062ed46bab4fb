import type { AskRequest, EarlierTurn, SharedScreen } from '@va/contract/ask'
import { isFields } from '@va/contract/json'
import { limits } from '@va/contract/limits'
import { queryOf } from '@va/contract/query/meaning'
import { cutToFit } from '@va/contract/screen/cutToFit'
import { unfilled, type KitComponent } from '@va/contract/screen/spec'
import { truncate } from '@va/contract/text'
import { and, ne, sql } from 'drizzle-orm'
import type { AskSources } from '../account/openStores'
import { indexSaved, matchingIds } from '../screens/findSaved'
import type { SavedScreen } from '../screens/savedStore'
import { versionName, savedScreens } from '../screens/screens'
import type { Conversation } from '../turns/threadStore'
import { screenIdOf, type Opening, type StoredTurn } from '../turns/turn'
import { recordIdsIn, startAdmission, type Admission } from './mayShare'
import { firstPickShare, keywordsOf } from './pickRecords'
import { isPrivate, joinReads, type Reads, type Sent } from './reads'

type Asked = {
  question: string
  buttonReads: Reads | null
  threadId?: string
  about?: string | null
  opening?: Opening
}

/** A turn, or the saved screen that stands before a thread's first. */
type Earlier = Pick<
  StoredTurn,
  'id' | 'question' | 'buttonReads' | 'reads' | 'screen' | 'viewState' | 'changes' | 'edit'
> &
  Partial<Pick<StoredTurn, 'state' | 'errorCode' | 'working' | 'sent'>>

type SharedHistory = Pick<Admission, 'reads'> & {
  /** The records that what goes was written from. */
  inheritedIds: string[]
  shared: Pick<AskRequest, 'history' | 'about' | 'earlierQuestions' | 'savedScreens'>
  /** All the turns that go, in the order in which they bear on the question. */
  turns: EarlierTurn[]
  /** The id of the screen that the question is about. */
  about: string | null
  sent: Pick<Sent, 'history' | 'isScreenWithheld' | 'savedIds'>
}

/** Other screens give way to the one that the question is about, and to the records that it needs. */
const mostOfOthers = limits.sharedRecords * firstPickShare

/**
 * What may still be sent of a thread and of the saved screens: what the model wrote and the user did, and never what the
 * device filled in. Gives nothing if a button wrote the new question, and that may not be sent.
 */
export async function shareHistory(asked: Asked, sources: AskSources): Promise<SharedHistory | undefined> {
  const conversation: Conversation = asked.threadId
    ? await sources.stores.threads.conversation(asked.threadId, asked.about)
    : { opening: asked.opening ?? null, recent: [], subject: [], earlierQuestions: [] }
  const admission = startAdmission(sources)
  if (!(await admission.admit(asked.question, asked.buttonReads ?? {}, limits.sharedRecords))) return undefined

  const opening = await readOpening(conversation.opening, sources)
  const stored = new Map([...conversation.subject, ...conversation.recent].map((turn) => [turn.id, turn]))
  const all = withoutRetried([...opening, ...[...stored.values()].sort((a, b) => a.position - b.position)], asked)
  const recent = [...opening, ...conversation.recent].filter((turn) => all.includes(turn)).slice(-limits.historyTurns)
  const newest = all.findLast(({ screen, edit }) => screen ?? edit)
  const about = asked.about ?? (newest ? screenIdOf(newest) : null)
  const subject = all.find((turn) => screenIdOf(turn) === about)

  const shared = new Map<Earlier, EarlierTurn | undefined>()
  for (const turn of new Set([subject ?? [], [...recent].reverse()].flat()))
    shared.set(turn, await shareTurn(turn, all, turn === subject, admission, sources))
  const isInPlace = subject === recent.findLast((turn) => shared.get(turn)?.screen)
  const apart =
    subject && !isInPlace && (shared.get(subject)?.screen || !recent.includes(subject))
      ? shared.get(subject)
      : undefined
  const history = recent.flatMap((turn) => shared.get(turn) ?? []).filter((turn) => turn !== apart)
  const turns = history.concat(apart ?? [])
  const hasScreen = all.some((turn) => turn.screen && screenIdOf(turn) === about)

  const earlierQuestions = fitQuestions(conversation.earlierQuestions)
  const saved = await shareSaved(asked, opening[0]?.id, admission, sources)
  return {
    shared: {
      history,
      ...(apart && { about: apart }),
      ...(earlierQuestions.length > 0 && { earlierQuestions }),
      ...(saved.size > 0 && { savedScreens: [...saved.values()] }),
    },
    turns,
    about,
    reads: withoutOpened(admission.reads, opening[0]?.id),
    inheritedIds: recordIdsIn(admission.reads),
    sent: {
      history: {
        questions: turns.length + earlierQuestions.length,
        screens: turns.filter(({ screen }) => screen).length,
      },
      ...(subject && hasScreen && !shared.get(subject)?.screen && { isScreenWithheld: true }),
      ...(saved.size > 0 && { savedIds: [...saved.keys()] }),
    },
  }
}

/** Another saved screen may have been written from the open one. Tied to its own version, that would be withheld by its next edit. */
function withoutOpened(reads: Reads, openingId = ''): Reads {
  const { [openingId]: own, ...saved } = reads.saved ?? {}
  return own ? { ...reads, saved } : reads
}

/** A model that is shown the broken reply which a Retry replaces tends to write it again. */
function withoutRetried(earlier: Earlier[], asked: Asked): Earlier[] {
  const questions = [...earlier, asked].map(({ question }) => question)
  return earlier.filter(
    ({ errorCode, state, question }, i) =>
      !((errorCode || state === 'cancelled') && questions.includes(question, i + 1)),
  )
}

async function readOpening(opening: Opening | null, { stores }: AskSources): Promise<Earlier[]> {
  const saved = opening && ('savedId' in opening ? await stores.saved.get(opening.savedId) : opening)
  if (!saved) return []
  const reads = saved.reads ?? {}
  const asked = { question: 'Open my saved screen', buttonReads: reads, reads, edit: null }
  return [{ id: '', viewState: {}, changes: [], ...saved, ...asked }]
}

/** A screen goes once, at its newest, with the first of its turns. The turns that edited it go as questions. */
async function shareTurn(
  turn: Earlier,
  all: Earlier[],
  isSubject: boolean,
  { admit }: Admission,
  sources: AskSources,
): Promise<EarlierTurn | undefined> {
  const { question, buttonReads, state, working } = turn
  const most = isSubject ? limits.sharedRecords : mostOfOthers
  if (buttonReads && !(await admit(question, buttonReads, most))) return undefined

  const id = screenIdOf(turn)
  const chain = all.filter((each) => screenIdOf(each) === id)
  const holder = chain.findLast(({ screen }) => screen)
  const room = isSubject ? limits.subjectCharacters : limits.earlierScreenCharacters
  const screen = holder?.screen && turn === chain[0] && shareScreen({ ...holder, screen: holder.screen }, room, sources)
  const isShown = holder && screen && (await admit(wordsOfScreen(screen), holder.reads, most))
  const cited = (isSubject || turn === all.at(-1)) && state !== 'cancelled' ? (working?.sources ?? []) : []
  const isCited = cited.length > 0 && (await admit(cited, turn.reads, most))

  const reads = joinReads([isShown ? holder.reads : {}, isCited ? turn.reads : {}])
  const shared = {
    question,
    ...(buttonReads && { fromButton: true }),
    ...(turn.sent?.mayLookUp && { mayLookUp: true }),
    ...(isCited && { sources: cited }),
    ...(isPrivate(reads) && { private: true }),
  }
  if (isShown) return { ...shared, ...screen, id: versionName(id, holder) }
  if (!question) return undefined
  // Untold, a model would take an older screen for the one that is meant, and edit that.
  if (screen) return { ...shared, outcome: 'withheld' }
  // The saved screen that it edited may have been deleted or saved over.
  if (turn.edit && holder)
    return { ...shared, outcome: holder.changes.some((each) => each.id === turn.id) ? 'edited' : 'undone' }
  return state === 'cancelled' || state === 'failed' ? { ...shared, outcome: state } : shared
}

type Shared = SharedScreen & Pick<SavedScreen, 'screen'>

const wordsOfScreen = ({ screen, state }: Shared): unknown => [
  screen.title,
  screen.components.map(({ props }) => props),
  state,
]

function shareScreen(
  stored: Pick<SavedScreen, 'id' | 'screen' | 'viewState'>,
  room: number,
  { stores }: AskSources,
): Shared {
  const { components } = stored.screen
  const hidden = components.filter(holdsOwnCategory)
  const named = components.filter((each) => !hidden.includes(each)).flatMap(asNamed)
  const { screen, cut: shortened } = cutToFit({ ...stored.screen, components: named }, room)
  const cut = [...shortened, ...hidden.map(({ id }) => id)]
  const viewState = stores.viewStates.get(stored.id) ?? stored.viewState
  // The state of a query names the values that were filled in.
  const states = components.flatMap((each) => (queryOf(each) ? [] : tellingState(each.id, viewState[each.id])))
  return { screen, ...(states.length > 0 && { state: Object.fromEntries(states) }), ...(cut.length > 0 && { cut }) }
}

/** A stored spec holds no filled values, but one can come from a backup, which is a file from anywhere. */
const asNamed = (component: KitComponent): KitComponent | [] =>
  queryOf(component) ? (unfilled(component) ?? []) : { ...component, typeset: undefined }

/** In a screen that the first release saved, a category chip wrote the user's own category into query and title. */
function holdsOwnCategory(component: KitComponent): boolean {
  const category = queryOf(component)?.category
  return category !== undefined && 'title' in component.props && component.props.title === category
}

/** What a user does on purpose. The rest is a view's own, and may hold other words, as a draft holds an earlier question. */
const tellingKeys = ['ticked', 'servings', 'step', 'entries', 'picked', 'answers', 'selected', 'sort']

/** The `1 ` with which `itemKeys` begins a string. */
const repeatNumber = /(?<!\\)"\d+ /g

function tellingState(id: string, state: unknown): [string, unknown][] {
  const told = Object.entries(isFields(state) ? state : {}).flatMap(([key, value]) => {
    if (!tellingKeys.includes(key) || value === undefined) return []
    // What is typed may itself begin with a number, as "1 200" does.
    const isTyped = key === 'entries' || key === 'answers'
    return [[key, isTyped ? value : JSON.parse(JSON.stringify(value).replace(repeatNumber, '"'))]]
  })
  return told.length > 0 ? [[id, Object.fromEntries(told)]] : []
}

const longestEarlier = 1000
const firstQuestions = 20

/** The first questions set the terms, such as a budget, so it is the middle of a very long thread that gives way. */
function fitQuestions(typed: string[]): string[] {
  const all = [...new Set(typed.filter(Boolean))].map((text, i) => (i === 0 ? text : truncate(text, longestEarlier)))
  const excess = all.length - limits.earlierQuestions
  if (excess > 0) all.splice(firstQuestions, excess + 1, `[${excess + 1} questions are left out here.]`)
  return all
}

/** Enough for any question, and few enough that a pasted page is searched as fast. */
const mostKeywords = 48

/** By id, the saved screens that fit a typed question, other than copies of what its thread already holds. */
async function shareSaved(
  { question, buttonReads, threadId = '' }: Asked,
  openingId: string | undefined,
  { admit }: Admission,
  sources: AskSources,
): Promise<Map<string, SharedScreen>> {
  const { database, saved, consent } = sources.stores
  const found = new Map<string, SharedScreen>()
  const keywords = keywordsOf(question).slice(0, mostKeywords)
  if (!consent.getState().shareRecords || buttonReads || keywords.length === 0) return found

  // On a full disk, the screens that have no words yet are not found.
  await indexSaved(database).catch(() => {})
  const isElsewhere = and(
    ne(savedScreens.id, openingId ?? ''),
    sql`turn_id NOT IN (SELECT id FROM turns WHERE thread_id = ${threadId})`,
  )
  for (const id of await database.read((db) => matchingIds(db, keywords, isElsewhere, limits.sharedScreens))) {
    const match = await saved.get(id)
    if (!match) continue
    const shared = shareScreen(
      { ...match, screen: { ...match.screen, title: match.title } },
      limits.earlierScreenCharacters,
      sources,
    )
    const reads = { ...match.reads, saved: { ...match.reads?.saved, [id]: versionName(id, match) } }
    if (await admit(wordsOfScreen(shared), reads, mostOfOthers)) found.set(id, shared)
  }
  return found
}
