import { shiftDay } from '@va/contract/day'
import type { Sample } from './sample'

export const moneyByCategory: Sample = {
  question: 'Where did my money go last month?',
  title: '',
  ui: () => [
    { chart: 'pie', spending: 'last-month', by: 'category' },
    { button: ['Am I on budget?', 'Do I earn more than I spend?'] },
  ],
}

/** The device fills these in from the user's own data, of which a script knows nothing and so says nothing. */
export const deviceSamples: Sample[] = [
  {
    question: 'Set a timer for soft-boiled eggs',
    title: '',
    ui: () => [
      { timer: 390, title: 'Soft-boiled eggs' },
      { text: 'Lower them into **boiling** water, then cool them under the tap.' },
    ],
  },
  { question: 'Time a Tabata workout', title: '', ui: () => [{ timer: 20, rest: 10, rounds: 8, title: 'Tabata' }] },
  {
    question: "What's my day look like?",
    title: 'Your day',
    ui: (today) => [{ agenda: 'calendar', when: today }, { button: 'Show my week' }],
  },
  {
    question: 'I just spent 12.50 GBP on lunch',
    title: 'Log lunch',
    ui: (today) => [
      {
        button: 'Save lunch',
        save: 'spending',
        title: 'Lunch',
        amount: '12.50',
        currency: 'GBP',
        category: 'Eating out',
        date: today,
      },
    ],
  },
  {
    question: 'Log my Lidl receipt',
    title: 'Your receipt',
    ui: (today) => [
      {
        button: 'Save all three',
        save: 'spending',
        title: 'Lidl',
        currency: 'GBP',
        date: today,
        items: [
          ['Vegetables', '8.45', 'Groceries'],
          ['Aspirin', '3.99', 'Health'],
          ['Frying pan', '19.99', 'Shopping'],
        ],
      },
    ],
  },
  {
    question: 'Remind me to put the bins out every week',
    title: 'Bins',
    ui: (today) => [
      { button: 'Set reminder', save: 'plan', title: 'Put the bins out', date: today, time: '19:00', repeat: 'weekly' },
    ],
  },
  {
    question: 'Set a grocery budget of 300 GBP',
    title: 'Grocery budget',
    ui: () => [{ button: 'Set budget', save: 'budget', category: 'Groceries', amount: '300', currency: 'GBP' }],
  },
  {
    question: 'Put Tesco in Groceries',
    title: 'Tesco',
    ui: () => [{ button: 'Move to Groceries', save: 'rule', payee: 'Tesco', category: 'Groceries' }],
  },
  {
    question: "Remember that I'm vegetarian",
    title: 'About you',
    ui: () => [{ button: 'Remember this', save: 'fact', title: 'Vegetarian' }],
  },
  {
    question: 'What did I spend this month?',
    title: 'This month',
    ui: (today) => [
      { card: 'Spent so far', spending: today.slice(0, 7) },
      { chart: 'bar', title: 'Week by week', spending: today.slice(0, 7), by: 'week' },
      { table: [], title: 'Largest purchases', spending: today.slice(0, 7), sort: 'largest', top: 5 },
      { button: 'Where did my money go last month?' },
    ],
  },
  {
    question: 'Which shops get most of my money?',
    title: 'Your top shops',
    ui: () => [
      { chart: 'bar', spending: 'last-12-months', by: 'payee', top: 8, except: 'Housing|Bills' },
      { chart: 'bar', title: 'Month by month', spending: 'last-6-months', by: 'month', split: 'category' },
    ],
  },
  {
    question: 'Do I earn more than I spend?',
    title: 'In and out',
    ui: () => [
      {
        chart: 'bar',
        title: 'Income against spending',
        spending: 'last-12-months',
        of: 'net',
        by: 'month',
        split: 'kind',
      },
      { table: [], title: 'Lately', spending: 'last-3-months', of: 'net', by: 'month' },
    ],
  },
  {
    question: 'What subscriptions am I paying for?',
    title: 'Repeating payments',
    ui: () => [{ table: [], spending: 'all', recurring: true }, { button: 'Am I on budget?' }],
  },
  {
    question: 'Am I on budget?',
    title: 'Budgets this month',
    ui: () => [
      { chart: 'bar', spending: 'this-month', budget: true },
      { button: 'What subscriptions am I paying for?' },
    ],
  },
  {
    question: 'What did my trips cost in euros?',
    title: 'Your trips',
    ui: () => [
      { card: 'Travel', spending: 'last-6-months', category: 'Travel', in: 'EUR' },
      { table: [], title: 'Largest costs', spending: 'last-6-months', category: 'Travel', in: 'EUR', top: 5 },
    ],
  },
  {
    question: 'Can I afford a laptop?',
    tool: { name: 'read_records', arguments: { query: '{"spending":"last-6-months","by":"month"}' } },
    title: 'Room for a laptop',
    ui: () => [
      { chart: 'bar', title: 'What you spend each month', spending: 'last-6-months', by: 'month' },
      {
        text: 'With Saved records on, a model reads these totals before it advises you. Show working lists what it got.',
      },
    ],
  },
  {
    question: 'I weigh 78.9 kg',
    title: '',
    ui: () => [
      { button: 'Log weight', save: 'measurement', title: 'Weight', value: '78.9', unit: 'kg' },
      { button: 'Chart my weight' },
    ],
  },
  {
    question: 'Chart my weight',
    title: '',
    ui: () => [{ tracker: 'Weight', when: 'last-3-months' }],
  },
  {
    question: 'Am I keeping up my stretches?',
    title: '',
    ui: () => [{ tracker: 'Stretches', show: 'streak' }],
  },
  {
    question: 'Show my week',
    title: 'Your week',
    ui: (today) => [
      { agenda: 'calendar', when: `${today}..${shiftDay(today, 6)}` },
      { button: 'Show my plans and notes' },
    ],
  },
  {
    question: 'Show my plans and notes',
    title: 'Plans and notes',
    ui: (today) => [
      { list: 'plans', title: 'Coming up', when: `${today}..` },
      { list: 'notes', title: 'Notes' },
    ],
  },
]
