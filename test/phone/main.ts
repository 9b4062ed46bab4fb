import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { checkBundles } from './checkBundles'
import { checkPermissions } from './checkPermissions'

const folder = mkdtempSync(join(tmpdir(), 'visual-assistant-'))
try {
  await checkPermissions(join(folder, 'prebuild'))
  checkBundles(join(folder, 'export'))
} finally {
  rmSync(folder, { recursive: true })
}
