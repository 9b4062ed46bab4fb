import { test as base, expect } from '@playwright/test'
import { fakeProvider, type FakeProvider } from '../../support/fakeProvider'
import { startRelay, type RelayOverrides, type TestRelay } from '../../support/startRelay'
import { driveApp, type AppDriver } from './driveApp'
import { webRoots } from './webRoots'

type Fixtures = {
  /** `app` is the production build. `dev` has the device stand-ins and the gallery. */
  build: keyof typeof webRoots
  relayOptions: RelayOverrides
  model: FakeProvider
  alternate: FakeProvider
  relay: TestRelay
  app: AppDriver
}

/** Each test has a real relay, database and mail server of its own, which also serves the built app. */
export const test = base.extend<Fixtures>({
  build: ['app', { option: true }],
  relayOptions: [{}, { option: true }],
  model: ({}, provide) => provide(fakeProvider({ reply: { title: 'Hello', ui: [{ text: 'Hello there.' }] } })),
  alternate: ({}, provide) => provide(Object.assign(fakeProvider({ stop: 'unavailable' }), { name: 'Spare model' })),
  async relay({ build, relayOptions, model, alternate }, provide) {
    const relay = await startRelay({ primary: model, alternate, webRoot: webRoots[build], ...relayOptions })
    await provide(relay)
    await relay.close()
  },
  baseURL: ({ relay }, provide) => provide(relay.url),
  async page({ page }, provide) {
    const uncaught: Error[] = []
    page.on('pageerror', (error) => uncaught.push(error))
    await provide(page)
    expect(uncaught).toEqual([])
  },
  app: ({ page, relay }, provide) => provide(driveApp(page, relay)),
})

export { expect }
