import type { Results } from '@va/contract/screen/results'
import type { ScreenSpec } from '@va/contract/screen/spec'
import { Fragment, type PropsWithChildren, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../ui/Text'
import { space } from '../ui/theme'
import { ComponentView } from './ComponentView'
import type { Host } from './host'

export type ScreenViewProps = PropsWithChildren<{
  screen: ScreenSpec
  results?: Results
  host: Host
  /** The screen is streaming in, so what arrives may animate. */
  isNew: boolean
  underTitle?: ReactNode
  /** What holds the place of components that are still on their way, by the id of the one that follows them. */
  placeholders?: ReadonlyMap<string, ReactNode>
}>

/** Draws streaming, finished and saved screens alike. Its children follow the last component. */
export function ScreenView({
  screen,
  results,
  host,
  isNew,
  underTitle,
  placeholders,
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
          {placeholders?.get(component.id)}
          <ComponentView
            component={component}
            result={results?.[component.id]}
            host={host}
            isNew={isNew}
            isFirst={components.find(({ type }) => type === component.type) === component}
          />
        </Fragment>
      ))}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ screen: { gap: space.m } })
