import { hasTexts, isText } from './json'

export type Credit = { name: string; text: string; url?: string }

/** Who a relay sends data to, and whom it credits. A service that is not configured is absent. */
export type About = {
  providers: { primary: string; alternate?: string }
  search?: string
  readsPages?: boolean
  forecast?: Credit
  pictures?: string
  rates?: Credit
  films: Credit
  appleSignIn: boolean
  privacyUrl?: string
  /** A line from whoever runs the relay, shown where people sign in and ask. */
  notice?: { text: string; link?: { label: string; url: string } }
  /** Questions to offer on Home in place of the app's own. */
  suggestions?: string[]
}

const isCredit = (value: unknown): boolean => hasTexts(value, ['name', 'text'], ['url'])

const isNotice = (value: unknown): boolean =>
  hasTexts(value, ['text']) && (value.link === undefined || hasTexts(value.link, ['label', 'url']))

/** Sign-in and Home both ask for this, before arktype is loaded. */
export function isAbout(value: unknown): value is About {
  if (!hasTexts(value, [], ['search', 'pictures', 'privacyUrl'])) return false
  const { providers, readsPages = false, appleSignIn, films, forecast, rates, notice, suggestions = [] } = value
  return (
    hasTexts(providers, ['primary'], ['alternate']) &&
    [readsPages, appleSignIn].every((flag) => typeof flag === 'boolean') &&
    isCredit(films) &&
    [forecast, rates].every((credit) => credit === undefined || isCredit(credit)) &&
    (notice === undefined || isNotice(notice)) &&
    Array.isArray(suggestions) &&
    suggestions.every(isText)
  )
}
