import type { Locator } from '@playwright/test'

/** Presses a button that opens the file chooser, and answers it with this content. */
export async function chooseFile(button: Locator, name: string, content: string | Uint8Array) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()])
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) })
}
