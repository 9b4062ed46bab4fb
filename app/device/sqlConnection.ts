import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto'
import type { AccountStorage } from '../ports'

/** A commit survives a power cut, and deleted text is overwritten and never spills into a temporary file. */
const pragmas = ['synchronous = FULL', 'secure_delete = ON', 'temp_store = MEMORY', 'foreign_keys = ON']

export async function withPragmas(storage: AccountStorage, ...ownPragmas: string[]): Promise<AccountStorage> {
  try {
    await Promise.all([...ownPragmas, ...pragmas].map((pragma) => storage.sql.query(`PRAGMA ${pragma}`)))
    return storage
  } catch (error) {
    await storage.close()
    throw error
  }
}

/** A hash is a safe file name whatever the identity holds, and shows no e-mail address. */
export const storageName = (authProviderId: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, authProviderId)
