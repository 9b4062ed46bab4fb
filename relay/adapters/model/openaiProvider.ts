import type { ModelReply, Provider } from '../../ask/provider'
import { chatCompletionsCall } from './chatCompletions'
import { adapt, dialectFor, openai } from './dialect'
import { ollamaCall } from './ollama'
import { responsesCall } from './responses'
import { providerName, streamReply, type ModelSettings } from './streamReply'

const calls = { chat: chatCompletionsCall, responses: responsesCall, ollama: ollamaCall }

/** Enough to give up each optional field, one refusal at a time. */
const mostRefusals = 6

/** A model behind any server that follows OpenAI's API. What a server's refusals teach is kept once it has worked. */
export function openaiProvider(settings: ModelSettings): Provider {
  const baseUrl = (settings.baseUrl ?? openai.baseUrl).replace(/\/(chat\/completions|responses)\/?(?=\?|$)/, '')
  let known = dialectFor(settings)

  return {
    name: providerName(settings, openai),
    async complete(request, { signal, onText }) {
      let dialect = known
      let refusal: Pick<ModelReply, 'status' | 'error'> | undefined
      let outgrowsOllama = false
      let hasWritten = false

      function write(text: string): void {
        hasWritten ||= text !== ''
        onText(text)
      }

      for (let refusals = 0; ; refusals++) {
        const call = calls[dialect.api](baseUrl, dialect, request, () => (outgrowsOllama = true))
        const reply = await streamReply({ ...call, apiKey: settings.apiKey }, { signal, onText: write })
        if (reply.stop !== 'failed' && reply.stop !== 'unavailable') {
          if (refusal) known = dialect
          if (outgrowsOllama && !known.isChatOnly) known = { ...known, api: 'ollama' }
          return { ...refusal, ...reply }
        }
        const next = refusals < mostRefusals && adapt(dialect, reply, settings.effort)
        if (!next || hasWritten) return reply
        refusal = { status: reply.status, error: reply.error }
        dialect = next
      }
    },
  }
}
