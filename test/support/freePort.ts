import getPort, { portNumbers } from 'get-port'
import { randomInt } from 'node:crypto'

/**
 * A port for a server that must know its address before it listens. It lies below those that the system gives to
 * connections, one of which could take it in the meantime, and above those that a browser refuses.
 */
export const freePort = (): Promise<number> =>
  getPort({ host: '127.0.0.1', port: portNumbers(randomInt(11_000, 31_000), 32_000) })
