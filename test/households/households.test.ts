import { expect, test } from 'vitest'
import { runQuery } from '../../app/data/query/runQuery'
import { openLedger } from '../support/openLedger'
import * as fifth from './fifth'
import * as first from './first'
import * as fourth from './fourth'
import { lastDay, liveThrough } from './household'
import * as oneSided from './oneSided'
import * as second from './second'
import * as third from './third'

const sum = (amounts: number[]) => amounts.reduce((a, b) => a + b, 0)
const isInItsCategory = ({ label, record }) => record?.category === label

// The households are model-written, after the layouts and wording of real banks' exports.
test.each(Object.entries({ ...first, ...second, ...third, ...fourth, ...fifth, ...oneSided }))(
  'a household in %s, with every answer left as preselected',
  async (country, household) => {
    const { take, all, ports, database } = await openLedger()
    ports.region = () => household
    const lists = liveThrough(household, 2027)
    for (const [i, [write]] of household.accounts.entries()) await take(write(lists[i]))

    const records = await all()
    const stored = new Map(records.map((record) => [`${record.date} ${record.amount}`, record]))
    const rows = lists.flat().map((row) => ({ ...row, record: stored.get(`${row.date} ${Math.abs(row.amount)}`) }))
    const spent = rows.filter(({ label }) => label !== 'income' && label !== 'transfer')
    const truth = -sum(spent.map(({ amount }) => amount))
    const right = -sum(spent.filter(isInItsCategory).map(({ amount }) => amount))
    const ask = async (more = {}) =>
      (await database.read((db) => runQuery(db, { source: 'spending', ...more }, lastDay))).totals
    const totals = await ask()
    const found = (await ask({ recurring: true })).flatMap(({ recurring }) =>
      recurring.payments.map(({ payee }) => payee),
    )
    const subscriptions = rows
      .filter(({ label, date }) => label === 'Subscriptions' && date >= '2026-12')
      .map(({ record }) => record?.payee)
    expect(records).toHaveLength(rows.length)
    expect(totals.map(({ currency }) => currency)).toEqual([household.currency])
    expect(Math.abs(totals[0].amount / truth - 1)).toBeLessThan(0.005)
    // Nothing in the Italian rows says that their cooperative, an eighth of all spending, is a nursery.
    expect(right / truth).toBeGreaterThan(country === 'italy' ? 0.8 : 0.85)
    expect(found).toEqual(expect.arrayContaining(subscriptions))
  },
)
