/** The first screen is read from its start anyway. */
let hasHadFocus = false
addEventListener('focusin', () => (hasHadFocus = true), { once: true })

/**
 * A change of screen takes away whatever had the focus. Unless the new one gives it to something else, its heading
 * takes it, since no page loads and nothing else tells a screen reader where it is now.
 */
export function focusHeading(page: unknown): void {
  if (!(page instanceof HTMLElement)) return
  requestAnimationFrame(() => {
    const heading = hasHadFocus && document.activeElement === document.body && page.querySelector('h1')
    if (!heading) return
    heading.tabIndex = -1
    heading.style.outline = 'none'
    heading.focus({ preventScroll: true })
  })
}
