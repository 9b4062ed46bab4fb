export const createVersions = [
  `CREATE TABLE versions (
    subject TEXT NOT NULL,
    id TEXT NOT NULL,
    has_rivals INTEGER NOT NULL,
    version TEXT NOT NULL,
    PRIMARY KEY (subject, id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX versions_in_conflict ON versions (subject) WHERE has_rivals',
]

const hasOwner = (subject: string, table = subject): string =>
  `WHEN '${subject}' THEN EXISTS (SELECT 1 FROM ${table} WHERE id = versions.id)`

/** A saved screen's version holds none of its words, and must outlast a scrub that comes before its Undo. */
export const dropOrphanedVersions = `DELETE FROM versions WHERE NOT CASE subject
  ${['records', 'accounts', 'rules', 'budgets', 'facts', 'threads'].map((subject) => hasOwner(subject)).join(' ')}
  ${hasOwner('answers', 'turns')} ELSE true END`
