/** The address of `path` on a server. Operators paste the server's address or the endpoint's own, and both work. */
export function endpoint(server: string, path: string, query: Record<string, string | undefined> = {}): URL {
  const url = new URL(server)
  const base = url.pathname.replace(/\/$/, '')
  url.pathname = base.endsWith(path) ? base : base + path
  for (const [name, value] of Object.entries(query)) if (value) url.searchParams.set(name, value)
  return url
}
