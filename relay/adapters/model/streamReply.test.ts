import { PassThrough, Readable } from 'node:stream'
import { setImmediate } from 'node:timers/promises'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { fakeProvider } from '../../../test/support/fakeProvider'
import { runAnswer } from '../../../test/support/runAnswer'
import { startService } from '../../../test/support/startService'
import { anthropicProvider, anthropicReader } from './anthropicProvider'
import { chatReader } from './chatCompletions'
import { openaiProvider } from './openaiProvider'
import { responsesReader } from './responses'
import { readReply } from './streamReply'

const framed = (events) =>
  events.map((event) => `data: ${event === '[DONE]' ? event : JSON.stringify(event)}\n\n`).join('')
const chunk = (delta, finish_reason = null) => ({ choices: [{ delta, finish_reason }] })
const pieces = ['{"ui":[{"text":"é😀"},', '{"text":"b"}]}']

const apis = [
  {
    model: 'claude',
    provider: anthropicProvider,
    reader: anthropicReader,
    text: [
      { type: 'message_start', message: { usage: { input_tokens: 5, cache_read_input_tokens: 90 } } },
      { type: 'content_block_start', index: 0, content_block: { type: 'text', text: '' } },
      { type: 'ping' },
      ...pieces.map((text) => ({ type: 'content_block_delta', index: 0, delta: { type: 'text_delta', text } })),
    ],
    end: [
      { type: 'message_delta', delta: { stop_reason: 'end_turn' }, usage: { output_tokens: 7 } },
      { type: 'message_stop' },
    ],
    overload: { type: 'error', error: { type: 'overloaded_error' } },
  },
  {
    model: 'llama',
    provider: openaiProvider,
    reader: chatReader,
    optionalEnd: 2,
    text: [{ choices: [] }, ...pieces.map((content) => chunk({ content }))],
    end: [
      chunk({}, 'stop'),
      { choices: [], usage: { prompt_tokens: 95, completion_tokens: 7, prompt_tokens_details: { cached_tokens: 90 } } },
      '[DONE]',
    ],
    overload: { error: { code: 'server_is_overloaded' } },
  },
  {
    model: 'gpt-6-astra',
    provider: openaiProvider,
    reader: responsesReader,
    text: pieces.map((delta) => ({ type: 'response.output_text.delta', delta })),
    end: [
      {
        type: 'response.completed',
        response: { usage: { input_tokens: 95, output_tokens: 7, input_tokens_details: { cached_tokens: 90 } } },
      },
    ],
    overload: { type: 'response.failed', response: { error: { code: 'server_error' } } },
  },
]

const reading = (reader, chunks) => ({
  complete: (_, { onText }) =>
    readReply(Readable.from(chunks, { objectMode: false }), reader, onText).catch(() => ({ stop: 'unavailable' })),
})

describe.each(apis)('$reader.name', ({ model, provider, reader, text, end, optionalEnd = 0, overload }) => {
  const bytes = Buffer.from(framed([...text, ...end]))

  test('a stream that arrives a byte at a time is whole', async () => {
    const primary = reading(
      reader,
      [...bytes].map((byte) => Uint8Array.of(byte)),
    )
    expect(await runAnswer({ primary })).toMatchObject({
      components: [{ props: { text: 'é😀' } }, { props: { text: 'b' } }],
      facts: { outcome: 'done', tokens: { input: 95, cached: 90, output: 7 } },
    })
  })

  test('a stream cut at any byte before the model stops never ends as done', async () => {
    const needed = Buffer.byteLength(framed([...text, ...end.slice(0, end.length - optionalEnd)]))
    for (let length = 0; length < needed; length++) {
      const { last } = await runAnswer({ primary: reading(reader, [bytes.subarray(0, length)]) })
      expect(last, `${length} bytes`).toEqual({ type: 'error', error: 'providers_unavailable' })
    }
  })

  test('an overload inside a 200 discards the text before it, and asks the alternate once', async () => {
    const service = await startService((_, response) => response.end(framed([...text, overload])))
    const alternate = fakeProvider({ reply: { ui: [{ card: 'Alternate' }] } })
    const { events, components } = await runAnswer({
      primary: provider({ model, baseUrl: service.url }),
      alternate,
    })
    const order = events.flatMap((event) => event.provider ?? event.component?.type ?? [])
    expect(order).toEqual(['primary', 'text', 'text', 'alternate', 'card'])
    expect([components.length, alternate.requests.length]).toEqual([1, 1])
  })
})

test('on a busy relay text waits for more, but not past its time, the end of a component or that of the reply', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => void vi.useRealTimers())
  const body = new PassThrough()
  const passed: string[] = []
  const reply = readReply(
    body,
    chatReader,
    (text) => passed.push(text),
    '',
    () => 300,
  )
  async function write(...tokens: string[]) {
    for (const content of tokens) await setImmediate(body.write(framed([chunk({ content })])))
    return passed.splice(0)
  }
  expect(await write('{"ui":[', '{"text":"a')).toEqual([])
  vi.advanceTimersByTime(300)
  expect(await write('b', '"}', ',')).toEqual(['{"ui":[{"text":"a', 'b"}'])
  body.end(framed([chunk({}, 'length')]))
  expect([await reply, passed]).toMatchObject([{ stop: 'cut_off' }, [',']])
})

const call = (id, query) => chunk({ tool_calls: [{ index: 0, id, function: { name: 'search', arguments: query } }] })

test.each([
  ['a refusal', [chunk({ refusal: 'No.' })], { stop: 'refused' }],
  [
    'calls that share an index',
    [call('a', '1'), call('b', '2')],
    { toolCalls: [{ arguments: '1' }, { arguments: '2' }] },
  ],
  [
    'calls that share an index and have no id',
    [call('', '{"a":1}'), call('', '{"a":2}')],
    { toolCalls: [{ arguments: '{"a":1}' }, { arguments: '{"a":2}' }] },
  ],
  [
    'a call with no id',
    [call(undefined, '1')],
    { stop: 'tool_calls', toolCalls: [{ id: expect.stringMatching(/./) }] },
  ],
])('Chat Completions may end %s with "stop"', async (_, events, reply) => {
  const { complete } = reading(chatReader, [Buffer.from(framed([...events, chunk({}, 'stop'), '[DONE]']))])
  expect(await complete({}, { signal: new AbortController().signal, onText: () => {} })).toMatchObject(reply)
})

test.each(['end', 'write'])('a whole reply with no [DONE] is the answer, after response.%s', async (method) => {
  const events = [...pieces.map((content) => chunk({ content })), chunk({}, 'stop')]
  const service = await startService((_, response) => void response[method](framed(events)))
  const { components, last } = await runAnswer({ primary: openaiProvider({ model: 'm', baseUrl: service.url }) })
  expect([components.length, last]).toEqual([2, { type: 'done', dropped: 0 }])
})
