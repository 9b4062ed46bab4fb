import { unzipSync } from 'fflate'
import { backupLimits } from './backupFormat'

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
