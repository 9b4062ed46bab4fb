import { AskRequest } from '@va/contract/ask'
import { toAmount } from '@va/contract/money'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { component, done, openAsking, start } from '../../../test/support/openAsking'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { writtenScreen } from '../../../test/support/writtenScreen'
import { createQuickAnswers } from '../ahead/quickAnswers'
import { deleteRecords } from '../ledger/records'
import { withChange } from '../screens/versions'

const questions = ['What did I spend?', 'My diary, please', 'Anything about shopping?', 'Tell me a joke']
const queries = [
  { spending: { top: 30 } },
  { spending: { sort: 'latest', top: 3 } },
  { spending: { by: 'category' } },
  { spending: { by: 'payee' } },
  { spending: { by: 'month', split: 'payee', of: 'net' } },
  { spending: { by: 'weekday', split: 'category' } },
  { spending: { by: 'payee', of: 'income', vs: 'this-month' } },
  { records: { kind: 'note' } },
  { measurements: { name: 'diary weight' } },
]
const filled = [
  component(1, 'table', { spending: {} }),
  component(2, 'list', { records: { kind: 'note' } }),
  component(3, 'agenda', { calendar: { from: '2027-03-01', to: '2027-04-30' } }),
  component(4, 'tracker', { measurements: { name: 'Diary weight' } }),
]

const step = <Name extends string, Fields>(name: Name, fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> }) =>
  fc.record(fields).map((values) => ({ ...values, name }))

const mostly = fc.constantFrom(true, true, true, false)
const change = fc.oneof(
  step('switch', {
    which: fc.constantFrom('shareRecords', 'shareCalendar', 'shareAboutMe', 'shareFiles'),
    isOn: fc.boolean(),
  }),
  step('connect', { isOn: mostly }),
  step('save', { n: fc.nat(49) }),
  step('delete', { n: fc.oneof({ arbitrary: fc.nat(49), weight: 9 }, fc.constant('all' as const)) }),
  step('screen', { n: fc.nat(2), does: fc.constantFrom('save', 'edit', 'delete') }),
  step('fact', { n: fc.nat(2), isKept: mostly }),
  step('wait', { days: fc.integer({ min: 1, max: 3 }) }),
)
const ask = step('ask', {
  question: fc.constantFrom(...questions, 'the last button'),
  isFollowUp: mostly,
  hasFile: fc.constantFrom(false, false, false, true),
  during: fc.array(fc.oneof({ arbitrary: step('read', { query: fc.constantFrom(...queries) }), weight: 4 }, change), {
    maxLength: 3,
  }),
  /** How many of the markers that it saw the model repeats. */
  repeats: fc.constantFrom(0, 2, 9, 99),
})
/** The start of a payee's, category's or note's marker, which the device finishes in the answer that is tapped. */
const tap = step('tap', { typed: fc.constantFrom('markr', 'markc', 'diary notes'), row: fc.nat(2), isFollowUp: mostly })

type Change = typeof change extends fc.Arbitrary<infer Value> ? Value : never

/** Each record, event, fact, file and saved screen holds a word of its own, and an edit replaces it. A `c` is a category with one record. */
const markersIn = (sent: unknown) => [...new Set(JSON.stringify(sent).match(/mark[arcest]\d+v\d+/g))]

async function openWorld() {
  const app = await openAsking({ shareRecords: true, shareCalendar: true, shareAboutMe: true, shareFiles: true })
  const { records, consent, settings, saved } = app.stores
  const versions = new Map<number, number>()
  const screens = new Map<number, { id: string; version: number }>()
  const facts = new Map<number, number>()
  let edits = 0
  let today = 15

  async function apply(change: Change) {
    if (change.name === 'switch') return consent.choose({ [change.which]: change.isOn })
    if (change.name === 'connect') return settings.update({ calendarConnected: change.isOn })
    if (change.name === 'wait') return (app.device.now = new Date(2027, 2, (today += change.days), 10))
    if (change.name === 'screen') return changeScreen(change)
    if (change.name === 'fact') return changeFact(change)
    const { n } = change
    if (n === 'all')
      return saved
        .deleteAll((db) => deleteRecords(db, 'all'))
        .then(() => [versions, screens, facts].forEach((all) => all.clear()))
    if (change.name === 'delete') return records.remove(`r${n}`).then(() => versions.delete(n))
    versions.set(n, ++edits)
    const own = { title: `markr${n}v${edits}`, date: '2027-03-10' }
    const category = n % 5 ? 'Shopping' : `markc${n}v${edits}`
    const money = { amount: toAmount(9000 - n), currency: 'EUR', category }
    return records.save(
      `r${n}`,
      n % 3
        ? { kind: n % 4 ? 'spending' : n % 8 ? 'refund' : 'income', ...own, ...money }
        : n % 2
          ? { kind: 'note', ...own, body: 'diary' }
          : { kind: 'measurement', ...own, title: 'Diary weight', value: '78.9', unit: own.title },
    )
  }

  async function changeScreen({ n, does }) {
    const id = screens.get(n)?.id
    if (does === 'delete') return id && saved.remove(id).then(() => screens.delete(n))
    const version = ++edits
    const screen = writtenScreen([{ list: [`marks${n}v${version}`] }, { list: 'notes' }], 'Shopping')
    // A tick on a filled value names a record that is never allowed.
    const kept = { screen, results: {}, viewState: { c2: { ticked: ['1 markr0v0'] } } }
    if (does === 'save' || !id) return screens.set(n, { id: await saved.save({ ...kept, turnId: `t${n}` }), version })
    screens.set(n, { id, version })
    return saved.change(
      id,
      withChange({ ...kept, changes: [] }, { id: `v${version}`, at: '', note: '', lineage: [], screen }),
    )
  }

  async function changeFact({ n, isKept }) {
    if (!isKept) return app.stores.facts.remove(`f${n}`).then(() => facts.delete(n))
    facts.set(n, ++edits)
    return app.stores.facts.save(`f${n}`, `marka${n}v${edits}`)
  }

  function isAllowed(marker: string) {
    const [n = 0, version] = marker.match(/\d+/g)!.map(Number)
    const { shareRecords, shareCalendar } = consent.getState()
    if (marker.startsWith('marka')) return consent.getState().shareAboutMe && facts.get(n) === version
    if (marker.startsWith('markt')) return consent.getState().shareFiles
    if (marker.startsWith('marks')) return shareRecords && screens.get(n)?.version === version
    if (!marker.startsWith('marke')) return shareRecords && versions.get(n) === version
    return shareCalendar && settings.getState().calendarConnected && n >= today && n <= today + 7
  }

  await apply({ name: 'connect', isOn: true })
  for (const n of [0, 1]) await changeScreen({ n, does: 'save' })
  for (const n of [0, 1]) await changeFact({ n, isKept: true })
  for (let n = 0; n < 45; n++) {
    await apply({ name: 'save', n })
    const start = new Date(2027, 2, n, 12)
    app.device.events.push({ title: `marke${n}v0`, start, end: start, allDay: false })
  }
  return { app, apply, isAllowed, facts }
}

test('no sequence of sharing, asking, editing, deleting and withdrawing sends what is not allowed or not counted', async () => {
  const met = {
    fullTurns: 0,
    quotations: 0,
    refusedButtons: 0,
    cancelled: 0,
    savedScreens: 0,
    facts: 0,
    earlierFiles: 0,
    tappedAndSent: 0,
    tappedAndWithheld: 0,
  }
  const steps = fc.array(fc.oneof(ask, ask, change, change, tap), { minLength: 8, maxLength: 24 })

  const property = fc.asyncProperty(steps, async (steps) => {
    const { app, apply, isAllowed, facts } = await openWorld()
    let last: { threadId: string; reads: object; text: string } | undefined
    const quick = createQuickAnswers(app)
    for (const step of steps) {
      if (step.name === 'tap') {
        const answers = await quick.find(step.typed)
        const { opens } = answers[step.row % answers.length] ?? {}
        if (!opens || 'savedId' in opens) continue
        const calls = app.calls.length
        const { threadId, reads, screen } = await quick.open(
          opens,
          step.typed,
          step.isFollowUp ? last?.threadId : undefined,
        )
        expect(app.calls).toHaveLength(calls)
        last = { threadId, reads, text: `About ${markersIn(screen).join(', ')}.` }
        continue
      }
      if (step.name !== 'ask') {
        await apply(step)
        continue
      }
      const button = step.question === 'the last button' ? last : undefined
      const attachments = step.hasFile ? [await app.attach('Note', 'markt1v1')] : []
      const more = { attachments, threadId: step.isFollowUp ? last?.threadId : undefined, buttonReads: button?.reads }
      const turn = await app.begin(button?.text ?? step.question, more).catch(({ message }) => {
        if (step.hasFile && !isAllowed('markt1v1')) return void expect(message).toBe('Not sent: files_not_allowed')
        expect([message, button]).toEqual(['Not sent: withheld', last])
        met.refusedButtons++
      })
      if (!turn) continue

      const left: unknown[] = []
      function inspect(sent: unknown) {
        left.push(sent)
        expect(markersIn(sent).filter((marker) => !isAllowed(marker))).toEqual([])
      }
      inspect(AskRequest.assert(turn.body) && turn.body)
      const { status, facts: told = [] } = turn.body.aboutMe!
      const isOn = app.stores.consent.getState().shareAboutMe
      expect([status, told.length]).toEqual(isOn ? [facts.size ? 'included' : 'empty', facts.size] : ['off', 0])
      inspect(turn.body.attachments?.map(({ base64 }) => atob(base64)) ?? [])
      for (const each of step.during) {
        if (each.name === 'read')
          inspect((await Promise.race([turn.read(each.query), turn.stored().then(() => {})])) ?? {})
        else if (each.name !== 'wait') await apply(each)
        // The relay holds what left, and would send it to the model again with the next round of tools.
        if (!markersIn(left).every(isAllowed)) expect((await turn.stored()).state).toBe('cancelled')
      }

      const text = `About ${markersIn(left).slice(0, step.repeats).join(', ')}.`
      turn.emit(start, component(0, 'text', { text }), ...filled, done)
      const { threadId, reads, sent, state } = await turn.stored()
      const counted = [...sent.records.ids, ...(sent.records.partIds ?? [])]
      const records = markersIn(left).flatMap((marker) => /mark[rc](\d+)/.exec(marker)?.[1] ?? [])
      expect(counted).toEqual(expect.arrayContaining(records.map((n) => `r${n}`)))
      expect(counted.length).toBeLessThanOrEqual(20)
      const totals = JSON.stringify(left).match(/"count":/g)?.length ?? 0
      expect(sent.records.totals).toBe(totals)
      expect(markersIn(left).filter((marker) => marker.startsWith('marke'))).toHaveLength(sent.calendar.events)

      expect(sent.savedIds?.length).toBe(turn.body.savedScreens?.length)

      expect(sent.aboutMe?.versions).toHaveLength(told.length)

      met.facts += told.length
      expect(sent.files?.names ?? []).toEqual(turn.body.attachments?.map(({ name }) => name) ?? [])
      met.earlierFiles += Number(!step.hasFile && turn.body.attachments !== undefined)
      met.savedScreens += sent.savedIds?.length ?? 0
      if (state === 'done') last = { threadId, reads, text }
      met.cancelled += Number(state === 'cancelled')
      met.fullTurns += Number(counted.length === 20)
      for (const { question, screen, outcome } of turn.body.history ?? []) {
        met.tappedAndSent += Number(/^mark.$/.test(question) && markersIn(screen ?? {}).length > 0)
        met.tappedAndWithheld += Number(/^mark.$/.test(question) && outcome === 'withheld')
      }
      met.quotations += Number(markersIn(turn.body.history).length > 0)
    }
    app.stop()
  })

  await fc.assert(property, propertyRuns(40))
  expect(Object.values(met)).not.toContain(0)
}, 180_000)
