import type { FastifyReply } from 'fastify'

const style = `
  :root { color-scheme: light dark; --page: #f5f5f2; --card: #fff; --text: #16171a; --muted: #5c6068;
    --accent: #1d5fd6; --on-accent: #fff }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0e0f12; --card: #1b1c20; --text: #f3f3f1; --muted: #a4a8b1; --accent: #6ea8ff; --on-accent: #0e0f12 }
  }
  body { margin: 0; background: var(--page); color: var(--text); font: 17px/1.4 system-ui, sans-serif }
  main { max-width: 520px; margin: 0 auto; padding: 48px 16px }
  h1 { margin: 0 0 8px; font-size: 34px; line-height: 1.2 }
  h2 { margin: 0; font-size: 17px; overflow-wrap: anywhere }
  p { margin: 0 0 24px; color: var(--muted) }
  a { display: inline-block; padding: 12px 0; color: var(--accent); font-weight: 600; text-decoration: none }
  article { display: flex; flex-wrap: wrap; gap: 12px; align-items: center; justify-content: space-between;
    margin-bottom: 12px; padding: 16px; border-radius: 20px; background: var(--card) }
  article p { margin: 0; font-variant-numeric: tabular-nums }
  article a { padding: 12px 24px; border-radius: 12px; background: var(--accent); color: var(--on-accent) }`

/** `title` and `body` are HTML. A page that is `waiting` reloads itself until there is something else to show. */
type Page = { title: string; body: string; waiting?: boolean }

export const sendPage = (reply: FastifyReply, { title, body, waiting }: Page): FastifyReply =>
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(`<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${waiting ? '<meta http-equiv="refresh" content="2">' : ''}
  <title>${title}</title>
  <style>${style}</style>
  <main><h1>${title}</h1>${body}</main>
</html>`)
