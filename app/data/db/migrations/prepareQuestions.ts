import { reviseAfterChangesTo } from './prepareQueries'

export const prepareQuestions = [
  'DROP INDEX records_by_category',
  'CREATE INDEX records_by_category ON records (kind, category_key, currency, substr(date, 1, 7), date, seq, amount)',
  'CREATE INDEX records_by_account ON records (kind, account_id, currency, substr(date, 1, 7), date, category_key, amount)',
  'CREATE INDEX records_by_account_category ON records (kind, account_id, currency, category_key, date, amount)',
  `CREATE TABLE budgets (
    id TEXT PRIMARY KEY,
    category TEXT NOT NULL,
    currency TEXT NOT NULL,
    amount INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
  ...reviseAfterChangesTo('budgets', 'revise_after_budget'),
  'CREATE TABLE rates (currency TEXT PRIMARY KEY, source TEXT NOT NULL, checked_at TEXT NOT NULL, first TEXT NOT NULL, last TEXT NOT NULL, daily TEXT NOT NULL) STRICT',
]
