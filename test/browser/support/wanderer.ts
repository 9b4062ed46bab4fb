import { expect, type Page } from '@playwright/test'
import { createHash } from 'node:crypto'

const typed = [
  ...['', ' ', '0', '12,50', '-3', '1e9', '9'.repeat(30), 'EUR', 'jpy', '2027-02-30', '2027-03-01', '25:61', '09:30'],
  ...['Coffee', 'spent on coffee last month', 'Weight', `"%_\\' OR *`, '**<b>$x^$', 'مرحبا 👩‍👩‍👧', 'long '.repeat(80)],
]

/** Runs in the page. Gives what can be pressed or typed in, once that has stopped changing. */
async function findControls() {
  const roles = 'button link tab switch checkbox radio slider menuitem option'.split(' ')
  const selector = `:is(input, textarea, select, ${roles.map((role) => `[role=${role}]`)})`
  const find = () =>
    [...([...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document).querySelectorAll(selector)].filter(
      (each) => each.checkVisibility() && !each.closest(':disabled, [aria-disabled=true], [aria-hidden=true]'),
    )
  let before
  let controls = find()
  do {
    before = controls.length
    await new Promise((idle) => requestAnimationFrame(() => requestIdleCallback(idle, { timeout: 200 })))
    controls = find()
  } while (controls.length !== before)
  return controls
}

/** Runs in the page. Scrolls to a control, and gives its middle unless something lies over that. */
function aimAt(controls: Element[], index: number) {
  const control = controls[index]
  control.scrollIntoView({ block: 'nearest', inline: 'nearest', behavior: 'instant' })
  const { left, top, width, height } = control.getBoundingClientRect()
  const [x, y] = [left + width / 2, top + height / 2]
  return control.contains(document.elementFromPoint(x, y)) ? { x, y } : undefined
}

/** Someone who presses and types at random. Any crash fails the step that met it. */
export async function wanderer(page: Page, seed: string, origin: string) {
  const steps: string[] = []
  const crashes: string[] = []
  const presses = new Map<string, number>()
  /** From 0 to 1. Each thing has its own lot, so a toast that comes or goes seldom changes the way. */
  const lot = (of: string) =>
    createHash('sha1').update(`${seed} ${steps.length} ${of}`).digest().readUInt32BE() / 2 ** 32

  page.on('pageerror', (error) => crashes.push(error.stack ?? error.message))
  // React logs whatever an error boundary catches, also where the fallback is silent.
  page.on('console', (message) => {
    const isFromPage = !message.worker() && message.args().length > 0
    if (isFromPage && message.type() === 'error') crashes.push(message.text())
  })
  page.on('dialog', (dialog) => dialog.accept())
  await page.addInitScript('window.open = () => null')
  await page.context().route(new RegExp(`^(?!${origin}/)`), (route) => route.abort())

  async function tryControl(spared: RegExp | null) {
    const controls = await page.evaluateHandle(findControls)
    const all = await controls.evaluate((found) =>
      found.map((each, index) => ({
        index,
        name: each.ariaLabel ?? each.textContent,
        isField: each.matches('textarea, input:not([type=checkbox], [type=range], [type=date])'),
      })),
    )
    // What has been pressed before, or only leads away, comes up less often.
    const rank = ({ name }) => lot(name) * (/^(Go back|Close)$/.test(name) ? 8 : 1 + 4 * (presses.get(name) ?? 0))
    const ranked = all.filter(({ name }) => !spared?.test(name)).map((each) => ({ ...each, rank: rank(each) }))

    for (const { index, name, isField } of ranked.sort((a, b) => a.rank - b.rank)) {
      const middle = await controls.evaluate(aimAt, index)
      if (!middle) continue
      const [text, submits] = [typed[Math.floor(lot('text') * typed.length)], lot('Enter') < 0.4]
      presses.set(name, (presses.get(name) ?? 0) + 1)
      steps.push(isField ? `type ${JSON.stringify(text.slice(0, 30))}${submits ? ' and Enter' : ''} in ${name}` : name)
      await page.mouse.click(middle.x, middle.y)
      if (!isField) return true
      await page.keyboard.press('ControlOrMeta+a')
      await (text ? page.keyboard.insertText(text) : page.keyboard.press('Delete'))
      if (submits) await page.keyboard.press('Enter')
      return true
    }
    return false
  }

  async function step(spared: RegExp | null) {
    const kind = lot('kind')
    if (kind < 0.02) {
      steps.push('(reload)')
      await page.reload()
    } else if (kind < 0.08 && !spared?.test('Go back') && (await page.evaluate('navigation.canGoBack'))) {
      steps.push('(Back)')
      await page.goBack()
    } else {
      // A sheet that has just opened ignores taps, which could be half of a double tap.
      await expect.poll(() => tryControl(spared), 'Something can be pressed').toBe(true)
    }
    await expect(page.locator('main').first(), 'The page is not blank').toBeVisible()
    expect(crashes).toEqual([])
  }

  return {
    steps,
    /** Takes so many steps from here, and presses nothing whose name is `spared`. Load a page afresh after it. */
    async wander(from: string, count: number, spared: RegExp | null) {
      steps.push(`\n${from}:`)
      for (let i = 0; i < count; i++) await step(spared)
      // The last step may be a save that is about to go back, which would take the next page back instead.
      await page.evaluate('void (history.go = () => {})')
    },
  }
}
