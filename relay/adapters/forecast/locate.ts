import { type } from 'arktype'

const lists = [
  // Countries
  'USA=US, United States of America=US, America=US, UK=GB, Great Britain=GB, Britain=GB, UAE=AE, Holland=NL',
  'Czech Republic=CZ, Turkey=TR, Korea=KR, Ivory Coast=CI',
  // United States
  'AL=Alabama, AK=Alaska, AZ=Arizona, AR=Arkansas, CA=California, CO=Colorado, CT=Connecticut, DE=Delaware',
  'DC=District of Columbia, DC=Washington DC, FL=Florida, GA=Georgia, HI=Hawaii, ID=Idaho, IL=Illinois, IN=Indiana',
  'IA=Iowa, KS=Kansas, KY=Kentucky, LA=Louisiana, ME=Maine, MD=Maryland, MA=Massachusetts, MI=Michigan, MN=Minnesota',
  'MS=Mississippi, MO=Missouri, MT=Montana, NE=Nebraska, NV=Nevada, NH=New Hampshire, NJ=New Jersey, NM=New Mexico',
  'NY=New York, NC=North Carolina, ND=North Dakota, OH=Ohio, OK=Oklahoma, OR=Oregon, PA=Pennsylvania, RI=Rhode Island',
  'SC=South Carolina, SD=South Dakota, TN=Tennessee, TX=Texas, UT=Utah, VT=Vermont, VA=Virginia, WA=Washington',
  'WV=West Virginia, WI=Wisconsin, WY=Wyoming',
  // Canada
  'AB=Alberta, BC=British Columbia, MB=Manitoba, NB=New Brunswick, NL=Newfoundland and Labrador, NS=Nova Scotia',
  'NT=Northwest Territories, NU=Nunavut, ON=Ontario, PE=Prince Edward Island, QC=Quebec, SK=Saskatchewan, YT=Yukon',
  // Australia
  'ACT=Australian Capital Territory, NSW=New South Wales, NT=Northern Territory, QLD=Queensland, SA=South Australia',
  'TAS=Tasmania, VIC=Victoria, WA=Western Australia',
]

/** Pairs of what people write after a town, and the region or country code that it can stand for. */
const areaAbbreviations: string[][] = lists.flatMap((list) => list.split(', ')).map((pair) => pair.split('='))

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
 * area with two readings: "CA" is California to an American, and Canada to a Canadian. `unsentAreas` choose among the
 * matches, and never reach `geocode`.
 */
export async function locate(
  place: string,
  homeCountry: string | undefined,
  geocode: (name: string) => Promise<Location[]>,
  unsentAreas: string[] = [],
): Promise<Location | undefined> {
  const [town, ...areas] = place
    .split(/[,，、،]/)
    .map((part) => part.trim())
    .filter(Boolean)
  if (!town) return undefined
  const matches = (await geocode(town)).filter((location) => areas.every((area) => liesIn(location, area)))
  const meant = matches.find((location) => unsentAreas.every((area) => liesIn(location, area.trim())))
  if (meant && unsentAreas.length > 0) return meant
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
