const { existsSync, readFileSync } = require('node:fs')
const { join } = require('node:path')
const { parseEnv } = require('node:util')

const file = join(module.path, '../../.env')
const onlyPublic = (settings) => Object.entries(settings).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))

// Expo looks for `.env` only beside the app. Ours is at the root and also holds the relay's secrets, which stay out.
if (!process.env.EXPO_NO_DOTENV && existsSync(file)) {
  const fromFile = Object.fromEntries(onlyPublic(parseEnv(readFileSync(file, 'utf8'))))
  Object.assign(process.env, { ...fromFile, ...process.env })
}

/** The settings that are compiled into the app. The environment wins over the file. */
module.exports = Object.fromEntries(onlyPublic(process.env).sort())
