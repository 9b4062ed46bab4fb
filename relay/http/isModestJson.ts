import { limits } from '@va/contract/limits'

/** An ask wraps the screens of its history, which may be nested up to the limit themselves. */
const deepest = limits.nesting + 8

/** Parsing makes some 60 bytes of each `{}`, so size alone does not bound its memory. */
const mostValues = 500_000

const [quote, backslash, comma, openList, closeList, openObject, closeObject] = Buffer.from('"\\,[]{}')

/** Whether JSON is shallow and sparse enough to parse. One pass that allocates nothing; it does not check syntax. */
export function isModestJson(bytes: Uint8Array): boolean {
  let depth = 0
  let values = 0
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at]
    if (byte === quote) {
      for (at++; at < bytes.length && bytes[at] !== quote; at++) if (bytes[at] === backslash) at++
    } else if (byte === openList || byte === openObject) {
      if (++depth > deepest || ++values > mostValues) return false
    } else if (byte === closeList || byte === closeObject) depth--
    else if (byte === comma && ++values > mostValues) return false
  }
  return true
}
