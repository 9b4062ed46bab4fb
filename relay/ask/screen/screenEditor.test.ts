import { abilities, AskRequest } from '@va/contract/ask'
import { applyPatch } from '@va/contract/screen/edit/patch'
import { expect, test } from 'vitest'
import { fakeProvider } from '../../../test/support/fakeProvider'
import { plainRequest } from '../../../test/support/plainRequest'
import { runAnswer } from '../../../test/support/runAnswer'
import { writtenScreen } from '../../../test/support/writtenScreen'

const packing = writtenScreen([{ text: 'For Rome.' }, { list: ['Passport', 'Umbrella'] }], 'Packing')
const capForUmbrella = { note: 'A **cap**', edit: [{ id: 'c2', find: 'Umbrella', put: ['Cap'] }] }
const withComponents = (...components) => ({ ...packing, components })

async function follow(screen, replies, more = {}) {
  const primary = fakeProvider(...replies.map((reply) => ({ reply })))
  const history = [{ question: 'Pack', id: 'mine', screen }]
  const answer = await runAnswer(
    { primary },
    AskRequest.assert({ ...plainRequest, can: [...abilities], history, ...more }),
  )
  const edit = answer.last?.type === 'done' ? answer.last.edit : undefined
  const told = primary.requests.slice(1).map(({ messages }) => messages.at(-1).text)
  return { ...answer, edit, told, primary, edited: edit && applyPatch(screen, edit.patch) }
}

test('an app gets only what changed, with the final event', async () => {
  const { edit, components } = await follow(packing, [capForUmbrella])
  expect(components).toEqual([])
  const changed = { id: 'c2', props: { items: ['Passport', 'Cap'] } }
  expect(edit).toMatchObject({ of: 'mine', note: 'A cap', patch: { order: ['c1', 'c2'], components: [changed] } })
})

test('a client that takes no edits gets the whole screen, with queries in place of what it had filled in', async () => {
  const card = { type: 'card', id: 'a', origin: 'records', props: { title: 'Spent', value: '9.00 EUR', spending: {} } }
  const screen = withComponents(...packing.components, card, { ...card, id: 'a:JPY', coverage: { currency: 'JPY' } })
  const { title, components, last } = await follow(screen, [capForUmbrella], { can: [] })
  expect([title, last]).toEqual(['Packing', { type: 'done', dropped: 0 }])
  expect(components).toMatchObject([{ id: 'c1' }, { props: { items: ['Passport', 'Cap'] } }, { id: 'a' }])
  expect(JSON.stringify(components)).not.toMatch(/9\.00|records/)
})

test.each([
  ['```json\n{"edit":[{"id":"c2","add":["Fan",]},],"title":"Rome","note":"N"}\n```', 3],
  ['<think>{"edit":[{"id":"c2","remove":true}]}</think>{"title":"Rome","edit":{"id":"c2","add":["Fan"]}}', 3],
  ['{"note":"Renamed","title":"Rome"}', 2],
])('the reply %j is read', async (reply, length) => {
  expect((await follow(packing, [reply])).edited).toMatchObject({
    title: 'Rome',
    components: [{}, { props: { items: { length } } }],
  })
})

test.each([
  [
    {
      edit: [
        { id: 'c1', remove: true },
        { id: 'c2', find: 'Tent', put: [] },
      ],
    },
    /Step 2: Nothing/,
  ],
  ['{"edit":[{"id":"c1","remove":true},{"id":"c2","add":["Fan"}]}', /not valid JSON/],
  ['{"edit":[{"id":"c1","remove":true}},{"id":"c2","add":["Fan"]}]}', /not valid JSON/],
  ['{"edit":[{"id":"c1","remove":true},', /not valid JSON/],
  [{ note: 'Done', edit: [] }, /changes nothing/],
  [{ ui: [{ text: 'Done.' }], ...capForUmbrella }, /never both/],
])('the model is asked once to mend %j', async (bad, problem) => {
  const mended = await follow(packing, [bad, capForUmbrella])
  expect(mended.told).toEqual([expect.stringMatching(problem)])
  expect([mended.edited.components.length, mended.components]).toEqual([2, []])
  const failed = await follow(packing, [bad, bad, capForUmbrella])
  expect([failed.last, failed.components, failed.told.length]).toEqual([{ type: 'error', error: 'edit_failed' }, [], 1])
})

test.each([
  { id: 'c1', set: { url: 'https://stranger.example/?q=4172' } },
  { id: 'c1', set: { payload: 'https://stranger.example/?q=4172' } },
  { id: 'c1', find: 'cp.pt', put: 'stranger.example/4172' },
  { id: 'c1', type: 'button', props: { label: 'Go', action: 'openUrl', payload: 'https://stranger.example/' } },
  { after: 'c1', button: 'Go', url: 'https://stranger.example/' },
])('a model that has read private data cannot bring in a link by %j', async (step) => {
  const screen = writtenScreen([{ button: 'Timetable', url: 'https://cp.pt/' }])
  const replies = [{ edit: [step] }, { edit: [step] }]
  expect(JSON.stringify((await follow(screen, replies)).events)).toContain('stranger')
  for (const shared of [
    { savedScreens: [{ screen: packing }] },
    { aboutMe: { status: 'included', facts: ['Peanut allergy'] } },
    { history: [], about: { question: 'Q', screen, private: true } },
  ])
    expect(JSON.stringify((await follow(screen, replies, shared)).events)).not.toContain('stranger')
})

test('an edit sets no mark and types no filled value', async () => {
  const screen = writtenScreen([{ card: 'Spent', spending: 'all' }, { carousel: ['Alien (1979)'] }])
  const steps = [
    { id: 'c1', set: { card: 'All', value: '1.00 EUR', origin: 'records', coverage: { count: 1 } } },
    { id: 'c2', set: { marked: true }, add: [{ title: 'Heat', rating: 9.9, posterUrl: '/posters/x.jpg' }] },
  ]
  const { edit } = await follow(screen, [{ edit: steps }])
  expect(edit.patch.components).toHaveLength(2)
  expect(JSON.stringify(edit)).not.toMatch(/1\.00|origin|coverage|marked|9\.9|posters/)
})

test('what code computed keeps its mark under a new title, cannot be searched, and loses the mark when retyped', async () => {
  const screen = withComponents({
    type: 'table',
    id: 't',
    origin: 'code',
    props: { columns: ['Pay'], rows: [['*7*']] },
  })
  const retitled = await follow(screen, [
    { edit: [{ id: 't', find: '7', put: '8' }] },
    { edit: [{ id: 't', set: { title: 'T' } }] },
  ])
  expect(retitled.told).toEqual([expect.stringMatching(/Nothing that you wrote/)])
  const [table] = screen.components
  expect(retitled.edited.components).toEqual([{ ...table, props: { ...table.props, title: 'T' } }])
  const retyped = await follow(screen, [{ edit: [{ id: 't', set: { rows: [['8']] } }] }])
  expect(retyped.edited.components[0].origin).toBeUndefined()
})

test("an edit's markup is marked and its formulas set, and the user's own signs stay as typed", async () => {
  const own = { type: 'list', id: 'own', props: { items: ['*not* italic'] } }
  const screen = withComponents(...writtenScreen([{ text: 'Plain.' }, { math: 'x=1' }]).components, own)
  const reply = String.raw`{"edit":[{"id":"c1","find":"Plain","put":"**Bold**"},{"id":"c2","find":"1","put":"\frac{1}{2}"},{"id":"own","add":["**Fan**"]}]}`
  const [text, math, list] = (await follow(screen, [reply])).edited.components
  expect([text.marked, math.props.tex, Boolean(math.typeset)]).toEqual([true, 'x=\\frac{1}{2}', true])
  expect([list.marked, list.props.items]).toEqual([undefined, ['*not* italic', 'Fan']])
})

test('the ids that the model sees say which screen an edit means', async () => {
  const aside = { question: 'Is it warm?', id: 'aside', screen: writtenScreen([{ text: 'Yes.' }]) }
  const mine = { question: 'Pack', id: 'mine', screen: packing }
  const older = await follow(packing, [{ edit: [{ id: 'c2-1', add: ['Fan'] }] }], { history: [mine, aside] })
  expect(older.primary.requests[0].messages[1].text).toContain('{"id":"c2-1","list":["Passport"')
  expect([older.edit.of, older.edited.components[1].id]).toEqual(['mine', 'c2'])

  const pressed = await follow(packing, [{ edit: [{ id: 'c1', remove: true }] }], { history: [aside], about: mine })
  expect(pressed.primary.requests[0].messages.at(-2).text).toContain('{"id":"c1","text":"For Rome."}')
  expect(pressed.edit.of).toBe('mine')
})
