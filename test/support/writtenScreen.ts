import type { Fields } from '@va/contract/json'
import { stringsWithMarkup } from '@va/contract/markup/component'
import { parseWritten } from '@va/contract/screen/shorthand'
import type { ScreenSpec } from '@va/contract/screen/spec'

/** The screen that this shorthand gives, with ids from `c1` and nothing filled in. */
export function writtenScreen(ui: unknown[], title = ''): ScreenSpec {
  const components = (ui as Fields[]).map((written, i) => {
    const parsed = parseWritten(written, `c${i + 1}`)
    if (!parsed || parsed.trimmed) throw new Error(`Not a valid component: ${JSON.stringify(written)}`)
    return { ...parsed.component, ...(stringsWithMarkup(parsed.component).length > 0 && { marked: true as const }) }
  })
  return { version: 1, title, components }
}
