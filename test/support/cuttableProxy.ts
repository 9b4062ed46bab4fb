import { once } from 'node:events'
import { connect, createServer, type AddressInfo, type NetConnectOpts, type Socket } from 'node:net'
import pg from 'pg'

/** `closed` drops every connection. `silent` loses their packets for good, as a failed network does. */
export type LineState = 'open' | 'closed' | 'silent'

/** A loopback TCP proxy in front of a test's own service. */
export async function cuttableProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>()
  const sent: Buffer[][] = []
  let state: LineState = 'open'
  const watch = (socket: Socket) => {
    sockets.add(socket)
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket))
  }

  const server = createServer((client) => {
    watch(client)
    if (state === 'closed') return void client.destroy()
    if (state === 'silent') return void client.resume()
    const upstream = watch(connect(target))
    client.on('close', () => upstream.destroy())
    const chunks: Buffer[] = []
    sent.push(chunks)
    client.on('data', (chunk: Buffer) => chunks.push(chunk))
    client.pipe(upstream).pipe(client)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  function set(next: LineState) {
    state = next
    for (const socket of sockets) {
      if (next === 'closed') socket.destroy()
      if (next === 'silent') socket.unpipe().resume()
    }
  }

  return {
    port: (server.address() as AddressInfo).port,
    set,
    /** What the client of each connection has sent. */
    sent: () => sent.map((chunks) => Buffer.concat(chunks)),
    close() {
      set('closed')
      server.close()
    },
  }
}

export async function cuttablePostgres(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl)
  const proxy = await cuttableProxy(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port })
  const login = [user, password ?? ''].map(encodeURIComponent).join(':')
  return { ...proxy, url: `postgres://${login}@127.0.0.1:${proxy.port}/${database}` }
}
