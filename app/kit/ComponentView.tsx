import type { ComponentType } from '@va/contract/kit'
import { withResult, type Result } from '@va/contract/screen/results'
import type { KitComponent } from '@va/contract/screen/spec'
import { createElement, memo, useMemo, useState, type ReactElement } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { views } from '.'
import { Appear } from '../ui/Appear'
import { Notice } from '../ui/Notice'
import type { Host, ViewProps } from './host'

type Props<T extends ComponentType> = { component: KitComponent<T>; host: Host; isNew: boolean; isFirst: boolean }

function Guarded<T extends ComponentType>({ component, host, isNew: isNewNow, isFirst }: Props<T>): ReactElement {
  const [isNew] = useState(isNewNow)
  const { type, id, props, origin, coverage } = component
  return (
    // A text takes the place of its own draft, so an entrance would make the words blink.
    <Appear still={!isNew || type === 'text'} testID={`kit-${type}`}>
      <ErrorBoundary resetKeys={[component]} fallback={<Notice text="This part of the answer could not be shown." />}>
        {createElement<ViewProps<T>>(views[type], { id, props, origin, coverage, host, isNew, isFirst })}
      </ErrorBoundary>
    </Appear>
  )
}

function Filled({ component, result, ...rest }: Props<ComponentType> & { result?: Result }): ReactElement[] {
  const parts = useMemo(() => withResult(component, result), [component, result])
  return parts.map((part) => <Guarded key={part.id} component={part} {...rest} />)
}

/** One component in its own error boundary. The end of the stream changes `isNew`, which must not draw it again. */
export const ComponentView = memo(Filled, (before, after) =>
  (['component', 'result', 'host', 'isFirst'] as const).every((key) => before[key] === after[key]),
)
