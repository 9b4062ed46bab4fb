import type { Documents } from '../../ports'
import { chooseFile } from './chooseFile'

const accepted = { csv: '.csv,.tsv,.txt,text/csv', backup: '' }
const downloadStartMs = 60_000

export const documents: Documents = {
  async pick(kind) {
    const file = await chooseFile({ accept: accepted[kind] })
    return file && { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
  },
  async save({ name, mediaType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mediaType }))
    Object.assign(document.createElement('a'), { href, download: name }).click()
    setTimeout(() => URL.revokeObjectURL(href), downloadStartMs)
  },
}
