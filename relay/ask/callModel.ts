import { limits } from '@va/contract/limits'
import type { ModelReply, ModelRequest, Provider, ReplyListener } from './provider'

type Options = ReplyListener & { firstByteMs?: number }

/** One model call, ended early if the provider stays silent or floods. */
export async function callModel(
  provider: Provider,
  request: ModelRequest,
  { signal, onText, firstByteMs }: Options,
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
