import pg from 'pg'

/** `timeoutMs` bounds each wait for a connection and for an answer. 0 waits for ever, as a migration must. */
export function postgresPool(url: string, { timeoutMs = 5000, connections = 10 } = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: timeoutMs || 10_000,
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
