/** The header photos that ship in the app, and what each one shows. */
export const photoSubjects = {
  'place-city-sunset': 'Boston street at sunset',
  'place-singapore': 'Singapore skyline',
  'place-rome': 'Colosseum',
  'place-mountain-lake': 'Lake Sherburne',
  'place-green-hills': 'Tea gardens, Munnar',
  'place-desert': 'Sand dune',
  'place-mountain-trail': 'Picos de Europa',
  'place-sunset': 'Hilltop sunset',
  'place-paris': 'Eiffel Tower',
  'place-berlin': 'Brandenburg Gate',
  'place-machu-picchu': 'Machu Picchu',
  'place-great-wall': 'Great Wall of China',
  'place-petra': 'Petra',
  'place-castle': 'Neuschwanstein',
  'food-fig': 'Half a fig in a red bowl',
  'food-citrus': 'Citrus slices',
  'food-coffee': 'Espresso',
} as const

export type PhotoKey = keyof typeof photoSubjects

export const isPhotoKey = (key: string): key is PhotoKey => Object.hasOwn(photoSubjects, key)
