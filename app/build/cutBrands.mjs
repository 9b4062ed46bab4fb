// Cuts name-suggestion-index down to its brands' names by category. Give it the unpacked npm package:
//   npm pack name-suggestion-index && tar xzf name-suggestion-index-*.tgz && npm run brands:cut -- package
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

const tagsByCategory = {
  Groceries: `supermarket convenience greengrocer butcher bakery deli dairy frozen_food health_food alcohol wine
    beverages`,
  'Eating out': 'restaurant fast_food pub bar ice_cream',
  Coffee: 'cafe coffee',
  Transport: 'fuel charging_station parking car_wash car_sharing car_repair car_parts tyres vehicle_inspection',
  Travel: 'hotel motel hostel caravan_site travel_agency car_rental',
  Bills: 'insurance telecommunication',
  Subscriptions: 'fitness_centre',
  Shopping: `clothes shoes department_store variety_store electronics computer appliance furniture bed houseware
    household_linen interior_decoration doityourself hardware garden_centre florist books stationery toys sports outdoor
    bicycle jewelry watches bag fashion_accessories cosmetics perfumery gift baby_goods pet craft`,
  Health: 'pharmacy optician hearing_aids medical_supply dentist doctors clinic laboratory physiotherapist hairdresser',
  Leisure: 'cinema theme_park bowling_alley trampoline_park amusement_arcade indoor_play karaoke_box video_games',
  Education: 'school prep_school language_school kindergarten childcare',
}
const categoryOfTag = new Map(
  Object.entries(tagsByCategory).flatMap(([category, tags]) => tags.split(/\s+/).map((tag) => [tag, category])),
)
const keyOf = (name) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')

const source = process.argv[2]
const target = new URL('../data/payees/lists/brands/', import.meta.url)
const { _meta, nsi } = JSON.parse(readFileSync(join(source, 'dist/json/nsi.min.json'), 'utf8'))

const brands = new Map()
for (const [path, { items }] of Object.entries(nsi)) {
  const [tree, , tag] = path.split('/')
  const category = categoryOfTag.get(tag)
  if (tree !== 'brands' || !(category || tag === 'bank')) continue
  for (const name of items.flatMap(({ tags }) => [tags.name ?? tags.brand, tags['name:en']])) {
    // Three letters are as likely to be anyone's initials.
    if (!name || /^([a-z\d]{0,3}|\d+|.)$/u.test(keyOf(name))) continue
    const brand = brands.get(keyOf(name)) ?? { name, category }
    // A name that two trades share, or that is also a bank's, tells nothing.
    brands.set(keyOf(name), brand.category === category ? brand : { name })
  }
}

const namesIn = (category) => [...brands.values()].flatMap((brand) => (brand.category === category ? brand.name : []))
const names = Object.fromEntries(Object.keys(tagsByCategory).map((category) => [category, namesIn(category).sort()]))
writeFileSync(new URL('brands.json', target), `${JSON.stringify({ version: _meta.version, names })}\n`)
copyFileSync(join(source, 'LICENSE.md'), new URL('LICENSE', target))
