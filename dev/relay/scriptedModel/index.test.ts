import { dayOf } from '@va/contract/day'
import { componentTypes } from '@va/contract/kit'
import { afterAll, expect, test } from 'vitest'
import { createSandbox } from '../../../relay/adapters/sandbox/createSandbox'
import { runAnswer } from '../../../test/support/runAnswer'
import { scriptedAnswers } from '../scriptedAnswers'
import { packingChange, sampleQuestions, scriptedModel } from '.'

const { runCode, close } = createSandbox()
afterAll(close)

const ports = { ...(await scriptedAnswers({})), runCode, primary: scriptedModel({ firstMs: 0, chunkMs: 0 }) }
const ask = (question) => runAnswer(ports, { question, now: `${dayOf(new Date())}T10:00Z` })

test('the samples lose no component, use every type and tool, and lead only to each other', async () => {
  const answers = await Promise.all(sampleQuestions.map(ask))
  for (const { title, facts } of answers)
    expect(facts, title).toMatchObject({ outcome: 'done', dropped: 0, failedToolCalls: 0 })

  const components = answers.flatMap((answer) => answer.components)
  const steps = answers.flatMap(({ working }) => working?.steps ?? [])
  const followUps = components.filter(({ props }) => props.action === 'ask').map(({ props }) => props.payload)
  expect(new Set(components.map(({ type }) => type))).toEqual(new Set(componentTypes))
  expect(new Set(steps.map(({ tool }) => tool))).toEqual(new Set(['search', 'run_code', 'forecast']))
  expect([...sampleQuestions, packingChange]).toEqual(expect.arrayContaining(followUps))
})

test('the scripted edit fits its sample', async () => {
  const question = 'What should I pack for a weekend away?'
  const history = [{ question, screen: await ask(question) }]
  const { components } = await runAnswer(ports, { question: packingChange, history })
  expect(components.at(-1)?.props).toMatchObject({ items: expect.arrayContaining(['Passport', 'Cap']) })
})

test('any other question is told how to connect a model', async () => {
  expect(await ask('Who are you?')).toMatchObject({ title: 'No model is connected', last: { dropped: 0 } })
})
