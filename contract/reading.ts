import { type } from 'arktype'
import { limits } from './limits'

export const Attachment = type({
  name: '0 < string <= 1000',
  mediaType: "'text/plain' | 'application/pdf'",
  base64: type('string').narrow((text) => !/[^A-Za-z0-9+/=]/.test(text)),
  /** It came with an earlier question, so the turn goes on if it cannot be read. */
  'earlier?': 'boolean',
})
export type Attachment = typeof Attachment.infer

/** From the first to the last, counting from 1. */
const Run = type(['number', 'number'])
export type Run = typeof Run.infer

/** How much of a file or web page a model was given. Of the pages `read`, those `scanned` gave it nothing. */
export const Extent = type({ unit: "'page' | 'character'", total: 'number', read: Run.array(), scanned: Run.array() })
export type Extent = typeof Extent.infer

const faults = {
  scanned: 'is a scan: its pages are pictures, with no text to read. Attach a photo of the page, or a copy with text.',
  locked: 'is locked with a password. Save or print a copy without one.',
  damaged: 'is damaged, or is not really a PDF. Download or save it again.',
  not_text: 'is neither a PDF nor plain text. Save it as one of those.',
  empty: 'is empty: it has no text.',
  too_large: `is too large. A question can carry ${limits.attachmentBytes / 1024 ** 2} MB of files.`,
  too_complex: 'is too large once unpacked: reading it took too much memory or time. Try a part of it.',
  unavailable: 'could not be read just now. Try again in a moment.',
}
export type ReadFault = keyof typeof faults

export const describeFault = (name: string, fault: ReadFault): string => `“${name}” ${faults[fault]}`

export const FileRead = type({
  name: 'string',
  'extent?': Extent,
  'fault?': type.enumerated(...(Object.keys(faults) as ReadFault[])),
})
export type FileRead = typeof FileRead.infer

const figure = (count: number): string => count.toLocaleString('en')

function describeRuns(unit: string, runs: Run[]): string {
  const each = runs.map(([first, last]) => (first === last ? figure(first) : `${figure(first)}–${figure(last)}`))
  return `${unit}${runs.length === 1 && runs[0]?.[0] === runs[0]?.[1] ? '' : 's'} ${each.join(', ')}`
}

/** Says which part was read, to the user and the model alike. It gives nothing if all was. */
export function describeGaps(name: string, { unit, total, read, scanned }: Extent): string | undefined {
  const isWhole = read[0]?.[0] === 1 && read[0][1] === total
  const part =
    read.length > 0 ? `only part was read: ${describeRuns(unit, read)} of ${figure(total)}` : 'it was not read'
  const sentences = [
    !isWhole && `“${name}” is too long, so ${part}.`,
    scanned.length > 0 && `Not read in “${name}”, because scanned with no text: ${describeRuns('page', scanned)}.`,
  ]
  return sentences.filter(Boolean).join(' ') || undefined
}
