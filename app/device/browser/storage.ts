import type { Files, Ports, SecureStore, SqlConnection } from '../../ports'
import { storageName, withPragmas } from '../sqlConnection'
import type { Jobs, Reply } from './storageWorker'
import { isDomError } from './page'

let worker: Worker | undefined
let lastId = 0
const waiting = new Map<number, (reply: Reply) => void>()

function startWorker(): Worker {
  const started = new Worker(new URL('./storageWorker', location.href))
  started.onmessage = ({ data }: MessageEvent<Reply>) => waiting.get(data.id)?.(data)
  started.onerror = () => {
    started.terminate()
    worker = undefined
    for (const [id, settle] of waiting) settle({ id, failure: { name: 'Error', message: "The worker didn't load" } })
  }
  return started
}

function inWorker<Type extends keyof Jobs>(type: Type, payload: Parameters<Jobs[Type]>[0]): ReturnType<Jobs[Type]> {
  const id = ++lastId
  worker ??= startWorker()
  worker.postMessage({ id, type, payload })
  return new Promise<unknown>((resolve, reject) =>
    waiting.set(id, ({ result, failure }) => {
      waiting.delete(id)
      if (failure) reject(new DOMException(failure.message, failure.name))
      else resolve(result)
    }),
  ) as ReturnType<Jobs[Type]>
}

/** It touches no file, so any tab may do it. After a failure, opening a database tries again. */
export function loadSqlite(): void {
  if (!worker) inWorker('load', undefined).catch(() => {})
}

/** The page before a reload lets go of its lock a moment after this one starts, and a busy worker of its files later. */
const patienceMs = { lock: 1500, files: 7500, between: 150 }

async function within(milliseconds: number, attempt: () => Promise<boolean>): Promise<boolean> {
  for (let waited = 0; waited < milliseconds; waited += patienceMs.between) {
    if (await attempt()) return true
    await new Promise((resolve) => setTimeout(resolve, patienceMs.between))
  }
  return false
}

async function tryOpen(dbId: string): Promise<boolean> {
  try {
    await inWorker('open', { dbId })
    return true
  } catch (error) {
    // The standard's name, and Safari's, for a file that another worker holds.
    if (isDomError(error, 'NoModificationAllowedError') || isDomError(error, 'InvalidStateError')) return false
    throw error
  }
}

let isClaimed = false

/** Makes this the one tab that may open databases. False while another tab is. */
const claimDatabases = (): Promise<boolean> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('databases', { ifAvailable: true }, async (lock) => {
        if (lock) isClaimed = true
        resolve(isClaimed)
        // SQLite's worker holds the pool until the page ends, so the lock lasts as long.
        if (lock) await new Promise(() => {})
      })
      .catch(reject)
  })

function ignoreMissing(error: unknown): undefined {
  if (!isDomError(error, 'NotFoundError')) throw error
}

/** `release` ends every address that `uri` gave out. */
function folderFiles(folder: FileSystemDirectoryHandle): Files & { release: () => void } {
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
      await inWorker('write', { folder: folder.name, name, bytes: bytes.slice() })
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
      return names
    },
    async remove(name) {
      await folder.removeEntry(name).catch(ignoreMissing)
      forget(name)
    },
    release: () => [...uris.keys()].forEach(forget),
  }
}

/** A private window of Safari or Firefox refuses the folder, and a page that is not on HTTPS has none to ask for. */
export async function canStore(): Promise<boolean> {
  try {
    await navigator.storage.getDirectory()
    return true
  } catch {
    return false
  }
}

let isPersistent: Promise<boolean> | undefined

/** Records live nowhere else, so this asks the browser to keep them. An installed app's are kept whatever it answers. */
export async function mayEvict(): Promise<boolean> {
  isPersistent ??= navigator.storage.persist().catch(() => false)
  return !(await isPersistent) && !matchMedia('(display-mode: standalone)').matches
}

const openAfresh: Ports['openStorage'] = async (authProviderId) => {
  const [isOurs, name, root] = await Promise.all([
    within(patienceMs.lock, claimDatabases),
    storageName(authProviderId),
    navigator.storage.getDirectory(),
  ])
  if (!isOurs) return 'open_elsewhere'
  // Firefox asks the user, which must not block.
  void mayEvict()

  const { release, ...files } = folderFiles(await root.getDirectoryHandle(name, { create: true }))
  const dbId = `/${name}.sqlite`
  if (!(await within(patienceMs.files, () => tryOpen(dbId)))) return 'open_elsewhere'

  // An Incognito window of Chromium loses its files, open ones too, after some ten minutes with no look at a folder.
  const keepingFiles = setInterval(() => root.getDirectoryHandle(name).catch(() => {}), 120_000)

  async function close(erase?: boolean): Promise<void> {
    clearInterval(keepingFiles)
    release()
    await inWorker('close', { dbId, erase })
    if (erase) await root.removeEntry(name, { recursive: true })
  }

  const query: SqlConnection['query'] = async (sql, bind) => inWorker('query', { dbId, sql, bind })
  return withPragmas(
    { sql: { query }, files, close: () => close(), erase: () => close(true) },
    'journal_mode = PERSIST',
  )
}

const openedEarly = new Map<string, ReturnType<typeof openAfresh>>()

/** Has the worker open an account's storage while the page runs its scripts. `openStorage` takes it over, or its failure. */
export function openEarly(authProviderId: string): void {
  const opening = openAfresh(authProviderId)
  opening.catch(() => {})
  openedEarly.set(authProviderId, opening)
}

export const openStorage: Ports['openStorage'] = (authProviderId) => {
  const opening = openedEarly.get(authProviderId) ?? openAfresh(authProviderId)
  openedEarly.delete(authProviderId)
  return opening
}

export const secureStore: SecureStore = {
  get: async (key) => localStorage.getItem(key) ?? undefined,
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
  onChange: (listener) => addEventListener('storage', listener),
}
