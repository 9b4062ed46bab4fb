import { openAsync } from '@op-engineering/op-sqlite'
import { Directory, File, Paths } from 'expo-file-system'
import type { Files, Ports } from '../../ports'
import { sqlConnection } from '../sqlConnection'
import { storageName } from '../storageName'
import { temporaryCopies } from './temporaryCopies'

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

export const openStorage: Ports['openStorage'] = async (authProviderId) => {
  // An app that was killed with a picker open had no chance to clean up.
  temporaryCopies.removeAll()

  const name = await storageName(authProviderId)
  const folder = new Directory(Paths.document, name)
  folder.create({ idempotent: true })
  const database = await openAsync({ name: `${name}.sqlite` })

  return {
    // A write-ahead log would keep deleted text readable. Without `fullfsync`, iOS only promises a write.
    sql: await sqlConnection(database, 'journal_mode = DELETE', 'fullfsync = ON'),
    files: folderFiles(folder),
    close: () => database.closeAsync(),
    async erase() {
      database.delete()
      folder.delete()
      temporaryCopies.removeAll()
    },
  }
}
