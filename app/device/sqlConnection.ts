import type { DB } from '@op-engineering/op-sqlite'
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto'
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

/** A hash is a safe file name whatever the identity holds, and shows no e-mail address. */
export const storageName = (authProviderId: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, authProviderId)
