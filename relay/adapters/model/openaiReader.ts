import type OpenAI from 'openai'
import type { ModelReply, Tokens, ToolCall } from '../../ask/provider'
import { failureOf, type ReplyReader } from './streamReply'

type StreamFault = { type?: string; code?: string | number; message?: string }
type Chunk = Partial<OpenAI.ChatCompletionChunk> & { error?: StreamFault }
type Delta = OpenAI.ChatCompletionChunk.Choice.Delta & { reasoning_content?: string }

const stops: Record<string, ModelReply['stop']> = {
  stop: 'finished',
  tool_calls: 'finished',
  length: 'cut_off',
  content_filter: 'refused',
}

export const openaiReader: ReplyReader = (onText) => {
  const calls: ToolCall[] = []
  const callAt = new Map<number, ToolCall>()
  let stop: ModelReply['stop'] = 'unavailable'
  let refused = false
  let reasoning = ''
  let tokens: Tokens | undefined

  function extendCall({ index, id, function: piece }: OpenAI.ChatCompletionChunk.Choice.Delta.ToolCall): void {
    let call = callAt.get(index)
    // Some servers give every call the same index.
    if (!call || (id && piece?.name && id !== call.id)) {
      call = { id: id || `call_${crypto.randomUUID().slice(0, 8)}`, name: '', arguments: '' }
      calls.push(call)
      callAt.set(index, call)
    }
    call.name ||= piece?.name ?? ''
    call.arguments += piece?.arguments ?? ''
  }

  function reply(): ModelReply {
    if (stop !== 'finished') return { stop, tokens }
    // A refusal ends with "stop", and on some servers so do tool calls.
    if (refused) return { stop: 'refused', tokens }
    if (calls.length === 0) return { stop, tokens }
    return {
      stop: 'tool_calls',
      tokens,
      toolCalls: calls,
      ...(reasoning && { native: { reasoning_content: reasoning } }),
    }
  }

  return (data) => {
    if (data.startsWith('[DONE]')) return reply()
    const { choices, usage, error } = JSON.parse(data) as Chunk
    if (error) return faultOf(error)
    if (usage) {
      const cached = usage.prompt_tokens_details?.cached_tokens ?? 0
      tokens = { input: usage.prompt_tokens, cached, output: usage.completion_tokens }
    }
    const choice = choices?.[0]
    const delta: Delta = choice?.delta ?? {}
    if (choice?.finish_reason) stop = stops[choice.finish_reason] ?? 'failed'
    if (delta.refusal) refused = true
    reasoning += delta.reasoning_content ?? ''
    delta.tool_calls?.forEach(extendCall)
    onText(delta.content ?? '')
    return undefined
  }
}

function faultOf(fault: StreamFault): ModelReply {
  if (typeof fault.code === 'number') return failureOf(fault.code)
  const isTemporary = /overload|server_error|rate.limit|slow_down|unavailable|timeout/i.test(JSON.stringify(fault))
  return { stop: isTemporary ? 'unavailable' : 'failed' }
}
