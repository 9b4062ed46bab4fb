const plainWords = ['łl', 'øo', 'đd', 'ðd', 'ħh', 'æae', 'œoe', 'þth'].reduce(
  (text, pair) => `replace(${text}, '${pair[0]}', '${pair.slice(1)}')`,
  'words',
)

// A count could coincide with that in a result from another device's backup. The shift fits it into a double.
const newRevision = 'random() >> 12'

export const prepareQueries = [
  // The search index follows by its trigger, and then finds Małpka as MALPKA.
  `UPDATE records SET words = ${plainWords} WHERE words GLOB '*[łøđðħæœþ]*'`,
  'CREATE TABLE records_revision (revision INTEGER NOT NULL) STRICT',
  `INSERT INTO records_revision VALUES (${newRevision})`,
  ...['insert', 'update', 'delete'].map(
    (change) => `CREATE TRIGGER revise_after_${change} AFTER ${change} ON records
      BEGIN UPDATE records_revision SET revision = ${newRevision}; END`,
  ),
]
