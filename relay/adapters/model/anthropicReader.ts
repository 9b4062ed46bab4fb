import type Anthropic from '@anthropic-ai/sdk'
import type { ModelReply, ToolCall } from '../../ask/provider'
import { parseArguments } from './parseArguments'
import type { ReplyReader } from './streamReply'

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
    if (delta.type === 'text_delta' && block.type === 'text') {
      block.text += delta.text
      onText(delta.text)
    } else if (delta.type === 'input_json_delta') open.json += delta.partial_json
    else if (delta.type === 'thinking_delta' && block.type === 'thinking') block.thinking += delta.thinking
    else if (delta.type === 'signature_delta' && block.type === 'thinking') block.signature = delta.signature
  }

  return (data) => {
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
        return { stop: unavailableErrors.has(event.error.type) ? 'unavailable' : 'failed', tokens }
    }
    return undefined
  }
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
