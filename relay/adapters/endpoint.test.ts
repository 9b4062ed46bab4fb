import { expect, test } from 'vitest'
import { endpoint } from './endpoint'

test.each(['', '/', '/v1', '/v1/', '/v1/forecast', '/v1/forecast/'])('a server may be given ending in %j', (ending) => {
  for (const server of ['https://example.com', 'https://example.com/weather'])
    expect(endpoint(server + ending, '/v1/forecast', { a: '1' }).href).toBe(`${server}/v1/forecast?a=1`)
})
