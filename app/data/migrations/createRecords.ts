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
