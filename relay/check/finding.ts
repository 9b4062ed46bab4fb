import { unescape } from 'node:querystring'

/** `said` is the service's own error. It may quote a key, so it is printed only through `quote`. */
export type Finding = { works: string } | { mend: string; said?: string }

/** Explains Node's code for a connection that failed. */
export function unreachable(setting: string, code = ''): { mend: string } {
  const advice = (): string => {
    if (/ENOTFOUND|EAI_AGAIN|EDNS/.test(code)) return `The host was not found. Check its name in ${setting}.`
    if (/ECONNREFUSED/.test(code))
      return `Nothing listens there. Start the server, or mend the host and port in ${setting}.`
    if (/CERT|SELF.SIGNED|UNABLE.TO.VERIFY/i.test(code))
      return `The certificate at ${setting} is not trusted. Renew it, or name its authority in NODE_EXTRA_CA_CERTS.`
    if (/EPROTO\b|SSL|TLS/.test(code))
      return `The server does not speak TLS there. Check the scheme and port in ${setting}.`
    return `The server did not answer. Check ${setting}, and that no firewall is in the way.`
  }
  return { mend: advice() }
}

const longestQuote = 400

/** A service's words on one line, without any key or password that the settings hold. */
export function quote(said: string, given: Record<string, string>): string {
  const secrets = Object.entries(given)
    .flatMap(([name, value]) => (/_(KEY|SECRET)$/.test(name) ? value : name.endsWith('_URL') ? secretsIn(value) : []))
    .filter(Boolean)
    .flatMap((secret) => [secret, encodeURIComponent(secret), JSON.stringify(secret).slice(1, -1)])
    .sort((a, b) => b.length - a.length)
  return secrets
    .reduce((text, secret) => text.replaceAll(secret, '•••'), said)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, longestQuote)
}

function secretsIn(url: string): string[] {
  const written = [...url.matchAll(/\/\/[^:/]*:(.*)@|(?:key|password|token)=([^&]*)/gi)].map(([, a, b]) => a ?? b ?? '')
  return written.flatMap((secret) => [secret, unescape(secret)])
}
