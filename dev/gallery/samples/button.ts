import { longLabel, longWord, written, type Samples } from '../sample'

export const button: Samples<'button'> = {
  Chips: written({ button: ['Make it shorter', 'Quiz me', longLabel] }),
  Choices: written({ title: 'Which Porto?', button: ['Portugal', 'Porto Alegre', 'Porto-Novo'] }),
  Link: { props: { label: 'See the timetable', action: 'openUrl', payload: 'https://www.cp.pt/passageiros' } },
  Record: { props: { label: 'Save lunch', action: 'saveRecord', payload: '{"kind":"note","title":"Lunch"}' } },
  'Long labels': {
    props: { label: longLabel, action: 'openUrl', payload: `https://${longWord.slice(0, 32)}.example/` },
  },
  'Right to left': { props: { label: 'قارن مع فبراير', action: 'ask', payload: 'قارن مع فبراير' } },
}
