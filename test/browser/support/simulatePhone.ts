import type { Page } from '@playwright/test'

/** Works the dev build's panel, as in `{ 'Calendar permission': 'Denied' }`, and leaves it closed. */
export async function simulatePhone(page: Page, choices: Record<string, string>) {
  const strip = page.getByRole('button', { name: 'Simulated phone' })
  if ((await strip.getAttribute('aria-expanded')) !== 'true') await strip.click()
  for (const [group, name] of Object.entries(choices))
    await page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click()
  await strip.click()
}
