import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { Documents } from '../../ports'
import { temporaryCopies } from './temporaryCopies'

/** Android's sheet closes before the chosen app has read the file. */
const handOverMs = Platform.OS === 'android' ? 5 * 60_000 : 0
let removal: ReturnType<typeof setTimeout> | undefined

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
      read: () => (bytes ??= copy.bytes().finally(() => temporaryCopies.remove('DocumentPicker'))),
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
