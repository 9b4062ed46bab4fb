import type { Files } from '../../ports'
import { isDomError } from './isDomError'

function ignoreMissing(error: unknown): undefined {
  if (!isDomError(error, 'NotFoundError')) throw error
}

/** `release` ends every address that `uri` gave out. */
export function folderFiles(folder: FileSystemDirectoryHandle): Files & { release: () => void } {
  const uris = new Map<string, string>()
  const open = (name: string): Promise<File | undefined> =>
    folder.getFileHandle(name).then((handle) => handle.getFile(), ignoreMissing)

  function forget(name: string): void {
    const uri = uris.get(name)
    if (uri) URL.revokeObjectURL(uri)
    uris.delete(name)
  }

  return {
    async write(name, bytes) {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable()
      await stream.write(bytes.slice())
      await stream.close()
      forget(name)
    },
    async read(name) {
      const file = await open(name)
      return file && new Uint8Array(await file.arrayBuffer())
    },
    async uri(name) {
      const file = await open(name)
      if (file && !uris.has(name)) uris.set(name, URL.createObjectURL(file))
      return uris.get(name)
    },
    async list() {
      const names = []
      for await (const name of folder.keys()) names.push(name)
      // Chromium lists the swap file of a write that is under way.
      return names.filter((name) => !name.endsWith('.crswap'))
    },
    async remove(name) {
      await folder.removeEntry(name).catch(ignoreMissing)
      forget(name)
    },
    release: () => [...uris.keys()].forEach(forget),
  }
}
