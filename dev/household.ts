import { shiftDay, type Day } from '@va/contract/day'
import { toAmount } from '@va/contract/money'
import type { BudgetFields } from '../app/data/ledger/budgets'
import type { RecordFields } from '../app/data/ledger/userRecord'

// A model-written British household, for the sample records and the benchmarks.

export const accounts = { joint: 'Joint account', monzo: 'Monzo', amex: 'Amex' }
type AccountId = keyof typeof accounts

const habits: [category: string, payees: string, timesAMonth: number, usualPounds: number, AccountId][] = [
  ['Groceries', "Tesco, Tesco, Sainsbury's, Aldi, Lidl, Waitrose, Co-op", 13, 38, 'joint'],
  ['Eating out', "Deliveroo, Just Eat, Nando's, Wagamama, McDonald's, Pizza Express, The Red Lion", 8, 26, 'monzo'],
  ['Coffee', 'Pret A Manger, Costa Coffee, Starbucks', 12, 4, 'monzo'],
  ['Transport', 'TfL, TfL, Uber, Trainline, RingGo Parking', 10, 12, 'monzo'],
  ['Transport', 'Shell, BP', 2, 55, 'joint'],
  ['Shopping', 'Amazon, Amazon, John Lewis, Uniqlo, Zara, IKEA, B&Q, Currys', 5, 45, 'amex'],
  ['Health', 'Boots, Boots, Specsavers, Smile Dental', 1.5, 24, 'monzo'],
  ['Leisure', 'Odeon, Waterstones, Ticketmaster, Steam', 2, 25, 'amex'],
  ['Travel', 'easyJet, Airbnb, Premier Inn', 0.6, 220, 'amex'],
  ['Pets', 'Pets at Home, Riverside Vets', 1.5, 35, 'joint'],
  ['Gifts', 'Moonpig, Etsy', 1, 22, 'amex'],
  ['Cash', 'Cash withdrawal', 1, 40, 'joint'],
]

const monthly: [payee: string, category: string, dayOfMonth: number, pounds: number][] = [
  ['Oakwood Lettings', 'Housing', 1, 1350],
  ['Council Tax', 'Bills', 1, 168],
  ['Octopus Energy', 'Bills', 3, 124],
  ['Thames Water', 'Bills', 5, 41.5],
  ['Virgin Media', 'Bills', 12, 36],
  ['Vodafone', 'Bills', 18, 22],
  ['Admiral Car Insurance', 'Bills', 20, 48.2],
  ['Netflix', 'Subscriptions', 14, 12.99],
  ['Spotify', 'Subscriptions', 6, 16.99],
  ['Disney+', 'Subscriptions', 22, 8.99],
  ['iCloud', 'Subscriptions', 9, 2.99],
  ['PureGym', 'Subscriptions', 2, 27.99],
  ['Little Acorns Nursery', 'Education', 4, 620],
  ['Oxfam', 'Giving', 15, 10],
]

const plans: [title: string, inDays: number, more?: Partial<RecordFields>][] = [
  ['Dentist check-up', 6, { time: '09:30' }],
  ['Car MOT', 19, { body: 'Kwik Fit, drop off by 8' }],
  ["Mum's birthday", 34, { repeat: 'yearly' }],
  ['Wedding anniversary', 150, { repeat: 'yearly' }],
  ['Put the bins out', 3, { time: '19:00', repeat: 'weekly' }],
  ["Ella's swimming lesson", 1, { time: '10:00', repeat: 'weekly' }],
  ["Parents' evening", 13, { time: '17:30' }],
  ['Vet: Biscuit’s vaccination', 10, { time: '16:15' }],
  ['Flight to Lisbon', 78, { time: '07:05', body: 'Gatwick North, EZY8511' }],
  ['Dinner with Sam and Priya', 8, { time: '19:30' }],
  ['Renew passport', 52],
  ['Haircut', -16, { time: '12:00' }],
  ['Boiler service', -60],
]

const notes = {
  'Wi-Fi': 'Network: Oakwood-5G\nPassword: purple-otter-42',
  'Bike lock': 'Code 4817',
  'Car details': 'Registration LK19 XRT\nTyre pressure 33 psi front, 31 rear\nInsurance policy P-5582019',
  Passport: 'Number 533 019 274, expires in September',
  'Gift ideas for Mum': 'Gardening gloves, a pottery class, the new Ann Patchett',
  'Shopping list': 'Milk, eggs, bin bags, olive oil, nappies',
  Plumber: 'Dave Morris, 07700 900123',
  "Ella's sizes": 'Shoes 9, clothes 4–5 years',
  'Living room paint': 'Dulux Sage Green, matt',
  'Books to read': 'Piranesi, The Overstory, Small Things Like These',
}

const monthlyLimits = { '': 4200, Groceries: 520, 'Eating out': 200, Coffee: 45, Shopping: 220 }

export const budgets = Object.entries(monthlyLimits).map(([category, pounds]): BudgetFields => ({
  category,
  currency: 'GBP',
  amount: toAmount(100 * pounds),
}))

/** `density` multiplies the purchases. Beyond the usual ones, one in five is at any of 2,000 small shops. */
export function recordsOf(today: Day, days = 430, density = 1): RecordFields[] {
  let state = 20_270_108
  const random = (): number => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647
  const pick = (list: string): string => list.split(', ')[Math.floor(random() * list.split(', ').length)] ?? list
  const all: RecordFields[] = []
  for (let ago = days; ago >= 0; ago--) {
    const date = shiftDay(today, -ago)
    const pay = (payee: string, pounds: number, more: Partial<RecordFields>): number =>
      all.push({
        kind: 'spending',
        title: payee,
        payee,
        date,
        amount: toAmount(Math.round(pounds * 100)),
        currency: 'GBP',
        accountId: 'joint',
        ...more,
      })
    const log = (title: string, value?: string, unit?: string): number =>
      all.push({ kind: 'measurement', title, date, value, unit })

    for (const [category, payees, times, usual, accountId] of habits)
      for (let due = (times * density) / 30; random() < due; due--) {
        const isSmall = density > 1 && random() < 0.2
        const payee = isSmall
          ? `${pick('Ash, Elm, Mill, Park, Quay')} Stall ${Math.floor(random() * 400)}`
          : pick(payees)
        const kind = category === 'Shopping' && random() < 0.08 ? 'refund' : 'spending'
        pay(payee, usual * (0.4 + 1.2 * random()), { kind, category, accountId })
      }
    const dayOfMonth = Number(date.slice(8))
    for (const [payee, category, day, pounds] of monthly) if (day === dayOfMonth) pay(payee, pounds, { category })
    if (dayOfMonth === 25) pay('Northwind Ltd', 4650, { kind: 'income', title: 'Salary' })
    if (dayOfMonth === 26) pay('Savings pot', 250, { kind: 'transfer' })
    if (ago === 0) pay('Pret A Manger', 3.6, { category: 'Coffee', accountId: 'monzo' })
    if (ago % 70 === 30) pay('Vinted', 15 + 30 * random(), { kind: 'income', title: 'Payout', accountId: 'monzo' })
    if (ago >= 140 && ago < 147)
      pay('Taberna El Sur', 30 + 30 * random(), { category: 'Eating out', currency: 'EUR', accountId: 'monzo' })

    if (ago > 420) continue
    if (ago % 3 === 0) log('Weight', (78.2 + ago / 90 + random() / 2).toFixed(1), 'kg')
    log('Sleep', (6 + 2.5 * random()).toFixed(1), 'h')
    log('Steps', (4000 + 9000 * random()).toFixed(0), 'steps')
    log('Water', (4 + 4 * random()).toFixed(0), 'glasses')
    if (random() < 0.3) log('Run', (3 + 6 * random()).toFixed(1), 'km')
    if (ago < 9 || random() < 0.6) log('Meditation')
  }
  return [
    ...all,
    ...plans.map(([title, inDays, more]) => ({ kind: 'plan' as const, title, date: shiftDay(today, inDays), ...more })),
    ...Object.entries(notes).map(([title, body], i) => ({
      kind: 'note' as const,
      title,
      body,
      date: shiftDay(today, -9 - 20 * i),
    })),
  ]
}
