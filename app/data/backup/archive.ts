import { type } from 'arktype'
import CRC32 from 'crc-32'
import { strToU8, unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate'
import { joinBytes, RefusedFile } from '../files/files'

export const backupFormat = { format: 'visual-assistant-backup', version: 3 } as const
export const manifestName = 'manifest.json'

/** `megabytes` bounds the file and all that it unpacks to, and `partMegabytes` each thing in it. */
export const backupLimits = { megabytes: 1024, partMegabytes: 64, parts: 50_000 } as const

export const Manifest = type({
  format: type.unit(backupFormat.format),
  version: 'number.integer > 0',
  createdAt: 'string.date',
  createdAtChecksum: 'number',
  /** The CRC-32 of every other file. A zip has its own, but fflate does not check them. */
  checksums: 'Record<string, number>',
})
export type Manifest = typeof Manifest.infer

type ZipWriter = {
  addJson: (name: string, value: unknown) => void
  addFile: (name: string, bytes: Uint8Array) => void
  finish: (createdAt: string) => Uint8Array<ArrayBuffer>
}

export function zipWriter(): ZipWriter {
  const chunks: Uint8Array[] = []
  const checksums = new Map<string, number>()
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    chunks.push(chunk)
  })
  // Locking the file adds a little.
  let room = (backupLimits.megabytes - 1) * 2 ** 20

  function add(entry: ZipPassThrough | ZipDeflate, bytes: Uint8Array): void {
    // A backup that could not be restored would be worse than none. A kilobyte covers an entry's headers.
    room -= bytes.length + 1024
    if (room < 0 || checksums.size >= backupLimits.parts || bytes.length > backupLimits.partMegabytes * 2 ** 20)
      throw new RefusedFile(
        'A backup can hold at most 1 GB. Remove some conversations with photos or files, then try again.',
      )
    checksums.set(entry.filename, CRC32.buf(bytes))
    zip.add(entry)
    entry.push(bytes, true)
  }

  const addJson: ZipWriter['addJson'] = (name, value) =>
    add(new ZipDeflate(name, { level: 1 }), strToU8(JSON.stringify(value)))

  return {
    addJson,
    addFile: (name, bytes) => add(new ZipPassThrough(name), bytes),
    finish(createdAt) {
      addJson(manifestName, {
        ...backupFormat,
        createdAt,
        createdAtChecksum: CRC32.str(createdAt),
        checksums: Object.fromEntries(checksums),
      } satisfies Manifest)
      zip.end()
      return joinBytes(chunks)
    },
  }
}

const groupBytes = 2 ** 20

/** The wanted files of a zip, about a megabyte at a time so that the caller can pause. */
export function* unpack(zip: Uint8Array, isWanted: (name: string) => boolean): Generator<[string, Uint8Array]> {
  const groups = new Map<number, Set<string>>()
  let parts = 0
  let total = 0
  // fflate unpacks into a buffer of the stated size, so a file that understates it gains no memory.
  unzipSync(zip, {
    filter({ name, size, originalSize }) {
      const bytes = Math.max(size, originalSize)
      total += bytes
      const isTooLarge = bytes > backupLimits.partMegabytes * 2 ** 20 || total > backupLimits.megabytes * 2 ** 20
      if (isTooLarge || ++parts > backupLimits.parts) throw new RangeError('The zip unpacks to more than a backup can')
      const group = Math.floor(total / groupBytes)
      if (isWanted(name)) groups.set(group, (groups.get(group) ?? new Set<string>()).add(name))
      return false
    },
  })
  for (const group of groups.values())
    yield* Object.entries(unzipSync(zip, { filter: ({ name }) => group.delete(name) }))
}
