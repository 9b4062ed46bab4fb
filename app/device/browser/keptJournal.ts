import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm'

type Method = 'xFileSize' | 'xRead' | 'xTruncate' | 'xWrite'
/** Calls a method of an open file, and gives SQLite's result code: https://sqlite.org/c3ref/io_methods.html */
type OpenFile = (method: Method, ...parameters: (number | bigint)[]) => number

/** Longer than any run of zeros among a journal's entries, each of which begins with its page's number. */
const blockBytes = 16 * 1024
/** An entry adds 8 bytes to its page, and each spill of the cache a header. */
const journalBytesPerByte = 1.01
const stepBytes = 256 * 1024

/**
 * A transaction needs a journal to survive a crash, and with no quota left none could be made. So the journal stays
 * (`journal_mode = PERSIST`). After a commit, and at no other time, this blanks the old text in it, and gives it room
 * for the whole database.
 */
export function renewJournal({ capi, wasm }: Sqlite3Static, database: Database): void {
  wasm.scopedAllocCall(() => {
    const block = wasm.scopedAlloc(blockBytes)
    const bytes = (): Uint8Array => wasm.heap8u().subarray(block, block + blockBytes)

    function fileOf(which: 'SQLITE_FCNTL_FILE_POINTER' | 'SQLITE_FCNTL_JOURNAL_POINTER'): OpenFile | undefined {
      database.checkRc(capi.sqlite3_file_control(database, 'main', capi[which], block))
      const file = wasm.peekPtr(block)
      const { $pMethods } = new capi.sqlite3_file(file)
      if (!$pMethods) return undefined
      const methods = new capi.sqlite3_io_methods($pMethods)
      return (method, ...parameters) => wasm.functionEntry(Reflect.get(methods, `$${method}`))?.(file, ...parameters)
    }

    function sizeOf(file: OpenFile): number {
      database.checkRc(file('xFileSize', block))
      return Number(wasm.peek64(block))
    }

    const [main, journal] = [fileOf('SQLITE_FCNTL_FILE_POINTER'), fileOf('SQLITE_FCNTL_JOURNAL_POINTER')]
    // The journal opens with the first change.
    if (!main || !journal) return
    const size = sizeOf(journal)
    const blockAt = (at: number): (number | bigint)[] => [block, Math.min(blockBytes, size - at), BigInt(at)]

    let at = 0
    for (; at < size; at += blockBytes) {
      bytes().fill(0)
      journal('xRead', ...blockAt(at))
      if (!bytes().some(Boolean)) break
    }
    // From the end, so that the search above finds whatever a crash leaves.
    bytes().fill(0)
    while ((at -= blockBytes) >= 0) journal('xWrite', ...blockAt(at))

    // If the quota refuses this, the journal keeps the room that it has.
    const wanted = (Math.ceil((sizeOf(main) * journalBytesPerByte) / stepBytes) + 1) * stepBytes
    if (wanted !== size) journal('xTruncate', BigInt(wanted))
  })
}
