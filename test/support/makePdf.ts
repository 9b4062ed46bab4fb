import { deflateSync } from 'node:zlib'

/** Lines of text, a picture with an optional stamp, or content that is already compressed. */
type Page = string[] | { scan: true; stamp?: string } | { deflated: Buffer }

const write = (lines: string[]): string =>
  `BT /F1 10 Tf 50 800 Td 14 TL ${lines.map((line) => `(${line}) '`).join('\n')} ET`

const stream = (entries: string, bytes: Buffer): string =>
  `<< ${entries} /Length ${bytes.length} >>\nstream\n${bytes.toString('latin1')}\nendstream`

function contentOf(page: Page): Buffer {
  if (Array.isArray(page)) return deflateSync(write(page))
  return 'scan' in page ? deflateSync(`q 595 0 0 842 0 0 cm /Im1 Do Q ${write([page.stamp ?? ''])}`) : page.deflated
}

/** A real PDF. `padding` is the size of its picture, and `isLocked` asks for a password that nobody has. */
export function makePdf(pages: Page[], { padding = 64, isLocked = false } = {}): Buffer {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, i) => `${6 + 2 * i} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    stream(
      `/Subtype /Image /Width 8 /Height ${padding / 8} /ColorSpace /DeviceGray /BitsPerComponent 8`,
      Buffer.alloc(padding),
    ),
    `<< /Filter /Standard /V 1 /R 2 /P -4 /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}> >>`,
    ...pages.flatMap((page, i) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${7 + 2 * i} 0 R
        /Resources << /Font << /F1 3 0 R >> /XObject << /Im1 4 0 R >> >> >>`,
      stream('/Filter /FlateDecode', contentOf(page)),
    ]),
  ]
  let body = '%PDF-1.4\n'
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`
  for (const [i, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`
    body += `${i + 1} 0 obj\n${object}\nendobj\n`
  }
  const lock = isLocked ? '/Encrypt 5 0 R /ID [<00> <00>]' : ''
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${lock} >>\nstartxref\n${body.length}\n%%EOF\n`
  return Buffer.from(body + table + trailer, 'latin1')
}

/** Pages of about 500 words, each of which opens with "Clause" and its number. */
export const leasePages = (count: number): string[][] =>
  Array.from({ length: count }, (_, page) => [
    `Clause ${page + 1}.`,
    ...Array<string>(36).fill('The tenant shall keep the premises in good repair and pay the rent monthly.'),
  ])
