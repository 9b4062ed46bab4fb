import type { Guarded } from '../ports'

export const unavailable: Guarded = {
  permission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
}
