import type { ComponentType } from '@va/contract/kit'
import { withoutMarkup } from '@va/contract/markup/component'
import { withResult, type Result, type Results } from '@va/contract/screen/results'
import type { ScreenSpec, KitComponent } from '@va/contract/screen/spec'
import {
  createElement,
  Fragment,
  memo,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StyleSheet, View } from 'react-native'
import { views } from '.'
import { Appear } from '../ui/Appear'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { space } from '../ui/theme'
import type { Host, ViewProps } from './host'
import { MarkupContext } from './markup/RichText'

type Props<T extends ComponentType> = Pick<ViewProps<T>, 'host' | 'isNew' | 'isFirst' | 'isOpening'> & {
  component: KitComponent<T>
}

function Guarded<T extends ComponentType>({ component, isNew: isNewNow, ...rest }: Props<T>): ReactElement {
  const [isNew] = useState(isNewNow)
  const drawn = useMemo(() => (views[component.type].drawsMarkup ? component : withoutMarkup(component)), [component])
  const { type, id, props, origin, coverage, marked, typeset } = drawn
  const markup = useMemo(() => ({ marked, typeset }), [marked, typeset])
  return (
    // A text takes the place of its own draft, so an entrance would make the words blink.
    <Appear still={!isNew || type === 'text'} testID={`kit-${type}`}>
      <ErrorBoundary resetKeys={[component]} fallback={<Notice text="This part of the answer could not be shown." />}>
        <MarkupContext value={markup}>
          {createElement<ViewProps<T>>(views[type], { id, props, origin, coverage, typeset, isNew, ...rest })}
        </MarkupContext>
      </ErrorBoundary>
    </Appear>
  )
}

function Filled({ component, result, ...rest }: Props<ComponentType> & { result?: Result }): ReactElement[] {
  const parts = useMemo(() => withResult(component, result), [component, result])
  return parts.map((part) => <Guarded key={part.id} component={part} {...rest} />)
}

/** One component in its own error boundary. The end of the stream changes `isNew`, which must not draw it again. */
const ComponentView = memo(Filled, (before, after) =>
  (['component', 'result', 'host', 'isFirst', 'isOpening'] as const).every((key) => before[key] === after[key]),
)

export type ScreenViewProps = PropsWithChildren<{
  screen: ScreenSpec
  results?: Results
  host: Host
  /** The screen is streaming in, so what arrives may animate. */
  isNew: boolean
  underTitle?: ReactNode
  /** What to draw above a component, by its id: a mark, or a placeholder for one that is still on its way. */
  above?: ReadonlyMap<string, ReactNode>
}>

/** Draws streaming, finished and saved screens alike. Its children follow the last component. */
export function ScreenView({
  screen,
  results,
  host,
  isNew,
  underTitle,
  above,
  children,
}: ScreenViewProps): ReactElement {
  const { title, components } = screen
  return (
    <View style={styles.screen}>
      {title || underTitle ? (
        <View>
          {title.trim() ? (
            <Text heading={2} variant="title" selectable>
              {title}
            </Text>
          ) : null}
          {underTitle}
        </View>
      ) : null}
      {components.map((component) => (
        <Fragment key={component.id}>
          {above?.get(component.id)}
          <ComponentView
            component={component}
            result={results?.[component.id]}
            host={host}
            isNew={isNew}
            isFirst={components.find(({ type }) => type === component.type) === component}
            isOpening={components[0] === component}
          />
        </Fragment>
      ))}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ screen: { gap: space.m } })
