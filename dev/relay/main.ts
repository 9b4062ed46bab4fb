import getPort from 'get-port'
import { parseArgs } from 'node:util'
import { readEnvironment } from '../../relay/settings/parseSettings'
import { startDevRelay } from './startDevRelay'
import { startMetro } from './startMetro'

try {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values
  const metro = new URL(`http://localhost:${await getPort({ port: 8081, host: 'localhost' })}`)
  const given = { ...readEnvironment(), METRO_URL: metro.origin, ...(lan && { HOST: '0.0.0.0' }) }
  const { url, isScripted } = await startDevRelay(given, ({ to, code }) =>
    console.log(`Sign-in code for ${JSON.stringify(to)}: ${code}`),
  )
  console.log('Building the app. The first time takes a minute or two.')
  await startMetro(metro, { lan })
  console.log(`Visual Assistant is at ${url}`)
  if (lan) console.log(`A phone's development build finds Metro on port ${metro.port} of this computer.`)
  if (isScripted) console.log('Answers are scripted. To use a real model, copy .env.example to .env and add a key.')
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException
  console.error(code === 'EADDRINUSE' ? `${message}\nChoose another port: PORT=3001 npm run dev` : message)
  process.exit(1)
}
