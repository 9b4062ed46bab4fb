import type { Attachment } from '@va/contract/reading'
import { fromByteArray } from 'base64-js'
import type { AskSources } from '../account/openStores'
import { inSlices } from '../files/files'
import { fitInRequest, type Attached } from '../turns/attachments'
import type { Sent } from './reads'

/** A multiple of three, so that the pieces join with no padding between them. */
const pieceBytes = 3 * 16 * 1024

async function toBase64(bytes: Uint8Array): Promise<string> {
  const pieces: string[] = []
  const starts = Array.from({ length: Math.ceil(bytes.length / pieceBytes) }, (_, i) => i * pieceBytes)
  await inSlices(starts, (start) => pieces.push(fromByteArray(bytes.subarray(start, start + pieceBytes))))
  return pieces.join('')
}

type SharedFiles = { attachments: Attachment[]; sent: Pick<Sent, 'files'> }

/** The relay keeps no file, so a follow-up carries its thread's earlier ones again: the newest that fit. */
export async function shareFiles(
  { attachments: own = [], threadId }: { attachments?: Attached[]; threadId?: string },
  { stores }: AskSources,
): Promise<SharedFiles | 'files_not_allowed' | 'file_missing'> {
  const isAllowed = stores.consent.getState().shareFiles
  if (own.length > 0 && !isAllowed) return 'files_not_allowed'
  const earlier = threadId ? await stores.threads.attachments(threadId) : []
  const distinct = [...own, ...earlier].filter(
    ({ name, size }, i, all) =>
      i < own.length || all.findIndex((each) => each.name === name && each.size === size) === i,
  )

  const going: Attached[] = []
  const attachments: Attachment[] = []
  const leftOut: string[] = []
  for (const [i, attached] of distinct.entries()) {
    const { file, name, mediaType } = attached
    const bytes = isAllowed && fitInRequest([...going, attached]) ? await stores.files.read(file) : undefined
    if (bytes) {
      going.push(attached)
      attachments.push({ name, mediaType, base64: await toBase64(bytes), ...(i >= own.length && { earlier: true }) })
    } else if (i < own.length) return 'file_missing'
    else leftOut.push(name)
  }
  return { attachments, sent: distinct.length > 0 ? { files: { names: going.map(({ name }) => name), leftOut } } : {} }
}
