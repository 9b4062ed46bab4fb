import type { Page } from '@playwright/test'

/** Lets a test make the app's own SQLite report a full disk. Call it before the page loads. */
export async function limitDisk(page: Page) {
  // The database lives in a worker, so the limit goes there the way that the app's last statement did.
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype
    Worker.prototype.postMessage = function (message) {
      if (message.payload?.sql)
        window.runSql = (sql) =>
          postMessage.call(this, { ...message, id: -1, payload: { dbId: message.payload.dbId, sql } })
      postMessage.call(this, message)
    }
  })
  const limit = (pages: number) => page.evaluate((sql) => window.runSql(sql), `PRAGMA max_page_count = ${pages}`)
  return { fill: () => limit(1), free: () => limit(1_000_000) }
}
