/** Sizes that app and relay both enforce. Characters are Unicode code points. */
export const limits = {
  questionCharacters: 4000,
  threadTitleCharacters: 60,
  homeTownCharacters: 200,
  historyTurns: 6,
  /** Unless its operator allows more, a relay ends a turn after so long with no progress from the model, or in all. */
  turnTimes: { silenceSeconds: 60, turnSeconds: 300 },
  earlierQuestions: 100,
  /** What travels of the screen that a question is about, and of any other. */
  subjectCharacters: 256 * 1024,
  earlierScreenCharacters: 16_000,
  /** Besides its attachments. */
  requestBytes: 8 * 1024 * 1024,
  /** For all the files of one request together. */
  attachments: 10,
  attachmentBytes: 15 * 1024 * 1024,

  sharedRecords: 20,
  sharedTotals: 600,
  totalsCharacters: 512 * 1024,
  recordsAnswerBytes: 512 * 1024,
  sharedEvents: 500,
  sharedScreens: 2,
  /** A restore may bring more than `facts`. */
  sharedFacts: 300,
  calendarDaysAhead: 7,
  photoSide: 1568,
  photoBase64Bytes: 5 * 1024 * 1024,

  recordTitleCharacters: 120,
  recordCategoryCharacters: 120,
  recordBodyCharacters: 20_000,
  facts: 30,
  factCharacters: 200,

  replyCharacters: 256 * 1024,
  nesting: 32,
  components: 40,
  editSteps: 200,
  /** Rows, points, pins or items in one component. */
  rows: 5000,
  columns: 40,
} as const

/** How many days of a forecast show where none are named. */
export const usualDays = 7
