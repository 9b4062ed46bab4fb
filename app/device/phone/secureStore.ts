import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'
import type { SecureStore } from '../../ports'

/** A session stays out of backups, and can be read when iOS starts the app early behind the lock screen. */
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** The library throws on any other character. */
const escape = (key: string): string => key.replace(/[^a-z\d.-]/gi, (character) => `_${character.charCodeAt(0)}_`)

export const secureStore: SecureStore = {
  get: async (key) => (await getItemAsync(escape(key), options)) ?? undefined,
  set: (key, value) => setItemAsync(escape(key), value, options),
  remove: (key) => deleteItemAsync(escape(key), options),
}
