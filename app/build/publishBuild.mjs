import { copyFile, mkdir, readdir, readFile, rename, rm } from 'node:fs/promises'
import { dirname, join, relative } from 'node:path'

const filesIn = async (folder) =>
  (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)))

const uncompressed = (name) => name.replace(/\.(br|gz)$/, '')

/** These name other files, so they go last: the page its scripts, and the service worker the page too. */
const order = (name) => ['index.html', 'sw.js'].indexOf(uncompressed(name))

/** Replaces the build in `served` so that a page loaded at any moment finds every file that it names. */
export async function publishBuild(built, served) {
  // The service worker lists every file of its build.
  const lastBuild = await readFile(join(served, 'sw.js'), 'utf8').catch(() => '')
  const names = (await filesIn(built)).sort((a, b) => order(a) - order(b))

  for (const name of names) {
    const target = join(served, name)
    await mkdir(dirname(target), { recursive: true })
    await copyFile(join(built, name), `${target}.part`)
    await rename(`${target}.part`, target)
  }

  // Nothing is deleted from a folder that held no build.
  if (!lastBuild) return
  for (const name of await filesIn(served)) {
    const isForOpenPages = !names.includes(uncompressed(name)) && lastBuild.includes(`"${uncompressed(name)}"`)
    if (!names.includes(name) && !isForOpenPages) await rm(join(served, name))
  }
}
