import type { Sample } from './sample'

/** Writing, learning and sketching. */
export const studySamples: Sample[] = [
  {
    question: 'Fix the grammar: My colleague and me has wrote the report last week.',
    title: '',
    ui: () => [
      { diff: true, draft: [['Corrected', 'My colleague and I wrote the report last week.']] },
      { text: '**I** is a subject, as in “I wrote”. *Last week* is over, so it takes the simple past.' },
    ],
  },
  {
    question: 'How does the water cycle work?',
    title: '',
    ui: () => [
      { text: '**The sun lifts water and gravity brings it back.** A drop spends about nine days in the air.' },
      {
        diagram: [
          ['Ocean', 'Vapour|Cools as it rises', 'evaporation'],
          ['Vapour', 'Clouds', 'condensation'],
          ['Clouds', 'Land|Rivers and soil', 'rain and snow'],
          ['Land', 'Ocean', 'runoff'],
        ],
      },
      {
        title: 'Check yourself',
        quiz: [
          ['What makes a cloud form?', 'Vapour cools', 'Cold air holds less vapour.', 'Vapour warms'],
          ['Where does most rain fall?', 'On the sea', 'It covers 71% of the Earth.', 'On forests', 'On mountains'],
        ],
      },
    ],
  },
  {
    question: 'Draw a logo for my mountain café',
    title: '',
    ui: () => [
      {
        drawing: [
          ['circle', 180, 104, 80, '#F6B26B>#B45F06'],
          ['mirror', 'M180 48L150 104 138 92 114 144H180Z', '#3B2314'],
          ['icon', 180, 118, 36, 'coffee', '#FFF'],
          ['text', 180, 210, 'SUMMIT CAFÉ', '#3B2314', 22],
        ],
      },
      { text: 'This is a sketch, with a made-up name.' },
      {
        form: [
          ['Name', 'e.g. Summit Café'],
          ['Mood', 'Rustic', 'Modern', 'Playful'],
        ],
        submit: 'Draw it again',
      },
    ],
  },
]
