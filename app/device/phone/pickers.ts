import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { Camera, Documents } from '../../ports'
import { photoFormat } from '../photoFormat'

/** The folders of the cache where the pickers, and our own sharing, leave copies of the user's files. */
const folders = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Shared'] as const
type Folder = (typeof folders)[number]

const folder = (name: Folder): Directory => new Directory(Paths.cache, name)

function remove(...names: Folder[]): void {
  for (const directory of names.map(folder)) if (directory.exists) directory.delete()
}

const mayStopUnderCamera = Platform.OS === 'android'

export const temporaryCopies = {
  folder,
  remove,
  removeAll: () => remove(...folders),
  /** For a launch. What the camera left is `leftOver`'s to remove. */
  removeStale: () => remove(...folders.filter((name) => name !== 'ImagePicker' || !mayStopUnderCamera)),
}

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

/**
 * The library remembers a launch only if Android destroyed the activity. If it killed the whole process, there is still
 * the file that the camera was given to write to.
 */
async function leftOver(): Promise<Uint8Array | undefined> {
  try {
    const pending = await getPendingResultAsync().catch(() => null)
    const files = folder('ImagePicker').exists ? folder('ImagePicker').list() : []
    const written = files.find((file) => file instanceof File && file.size > 0)
    const taken = (pending && 'assets' in pending && pending.assets?.[0]) || written
    return taken && (await redraw(taken.uri))
  } finally {
    remove('ImagePicker', 'ImageManipulator')
  }
}

export const camera: Camera = {
  ...(mayStopUnderCamera && { leftOver }),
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

/** Android's sheet closes before the chosen app has read the file. */
const handOverMs = Platform.OS === 'android' ? 5 * 60_000 : 0
let removal: ReturnType<typeof setTimeout> | undefined

function startOf(file: File, length: number): Uint8Array {
  const handle = file.open()
  try {
    return handle.readBytes(length)
  } finally {
    handle.close()
  }
}

export const documents: Documents = {
  async pick() {
    // No filter: providers disagree on a CSV's media type, and would grey out good files.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0]
    if (!picked) return undefined
    const copy = new File(picked.uri)
    let bytes: Promise<Uint8Array> | undefined
    return {
      name: picked.name,
      size: copy.size,
      read: async (first) =>
        first ? startOf(copy, first) : (bytes ??= copy.bytes().finally(() => temporaryCopies.remove('DocumentPicker'))),
    }
  },
  async save({ name, mediaType, bytes }) {
    clearTimeout(removal)
    try {
      const file = new File(temporaryCopies.folder('Shared'), name)
      file.create({ intermediates: true, overwrite: true })
      file.write(bytes)
      await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name })
    } finally {
      removal = setTimeout(() => temporaryCopies.remove('Shared'), handOverMs)
    }
  },
}
