import type { AskRequest } from '@va/contract/ask'
import { isFields, parseJson, type Fields } from '@va/contract/json'
import { limits } from '@va/contract/limits'
import type { Cut, ToolSpec } from '../tools/toolDefinitions'

/** `arguments` is JSON as the model wrote it, so it may not be valid. */
export type ToolCall = { id: string; name: string; arguments: string }
export type ToolResult = { id: string; content: string; failed: boolean }

export type Message =
  | { role: 'user'; text: string; photo?: AskRequest['photo'] }
  | { role: 'assistant'; text: string; toolCalls?: ToolCall[]; native?: unknown }
  | { role: 'tool'; results: ToolResult[] }

export type ModelRequest = {
  system: string
  messages: Message[]
  tools: ToolSpec[]
  /** Tools stay listed after they are used up, since earlier messages refer to them and the cache covers them. */
  mayCallTools: boolean
}

/** `input` includes `cached`. */
export type Tokens = { input: number; cached: number; output: number }

/** The identifiers in a provider's error, which are safe to log. */
export type ProviderError = { type?: string; code?: string; param?: string }

export type ModelReply = {
  /** `unavailable` is worth trying another provider for; `failed` is a fault in the request or the settings. */
  stop: 'finished' | 'tool_calls' | 'cut_off' | 'refused' | 'unavailable' | 'failed' | 'over_budget'
  toolCalls?: ToolCall[]
  /** The reply in the provider's own form, such as signed thinking, to be handed back to it unchanged. */
  native?: unknown
  tokens?: Tokens
  /** What the model was not shown of the request. */
  cuts?: Cut[]
  /** The HTTP status of a refusal. A reply that came after one keeps it, for the log. */
  status?: number
  error?: ProviderError
  /** The provider's own words may quote the question, so they never go into the log or a response. */
  errorText?: string
}

/** `onText` is also called with no text, to show that a model which is still thinking is there. */
export type ReplyListener = { signal: AbortSignal; onText: (text: string) => void }

export type Provider = {
  /** Shown on the consent sheet. */
  name: string
  /** Streams one reply through `onText`. Failures are replies too; only an abort rejects. */
  complete: (request: ModelRequest, listener: ReplyListener) => Promise<ModelReply>
}

/** Servers refuse a conversation that holds broken arguments, even though their own model wrote them. */
export function parseArguments(written: string): Fields {
  const value = parseJson(written)
  return isFields(value) ? value : {}
}

type Options = ReplyListener & { firstByteMs?: number; onProgress?: () => void }

/** One model call, ended early if the provider stays silent or floods. */
export async function callModel(
  provider: Provider,
  request: ModelRequest,
  { signal, onText, firstByteMs, onProgress }: Options,
): Promise<ModelReply & { text: string }> {
  signal.throwIfAborted()
  const call = new AbortController()
  const abort = (): void => call.abort()
  let endedAs: ModelReply['stop'] | undefined
  let text = ''

  function end(stop: ModelReply['stop']): void {
    endedAs = stop
    abort()
  }

  const silence = firstByteMs === undefined ? undefined : setTimeout(end, firstByteMs, 'unavailable')
  signal.addEventListener('abort', abort)
  try {
    const reply = await provider.complete(request, {
      signal: call.signal,
      onText: (piece) => {
        clearTimeout(silence)
        onProgress?.()
        if (piece === '' || call.signal.aborted) return
        text += piece
        if (text.length > limits.replyCharacters) end('cut_off')
        else onText(piece)
      },
    })
    return { ...reply, stop: endedAs ?? reply.stop, text }
  } catch (error) {
    if (!endedAs) throw error
    return { stop: endedAs, text }
  } finally {
    clearTimeout(silence)
    signal.removeEventListener('abort', abort)
  }
}
