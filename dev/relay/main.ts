import { parseArgs } from 'node:util'
import { readEnvironment } from '../../relay/settings/readEnvironment'
import { startDevRelay } from './startDevRelay'

try {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values
  const given = { ...readEnvironment(), ...(lan && { HOST: '0.0.0.0' }) }
  const { url, isScripted } = await startDevRelay(given, ({ to, code }) =>
    console.log(`Sign-in code for ${JSON.stringify(to)}: ${code}`),
  )
  console.log(`Visual Assistant is at ${url}`)
  if (isScripted) console.log('Answers are scripted. To use a real model, copy .env.example to .env and add a key.')
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException
  console.error(code === 'EADDRINUSE' ? `${message}\nChoose another port: PORT=3001 npm run dev` : message)
  process.exit(1)
}
