import { longLabel, longWord, times, type Samples } from '../sample'

export const recipe: Samples<'recipe'> = {
  'No image': {
    props: {
      title: 'Baked tomato rice',
      servings: 4,
      ingredients: [
        '1½ cups (300 g) rice',
        '1 tin (400 g) tomatoes',
        '0.5 l stock',
        '2–3 garlic cloves',
        'Salt, to taste',
      ],
      steps: [
        'Heat the oven to 180 °C, and fry the garlic for 30 seconds in a 26 cm pan.',
        'Add the rice, the tomatoes and 400 ml of the stock. Bake for 20–25 minutes.',
        'Stir in the rest of the stock and leave for 5 minutes.',
      ],
    },
  },
  Marked: {
    marked: true,
    props: {
      title: 'Crêpes',
      servings: 4,
      ingredients: ['250 g de farine', '2 œufs', '500 ml de lait *entier*'],
      steps: ['Verser **peu à peu** 500 ml de lait.', 'Laisser reposer une heure et quart.'],
      marks: {
        ingredients: ['{250} g de farine', '{2 œufs|œuf}', '{500} ml de lait *entier*'],
        steps: ['Verser **peu à peu** {500} ml de lait.', 'Laisser reposer {une heure et quart|75}.'],
      },
    },
  },
  'One item': { props: { ingredients: ['1 egg'], steps: ['Boil for 7 minutes.'] } },
  'Many items': {
    props: {
      title: 'A banquet',
      servings: 12,
      ingredients: times(60, (i) => `${(i + 1) * 10} g of spice number ${i + 1}`),
      steps: times(40, (i) => `Stir for ${i + 1} minutes.`),
    },
  },
  'Long labels': {
    props: {
      title: longLabel,
      servings: 1000,
      ingredients: [longLabel, `2 ${longWord}`, '٢ كوب أرز'],
      steps: [`${longWord} ${longLabel} for 1 hour 30 minutes.`, 'اتركه على نار هادئة ٢٠ دقيقة.'],
    },
  },
}
