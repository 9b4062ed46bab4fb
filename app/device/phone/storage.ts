import { openAsync } from '@op-engineering/op-sqlite'
import { Directory, File, Paths } from 'expo-file-system'
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'
import type { AccountStorage, SqlValue, Files, Ports, SecureStore } from '../../ports'
import { storageName, withPragmas } from '../sqlConnection'
import { temporaryCopies } from './pickers'

function folderFiles(folder: Directory): Files {
  const existing = (name: string): File | undefined => [new File(folder, name)].find((file) => file.exists)
  return {
    write: async (name, bytes) => new File(folder, name).write(bytes),
    read: async (name) => existing(name)?.bytes(),
    uri: async (name) => existing(name)?.uri,
    list: async () => folder.list().map(({ name }) => name),
    remove: async (name) => existing(name)?.delete(),
  }
}

const reserveBytes = 4 * 1024 * 1024

/** A deletion needs room for its journal, without which a crash would corrupt the database. */
function keepReserve(reserve: File): void {
  try {
    if (!reserve.exists || reserve.size < reserveBytes) reserve.write(new Uint8Array(reserveBytes))
  } catch {
    // The disk is still full. The next launch tries again.
  }
}

export const openStorage: Ports['openStorage'] = async (authProviderId) => {
  // An app that was killed with a picker open had no chance to clean up.
  temporaryCopies.removeStale()

  const name = await storageName(authProviderId)
  const folder = new Directory(Paths.document, name)
  folder.create({ idempotent: true })
  const database = await openAsync({ name: `${name}.sqlite` })
  const reserve = new File(Paths.document, 'reserve')
  keepReserve(reserve)

  const storage: AccountStorage = {
    // The app binds no blobs or booleans, so it reads none.
    sql: {
      query: async (sql, params) => (await database.executeRaw(sql, params)).rawRows as SqlValue[][],
      async withReserve(work) {
        if (reserve.exists) reserve.delete()
        return work().finally(() => keepReserve(reserve))
      },
    },
    files: folderFiles(folder),
    close: () => database.closeAsync(),
    async erase() {
      database.delete()
      folder.delete()
      temporaryCopies.removeAll()
    },
  }
  // A write-ahead log would keep deleted text readable. Without `fullfsync`, iOS only promises a write.
  return withPragmas(storage, 'journal_mode = DELETE', 'fullfsync = ON')
}

/** A session stays out of backups, and can be read when iOS starts the app early behind the lock screen. */
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** The library throws on any other character. */
const escape = (key: string): string => key.replace(/[^a-z\d.-]/gi, (character) => `_${character.charCodeAt(0)}_`)

export const secureStore: SecureStore = {
  get: async (key) => (await getItemAsync(escape(key), options)) ?? undefined,
  set: (key, value) => setItemAsync(escape(key), value, options),
  remove: (key) => deleteItemAsync(escape(key), options),
}
