import type {
  BottomTabNavigationEventMap,
  BottomTabNavigationOptions,
  BottomTabNavigatorProps,
} from '@react-navigation/bottom-tabs'
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
} from '@react-navigation/native'
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack'
import { Fragment, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

// In a browser, `InFront` hides a screen and each page draws its own header. That leaves a navigator little to do, and
// the phone's would still load animations and measure a frame around each screen.

function StackNavigator(props: NativeStackNavigatorProps): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props)
  return render(
    <View style={styles.screens}>
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
      ))}
    </View>,
  )
}

function TabNavigator({ tabBar, ...props }: BottomTabNavigatorProps): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    BottomTabNavigationOptions,
    BottomTabNavigationEventMap
  >(TabRouter, props)
  const insets = useSafeAreaInsets()
  const optionsOf = (key: string): BottomTabNavigationOptions => descriptors[key]?.options ?? {}
  const front = state.routes[state.index]?.key ?? ''
  const [visited, setVisited] = useState([front])
  if (!visited.includes(front)) setVisited([...visited, front])

  const built = state.routes.filter(({ key }) => visited.includes(key) || optionsOf(key).lazy === false)
  const isBeside = optionsOf(front).tabBarPosition === 'left'
  const bar = tabBar?.({ state, descriptors, navigation, insets })
  return render(
    <View style={[styles.screens, isBeside && styles.beside]}>
      {isBeside && bar}
      <View style={styles.screens}>
        {built.map(({ key }) => (
          <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
        ))}
      </View>
      {!isBeside && bar}
    </View>,
  )
}

export const Stack = createNavigatorFactory(StackNavigator)()
export const Tab = createNavigatorFactory(TabNavigator)()

const styles = StyleSheet.create({ screens: { flex: 1, overflow: 'hidden' }, beside: { flexDirection: 'row' } })
