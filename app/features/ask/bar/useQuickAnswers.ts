import { isSameJson } from '@va/contract/json'
import { useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AskSources, Stores } from '../../../data/account/openStores'
import type { QuickAnswer } from '../../../data/ahead/answer'
import { createQuickAnswers, type QuickAnswers } from '../../../data/ahead/quickAnswers'
import { usePorts, useStores, useToday } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { storageFailure, toast } from '../../../ui/toast'
import { reportUnsavedDraft, useAsk } from '../askContext'

/** All of an account's ask bars share one, and so the names that it has read. */
const loaded = new WeakMap<Stores, QuickAnswers>()

/** The matcher's modules first run here. They come in the account's own script, so a first key needs no network. */
function loadQuickAnswers(sources: Pick<AskSources, 'stores' | 'ports'>): QuickAnswers {
  const quick = loaded.get(sources.stores) ?? createQuickAnswers(sources)
  loaded.set(sources.stores, quick)
  return quick
}

type Found = { text?: string; answers: QuickAnswer[] }

/** `isStale` while they are still those of earlier words, or of data that has changed. */
export function useQuickAnswers(
  text: string,
  place: string,
  threadId?: string,
): { answers: QuickAnswer[]; isStale: boolean; open: (answer: QuickAnswer) => void } {
  const [stores, ports, today] = [useStores(), usePorts(), useToday()]
  // React draws a store's change before the next frame, so a key that leaves the meaning alone makes no row blink.
  const [store] = useState(() => createStore<Found>(() => ({ answers: [] })))

  useEffect(() => {
    const { drafts } = stores.threads
    let search: AbortController | undefined
    function find(): void {
      search?.abort()
      search = new AbortController()
      const [{ signal }, { text }] = [search, drafts.at(place)]
      void loadQuickAnswers({ stores, ports })
        .find(text, signal)
        // They are only offers, and Send still works.
        .catch(() => [])
        .then((answers) => {
          if (signal.aborted) return
          // Most keys change no row, and then none is drawn again.
          store.setState((before) => (isSameJson(before.answers, answers) ? { text } : { text, answers }))
        })
    }
    find()
    const stops = [
      drafts.subscribe((all, before) => all[place]?.text !== before[place]?.text && find()),
      stores.database.onChange((topic) => {
        if (topic === 'pins' || drafts.at(place).text === '') return
        if (topic === 'records') store.setState({ text: undefined })
        find()
      }),
      () => search?.abort(),
    ]
    return () => stops.forEach((stop) => stop())
  }, [place, today, store, stores, ports])

  const found = useStore(store)
  const open = useOpenAnswer(store, place, threadId)
  return { answers: text === '' ? [] : found.answers, isStale: found.text !== text, open }
}

/** Gives a function that shows an answer's whole screen, and empties the ask bar. */
function useOpenAnswer(found: StoreApi<Found>, place: string, threadId?: string): (answer: QuickAnswer) => void {
  const [stores, ports, navigator] = [useStores(), usePorts(), useNavigator()]
  const { live } = useAsk()
  const { drafts } = stores.threads
  const isOpening = useRef(false)

  async function open({ opens }: QuickAnswer): Promise<void> {
    const { text } = drafts.at(place)
    ports.haptic('select')
    if ('savedId' in opens) navigator.navigate('SavedScreen', { id: opens.savedId })
    else {
      const turn = await loadQuickAnswers({ stores, ports }).open(opens, text, threadId)
      void live.keep(turn)
      if (!threadId) navigator.navigate('Answer', { threadId: turn.threadId })
    }
    if (Keyboard.isVisible()) Keyboard.dismiss()
    if (drafts.at(place).text === text) drafts.clear([place]).catch(reportUnsavedDraft)
  }

  return (answer) => {
    if (isOpening.current || found.getState().text !== drafts.at(place).text) return
    isOpening.current = true
    void open(answer)
      .catch(() => toast.failedAtTop(storageFailure('open that answer')))
      .finally(() => (isOpening.current = false))
  }
}
