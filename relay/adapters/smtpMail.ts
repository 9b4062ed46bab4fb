import { createTransport } from 'nodemailer'
import type { SendMail } from '../auth/ports'
import { isLoopback } from '../http/isLoopback'

const timeoutMs = 8000

export function smtpMail({ url, from }: { url: string; from: string }): SendMail {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
    dnsTimeout: timeoutMs,
    // A sign-in code never crosses a network in the clear. A local server's certificate is rarely one that verifies.
    ...(isLoopback(url) ? { ignoreTLS: true } : { requireTLS: true }),
  })
  return async ({ to, ...mail }) => void (await transport.sendMail({ ...mail, from, to: { name: '', address: to } }))
}
