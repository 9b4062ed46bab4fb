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
