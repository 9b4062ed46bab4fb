const wording = {
  timeout: 'took too long to answer',
  rate_limited: 'is refusing more requests for now',
  refused: 'refused the request',
  too_large: 'sent a reply that was too large',
  malformed: 'sent a reply that could not be read',
  unavailable: 'is unavailable',
} as const

export type ServiceFailure = keyof typeof wording

/** Carries a code and nothing else, because an address or a reply may hold a key or someone's query. */
export const serviceFailure = (code: ServiceFailure): Error =>
  Object.assign(new Error(`The service ${wording[code]}.`), { code })

export function describeFailure(service: string, error: unknown): string {
  const code = error instanceof Error && 'code' in error ? String(error.code) : ''
  return `The ${service} service ${wording[Object.hasOwn(wording, code) ? (code as ServiceFailure) : 'unavailable']}.`
}
