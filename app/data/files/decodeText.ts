import { TextDecoder } from '@exodus/bytes/encoding-browser.js'
import { analyse } from 'chardet'

const sampleBytes = 16 * 1024

/** Those that differ only in their letters, which capitals and abbreviations keep chardet from telling apart. */
const alphabets = ['1252', '1250', '1251', '1253', '1254', '1255', '1256', '1257', '874'].map(
  (page) => `windows-${page}`,
)

/**
 * A text file in whatever encoding it was saved. `knownWords` counts the words that the caller expects in a reading of
 * its start. Its libraries are large, so load it only when it is needed.
 */
export function decodeText(bytes: Uint8Array, knownWords: (start: string) => number = () => 0): string {
  // Most files are flawless UTF-8. UTF-16 shows by its zeros, and ISO 2022 by its escapes.
  const text = new TextDecoder().decode(bytes)
  if (!['\uFFFD', '\0', '\x1B'].some((mark) => text.includes(mark))) return text
  // Detection is slow, and learns nothing from the part of a file that is plain ASCII.
  const firstTelling = bytes.findIndex((byte) => byte > 127)
  const start = Math.max(0, firstTelling - 1024) & ~1
  const matches = analyse(bytes.subarray(start, start + sampleBytes))
  // chardet scores flawless UTF-8 with one "£" at 80, and Latin-1 higher for the English words around it.
  const best = matches.find(({ name, confidence }) => name === 'UTF-8' && confidence >= 80) ?? matches[0]
  const scored = [best?.name, ...alphabets].map((name) => ({
    name,
    score: knownWords(new TextDecoder(name).decode(bytes.subarray(0, 1024))),
  }))
  return new TextDecoder(scored.reduce((a, b) => (b.score > a.score ? b : a)).name).decode(bytes)
}
