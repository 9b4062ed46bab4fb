const plainWords = ['łl', 'øo', 'đd', 'ðd', 'ħh', 'æae', 'œoe', 'þth'].reduce(
  (text, pair) => `replace(${text}, '${pair[0]}', '${pair.slice(1)}')`,
  'words',
)

// A count could coincide with that in a result from another device's backup. The shift fits it into a double.
const newRevision = 'random() >> 12'

export const reviseAfterChangesTo = (table: string, name: string): string[] =>
  ['insert', 'update', 'delete'].map(
    (change) => `CREATE TRIGGER ${name}_${change} AFTER ${change} ON ${table}
      BEGIN UPDATE records_revision SET revision = ${newRevision}; END`,
  )

export const prepareQueries = [
  // The search index follows by its trigger, and then finds Małpka as MALPKA.
  `UPDATE records SET words = ${plainWords} WHERE words GLOB '*[łøđðħæœþ]*'`,
  // Leaving out a payee reads thousands of titles, which lie all over the table.
  "CREATE INDEX spending_titles ON records (seq, category_key, title) WHERE kind = 'spending'",
  'CREATE TABLE records_revision (revision INTEGER NOT NULL) STRICT',
  `INSERT INTO records_revision VALUES (${newRevision})`,
  ...reviseAfterChangesTo('records', 'revise_after'),
]
