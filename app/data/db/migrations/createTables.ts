export const createPreferences = ['CREATE TABLE preferences (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT']

const enter = `
  INSERT INTO record_words (rowid, words) VALUES (new.seq, new.words);
  INSERT INTO spending_totals
    SELECT substr(new.date, 1, 7), new.currency, new.category_key, new.amount, 1 WHERE new.kind = 'spending'
    ON CONFLICT DO UPDATE SET amount = amount + excluded.amount, count = count + 1;`

const oldTotal = `old.kind = 'spending'
    AND (month, currency, category_key) = (substr(old.date, 1, 7), old.currency, old.category_key)`

const withdraw = `
  INSERT INTO record_words (record_words, rowid, words) VALUES ('delete', old.seq, old.words);
  UPDATE spending_totals SET amount = amount - old.amount, count = count - 1 WHERE ${oldTotal};
  DELETE FROM spending_totals WHERE count = 0 AND ${oldTotal};`

export const createRecords = [
  `CREATE TABLE records (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    amount INTEGER,
    currency TEXT,
    category TEXT,
    date TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    import_key TEXT,
    category_key TEXT NOT NULL,
    words TEXT NOT NULL,
    body TEXT,
    CHECK ((amount IS NULL) = (currency IS NULL) AND (kind <> 'spending' OR amount IS NOT NULL))
  ) STRICT`,
  'CREATE UNIQUE INDEX records_by_import_key ON records (import_key) WHERE import_key IS NOT NULL',
  // Each holds all that a sum needs, in the order of its groups, so a chart neither reads the table nor sorts.
  'CREATE INDEX records_by_date ON records (kind, date, currency, category_key, amount)',
  'CREATE INDEX records_by_category ON records (kind, category_key, currency, seq, date, amount)',
  `CREATE VIRTUAL TABLE record_words
    USING fts5(words, content = records, content_rowid = seq, tokenize = ascii, columnsize = 0)`,
  // Otherwise the index would keep a deleted word, with a mark that says so.
  "INSERT INTO record_words (record_words, rank) VALUES ('secure-delete', 1)",
  `CREATE TABLE spending_totals (
    month TEXT NOT NULL,
    currency TEXT NOT NULL,
    category_key TEXT NOT NULL,
    amount INTEGER NOT NULL,
    count INTEGER NOT NULL,
    PRIMARY KEY (month, currency, category_key)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER record_added AFTER INSERT ON records BEGIN ${enter} END`,
  `CREATE TRIGGER record_changed AFTER UPDATE ON records BEGIN ${withdraw} ${enter} END`,
  `CREATE TRIGGER record_removed AFTER DELETE ON records BEGIN ${withdraw} END`,
]

export const createThreads = [
  `CREATE TABLE threads (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    last_position INTEGER NOT NULL,
    is_hidden INTEGER NOT NULL,
    name_words TEXT,
    opening TEXT
  ) STRICT`,
  'CREATE INDEX threads_newest_first ON threads (is_hidden, last_position)',
  // The large columns come last, so that listing threads never reads them.
  `CREATE TABLE turns (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    thread_id TEXT NOT NULL REFERENCES threads (id) ON DELETE CASCADE,
    state TEXT NOT NULL,
    error_code TEXT,
    provider TEXT,
    created_at TEXT NOT NULL,
    photo TEXT,
    dropped INTEGER NOT NULL,
    shape TEXT,
    question TEXT NOT NULL,
    words TEXT NOT NULL,
    button_reads TEXT,
    reads TEXT NOT NULL,
    sent TEXT NOT NULL,
    view_state TEXT NOT NULL,
    filling TEXT NOT NULL,
    working TEXT,
    screen TEXT
  ) STRICT`,
  'CREATE INDEX turns_of_thread ON turns (thread_id)',
  "CREATE INDEX turns_in_flight ON turns (id) WHERE state IN ('sending', 'streaming')",
  'CREATE INDEX turns_with_photo ON turns (photo) WHERE photo IS NOT NULL',
]

// `turn_id` is no foreign key, because a saved screen outlives its conversation.
export const createSavedScreens = [
  `CREATE TABLE saved_screens (
    id TEXT PRIMARY KEY,
    turn_id TEXT NOT NULL UNIQUE,
    saved_at TEXT NOT NULL,
    title TEXT NOT NULL,
    view_state TEXT NOT NULL,
    posters TEXT NOT NULL,
    reads TEXT,
    screen TEXT NOT NULL,
    working TEXT
  ) STRICT`,
  'CREATE INDEX saved_screens_by_date ON saved_screens (saved_at, id)',
]
