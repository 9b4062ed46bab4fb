import { longLabel, longWord, written, type Samples } from '../sample'

export const quiz: Samples<'quiz'> = {
  Flashcards: written({
    title: 'At the station',
    quiz: [
      ['le quai', 'the platform', 'Said like *kay*.'],
      ['un aller-retour', 'a return ticket'],
      ['en retard', 'late'],
    ],
  }),
  'Right to left': written({ quiz: [['ما عاصمة المغرب؟', 'الرباط', 'الدار البيضاء أكبر مدنه فقط.', 'الدار البيضاء']] }),
  'Long labels': written({
    title: longLabel,
    quiz: [
      [longWord, longLabel],
      [longLabel, longWord, longLabel, longLabel],
    ],
  }),
}
