import { TextDecoder } from '@exodus/bytes/encoding-browser.js'
import { detect } from 'chardet'

const sampleBytes = 16 * 1024

export function decodeText(bytes: Uint8Array): string {
  // Detection is slow, and learns nothing from the part of a file that is plain ASCII.
  const firstTelling = bytes.findIndex((byte) => byte > 127)
  const start = Math.max(0, firstTelling - 1024) & ~1
  return new TextDecoder(detect(bytes.subarray(start, start + sampleBytes)) ?? undefined).decode(bytes)
}
