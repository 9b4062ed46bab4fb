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
