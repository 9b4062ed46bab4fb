import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'

export type Served = { url: string; close: () => void }

/** An HTTP server on a free port of loopback. */
export async function serve(listener: RequestListener): Promise<Served> {
  // Node's own 5 s would close a connection just as a busy client reuses it.
  const server = createServer({ keepAliveTimeout: 120_000 }, listener)
  await once(server.listen({ host: '127.0.0.1', backlog: 4096, port: 0 }), 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  }
}
