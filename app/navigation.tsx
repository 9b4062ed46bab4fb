import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { PropsWithChildren, ReactElement } from 'react'
import { AnswerScreen } from './features/ask/AnswerScreen'
import { AskProvider } from './features/ask/AskProvider'
import { HomeScreen } from './features/ask/HomeScreen'
import { ImportScreen } from './features/records/csv/ImportScreen'
import { RecordEditorScreen } from './features/records/RecordEditorScreen'
import { RecordsBehindScreen } from './features/records/RecordsBehindScreen'
import { RecordsScreen } from './features/records/RecordsScreen'
import { SavedAnswerScreen } from './features/saved/SavedAnswerScreen'
import { SavedGridScreen } from './features/saved/SavedGridScreen'
import { ConsentScreen } from './features/settings/ConsentScreen'
import { CreditsScreen } from './features/settings/CreditsScreen'
import { SettingsScreen } from './features/settings/SettingsScreen'
import { SignInScreen } from './features/signIn/SignInScreen'
import { linking } from './linking'
import type { Routes, TabRoutes } from './routes'
import { TabBar } from './TabBar'
import { InFront } from './ui/InFront'
import { useColors, useIsDark } from './ui/theme'
import { useIsWide } from './ui/useIsWide'

const Stack = createNativeStackNavigator<Routes>()
const Tab = createBottomTabNavigator<TabRoutes>()

const screenLayout = ({ children }: PropsWithChildren): ReactElement => <InFront>{children}</InFront>

function Tabs(): ReactElement {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom'
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Saved" component={SavedGridScreen} />
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}

export function Navigation(): ReactElement {
  const { accent, page, text, hairline, danger } = useColors()
  const colors = { primary: accent, background: page, card: page, text, border: hairline, notification: danger }
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, dark: useIsDark(), colors }}
      documentTitle={{ enabled: false }}
    >
      <AskProvider>
        {/* iOS 26 would go back on a swipe anywhere, and so on a drag along a chart. The edge still does. */}
        <Stack.Navigator
          screenLayout={screenLayout}
          screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Answer" component={AnswerScreen} getId={({ params }) => params.threadId} />
          <Stack.Screen name="SavedScreen" component={SavedAnswerScreen} />
          <Stack.Screen name="RecordsBehind" component={RecordsBehindScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          {/* These rise like modals but stay in the stack, because a native modal would cover the toasts. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen name="RecordEditor" component={RecordEditorScreen} />
            <Stack.Screen name="Consent">
              {({ navigation }) => <ConsentScreen onBack={navigation.goBack} onSaved={navigation.goBack} />}
            </Stack.Screen>
            <Stack.Screen name="SignIn">
              {({ navigation }) => <SignInScreen onClose={navigation.goBack} />}
            </Stack.Screen>
          </Stack.Group>
        </Stack.Navigator>
      </AskProvider>
    </NavigationContainer>
  )
}
