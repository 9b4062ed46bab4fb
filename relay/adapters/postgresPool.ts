import pg from 'pg'

/** `timeoutMs` bounds connecting, and each wait for an answer. 0 waits for ever, as a migration must. */
export function postgresPool(url: string, { timeoutMs = 5000, connections = 10 } = {}): pg.Pool {
  const connectMs = timeoutMs || 10_000
  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    // pg has one limit for both queueing and connecting. A burst queues for longer than a live server takes to connect.
    connectionTimeoutMillis: connectMs * 6,
    Client: class extends pg.Client {
      constructor(config?: pg.ClientConfig) {
        super({ ...config, connectionTimeoutMillis: connectMs })
      }
    },
    query_timeout: timeoutMs,
    // Only in this mode does pg close a connection whose query timed out. Otherwise a dead one returns to the pool.
    pipeline: true,
    keepAlive: true,
  })
  // A dropped connection fails its query and is replaced. With no listener, its `error` event would end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  return pool
}
