import { setTimeout } from 'node:timers/promises'
import { messageOf } from '../../messageOf'

const attempts = 6
const shortestPauseMs = 500
const requestMs = 90_000

/** Gives what `read` makes of the reply, or nothing if the server says that there is no such thing. */
export type Client = <Result>(
  url: string,
  read: (response: Response) => Promise<Result>,
  form?: Record<string, string>,
) => Promise<Result | undefined>

export type ClientOptions = { contact: string; report: (line: string) => void; wait?: (ms: number) => Promise<unknown> }

/** Follows Wikimedia's rules for robots: say who is calling, pause between requests, and obey `Retry-After`. */
export function politeClient({ contact, report, wait = setTimeout }: ClientOptions): Client {
  const headers = { 'user-agent': `VisualAssistantFilmImport/1.0 (${contact})` }

  return async (url, read, form) => {
    const { host } = new URL(url)
    const post = form && { method: 'POST', body: new URLSearchParams(form) }
    for (let attempt = 1; ; attempt++) {
      const began = Date.now()
      let response: Response | undefined
      try {
        response = await fetch(url, { ...post, headers, signal: AbortSignal.timeout(requestMs) })
        if (!response.ok) await response.body?.cancel()
        if (!response.ok && response.status !== 404) throw new Error(`status ${response.status}`)
        // Read here, because a query that runs out of time ends in the middle of a reply that began with 200.
        const result = response.ok ? await read(response) : undefined
        // Resting as long as it worked keeps the import to half of the query time that Wikidata allows.
        await wait(Math.max(shortestPauseMs, Date.now() - began))
        return result
      } catch (error) {
        const problem = `${host} failed (${messageOf(error).split('\n', 1)[0]})`
        if (attempt === attempts || isRefusal(response)) throw new Error(`${problem}.`)
        const pauseMs = retryAfterMs(response) ?? 2500 * 2 ** attempt
        report(`${problem}. Trying again in ${Math.ceil(pauseMs / 1000)} s.`)
        await wait(pauseMs)
      }
    }
  }
}

const isRefusal = (response: Response | undefined): boolean =>
  response !== undefined && response.status >= 400 && response.status < 500 && response.status !== 429

function retryAfterMs(response: Response | undefined): number | undefined {
  const header = response?.headers.get('retry-after') ?? ''
  const ms = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now()
  return ms > 0 ? ms : undefined
}
