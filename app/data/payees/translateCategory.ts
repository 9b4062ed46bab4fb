import { builtInCategories, type Category } from './bankRow'
import { bankCategories } from './lists/bankCategories'
import { broadCategories } from './lists/broadCategories'
import { merchantCodes } from './lists/merchantCodes'
import { exactFinder, labelled, phrasesIn } from './phrases'
import { recognisePayee } from './recognisePayee'

// "Bars, cafés & restaurants", "Gas y luz"
const joiningWord = /[,&+・、]| (?:and|und|et|y|e|en|och|og|ja|i|a|és|ve|și|и|та|και|dan) /i
const unjoined = (name: string): string => name.replaceAll('_', ' ').split(joiningWord).join(' ')

/** "Essen & Trinken" and "Essen und Trinken" are one name. */
function nameFinder<Meaning>(names: [string, Meaning][]): (name: string) => Meaning | undefined {
  let find: ((name: string) => Meaning | undefined) | undefined
  // Most files have no categories, so the index waits until one does.
  return (name) => (find ??= exactFinder(names.map(([each, meaning]) => [unjoined(each), meaning])))(unjoined(name))
}

const categoryOfName = nameFinder([
  ...labelled(bankCategories),
  ...builtInCategories.map((name): [string, Category] => [name, name]),
])
const broadFinders = broadCategories.map(([within, names]) =>
  nameFinder(phrasesIn(names).map((name): [string, Category[]] => [name, within])),
)
const categoriesWithin = (name: string): Category[] => broadFinders.flatMap((find) => find(name) ?? [])
const codeRanges = labelled(merchantCodes).map(([range, category]) => ({
  first: range.slice(0, 4),
  last: range.slice(-4),
  category,
}))

const longestName = 200

/** A name that the list lacks may hold a telling word, as "Assurance habitation" does. */
function categoryOfWords(name: string): Category | undefined {
  const { category, evidence } = recognisePayee(name, name)
  return evidence === 'purpose' || evidence === 'trade' ? category : undefined
}

/** "Fuel and parking" is Transport. "Education and health" is whichever of the two the payee is `listed` under. */
function categoryOfParts(name: string, listed?: Category): Category | undefined {
  const names = name.split(joiningWord)
  const parts = new Set(names.map((part) => categoryOfName(part) ?? categoryOfWords(part)))
  if (listed && (parts.has(listed) || names.some((part) => categoriesWithin(part).includes(listed)))) return listed
  if (parts.has('Eating out')) parts.delete('Coffee')
  if ([...parts][0]) parts.delete(undefined)
  return parts.size === 1 ? [...parts][0] : undefined
}

/**
 * Our category for a bank's own, or for a merchant category code, where they plainly mean the same. In a path such as
 * "Food & Dining:Groceries", the narrowest part that we know decides. Where the bank's takes in several of ours, as
 * "Home" does, the one that the payee is `listed` under chooses among them.
 */
export function translateCategory(cell: string, listed?: Category): Category | undefined {
  const code = /^(?:mcc\W*)?(\d{4})\b/i.exec(cell.trim())?.[1]
  const narrowed = (name: string): Category | undefined => categoriesWithin(name).find((each) => each === listed)
  if (code) return narrowed(code) ?? codeRanges.find(({ first, last }) => first <= code && code <= last)?.category
  if (!cell || cell.length > longestName) return undefined
  const steps = cell
    .split(/[:>/|-]/)
    .reverse()
    .flatMap((step) => step.split(/[()]/))
  const named = (name: string): Category | undefined => narrowed(name) ?? categoryOfName(name)
  return named(cell) ?? steps.map((name) => named(name) ?? categoryOfParts(name, listed)).find(Boolean)
}
