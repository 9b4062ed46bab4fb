import { persist } from 'zustand/middleware'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Alert, Guarded, Permission } from '../../app/ports'

export const capabilities = ['Microphone', 'Calendar', 'Camera', 'Tracking', 'Notifications'] as const
export type Capability = (typeof capabilities)[number]

type PendingAlert = Pick<Alert, 'id' | 'channel'> & { line: string }

type State = Record<Capability, Permission> & {
  recognisesOnDevice: boolean
  /** The latest analytics events and referral calls. */
  recorded: string[]
  alerts: PendingAlert[]
  pressed?: PendingAlert
}

export type SimulatedPhone = StoreApi<State>

const newPhone: State = {
  Microphone: 'undetermined',
  Calendar: 'undetermined',
  Camera: 'undetermined',
  Tracking: 'undetermined',
  Notifications: 'undetermined',
  recognisesOnDevice: true,
  alerts: [],
  recorded: [],
}

/** Like a phone's settings, it outlives a restart of the app. */
export const simulatedPhone = (): SimulatedPhone => createStore(persist(() => newPhone, { name: 'simulatedPhone' }))

/** The simulated user allows whatever the system may still ask. */
export const guard = (phone: SimulatedPhone, capability: Capability): Guarded => ({
  permission: async () => phone.getState()[capability],
  async requestPermission() {
    if (phone.getState()[capability] === 'undetermined') phone.setState({ [capability]: 'granted' })
    return phone.getState()[capability]
  },
})

export const record = (phone: SimulatedPhone, line: string): void =>
  phone.setState(({ recorded }) => ({ recorded: [...recorded, line].slice(-20) }))
