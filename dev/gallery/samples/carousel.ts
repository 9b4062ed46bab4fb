import films from '../../relay/films/films.json' with { type: 'json' }
import { longLabel, longWord, times, type Samples } from '../sample'

export const carousel: Samples<'carousel'> = {
  'With posters': {
    origin: 'films',
    coverage: { credit: { name: 'Fictional films' } },
    props: {
      items: films.map(({ title, release_date, poster_path, vote_average }) => ({
        title,
        year: Number(release_date),
        posterUrl: `/posters${poster_path}`,
        rating: vote_average,
      })),
    },
  },
  'One item': { props: { items: [{ title: 'Up', year: 2009 }] } },
  'Many items': { props: { items: times(200, (i) => ({ title: `The Long Saga, Part ${i + 1}`, year: 1900 + i })) } },
  'Long labels': {
    props: { items: [{ title: longLabel, year: 1964 }, { title: longWord }, { title: 'باب الحديد', year: 1958 }] },
  },
}
