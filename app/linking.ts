import { getPathFromState, type LinkingOptions } from '@react-navigation/native'
import { Platform } from 'react-native'
import type { Routes } from './routes'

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
  // An address stays in the browser's history and reaches the relay on a reload, so it holds ids and nothing else.
  getPathFromState: (state, config) => getPathFromState(state, config).replace(/\?.*/, ''),
}
