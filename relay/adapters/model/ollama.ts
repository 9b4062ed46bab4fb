import type { Fields } from '@va/contract/json'
import { randomUUID } from 'node:crypto'
import { askLimits } from '../../ask/askLimits'
import { parseArguments, type Message, type ModelReply, type ModelRequest, type ToolCall } from '../../ask/provider'
import { endpoint } from '../fetchJson'
import type { Dialect } from './dialect'
import type { ModelCall, ReplyReader } from './streamReply'

/**
 * Ollama's own API. Its Chat Completions cannot set the size of the context, which is 4,096 tokens on most machines,
 * and what does not fit is dropped in silence.
 */
export function ollamaCall(baseUrl: string, { model, effort = 'none' }: Dialect, request: ModelRequest): ModelCall {
  const { system, messages, tools, mayCallTools } = request
  const body = {
    model,
    stream: true,
    think: effort !== 'none' && effort,
    options: { num_ctx: contextFor(request), num_predict: askLimits.outputTokens },
    messages: [
      { role: 'system', content: system },
      ...messages.flatMap((message, i) => toMessages(message, messages[i - 1])),
    ],
    // It has no `tool_choice`.
    ...(mayCallTools && { tools: tools.map((tool) => ({ type: 'function', function: tool })) }),
  }
  return { url: endpoint(baseUrl.replace(/\/v1\/?$/, ''), '/api/chat'), body, reader: ollamaReader }
}

const leastContext = 16_384
/** For a photo and the reply. */
const spareTokens = 6000
/** English has about four, and figures fewer. */
const bytesPerToken = 2.5

/** It doubles, and so seldom changes, because Ollama loads the model again for each new size. */
function contextFor(request: ModelRequest): number {
  const text = JSON.stringify(request, (key, value: unknown) => (key === 'photo' ? undefined : value))
  const tokens = Buffer.byteLength(text) / bytesPerToken + spareTokens
  return Math.max(leastContext, 2 ** Math.ceil(Math.log2(tokens)))
}

function toMessages(message: Message, before?: Message): Fields[] {
  switch (message.role) {
    case 'user':
      return [{ role: 'user', content: message.text, images: message.photo && [message.photo.base64] }]
    case 'assistant': {
      const calls = message.toolCalls?.map(({ id, name, arguments: written }) => ({
        id,
        function: { name, arguments: parseArguments(written) },
      }))
      const thinking = (message.native as { thinking?: string } | undefined)?.thinking
      return [{ role: 'assistant', content: message.text, thinking, tool_calls: calls }]
    }
    case 'tool': {
      const calls = before?.role === 'assistant' ? before.toolCalls : []
      return message.results.map(({ id, content }, i) => ({
        role: 'tool',
        content,
        tool_call_id: id,
        tool_name: calls?.[i]?.name,
      }))
    }
  }
}

type Line = {
  message?: {
    content?: string
    thinking?: string
    tool_calls?: { id?: string; function: { name: string; arguments?: Fields } }[]
  }
  done?: boolean
  done_reason?: string
  prompt_eval_count?: number
  eval_count?: number
  error?: string
}

const ollamaReader: ReplyReader = (onText) => {
  const toolCalls: ToolCall[] = []
  let thinking = ''

  function take(data: string): ModelReply | undefined {
    const { message, done, done_reason, prompt_eval_count = 0, eval_count = 0, error } = JSON.parse(data) as Line
    // The request was accepted, so it is the model's runner that failed.
    if (error) return { stop: 'unavailable', errorText: data }
    if (done === undefined) throw new SyntaxError('This is not Ollama')
    onText(message?.content ?? '')
    thinking += message?.thinking ?? ''
    for (const { id, function: call } of message?.tool_calls ?? [])
      toolCalls.push({ id: id || randomUUID(), name: call.name, arguments: JSON.stringify(call.arguments ?? {}) })
    if (!done) return undefined

    const tokens = { input: prompt_eval_count, cached: 0, output: eval_count }
    if (done_reason === 'length') return { stop: 'cut_off', tokens }
    return toolCalls.length > 0
      ? { stop: 'tool_calls', tokens, toolCalls, native: { thinking } }
      : { stop: 'finished', tokens }
  }

  return { take }
}
