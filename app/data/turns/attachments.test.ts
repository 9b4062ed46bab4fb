import { limits } from '@va/contract/limits'
import fc from 'fast-check'
import { zipSync } from 'fflate'
import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { component, openAsking, start } from '../../../test/support/openAsking'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { readBackup } from '../backup/readBackup'
import { restoreBackup } from '../backup/restoreBackup'
import { writeBackup } from '../backup/writeBackup'
import { findInsertion, openPicked, pastedText } from './attachments'

const picked = (name: string, bytes: Uint8Array, size = bytes.length) => ({ name, size, read: async () => bytes })

test('a paste is parted from what was typed around it, whatever the two have in common', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '😀') })
  const property = fc.property(text, text, text, text, (head, selected, tail, inserted) => {
    const selection = { start: head.length, end: head.length + selected.length }
    expect(findInsertion(head + selected + tail, head + inserted + tail, selection)).toEqual({
      inserted,
      kept: head + tail,
    })
  })
  fc.assert(property, propertyRuns(200))
  for (const unknown of [undefined, { start: 99, end: 99 }])
    expect(findInsertion('Fix: , please', 'Fix: TEXT, please', unknown)).toEqual({
      inserted: 'TEXT',
      kept: 'Fix: , please',
    })
})

test('text is kept as UTF-8 however it was saved, and other files are refused by name', async () => {
  const words = 'Le café est fermé à côté de la gare, mais la boulangerie est déjà ouverte.\r\n'
  for (const bytes of [
    Buffer.from(`\uFEFF${words}`),
    Buffer.from(`\uFEFF${words}`, 'utf16le'),
    Buffer.from(words, 'latin1'),
  ])
    expect(Buffer.from((await openPicked(picked('a.txt', bytes))).bytes).toString()).toBe(words)

  const refused = {
    '“Letter.docx” is neither': picked('Letter.docx', zipSync({ 'word/document.xml': Buffer.from(words) })),
    '“Fig.jpg” is neither': picked('Fig.jpg', readFileSync('app/assets/photos/food-fig.jpg')),
    '“Zeros.bin” is neither': picked('Zeros.bin', new Uint8Array(4096)),
    '“Blank.txt” is empty': picked('Blank.txt', Buffer.from('\n')),
    '“Atlas.pdf” is too large': picked('Atlas.pdf', Buffer.from('%PDF-'), 2e9),
  }
  for (const [message, file] of Object.entries(refused)) await expect(openPicked(file)).rejects.toThrow(message)
})

test('a file stays with its draft and turn through a restart and a backup, and goes when its thread is deleted', async () => {
  const first = await openAsking({ shareFiles: true })
  await first.stores.threads.drafts.attachFile('home', pastedText('The rent is 800.', []))
  const app = await openAsking({}, first.storage)
  const { threadId } = await app.ask('', app.stores.threads.drafts.at('home'))
  expect(app.stores.threads.drafts.getState().home).toBeUndefined()

  const other = await openAsking({ shareFiles: true })
  await restoreBackup(other.stores, await readBackup(picked('backup.zip', await writeBackup(app.stores, new Date()))))
  const { body } = await other.ask('And the deposit?', { threadId })
  expect(body.attachments).toEqual([
    { name: 'Pasted text', mediaType: 'text/plain', base64: btoa('The rent is 800.'), earlier: true },
  ])
  expect((await other.ask('Something else')).body.attachments).toBeUndefined()

  await other.stores.threads.deleteAll()
  expect(await other.storage.files.list()).toEqual([])
})

test('a follow-up leaves out, and names, what no longer fits or is no longer shared', async () => {
  const app = await openAsking({ shareFiles: true })
  const large = async (name: string) => [{ ...(await app.attach(name, name)), size: limits.attachmentBytes - 1 }]
  const { threadId } = await app.ask('Read', { attachments: await large('Old') }, [
    component(0, 'text', { text: 'Secret' }),
  ])
  expect((await app.ask('More', { threadId, attachments: await large('New') })).sent.files).toEqual({
    names: ['New'],
    leftOut: ['Old'],
  })

  await app.stores.consent.choose({ shareFiles: false })
  const { body, sent } = await app.ask('Again', { threadId })
  expect(JSON.stringify(body)).not.toMatch(/Secret|Old|New/)
  expect(sent.files).toEqual({ names: [], leftOut: ['New', 'Old'] })
})

test('after a file that cannot be read, the words and the other files are back in the ask bar', async () => {
  const app = await openAsking({ shareFiles: true })
  const attachments = [await app.attach('Scan', 'a'), await app.attach('Note', 'b')]
  const { emit, stored } = await app.begin('Compare these', { attachments })
  const working = { sources: [], files: [{ name: 'Scan', fault: 'scanned' }, { name: 'Note' }] }
  emit(start, { type: 'working', working }, { type: 'error', error: 'unreadable_file' })
  const { threadId } = await stored()
  expect(app.stores.threads.drafts.at(threadId)).toMatchObject({ text: 'Compare these', attachments: [attachments[1]] })
  expect((await app.ask('Never mind', { threadId })).body.attachments).toBeUndefined()
})
