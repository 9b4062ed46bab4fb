import { definitionOf, type ComponentType } from '@va/contract/kit'
import type { FunctionComponent } from 'react'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import type { ViewProps } from './host'

/** Draws a type in the words of its definition. */
export const asText = <T extends ComponentType>(type: T): FunctionComponent<ViewProps<T>> =>
  function InWords({ props }) {
    return (
      <Card>
        <Text>{definitionOf(type).toText(props)}</Text>
      </Card>
    )
  }
