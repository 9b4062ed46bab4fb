/** Runs in the page. Writes these bytes into the one database there, from `start` on. */
export async function overwriteDatabase({ base64, start }) {
  const root = await navigator.storage.getDirectory()
  const pool = await (await root.getDirectoryHandle('.opsqlite-opfs-sahpool')).getDirectoryHandle('.opaque')
  for await (const handle of pool.values()) {
    if (handle.kind !== 'file') continue
    const header = await (await handle.getFile()).slice(0, 512).text()
    if (!header.includes('.sqlite\0')) continue
    const data = await (await fetch(`data:;base64,${base64}`)).blob()
    const writer = await handle.createWritable({ keepExistingData: true })
    await writer.write({ type: 'write', position: 4096 + start, data })
    await writer.close()
  }
}
