import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'
import pg from 'pg'

const anotherServer = `Or run one in Docker:
  docker run -d -p 127.0.0.1:5433:5432 -e POSTGRES_PASSWORD=postgres postgres:17
and put its address in .env:
  DATABASE_URL=postgres://postgres:postgres@127.0.0.1:5433/visual_assistant_dev`

/** Says what went wrong with PostgreSQL and which command mends it. It never prints the password. */
function postgresAdvice(url: string, error: unknown): string {
  const { host, port, user = '' } = new pg.Client(url)
  const { code, message } = error as NodeJS.ErrnoException
  const server = `PostgreSQL at ${host.startsWith('/') ? host : `${host}:${port}`}`

  if (code === '42501')
    return `${server} does not let "${user}" create databases. Allow it:
  sudo -u postgres psql -c 'alter role ${pg.escapeIdentifier(user)} createdb'`

  if (code === '28P01' || /password/i.test(message))
    return `${server} wants the right password for "${user}". Put it in .env:
  DATABASE_URL=postgres://${user}:PASSWORD@${host.startsWith('/') ? 'localhost' : host}:${port}/visual_assistant_dev`

  if (code === '28000')
    return `${server} refused "${user}": ${message}. Give yourself a role:
  sudo -u postgres createuser --createdb ${user}
${anotherServer}`

  if (error instanceof pg.DatabaseError) return `${server} said: ${message}`

  return `${server} is not reachable (${code ?? message}). Install and start it:
  Debian, Ubuntu   sudo apt install postgresql && sudo service postgresql start && sudo -u postgres createuser --createdb $USER
  Homebrew         brew install postgresql@17 && brew services start postgresql@17
${anotherServer}`
}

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
