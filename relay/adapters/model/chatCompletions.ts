import { isFields, omit, parseJson, type Fields } from '@va/contract/json'
import { createHash, randomUUID } from 'node:crypto'
import type OpenAI from 'openai'
import { askLimits } from '../../ask/askLimits'
import {
  parseArguments,
  type Message,
  type ModelReply,
  type ModelRequest,
  type Tokens,
  type ToolCall,
} from '../../ask/provider'
import { endpoint } from '../fetchJson'
import type { Dialect } from './dialect'
import { failureOf, type ModelCall, type ReplyReader } from './streamReply'

/** Fields of the server's own that came with a message and with each of its calls, such as signed reasoning. */
type Opaque = { message: Fields; calls: Fields[] }

const opaqueOf = (message?: Message): Opaque | undefined =>
  message?.role === 'assistant' ? (message.native as { chat?: Opaque } | undefined)?.chat : undefined

export function chatCompletionsCall(
  baseUrl: string,
  dialect: Dialect,
  { system, messages, tools, mayCallTools }: ModelRequest,
  onOutgrowsOllama: () => void,
): ModelCall {
  const body: OpenAI.ChatCompletionCreateParamsStreaming = {
    model: dialect.model,
    stream: true,
    reasoning_effort: dialect.effort,
    ...(dialect.limitField && { [dialect.limitField]: askLimits.outputTokens }),
    ...(dialect.asksForUsage && { stream_options: { include_usage: true } }),
    ...(dialect.declinesStorage && { store: false }),
    ...(dialect.jsonMode && { response_format: { type: 'json_object' } }),
    messages: [
      { role: 'system', content: system },
      ...messages.flatMap((message, i) => toMessages(message, messages[i - 1], dialect)),
    ],
    ...(tools.length > 0 && {
      tools: tools.map((tool) => ({ type: 'function', function: tool })),
      ...(!mayCallTools && { tool_choice: 'none' }),
    }),
  }
  return { url: endpoint(baseUrl, '/chat/completions'), body, reader: (onText) => chatReader(onText, onOutgrowsOllama) }
}

/** Mistral takes only ids of nine letters and digits, and after a fallback an id is another provider's. */
const portableId = (id: string): string => createHash('sha256').update(id).digest('hex').slice(0, 9)

/** Gemini wants each call signed, and documents this value for one that another model made. */
const unsigned = { extra_content: { google: { thought_signature: 'skip_thought_signature_validator' } } }

function toMessages(
  message: Message,
  before: Message | undefined,
  dialect: Dialect,
): OpenAI.ChatCompletionMessageParam[] {
  switch (message.role) {
    case 'user': {
      const { text, photo } = message
      if (!photo) return [{ role: 'user', content: text }]
      const image = { type: 'image_url', image_url: { url: `data:${photo.mediaType};base64,${photo.base64}` } } as const
      return [{ role: 'user', content: [image, { type: 'text', text }] }]
    }
    case 'assistant': {
      if (!message.toolCalls) return [{ role: 'assistant', content: message.text }]
      const opaque = opaqueOf(message)
      const calls = message.toolCalls.map(({ id, name, arguments: written }, i) => ({
        ...(opaque ? opaque.calls[i] : /^(models\/)?gemini/.test(dialect.model) && unsigned),
        id: opaque ? id : portableId(id),
        type: 'function' as const,
        function: { name, arguments: JSON.stringify(parseArguments(written)) },
      }))
      const own = omit(opaque?.message ?? {}, ...(dialect.returnsReasoning ? [] : ['reasoning', 'reasoning_content']))
      return [{ ...own, role: 'assistant', content: message.text || null, tool_calls: calls }]
    }
    case 'tool':
      return message.results.map(({ id, content }) => ({
        role: 'tool',
        tool_call_id: opaqueOf(before) ? id : portableId(id),
        content,
      }))
  }
}

type StreamFault = { type?: string; code?: string | number | null; message?: string }
type Chunk = Partial<OpenAI.ChatCompletionChunk> & { error?: StreamFault; x_groq?: { usage?: OpenAI.CompletionUsage } }
type CallPiece = { index?: number; id?: string; function?: { name?: string; arguments?: string | Fields } }
type Delta = { content?: string | Fields[] | null; refusal?: string | null; tool_calls?: CallPiece[] | null }

const stops: Record<string, ModelReply['stop']> = {
  stop: 'finished',
  tool_calls: 'finished',
  length: 'cut_off',
  model_length: 'cut_off',
  content_filter: 'refused',
}

/** Half of Ollama's default context. Past it, a tool's result may not fit, and Ollama drops messages in silence. */
const ollamaSafeTokens = 2048

export function chatReader(onText: (text: string) => void, onOutgrowsOllama?: () => void): ReturnType<ReplyReader> {
  const calls: (ToolCall & { index?: number; opaque: Fields })[] = []
  const message: Fields = {}
  let stop: ModelReply['stop'] | undefined
  let refused = false
  let tokens: Tokens | undefined

  function extendCall({ index, id, function: piece, ...rest }: CallPiece): void {
    let call = calls.findLast((each) => each.index === index)
    // Some servers give every call the same index, or none, and Gemini may give no id either.
    if (!call || (piece?.name && (id ? id !== call.id : piece.arguments && parseJson(call.arguments)))) {
      call = { index, id: id || portableId(randomUUID()), name: '', arguments: '', opaque: {} }
      calls.push(call)
    }
    call.name ||= piece?.name ?? ''
    call.arguments += isFields(piece?.arguments) ? JSON.stringify(piece.arguments) : (piece?.arguments ?? '')
    for (const [name, value] of Object.entries(rest)) if (value !== null) call.opaque[name] = value
  }

  function whole(): ModelReply | undefined {
    if (stop !== 'finished') return stop && { stop, tokens }
    // A refusal ends with "stop", and on some servers so do tool calls.
    if (refused) return { stop: 'refused', tokens }
    if (calls.length === 0) return { stop, tokens }
    return {
      stop: 'tool_calls',
      tokens,
      toolCalls: calls.map(({ id, name, arguments: written }) => ({ id, name, arguments: written })),
      native: { chat: { message, calls: calls.map(({ opaque }) => opaque) } satisfies Opaque },
    }
  }

  function take(data: string): ModelReply | undefined {
    if (data.startsWith('[DONE]')) return whole() ?? { stop: 'unavailable', tokens }
    const chunk = JSON.parse(data) as Chunk
    if (chunk.error) return streamFailure(chunk.error)
    const usage = chunk.usage ?? chunk.x_groq?.usage
    if (usage) {
      const { prompt_tokens: input = 0, completion_tokens: written = 0, total_tokens: total = 0 } = usage
      // Gemini counts its thinking in the total alone.
      tokens = {
        input,
        cached: usage.prompt_tokens_details?.cached_tokens ?? 0,
        output: Math.max(written, total - input),
      }
      if (chunk.system_fingerprint === 'fp_ollama' && input + written > ollamaSafeTokens) onOutgrowsOllama?.()
    }
    const choice = chunk.choices?.[0]
    const { content, refusal, tool_calls, ...rest }: Delta = choice?.delta ?? {}
    if (choice?.finish_reason) stop = stops[choice.finish_reason] ?? 'failed'
    if (refusal) refused = true
    tool_calls?.forEach(extendCall)
    extendOpaque(message, rest)
    onText(Array.isArray(content) ? content.map(textOfPart).join('') : (content ?? ''))
    return undefined
  }

  return { take, whole }
}

/** Mistral's reasoning models write a list of parts, with their thinking among them. */
const textOfPart = ({ type, text }: Fields): string => (type === 'text' && typeof text === 'string' ? text : '')

/** Other plain values, such as Groq's `channel`, describe the stream, and are refused in a request. */
const reasoningField = /reason|think|thought|signature/

function extendOpaque(message: Fields, delta: Fields): void {
  for (const [name, value] of Object.entries(delta)) {
    const before = message[name]
    if (Array.isArray(value) && value.length > 0)
      message[name] = value.reduce(appendDetail, Array.isArray(before) ? before : [])
    else if (isFields(value)) message[name] = { ...(isFields(before) && before), ...value }
    else if (typeof value === 'string' && reasoningField.test(name)) message[name] = `${before ?? ''}${value}`
  }
}

/** OpenRouter streams one passage of reasoning as many items, and its signature holds only for the whole. */
function appendDetail(details: unknown[], next: unknown): unknown[] {
  const last = details.at(-1)
  const goesOn =
    isFields(last) && isFields(next) && last.type === next.type && last.index === next.index && !last.signature
  const field = goesOn && /^reasoning\.(text|summary)$/.exec(String(next.type))?.[1]
  if (goesOn && field) Object.assign(last, next, { [field]: `${last[field] ?? ''}${next[field] ?? ''}` })
  else details.push(next)
  return details
}

/** An error that came inside a 200. */
export function streamFailure(fault: StreamFault): ModelReply {
  const errorText = JSON.stringify({ error: fault })
  if (typeof fault.code === 'number') return { ...failureOf(fault.code), errorText }
  const isTemporary = /overload|server_error|rate.limit|slow_down|unavailable|timeout/i.test(errorText)
  return { stop: isTemporary ? 'unavailable' : 'failed', errorText }
}
