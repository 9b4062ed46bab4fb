import { expect, type Page } from '@playwright/test'
import axe from 'axe-core'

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
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })')
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary }))),
  ).toEqual([])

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
