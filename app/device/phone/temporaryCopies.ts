import { Directory, Paths } from 'expo-file-system'

/** The folders of the cache where the pickers, and our own sharing, leave copies of the user's files. */
const folders = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Shared'] as const
type Folder = (typeof folders)[number]

const folder = (name: Folder): Directory => new Directory(Paths.cache, name)

function remove(...names: Folder[]): void {
  for (const directory of names.map(folder)) if (directory.exists) directory.delete()
}

export const temporaryCopies = { folder, remove, removeAll: () => remove(...folders) }
