import OpenAI from 'openai'
import { askLimits } from '../../ask/askLimits'
import type { Message, ModelRequest, Provider } from '../../ask/provider'
import { bodyOf } from './leanFetch'
import { clientOptions, providerName, type ModelSettings } from './modelSettings'
import { openaiReader } from './openaiReader'
import { parseArguments } from './parseArguments'
import { streamReply } from './streamReply'

const vendor = { name: 'OpenAI', baseUrl: 'https://api.openai.com/v1' }

/** A model behind any Chat Completions server. */
export function openaiProvider(settings: ModelSettings): Provider {
  const client = new OpenAI({
    ...clientOptions(settings, vendor),
    adminAPIKey: null,
    organization: null,
    project: null,
  })
  return {
    name: providerName(settings, vendor),
    complete: (request, listener) => {
      const call = client.chat.completions.create(toParams(settings.model, request), { signal: listener.signal })
      return streamReply(call.asResponse().then(bodyOf), openaiReader, listener)
    },
  }
}

// From GPT-5.4 on, this API takes tools only with reasoning off. These models cannot turn it off, so they get none.
const alwaysReasons = /^gpt-([\d.]+-astra|6\.[12]-sol)/

/** Other makers' models get no setting, since their servers may refuse it. */
function reasoningEffort(model: string): OpenAI.ReasoningEffort | undefined {
  if (alwaysReasons.test(model) || /^(o\d|gpt-5(-mini|-nano|$))/.test(model)) return 'low'
  return /^gpt-(5\.\d|[6-9])(?!.*-chat)/.test(model) ? 'none' : undefined
}

const toParams = (
  model: string,
  { system, messages, tools, mayCallTools }: ModelRequest,
): OpenAI.ChatCompletionCreateParamsStreaming => ({
  model,
  stream: true,
  stream_options: { include_usage: true },
  store: false,
  max_completion_tokens: askLimits.outputTokens,
  response_format: { type: 'json_object' },
  reasoning_effort: reasoningEffort(model),
  messages: [{ role: 'system', content: system }, ...messages.flatMap(toMessages)],
  ...(tools.length > 0 &&
    !alwaysReasons.test(model) && {
      tools: tools.map((tool) => ({ type: 'function', function: tool })),
      ...(!mayCallTools && { tool_choice: 'none' }),
    }),
})

function toMessages(message: Message): OpenAI.ChatCompletionMessageParam[] {
  switch (message.role) {
    case 'user': {
      const { text, photo } = message
      if (!photo) return [{ role: 'user', content: text }]
      const url = `data:${photo.mediaType};base64,${photo.base64}`
      return [
        {
          role: 'user',
          content: [
            { type: 'image_url', image_url: { url } },
            { type: 'text', text },
          ],
        },
      ]
    }
    case 'assistant': {
      const calls = message.toolCalls?.map(({ id, name, arguments: written }) => ({
        id,
        type: 'function' as const,
        function: { name, arguments: JSON.stringify(parseArguments(written)) },
      }))
      return [{ role: 'assistant', content: message.text, tool_calls: calls, ...(message.native as object) }]
    }
    case 'tool':
      return message.results.map(({ id, content }) => ({ role: 'tool', tool_call_id: id, content }))
  }
}
