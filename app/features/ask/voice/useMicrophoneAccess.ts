import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'
import type { Microphone } from '../../../data/account/openStores'
import { usePorts, useStores } from '../../../host/context'
import type { Permission } from '../../../ports'
import { toast } from '../../../ui/toast'

export type MicrophoneAccess = Microphone & {
  isOff: boolean
  /** Shows the system's prompt if it has to. */
  request: () => Promise<boolean>
  markRefused: () => void
  acceptServer: () => void
}

const isOff = (permission: Permission): boolean => permission === 'denied' || permission === 'blocked'

export function useMicrophoneAccess(): MicrophoneAccess {
  const { speech } = usePorts()
  const { microphone } = useStores()
  const state = useStore(microphone)

  // A failed write costs at most a repeated notice.
  const remember = (change: Partial<Microphone>): void => void microphone.update(change).catch(() => {})

  function turnOff(permission: Permission): void {
    toast.failedAtTop('Microphone access is off')
    remember({ permission })
  }

  const refresh = useEffectEvent(async (when: 'launch' | 'change') => {
    const permission = await speech.permission()
    const before = microphone.getState().permission
    // A browser can refuse to listen and still say that it has never asked.
    if (permission === before || (before === 'denied' && permission === 'undetermined')) return
    if (before === 'granted' && isOff(permission)) turnOff(permission)
    // A browser's "Reset permission" revokes it too, though it may be asked for again.
    else if (before === 'granted' && permission === 'undetermined' && when === 'change') turnOff('denied')
    else remember({ permission })
  })
  useEffect(() => {
    void refresh('launch')
    return speech.watchPermission(() => void refresh('change'))
  }, [speech])

  return {
    ...state,
    isOff: isOff(state.permission),
    async request() {
      // Asking needlessly would cancel the touch on Android, where even a silent prompt pauses the app.
      const permission = (await speech.permission()) === 'granted' ? 'granted' : await speech.requestPermission()
      if (isOff(permission)) turnOff(permission)
      else remember({ permission })
      return permission === 'granted'
    },
    markRefused: () => turnOff('denied'),
    acceptServer: () => remember({ acceptsServer: true }),
  }
}
