import { reviseAfterChangesTo } from './prepareQueries'

export const prepareQuestions = [
  'DROP INDEX spending_titles',
  'CREATE INDEX records_by_account ON records (kind, account_id, currency, date, category_key, amount)',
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
