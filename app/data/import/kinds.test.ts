import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'

const household = (name: string) =>
  readFileSync(new URL(`../../../test/fixtures/household/${name}.csv`, import.meta.url))
const plain = (...rows: string[]) => ['Date,Description,Amount', ...rows].join('\n')
const categorised = (...rows: string[]) => ['Posted,Merchant,Category,Debit,Credit', ...rows].join('\n')

test('a household’s year is right with no set-up, in any order', async () => {
  const ledgers = []
  for (const files of [
    ['current-account', 'credit-card', 'current-account-overlap'],
    ['current-account-overlap', 'credit-card', 'current-account'],
  ]) {
    const device = await openLedger()
    for (const name of files) await device.take(household(name))
    const spent = async (matches = (_) => true) =>
      (await device.all())
        .filter((record) => record.date.startsWith('2026') && matches(record))
        .reduce((sum, { kind, amount }) => sum + ({ spending: amount, refund: -amount }[kind] ?? 0), 0)
    expect(await spent()).toBe(31_406_81)
    expect(await spent(({ payee }) => payee === 'ASOS')).toBe(666_43)
    expect(await spent(({ category }) => category === 'Coffee')).toBe(680_90)
    await device.records.edit([(await device.find('FLATMATE')).id], { kind: 'refund' })
    expect(await device.sql.query("SELECT sum(amount) FROM spending_totals WHERE month LIKE '2026%'")).toEqual([
      [31_200_81],
    ])
    expect((await device.ledger.accounts()).map(({ name }) => name)).toEqual(['Bank account', 'Credit card'])
    expect(await device.records.list({ kind: 'spending', search: 'sumup 4411' }, { limit: 1 })).toMatchObject([
      { title: 'Blue Door Cafe' },
    ])
    ledgers.push(await device.lines())
  }
  expect(ledgers[1]).toEqual(ledgers[0])
})

const files = {
  'a card’s month with more credits than purchases': [
    plain('12/13/2026,NETFLIX.COM,15.49', '12/14/2026,ZAPPOS.COM,-89.00', '12/20/2026,DIRECTPAY FULL BALANCE,-640.00'),
    { out: 1549, in: 72_900, spending: 1549, refund: 8900, transfer: 64_000 },
  ],
  'unsigned amounts paid by debit and credit card': [
    'Date,Description,Type,Amount\n14/12/2026,Tesco,Debit card,9.00\n15/12/2026,Zorblax,Credit card,4.00',
    { out: 1300, spending: 1300 },
  ],
  'a wallet’s neutral and closed rows': [
    `交易时间,交易对方,收/支,金额,交易状态
    2026-12-14 09:00:00,瑞幸咖啡,支出,18.00,交易成功
    2026-12-15 09:00:00,张三,收入,200.00,交易成功
    2026-12-16 09:00:00,余额宝,不计收支,500.00,交易成功
    2026-12-17 09:00:00,淘宝,支出,99.00,交易关闭`,
    { out: 1800, in: 20_000, spending: 1800, income: 20_000, transfer: 50_000 },
  ],
}

test.for(Object.entries(files))('the preview sums %s', async ([, [text, sums]]) => {
  const [totals] = (await (await openLedger()).preview(text)).totals.values()
  expect(Object.fromEntries(Object.entries(totals).map(([part, { amount }]) => [part, amount]))).toEqual(sums)
})

test.for([
  ['FPO J DOE', 'FPI J DOE', '250.00', 16, 'transfer transfer'],
  ['Max Mustermann', 'MAX MUSTERMANN', '250.00', 14, 'transfer transfer'],
  ['DD ZORBLAX LTD', 'PAYMENT RECEIVED - THANK YOU', '372.71', 15, 'transfer transfer'],
  ['FPO J DOE', 'FPI J DOE', '250.00', 19, 'spending income'],
  ['ZORBLAX LTD', 'A N OTHER', '250.00', 14, 'spending income'],
  ['THE TRANSFER CAFE', 'FPI A N OTHER', '25.00', 14, 'spending income'],
  ['TESCO STORES', 'ASOS.COM REFUND', '54.21', 14, 'spending refund'],
  ['CURRYS 2041', 'PAYMENT RECEIVED - THANK YOU', '372.71', 14, 'spending transfer'],
  ['FPO J DOE RENT', 'BGC ACME SALARY', '900.00', 14, 'spending income'],
])('%s out and %s in, of %s on the 14th and the %dth: %s', async ([paid, received, amount, day, kinds]) => {
  const two = [
    plain(`14/12/2026,${paid},-${amount}`),
    `Day,Details,Paid out,Paid in\n${day}/12/2026,${received},,${amount}\n28/12/2026,LIDL,1.00,`,
  ]
  for (const [first, second] of [two, [...two].reverse()]) {
    const device = await openLedger()
    await device.take(first)
    const alone = await device.lines()
    const imported = await device.take(second)
    expect(
      `${(await device.find(paid)).kind} ${(await device.all()).find(({ direction }) => direction === 'in').kind}`,
    ).toBe(kinds)
    await imported.undo()
    expect(await device.lines()).toEqual(alone)
  }
})

test('a typed record merges with its closest bank row, the rest are offered, and Undo gives them back', async () => {
  const device = await openLedger()
  await device.log('Nandos with Sam', 2345, '2026-12-14', { category: 'Treats' })
  await device.log('Plasters', 400, '2026-12-14')
  await device.log('Stamps', 100, '2026-12-14')
  const typed = await device.lines()
  const statement = plain(
    "15/12/2026,NANDO'S 2041,-23.45",
    "18/12/2026,NANDO'S 2041,-23.45",
    '14/12/2026,BOOTS,-4.00',
    '14/12/2026,LIDL,-1.00',
  )
  const imported = await device.take(statement)
  expect(await device.lines()).toContain('12-15 spending 23.45 Nandos with Sam (Treats)')
  expect(await device.all()).toHaveLength(6)

  const offers = await device.ledger.mergeOffers()
  const offerOf = (title: string) => offers.find((offer) => offer.typed.title === title)
  await device.ledger.merge(offerOf('Plasters'))
  await device.ledger.keepBoth(offerOf('Stamps'))
  expect(await device.lines()).toContain('12-14 spending 4.00 Plasters (Health)')
  expect(await device.ledger.mergeOffers()).toEqual([])
  expect((await device.preview(statement)).records).toEqual([])
  await imported.undo()
  expect(await device.lines()).toEqual(typed)
  expect(await device.ledger.accounts()).toEqual([])
})

test('an edit outlives the clearing of its row and the undoing of that, and Undo counts the edits that it would lose', async () => {
  const device = await openLedger()
  const statement = (row: string) => `Date,Description,Amount,Status\n13/12/2026,TESCO,-9.00,Cleared\n${row}`
  const first = await device.take(statement('14/12/2026,ZORBLAX,-40.00,Pending'))
  await device.ledger.applyRules([{ payee: 'Tesco', category: 'Food' }])
  expect(await first.countEdited()).toBe(0)
  const { id } = await device.find('ZORBLAX')
  await device.records.edit([id], { category: 'Birthday' })
  expect(await first.countEdited()).toBe(1)

  const second = await device.take(statement('15/12/2026,ZORBLAX,-48.00,Cleared'))
  expect((await device.lines()).slice(1)).toEqual(['12-15 spending 48.00 Zorblax (Birthday)'])
  await device.records.edit([id], { payee: 'Zorblax Grill' })
  await second.undo()
  expect((await device.lines()).slice(1)).toEqual(['12-14 spending 40.00 Zorblax Grill (Birthday)'])
})

test('a category is the user’s, a rule’s, the file’s, the same payee’s, or the list’s', async () => {
  const device = await openLedger()
  const categories = async () => (await device.all()).map(({ category }) => category)
  await device.take(
    plain('13/12/2026,TESCO,-9.00', '14/12/2026,ZORBLAX,-1.00', '14/12/2026,QUUX,-2.00', '14/12/2026,BOOTS,-3.00'),
  )
  await device.take(
    categorised('15/12/2026,TESCO,Fuel,60.00,', '15/12/2026,ZORBLAX,Pets,4.00,', '15/12/2026,LIDL,General,5.00,'),
  )
  expect(await categories()).toEqual(['Transport', 'Pets', undefined, 'Health', 'Transport', 'Pets', 'Groceries'])

  await device.records.edit([(await device.find('TESCO')).id, (await device.find('QUUX')).id], { category: 'Gifts' })
  const rule = { payee: 'Tesco', name: 'Big shop', category: 'Food' }
  expect(await device.ledger.reachOf({ payee: 'Tesco', category: 'Food' })).toEqual({ all: 2, changed: 1 })
  await device.ledger.applyRules([rule])
  await device.take(plain('20/12/2026,TESCO STORES 12,-7.00', '20/12/2026,QUUX,-8.00'))
  expect(await categories()).toEqual(['Gifts', 'Pets', 'Gifts', 'Health', 'Food', 'Pets', 'Groceries', 'Food', 'Gifts'])
  expect(await device.lines()).toContain('12-20 spending 7.00 Big shop (Food)')

  await device.ledger.removeRule('Tesco')
  expect(await device.lines()).toEqual(
    expect.arrayContaining(['12-13 spending 9.00 Tesco (Gifts)', '12-15 spending 60.00 Tesco (Transport)']),
  )
})

test('a rule for a kind keeps to its direction, and its undo reaches rows imported meanwhile', async () => {
  const device = await openLedger()
  await device.take(plain('13/12/2026,FPI ANNA QUUX,20.00', '14/12/2026,FPO ANNA QUUX,-5.00'))
  expect(await device.ledger.unknownPayees(5)).toEqual([{ payee: 'Anna Quux', currency: 'GBP', amount: 500, count: 1 }])
  const { undo } = await device.ledger.applyRules([{ payee: 'Anna Quux', kind: 'refund' }])
  await device.take(plain('14/12/2026,FPO ANNA QUUX,-5.00', '15/12/2026,FPI ANNA QUUX,30.00'))
  const kinds = async () => (await device.all()).map(({ kind }) => kind)
  expect(await kinds()).toEqual(['refund', 'spending', 'refund'])
  await undo()
  expect(await kinds()).toEqual(['income', 'spending', 'income'])
})

test('an unknown trader is Coffee only at the price of a cup', async () => {
  const { take, find } = await openLedger()
  const days = [14, 15, 16, 17, 18].flatMap((day) => [
    `${day}/12/2026,SQ *ZEDWICK,-3.40`,
    `${day}/12/2026,SQ *QUILLON,-7.50`,
  ])
  await take(plain(...days))
  expect([(await find('ZEDWICK')).category, (await find('QUILLON')).category]).toEqual(['Coffee', undefined])
})

test('without headings, the payee is not the column that says how the money moved, and the others are read too', async () => {
  const { take, lines } = await openLedger()
  const bought = ['SPAR', 'LIDL', 'SPAR', 'LIDL'].map(
    (shop, i) => `2026-03-1${i};-1${i}.20;${shop};;VÁSÁRLÁS KÁRTYÁVAL`,
  )
  await take([...bought, '2026-03-20;-225.00;Kiss Éva;albérlet;ÁTUTALÁS'].join('\n'))
  expect((await lines()).slice(3)).toEqual([
    '03-13 spending 13.20 Lidl (Groceries)',
    '03-20 spending 225.00 Kiss Éva (Housing)',
  ])
})

test('whole notes paid by card to a bank are cash, not savings', async () => {
  const { take, all } = await openLedger()
  await take(plain(...[3, 4, 5].map((month) => `2026-0${month}-14,Sparkasse Jena VISA Debitkartenumsatz,-100.00`)))
  expect((await all()).map(({ kind, category }) => `${kind} ${category}`)).toEqual(Array(3).fill('spending Cash'))
})

test('a bank’s signature in the memo is no payee', async () => {
  const { take, find } = await openLedger()
  await take('Date,Name,Memo,Amount\n2026-03-14,WEB AUTHORIZED PMT VENMO,Download from usbank.com.,-20.00')
  expect((await find('VENMO')).payee).toBe('Venmo')
})
