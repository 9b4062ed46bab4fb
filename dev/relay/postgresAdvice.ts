import pg from 'pg'

const anotherServer = `Or run one in Docker:
  docker run -d -p 127.0.0.1:5433:5432 -e POSTGRES_PASSWORD=postgres postgres:17
and put its address in .env:
  DATABASE_URL=postgres://postgres:postgres@127.0.0.1:5433/visual_assistant_dev`

/** Says what went wrong with PostgreSQL and which command mends it. It never prints the password. */
export function postgresAdvice(url: string, error: unknown): string {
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
