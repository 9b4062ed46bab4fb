import CRC32 from 'crc-32'
import { strFromU8 } from 'fflate'
import type { PickedFile } from '../../ports'
import { inSlices, pause, RefusedFile } from '../files/files'
import { backupFormat, backupLimits, Manifest, manifestName, unpack } from './archive'
import { backupItems, fromVersion1, type BackupItems, type Folder } from './backupItems'

/** A backup that has been checked from end to end. Its images stay in `zip` until they are needed. */
export type Backup = BackupItems & { createdAt: string; isStamped: boolean; zip: Uint8Array }

export const refusals = {
  tooLarge: 'This file is larger than 1 GB, so it is not a backup from this app. Nothing was changed.',
  newer: 'A newer version of the app made this backup. Update the app, then try again. Nothing was changed.',
  damaged: 'This file is damaged, or is not a backup from this app. Try another copy. Nothing was changed.',
}

const isFolder = (name: string): name is Folder => Object.keys(backupItems).includes(name)

export function refuseIfTooLarge({ size }: PickedFile): void {
  if (size > backupLimits.megabytes * 2 ** 20) throw new RefusedFile(refusals.tooLarge)
}

export async function readBackup(file: PickedFile): Promise<Backup> {
  refuseIfTooLarge(file)
  const zip = await file.read()
  try {
    const manifest = readManifest(zip)
    const { createdAt, createdAtChecksum } = manifest
    if (CRC32.str(createdAt) !== createdAtChecksum) throw new Error('The date is not as written')
    return { ...(await readItems(zip, manifest)), createdAt, isStamped: manifest.version >= 3, zip }
  } catch (cause) {
    throw cause instanceof RefusedFile ? cause : new RefusedFile(refusals.damaged, { cause })
  }
}

function readManifest(zip: Uint8Array): Manifest {
  const [entry] = unpack(zip, (name) => name === manifestName)
  const manifest: unknown = entry && JSON.parse(strFromU8(entry[1]))
  // Of a later version's manifest, only these two fields are known.
  const { version } = Manifest.pick('format', 'version').assert(manifest)
  if (version > backupFormat.version) throw new RefusedFile(refusals.newer)
  return Manifest.assert(manifest)
}

async function readItems(zip: Uint8Array, { version, checksums }: Manifest): Promise<BackupItems> {
  const items: BackupItems = {
    records: [],
    accounts: [],
    rules: [],
    budgets: [],
    facts: [],
    receipts: [],
    pins: [],
    tombstones: [],
    threads: [],
    turns: [],
    saved: [],
    settings: [],
    versions: [],
  }
  const awaited = new Set(Object.keys(checksums))
  for (const [name, bytes] of unpack(zip, (name) => name !== manifestName && !name.endsWith('/'))) {
    if (!awaited.delete(name) || CRC32.buf(bytes) !== checksums[name]) throw new Error(`${name} is not as written`)
    const [folder = ''] = name.split('/')
    if (isFolder(folder)) {
      const list: unknown[] = items[folder]
      await inSlices<unknown>(JSON.parse(strFromU8(bytes)), (item) =>
        list.push(backupItems[folder].assert(version === 1 ? fromVersion1(folder, item) : item)),
      )
    }
    await pause()
  }

  const threadIds = new Set(items.threads.map(({ id }) => id))
  const asked = new Set(items.turns.map(({ threadId }) => threadId))
  const areLinked = asked.size === threadIds.size && [...asked].every((id) => threadIds.has(id))
  const { versions, ...lists } = items
  const keys = [
    ...Object.values(lists).map((list) => list.map(({ id }) => id)),
    [...items.turns, ...items.saved].map(({ id }) => id),
    items.saved.map(({ turnId }) => turnId),
  ]
  if (awaited.size > 0 || !areLinked || keys.some((list) => new Set(list).size < list.length))
    throw new Error('The parts do not fit together')
  return items
}
