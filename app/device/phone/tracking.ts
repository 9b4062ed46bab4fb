import { getTrackingPermissionsAsync, requestTrackingPermissionsAsync } from 'expo-tracking-transparency'
import type { Tracking } from '../../ports'
import { toPermission } from './toPermission'

export const tracking: Tracking = {
  permission: () => getTrackingPermissionsAsync().then(toPermission),
  requestPermission: () => requestTrackingPermissionsAsync().then(toPermission),
}
