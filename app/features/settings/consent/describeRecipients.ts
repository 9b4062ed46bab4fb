import type { About } from '@va/contract/about'

/** Who receives what is shared, by name. */
export function describeRecipients(about: About | undefined): string {
  if (!about) return 'What you allow goes through our server to its AI provider. Go online to see which one.'
  const { providers, search, forecast } = about
  return [
    `What you allow goes through our server, which keeps none of it, to ${providers.primary}${providers.alternate ? `, or to ${providers.alternate} when that is unavailable` : ''}.`,
    search && `The model writes search queries from what it reads, and they go to ${search}.`,
    forecast && `Place names for forecasts go to ${forecast.name}.`,
  ]
    .filter(Boolean)
    .join(' ')
}
