import { openAsync } from '@op-engineering/op-sqlite'
import type { Ports, Files, SecureStore } from '../../ports'
import { sqlConnection, storageName } from '../sqlConnection'
import { claimDatabases } from './claimDatabases'
import { isDomError } from './page'

function ignoreMissing(error: unknown): undefined {
  if (!isDomError(error, 'NotFoundError')) throw error
}

/** `release` ends every address that `uri` gave out. */
function folderFiles(folder: FileSystemDirectoryHandle): Files & { release: () => void } {
  const uris = new Map<string, string>()
  const open = (name: string): Promise<File | undefined> =>
    folder.getFileHandle(name).then((handle) => handle.getFile(), ignoreMissing)

  function forget(name: string): void {
    const uri = uris.get(name)
    if (uri) URL.revokeObjectURL(uri)
    uris.delete(name)
  }

  return {
    async write(name, bytes) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable()
      await stream.write(bytes.slice())
      await stream.close()
      forget(name)
    },
    async read(name) {
      const file = await open(name)
      return file && new Uint8Array(await file.arrayBuffer())
    },
    async uri(name) {
      const file = await open(name)
      if (file && !uris.has(name)) uris.set(name, URL.createObjectURL(file))
      return uris.get(name)
    },
    async list() {
      const names = []
      for await (const name of folder.keys()) names.push(name)
      // Chromium lists the swap file of a write that is under way.
      return names.filter((name) => !name.endsWith('.crswap'))
    },
    async remove(name) {
      await folder.removeEntry(name).catch(ignoreMissing)
      forget(name)
    },
    release: () => [...uris.keys()].forEach(forget),
  }
}

/** The web build cannot delete a database. This cuts its file down to one empty page. */
const emptyDatabase = [
  'PRAGMA writable_schema = ON',
  'DELETE FROM sqlite_schema',
  'PRAGMA writable_schema = RESET',
  'PRAGMA user_version = 0',
  'VACUUM',
]

export const openStorage: Ports['openStorage'] = async (authProviderId) => {
  if (!(await claimDatabases())) return 'open_elsewhere'
  // Records live nowhere else, so the browser should not evict them. Firefox asks the user, which must not block.
  void navigator.storage.persist()

  const name = await storageName(authProviderId)
  const root = await navigator.storage.getDirectory()
  const { release, ...files } = folderFiles(await root.getDirectoryHandle(name, { create: true }))
  const database = await openAsync({ name: `/${name}.sqlite` })
  const sql = await sqlConnection(database)

  async function close(): Promise<void> {
    release()
    await database.closeAsync()
  }

  async function erase(): Promise<void> {
    for (const statement of emptyDatabase) await sql.query(statement)
    await close()
    await root.removeEntry(name, { recursive: true })
  }

  return { sql, files, close, erase }
}

export const secureStore: SecureStore = {
  get: async (key) => localStorage.getItem(key) ?? undefined,
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
  onChange: (listener) => addEventListener('storage', listener),
}
