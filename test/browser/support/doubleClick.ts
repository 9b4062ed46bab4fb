import type { Locator } from '@playwright/test'

/** A double click whose first half changes the screen, so that its second half lands on another control. */
export async function doubleClick(first: Locator, second: Locator) {
  const { mouse } = first.page()
  await first.click()
  await second.hover()
  await mouse.down({ clickCount: 2 })
  await mouse.up({ clickCount: 2 })
}
