import { createRequire } from 'node:module'
import { dirname } from 'node:path'

/** Resolved through the package's `imports`, so that it is the same from the source and from the bundle. */
export const bundledFilmsDir = dirname(createRequire(import.meta.url).resolve('#bundled-films'))
