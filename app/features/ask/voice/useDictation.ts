import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import type { Microphone } from '../../../data/account/openStores'
import { usePorts, useStores } from '../../../host/context'
import type { Permission } from '../../../ports'
import { toast } from '../../../ui/toast'
import { dictate, type Dictation, type Ending } from './dictate'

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

type Options = {
  text: string
  onChangeText: (text: string) => void
  access: MicrophoneAccess
  isAllowed: boolean
  onNeedsNotice: () => void
}

const problems: Partial<Record<Ending, string>> = {
  nothing_heard: "Didn't hear anything. Hold the mic while you speak.",
  interrupted: 'Dictation was interrupted. Your words so far are kept.',
  failed: "Dictation isn't working right now. You can still type.",
}

export function useDictation({ text, onChangeText, access, isAllowed, onNeedsNotice }: Options): {
  isListening: boolean
  start: () => void
  stop: () => void
} {
  const { speech, region, haptic } = usePorts()
  const [isListening, setListening] = useState(false)
  const field = useRef(text)
  /** One press. It has a dictation once the checks are through, unless it was released first. */
  const latest = useRef<{ isReleased?: boolean; isCutShort?: boolean; dictation?: Dictation }>({})

  function stop(): void {
    latest.current.isReleased = true
    latest.current.dictation?.stop()
    setListening(false)
  }

  function onEnd(ending: Ending): void {
    // Silence is no news after a revocation, and would replace its toast.
    const problem = latest.current.isCutShort ? undefined : problems[ending]
    latest.current = {}
    setListening(false)
    if (problem) toast.failedAtTop(problem)
    if (ending === 'not_allowed') access.markRefused()
  }

  async function begin(): Promise<void> {
    // There is one recogniser, and it is still finishing the last words.
    if (latest.current.dictation) return
    const press: typeof latest.current = {}
    latest.current.isReleased = true
    latest.current = press

    const recognizer = await speech.recognizerFor(region().locale)
    if (!recognizer.onDevice && !access.acceptsServer) return onNeedsNotice()
    if (!(await access.request()) || press.isReleased) return
    haptic('select')
    setListening(true)
    press.dictation = dictate(speech, recognizer, { typed: field.current, onText: onChangeText, onEnd })
  }

  useEffect(() => {
    field.current = text
    latest.current.dictation?.fieldChanged(text)
  }, [text])

  const leave = useEffectEvent(() => {
    latest.current.isCutShort = true
    stop()
  })
  useEffect(() => {
    if (!isAllowed) return
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && leave())
    return () => {
      subscription.remove()
      leave()
    }
  }, [isAllowed])

  return { isListening, start: () => void begin().catch(() => onEnd('failed')), stop }
}
