import type { Locator } from '@playwright/test'
import { componentTypes, definitionOf } from '@va/contract/kit'
import { readFileSync } from 'node:fs'
import { sampleForecast } from '../../dev/relay/sampleForecast'
import { chooseFile } from './support/chooseFile'
import { expect, test } from './support/test'
import { wanderer } from './support/wanderer'

const seed = process.env.WANDER_SEED ?? '1'
const stepsPerScreen = Number(process.env.WANDER_STEPS ?? 6)

const navigation = readFileSync(new URL('../../app/shell/navigation.tsx', import.meta.url), 'utf8')
const screens = [...navigation.matchAll(/\.Screen\s+name="(?!Tabs)(\w+)"/g)].map(([, name]) => name)

const statement = (month: string) => `Date,Description,Amount,Currency,Status
${month}-01,ACME LTD SALARY,2400.00,GBP,Cleared
${month}-02,TESCO STORES 2041,-45.10,GBP,Cleared
${month}-03,VARNISHA,-5.00,GBP,Cleared
${month}-04,STARBUCKS LISBOA,-4.20,EUR,Cleared
${month}-08,TESCO STORES 2041 REFUND,12.00,GBP,Cleared
${month}-09,SUMUP *ZEDWICK 4411 LONDON,-10.00,GBP,Pending`

const proposals = [
  { button: 'Plan it', save: 'plan', title: 'Vitamins', date: '2027-03-15', time: '18:00', repeat: 'daily' },
  { button: 'Set it', save: 'budget', category: 'Groceries', amount: '40', currency: 'GBP' },
  { button: 'Log it', save: 'measurement', title: 'Weight', value: 80.4, unit: 'kg', date: '2027-03-01' },
]
const fromRecords = [
  { chart: 'bar', spending: 'all', by: 'category' },
  { list: 'plans', when: 'today' },
  { tracker: 'Weight', when: 'last-3-months' },
  { list: ['Passport', 'Charger'], as: 'checklist' },
]
const wholeKit = componentTypes.map((type) => ({ type, props: definitionOf(type).example }))

/** These take away what the later screens need, so they wait for the last. */
const drastic = /^(Sign out|Delete (account|all local|conversations)|Questions and conversation|Select all)/

test.use({ relayOptions: { forecast: sampleForecast('2027-03-15'), limits: { asksPerMinute: 1000 } } })

test('no screen crashes under someone who presses and types at random', async ({ page, app, model, relay }) => {
  test.setTimeout(240_000 + stepsPerScreen * 20_000)
  const { steps, wander } = await wanderer(page, seed, relay.url)
  const reached: string[] = []
  const titled = (name: string | RegExp) => page.getByRole('heading', { name, level: 1, exact: true })
  const press = async (...names: (string | RegExp)[]) => {
    for (const name of names) await app.button(name).first().click()
  }
  async function explore(screen: string, sign: Locator, { times = 1, spared = drastic } = {}) {
    await expect(sign.first(), `${screen} opens`).toBeVisible()
    reached.push(screen)
    await wander(screen, stepsPerScreen * times, spared)
  }
  async function answer(title: string, ui: object[]) {
    model.script({ reply: { title, ui } }, { reply: { title: 'More', ui: [...fromRecords, ...proposals] } })
    await app.ask(`Show ${title}`)
    await app.button('Save screen').waitFor()
  }

  try {
    await page.clock.setSystemTime('2027-03-15T12:00:00Z')
    await page.goto('/')
    await explore('SignIn', app.field('Email'))
    await app.start('Saved records')
    await app.goTo('Records')
    await chooseFile(app.button('Import CSV'), 'march.csv', statement('2027-03'))
    await press(/^Import \d/, 'Dismiss')
    await app.goTo('Home')
    await answer('my day', [...proposals, ...fromRecords])
    await press(...proposals.map(({ button }) => button), 'Save screen', 'Pin to Home', /, show records$/)
    await explore('RecordsBehind', page.getByRole('group', { name: 'Total', exact: true }))

    // A wander may delete what it finds, so each of these screens gets an answer of its own.
    await page.goto('/')
    await answer('my month', fromRecords)
    await press('Pin to Home')
    await app.button('Unpin from Home').waitFor()
    await app.goTo('Home')
    await press(/^my month, /)
    await explore('Pinned', titled('Pinned'))

    await page.goto('/')
    await answer('a copy', [...fromRecords, ...wholeKit])
    await press('Save screen')
    await app.goTo('Saved')
    await press(/^a copy, /)
    await explore('SavedScreen', titled(/^Saved \d/), { times: 2 })

    await page.goto('/')
    await answer('the kit', wholeKit)
    for (const type of componentTypes) await expect(page.getByTestId(`kit-${type}`).first()).toBeAttached()
    await explore('Answer', titled('Answer'), { times: 5, spared: new RegExp(`${drastic.source}|^Go back`) })

    await page.goto('/records')
    await chooseFile(app.button('Import CSV'), 'february.csv', statement('2027-02'))
    await explore('Import', page.getByRole('group', { name: 'Summary' }))

    // From here on, whatever asks for a photo, a backup or a file gets a statement.
    const file = { name: 'january.csv', mimeType: 'text/csv', buffer: Buffer.from(statement('2027-01')) }
    page.on('filechooser', (chooser) => void Promise.allSettled([chooser.setFiles(file)]))
    for (const [screen, address, title] of [
      ['Home', '/', /^(Today|Ask)$/],
      ['Saved', '/saved', 'Saved'],
      ['Review', '/review', 'Review'],
      ['Rules', '/rules', 'Accounts and rules'],
      ['Budgets', '/budgets', 'Budgets'],
      ['RecordEditor', '/record', /^New /],
      ['Records', '/records', 'Records'],
      ['EarlierImports', '/earlier-imports', 'Earlier imports'],
      ['AboutMe', '/about-me', 'About me'],
      ['Credits', '/credits', 'Credits'],
      ['Consent', '/consent', 'Choose what to share'],
      ['Settings', '/settings', 'Settings'],
    ] as const) {
      await page.goto(address)
      await explore(screen, titled(title), screen === 'Settings' ? { spared: null } : {})
    }
    expect(reached.sort()).toEqual(screens.sort())
  } finally {
    console.log(
      `WANDER_SEED=${seed} WANDER_STEPS=${stepsPerScreen}${steps.map((step) => step.slice(0, 70)).join(' › ')}`,
    )
  }
})
