import { text } from 'node:stream/consumers'
import { createGunzip } from 'node:zlib'
import { serve } from '../support/serve'
import { expect, test as base } from './support/test'

type PostHog = { requests: { url?: string; headers: object; body: string }[]; isReachable: boolean; missed: number }

const test = base.extend<{ postHog: PostHog }>({
  async postHog({ page }, provide) {
    const postHog: PostHog = { requests: [], isReachable: true, missed: 0 }
    const server = await serve(async (request, response) => {
      const { url, headers } = request
      const body = await text(headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request)
      postHog.requests.push({ url, headers, body })
      response.end('{}')
    })
    // The build cannot know this port, so it sends to a path of its own origin.
    await page.route('/posthog/**', async (route) => {
      if (postHog.isReachable)
        return route.continue({
          url: route
            .request()
            .url()
            .replace(/.*\/posthog/, server.url),
        })
      await route.abort('connectionrefused')
      postHog.missed++
    })
    await provide(postHog)
    server.close()
  },
})

test.use({ build: 'dev' })

/** The client sends its queue after ten seconds. Here it waits for `flush`, however slow the machine. */
function holdFlushes() {
  const held: (() => void)[] = []
  const { setTimeout } = window
  Object.assign(window, {
    setTimeout: (run: () => void, ms: number, ...rest: unknown[]) =>
      ms === 10_000 ? setTimeout(() => held.push(run)) : setTimeout(run, ms, ...rest),
    flush: () => held.splice(0).forEach((run) => run()),
  })
}

test('PostHog gets four events and nothing that the user wrote or opened', async ({
  page,
  app,
  relay,
  model,
  postHog,
}) => {
  const events = () => postHog.requests.flatMap(({ body }) => JSON.parse(body).batch)
  const afterFlush = (read: () => unknown) => expect.poll(() => page.evaluate('flush()').then(read))
  const names = () => events().map(({ event }) => event)
  async function ask(reply: string | object) {
    model.script({ reply })
    await app.goTo('Home')
    await app.ask('What did I spend on MARKER?')
    await app.button('Save screen').waitFor()
  }
  async function askAndCancel() {
    model.script({ hang: true })
    await app.goTo('Home')
    await app.ask('A slow MARKER')
    await app.button('Cancel').click()
    await expect(app.screen.getByText('Cancelled')).toBeVisible()
  }

  await page.addInitScript(holdFlushes)
  await page.goto('/?ref=MARKER')
  await app.field('Email').fill('marker@example.com')
  await app.button('Send link').click()
  await app.field('Code').waitFor()
  const { code } = relay.inbox.latest('marker@example.com')
  await page.goto(`/sign-in#code=${code}`)
  await app.toggle('Analytics').setChecked(true)
  await app.consent(['Questions and conversation', 'Saved records'])
  await app.goTo('Records')
  await app.addRecord({ Title: 'MARKER', Amount: '3', Currency: 'EUR' })

  await askAndCancel()
  await ask({ title: 'MARKER', ui: [{ text: 'MARKER' }, { card: 'MARKER' }] })
  await ask('{"MARKER')
  const expected = [
    'question_sent',
    'turn_cancelled',
    'question_sent',
    'screen_rendered',
    'question_sent',
    'spec_invalid',
    'screen_rendered',
  ]
  await afterFlush(names).toEqual(expected)
  expect(events()[3].properties.types).toEqual(['text', 'card'])

  await test.step('what could not be sent, and what waited at an opt-out, never arrives', async () => {
    postHog.isReachable = false
    await ask('lost')
    await afterFlush(() => postHog.missed).toBeGreaterThan(0)
    postHog.isReachable = true

    await ask('withdrawn')
    await app.goTo('Settings')
    await app.toggle('Analytics').setChecked(false)
    await ask('unmeasured')
    await app.goTo('Settings')
    await app.toggle('Analytics').setChecked(true)

    await askAndCancel()
    await afterFlush(names).toEqual([...expected, 'question_sent', 'turn_cancelled'])
  })

  expect(new Set(postHog.requests.map(({ url }) => url))).toEqual(new Set(['/batch/']))
  expect(JSON.stringify(postHog.requests)).not.toMatch(new RegExp(`marker|${code}|sign-in|thread/`, 'i'))
  expect(new Set(events().flatMap(({ properties }) => Object.keys(properties)))).toEqual(
    new Set(['types', '$lib', '$lib_version', '$geoip_disable', '$process_person_profile']),
  )
})
