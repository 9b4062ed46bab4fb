import { longLabel, longWord, written, type Samples } from '../sample'

const cycle = (...names: string[]): string[][] => names.map((name, i) => [name, names[(i + 1) % names.length] ?? ''])
const fan = (from: string, ...names: string[]): string[][] => names.map((name) => [from, name])

export const diagram: Samples<'diagram'> = {
  Cycle: written({
    diagram: [
      ['Ocean', 'Vapour|Warm air rises', 'evaporation'],
      ['Vapour', 'Clouds', 'condensation'],
      ['Clouds', 'Land|Rivers and soil', 'rain and snow'],
      ['Land', 'Ocean', 'runoff'],
    ],
  }),
  'Cycle of three': written({ diagram: cycle('Thoughts', 'Feelings', 'Behaviour') }),
  'Cycle of five': written({ diagram: cycle('Plan|Pick the goal', 'Build', 'Test', 'Release', 'Learn|Ask users') }),
  Decision: written({
    diagram: [
      ['Does the lamp have power?', 'Plug it in', 'No'],
      ['Does the lamp have power?', 'Is the bulb dead?', 'Yes'],
      ['Is the bulb dead?', 'Replace the bulb', 'Yes'],
      ['Is the bulb dead?', 'Repair the lamp', 'No'],
    ],
  }),
  'Back edge': written({
    diagram: [
      ['Hypothesis', 'Experiment|Change one thing'],
      ['Experiment', 'Does it fit?'],
      ['Does it fit?', 'Publish', 'yes'],
      ['Does it fit?', 'Hypothesis', 'no, revise'],
    ],
  }),
  'Both ways': written({
    diagram: [
      ['Browser', 'Server', '`GET /page`'],
      ['Server', 'Browser', 'HTML'],
      ['Server', 'Cache'],
      ['Server', 'Database', 'on a miss'],
      ['Database', 'Database', 'replicates'],
    ],
  }),
  Tree: written({
    diagram: [...fan('Matter', 'Pure', 'Mixed'), ...fan('Pure', 'Gold', 'Salt'), ...fan('Mixed', 'Air', 'Sand')],
  }),
  'Wide tree': written({
    diagram: [
      ...fan('Government', 'Legislative|Makes laws', 'Executive|Carries them out', 'Judicial|Interprets them'),
      ...fan('Legislative', 'Senate', 'House of Representatives'),
      ...fan('Executive', 'President', 'Cabinet'),
    ],
  }),
  'Many causes': written({
    diagram: ['Militarism', 'Alliances', 'Imperialism', 'Nationalism'].map((cause) => [cause, 'War in 1914']),
  }),
  'Right to left': written({ diagram: fan('الكلمة', 'اسم', 'فعل', 'حرف') }),
  'Long labels': written({
    title: longLabel,
    diagram: [
      [`${longWord}|${longLabel}`, 'B', longLabel],
      ['B', longWord],
    ],
  }),
}
