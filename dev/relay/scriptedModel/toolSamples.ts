import { shiftDay } from '@va/contract/day'
import type { Sample } from './sample'

const loanCode = `const rate = 0.064 / 12
const monthly = (18000 * rate) / (1 - (1 + rate) ** -60)
const balance = [['Start', 18000]]
const schedule = []
let owed = 18000
for (let year = 1; year <= 5; year++) {
  let interest = 0
  for (let month = 0; month < 12; month++) {
    interest += owed * rate
    owed = Math.max(0, owed * (1 + rate) - monthly)
  }
  balance.push(['Year ' + year, Math.round(owed)])
  schedule.push([year, interest.toFixed(2), owed.toFixed(2)])
}
({ monthly: monthly.toFixed(2), balance, schedule })`

/** The relay fills these in, so their words claim nothing about the figures. */
export const toolSamples: Sample[] = [
  {
    question: 'What is the weather in Lisbon this week?',
    title: 'Lisbon this week',
    ui: () => [
      { weather: 'Lisbon, Portugal' },
      { button: 'Do I need an umbrella?', ask: 'Do I need an umbrella in Lisbon tomorrow?' },
    ],
  },
  {
    question: 'What would an 18,000 EUR car loan at 6.4% over five years cost me?',
    tool: { name: 'run_code', arguments: { code: loanCode } },
    title: 'Your car loan',
    ui: () => [
      { card: 'Monthly payment', value: '@monthly EUR', body: '60 payments at a fixed rate, with no fees.' },
      { chart: 'line', title: 'What you still owe', unit: 'EUR', series: '@balance' },
      { table: ['Year', 'Interest', 'Balance'], rows: '@schedule' },
    ],
  },
  {
    question: 'Suggest a few gentle mystery films for tonight',
    title: 'Gentle mysteries',
    ui: () => [
      { text: 'These six films are fictional samples, with made-up posters and ratings.' },
      {
        carousel: [
          'The Lantern Keeper (2018)',
          'A Quiet Alibi (2021)',
          'Last Ferry to Skerry (2015)',
          'The Marmalade Affair (2023)',
          'Nine Borrowed Keys (2012)',
          'Winter at Halloway (2019)',
        ],
      },
      { card: 'Start with The Marmalade Affair', body: 'A retired baker looks into a rigged village contest.' },
      { button: 'Something to cook first', ask: 'How do I make shakshuka for two?' },
    ],
  },
  {
    question: 'What should I know before visiting the Eiffel Tower?',
    tool: { name: 'search', arguments: { query: 'visiting the Eiffel Tower' } },
    title: 'Visiting the Eiffel Tower',
    ui: () => [
      {
        card: 'Book a time slot online',
        body: 'Summit tickets sell out first. [1] Allow about three hours. [2][3]',
        image: 'Eiffel Tower',
      },
      {
        table: ['Level', 'Height', 'Way up'],
        rows: [
          ['First floor', '57 m', 'Stairs or lift'],
          ['Second floor', '115 m', 'Stairs or lift'],
          ['Summit', '276 m', 'Lift only'],
        ],
      },
      {
        text: 'This sample runs a search so that you can try Show working. Its words are scripted, not taken from the results.',
      },
    ],
  },
  {
    question: 'Show me some wonders of the world',
    title: 'Wonders of the world',
    ui: () => [
      { card: 'Start with Machu Picchu', body: 'An Inca estate, 2,430 m up in the Andes.', image: 'Machu Picchu' },
      {
        image: true,
        list: [
          ['Petra', 'A city cut into rose sandstone, in Jordan.'],
          ['Colosseum', 'Rome’s arena for 50,000 people.'],
          ['Great Wall of China', 'Most of what stands is from the Ming dynasty.'],
          ['Taj Mahal', 'The sample service has no picture of it, so its cover stays.'],
        ],
      },
    ],
  },
  {
    question: 'Do I need an umbrella in Lisbon tomorrow?',
    tool: { name: 'forecast', arguments: { place: 'Lisbon, Portugal' } },
    title: 'Lisbon tomorrow',
    ui: (today) => [
      { weather: 'Lisbon, Portugal', when: shiftDay(today, 1) },
      {
        list: ['An umbrella or a light waterproof', 'Shoes with grip for wet cobbles'],
        title: 'If rain is likely, take',
      },
      { button: 'Show the whole week', ask: 'What is the weather in Lisbon this week?' },
    ],
  },
  {
    question: 'Summarise https://example.com/library',
    tool: { name: 'read_page', arguments: { url: 'https://example.com/library' } },
    title: 'A library of things',
    ui: () => [
      { text: 'This made-up page says that **the library lends tools and gear** as well as books.' },
      { list: ['A loan lasts a week.', 'It is free with a library card.', 'Power tools need a 20 EUR deposit.'] },
    ],
  },
]
