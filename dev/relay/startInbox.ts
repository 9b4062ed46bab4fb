import { codeInLink, signInCodeDigits } from '@va/contract/account'
import { simpleParser } from 'mailparser'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { SMTPServer } from 'smtp-server'

export type ReceivedMail = { to: string; subject: string; text: string; html: string; link: string; code: string }

export type Inbox = {
  smtpUrl: string
  /** Oldest first. A mail is here by the time that its sender hears it was accepted. */
  mails: ReceivedMail[]
  /** The newest mail to an address. Throws if there is none. */
  latest: (to: string) => ReceivedMail
  close: () => Promise<void>
}

/** A real SMTP server on loopback that keeps what it receives in memory. */
export async function startInbox(onMail?: (mail: ReceivedMail) => void): Promise<Inbox> {
  const mails: ReceivedMail[] = []
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, accept) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const link = /^https?:\S+/m.exec(text)?.[0] ?? ''
        for (const { address } of envelope.rcptTo) {
          const mail = {
            to: address,
            subject,
            text,
            html: html || '',
            link,
            code: codeInLink(link)?.slice(0, signInCodeDigits) ?? '',
          }
          mails.push(mail)
          onMail?.(mail)
        }
        accept()
      }, accept)
    },
  })
  // A sender that hangs up in mid-mail is no fault of the inbox.
  smtp.on('error', () => {})
  const server = smtp.listen(0, '127.0.0.1')
  await once(server, 'listening')

  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mails,
    latest(to) {
      const mail = mails.findLast((each) => each.to === to.trim().toLowerCase())
      if (!mail) throw new Error(`No mail to ${to}`)
      return mail
    },
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  }
}
