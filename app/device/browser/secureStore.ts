import type { SecureStore } from '../../ports'

export const secureStore: SecureStore = {
  get: async (key) => localStorage.getItem(key) ?? undefined,
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
  onChange: (listener) => addEventListener('storage', listener),
}
