import { limits } from '@va/contract/limits'
import { describeFault, type Attachment, type ReadFault } from '@va/contract/reading'
import { countCharacters, truncate } from '@va/contract/text'
import type { Files, PickedFile } from '../../ports'
import { RefusedFile } from '../files/files'

export const attachmentPrefix = 'attachment-'

/** A file or a long paste. `file` is its name in the account's folder, where text is kept as UTF-8. */
export type Attached = Pick<Attachment, 'name' | 'mediaType'> & { file: string; size: number }

export type NewAttachment = Pick<Attached, 'name' | 'mediaType'> & { bytes: Uint8Array }

type Holder = { photo: string | null; attachments?: Attached[] }

/** The names in the account's folder that a draft or a turn holds. */
export const filesOf = ({ photo, attachments = [] }: Holder): string[] =>
  attachments.map(({ file }) => file).concat(photo ?? [])

export const holdSameFiles = (a: Holder, b: Holder): boolean => filesOf(a).join() === filesOf(b).join()

type Sized = Pick<Attached, 'name' | 'size'>

export const fitInRequest = (all: Sized[]): boolean =>
  all.length <= limits.attachments && all.reduce((sum, { size }) => sum + size, 0) <= limits.attachmentBytes

const refusal = (name: string, fault: ReadFault): RefusedFile => new RefusedFile(describeFault(name, fault))

export function demandRoom(added: Sized, others: Sized[]): void {
  if (others.length >= limits.attachments)
    throw new RefusedFile(`“${added.name}” was not attached. A question can carry ${limits.attachments} files.`)
  if (!fitInRequest([...others, added])) throw refusal(added.name, 'too_large')
}

/** Tells a PDF from text by its content, and rejects with a `RefusedFile` if it is neither. */
export async function openPicked(picked: PickedFile): Promise<NewAttachment> {
  const name = truncate(picked.name, 200) || 'File'
  demandRoom({ name, size: picked.size }, [])
  const bytes = await picked.read()
  if (bytes.length === 0) throw refusal(name, 'empty')
  const isPdf = /\.pdf$/i.test(picked.name) || String.fromCharCode(...bytes.subarray(0, 5)) === '%PDF-'
  if (isPdf) return { name, mediaType: 'application/pdf', bytes }

  const { decodeText } = await import('../files/decodeText')
  const text = await Promise.resolve(bytes)
    .then(decodeText)
    .catch(() => undefined)
  if (text === undefined || text.includes('\0')) throw refusal(name, 'not_text')
  if (text.trim() === '') throw refusal(name, 'empty')
  return textAttachment(name, text)
}

const textAttachment = (name: string, text: string): NewAttachment => ({
  name,
  mediaType: 'text/plain',
  bytes: new TextEncoder().encode(text),
})

export function pastedText(text: string, others: Attached[]): NewAttachment {
  let name = 'Pasted text'
  for (let number = 2; others.some((other) => other.name === name); number++) name = `Pasted text ${number}`
  return textAttachment(name, text)
}

/** Gives nothing for a PDF, or a file that is gone. */
export async function readText({ file, mediaType }: Attached, files: Files): Promise<string | undefined> {
  const bytes = mediaType === 'text/plain' ? await files.read(file) : undefined
  return bytes && new TextDecoder().decode(bytes)
}

export type Selection = { start: number; end: number }

/** What one change of a field put in, and what it kept of the text that was there. */
export type Insertion = { inserted: string; kept: string }

/** The selection settles where the change was, if it fits: text that repeats its neighbour leaves that open. */
export function findInsertion(before: string, after: string, selection?: Selection): Insertion {
  let [head, tail] = selection ? [selection.start, before.length - selection.end] : [0, -1]
  const fits =
    tail >= 0 && after.startsWith(before.slice(0, head)) && after.endsWith(before.slice(before.length - tail))
  if (!fits) {
    const most = Math.min(before.length, after.length)
    for (head = 0; head < most && before[head] === after[head];) head++
    for (tail = 0; head + tail < most && before.at(-1 - tail) === after.at(-1 - tail);) tail++
  }
  const end = after.length - tail
  return { inserted: after.slice(head, end), kept: after.slice(0, head) + after.slice(end) }
}

/** Whether an insertion of at least `shortest` characters takes a question over its limit. */
export function overflows({ inserted, kept }: Insertion, shortest: number): boolean {
  const count = countCharacters(inserted)
  return count >= shortest && count + countCharacters(kept) > limits.questionCharacters && inserted.trim() !== ''
}
