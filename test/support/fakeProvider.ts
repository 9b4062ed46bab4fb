import type { ModelReply, ModelRequest, Provider } from '../../relay/ask/provider'

export type Gate = Promise<void> & { open: () => void }

/** A place in `chunks` where the stream waits until the test calls `open`. */
export function gate(): Gate {
  let open = () => {}
  const opened = new Promise<void>((resolve) => (open = resolve))
  return Object.assign(opened, { open })
}

/** One model call. It writes `reply` or `chunks`, then hangs, calls tools or stops. */
export type FakeReply = {
  /** Text as it is, or an object as JSON. */
  reply?: string | object
  chunks?: (string | Promise<unknown>)[]
  toolCalls?: { name: string; arguments: string | object }[]
  /** With no text this is a failure before the stream; with text, one in mid-stream. */
  stop?: ModelReply['stop']
  hang?: boolean
}
export type FakeScript = FakeReply | ((request: ModelRequest) => FakeReply)

export type FakeProvider = Provider & {
  requests: ModelRequest[]
  called: Promise<void>
  aborted: Promise<void>
  /** Replaces the replies, and resets `requests`, `called` and `aborted`. */
  script: (...replies: FakeScript[]) => void
}

/** Each call takes the next reply, and the last one repeats. */
export function fakeProvider(...replies: FakeScript[]): FakeProvider {
  const fresh = () => ({ requests: [] as ModelRequest[], called: gate(), aborted: gate() })

  const complete: Provider['complete'] = async (request, { signal, onText }) => {
    signal.throwIfAborted()
    const { requests, called, aborted } = fake
    const next = replies[Math.min(requests.length, replies.length - 1)] ?? {}
    const call = requests.push(structuredClone(request))
    const { reply, chunks, toolCalls, stop, hang } = typeof next === 'function' ? next(request) : next

    const interrupted = gate()
    void interrupted.then(aborted.open)
    signal.addEventListener('abort', interrupted.open)
    called.open()
    for (const chunk of [...(chunks ?? (reply === undefined ? [] : [asText(reply)])), ...(hang ? [gate()] : [])]) {
      if (typeof chunk === 'string') onText(chunk)
      else await Promise.race([chunk, interrupted])
      signal.throwIfAborted()
    }
    signal.removeEventListener('abort', interrupted.open)

    return {
      stop: stop ?? (toolCalls ? 'tool_calls' : 'finished'),
      toolCalls: toolCalls?.map((each, i) => ({ ...each, id: `call_${call}_${i}`, arguments: asText(each.arguments) })),
    }
  }

  const script = (...next: FakeScript[]) => {
    replies = next
    Object.assign(fake, fresh())
  }
  const fake = { name: 'Fake model', complete, script, ...fresh() }
  return fake
}

const asText = (value: string | object) => (typeof value === 'string' ? value : JSON.stringify(value))
