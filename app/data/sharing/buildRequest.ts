import { abilities, type AskRequest } from '@va/contract/ask'
import { calendarWindow, dayOf } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { fromByteArray } from 'base64-js'
import { formatISO } from 'date-fns/formatISO'
import type { AskSources } from '../account/openStores'
import { readCalendar } from '../calendar/readCalendar'
import type { Turn } from '../turns/turn'
import { isSpendingQuestion } from './isSpendingQuestion'
import { hasAgreed } from './consent'
import { mayShare } from './mayShare'
import type { PickedContext } from './pickRecords'
import { isBlank, isTooLong, type Question } from './question'
import { isPrivate, joinReads, type Reads } from './reads'
import { shareHistory } from './shareHistory'

/** `withheld` is a button that a model wrote from data that is no longer shared. */
export type Refusal = 'no_consent' | 'blank' | 'too_long' | 'withheld' | 'photo_not_allowed' | 'photo_missing'

type BuiltRequest = { body: AskRequest } & Pick<Turn, 'buttonReads' | 'reads' | 'sent'>

const off = { status: 'off' } as const

/**
 * Offered words stay tied to their source, so that withdrawing it later covers them.
 * If it is not shared as the user reads them and presses Send, they are the user's own.
 */
async function readsOfOffer({ text, offer }: Question, sources: AskSources): Promise<Reads | null> {
  const reads = offer && text.includes(offer.words.trim()) ? offer.reads : undefined
  return reads && isPrivate(reads) && (await mayShare(reads, sources)) ? reads : null
}

/** The only consent gate. Whatever asks goes through it, and it reads a source only if it may send it. */
export async function buildRequest(question: Question, sources: AskSources): Promise<BuiltRequest | Refusal> {
  const { stores, ports } = sources
  const { threadId, opening = null } = question
  const buttonReads = question.buttonReads ?? (await readsOfOffer(question, sources))
  const consent = stores.consent.getState()
  if (!consent.shareQuestions || !hasAgreed(consent)) return 'no_consent'
  if (isBlank(question)) return 'blank'
  if (isTooLong(question)) return 'too_long'
  if (buttonReads && !(await mayShare(buttonReads, sources))) return 'withheld'
  if (question.photo && !consent.sharePhotos) return 'photo_not_allowed'
  const photo = question.photo ? await stores.files.read(question.photo) : undefined
  if (question.photo && !photo) return 'photo_missing'

  const text = question.text.trim()
  const conversation = threadId
    ? await stores.threads.conversation(threadId)
    : { opening, finished: [], isAboutSpending: opening?.reads.records?.summed !== undefined }
  const isAboutSpending = conversation.isAboutSpending || isSpendingQuestion(text)
  const history = await shareHistory(conversation, sources)
  const { shared: records, ...picked }: PickedContext = consent.shareRecords
    ? await stores.records.pickContext({ question: text, isSpending: isAboutSpending })
    : { shared: off, ids: [] }
  const calendar: NonNullable<AskRequest['calendar']> = consent.shareCalendar ? await readCalendar(sources) : off

  const now = ports.now()
  const { locale, timeZone, temperature } = ports.region()
  const settings = stores.settings.getState()
  const homeTown = settings.homeTown.trim().slice(0, limits.homeTownCharacters)
  const totals = Object.keys(records.totals ?? {}).length
  const events = calendar.events?.length ?? 0
  return {
    body: {
      question: text,
      ...(buttonReads && { fromButton: true }),
      now: formatISO(now),
      timeZone,
      locale,
      temperature: settings.temperature ?? temperature,
      ...(homeTown && { homeTown }),
      can: [...abilities],
      history: history.shared,
      records,
      calendar,
      ...(photo && { photo: { mediaType: 'image/jpeg', base64: fromByteArray(photo) } }),
    },
    buttonReads,
    reads: joinReads([
      history.reads,
      buttonReads ?? {},
      picked.ids.length + totals > 0 ? { records: picked } : {},
      events > 0 ? { calendar: true } : {},
      photo ? { photos: true } : {},
    ]),
    sent: {
      records: { status: records.status, ids: picked.ids, totals, omitted: records.omitted ?? 0 },
      calendar: { status: calendar.status, events, ...calendarWindow(dayOf(now)) },
      history: history.sent,
      hasPhoto: photo !== undefined,
      hasHomeTown: homeTown !== '',
      isAboutSpending,
      providers: stores.relayInfo.getState().about?.providers,
    },
  }
}
