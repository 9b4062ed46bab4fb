import { longLabel, longWord, written, type Samples } from '../sample'

/** What the gallery's user asked, for the drafts that mark their changes. */
export const correctedQuestions = [
  'Can you fix the grammar in this: The results shows that, the rate increase when size of particles decrease from 11.7 to 5.3 nm.',
  '请帮我修改病句：通过这次活动，使我明白了团结的重要。',
]

export const draft: Samples<'draft'> = {
  Corrected: written({
    draft: [
      [
        'Corrected',
        'The results show that the rate increases as the size of the particles decreases from 11.7 to 5.3 nm.',
      ],
    ],
    diff: true,
  }),
  'Corrected, without spaces': written({ draft: [['修改后', '通过这次活动，我明白了团结的重要性。']], diff: true }),
  Letter: written({
    draft: [
      [
        'To your landlord',
        'Dear [name],\n\nThe heating in flat [number] has not worked since [date]. Please arrange:\n- a repair this week\n- a heater until then\n\nKind regards,\n[Your name]',
      ],
    ],
    subject: 'Heating repair needed',
  }),
  Translation: written({
    draft: [['French', 'Où est la gare, s’il vous plaît ?', 'oo eh lah **gar**, seel voo **pleh**']],
    speak: 'fr',
  }),
  'One-liners': written({
    title: 'Captions',
    draft: ['Salt in the air, nothing in the diary.', 'Out of office, into the sea.', 'Low tide, high spirits.'],
  }),
  'Right to left': written({ draft: [['رسمي', 'عزيزي [الاسم]، شكرًا على رسالتك.', 'للعمل']], speak: 'ar' }),
  'Long labels': written({ title: longLabel, draft: [[longLabel, longWord, longLabel], longWord], subject: longWord }),
}
