import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { checkBundles } from './checkBundles'
import { checkProjects } from './checkProjects'

const folder = mkdtempSync(join(tmpdir(), 'visual-assistant-'))
try {
  await checkProjects(join(folder, 'prebuild'))
  checkBundles(join(folder, 'export'))
} finally {
  rmSync(folder, { recursive: true })
}
