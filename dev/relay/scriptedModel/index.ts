import { setTimeout } from 'node:timers/promises'
import { payeesPrompt } from '../../../relay/ask/payeeRoutes'
import type { Provider } from '../../../relay/ask/provider'
import { deviceSamples, moneyByCategory } from './deviceSamples'
import { knowledgeSamples } from './knowledgeSamples'
import type { Sample } from './sample'
import { studySamples } from './studySamples'
import { toolSamples } from './toolSamples'

export const packingChange = 'It will be sunny'

const packing: Sample = {
  question: 'What should I pack for a weekend away?',
  title: 'A weekend away',
  ui: () => [
    { text: 'Tick a few things, and then ask for a change. The list changes in place, and keeps your ticks.' },
    { id: 'packing', as: 'checklist', list: ['Passport', 'Phone charger', 'Socks', 'Toothbrush', 'Umbrella'] },
    { id: 'sunny', button: packingChange },
  ],
}

const samples = [moneyByCategory, packing, ...studySamples, ...knowledgeSamples, ...toolSamples, ...deviceSamples]

export const sampleQuestions = samples.map(({ question }) => question)

const notScripted: Omit<Sample, 'question'> = {
  title: 'No model is connected',
  ui: () => [
    { text: 'These answers are scripted, and this is not one of the sample questions.' },
    {
      title: 'Connect a real model',
      as: 'steps',
      list: [
        'Copy .env.example to .env.',
        'Set PRIMARY_API (anthropic or openai), PRIMARY_MODEL and PRIMARY_API_KEY.',
        'For Ollama or llama.cpp, set PRIMARY_BASE_URL in place of the key.',
        'Restart npm run dev.',
      ],
    },
    ...sampleQuestions.slice(0, 2).map((question) => ({ button: question })),
  ],
}

/** The packing list that the scripted edit changes, by the id that it has in the model's history. */
const packingId = /"id":"(packing[^"]*)"/g

function editFor(question: string, history: string): object | undefined {
  const id = [...history.matchAll(packingId)].at(-1)?.[1]
  if (!id || keyOf(question) !== keyOf(packingChange)) return undefined
  const edit = [
    { id, find: 'Umbrella', put: ['Cap'] },
    { id, find: 'Socks', put: ['3 pairs of socks'] },
    { id, add: ['Sunscreen'] },
    { id: id.replace('packing', 'sunny'), remove: true },
  ]
  return { note: 'Swapped the umbrella for a cap, and added sunscreen', edit }
}

const keyOf = (question: string): string => question.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')

/** A script knows no shops, so it deals categories out in turn, and leaves every fourth payee unknown. */
const sampleCategories = (names: string[]): string =>
  JSON.stringify(Object.fromEntries(names.map((name, i) => [name, ['Shopping', 'Eating out', 'Leisure', null][i % 4]])))

/** About what a hosted model does: most of a second to begin, then 80 tokens a second. */
const lifelike = { firstMs: 700, chunkMs: 40 }

/** Plays back fixed replies to the sample questions. */
export const scriptedModel = ({ firstMs, chunkMs } = lifelike): Provider => ({
  name: 'Scripted samples (no AI model)',
  async complete({ system, messages, tools }, { signal, onText }) {
    const asked = messages.findLast((message) => message.role === 'user')?.text ?? ''
    const [, today = '', question = ''] = /"now":"(.{10}).*?<\/context>(.*)/s.exec(asked) ?? []
    const { tool, title, ui } = samples.find((sample) => keyOf(sample.question) === keyOf(question)) ?? notScripted

    await setTimeout(firstMs, undefined, { signal })
    if (system === payeesPrompt) {
      onText(sampleCategories(JSON.parse(asked)))
      return { stop: 'finished' }
    }
    if (tool && messages.at(-1)?.role === 'user' && tools.some(({ name }) => name === tool.name))
      return {
        stop: 'tool_calls',
        toolCalls: [{ id: 'call', name: tool.name, arguments: JSON.stringify(tool.arguments) }],
      }

    const history = messages.map((message) => (message.role === 'assistant' ? message.text : '')).join()
    const reply = editFor(question, history) ?? { title, ui: ui(today) }
    for (const [chunk] of JSON.stringify(reply).matchAll(/.{1,12}/gsu)) {
      onText(chunk)
      await setTimeout(chunkMs, undefined, { signal })
    }
    return { stop: 'finished' }
  },
})
