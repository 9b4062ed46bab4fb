import { dayOf } from '@va/contract/day'
import type { Database } from '../../data/db/database'
import { fileName } from '../../data/files/files'
import { tableCsv } from '../../data/import/tableCsv'
import { readWholeTable } from '../../data/query/readSpending'
import type { HandOver } from '../../kit/host'
import type { Mail, Ports } from '../../ports'
import { toast } from '../../ui/toast'

/** Where no mail app can take all the words, they go whole by another way. */
async function openMail(mail: Mail, { composeMail, copyText, shareText }: Ports): Promise<void> {
  const outcome = await composeMail(mail)
  if (outcome === 'no_app') await shareText?.([mail.subject, mail.body].filter(Boolean).join('\n\n'))
  if (outcome !== 'too_long') return
  await copyText(mail.body)
  await composeMail({ ...mail, body: '[Your draft is copied. Paste it here.]' })
  toast.done('Too long for a mail link, so it is copied. Paste it into the message.')
}

export function handOver(ports: Ports, database: Database): HandOver {
  const { shareText, documents, now } = ports
  return {
    mail: (mail) => void openMail(mail, ports).catch(() => toast.failed("Couldn't open Mail. Copy it instead.")),
    share: shareText && ((text) => void shareText(text).catch(() => toast.failed("Couldn't share. Copy it instead."))),
    async table({ props: { title = '', columns, rows, spending }, coverage }, inOrder) {
      try {
        const whole =
          spending && coverage && (await database.read((db) => readWholeTable(db, spending, coverage, dayOf(now()))))
        const bytes = tableCsv(whole?.columns ?? columns, inOrder(whole?.rows ?? rows), coverage?.currency)
        await documents.save({ name: fileName(title, 'Table', 'csv'), mediaType: 'text/csv', bytes })
        if (whole?.hasChanged) toast.done('Your records have changed since this table. The file has the current ones.')
      } catch {
        toast.failed("Couldn't make the file. Try again.")
      }
    },
  }
}
