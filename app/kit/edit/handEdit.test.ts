import { asWritten } from '@va/contract/screen/shorthand'
import { expect, test } from 'vitest'
import { writtenScreen } from '../../../test/support/writtenScreen'
import { applySheet, readTime, sheetOf } from './handEdit'

async function byHand(written, change) {
  const screen = writtenScreen([written])
  const sheet = JSON.parse(JSON.stringify(sheetOf(screen)))
  change(...sheet.sections.map(({ rows }) => rows))
  const edited = await applySheet(screen, sheet)
  if (edited.problem !== undefined) return edited.problem
  const [component] = edited.screen.components
  return { ...asWritten(component!), marked: component!.marked }
}

test.each([
  ['', 'all-day'],
  ['9', '09:00'],
  ['0930 – 11.15', '09:30-11:15'],
  ['2-4 pm', '14:00-16:00'],
  ['9 to 5pm', '09:00-17:00'],
  ['11-1', '11:00-13:00'],
  ['22:00-1:00', '22:00-01:00'],
  ['12 am', '00:00'],
  ['19h30', '19:30'],
  ['25:00', undefined],
  ['9:75', undefined],
  ['after lunch', undefined],
])('the time %j is %j', (typed, time) => {
  expect(readTime(typed)).toBe(time)
})

test("what the user leaves alone keeps its markup and icon, and the user's own signs stay as typed", async () => {
  const list = { list: [['**Sleep**', 'Early.', 'moon'], 'Walk'] }
  const typing = (words) => byHand(list, (rows) => rows.push({ key: 'new', cells: [words, ''] }))
  expect(await typing(' Read ')).toEqual({ list: [...list.list, 'Read'], marked: true })
  expect(await typing('*my* stars')).toEqual({ list: [['Sleep', 'Early.', 'moon'], 'Walk', '*my* stars'] })
})

test("an agenda's line is retimed and moved to another day with its place", async () => {
  const lunch = { start: '2027-03-19T12:00:00', end: '2027-03-19T13:00:00', title: 'Lunch', location: 'Monti' }
  const edited = await byHand({ agenda: [lunch, '2027-03-20', 'all-day Ostia'] }, (friday, saturday) =>
    saturday.push({ ...friday.pop(), cells: ['1-2pm', 'Lunch'] }),
  )
  const moved = { ...lunch, start: '2027-03-20T13:00:00', end: '2027-03-20T14:00:00' }
  expect(edited).toEqual({ agenda: ['2027-03-20', 'all-day Ostia', moved] })
})

test("a draft's subject and text change, and its label stays", async () => {
  const edited = await byHand({ draft: [['Firm', 'Dear [name]', 'Short']], subject: 'Boiler' }, ([subject], [text]) => {
    subject.cells[0] = 'No heating'
    text.cells[1] = 'Dear Sam,\n\nIt costs $5 or $6.'
  })
  expect(edited).toEqual({ draft: [['Firm', 'Dear Sam,\n\nIt costs $5 or $6.', 'Short']], subject: 'No heating' })
})

test('filled values are not offered, and the last item of a screen stays', async () => {
  expect(sheetOf(writtenScreen([{ list: 'plans' }, { agenda: 'calendar' }])).sections).toEqual([])
  expect(await byHand({ list: ['Only'] }, ([row]) => (row.isRemoved = true))).toMatch(/from 1 to/)
})

test.each([
  ['Dear [name],\n\nPay by **3 May**, *please*.', '[name]', 'Sam', 'Dear Sam,\n\nPay by **3 May**, *please*.'],
  ['Pay by **3 May**.', 'May', 'June', 'Pay by **3 June**.'],
  ['Pay by **3 May**.', '3', '3 or 4', 'Pay by **3 or 4 May**.'],
  ['Pay by **3 May**.', '.', ' at noon.', 'Pay by **3 May** at noon.'],
  ['May I pay in **May**?', 'pay', 'come', 'May I come in **May**?'],
  ['Bring:\n- **Keys**\n- Cash', 'Cash', 'Card', 'Bring:\n• **Keys**\n• Card'],
  ['Pay **now** please.', 'now ', '', 'Pay please.'],
  ['Pay **now** please.', 'please', '*please*', 'Pay now *please*.'],
])('in the draft %j, typing over %j with %j gives %j', async (text, from, to, stored) => {
  const edited = await byHand({ draft: [text] }, ([row]) => (row.cells[1] = row.cells[1].replace(from, to)))
  expect(edited).toEqual({ draft: [stored], marked: stored.includes('**') || undefined })
})
