import type { AskRequest } from '@va/contract/ask'
import { answer, type AnswerFacts, type AnswerPorts } from '../ask/answer'
import type { ModelReply, Provider } from '../ask/provider'
import { unreachable, type Finding } from './finding'

type Role = 'PRIMARY' | 'ALTERNATE'
type Ports = Pick<AnswerPorts, 'runCode' | 'films'>
type Attempt = { facts: AnswerFacts; reply?: ModelReply; shown: string }

const greenSquare = {
  mediaType: 'image/jpeg',
  base64:
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCABAAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUG/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AgATmeAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAf/9k=',
} as const

/** Asks two questions as a user would, with the relay's real prompt: one that needs a tool, and one about a photo. */
export async function checkModel(role: Role, provider: Provider, ports: Ports): Promise<Finding> {
  const sum = await ask(provider, ports, { question: 'Use run_code to calculate 48271 * 69621, and show the result.' })
  if (sum.facts.outcome !== 'done') return failureOf(role, sum)
  if (sum.facts.toolCalls === 0)
    return {
      mend: `It answered, but called no tool. Set ${role}_MODEL to a model that takes tools. vLLM needs --enable-auto-tool-choice and --tool-call-parser, and llama.cpp needs --jinja.`,
    }

  const photo = await ask(provider, ports, { question: 'What colour is this picture?', photo: greenSquare })
  const takeImages = `Set ${role}_MODEL to a model that takes images.`
  if (photo.facts.outcome !== 'done') {
    // llama.cpp and Ollama answer 500 for a model that cannot see.
    const isRefused = [400, 404, 415, 422, 500].includes(photo.reply?.status ?? 0)
    const failure = failureOf(role, photo)
    return { ...failure, mend: `Tools work, but a photo does not. ${isRefused ? takeImages : failure.mend}` }
  }

  const notes = [
    `${provider.name} called a tool and answered in ${(sum.facts.durationMs / 1000).toFixed(1)} s, and took a photo.`,
    // What a model writes varies from run to run, so these do not fail the check.
    sum.facts.components === 0 && 'It wrote plain text and no screen, so consider a stronger model.',
    !/green/i.test(photo.shown) && 'It did not name the photo’s colour, so make sure that it can see.',
  ]
  return { works: notes.filter(Boolean).join(' ') }
}

async function ask(
  provider: Provider,
  { runCode, films }: Ports,
  asked: Pick<AskRequest, 'question' | 'photo'>,
): Promise<Attempt> {
  let reply: ModelReply | undefined
  let shown = ''
  const primary: Provider = { ...provider, complete: async (...call) => (reply = await provider.complete(...call)) }
  const facts = await answer(
    { ...asked, now: new Date().toISOString(), timeZone: 'UTC', locale: 'en-GB' },
    { primary, runCode, films },
    { signal: new AbortController().signal, onEvent: (event) => (shown += JSON.stringify(event)), onFault: () => {} },
  )
  return { facts, reply, shown }
}

function failureOf(role: Role, { facts: { outcome }, reply }: Attempt): Extract<Finding, { mend: string }> {
  const [model, key, address, effort] = ['MODEL', 'API_KEY', 'BASE_URL', 'REASONING_EFFORT'].map(
    (name) => `${role}_${name}`,
  )
  if (outcome === 'timeout')
    return { mend: `It did not answer in time. Check ${address}, lower ${effort} or choose a faster ${model}.` }
  if (outcome === 'reply_cut_off')
    return { mend: `Its reply was cut off. Give the model a context of at least 16,384 tokens, or lower ${effort}.` }
  if (reply?.stop !== 'failed' && reply?.stop !== 'unavailable')
    return { mend: `It gave no usable answer (${outcome}). Choose a stronger ${model}.` }

  const { status, error: { code = '' } = {}, errorText: said = '' } = reply
  const checkAddress = `Check ${role}_API, and ${address}, which for openai usually ends in /v1.`
  if (code.endsWith('_stream')) return { mend: `What came back is not a model’s stream. ${checkAddress}` }
  if (!status)
    return said
      ? { mend: `It failed in mid-reply. Try again, or choose another ${model}.`, said }
      : unreachable(`${role}_BASE_URL`, code)
  // These errors quote part of the key. Gemini's has the status 400.
  if (status === 401 || status === 403 || (status === 400 && /api.key/i.test(said)))
    return { mend: `The key was refused (HTTP ${status}). Set ${key} to a key that may use this model.` }

  const advice = (): string => {
    if (status < 400) return `The server redirects, which the relay never follows. Set ${address} to the final address.`
    if (status === 402 || /quota|credit|billing|spend_limit/i.test(said))
      return `Add credit to the account of ${key}, or raise its limit.`
    if (status === 429 || status === 413) return `The account of ${key} is over its rate limit. Wait, or raise it.`
    if (/tool.choice|jinja|support tool/i.test(said))
      return `Tools were refused. Turn them on in the server, or set ${model} to one that takes them.`
    if (status >= 500) return 'The server is down or overloaded. Look at its log or status page, and try again.'
    if (/effort|think/i.test(said)) return `The effort was refused. Change or remove ${effort}.`
    if (/context/i.test(said)) return 'Give the model a context of at least 16,384 tokens.'
    return /model/i.test(said) ? `Set ${model} to the id of a model that this server has.` : checkAddress
  }
  return { mend: `HTTP ${status}. ${advice()}`, said }
}
