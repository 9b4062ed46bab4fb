import type { Camera, Documents } from '../../ports'
import { photoFormat } from '../photoFormat'

/** `capture` opens the camera on a device that has one. */
function chooseFile({ accept, capture }: { accept: string; capture?: boolean }): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true })
  if (capture) input.setAttribute('capture', 'environment')
  // Safari sends no event to an input that is not in the page.
  document.body.append(input)
  return new Promise((resolve) => {
    const settle = (): void => {
      resolve(input.files?.[0])
      input.remove()
    }
    input.addEventListener('change', settle)
    input.addEventListener('cancel', settle)
    input.click()
  })
}

/** Decoding applies the EXIF orientation, and a canvas holds only pixels, so no metadata gets through. */
async function redraw(file: File): Promise<Blob> {
  const image = await createImageBitmap(file)
  const { width, height } = photoFormat.size(image)
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext('2d')
  if (!context) throw new Error('The browser gave no canvas')
  // JPEG would turn transparency black, and hide dark text on it.
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = 'high'
  context.drawImage(image, 0, 0, width, height)
  image.close()
  return canvas.convertToBlob({ type: 'image/jpeg', quality: photoFormat.quality })
}

export const camera: Camera = {
  async photo(source) {
    const file = await chooseFile({ accept: 'image/*', capture: source === 'camera' })
    return file ? new Uint8Array(await (await redraw(file)).arrayBuffer()) : 'cancelled'
  },
}

const accepted = {
  csv: '.csv,.tsv,.txt,.xlsx,.ofx,.qfx,.qbo,.qif,.xml,text/csv',
  backup: '',
  attachment: '.pdf,.txt,.md,.csv,.json,.log,application/pdf,text/*',
}
const downloadStartMs = 60_000

export const documents: Documents = {
  async pick(kind) {
    const file = await chooseFile({ accept: accepted[kind] })
    return (
      file && {
        name: file.name,
        size: file.size,
        read: async (first) => new Uint8Array(await file.slice(0, first).arrayBuffer()),
      }
    )
  },
  async save({ name, mediaType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mediaType }))
    Object.assign(document.createElement('a'), { href, download: name }).click()
    setTimeout(() => URL.revokeObjectURL(href), downloadStartMs)
  },
}
