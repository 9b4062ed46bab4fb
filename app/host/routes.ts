import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'
import type { RecordKind } from '@va/contract/ask'
import type { Host } from '../kit/host'

export type TabRoutes = { Home: undefined; Saved: undefined; Records: undefined; Settings: undefined }

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Answer: { threadId: string }
  SavedScreen: { id: string }
  Pinned: { id: string }
  /** Edits `id`, or starts a record of `kind`, or from a proposal's `draft`, to be stored as `newId`. Records shows `month`. */
  RecordEditor: { id?: string; kind?: RecordKind; draft?: string; newId?: string; month?: string } | undefined
  /** The records behind a figure: all that the query matches, or only the groups with these series labels. */
  RecordsBehind: Parameters<Host['showRecords']>[0]
  /** Accounts and rules, with the rule for `payee` open. */
  Rules: { payee?: string } | undefined
  Review: undefined
  Import: undefined
  EarlierImports: undefined
  Budgets: { adding?: string } | undefined
  AboutMe: undefined
  Consent: undefined
  SignIn: undefined
  Credits: undefined
}

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>

export const useNavigator = (): NativeStackNavigationProp<Routes> => useNavigation()
