import { isDomError } from './page'

const attempts = 10
const pauseMs = 150

/** Where op-sqlite's web build keeps every database of this origin, and the size of a file there that holds none. */
const pool = { path: ['.opsqlite-opfs-sahpool', '.opaque'], emptyFileBytes: 4096, spareFiles: 4 }

/** The page before a reload lets go a moment after this one starts. */
async function soon(attempt: () => Promise<boolean>, times: number): Promise<boolean> {
  for (let i = 0; i < times; i++) {
    if (await attempt()) return true
    await new Promise((resolve) => setTimeout(resolve, pauseMs))
  }
  return false
}

/** A file that a worker still holds refuses a writer. Aborting leaves the file as it was. */
async function isFree(file: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await file.createWritable()).abort()
    return true
  } catch (error) {
    if (isDomError(error, 'NoModificationAllowedError')) return false
    throw error
  }
}

/**
 * op-sqlite passes SQLite no options for the pool, and two defaults lose data: a start that finds a file still held
 * deletes the whole pool, and the pool never grows, so a sixth account would leave no room for anyone's journal.
 */
async function preparePool(): Promise<boolean> {
  let folder = await navigator.storage.getDirectory()
  for (const name of pool.path) folder = await folder.getDirectoryHandle(name, { create: true })

  const sizes = []
  for await (const name of folder.keys()) {
    if (name.endsWith('.crswap')) continue
    const file = await folder.getFileHandle(name)
    // A browser gives a busy worker some seconds to end.
    if (!(await soon(() => isFree(file), attempts * 5))) return false
    sizes.push((await file.getFile()).size)
  }
  if (sizes.length === 0) return true

  const spare = sizes.filter((size) => size <= pool.emptyFileBytes).length
  for (let i = 0; i < pool.spareFiles - spare; i++)
    await folder.getFileHandle(`spare-${sizes.length + i}`, { create: true })
  return true
}

let isClaimed = false

const tryClaim = (): Promise<boolean> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('databases', { ifAvailable: true }, async (lock) => {
        if (lock) isClaimed = await preparePool()
        resolve(isClaimed)
        // SQLite's worker holds the pool until the page ends, so the lock lasts as long.
        if (lock && isClaimed) await new Promise(() => {})
      })
      .catch(reject)
  })

/** Makes this the one tab that may open databases. False while another tab is. */
export const claimDatabases = (): Promise<boolean> => soon(tryClaim, attempts)
