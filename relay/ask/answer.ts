import { clientCan, type AskRequest } from '@va/contract/ask'
import type { AskEvent, ProviderRole, StreamError } from '@va/contract/events'
import { limits } from '@va/contract/limits'
import type { Films } from '../films/loadFilms'
import type { ToolPorts } from '../tools/ports'
import { readFiles } from '../tools/readFiles'
import { createToolbox } from '../tools/toolbox'
import { askLimits } from './askLimits'
import { modelRequestFor } from './modelRequest'
import { knownLinks, outboundGuard } from './privateWords'
import { callModel, type Message, type ModelReply, type Provider, type Tokens } from './provider'
import { componentBuilder } from './screen/componentBuilder'
import { citer, withMarkup } from './screen/markup'
import { withPictures, type PictureShelf } from './screen/pictures'
import { editScreen } from './screen/screenEditor'
import { screenWriter } from './screen/screenWriter'
import { turnTools, type TurnTools } from './turnTools'

export type AnswerPorts = ToolPorts & {
  primary: Provider
  alternate?: Provider
  films: Pick<Films, 'resolve'>
  pictureShelf?: PictureShelf
  times?: Record<keyof typeof limits.turnTimes, number>
}
export type FinalEvent = Extract<AskEvent, { type: 'done' | 'error' }>

/** What metrics and logs may know of an answer: figures and codes, never content. */
export type AnswerFacts = {
  outcome: 'done' | 'cancelled' | StreamError
  /** Who was asked last. `alternate` means that the fallback happened. */
  provider: ProviderRole
  /** The HTTP status with which a provider last failed. */
  providerStatus?: number
  providerError?: ModelReply['error']
  durationMs: number
  firstComponentMs?: number
  lastComponentMs?: number
  modelCalls: number
  tokens: Tokens
  components: number
  dropped: number
  toolCalls: number
  failedToolCalls: number
}

export type AnswerObserver = (facts: AnswerFacts) => void

export const noFactsYet = (): AnswerFacts => ({
  outcome: 'cancelled',
  provider: 'primary',
  durationMs: 0,
  modelCalls: 0,
  tokens: { input: 0, cached: 0, output: 0 },
  components: 0,
  dropped: 0,
  toolCalls: 0,
  failedToolCalls: 0,
})

function countReply(facts: AnswerFacts, { tokens, status, error }: ModelReply): void {
  facts.modelCalls += 1
  if (status) facts.providerStatus = status
  if (error) facts.providerError = error
  for (const kind of ['input', 'cached', 'output'] as const) facts.tokens[kind] += tokens?.[kind] ?? 0
}

type Turn = { signal: AbortSignal; emit: (event: AskEvent) => void; onProgress: () => void; facts: AnswerFacts }

export const errorFor: Record<ModelReply['stop'], StreamError> = {
  unavailable: 'providers_unavailable',
  cut_off: 'reply_cut_off',
  refused: 'refused',
  over_budget: 'over_budget',
  failed: 'provider_error',
  // It finished without a word.
  finished: 'provider_error',
  // It went on calling tools after it was told to stop.
  tool_calls: 'provider_error',
}

/** Calls the model, and the tools that it asks for, until it has written a screen. */
async function converse(
  request: AskRequest,
  ports: AnswerPorts,
  { signal, emit, onProgress, facts }: Turn,
): Promise<FinalEvent> {
  const { attachments = [] } = request
  if (attachments.length > 0) {
    emit({ type: 'start', provider: facts.provider })
    emit({ type: 'status', step: 'reading_files' })
  }
  const files = attachments.length > 0 ? await readFiles(attachments, ports.extractText, signal) : undefined
  const privateIn = outboundGuard(request, files?.quoted, () => tools)
  const toolbox = createToolbox(ports, request, signal, emit, knownLinks(request), privateIn)
  const tools: TurnTools = turnTools(toolbox, request, emit, files)
  const pictured = withPictures(componentBuilder(request, tools, ports.films), request, ports.pictureShelf, privateIn)
  const cite = citer(request, tools)
  const build = withMarkup(pictured, request, signal, cite)
  const draws = { drawsMarkup: clientCan(request, 'markup'), drawsParts: clientCan(request, 'parts') }
  let { primary: provider, alternate } = ports
  let toldToStop = false
  let toldToMend = false

  function restart(): void {
    emit({ type: 'start', provider: facts.provider })
    tools.showWorking()
  }

  restart()
  if (files?.hasFailed) return { type: 'error', error: 'unreadable_file' }
  const opening = modelRequestFor(request, tools.specs, files?.quoted)
  let { messages } = opening
  for (;;) {
    emit({ type: 'status', step: 'thinking' })
    const hasSources = tools.working().sources.length > 0
    const screen = screenWriter(build, { emit, restart, signal, cite: hasSources ? cite : undefined, ...draws })
    const reply = await callModel(
      provider,
      { ...opening, messages, mayCallTools: tools.mayRun() },
      // With nobody else to ask, a slow model, such as a local one, gets the whole turn.
      { signal, onText: screen.write, onProgress, firstByteMs: alternate && askLimits.firstByteMs },
    )
    signal.throwIfAborted()
    countReply(facts, reply)
    tools.noteCuts(reply.cuts)
    const { stop, text, toolCalls = [], native } = reply

    if (stop === 'finished' && text.trim() !== '') {
      const { components, dropped, unfinished, answer: raw } = await screen.finish()
      const edited = await editScreen(raw, components > 0, { request, build, emit, signal })
      if (edited?.mend !== undefined) {
        if (screen.abandon()) restart()
        if (toldToMend) return { type: 'error', error: clientCan(request, 'edits') ? 'edit_failed' : 'provider_error' }
        toldToMend = true
        messages = [...messages, { role: 'assistant', text, native }, { role: 'user', text: edited.mend }]
        continue
      }
      Object.assign(facts, { components: edited?.components ?? components, dropped })
      if (edited) return { type: 'done', dropped, ...(edited.edit && { edit: edited.edit }) }
      if (components === 0) return { type: 'done', dropped, raw, ...(unfinished && { unfinished }) }
      return unfinished ? { type: 'error', error: 'reply_cut_off' } : { type: 'done', dropped }
    }

    // A turn that fails keeps its whole components, those still being filled or set included.
    if (stop === 'cut_off') await screen.filled()
    const wasShown = screen.abandon()
    if (stop === 'unavailable' && alternate) {
      // The alternate takes over the tool results, so the Working still says what the answer rests on.
      messages = messages.map(withoutNative)
      provider = alternate
      alternate = undefined
      facts.provider = 'alternate'
      restart()
    } else if (stop === 'tool_calls' && !toldToStop) {
      if (wasShown) restart()
      toldToStop = !tools.mayRun()
      const results = await tools.runRound(toolCalls)
      facts.toolCalls += results.length
      facts.failedToolCalls += results.filter(({ failed }) => failed).length
      messages = [...messages, { role: 'assistant', text, toolCalls, native }, { role: 'tool', results }]
    } else {
      const bothFailed = stop === 'failed' && facts.provider === 'alternate'
      return { type: 'error', error: errorFor[bothFailed ? 'unavailable' : stop] }
    }
  }
}

const withoutNative = (message: Message): Message =>
  message.role === 'assistant' ? { ...message, native: undefined } : message

const timedOut: FinalEvent = { type: 'error', error: 'timeout' }

const waitingForDevice = ({ device, ...ports }: AnswerPorts): AnswerPorts => ({
  ...ports,
  device: device && { expect: (signal) => device.expect(signal, askLimits.deviceAwayMs) },
})

export type AnswerListener = {
  /** Aborted when the user cancels. */
  signal: AbortSignal
  onEvent: (event: AskEvent) => void
  /** A fault of the relay's own, which the user sees as `internal`. */
  onFault: (error: unknown) => void
}

/** Answers with events, the last of them `done` or `error` unless the user cancels. It never rejects. */
export async function answer(
  request: AskRequest,
  ports: AnswerPorts,
  { signal, onEvent, onFault }: AnswerListener,
): Promise<AnswerFacts> {
  const facts = noFactsYet()
  if (signal.aborted) return facts
  const began = performance.now()
  const work = new AbortController()
  const { silenceSeconds, turnSeconds } = ports.times ?? limits.turnTimes
  let silence: NodeJS.Timeout | undefined
  const onProgress = (): void => void silence?.refresh()

  function emit(event: AskEvent): void {
    if (work.signal.aborted || signal.aborted) return
    onProgress()
    if (event.type === 'component') {
      facts.lastComponentMs = performance.now() - began
      facts.firstComponentMs ??= facts.lastComponentMs
    }
    onEvent(event)
  }

  // The turn ends on time even if a port ignores its signal.
  let timer: NodeJS.Timeout | undefined
  const last = await new Promise<FinalEvent | undefined>((resolve, reject) => {
    timer = setTimeout(resolve, turnSeconds * 1000, timedOut)
    silence = setTimeout(resolve, silenceSeconds * 1000, timedOut)
    signal.addEventListener('abort', () => resolve(undefined), { once: true })
    converse(request, request.turn ? waitingForDevice(ports) : ports, {
      signal: work.signal,
      emit,
      onProgress,
      facts,
    }).then(resolve, reject)
  }).catch((error: unknown): FinalEvent => {
    onFault(error)
    return { type: 'error', error: 'internal' }
  })
  clearTimeout(timer)
  clearTimeout(silence)
  silence = undefined

  if (last) {
    emit(last)
    facts.outcome = last.type === 'done' ? 'done' : last.error
  }
  if (last?.type !== 'done') work.abort()
  return { ...facts, durationMs: performance.now() - began }
}
