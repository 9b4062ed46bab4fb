import type { Permission } from '../../../ports'

/** It takes the user's own yes and, where the system has a say, the system's too. */
export const mayTrack = (trackingGranted: boolean, permission?: Permission): boolean =>
  trackingGranted && (permission === 'granted' || permission === 'unavailable')
