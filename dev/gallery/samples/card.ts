import { longLabel, longWord, written, type Samples } from '../sample'

export const card: Samples<'card'> = {
  'One item': { props: { title: 'Choose the e-bike' } },
  'Key figures': written({
    card: [
      ['Case filed', '2013'],
      ['Judges’ vote', '5–0'],
      ['Treaty', 'UNCLOS'],
    ],
  }),
  'Four figures': written({
    title: 'Mars',
    card: [
      ['Day', '24 h 37 min'],
      ['Year', '687 days'],
      ['Gravity', '38%'],
      ['Moons', '2'],
    ],
  }),
  'Long figures': written({
    card: [
      [longLabel, longWord],
      [longWord, longLabel],
    ],
    body: longLabel,
  }),
  Tip: written({ card: 'Preview first', body: 'Swap `DELETE` for `SELECT` to see which rows will go.', tone: 'tip' }),
  Warning: written({ card: 'Never feed', body: 'Onion, garlic, chocolate or grapes.', tone: 'warning' }),
  Care: written({
    card: 'You can talk to someone now',
    body: 'In the UK, Samaritans answer on **116 123**.',
    tone: 'care',
  }),
  'No image': { props: { title: 'Monthly payment', value: '351.35 EUR', body: 'Over five years.', image: 'missing' } },
  'From records': {
    props: { title: 'Coffee', value: '1,204.50 EUR', spending: { match: 'coffee' } },
    origin: 'records',
    coverage: { count: 312, from: '2027-01-01', to: '2027-03-31', currency: 'EUR', total: 120450 },
  },
  'Many words sought': {
    props: {
      title: 'Drinks out',
      value: '312.40 EUR',
      spending: { match: 'beer|wine|cider|pub|bar|cocktail|gin|whisky|vodka|rum|brewery|prosecco|pint' },
    },
    origin: 'records',
    coverage: { count: 21, currency: 'EUR', from: '2027-01-01', to: '2027-03-31' },
  },
  'No match': {
    props: { title: 'Sailing', spending: { category: 'Sailing' } },
    origin: 'records',
    coverage: { gap: 'no_match', categories: ['Groceries', 'Eating out', 'Bills', longLabel] },
  },
  'Long labels': { props: { title: longLabel, value: '1,234,567,890,123.45 EUR', body: longWord } },
  'Right to left': { props: { title: 'برج خليفة', value: '828 متراً', body: 'أطول مبنى في العالم.' } },
}
