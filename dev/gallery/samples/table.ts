import { shiftDay } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { longLabel, longWord, times, type Samples } from '../sample'

const rows = (...lines: string[]): string[][] => lines.map((line) => line.split('|'))

export const table: Samples<'table'> = {
  'One item': { props: { columns: ['Cut', 'Minutes'], rows: rows('Wing|25') } },
  'Three phones': {
    props: {
      columns: ['', 'iPhone 15', 'Galaxy S24', 'Pixel 8'],
      rows: rows(
        'Price|$799|$799|$699',
        'Screen|6.1 in OLED|6.2 in AMOLED|6.2 in OLED',
        'Chip|A16 Bionic|Snapdragon 8 Gen 3|Tensor G3',
      ),
    },
  },
  'Four columns': {
    props: {
      columns: ['Milk', 'kcal', 'Protein', 'Fat'],
      rows: rows('Cow|64|3.4 g|3.6 g', 'Oat|45|1.0 g|1.5 g', 'Soya|33|3.0 g|1.8 g'),
    },
  },
  Blocks: {
    props: {
      columns: ['Method', 'Strength', 'Weakness', 'Use it for'],
      rows: rows(
        'Interviews|Uncovers motivations|Time-consuming to arrange|Early exploration',
        'Questionnaires|Representative samples|Shallow, self-reported answers|Measuring satisfaction',
        'Experiments|Establishes causation|Needs considerable traffic|Choosing between designs',
      ),
    },
  },
  Wide: {
    props: {
      title: 'Ways to Lisbon',
      columns: ['Route', 'Price', 'Takes', 'Leaves', 'Changes', 'Good to know'],
      rows: rows(
        'Night train|1,020.00 EUR|26 h|2 Apr 2027|3|A cabin for two',
        'Flight|189.50 EUR|3 h 20 min|28 Mar 2027|0|Hand luggage only',
        'Coach|95.00 EUR|2 days|15 Jan 2028|1|Stops in Madrid',
        'Car share|–|31 hours|9 Mar 2027|0|Ask the driver',
      ),
    },
  },
  'From records': {
    props: {
      title: 'Largest in March',
      spending: { from: '2027-03-01', to: '2027-03-31', sort: 'largest', top: 3 },
      columns: ['Title', 'Amount', 'Date', 'Category'],
      rows: rows(
        'Weekly shop|91.65 EUR|2027-03-09|Groceries',
        'Electricity bill|72.35 EUR|2027-03-05|Bills',
        'Birthday dinner|66.00 EUR|2027-03-12|Eating out',
      ),
    },
    origin: 'records',
    coverage: { count: 3, of: 14, from: '2027-03-01', to: '2027-03-31', currency: 'EUR', total: 23000 },
  },
  'Many items': {
    props: {
      columns: ['Parcel', 'Weight', 'Sent'],
      rows: times(limits.rows, (i) => [
        `Parcel ${((i * 2377) % limits.rows) + 1}`,
        `${((i * 7919) % 9973) / 10} kg`,
        shiftDay('2027-03-15', -(i % 400)),
      ]),
    },
  },
  'Long labels': {
    props: {
      title: longLabel,
      columns: ['A heading of many words', longWord],
      rows: rows(`${longLabel}|${longWord}`, `${longWord}|${longLabel}`),
    },
  },
  'Right to left': {
    props: {
      columns: ['المدينة', 'السكان', 'البلد'],
      rows: rows('القاهرة|10,200,000|مصر', 'الرياض|7,000,000|السعودية'),
    },
  },
}
