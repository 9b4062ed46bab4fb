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

/** Fills the rest of a screen, and draws only the rows in and near the window. */
export function List<Item>(props: LegendListProps<Item> & { ref?: Ref<LegendListRef> }): ReactElement {
  const isInFront = useIsFocused()
  return (
    // In a browser, rows behind another screen measure zero, so all of them would seem to fit, page after page.
    <Held isHeld={!isInFront && Platform.OS === 'web'}>
      <LegendList {...listKeyboardProps} style={styles.list} {...props} />
    </Held>
  )
}

const styles = StyleSheet.create({ list: { flex: 1 } })
