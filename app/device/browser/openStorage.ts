import { openAsync } from '@op-engineering/op-sqlite'
import type { Ports } from '../../ports'
import { sqlConnection } from '../sqlConnection'
import { storageName } from '../storageName'
import { claimDatabases } from './claimDatabases'
import { folderFiles } from './folderFiles'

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
