import { type } from 'arktype'
import { areaAbbreviations } from './areaAbbreviations'

export const Location = type({
  '+': 'delete',
  name: 'string',
  latitude: '-90 <= number <= 90',
  longitude: '-180 <= number <= 180',
  'admin1?': 'string',
  'admin2?': 'string',
  'country?': 'string',
  'country_code?': /^[A-Z]{2}$/,
})
export type Location = typeof Location.infer

/**
 * Finds "Town" or "Town, Area, …". `geocode` gives the places of a name, best known first. `homeCountry` settles an
 * area with two readings: "CA" is California to an American, and Canada to a Canadian.
 */
export async function locate(
  place: string,
  homeCountry: string | undefined,
  geocode: (name: string) => Promise<Location[]>,
): Promise<Location | undefined> {
  const [town, ...areas] = place
    .split(/[,，、،]/)
    .map((part) => part.trim())
    .filter(Boolean)
  if (!town) return undefined
  const matches = (await geocode(town)).filter((location) => areas.every((area) => liesIn(location, area)))
  if (areas.length === 0) return matches[0]
  if (matches.length > 0) return matches.find(({ country_code }) => country_code === homeCountry) ?? matches[0]
  // The service can narrow by one area itself, which reaches small towns and other spellings of a region.
  return (await geocode(`${town}, ${areas[0]}`))[0]
}

/** "Portland, Maine, United States", but "Porto, Portugal". */
export const nameOf = ({ name, admin1, country }: Location): string =>
  [...new Set([name, admin1, country])].filter(Boolean).join(', ')

const countries = new Intl.DisplayNames('en', { type: 'region' })
const { compare } = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true })

function liesIn({ admin1, admin2, country, country_code }: Location, area: string): boolean {
  const isAmong = (names: (string | undefined)[], wanted = ''): boolean =>
    names.some((name) => name !== undefined && compare(name, wanted) === 0)
  return (
    isAmong([admin1, admin2, country, country_code, country_code && countries.of(country_code)], area) ||
    areaAbbreviations.some(([short, full]) => isAmong([short], area) && isAmong([admin1, country_code], full))
  )
}
