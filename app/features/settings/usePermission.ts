import { useFocusEffect } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'
import { AppState } from 'react-native'
import { usePorts } from '../../host/context'
import type { Permission } from '../../ports'

/** Read again whenever the user comes back, since they may have been to the system's settings. */
export function usePermission(name: 'calendar' | 'tracking'): { permission?: Permission; refresh: () => void } {
  const { data, refetch } = useQuery({ queryKey: ['permission', name], queryFn: usePorts()[name].permission })
  const refresh = useCallback(() => void refetch(), [refetch])
  useFocusEffect(
    useCallback(() => {
      refresh()
      const subscription = AppState.addEventListener('change', refresh)
      return () => subscription.remove()
    }, [refresh]),
  )
  return { permission: data, refresh }
}
