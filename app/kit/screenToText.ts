import { definitionOf, type ComponentType } from '@va/contract/kit'
import { withoutMarkup } from '@va/contract/markup/component'
import type { RecordsQuery, SpendingQuery } from '@va/contract/query/query'
import type { Results } from '@va/contract/screen/results'
import type { KitComponent, ScreenSpec } from '@va/contract/screen/spec'
import { withResults } from '@va/contract/screen/stored'
import { joinLines } from '@va/contract/text'
import { viewOf } from '.'
import type { Shown } from './host'
import { findingsToText, hasFindings } from './results/FindingsView'
import { remarksOn } from './results/headlines'
import { describeGap, describeOrigin } from './results/wording'

export function seenText<T extends ComponentType>(
  component: KitComponent<T>,
  host: Shown<ComponentType>['host'],
  screen = [component] as KitComponent[],
): string {
  const { type, id, props, origin, coverage, typeset } = withoutMarkup(component)
  const { spending, records }: object & { spending?: SpendingQuery; records?: RecordsQuery } = props
  const query = spending ?? records
  const text =
    query && (!coverage || coverage.gap)
      ? joinLines('title' in props ? props.title : undefined, describeGap(query, coverage))
      : hasFindings(coverage)
        ? findingsToText({ props, coverage })
        : (viewOf(type).toText?.({ id, props, origin, coverage, typeset, host, screen }) ??
          definitionOf(type).toText(props, typeset))
  return joinLines(
    text,
    ...remarksOn(coverage, spending).map(({ words }) => words),
    describeOrigin({ origin, coverage, props }),
  )
}

/** Sentences are copied without their marks, so the sources follow them. */
function citedIn({ components }: ScreenSpec): string {
  const lines = new Set(components.flatMap(({ sources = [] }) => sources.map(({ title, url }) => `• ${title}: ${url}`)))
  return lines.size > 0 ? joinLines('Sources', ...lines) : ''
}

/** The screen as the user sees it now, for sharing and copying. */
export const screenToText = (screen: ScreenSpec, host: Shown<ComponentType>['host'], results: Results = {}): string =>
  [
    screen.title,
    ...withResults(screen, results).map((component) => seenText(component, host, screen.components)),
    citedIn(screen),
  ]
    .filter(Boolean)
    .join('\n\n')
