import { longLabel, longWord, times, written, type Samples } from '../sample'

export const list: Samples<'list'> = {
  Points: written({
    title: 'What helps',
    list: [
      ['Keep one wake time', 'It sets your **body clock**, even at weekends.', 'alarm-clock'],
      ['Get daylight early', 'Ten minutes outside is enough.', 'sunrise'],
      ['An unknown icon', 'It leaves a dot.\n- A detail may hold bullets\n- Like these', 'no-such-thing'],
    ],
  }),
  Steps: written({
    as: 'steps',
    list: [
      ['Check the rules', 'Confirm emissions and age limits with your transport authority.'],
      ['Vet a supplier', 'Ask for the export licence and the VIN.', '1–3 weeks'],
      ['Ship and insure', 'Roll-on, roll-off suits most trucks.', '3–6 weeks'],
    ],
  }),
  Ranked: written({
    as: 'ranked',
    start: 9,
    list: [
      ['Middlemarch', 'A whole town, seen from inside every head.', 'George Eliot'],
      ['Beloved', 'A ghost story about what freedom costs.', 'Toni Morrison'],
    ],
  }),
  Timeline: written({
    as: 'timeline',
    list: [
      ['1957', 'Sputnik 1', 'The first satellite reaches orbit.'],
      ['1961', 'Vostok 1', 'Gagarin circles the Earth.'],
      ['July 1969', 'Apollo 11 lands'],
    ],
  }),
  'Short items': written({
    list: [
      ['~~recieve~~ → receive', 'Spelling'],
      ['~~its~~ → it’s', 'Short for “it is”'],
    ],
  }),
  Bullets: written({ list: ['Cheap to run', 'Quiet enough for a **bedroom**, even on its highest setting'] }),
  Checklist: written({
    as: 'checklist',
    list: ['Invoice', 'Insurance', 'Passport', 'Licence', ['Bill of lading', 'The carrier sends it.']],
  }),
  'One item': { props: { items: ['Passport'] } },
  'Many items': { props: { title: 'A hundred steps', ordered: true, items: times(100, (i) => `Step ${i + 1}`) } },
  'Long labels': { props: { title: longLabel, items: [longLabel, longWord] } },
  'Long leads': written({
    as: 'ranked',
    list: [
      [longLabel, longWord, longLabel],
      [longWord, longLabel, longWord],
    ],
  }),
  'Right to left': { props: { title: 'מה לארוז', ordered: true, items: ['דרכון', 'מטען לטלפון', 'משקפי שמש'] } },
}
