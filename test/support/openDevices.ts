import { applyEdit } from '@va/contract/screen/edit/applyEdit'
import { randomUUID } from 'node:crypto'
import { listConflicts } from '../../app/data/backup/conflicts'
import { withChange } from '../../app/data/screens/versions'
import { openLedger } from './openLedger'
import { writtenScreen } from './writtenScreen'

export const statement = `Date,Payee,Amount,Balance
  01/03/2027,TESCO,-10.00,90.00
  02/03/2027,BOOTS,-5.00,85.00
  03/03/2027,ODEON,-7.00,78.00`
export const nothing = { records: 0, threads: 0, saved: 0 }
const off = { status: 'off', ids: [], totals: 0, omitted: 0, events: 0, from: '2027-03-15', to: '2027-03-15' }
const sent = { records: off, calendar: off, history: { questions: 0, screens: 0 }, hasPhoto: false, hasHomeTown: false }

/** A device whose clock is so many days out. Its list is in a thread, and saved too. */
export async function openDevice(daysOut = 0) {
  const device = await openLedger()
  device.moveClock(daysOut)
  const list = async (place) =>
    place === 'saved' ? device.saved.get(await device.saved.idOfTurn('list')) : device.threads.holderOf('list', 'list')
  const ticks = async (place) => ((await list(place)).viewState.c1?.ticked ?? []).map((key) => key.slice(2)).sort()
  return {
    ...device,
    list,
    ticks,
    async change(words, fields) {
      const record = (await device.records.get(words)) ?? (await device.find(words))
      await device.records.save(record.id, { ...record, ...fields })
    },
    async tick(place, ...items) {
      const { id, viewState } = await list(place)
      await device.viewStates.set(id, { ...viewState, c1: { ticked: items.map((item) => `1 ${item}`) } })
    },
    /** By hand, or by a question whose turn then holds the list. */
    async rewrite(place, step, isAsked = false) {
      const [before, id, at] = [await list(place), randomUUID(), device.ports.now().toISOString()]
      const edited = await applyEdit(before.screen, { steps: [{ id: 'c1', ...step }] })
      const after = withChange(before, { screen: edited.screen, lineage: edited.lineage, id, at, note: 'Changed' })
      if (place === 'saved') await device.saved.change(before.id, after)
      else if (!isAsked) await device.threads.saveOutcome({ ...before, ...after })
      else {
        const turn = { ...before, ...after, id, createdAt: at, edit: { of: 'list', note: 'Changed' } }
        await device.threads.add(turn).then(device.threads.saveOutcome)
      }
      await device.viewStates.set((await list(place)).id, after.viewState)
    },
    conflicts: async () =>
      (await listConflicts(device)).map(
        ({ field, options }) => `${field}: ${options.map(({ text }) => text).join(' or ')}`,
      ),
    otherVersions: async () => (await device.saved.page()).filter(({ turnId }) => turnId !== 'list'),
  }
}

const start = await (async () => {
  const first = await openDevice()
  await first.records.save('lunch', {
    kind: 'spending',
    title: 'Lunch',
    amount: 1200,
    currency: 'GBP',
    date: '2027-03-10',
  })
  await first.records.save('bins', { kind: 'plan', title: 'Bins', date: '2027-03-01', time: '07:00', repeat: 'daily' })
  await first.records.save('weight', {
    kind: 'measurement',
    title: 'Weight',
    date: '2027-03-01',
    value: '80',
    unit: 'kg',
  })
  await first.facts.save('diet', 'I am vegetarian')
  const screen = writtenScreen([{ list: ['Hat', 'Map', 'Socks'], as: 'checklist' }])
  await first.threads.add({
    ...{ id: 'list', threadId: 'list', question: 'Packing', state: 'done', createdAt: first.ports.now().toISOString() },
    ...{ screen, sent, reads: {}, results: {}, viewState: {}, changes: [], attachments: [], dropped: 0 },
  })
  await first.saved.save({ turnId: 'list', screen, viewState: {} })
  return first.backup()
})()

/** Devices that began with the same backup, and each imported the same statement. */
export async function openDevices(...daysOut) {
  const devices = await Promise.all(daysOut.map(openDevice))
  for (const device of devices) await device.restore(start).then(() => device.take(statement))
  return devices
}

export const carry = async (from, to) => to.restore(await from.backup())
