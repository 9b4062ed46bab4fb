import type { ModelReply } from '../../ask/provider'
import type { Effort, ModelSettings } from './streamReply'

export const openai = { name: 'OpenAI', baseUrl: 'https://api.openai.com/v1' }

/** What to send to one of the servers that call themselves compatible with OpenAI. */
export type Dialect = {
  api: 'chat' | 'responses' | 'ollama'
  /** The server turned out to have Chat Completions alone. */
  isChatOnly?: boolean
  model: string
  effort?: Effort
  limitField?: 'max_tokens' | 'max_completion_tokens'
  /** Beside tools, Groq refuses JSON mode, and Ollama, vLLM and llama.cpp take it and then call none. */
  jsonMode: boolean
  /** OpenAI keeps replies unless it is told not to. Gemini and Mistral refuse the field. */
  declinesStorage: boolean
  asksForUsage: boolean
  returnsReasoning: boolean
}

/** Such as `gpt-5-2025-08-07`, `gpt-6.1-terra` and `o3`, but not `gpt-4o`, `gpt-oss` or `gpt-5.2-chat-latest`. */
const reasons = /^(o\d|gpt-([5-9]|[12]\d))\b(?!.*-chat)/
/** Those that have no effort `none`, such as `o3`, `gpt-5-mini`, `gpt-6-astra` and `gpt-6.2-sol`. */
const alwaysReasons = /^(o\d|gpt-5(-|$)|gpt-6\.[12]-sol)|-(astra|codex|pro)\b/
/** From `gpt-5.4` on, Chat Completions takes tools only with reasoning off. Some variants are not served there. */
const reasonsOnlyInResponses = /^gpt-(5\.([4-9]|\d\d)|[6-9]|[12]\d)|-(codex|pro)\b/

/** The first guess: what every server takes, and more only where the address or the model's id says who answers. */
export function dialectFor({ model, baseUrl = openai.baseUrl, effort: chosen }: ModelSettings): Dialect {
  const { host, port, pathname } = new URL(baseUrl)
  const id = model.replace(/^(.*\/|ft:)/, '')
  const isReasoner = reasons.test(id)
  // A prefix, as in `openai/gpt-5.5`, means a router. Older ids say nothing, since local servers use them as aliases.
  const isOpenai = host.endsWith('api.openai.com') || (isReasoner && !model.includes('/'))
  // The `pro` models take no low effort.
  const least = alwaysReasons.test(id) ? (id.includes('-pro') ? undefined : 'low') : 'none'
  const effort = chosen ?? (isReasoner ? least : undefined)
  const needsResponses = isOpenai && isReasoner && effort !== 'none' && reasonsOnlyInResponses.test(id)
  const isOllama = port === '11434' || /\/api\/chat\/?$/.test(pathname)
  return {
    api: isOllama ? 'ollama' : needsResponses ? 'responses' : 'chat',
    model,
    effort,
    limitField: isOpenai ? 'max_completion_tokens' : 'max_tokens',
    jsonMode: isOpenai,
    declinesStorage: isOpenai || /^(ft:)?(chat)?gpt-\d/.test(model),
    // Mistral sends its usage unasked.
    asksForUsage: !host.endsWith('mistral.ai'),
    returnsReasoning: true,
  }
}

/** The dialect to try after a refusal that names something we can do without. An operator's effort is never changed. */
export function adapt(
  sent: Dialect,
  { status = 0, errorText = '', error }: ModelReply,
  chosen?: Effort,
): Dialect | undefined {
  const names = (word: string): boolean => new RegExp(String.raw`\b(${word})\b`).test(errorText)

  const lacksRoute = [404, 405, 501].includes(status) && !names('model|model_not_found')
  const isNotOllama = sent.api === 'ollama' && error?.code === 'malformed_stream'
  if (sent.api !== 'chat' && (lacksRoute || isNotOllama)) return { ...sent, api: 'chat', isChatOnly: true }
  if (![400, 404, 422].includes(status)) return undefined

  if (sent.api === 'chat' && names('v1/responses|Responses API|Function tools')) {
    if (!sent.effort && names('none')) return { ...sent, effort: 'none' }
    if (!sent.isChatOnly) return { ...sent, api: 'responses' }
  }
  if (sent.effort && !chosen && names('reasoning.effort'))
    return { ...sent, effort: sent.effort === 'none' ? 'low' : undefined }
  if (sent.jsonMode && names('response_format|json_object|json mode')) return { ...sent, jsonMode: false }
  if (sent.api !== 'chat') return undefined

  if (sent.declinesStorage && names('store') && (error?.param === 'store' || unknownField.test(errorText)))
    return { ...sent, declinesStorage: false }
  if (sent.asksForUsage && names('stream_options')) return { ...sent, asksForUsage: false }
  if (sent.limitField && names(sent.limitField)) {
    // A server that finds the limit too large, as vLLM does, has a lower one of its own.
    const other = sent.limitField === 'max_tokens' ? 'max_completion_tokens' : 'max_tokens'
    return { ...sent, limitField: unknownField.test(errorText) ? other : undefined }
  }
  const refusesReasoning = names('reasoning|reasoning_content') && unknownField.test(errorText)
  return sent.returnsReasoning && refusesReasoning ? { ...sent, returnsReasoning: false } : undefined
}

/** How servers say that they do not know a field, as in "Unsupported parameter" or "Extra inputs are not permitted". */
const unknownField = /unsupported|unknown|unrecognized|not (supported|permitted|allowed)|forbidden/i
