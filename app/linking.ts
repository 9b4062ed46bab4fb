import { getPathFromState, type LinkingOptions } from '@react-navigation/native'
import { Platform } from 'react-native'
import type { Routes } from './routes'

/** These cannot be reopened from an address, so they keep that of the screen under them. */
const passing: string[] = ['SignIn', 'RecordsBehind'] satisfies (keyof Routes)[]

/** Browser addresses. On a phone the only links are for sign-in and referral, which their features read. */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Saved: 'saved', Records: 'records', Settings: 'settings' } },
      Answer: 'thread/:threadId',
      SavedScreen: 'saved/:id',
      RecordEditor: 'record/:id?',
      Import: 'import',
      Consent: 'consent',
      Credits: 'credits',
    },
  },
  getPathFromState(state, config) {
    const index = state.routes.findLastIndex(({ name }) => !passing.includes(name))
    // An address stays in the browser's history and reaches the relay on a reload, so it holds ids and nothing else.
    return getPathFromState({ ...state, index }, config).replace(/\?.*/, '')
  },
}
