import { type } from 'arktype'
import { isDay } from './day'
import { limits } from './limits'
import { Attachment } from './reading'
import { PlanFields, Day, textUpTo } from './schemas'
import { Working } from './working'

export const RecordKind = type("'spending' | 'refund' | 'income' | 'transfer' | 'plan' | 'note' | 'measurement'")
export type RecordKind = typeof RecordKind.infer

/** Lets the model tell "not shared" from "none". */
export const SourceStatus = type("'off' | 'not_connected' | 'empty' | 'included'")
export type SourceStatus = typeof SourceStatus.infer

const DecimalAmount = type(/^\d{1,15}(\.\d{1,3})?$/).as<string>()

/** A measurement's value. Fifteen digits are all that a chart can draw exactly. */
export const Decimal = type(/^-?\d{1,9}(\.\d{1,6})?$/).as<string>()
export const Unit = textUpTo(20)

const SharedRecord = type({
  '...': PlanFields,
  kind: RecordKind,
  title: textUpTo(limits.recordTitleCharacters),
  date: Day,
  'amount?': DecimalAmount,
  'currency?': 'string == 3',
  'value?': Decimal,
  'unit?': Unit,
  'category?': textUpTo(limits.recordCategoryCharacters),
  'body?': textUpTo(limits.recordBodyCharacters),
})
export type SharedRecord = typeof SharedRecord.infer

/** Only the model and its code read totals, so another client may give them any shape. */
const Totals = type('object').narrow(
  (totals) =>
    Object.keys(totals).length <= limits.sharedTotals && JSON.stringify(totals).length <= limits.totalsCharacters,
)

const SharedRecords = type({
  status: SourceStatus,
  'items?': SharedRecord.array().atMostLength(limits.sharedRecords),
  'totals?': Totals,
  'omitted?': 'number.integer >= 0',
  /** What the model must know to read the rest rightly, such as that some totals were left out. */
  'note?': 'string <= 4000',
})
export type SharedRecords = typeof SharedRecords.infer

/** A device's answer to the `read_records` event with this id. */
export const RecordsAnswer = type({ id: 'string <= 200', records: SharedRecords })

const SharedEvent = type({
  title: 'string <= 1000',
  start: 'string <= 40',
  end: 'string <= 40',
  'allDay?': 'boolean',
  'location?': 'string <= 1000',
})
export type SharedEvent = typeof SharedEvent.infer

const Question = textUpTo(limits.questionCharacters)

const SharedScreen = type({
  /** A ScreenSpec. The relay reads it with `parseScreen`, since an app may know types that the relay does not. */
  'screen?': 'unknown',
  /** What the user ticked, chose or entered there, by component id. */
  'state?': 'Record<string, unknown>',
  /** The ids of the components that were shortened or left out. */
  'cut?': 'string[] <= 1000',
})
export type SharedScreen = typeof SharedScreen.infer

const EarlierTurn = SharedScreen.merge({
  question: Question,
  /** The client's own name for the screen, which an edit of it gives back. */
  'id?': 'string <= 250',
  'fromButton?': 'boolean',
  'mayLookUp?': 'boolean',
  /** The model could read records, events or a photo when it wrote this screen. */
  'private?': 'boolean',
  /** Why it has no screen of its own. */
  'outcome?': "'cancelled' | 'failed' | 'edited' | 'undone' | 'withheld'",
  'sources?': Working.get('sources'),
})
export type EarlierTurn = typeof EarlierTurn.infer

export const TurnId = type(/^[\da-fA-F]{8}(-[\da-fA-F]{4}){3}-[\da-fA-F]{12}$/).as<string>()
/** 32 random bytes in base64url. The relay encrypts what it keeps of the answer with them. */
export const TurnKey = type(/^[\w-]{43}=?$/).as<string>()
export type TurnTicket = { id: string; key: string }

/** The headers with which a client picks a turn up again. */
export const turnKeyHeader = 'turn-key'
export const lastEventHeader = 'last-event-id'

export const AskRequest = type({
  /** With this the answer outlives its connection. */
  'turn?': { id: TurnId, key: TurnKey },
  question: Question,
  /** A model wrote the question, so a link in it is not one that the user typed. */
  'fromButton?': 'boolean',
  /** The user saw such a question's words, and allowed them in a search or forecast. */
  'mayLookUp?': 'boolean',
  now: type(/^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/)
    .as<string>()
    .narrow((text) => isDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text))),
  timeZone: '0 < string <= 64',
  locale: '0 < string <= 64',
  'homeTown?': `string <= ${limits.homeTownCharacters}`,
  'temperature?': "'C' | 'F'",
  /** The client's abilities. A relay ignores those that it does not know. */
  'can?': '(string <= 64)[] <= 64',
  'history?': EarlierTurn.array().atMostLength(limits.historyTurns),
  /** The turn whose screen the question is about, where that is not the last screen in `history`. */
  'about?': EarlierTurn,
  /** What the user typed in this thread before `history`. */
  'earlierQuestions?': Question.array().atMostLength(limits.earlierQuestions),
  /** Saved screens that match the question. They are private, and cannot be edited. */
  'savedScreens?': SharedScreen.array().atMostLength(limits.sharedScreens),
  'records?': SharedRecords,
  'calendar?': { status: SourceStatus, 'events?': SharedEvent.array().atMostLength(limits.sharedEvents) },
  'attachments?': Attachment.array().atMostLength(limits.attachments),
  'aboutMe?': {
    status: SourceStatus,
    'facts?': textUpTo(limits.factCharacters).array().atMostLength(limits.sharedFacts),
  },
  'photo?': {
    mediaType: "'image/jpeg' | 'image/png' | 'image/webp' | 'image/gif'",
    base64: type('string > 0')
      .atMostLength(limits.photoBase64Bytes)
      .narrow((text) => !/[^A-Za-z0-9+/=]/.test(text)),
  },
}).narrow(
  ({ question, photo, attachments = [] }, context) =>
    question.trim() !== '' ||
    photo !== undefined ||
    attachments.length > 0 ||
    context.mustBe('a question, a photo or a file'),
)
export type AskRequest = typeof AskRequest.infer

/**
 * What a client may say that it can do. The relay uses none of these with a client that did not name it.
 * `queries`: it reads queries strictly, relative periods included. `read_records`: it answers that tool's calls.
 * `markup`: it draws marked text. `edits`: it changes a screen in place. `pictures`: it draws named pictures. `proposals`: it knows every kind of save button.
 * `parts`: with `markup`, it draws a component while that is being written. `held_pictures`: it asks the user before it loads those.
 */
export const abilities = [
  'queries',
  'read_records',
  'markup',
  'edits',
  'pictures',
  'proposals',
  'parts',
  'held_pictures',
] as const
export type Ability = (typeof abilities)[number]

export const clientCan = ({ can }: Pick<AskRequest, 'can'>, ability: Ability): boolean =>
  can?.includes(ability) ?? false
