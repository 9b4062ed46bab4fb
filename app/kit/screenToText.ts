import { definitionOf, type ComponentType } from '@va/contract/kit'
import { withResult, type Results } from '@va/contract/screen/results'
import type { KitComponent, ScreenSpec } from '@va/contract/screen/spec'
import { joinLines } from '@va/contract/text'
import { views } from '.'
import type { Shown } from './host'
import { describeOrigin } from './results/describeOrigin'

export function seenText<T extends ComponentType>(
  { type, id, props, origin, coverage }: KitComponent<T>,
  host: Shown<ComponentType>['host'],
): string {
  const text = views[type].toText?.({ id, props, origin, coverage, host }) ?? definitionOf(type).toText(props)
  return joinLines(text, describeOrigin({ origin, coverage, props }))
}

/** The screen as the user sees it now, for sharing and copying. */
export const screenToText = (
  { title, components }: ScreenSpec,
  host: Shown<ComponentType>['host'],
  results: Results = {},
): string =>
  [
    title,
    ...components.flatMap((each) => withResult(each, results[each.id])).map((component) => seenText(component, host)),
  ]
    .filter(Boolean)
    .join('\n\n')
