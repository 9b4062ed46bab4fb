const plainWords = ['łl', 'øo', 'đd', 'ðd', 'ħh', 'æae', 'œoe', 'þth'].reduce(
  (text, pair) => `replace(${text}, '${pair[0]}', '${pair.slice(1)}')`,
  'words',
)

// A count could coincide with that in a result from another device's backup. The shift fits it into a double.
const newRevision = 'random() >> 12'

export const revise = `UPDATE records_revision SET revision = ${newRevision}`

export const reviseAfterChangesTo = (table: string, name: string): string[] =>
  ['insert', 'update', 'delete'].map(
    (change) => `CREATE TRIGGER ${name}_${change} AFTER ${change} ON ${table} BEGIN ${revise}; END`,
  )

export const prepareQueries = [
  // The search index follows by its trigger, and then finds Małpka as MALPKA.
  `UPDATE records SET words = ${plainWords} WHERE words GLOB '*[łøđðħæœþ]*'`,
  'CREATE TABLE records_revision (revision INTEGER NOT NULL) STRICT',
  `INSERT INTO records_revision VALUES (${newRevision})`,
  ...reviseAfterChangesTo('records', 'revise_after'),
]
