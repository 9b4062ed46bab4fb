import { randomBytes, subtle } from 'node:crypto'
import { expect, onTestFinished, test, vi } from 'vitest'
import { pickedFile } from '../../../test/support/pickedFile'
import { isLocked, lockBackup, unlockBackup, WrongPassphrase } from './passphrase'

async function cipher(bytes: Uint8Array) {
  const key = await subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt'])
  const run = (way) => async (iv, data) => new Uint8Array(await subtle[way]({ name: 'AES-GCM', iv }, key, data))
  return { seal: run('encrypt'), open: run('decrypt') }
}

const passphrase = 'crème brûlée twice'
const zip = Buffer.alloc(2.5 * 2 ** 20, 'Door code 4821. ')
const locked = Buffer.from(await lockBackup(zip, passphrase, { cipher, randomBytes }))
const unlock = (bytes: Uint8Array, words = passphrase) => unlockBackup(pickedFile(bytes), words, { cipher })

test('only its passphrase opens a locked backup, however a keyboard writes the accents', async () => {
  expect([await isLocked(pickedFile(locked)), await isLocked(pickedFile(zip))]).toEqual([true, false])
  expect(locked.includes('Door code')).toBe(false)
  expect(zip.equals(await (await unlock(locked, passphrase.normalize('NFD'))).read())).toBe(true)
  await expect(unlock(locked, 'creme brulee twice')).rejects.toThrow(WrongPassphrase)
})

test('timers and taps get their turn while a passphrase is worked on, and each percent is told once', async () => {
  let [isAwake, clock] = [false, Date.now()]
  // As on a phone, where this takes seconds.
  const slow = vi.spyOn(Date, 'now').mockImplementation(() => (clock += 0.1))
  onTestFinished(() => slow.mockRestore())
  const heard = []
  await unlockBackup(pickedFile(locked), passphrase, { cipher }, (percent) => {
    if (percent === 10) setTimeout(() => (isAwake = true))
    heard.push([percent, isAwake])
  })
  expect([heard.length, heard[19], heard[99]]).toEqual([100, [20, true], [100, true]])
})

const [header, piece] = [68, 2 ** 20 + 16]
const part = (n: number) => locked.subarray(header + n * piece, header + (n + 1) * piece)

test.for([
  ['a changed salt', () => locked.with(35, locked[35] ^ 1), 'damaged'],
  ['a changed byte', () => locked.with(9000, locked[9000] ^ 1), 'damaged'],
  ['half a header', () => locked.subarray(0, 50), 'damaged'],
  ['no last piece', () => locked.subarray(0, header + 2 * piece), 'damaged'],
  ['two pieces swapped', () => Buffer.concat([locked.subarray(0, header), ...[1, 0, 2].map(part)]), 'damaged'],
  ['a later version', () => locked.with(31, 2), 'newer version'],
])('a locked backup with %s is refused, and the passphrase is not blamed', async ([, damage, message]) => {
  await expect(unlock(damage())).rejects.toThrow(message)
})
