import type { DB } from '@op-engineering/op-sqlite'
import type { SqlConnection, SqlValue } from '../ports'

/** A commit survives a power cut, and deleted text is overwritten and never spills into a temporary file. */
const pragmas = ['synchronous = FULL', 'secure_delete = ON', 'temp_store = MEMORY', 'foreign_keys = ON']

export async function sqlConnection(database: DB, ...ownPragmas: string[]): Promise<SqlConnection> {
  try {
    for (const pragma of [...ownPragmas, ...pragmas]) await database.execute(`PRAGMA ${pragma}`)
  } catch (error) {
    await database.closeAsync()
    throw error
  }
  // The app binds no blobs or booleans, so it reads none.
  return { query: async (sql, params) => (await database.executeRaw(sql, params)).rawRows as SqlValue[][] }
}
