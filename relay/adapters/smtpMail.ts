import { createTransport } from 'nodemailer'
import type { SendMail } from '../auth/ports'
import { isLoopback } from '../settings/kinds'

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
  return async ({ to, ...mail }) => {
    try {
      await transport.sendMail({ ...mail, from, to: { name: '', address: to } })
      return 'sent'
    } catch (error) {
      if (isAboutAddress(error as SmtpFailure)) return 'rejected'
      throw error
    }
  }
}

type SmtpFailure = { command?: string; responseCode?: number; response?: string }

/** The operator's to mend, though it comes in answer to the recipient: `530 Log in first`, `554 5.7.1 Relaying denied`. */
const policyReply = /^(530|\d{3}[ -]5\.7\.)/

const isAboutAddress = ({ command, responseCode = 0, response = '' }: SmtpFailure): boolean =>
  command === 'RCPT TO' && responseCode >= 500 && !policyReply.test(response)
