import { type } from 'arktype'

const Credit = type({ name: 'string', text: 'string', 'url?': 'string' })
export type Credit = typeof Credit.infer

/** Who a relay sends data to, and whom it credits. A service that is not configured is absent. */
export const About = type({
  providers: { primary: 'string', 'alternate?': 'string' },
  'search?': 'string',
  'readsPages?': 'boolean',
  'forecast?': Credit,
  'pictures?': 'string',
  'rates?': Credit,
  films: Credit,
  appleSignIn: 'boolean',
  'privacyUrl?': 'string',
  /** A line from whoever runs the relay, shown where people sign in and ask. */
  'notice?': { text: 'string', 'link?': { label: 'string', url: 'string' } },
  /** Questions to offer on Home in place of the app's own. */
  'suggestions?': 'string[]',
})
export type About = typeof About.infer
