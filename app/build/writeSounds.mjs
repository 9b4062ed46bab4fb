import { Buffer } from 'node:buffer'
import { writeFileSync } from 'node:fs'

const rate = 8000
const barSeconds = 2
/** A rising chord, as each note's start in the bar and its pitch. */
const notes = [
  [0, 1047],
  [0.16, 1319],
  [0.32, 1568],
]

function sampleAt(seconds) {
  const strike = (age, pitch) =>
    Math.min(1, age * 250) *
    Math.exp(-8 * age) *
    (Math.sin(2 * Math.PI * pitch * age) + Math.sin(4 * Math.PI * pitch * age) / 4)
  return 0.66 * notes.reduce((sum, [start, pitch]) => sum + (seconds < start ? 0 : strike(seconds - start, pitch)), 0)
}

/** One channel of 16-bit PCM, which both systems take for a notification. */
function writeWave(name, bars) {
  const count = bars * barSeconds * rate
  const file = Buffer.alloc(44 + 2 * count)
  file.write('RIFF    WAVEfmt ')
  file.write('data', 36)
  const header = { 4: file.length - 8, 16: 16, 20: 0x1_0001, 24: rate, 28: 2 * rate, 32: 0x10_0002, 40: 2 * count }
  for (const [offset, value] of Object.entries(header)) file.writeUInt32LE(value, Number(offset))
  for (let i = 0; i < count; i++)
    file.writeInt16LE(Math.round(32767 * sampleAt((i % (barSeconds * rate)) / rate)), 44 + 2 * i)
  writeFileSync(new URL(`../assets/sounds/${name}.wav`, import.meta.url), file)
}

writeWave('chime', 1)
// iOS plays its default in place of a sound of 30 seconds or more.
writeWave('timer', 14)
