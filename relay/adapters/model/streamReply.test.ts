import { Readable } from 'node:stream'
import { describe, expect, test } from 'vitest'
import { fakeProvider } from '../../../test/support/fakeProvider'
import { runAnswer } from '../../../test/support/runAnswer'
import { startService } from '../../../test/support/startService'
import { anthropicProvider } from './anthropicProvider'
import { anthropicReader } from './anthropicReader'
import { openaiProvider } from './openaiProvider'
import { openaiReader } from './openaiReader'
import { streamReply } from './streamReply'

const framed = (events) =>
  events.map((event) => `data: ${event === '[DONE]' ? event : JSON.stringify(event)}\n\n`).join('')
const chunk = (delta, finish_reason = null) => ({ choices: [{ delta, finish_reason }] })
const pieces = ['{"ui":[{"text":"é😀"},', '{"text":"b"}]}']

const apis = [
  {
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
    provider: openaiProvider,
    reader: openaiReader,
    text: [{ choices: [] }, ...pieces.map((content) => chunk({ content }))],
    end: [
      chunk({}, 'stop'),
      { choices: [], usage: { prompt_tokens: 95, completion_tokens: 7, prompt_tokens_details: { cached_tokens: 90 } } },
      '[DONE]',
    ],
    overload: { error: { code: 'server_is_overloaded' } },
  },
]

const reading = (reader, chunks) => ({
  complete: (_, listener) =>
    streamReply(Promise.resolve(Readable.from(chunks, { objectMode: false })), reader, listener),
})

describe.each(apis)('$provider.name', ({ provider, reader, text, end, overload }) => {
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

  test('a stream cut at any byte never ends as done', async () => {
    for (let length = 0; length < bytes.length; length++) {
      const { last } = await runAnswer({ primary: reading(reader, [bytes.subarray(0, length)]) })
      expect(last, `${length} bytes`).toEqual({ type: 'error', error: 'providers_unavailable' })
    }
  })

  test('an overload inside a 200 discards the text before it, and asks the alternate once', async () => {
    const service = await startService((_, response) => response.end(framed([...text, overload])))
    const alternate = fakeProvider({ reply: { ui: [{ card: 'Alternate' }] } })
    const { events, components } = await runAnswer({
      primary: provider({ model: 'm', baseUrl: service.url }),
      alternate,
    })
    const order = events.flatMap((event) => event.provider ?? event.component?.type ?? [])
    expect(order).toEqual(['primary', 'text', 'text', 'alternate', 'card'])
    expect([components.length, alternate.requests.length]).toEqual([1, 1])
  })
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
    'a call with no id',
    [call(undefined, '1')],
    { stop: 'tool_calls', toolCalls: [{ id: expect.stringMatching(/./) }] },
  ],
])('Chat Completions may end %s with "stop"', async (_, events, reply) => {
  const { complete } = reading(openaiReader, [Buffer.from(framed([...events, chunk({}, 'stop'), '[DONE]']))])
  expect(await complete({}, { signal: new AbortController().signal, onText: () => {} })).toMatchObject(reply)
})
