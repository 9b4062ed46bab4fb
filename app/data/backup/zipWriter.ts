import CRC32 from 'crc-32'
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate'
import { joinBytes, RefusedFile } from '../files/files'
import { backupFormat, backupLimits, manifestName, type Manifest } from './backupFormat'

type ZipWriter = {
  addJson: (name: string, value: unknown) => void
  addImage: (name: string, bytes: Uint8Array) => void
  finish: (createdAt: string) => Uint8Array<ArrayBuffer>
}

export function zipWriter(): ZipWriter {
  const chunks: Uint8Array[] = []
  const checksums = new Map<string, number>()
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    chunks.push(chunk)
  })
  let room = backupLimits.megabytes * 2 ** 20

  function add(entry: ZipPassThrough | ZipDeflate, bytes: Uint8Array): void {
    // A backup that could not be restored would be worse than none. A kilobyte covers an entry's headers.
    room -= bytes.length + 1024
    if (room < 0 || checksums.size >= backupLimits.parts || bytes.length > backupLimits.partMegabytes * 2 ** 20)
      throw new RefusedFile('A backup can hold at most 1 GB. Remove some conversations with photos, then try again.')
    checksums.set(entry.filename, CRC32.buf(bytes))
    zip.add(entry)
    entry.push(bytes, true)
  }

  const addJson: ZipWriter['addJson'] = (name, value) =>
    add(new ZipDeflate(name, { level: 1 }), strToU8(JSON.stringify(value)))

  return {
    addJson,
    addImage: (name, bytes) => add(new ZipPassThrough(name), bytes),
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
