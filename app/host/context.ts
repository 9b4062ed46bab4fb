import { useQuery } from '@tanstack/react-query'
import type { About } from '@va/contract/about'
import { dayOf, type Day } from '@va/contract/day'
import { isSameJson } from '@va/contract/json'
import { createContext, use, useEffect, useState, useSyncExternalStore, type ComponentType, type Context } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import type { Attribution } from '../data/account/attribution'
import type { Leaving } from '../data/account/leaving'
import type { Stores } from '../data/account/openStores'
import type { SessionStore } from '../data/account/session'
import type { RelayClient } from '../data/relay/relayClient'
import type { Reads } from '../data/sharing/reads'
import type { Offer } from '../data/turns/drafts'
import type { Ports } from '../ports'

export type Install = {
  ports: Ports
  relay: RelayClient
  session: SessionStore
  leaving: Leaving
  attribution: Attribution
}

export type Account = {
  stores: Stores
  /** Removes all that this account keeps on the device. */
  erase: () => Promise<void>
}

export const InstallContext = createContext<Install | undefined>(undefined)
export const AccountContext = createContext<Account | undefined>(undefined)

export function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = use(context)
  if (value === undefined) throw new Error('This component is drawn outside the provider that it needs')
  return value
}

export const usePorts = (): Ports => useProvided(InstallContext).ports
export const useRelay = (): RelayClient => useProvided(InstallContext).relay
export const useSession = (): SessionStore => useProvided(InstallContext).session
export const useStores = (): Stores => useProvided(AccountContext).stores

export function useIsOnline(): boolean {
  const { network } = usePorts()
  const [isOnline, setOnline] = useState(true)
  useEffect(() => network.watch(setOnline), [network])
  return isOnline
}

export function useTemperatureUnit(): 'C' | 'F' {
  const { region } = usePorts()
  return useStore(useStores().settings, (settings) => settings.temperature) ?? region().temperature
}

/** The relay's providers and credits: as it gives them now, or as it last did. */
export function useAbout(): About | undefined {
  const relay = useRelay()
  const remembered = use(AccountContext)?.stores.relayInfo
  const { data } = useQuery({
    queryKey: ['about'],
    retry: true,
    gcTime: Infinity,
    async queryFn() {
      const outcome = await relay.about()
      if (outcome.failure) throw new Error(outcome.failure)
      // Only a copy for reading offline is at stake.
      if (!isSameJson(outcome.value, remembered?.getState().about))
        remembered?.update({ about: outcome.value }).catch(() => {})
      return outcome.value
    },
  })
  return data ?? remembered?.getState().about
}

/** The saved screen that a button is on, and what the model could read when it wrote it. */
export type AskedFrom = { savedId?: string; reads?: Reads }

/** `onBusy` is told whether a model may be changing the screen. */
export type SavedBarProps = { savedId: string; onBusy: (isBusy: boolean) => void }

/** How a screen outside any thread asks. The ask feature provides it. */
export type Asking = {
  /** Starts a thread with a question that a model wrote, if consent still allows. */
  ask: (question: string, from?: AskedFrom) => void
  /** Puts words in a saved screen's ask bar or else in Home's, for the user to finish. */
  draft: (offer: Offer, savedId?: string) => void
  SavedBar: ComponentType<SavedBarProps>
}

export const AskingContext = createContext<Asking | undefined>(undefined)

export const useAsking = (): Asking => useProvided(AskingContext)

const checkEveryMs = 30_000

export function watchClock(check: () => void): () => void {
  const timer = setInterval(check, checkEveryMs)
  const waking = AppState.addEventListener('change', check)
  return () => {
    clearInterval(timer)
    waking.remove()
  }
}

/** The local day, for a screen that may stay open past midnight. */
export function useToday(): Day {
  const { now } = usePorts()
  return useSyncExternalStore(watchClock, () => dayOf(now()))
}
