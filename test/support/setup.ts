import { afterAll } from 'vitest'
import { stopAsking } from './openAsking'

// Files share a process, where a turn left in flight would go on reconnecting under the next file's fake timers.
afterAll(stopAsking)
