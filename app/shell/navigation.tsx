import {
  DefaultTheme,
  getPathFromState,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native'
import { startTransition, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { PlaceContext, type Place } from '../data/db/useStored'
import { AnswerRehearsal } from '../features/ask/answer/AnswerRehearsal'
import { AnswerScreen } from '../features/ask/answer/AnswerScreen'
import { AskProvider } from '../features/ask/AskProvider'
import { HomeScreen } from '../features/ask/home/HomeScreen'
import { PinnedPage } from '../features/ask/today/PinnedPage'
import { EarlierImportsScreen } from '../features/records/import/EarlierImportsScreen'
import { ImportScreen } from '../features/records/import/ImportScreen'
import { RecordEditorScreen } from '../features/records/RecordEditorScreen'
import { RecordsBehindScreen } from '../features/records/RecordsBehindScreen'
import { RecordsScreen } from '../features/records/RecordsScreen'
import { ReviewScreen } from '../features/records/review/ReviewScreen'
import { RulesScreen } from '../features/records/rules/RulesScreen'
import { SavedAnswerScreen } from '../features/saved/SavedAnswerScreen'
import { SavedGridScreen } from '../features/saved/SavedGridScreen'
import { BackupNotice } from '../features/settings/backup/BackupNotice'
import { BudgetsScreen } from '../features/budgets/BudgetsScreen'
import { AboutMeScreen } from '../features/settings/AboutMeScreen'
import { ConsentScreen } from '../features/settings/ConsentScreen'
import { CreditsScreen } from '../features/settings/CreditsScreen'
import { SettingsScreen } from '../features/settings/SettingsScreen'
import { SignInScreen } from '../features/signIn/SignInScreen'
import { useOpenPressedReminder } from '../host/reminders'
import type { Routes, TabRoutes } from '../host/routes'
import { InFront } from '../ui/InFront'
import { whileIdle } from '../ui/later'
import { useIsWide } from '../ui/layout'
import { useColors, useIsDark } from '../ui/theme'
import { Stack, Tab } from './navigators'
import { TabBar } from './TabBar'

/** These cannot be reopened from an address, so they keep that of the screen under them. */
const passing: string[] = ['SignIn', 'RecordsBehind'] satisfies (keyof Routes)[]

/** The tab that a screen belongs to, if not Home. Opened by its address, as on a reload, it leads back there. */
const tabUnder: Record<string, keyof TabRoutes> = {
  SavedScreen: 'Saved',
  RecordEditor: 'Records',
  Rules: 'Records',
  Review: 'Records',
  Import: 'Records',
  EarlierImports: 'Records',
  Budgets: 'Records',
  AboutMe: 'Settings',
  Credits: 'Settings',
} satisfies Partial<Record<keyof Routes, keyof TabRoutes>>

/** Browser addresses. On a phone the only links are for sign-in and referral, which their features read. */
const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Saved: 'saved', Records: 'records', Settings: 'settings' } },
      Answer: 'thread/:threadId',
      SavedScreen: 'saved/:id',
      Pinned: 'pinned/:id',
      RecordEditor: 'record/:id?',
      Rules: 'rules',
      Review: 'review',
      Import: 'import',
      EarlierImports: 'earlier-imports',
      Budgets: 'budgets',
      AboutMe: 'about-me',
      Consent: 'consent',
      Credits: 'credits',
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config)
    const front = state?.routes.at(-1)
    const tab = front && tabUnder[front.name]
    return tab ? { index: 1, routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, front] } : state
  },
  getPathFromState(state, config) {
    const index = state.routes.findLastIndex(({ name }) => !passing.includes(name))
    // The link back from a screen is worked out from the screen under it alone, which may be a passing one.
    if (index < 0) return '/'
    // An address stays in the browser's history and reaches the relay on a reload, so it holds ids and nothing else.
    return getPathFromState({ ...state, index }, config).replace(/\?.*/, '')
  },
}

const screenLayout = ({ children, navigation }: PropsWithChildren<{ navigation: Place }>): ReactElement => (
  <PlaceContext value={navigation}>
    <InFront>{children}</InFront>
  </PlaceContext>
)

const tabs: (keyof TabRoutes)[] = ['Home', 'Records', 'Saved', 'Settings']

function Tabs(): ReactElement {
  useOpenPressedReminder()
  const tabBarPosition = useIsWide() ? 'left' : 'bottom'
  // A tab is built, and its data read, before it is first pressed.
  const [unbuilt, setUnbuilt] = useState(tabs)
  useEffect(() => whileIdle(tabs.map((_, i) => () => startTransition(() => setUnbuilt(tabs.slice(i + 1))))), [])
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({ headerShown: false, tabBarPosition, lazy: unbuilt.includes(route.name) })}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home">{() => <HomeScreen notice={<BackupNotice />} />}</Tab.Screen>
      <Tab.Screen name="Saved" getComponent={() => SavedGridScreen} />
      <Tab.Screen name="Records" getComponent={() => RecordsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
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
          <Stack.Screen name="Answer" getComponent={() => AnswerScreen} getId={({ params }) => params.threadId} />
          <Stack.Screen name="SavedScreen" getComponent={() => SavedAnswerScreen} />
          <Stack.Screen name="Pinned" getComponent={() => PinnedPage} />
          <Stack.Screen name="Rules" getComponent={() => RulesScreen} />
          <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
          <Stack.Screen name="RecordsBehind" getComponent={() => RecordsBehindScreen} />
          <Stack.Screen name="Import" getComponent={() => ImportScreen} />
          <Stack.Screen name="EarlierImports" getComponent={() => EarlierImportsScreen} />
          <Stack.Screen name="Budgets" getComponent={() => BudgetsScreen} />
          <Stack.Screen name="AboutMe" getComponent={() => AboutMeScreen} />
          <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
          {/* These rise like modals but stay in the stack, because a native modal would cover the toasts. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen name="RecordEditor" getComponent={() => RecordEditorScreen} />
            <Stack.Screen name="Consent">
              {({ navigation }) => <ConsentScreen onBack={navigation.goBack} onSaved={navigation.goBack} />}
            </Stack.Screen>
            <Stack.Screen name="SignIn">
              {({ navigation }) => <SignInScreen onClose={navigation.goBack} />}
            </Stack.Screen>
          </Stack.Group>
        </Stack.Navigator>
        <AnswerRehearsal />
      </AskProvider>
    </NavigationContainer>
  )
}
