import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

export type Hash = (key: string) => string

/** It remembers its hashes, since an import asks for many of them again. */
export function saltedHash(salt: string): Hash {
  const known = new Map<string, string>()
  return (key) => {
    const hash = known.get(key) ?? bytesToHex(sha256(utf8ToBytes(`${salt}/${key}`)).subarray(0, 16))
    known.set(key, hash)
    return hash
  }
}
