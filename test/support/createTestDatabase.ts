import { randomBytes } from 'node:crypto'
import { localDatabaseUrl, onServer, withDatabaseName } from '../../dev/relay/localPostgres'
import { readEnvironment } from '../../relay/settings/parseSettings'

/** The one setting of the user's that tests read. It names the server: its own database is never written to. */
const serverUrl = () => readEnvironment(new URL('../../.env', import.meta.url)).DATABASE_URL ?? localDatabaseUrl()

/** A new, empty database. */
export async function createTestDatabase() {
  const server = serverUrl()
  const name = `visual_assistant_test_${randomBytes(6).toString('hex')}`
  await onServer(server, `create database ${name} template template0`)
  return {
    url: withDatabaseName(server, name),
    drop: () =>
      onServer(server, `drop database if exists ${name} with (force)`).catch(async () => {
        // Only a superuser may force autovacuum out, but a plain drop stops it for anyone.
        const own = `datname = '${name}' and usename = current_user`
        await onServer(server, `select pg_terminate_backend(pid) from pg_stat_activity where ${own}`)
        await onServer(server, `drop database if exists ${name}`)
      }),
  }
}
