import { codeInLink, signInLink } from '@va/contract/account'
import escapeHtml from 'escape-html'
import type { FastifyInstance } from 'fastify'
import { sendPage } from './sendPage'
import type { Inbox, ReceivedMail } from './startInbox'
import { thisComputerOnly } from './thisComputerOnly'

/** With no host, so that it stays on the origin where the app remembers who asked: localhost or 127.0.0.1. */
const linkOf = ({ link }: ReceivedMail): string => signInLink('', codeInLink(link) ?? '')

const card = (mail: ReceivedMail): string => `
  <article>
    <div><h2>${escapeHtml(mail.to)}</h2><p>Code ${escapeHtml(mail.code)}</p></div>
    <a href="${escapeHtml(linkOf(mail))}">Sign in</a>
  </article>`

export async function inboxRoutes(app: FastifyInstance, { inbox }: { inbox: Inbox }): Promise<void> {
  app.addHook('onRequest', thisComputerOnly)

  app.get('/inbox/newest', (_request, reply) => {
    const newest = inbox.mails.at(-1)
    return reply.redirect(newest ? linkOf(newest) : '/inbox')
  })

  app.get('/inbox', (_request, reply) => {
    const current = inbox.mails.filter((mail) => inbox.mails.findLast(({ to }) => to === mail.to) === mail).reverse()
    const empty = '<article><p>No mail yet. Enter any address in the app and choose Send link.</p></article>'
    return sendPage(reply, {
      title: 'Inbox',
      body: `<p>Until SMTP_URL is set, sign-in mail arrives here and goes nowhere else.</p>
        ${current.map(card).join('') || empty}<a href="/">Back to the app</a>`,
      waiting: current.length === 0,
    })
  })
}
