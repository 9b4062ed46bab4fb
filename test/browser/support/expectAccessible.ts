import { expect, type Page } from '@playwright/test'
import axe from 'axe-core'

/** Runs in the page. */
async function findViolations() {
  const { run } = window.axe as typeof axe
  const found = []
  for (const { id, nodes } of (await run({ resultTypes: ['violations'], elementRef: true })).violations)
    for (const { element, html, failureSummary } of nodes) {
      // axe reads only some of the words of a control that the window's edge cuts, so its name is judged in full view.
      if (id === 'label-content-name-mismatch') {
        element.scrollIntoView({ block: 'nearest', inline: 'nearest' })
        if ((await run(element, { runOnly: id })).violations.length === 0) continue
      }
      found.push({ id, html, failureSummary })
    }
  return found
}

/** No axe violation, and nothing that sticks out of the window unless it is in something that scrolls sideways. */
export async function expectAccessible(page: Page) {
  // Contrast can be judged only once things have faded in.
  await page.evaluate(async () => {
    // A toast is faded by script, frame by frame, so the browser does not list it among its animations.
    const opacities = () =>
      [...document.querySelectorAll<HTMLElement>(':has([role=status])')].map(({ style }) => style.opacity).join()
    let before
    do {
      before = opacities()
      await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(drawn))))
    } while (opacities() !== before)
    const entrances = document.getAnimations().filter(({ effect }) => effect?.getTiming().iterations !== Infinity)
    await Promise.allSettled(entrances.map(({ finished }) => finished))
  })
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source)
  expect(await page.evaluate(findViolations)).toEqual([])

  const overflowing = await page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement))
    return [...document.querySelectorAll('body *:not(svg *, [aria-hidden=true] *)')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect()
        return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement)
      })
      .map((element) => element.textContent || element.outerHTML.slice(0, 200))
  })
  expect(overflowing).toEqual([])
}
