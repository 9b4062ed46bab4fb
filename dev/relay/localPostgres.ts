import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'
import pg from 'pg'
import { postgresAdvice } from './postgresAdvice'

const socketFolders = ['/var/run/postgresql', '/run/postgresql', '/tmp']
const isMissingDatabase = (error: unknown): boolean => error instanceof pg.DatabaseError && error.code === '3D000'

/** The local server as the current user: through its socket where there is one, since that needs no password. */
export function localDatabaseUrl(): string {
  const socket = socketFolders.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`))
  const user = encodeURIComponent(userInfo().username)
  return `postgres://${user}@localhost/visual_assistant_${user}${socket ? `?host=${socket}` : ''}`
}

// `URL` refuses `postgres://user@/name?host=...`, which PostgreSQL accepts.
export const withDatabaseName = (url: string, name: string): string =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`)

async function run(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 })
  try {
    await client.connect()
    await client.query(statement)
  } finally {
    await client.end()
  }
}

/** Runs a statement in the database that `url` names; if there is none, runs `otherwise` in the server's own. */
export async function onServer(url: string, statement: string, otherwise = statement): Promise<void> {
  try {
    await run(url, statement).catch((error: unknown) => {
      if (!isMissingDatabase(error)) throw error
      return run(withDatabaseName(url, 'postgres'), otherwise)
    })
  } catch (error) {
    throw new Error(postgresAdvice(url, error))
  }
}

export function ensureDatabase(url: string): Promise<void> {
  const { database = '' } = new pg.Client(url)
  return onServer(url, 'select', `create database ${pg.escapeIdentifier(database)}`)
}
