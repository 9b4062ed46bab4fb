import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native'
import { useIsFocused } from '@react-navigation/native'
import { memo, type ReactElement, type Ref } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { listKeyboardProps } from './keyboard'

const Held = memo(
  function Held({ children }: { isHeld: boolean; children: ReactElement }): ReactElement {
    return children
  },
  (_, { isHeld }) => isHeld,
)

type Props<Item> = LegendListProps<Item> & { ref?: Ref<LegendListRef> }

/** In a browser, rows behind another screen measure zero, so all of them would seem to fit, page after page. */
const useIsUnmeasurable = (): boolean => !useIsFocused() && Platform.OS === 'web'

/** A new list adds the rows around its window in steps, by itself. With no distance to draw, it adds none. */
function Rows<Item>(props: Props<Item>): ReactElement {
  const stopped = useIsUnmeasurable() && { drawDistance: 0 }
  return <LegendList {...listKeyboardProps} style={styles.list} {...props} {...stopped} />
}

/** Fills the rest of a screen, and draws only the rows in and near the window. */
export function List<Item>(props: Props<Item>): ReactElement {
  return (
    <Held isHeld={useIsUnmeasurable()}>
      <Rows {...props} />
    </Held>
  )
}

const styles = StyleSheet.create({ list: { flex: 1 } })
