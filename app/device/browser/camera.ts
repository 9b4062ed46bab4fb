import type { Camera } from '../../ports'
import { photoFormat } from '../photoFormat'
import { chooseFile } from './chooseFile'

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
