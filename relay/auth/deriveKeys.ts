import { compactDecrypt, CompactEncrypt } from 'jose'
import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto'

export type Keys = {
  session: KeyObject
  pictures: KeyObject
  /** Keyed, so that a copy of the database is no help in guessing a code or an address. */
  hash: (text: string) => string
  encrypt: (text: string) => Promise<string>
  decrypt: (sealed: string) => Promise<string>
}

/** One key for each purpose, all from the one secret. */
export function deriveKeys(secret: string): Keys {
  const keyFor = (purpose: string): KeyObject =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32)))
  const hashing = keyFor('hash')
  const encryption = keyFor('encryption')
  return {
    session: keyFor('session'),
    pictures: keyFor('pictures'),
    hash: (text) => createHmac('sha256', hashing).update(text).digest('base64url'),
    encrypt: (text) =>
      new CompactEncrypt(Buffer.from(text)).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(encryption),
    decrypt: async (sealed) => new TextDecoder().decode((await compactDecrypt(sealed, encryption)).plaintext),
  }
}
