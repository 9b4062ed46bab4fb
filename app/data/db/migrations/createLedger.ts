import type { SqlConnection } from '../../../ports'
import { payeeKey } from '../../payees/payees'

const spent = (row: string): string => `iif(${row}.kind = 'refund', -${row}.amount, ${row}.amount)`
const refunded = (row: string): string => `iif(${row}.kind = 'refund', ${row}.amount, 0)`

const addToTotals = `
  INSERT INTO spending_totals
    SELECT substr(new.date, 1, 7), new.currency, new.category_key, ${spent('new')}, 1, ${refunded('new')}
    WHERE new.kind IN ('spending', 'refund')
    ON CONFLICT DO UPDATE SET amount = amount + excluded.amount, count = count + 1, refunds = refunds + excluded.refunds;`

const oldTotal = `old.kind IN ('spending', 'refund')
  AND (month, currency, category_key) = (substr(old.date, 1, 7), old.currency, old.category_key)`

const takeFromTotals = `
  UPDATE spending_totals SET amount = amount - ${spent('old')}, count = count - 1, refunds = refunds - ${refunded('old')}
    WHERE ${oldTotal};
  DELETE FROM spending_totals WHERE count = 0 AND ${oldTotal};`

const addWords = 'INSERT INTO record_words (rowid, words) VALUES (new.seq, new.words);'
const removeWords = "INSERT INTO record_words (record_words, rowid, words) VALUES ('delete', old.seq, old.words);"

async function keyPayeesByTitle(query: SqlConnection['query']): Promise<void> {
  const rows = await query('SELECT json_group_array(json_array(seq, title)) FROM records WHERE amount IS NOT NULL')
  const titles: [number, string][] = JSON.parse(String(rows[0]?.[0]))
  await query('UPDATE records SET payee_key = value ->> 1 FROM json_each(?) WHERE seq = value ->> 0', [
    JSON.stringify(titles.map(([seq, title]) => [seq, payeeKey(title)])),
  ])
}

export const createLedger = [
  ...['added', 'changed', 'removed'].map((change) => `DROP TRIGGER record_${change}`),
  ...[
    "payee_key TEXT NOT NULL DEFAULT ''",
    'payee TEXT',
    'account_id TEXT',
    'direction TEXT',
    'row_key TEXT',
    'kept_apart INTEGER',
    'user_set TEXT',
    'bank_text TEXT',
    'bank TEXT',
  ].map((column) => `ALTER TABLE records ADD COLUMN ${column}`),
  'ALTER TABLE spending_totals ADD COLUMN refunds INTEGER NOT NULL DEFAULT 0',
  keyPayeesByTitle,
  `CREATE TRIGGER record_added AFTER INSERT ON records BEGIN ${addWords} ${addToTotals} END`,
  `CREATE TRIGGER record_changed AFTER UPDATE ON records BEGIN ${takeFromTotals} ${addToTotals} END`,
  `CREATE TRIGGER record_reworded AFTER UPDATE ON records WHEN old.words <> new.words BEGIN ${removeWords} ${addWords} END`,
  `CREATE TRIGGER record_removed AFTER DELETE ON records BEGIN ${takeFromTotals} END`,
  `CREATE TRIGGER words_removed AFTER DELETE ON records BEGIN ${removeWords} END`,
  'CREATE INDEX records_by_payee ON records (payee_key, currency, kind, date, category_key, amount)',
  'CREATE UNIQUE INDEX records_by_row ON records (row_key, account_id) WHERE row_key IS NOT NULL',
  'CREATE INDEX records_typed ON records (date) WHERE row_key IS NULL AND import_key IS NULL',
  `CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    number TEXT,
    currency TEXT NOT NULL,
    is_card INTEGER NOT NULL,
    is_renamed INTEGER NOT NULL,
    bank_name TEXT,
    habits TEXT
  ) STRICT`,
  'CREATE TABLE rules (id TEXT PRIMARY KEY, payee TEXT NOT NULL, name TEXT, category TEXT, kind TEXT) STRICT',
  `CREATE TABLE tombstones (
    account_id TEXT NOT NULL,
    salt TEXT NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (account_id, id)
  ) STRICT, WITHOUT ROWID`,
]
