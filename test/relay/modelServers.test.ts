import { afterAll, beforeAll, expect, test } from 'vitest'
import { anthropicProvider } from '../../relay/adapters/model/anthropicProvider'
import { dialectFor } from '../../relay/adapters/model/dialect'
import { openaiProvider } from '../../relay/adapters/model/openaiProvider'
import { createSandbox } from '../../relay/adapters/sandbox/createSandbox'
import { eventually } from '../support/eventually'
import { fakeProvider } from '../support/fakeProvider'
import { modelServers, refuse } from '../support/modelServers'
import { runAnswer, screenOf } from '../support/runAnswer'
import { startRelay, type TestRelay } from '../support/startRelay'
import { startService } from '../support/startService'

let relay: TestRelay
let provider
const sandbox = createSandbox()
const { runCode } = sandbox

beforeAll(async () => {
  const primary = { name: 'Model', complete: (...call) => provider.complete(...call) }
  relay = await startRelay({ primary, runCode, limits: { asksPerMinute: 1000 } })
})
afterAll(() => Promise.all([relay.close(), sandbox.close()]))

async function connect({ api = 'openai', model, handle }, effort?) {
  const service = await startService(handle)
  const settings = { model, effort, apiKey: 'key', baseUrl: `${service.url}/v1` }
  provider = api === 'anthropic' ? anthropicProvider(settings) : openaiProvider(settings)
  return service
}

async function ask(question = 'What is six times seven?') {
  relay.logs.length = 0
  const screen = screenOf(await (await relay.ask({ question })).events())
  const logged = () => relay.logs.map((line) => JSON.parse(line)).find(({ msg }) => msg === 'answer')
  await eventually(logged).toBeDefined()
  return { ...screen, log: logged() }
}

const answered = { components: [{ props: { text: 'It is 42.' } }], last: { type: 'done', dropped: 0 } }

test.each(Object.entries(modelServers))(
  '%s runs a tool and answers, and is refused nothing twice',
  async (_, server) => {
    const { requests } = await connect(server)
    expect(await ask()).toMatchObject({
      ...answered,
      working: { code: '6 * 7' },
      log: { tokens: { input: 5000, output: 40 } },
    })
    expect(requests.splice(0)).toHaveLength(2 + (server.refusals ?? 0))
    expect(await ask()).toMatchObject(answered)
    expect(requests.map(({ headers }) => headers.authorization)).toEqual(['Bearer key', 'Bearer key'])
  },
)

test.each(['Mistral', 'Gemini'])('%s takes over a call that another model made', async (name) => {
  await connect(modelServers[name])
  const primary = fakeProvider(
    { toolCalls: [{ name: 'run_code', arguments: { code: '6 * 7' } }] },
    { stop: 'unavailable' },
  )
  expect(await runAnswer({ primary, alternate: provider, runCode })).toMatchObject(answered)
})

const refusing = (...fields) => ({
  model: 'gpt-6-luna',
  handle: (request, response) => {
    const param = fields.find((field) => field in JSON.parse(request.body))
    if (!param) return modelServers['llama.cpp'].handle(request, response)
    const error = {
      message: `Unknown ${param} in "my secret"`,
      type: 'invalid_request_error',
      code: 'unknown_parameter',
      param,
    }
    refuse(response, [400, { error }])
  },
})

test('refused fields are given up, and the log has the error’s type, code and parameter, never its text', async () => {
  const { requests } = await connect(refusing('response_format', 'store', 'max_completion_tokens'))
  expect(await ask('my secret')).toMatchObject({
    ...answered,
    log: {
      providerStatus: 400,
      providerError: { type: 'invalid_request_error', code: 'unknown_parameter', param: 'max_completion_tokens' },
    },
  })
  expect(relay.logs.join()).not.toMatch(/secret|Unknown/)
  expect(JSON.parse(requests.at(-1).body).max_tokens).toBeGreaterThan(0)
})

test('an operator’s effort is not given up', async () => {
  const { requests } = await connect(refusing('reasoning_effort'), 'none')
  expect(await ask()).toMatchObject({
    last: { error: 'provider_error' },
    log: { providerError: { param: 'reasoning_effort' } },
  })
  expect(requests).toHaveLength(1)
})

test('a question that an error quotes cannot change what others send', async () => {
  let fails = true
  const { requests } = await connect({
    model: 'gpt-6-luna',
    handle: (request, response) =>
      fails ? refuse(response, [400, 'Bad input: unknown store']) : modelServers.OpenAI.handle(request, response),
  })
  expect((await ask('unknown store')).last.error).toBe('provider_error')
  fails = false
  await ask()
  expect(JSON.parse(requests.at(-1).body).store).toBe(false)
})

test.each([
  [{ model: 'gpt-4o' }, { api: 'chat', jsonMode: true, declinesStorage: true, limitField: 'max_completion_tokens' }],
  [
    { model: 'qwen3', baseUrl: 'http://ollama:11434/v1' },
    { api: 'ollama', jsonMode: false },
  ],
  [
    { model: 'mistral-medium-latest', baseUrl: 'https://api.mistral.ai/v1' },
    { asksForUsage: false, declinesStorage: false },
  ],
])('%j is known by its address', (settings, dialect) => {
  expect(dialectFor(settings)).toMatchObject(dialect)
})
