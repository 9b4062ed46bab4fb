import { type } from 'arktype'

export const backupFormat = { format: 'visual-assistant-backup', version: 1 } as const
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
