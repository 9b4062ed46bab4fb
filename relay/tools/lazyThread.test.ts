import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { lazyThread } from './lazyThread'

test('every job learns why a thread cannot start, and a later one tries again', { timeout: 60_000 }, async () => {
  const folder = mkdtempSync(join(tmpdir(), 'thread-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const file = join(folder, 'worker.mjs')
  writeFileSync(file, "import 'a-missing-library'")
  const { run } = lazyThread(file)
  await Promise.all([1, 2].map((job) => expect(run(job)).rejects.toThrow('a-missing-library')))

  writeFileSync(file, 'export default (number) => number * 2')
  expect(await run(21)).toBe(42)
})
