import type OpenAI from 'openai'
import { askLimits } from '../../ask/askLimits'
import { parseArguments, type Message, type ModelReply, type ModelRequest, type ToolCall } from '../../ask/provider'
import { endpoint } from '../fetchJson'
import { streamFailure } from './chatCompletions'
import type { Dialect } from './dialect'
import type { ModelCall, ReplyReader } from './streamReply'

type InputItem = OpenAI.Responses.ResponseInputItem
type OutputItem = OpenAI.Responses.ResponseOutputItem

/** OpenAI's Responses API, the only one in which its newer models both reason and call tools. */
export function responsesCall(
  baseUrl: string,
  { model, effort, jsonMode }: Dialect,
  { system, messages, tools, mayCallTools }: ModelRequest,
): ModelCall {
  const body: OpenAI.Responses.ResponseCreateParamsStreaming = {
    model,
    stream: true,
    // With nothing stored, the reasoning has to travel with the conversation.
    store: false,
    include: ['reasoning.encrypted_content'],
    max_output_tokens: askLimits.outputTokens,
    ...(effort && { reasoning: { effort } }),
    ...(jsonMode && { text: { format: { type: 'json_object' } } }),
    // JSON mode looks for the word "JSON" in the input, and not in `instructions`.
    input: [{ role: 'system', content: system }, ...messages.flatMap(toItems)],
    ...(tools.length > 0 && {
      tools: tools.map((tool) => ({ type: 'function', ...tool, strict: false })),
      ...(!mayCallTools && { tool_choice: 'none' }),
    }),
  }
  return { url: endpoint(baseUrl, '/responses'), body, reader: responsesReader }
}

function toItems(message: Message): InputItem[] {
  switch (message.role) {
    case 'user': {
      const { text, photo } = message
      if (!photo) return [{ role: 'user', content: text }]
      const image = {
        type: 'input_image',
        image_url: `data:${photo.mediaType};base64,${photo.base64}`,
        detail: 'auto',
      } as const
      return [{ role: 'user', content: [image, { type: 'input_text', text }] }]
    }
    case 'assistant': {
      const { text, toolCalls = [], native } = message
      const own = (native as { responses?: InputItem[] } | undefined)?.responses
      if (own) return own
      const items: InputItem[] = text.trim() === '' ? [] : [{ role: 'assistant', content: text }]
      for (const { id, name, arguments: written } of toolCalls)
        items.push({ type: 'function_call', call_id: id, name, arguments: JSON.stringify(parseArguments(written)) })
      return items
    }
    case 'tool':
      return message.results.map(({ id, content }) => ({ type: 'function_call_output', call_id: id, output: content }))
  }
}

export const responsesReader: ReplyReader = (onText) => {
  const items: OutputItem[] = []
  let refused = false

  function replyFrom({ status, incomplete_details, usage, output }: OpenAI.Responses.Response): ModelReply {
    const cached = usage?.input_tokens_details?.cached_tokens ?? 0
    const tokens = usage ? { input: usage.input_tokens, cached, output: usage.output_tokens } : undefined
    if (refused || incomplete_details?.reason === 'content_filter') return { stop: 'refused', tokens }
    if (status === 'incomplete') return { stop: 'cut_off', tokens }
    const responses = output?.length ? output : items
    const toolCalls = responses.flatMap((item): ToolCall[] =>
      item.type === 'function_call' ? [{ id: item.call_id, name: item.name, arguments: item.arguments }] : [],
    )
    return toolCalls.length > 0
      ? { stop: 'tool_calls', tokens, toolCalls, native: { responses } }
      : { stop: 'finished', tokens }
  }

  function take(data: string): ModelReply | undefined {
    const event = JSON.parse(data) as OpenAI.Responses.ResponseStreamEvent & { error?: OpenAI.ErrorObject }
    onText(event.type === 'response.output_text.delta' ? event.delta : '')
    switch (event.type) {
      case 'response.refusal.delta':
        refused = true
        break
      case 'response.output_item.done':
        items.push(event.item)
        break
      case 'response.completed':
      case 'response.incomplete':
        return replyFrom(event.response)
      case 'response.failed':
        return streamFailure(event.response.error ?? {})
      case 'error':
        return streamFailure(event.error ?? event)
    }
    return undefined
  }

  return { take }
}
