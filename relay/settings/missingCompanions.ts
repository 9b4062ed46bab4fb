import type { Settings } from './settings'

type Name = keyof Settings
type Given = Partial<Record<Name, string>>

/** Any setting of a group calls for all that the group `needs`. */
const groups: { needs: Name[]; optional?: Name[] }[] = [
  { needs: ['ALTERNATE_API', 'ALTERNATE_MODEL'], optional: ['ALTERNATE_API_KEY', 'ALTERNATE_BASE_URL'] },
  { needs: ['SEARCH_API'], optional: ['SEARCH_URL', 'SEARCH_API_KEY'] },
  { needs: ['FORECAST_URL', 'GEOCODING_URL'], optional: ['FORECAST_API_KEY'] },
  { needs: ['TLS_CERT_FILE', 'TLS_KEY_FILE'] },
  { needs: ['APPLE_KEY_ID', 'APPLE_KEY_FILE'] },
  { needs: ['APPLE_TEAM_ID'], optional: ['APPLE_KEY_ID', 'APPLE_KEY_FILE'] },
]

/** Describes each setting that is missing only because of another one. */
export function missingCompanions(given: Given): string[] {
  const faults: string[] = []
  const need = (name: Name, reason: string): void => {
    if (!given[name]) faults.push(`${name} is missing (${reason})`)
  }

  for (const { needs, optional = [] } of groups) {
    const present = [...needs, ...optional].find((name) => given[name])
    if (present) for (const name of needs) need(name, `it goes with ${present}`)
  }
  for (const role of ['PRIMARY', 'ALTERNATE'] as const) {
    const isUsed = role === 'PRIMARY' || given.ALTERNATE_API
    if (isUsed && !given[`${role}_BASE_URL`]) need(`${role}_API_KEY`, `or set ${role}_BASE_URL to a local server`)
  }
  if (given.SEARCH_API === 'searxng') need('SEARCH_URL', 'SearXNG needs it')
  if (given.SEARCH_API === 'tavily') need('SEARCH_API_KEY', 'Tavily needs it')
  return faults
}
