import type Anthropic from '@anthropic-ai/sdk'
import { askLimits } from '../../ask/askLimits'
import {
  parseArguments,
  type Message,
  type ModelReply,
  type ModelRequest,
  type Provider,
  type ToolCall,
} from '../../ask/provider'
import { endpoint } from '../fetchJson'
import { providerName, streamReply, type ModelSettings, type ReplyReader } from './streamReply'

const vendor = { name: 'Anthropic', baseUrl: 'https://api.anthropic.com' }

/** The version that the SDK's types describe. */
const headers = { 'anthropic-version': '2026-10-21' }

/** A model behind Anthropic's Messages API. */
export function anthropicProvider(settings: ModelSettings): Provider {
  const url = endpoint(settings.baseUrl ?? vendor.baseUrl, '/v1/messages')
  return {
    name: providerName(settings, vendor),
    complete: (request, listener) =>
      streamReply(
        { url, apiKey: settings.apiKey, headers, body: toParams(settings, request), reader: anthropicReader },
        listener,
      ),
  }
}

/** These think before they write, as `claude-sonnet-5-6` does. Older models refuse an effort. */
const takesEffort = /claude-(opus-4-[5-9]|sonnet-4-[6-9]|[a-z]+-([5-9]|\d\d))\b/

/** Thinking cannot be turned off, so `low` is the least, and the shortest wait. */
function effortOf({ model, effort }: ModelSettings): Anthropic.OutputConfig['effort'] {
  if (effort && effort !== 'none' && effort !== 'minimal') return effort
  return takesEffort.test(model) ? 'low' : undefined
}

const toParams = (
  settings: ModelSettings,
  { system, messages, tools, mayCallTools }: ModelRequest,
): Anthropic.MessageCreateParamsStreaming => ({
  model: settings.model,
  stream: true,
  max_tokens: askLimits.outputTokens,
  // The cache covers the tools and the prompt, and nothing of any user.
  system: [{ type: 'text', text: system, cache_control: { type: 'ephemeral' } }],
  messages: messages.map(toMessage),
  ...(tools.length > 0 && {
    tools: tools.map(({ name, description, parameters }) => ({ name, description, input_schema: parameters })),
    ...(!mayCallTools && { tool_choice: { type: 'none' } }),
  }),
  ...(effortOf(settings) && { output_config: { effort: effortOf(settings) } }),
})

/** After a fallback, an id may be another provider's, with characters that this API refuses. */
const toId = (id: string): string => id.replace(/[^\w-]/g, '_')

function toMessage(message: Message): Anthropic.MessageParam {
  switch (message.role) {
    case 'user': {
      const { text, photo } = message
      if (!photo) return { role: 'user', content: text }
      const source = { type: 'base64', media_type: photo.mediaType, data: photo.base64 } as const
      return {
        role: 'user',
        content: [
          { type: 'image', source },
          { type: 'text', text },
        ],
      }
    }
    case 'assistant': {
      const { text, toolCalls = [], native } = message
      if (native) return { role: 'assistant', content: native as Anthropic.ContentBlockParam[] }
      const content: Anthropic.ContentBlockParam[] = text.trim() === '' ? [] : [{ type: 'text', text }]
      for (const { id, name, arguments: written } of toolCalls)
        content.push({ type: 'tool_use', id: toId(id), name, input: parseArguments(written) })
      return { role: 'assistant', content }
    }
    case 'tool':
      return {
        role: 'user',
        content: message.results.map(({ id, content, failed }) => ({
          type: 'tool_result',
          tool_use_id: toId(id),
          content,
          is_error: failed,
        })),
      }
  }
}

const stops: Partial<Record<Anthropic.StopReason, ModelReply['stop']>> = {
  end_turn: 'finished',
  stop_sequence: 'finished',
  tool_use: 'tool_calls',
  max_tokens: 'cut_off',
  model_context_window_exceeded: 'cut_off',
  refusal: 'refused',
}

const unavailableErrors = new Set(['overloaded_error', 'rate_limit_error', 'api_error', 'timeout_error'])

type OpenBlock = { block: Anthropic.ContentBlock; json: string }

export const anthropicReader: ReplyReader = (onText) => {
  const blocks = new Map<number, OpenBlock>()
  const tokens = { input: 0, cached: 0, output: 0 }
  let stop: ModelReply['stop'] = 'failed'

  function count(usage: Partial<Anthropic.MessageDeltaUsage> = {}): void {
    tokens.output = usage.output_tokens ?? tokens.output
    if (!usage.input_tokens) return
    tokens.cached = usage.cache_read_input_tokens ?? 0
    tokens.input = usage.input_tokens + tokens.cached + (usage.cache_creation_input_tokens ?? 0)
  }

  function extend(open: OpenBlock, delta: Anthropic.RawContentBlockDelta): void {
    const { block } = open
    onText(delta.type === 'text_delta' ? delta.text : '')
    if (delta.type === 'text_delta' && block.type === 'text') block.text += delta.text
    else if (delta.type === 'input_json_delta') open.json += delta.partial_json
    else if (delta.type === 'thinking_delta' && block.type === 'thinking') block.thinking += delta.thinking
    else if (delta.type === 'signature_delta' && block.type === 'thinking') block.signature = delta.signature
  }

  function take(data: string): ModelReply | undefined {
    const event = JSON.parse(data) as Anthropic.RawMessageStreamEvent | Anthropic.ErrorResponse
    switch (event.type) {
      case 'message_start':
        count(event.message.usage)
        onText('')
        break
      case 'content_block_start':
        blocks.set(event.index, { block: event.content_block, json: '' })
        if (event.content_block.type === 'text') onText(event.content_block.text)
        break
      case 'content_block_delta': {
        const open = blocks.get(event.index)
        if (open) extend(open, event.delta)
        break
      }
      case 'message_delta':
        count(event.usage)
        if (event.delta.stop_reason) stop = stops[event.delta.stop_reason] ?? 'failed'
        break
      case 'message_stop':
        return { stop, tokens, ...(stop === 'tool_calls' && callsOf([...blocks.values()])) }
      case 'error':
        return { stop: unavailableErrors.has(event.error.type) ? 'unavailable' : 'failed', tokens, errorText: data }
    }
    return undefined
  }

  return { take }
}

const callsOf = (blocks: OpenBlock[]): Pick<ModelReply, 'toolCalls' | 'native'> => ({
  toolCalls: blocks.flatMap(({ block, json }): ToolCall[] =>
    block.type === 'tool_use'
      ? [{ id: block.id, name: block.name, arguments: json || JSON.stringify(block.input) }]
      : [],
  ),
  native: blocks
    // The API writes blank text blocks, but refuses to take them back.
    .filter(({ block }) => block.type !== 'text' || block.text.trim() !== '')
    .map(({ block, json }) => (json ? { ...block, input: parseArguments(json) } : block)),
})
