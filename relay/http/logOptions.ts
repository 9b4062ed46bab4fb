import type { FastifyError, FastifyServerOptions } from 'fastify'

export type Log = { level: string; stream?: { write: (line: string) => void } }

const label = (value: unknown): string | undefined =>
  ['string', 'number'].includes(typeof value) && /^\w{1,48}$/.test(String(value)) ? String(value) : undefined

/** By allow-list: an error's message and other properties may quote a question, an address or a key. */
function describeError(error: FastifyError & { status?: unknown; responseCode?: unknown }): {
  type: string
  message: string
  stack: string
} {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' }
  const { code, status, responseCode, cause, message, stack = '' } = error
  const causes = cause instanceof Error && 'code' in cause ? [cause.code] : []
  return {
    type: error.constructor.name,
    message: [code, status, responseCode, ...causes].flatMap((value) => label(value) ?? []).join(' '),
    stack: (stack.replace(message, '').match(/^ {4}at .*$/gm) ?? []).join('\n'),
  }
}

export const logOptions = (log?: Log): FastifyServerOptions['logger'] =>
  log && { ...log, serializers: { err: describeError, req: ({ method }) => ({ method }) } }
