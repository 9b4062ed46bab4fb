import Anthropic from '@anthropic-ai/sdk'
import { askLimits } from '../../ask/askLimits'
import type { Message, ModelRequest, Provider } from '../../ask/provider'
import { anthropicReader } from './anthropicReader'
import { bodyOf } from './leanFetch'
import { clientOptions, providerName, type ModelSettings } from './modelSettings'
import { parseArguments } from './parseArguments'
import { streamReply } from './streamReply'

const vendor = { name: 'Anthropic', baseUrl: 'https://api.anthropic.com' }

/** A model behind Anthropic's Messages API. */
export function anthropicProvider(settings: ModelSettings): Provider {
  const client = new Anthropic(clientOptions(settings, vendor))
  return {
    name: providerName(settings, vendor),
    complete: (request, listener) => {
      const call = client.messages.create(toParams(settings.model, request), { signal: listener.signal })
      return streamReply(call.asResponse().then(bodyOf), anthropicReader, listener)
    },
  }
}

/** These think before they write, and low effort shortens the wait. Older models refuse the setting. */
const takesEffort = /claude-(opus-4-[5-9]|sonnet-4-[6-9]|[a-z]+-([5-9]|\d\d))\b/

const toParams = (
  model: string,
  { system, messages, tools, mayCallTools }: ModelRequest,
): Anthropic.MessageCreateParamsStreaming => ({
  model,
  stream: true,
  max_tokens: askLimits.outputTokens,
  // The cache covers the tools and the prompt, and nothing of any user.
  system: [{ type: 'text', text: system, cache_control: { type: 'ephemeral' } }],
  messages: messages.map(toMessage),
  ...(tools.length > 0 && {
    tools: tools.map(({ name, description, parameters }) => ({ name, description, input_schema: parameters })),
    ...(!mayCallTools && { tool_choice: { type: 'none' } }),
  }),
  ...(takesEffort.test(model) && { output_config: { effort: 'low' } }),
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
