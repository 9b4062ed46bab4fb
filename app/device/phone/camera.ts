import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker'
import type { Camera } from '../../ports'
import { photoFormat } from '../photoFormat'
import { temporaryCopies } from './temporaryCopies'

/** Loading turns the image upright, and saving writes only its pixels. */
async function redraw(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri)
  // Measured here because the picker's width and height can be those before the turn.
  const upright = await context.renderAsync()
  const image = await context.resize(photoFormat.size(upright)).renderAsync()
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: photoFormat.quality })
  for (const held of [image, upright, context]) held.release()
  return new File(saved.uri).bytes()
}

export const camera: Camera = {
  async photo(source) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied'
    try {
      const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync
      const picked = (await launch({ mediaTypes: 'images' })).assets?.[0]
      return picked ? await redraw(picked.uri) : 'cancelled'
    } finally {
      temporaryCopies.remove('ImagePicker', 'ImageManipulator')
    }
  },
}
