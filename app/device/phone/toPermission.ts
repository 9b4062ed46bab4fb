import type { PermissionResponse } from 'expo'
import type { Permission } from '../../ports'

export function toPermission({ status, canAskAgain }: PermissionResponse): Permission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status
}
