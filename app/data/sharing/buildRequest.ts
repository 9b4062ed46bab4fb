import { abilities, type AskRequest } from '@va/contract/ask'
import { calendarWindow, dayOf } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import type { Attachment } from '@va/contract/reading'
import { countCharacters } from '@va/contract/text'
import { fromByteArray } from 'base64-js'
import { formatISO } from 'date-fns/formatISO'
import { fold } from '../../format/words'
import type { AskSources } from '../account/openStores'
import { eventsIn, isCalendarConnected, type CalendarSources } from '../calendar/calendar'
import { inSlices } from '../files/files'
import { filesOf, fitInRequest, type Attached } from '../turns/attachments'
import type { Draft, Offer } from '../turns/drafts'
import type { Turn, Opening } from '../turns/turn'
import { versionOfFact } from './facts'
import { eventChecksums } from './goneEvents'
import { isConsented, mayShare, sourcesIn } from './mayShare'
import { keywordsOf, noRecords, pickRecords } from './pickRecords'
import { isPrivate, joinReads, type Reads, type Sent } from './reads'
import { shareHistory } from './shareHistory'

/** A multiple of three, so that the pieces join with no padding between them. */
const pieceBytes = 3 * 16 * 1024

async function toBase64(bytes: Uint8Array): Promise<string> {
  const pieces: string[] = []
  const starts = Array.from({ length: Math.ceil(bytes.length / pieceBytes) }, (_, i) => i * pieceBytes)
  await inSlices(starts, (start) => pieces.push(fromByteArray(bytes.subarray(start, start + pieceBytes))))
  return pieces.join('')
}

type SharedFiles = { attachments: Attachment[]; sent: Pick<Sent, 'files'> }

/** The relay keeps no file, so a follow-up carries its thread's earlier ones again: the newest that fit. */
async function shareFiles(
  { attachments: own = [], threadId }: { attachments?: Attached[]; threadId?: string },
  { stores }: AskSources,
): Promise<SharedFiles | 'files_not_allowed' | 'file_missing'> {
  const isAllowed = stores.consent.getState().shareFiles
  if (own.length > 0 && !isAllowed) return 'files_not_allowed'
  const earlier = threadId ? await stores.threads.attachments(threadId) : []
  const distinct = [...own, ...earlier].filter(
    ({ name, size }, i, all) =>
      i < own.length || all.findIndex((each) => each.name === name && each.size === size) === i,
  )

  const going: Attached[] = []
  const attachments: Attachment[] = []
  const leftOut: string[] = []
  for (const [i, attached] of distinct.entries()) {
    const { file, name, mediaType } = attached
    const bytes = isAllowed && fitInRequest([...going, attached]) ? await stores.files.read(file) : undefined
    if (bytes) {
      going.push(attached)
      attachments.push({ name, mediaType, base64: await toBase64(bytes), ...(i >= own.length && { earlier: true }) })
    } else if (i < own.length) return 'file_missing'
    else leftOut.push(name)
  }
  return { attachments, sent: distinct.length > 0 ? { files: { names: going.map(({ name }) => name), leftOut } } : {} }
}

/** The snapshot for a request, from today through seven days ahead. Consent is the caller's to check. */
export async function readCalendar(sources: CalendarSources): Promise<NonNullable<AskRequest['calendar']>> {
  const { calendar, now } = sources.ports
  try {
    if (!(await isCalendarConnected(sources))) return { status: 'not_connected' }
    const events = await eventsIn(calendar, calendarWindow(dayOf(now())))
    return events.length > 0
      ? { status: 'included', events: events.slice(0, limits.sharedEvents) }
      : { status: 'empty' }
  } catch {
    // A calendar that cannot be read must neither stop the question nor pass for a free week.
    return { status: 'not_connected' }
  }
}

/** Something to ask, in a thread or else at the start of a new one. */
export type Question = Draft &
  Partial<Pick<Turn, 'threadId' | 'buttonReads' | 'about'>> &
  Pick<Sent, 'mayLookUp'> & {
    opening?: Opening
    /** Where its draft is kept, if not under its thread or on Home. */
    place?: string
  }

export const isBlank = (draft: Draft): boolean => draft.text.trim() === '' && filesOf(draft).length === 0

export const isTooLong = ({ text }: Draft): boolean => countCharacters(text) > limits.questionCharacters

export const askedAgain = ({ question, photo, attachments, threadId, buttonReads, about, sent }: Turn): Question => ({
  text: question,
  photo,
  attachments,
  threadId,
  buttonReads,
  about,
  mayLookUp: sent.mayLookUp,
})

/** The same question with no thread behind it, and so with room for all of a turn's records. */
export const askedAfresh = (turn: Turn): Question => ({ ...askedAgain(turn), threadId: undefined, about: null })

/** `withheld` is a button that a model wrote from data that has changed or is no longer shared. */
export type Refusal =
  | 'no_consent'
  | 'blank'
  | 'too_long'
  | 'withheld'
  | 'photo_not_allowed'
  | 'photo_missing'
  | 'files_not_allowed'
  | 'file_missing'

type BuiltRequest = { body: AskRequest } & Pick<Turn, 'buttonReads' | 'about' | 'reads' | 'sent'>

/** So much of a word is left when a few of its letters are changed. */
const stemLength = 4

const holdsPartOf = (text: string, offered = ''): boolean =>
  keywordsOf(offered).some((word) =>
    [word.slice(0, stemLength), word.slice(-stemLength)].some((end) => fold(text).includes(end)),
  )

/** The draft with a new offer. It replaces the offer before, unless the user has altered that, and never their own words. */
export function withOffer({ text, offer: before }: Draft, offer: Offer): Partial<Draft> {
  const own = text.replace(before?.words.trim() ?? '', '').trim()
  if (!own) return { text: offer.words, offer }
  const earlier = `${before?.earlier ?? ''} ${before?.words ?? ''}`
  const kept = holdsPartOf(own, earlier) && { earlier, reads: joinReads([before?.reads ?? {}, offer.reads ?? {}]) }
  return { text: `${own}\n${offer.words}`, offer: { ...offer, ...kept } }
}

/**
 * Offered words stay tied to their sources while any part of them is left, so that withdrawing one later covers them.
 * If a source is not shared as the user reads the words and presses Send, they are the user's own.
 */
async function readsOfOffer({ text, offer }: Question, sources: AskSources): Promise<Reads | null> {
  if (!offer?.reads || !holdsPartOf(text, `${offer.earlier ?? ''} ${offer.words}`)) return null
  const tied: Reads = { ...offer.reads, ...(offer.reads.calendar && { calendar: true }) }
  delete tied.events
  for (const name of sourcesIn(tied)) if (!(await mayShare({ [name]: tied[name] }, sources))) delete tied[name]
  return isPrivate(tied) ? tied : null
}

/** The refusals that need nothing read. */
export function refusalOf(question: Question, { stores }: AskSources): Refusal | undefined {
  const consent = stores.consent.getState()
  if (!isConsented({}, consent)) return 'no_consent'
  if (isBlank(question)) return 'blank'
  if (isTooLong(question)) return 'too_long'
  if (question.photo && !consent.sharePhotos) return 'photo_not_allowed'
  return question.attachments?.length && !consent.shareFiles ? 'files_not_allowed' : undefined
}

/** The only consent gate. Whatever asks goes through it, and it reads a source only if it may send it. */
export async function buildRequest(question: Question, sources: AskSources): Promise<BuiltRequest | Refusal> {
  const { stores, ports } = sources
  const { threadId, opening, about, mayLookUp } = question
  const buttonReads = question.buttonReads ?? (await readsOfOffer(question, sources))
  const consent = stores.consent.getState()
  const refusal = refusalOf(question, sources)
  if (refusal) return refusal
  const photo = question.photo ? await stores.files.read(question.photo) : undefined
  if (question.photo && !photo) return 'photo_missing'
  const files = await shareFiles(question, sources)
  if (typeof files === 'string') return files
  const { attachments } = files

  const text = question.text.trim()
  const now = ports.now()
  const calendar: NonNullable<AskRequest['calendar']> = consent.shareCalendar
    ? await readCalendar(sources)
    : { status: 'off' }
  const history = await shareHistory({ threadId, opening, about, question: text, buttonReads }, sources)
  if (!history) return 'withheld'
  const records = consent.shareRecords
    ? await stores.database.read((db) => pickRecords(db, text, dayOf(now), history))
    : noRecords('off')

  const facts = consent.shareAboutMe ? (await stores.facts.list()).slice(0, limits.sharedFacts) : []
  const factStatus = facts.length > 0 ? 'included' : consent.shareAboutMe ? 'empty' : 'off'

  const { locale, timeZone, temperature } = ports.region()
  const settings = stores.settings.getState()
  const homeTown = settings.homeTown.trim().slice(0, limits.homeTownCharacters)
  const events = calendar.events?.length ?? 0
  return {
    body: {
      question: text,
      ...(buttonReads && { fromButton: true }),
      ...(mayLookUp && { mayLookUp }),
      now: formatISO(now),
      timeZone,
      locale,
      temperature: settings.temperature ?? temperature,
      ...(homeTown && { homeTown }),
      can: [...abilities],
      ...history.shared,
      records: records.shared,
      calendar,
      aboutMe: { status: factStatus, ...(facts.length > 0 && { facts: facts.map((fact) => fact.text) }) },
      ...(photo && { photo: { mediaType: 'image/jpeg', base64: fromByteArray(photo) } }),
      ...(attachments.length > 0 && { attachments }),
    },
    buttonReads,
    about: history.about,
    reads: joinReads([
      history.reads,
      records.reads,
      events > 0 ? { calendar: dayOf(now), events: eventChecksums(calendar.events ?? []) } : {},
      facts.length > 0 ? { facts: facts.map(versionOfFact) } : {},
      photo ? { photos: true } : {},
      attachments.length > 0 ? { files: true } : {},
    ]),
    sent: {
      records: records.sent,
      calendar: { status: calendar.status, events, ...calendarWindow(dayOf(now)) },
      aboutMe: { status: factStatus, versions: facts.map(versionOfFact) },
      ...history.sent,
      ...files.sent,
      ...(mayLookUp && { mayLookUp }),
      hasPhoto: photo !== undefined,
      hasHomeTown: homeTown !== '',
      providers: stores.relayInfo.getState().about?.providers,
    },
  }
}
