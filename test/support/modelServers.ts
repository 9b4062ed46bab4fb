import type { ServerResponse } from 'node:http'
import { isDeepStrictEqual } from 'node:util'
import type { ServiceHandler } from './startService'

// Stand-ins for model servers, written from their source and issue threads. Behind each is the same model: it has
// `run_code` multiply, and then shows what came back.

const code = JSON.stringify({ code: '6 * 7' })
const screenFor = (result: unknown) =>
  JSON.stringify({ title: 'Product', ui: [{ text: `It is ${/\d+/.exec(String(result))}.` }] })

function stream(response: ServerResponse, events: unknown[]) {
  response.writeHead(200, { 'content-type': 'text/event-stream' })
  response.end(events.map((event) => `data: ${event === '[DONE]' ? event : JSON.stringify(event)}\n\n`).join(''))
}

type Refusal = [status: number, body: unknown]
export const refuse = (response: ServerResponse, [status, body]: Refusal) =>
  void response.writeHead(status).end(JSON.stringify(body))
const invalid = (message: string, param?: string, code?: string): Refusal => [
  400,
  { error: { message, type: 'invalid_request_error', param, code } },
]
const notFound: Refusal = [404, 'Not found']
const unknownIn = (fields: object, known: string) =>
  Object.keys(fields).find((name) => !known.split(' ').includes(name))

type Quirks = {
  /** `called` is the message that hands the tool call back, if there is one yet. */
  refuses?: (body, called) => Refusal | false | undefined
  /** In JSON mode the model can only write its call as text. */
  jsonStopsTools?: boolean
  reasoning?: object[]
  call?: object
  text?: (screen: string) => unknown[]
  chunk?: object
  callsEndWith?: string
}

const chatServer =
  ({
    refuses,
    jsonStopsTools,
    reasoning = [],
    call,
    text = (screen) => [screen],
    chunk,
    callsEndWith = 'tool_calls',
  }: Quirks): ServiceHandler =>
  (request, response) => {
    if (request.url.pathname !== '/v1/chat/completions') return refuse(response, notFound)
    const body = JSON.parse(request.body)
    const called = body.messages.find(({ tool_calls }) => tool_calls)
    const result = body.messages.find(
      ({ role, tool_call_id }) => role === 'tool' && tool_call_id === called.tool_calls[0].id,
    )
    const refusal = refuses?.(body, called)
    if (refusal) return refuse(response, refusal)

    const calls = !called && body.tools && !(jsonStopsTools && body.response_format)
    const deltas = calls
      ? [
          ...reasoning,
          {
            tool_calls: [
              { index: 0, id: 'aB3dE6gH9', type: 'function', function: { name: 'run_code', arguments: code }, ...call },
            ],
          },
        ]
      : text(result ? screenFor(result.content) : `{"name":"run_code","arguments":${code}}`).map((content) => ({
          content,
        }))
    stream(response, [
      ...deltas.map((delta) => ({ ...chunk, choices: [{ delta: { role: 'assistant', ...delta } }] })),
      { ...chunk, choices: [{ delta: {}, finish_reason: calls ? callsEndWith : 'stop' }] },
      { ...chunk, choices: [], usage: { prompt_tokens: 2500, completion_tokens: 20 } },
      '[DONE]',
    ])
  }

const openaiChat = (lowestEffort: string) =>
  chatServer({
    refuses: ({ max_tokens, reasoning_effort: effort, tools }) =>
      (max_tokens &&
        invalid(
          "Unsupported parameter: 'max_tokens' is not supported with this model. Use 'max_completion_tokens' instead.",
          'max_tokens',
          'unsupported_parameter',
        )) ||
      (effort === 'none' &&
        lowestEffort !== 'none' &&
        invalid(
          "Unsupported value: 'reasoning_effort' does not support 'none' with this model.",
          'reasoning_effort',
        )) ||
      (tools &&
        effort !== 'none' &&
        invalid(
          "Function tools with reasoning_effort are not supported. Use /v1/responses or set reasoning_effort to 'none'.",
          'reasoning_effort',
        )),
  })

const openai =
  (lowestEffort: string): ServiceHandler =>
  (request, response) => {
    if (request.url.pathname !== '/v1/responses') return openaiChat(lowestEffort)(request, response)
    const { input, include, store, tools } = JSON.parse(request.body)
    const result = input.find(({ type, call_id }) => type === 'function_call_output' && call_id === 'call_1')
    if (store !== false || !tools[0].name) return refuse(response, invalid('Stored, or a tool has no name.'))
    if (result && !input.some(({ encrypted_content }) => encrypted_content === 'sealed'))
      return refuse(response, invalid("A 'function_call' was provided without its required 'reasoning' item."))
    const output = result
      ? []
      : [
          {
            type: 'reasoning',
            id: 'rs_1',
            summary: [],
            ...(include?.includes('reasoning.encrypted_content') && { encrypted_content: 'sealed' }),
          },
          { type: 'function_call', id: 'fc_1', call_id: 'call_1', name: 'run_code', arguments: code },
        ]
    stream(response, [
      ...output.map((item) => ({ type: 'response.output_item.done', item })),
      ...(result ? [{ type: 'response.output_text.delta', delta: screenFor(result.output) }] : []),
      {
        type: 'response.completed',
        response: { status: 'completed', output, usage: { input_tokens: 2500, output_tokens: 20 } },
      },
    ])
  }

const anthropic: ServiceHandler = ({ url, headers, body }, response) => {
  if (url.pathname !== '/v1/messages') return refuse(response, notFound)
  const { messages, temperature, tool_choice } = JSON.parse(body)
  const thinking = { type: 'thinking', thinking: '', signature: 'signed' }
  const [, called, results] = messages
  if (!headers['anthropic-version'] || temperature !== undefined || /any|tool/.test(tool_choice?.type))
    return refuse(response, invalid('No version, or a setting that this model refuses.'))
  if (called && !isDeepStrictEqual(called.content[0], thinking))
    return refuse(response, invalid('Thinking was changed.'))
  const [block, delta] = results
    ? [
        { type: 'text', text: '' },
        { type: 'text_delta', text: screenFor(results.content[0].content) },
      ]
    : [
        { type: 'tool_use', id: 'toolu_01', name: 'run_code', input: {} },
        { type: 'input_json_delta', partial_json: code },
      ]
  stream(response, [
    { type: 'message_start', message: { usage: { input_tokens: 2500 } } },
    { type: 'content_block_start', index: 0, content_block: { ...thinking, signature: '' } },
    { type: 'content_block_delta', index: 0, delta: { type: 'signature_delta', signature: 'signed' } },
    { type: 'content_block_start', index: 1, content_block: block },
    { type: 'content_block_delta', index: 1, delta },
    { type: 'message_delta', delta: { stop_reason: results ? 'end_turn' : 'tool_use' }, usage: { output_tokens: 20 } },
    { type: 'message_stop' },
  ])
}

const ollamaChat = chatServer({
  jsonStopsTools: true,
  reasoning: [{ reasoning: 'Hm.' }],
  chunk: { system_fingerprint: 'fp_ollama' },
})

const ollama: ServiceHandler = (request, response) => {
  const { messages, options } = JSON.parse(request.body)
  const result = messages.find(({ role }) => role === 'tool')
  // The real one drops messages and says nothing.
  if (result && !(options?.num_ctx > 4096)) return refuse(response, invalid('This does not fit the default context.'))
  if (request.url.pathname !== '/api/chat') return ollamaChat(request, response)
  if (
    result &&
    (typeof messages.at(-2).tool_calls[0].function.arguments !== 'object' || result.tool_name !== 'run_code')
  )
    return refuse(response, [400, { error: 'json: cannot unmarshal' }])
  const message = result
    ? { content: screenFor(result.content) }
    : { tool_calls: [{ function: { name: 'run_code', arguments: JSON.parse(code) } }] }
  const lines = [
    { message, done: false },
    { done: true, done_reason: 'stop', prompt_eval_count: 2500, eval_count: 20 },
  ]
  response.writeHead(200, { 'content-type': 'application/x-ndjson' })
  response.end(lines.map((line) => `${JSON.stringify(line)}\n`).join(''))
}

const signature = { google: { thought_signature: 'signed' } }
const passage = { type: 'reasoning.text', index: 0 }
const sealed = { type: 'reasoning.encrypted', index: 1, data: 'sealed' }

export const modelServers = {
  Anthropic: { api: 'anthropic', model: 'claude-sonnet-5-6', handle: anthropic },
  OpenAI: { model: 'gpt-6-luna', handle: openai('none') },
  'OpenAI, with a model that always reasons': { model: 'gpt-6.3-astra', handle: openai('low') },
  'OpenAI, under an alias': { model: 'our-model', handle: openai('none'), refusals: 2 },
  'OpenAI, with an unknown model that always reasons': { model: 'gpt-7', handle: openai('low'), refusals: 2 },
  Ollama: { model: 'qwen3', handle: ollama },
  'Ollama, behind a proxy of /v1 alone': { model: 'qwen3', handle: ollamaChat, refusals: 1 },
  vLLM: {
    model: 'Qwen/Qwen3-8B',
    refusals: 1,
    handle: chatServer({
      jsonStopsTools: true,
      text: (screen) => ['Perhaps {"title":"A","ui":[{"text":"48"}]} no.</th', 'ink>', screen],
      refuses: (body) =>
        (body.max_tokens ?? body.max_completion_tokens) > 16_384 - 2500 && [
          400,
          {
            message: "'max_tokens' or 'max_completion_tokens' is too large: 16000.",
            type: 'BadRequestError',
            code: 400,
          },
        ],
    }),
  },
  'llama.cpp': {
    model: 'gpt-3.5-turbo',
    handle: chatServer({ jsonStopsTools: true, reasoning: [{ reasoning_content: 'Hm.' }] }),
  },
  Groq: {
    model: 'openai/gpt-oss-120b',
    handle: chatServer({
      reasoning: [{ reasoning: 'Hm.', channel: 'analysis' }],
      refuses: ({ response_format, tools }, called) =>
        (response_format &&
          tools &&
          invalid('json mode cannot be combined with tool/function calling', 'response_format')) ||
        (called?.channel && invalid("property 'channel' is unsupported")),
    }),
  },
  'LM Studio': {
    model: 'qwen/qwen3-8b',
    handle: chatServer({
      text: (screen) => ['<think>Hm.</think>', screen],
      refuses: ({ response_format }) =>
        response_format?.type === 'json_object' && [
          400,
          { error: "'response_format.type' must be 'json_schema' or 'text'" },
        ],
    }),
  },
  Gemini: {
    model: 'gemini-flash-latest',
    handle: chatServer({
      call: { index: undefined, extra_content: signature },
      callsEndWith: 'stop',
      refuses: (body, called) => {
        const message =
          ('store' in body && 'Invalid JSON payload received. Unknown name "store": Cannot find field.') ||
          (called &&
            !/^(signed|skip_thought_signature_validator)$/.test(
              called.tool_calls[0].extra_content?.google.thought_signature,
            ) &&
            'Function call is missing a thought_signature.')
        return message && [400, [{ error: { code: 400, message, status: 'INVALID_ARGUMENT' } }]]
      },
    }),
  },
  OpenRouter: {
    model: 'openai/gpt-5.5',
    handle: chatServer({
      reasoning: [
        { ...passage, text: 'Let me ' },
        { ...passage, text: 'see.' },
        { ...passage, signature: 'signed' },
        sealed,
      ].map((detail) => ({ reasoning_details: [detail] })),
      refuses: (_, called) =>
        called &&
        !isDeepStrictEqual(called.reasoning_details, [
          { ...passage, text: 'Let me see.', signature: 'signed' },
          sealed,
        ]) &&
        invalid('Provider returned error'),
    }),
  },
  Mistral: {
    model: 'magistral-medium-latest',
    refusals: 1,
    handle: chatServer({
      text: (screen) => [
        [{ type: 'thinking', thinking: [{ type: 'text', text: 'Hm.' }] }],
        [{ type: 'text', text: screen }],
      ],
      refuses: (body, called) => {
        const extra =
          unknownIn(body, 'model messages stream tools tool_choice max_tokens response_format') ??
          unknownIn(called ?? {}, 'role content tool_calls')
        const detail = [{ type: 'extra_forbidden', loc: ['body', extra], msg: 'Extra inputs are not permitted' }]
        if (extra)
          return [422, { object: 'error', message: { detail }, type: 'invalid_request_error', param: null, code: null }]
        return (
          called && !/^[a-z\d]{9}$/i.test(called.tool_calls[0].id) && invalid('A tool call id must have a length of 9.')
        )
      },
    }),
  },
}
