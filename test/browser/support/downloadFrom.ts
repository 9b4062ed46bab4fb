import type { Locator } from '@playwright/test'
import { readFile } from 'node:fs/promises'

/** Presses a button that hands over a file, and gives that file. */
export async function downloadFrom(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()])
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}
