import { scryptAsync } from '@noble/hashes/scrypt.js'
import CRC32 from 'crc-32'
import { strToU8 } from 'fflate'
import type { PickedFile, Ports } from '../../ports'
import { joinBytes, RefusedFile } from '../files/files'
import { refusals, refuseIfTooLarge } from './readBackup'

// A locked backup is a header, then the zip in pieces that AES-256-GCM seals one by one. Each nonce holds the piece's
// number and whether it is the last, so that no piece can be moved or cut off. The salt gives each file its own key.

const magic = strToU8('visual-assistant-locked-backup\n')
const bytesOf = { salt: 16, key: 32, proof: 16, tag: 16, piece: 2 ** 20 }
/** Where each part of the header begins. */
const at = { version: magic.length, salt: magic.length + 1, proof: magic.length + 17, body: magic.length + 37 }
const version = 1
/** Hermes has no JIT, and takes some five seconds over this. A higher cost needs a new `version`. */
const cost = { N: 2 ** 14, r: 8, p: 1 }

export const shortestPassphrase = 12

export class WrongPassphrase extends RefusedFile {}

const startsWith = (bytes: Uint8Array, start: Uint8Array): boolean => start.every((byte, i) => bytes[i] === byte)

/** Hears each whole percent of the work on the passphrase. */
type OnProgress = (percent: number) => void

/** A phone's shortest pause is a frame, so more frequent ones would add much to the wait. */
const msBetweenPauses = 50

/** `proof` tells a wrong passphrase from a damaged file. */
async function derive(
  passphrase: string,
  salt: Uint8Array,
  tell?: OnProgress,
): Promise<{ key: Uint8Array; proof: Uint8Array }> {
  let told = 0
  // Keyboards differ in how they write an accent.
  const bytes = await scryptAsync(passphrase.normalize('NFKC'), salt, {
    ...cost,
    dkLen: bytesOf.key + bytesOf.proof,
    asyncTick: msBetweenPauses,
    onProgress: (done) => done * 100 >= told + 1 && tell?.(++told),
  })
  return { key: bytes.slice(0, bytesOf.key), proof: bytes.slice(bytesOf.key) }
}

function headerOf(salt: Uint8Array, proof: Uint8Array): Uint8Array {
  const header = joinBytes([magic, Uint8Array.of(version), salt, proof, new Uint8Array(4)])
  new DataView(header.buffer).setInt32(header.length - 4, CRC32.buf(header.subarray(0, -4)))
  return header
}

/** Passes `input` through `change` a piece at a time, into `output`. */
async function inPieces(
  input: Uint8Array,
  size: number,
  output: Uint8Array,
  change: (nonce: Uint8Array, piece: Uint8Array) => Promise<Uint8Array>,
): Promise<void> {
  for (let number = 0, written = 0; number * size < input.length; number++) {
    const nonce = new DataView(new ArrayBuffer(12))
    nonce.setUint32(7, number)
    nonce.setUint8(11, Number((number + 1) * size >= input.length))
    // A copy, since not every cipher minds where a view begins.
    const piece = new Uint8Array(input.subarray(number * size, (number + 1) * size))
    const changed = await change(new Uint8Array(nonce.buffer), piece)
    output.set(changed, written)
    written += changed.length
  }
}

export async function lockBackup(
  zip: Uint8Array,
  passphrase: string,
  { cipher, randomBytes }: Pick<Ports, 'cipher' | 'randomBytes'>,
  onProgress?: OnProgress,
): Promise<Uint8Array<ArrayBuffer>> {
  const salt = randomBytes(bytesOf.salt)
  const { key, proof } = await derive(passphrase, salt, onProgress)
  const locked = new Uint8Array(at.body + zip.length + Math.ceil(zip.length / bytesOf.piece) * bytesOf.tag)
  locked.set(headerOf(salt, proof))
  await inPieces(zip, bytesOf.piece, locked.subarray(at.body), (await cipher(key)).seal)
  return locked
}

export const isLocked = async (file: PickedFile): Promise<boolean> => startsWith(await file.read(magic.length), magic)

/** The zip inside a locked backup. */
export async function unlockBackup(
  file: PickedFile,
  passphrase: string,
  { cipher }: Pick<Ports, 'cipher'>,
  onProgress?: OnProgress,
): Promise<PickedFile> {
  refuseIfTooLarge(file)
  const locked = await file.read()
  if ((locked[at.version] ?? 0) > version) throw new RefusedFile(refusals.newer)
  const [salt, stated] = [locked.subarray(at.salt, at.proof), locked.subarray(at.proof, at.proof + bytesOf.proof)]
  if (!startsWith(locked, headerOf(salt, stated))) throw new RefusedFile(refusals.damaged)
  const { key, proof } = await derive(passphrase, salt, onProgress)
  if (!startsWith(stated, proof)) throw new WrongPassphrase("That isn't this backup's passphrase. Try again.")

  const { open } = await cipher(key)
  const [body, size] = [locked.subarray(at.body), bytesOf.piece + bytesOf.tag]
  try {
    const zip = new Uint8Array(body.length - Math.ceil(body.length / size) * bytesOf.tag)
    await inPieces(body, size, zip, open)
    return { name: file.name, size: zip.length, read: async () => zip }
  } catch (cause) {
    throw new RefusedFile(refusals.damaged, { cause })
  }
}
