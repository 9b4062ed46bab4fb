import { posix } from 'node:path'

/** The address of `path` on a server. Operators paste the server's address with none, some or all of that path. */
export function endpoint(server: string, path: string, query: Record<string, string | undefined> = {}): URL {
  const url = new URL(server)
  const base = url.pathname.replace(/\/$/, '')
  const overlap = [path, posix.dirname(path)].find((part) => base.endsWith(part)) ?? ''
  url.pathname = base + path.slice(overlap.length)
  for (const [name, value] of Object.entries(query)) if (value) url.searchParams.set(name, value)
  return url
}
