import { type } from 'arktype'
import { isFields } from '../../json'
import { definitionOf } from '../../kit'
import { limits } from '../../limits'
import { hasMarkup } from '../../markup/plainText'
import { queryOf } from '../../query/meaning'
import { capitalised } from '../../text'
import { parseWritten } from '../shorthand'
import { cellsOf, cellsRead, isHeading, mainList, setField, toWritten, type Item, type Part } from './part'
import { bestOf, EditProblem, holding, patternsFor, quoted, replaceInProse, replaceLines, spansOf } from './words'

/** A model may point at an item by quoting all of it. */
const Words = type('string | number | unknown[]').pipe((words) => cellsOf(words).join(' '))

export const ItemStep = type({
  '+': 'reject',
  /** The one list to look in or add to, by its key. */
  'in?': 'string',
  'add?': 'unknown[] | string',
  'find?': Words,
  'put?': 'unknown[] | string | number',
  /** Replaces the words wherever they stand. */
  'all?': 'boolean',
  'after?': Words,
  'before?': Words,
  'swap?': [Words, Words],
  /** The first cells of what is swapped stay, as the days of a plan do. */
  'keep?': 'boolean',
  /** Whether what is put is the same item in other words, and so keeps its tick. Without it, the words decide. */
  'same?': 'boolean',
  'remove?': 'true',
  /** A whole list, each item with the place that it had. Words cannot tell twins apart, and a hand can. */
  'arrange?': type({ value: 'unknown', was: 'number | null' }).array(),
})
type Step = typeof ItemStep.infer

/** Takes a step inside one component. */
export function changeItems(part: Part, step: Step): void {
  const { add, find, swap, arrange, remove, put = remove && [] } = step
  if (arrange) return void part.lists.set(listNamed(part, step.in) ?? part.type, arrange)
  if (swap) return swapItems(findItem(part, swap[0], step), findItem(part, swap[1], step), step.keep)
  if (add !== undefined && put === undefined)
    return addItems(part, typeof add === 'string' ? [add] : add, { after: find, ...step })
  const isMove = step.after !== undefined || step.before !== undefined
  if (find === undefined || (put === undefined && !isMove)) throw new EditProblem('It needs both "find" and "put".')

  if (isMove) moveItem(part, find, step)
  if (Array.isArray(put)) replaceItem(part, find, put, step)
  else if (put !== undefined) replaceWords(part, find, String(put), step)
  if (add !== undefined) changeItems(part, { add, in: step.in })
}

/** A list goes by its key in the shorthand. The head, whose key is the type, also goes by the name of its prop. */
function listNamed(part: Part, name: string | undefined): string | undefined {
  if (name === undefined || part.fields[name] !== undefined) return name
  return name in definitionOf(part.type).expand([], {}) && part.lists.has(part.type) ? part.type : name
}

type Found = { items: Item[]; item: Item; cells: string[] }

function itemsIn(part: Part, step: Step): Found[] {
  const named = listNamed(part, step.in)
  const read = definitionOf(part.type).cellsRead?.(part.fields)
  return [...part.lists]
    .filter(([key]) => key !== part.computed && key === (named ?? key))
    .flatMap(([, items]) =>
      items.map((item) => ({ items, item, cells: cellsRead(part.type, item.value).slice(0, read) })),
    )
}

/** What was there before the edit comes first, so that "A to B, then B to A" finds one item each time. */
const preferringOld = <Each extends { item?: Item }>(found: Each[]): Each[] =>
  bestOf(
    found,
    ({ item }) => !item || item.index !== undefined,
    () => true,
  )

function theOne<Each>(part: Part, words: string, found: Each[], describe: (each: Each) => unknown): Each {
  const [first] = found
  if (found.length === 1 && first) return first
  if (found.length === 0) throw new EditProblem(`Nothing that you wrote in ${part.id} holds ${quoted(words)}.`)
  const some = found.slice(0, 3).map(describe).map(quoted).join(', ')
  throw new EditProblem(`${quoted(words)} is in ${found.length} places of ${part.id}: ${some}. Quote more of one.`)
}

const findItem = (part: Part, words: string, step: Step): Found =>
  theOne(
    part,
    words,
    preferringOld(holding(itemsIn(part, step), cellsRead(part.type, words).join(''))),
    ({ item }) => item.value,
  )

/** Where a heading comes with the items, those after them stay under their own. */
function insert(part: Part, items: Item[], at: number, added: Item[]): void {
  const above = items.slice(0, at).findLast((item) => isHeading(part, item))
  const resumed = above && added.some((item) => isHeading(part, item)) && !isHeading(part, items[at] ?? above)
  items.splice(at, 0, ...added, ...(resumed ? [{ value: above.value }] : []))
}

function insertBeside(part: Part, added: Item[], step: Step): void {
  const { items, item } = findItem(part, step.before ?? step.after ?? '', step)
  insert(part, items, items.indexOf(item) + (step.before === undefined ? 1 : 0), added)
}

function addItems(part: Part, values: unknown[], step: Step): void {
  const key = listNamed(part, step.in) ?? mainList(part) ?? part.type
  const [items, head] = [part.lists.get(key), part.fields[key]]
  const props = parseWritten(toWritten(part))?.component.props ?? {}
  if (key === part.computed || queryOf({ props }))
    throw new EditProblem(`The items of ${part.id} are filled in, so none can be added.`)

  const added = asItems(values, key === 'rows').map((value) => ({ value }))
  const beside = step.before ?? step.after
  // A text or a piece of code is one prop, named as its type is. Its items are its lines.
  if (typeof head === 'string' && part.type in props) return addLines(part, head, cellsOf(values), step)
  if (!items) setField(part, key, head === undefined ? [] : [head])
  if (beside === undefined) part.lists.get(key)?.push(...added)
  else insertBeside(part, added, step)
}

/** A row is never a bare cell, so bare cells are one row that lacks its brackets. */
const asItems = (values: unknown[], areRows: boolean): unknown[] =>
  areRows && values.length > 0 && !values.some(Array.isArray) ? [values] : values

function addLines(part: Part, text: string, lines: string[], step: Step): void {
  const beside = step.before ?? step.after
  const gap = text.includes('\n\n') && !isCode(part) && !/^[-*•\d]/.test(lines[0] ?? '') ? '\n\n' : '\n'
  const span = beside === undefined ? { from: 0, to: text.length } : findWords(part, beside, step).span
  const start = text.slice(0, span.from).lastIndexOf('\n') + 1
  const at = step.before === undefined ? `${text}\n`.indexOf('\n', span.to - 1) : start
  const added = step.before === undefined ? gap + lines.join(gap) : lines.join(gap) + gap
  setField(part, part.type, text.slice(0, at) + added + text.slice(at))
}

function moveItem(part: Part, words: string, step: Step): void {
  const { items, item } = findItem(part, words, step)
  items.splice(items.indexOf(item), 1)
  insertBeside(part, [{ ...item, isOrphan: false }], step)
}

function swapItems(one: Found, other: Found, keepsFirstCell = false): void {
  if (one.item === other.item || one.items !== other.items) throw new EditProblem('Swap two items of one list.')
  const inPlaceOf = ({ value }: Item, coming: Item): Item =>
    keepsFirstCell && Array.isArray(value) && Array.isArray(coming.value)
      ? { value: [value[0], ...coming.value.slice(1)] }
      : coming
  const [i, j] = [one.items.indexOf(one.item), one.items.indexOf(other.item)]
  one.items[i] = inPlaceOf(one.item, other.item)
  one.items[j] = inPlaceOf(other.item, one.item)
}

const standsFor = ({ was, index }: Item, same?: boolean): Item['was'] =>
  same === undefined ? undefined : same ? (was ?? index) : null

function replaceItem(part: Part, words: string, values: unknown[], step: Step): void {
  const text = part.fields[part.type]
  if (part.lists.size === 0 && typeof text === 'string') {
    const { span, cell, write } = findWords(part, words, step)
    return write(replaceLines(cell, span, cellsOf(values), isCode(part)))
  }
  const { items, item } = findItem(part, words, step)
  const at = items.indexOf(item)
  const added = asItems(values, items === part.lists.get('rows')).map((value, i) => ({
    value,
    was: i === 0 ? standsFor(item, step.same) : undefined,
  }))
  items.splice(at, 1)
  if (!isHeading(part, item)) return insert(part, items, at, added)
  items.splice(at, 0, ...added)
  // A heading takes its items with it, unless a later step moves them.
  for (const next of added.length === 0 ? items.slice(at) : []) {
    if (isHeading(part, next)) break
    next.isOrphan = true
  }
}

const isCode = ({ type }: Part): boolean => definitionOf(type).literal?.includes(type) ?? false

/** Keys that choose a look, and that nobody reads. */
const unread = ['id', 'as', 'lang', 'tone', 'image', 'chart']

type Cell = { cell: string; item?: Item; write: (text: string) => void }

/** Each string and number in a value, with a way to write another in its place. The value itself is never changed. */
function cellsIn(read: () => unknown, write: (value: unknown) => void): Cell[] {
  const value = read()
  if (typeof value === 'string') return [{ cell: value, write }]
  if (typeof value === 'number')
    return [{ cell: String(value), write: (text) => write(String(Number(text)) === text ? Number(text) : text) }]
  if (!Array.isArray(value) && !isFields(value)) return []
  return Object.keys(value).flatMap((key) =>
    cellsIn(
      () => (read() as Record<string, unknown>)[key],
      (inner) => write(Object.assign(Array.isArray(value) ? [] : {}, read(), { [key]: inner })),
    ),
  )
}

type Occurrence = Cell & { span: ReturnType<typeof spansOf>[number] }

function occurrencesOf(part: Part, words: string, step: Step): Occurrence[] {
  const named = listNamed(part, step.in)
  const inItems = itemsIn(part, step).flatMap(({ item, cells }) => {
    const write = (value: unknown): Item =>
      Object.assign(item, { value, was: standsFor(item, step.same), index: undefined })
    return cellsIn(() => item.value, write)
      .slice(0, cells.length)
      .map((cell) => ({ ...cell, item }))
  })
  const inProps = Object.keys(part.fields)
    .filter((key) => !part.lists.has(key) && !unread.includes(key) && key !== part.computed && key === (named ?? key))
    .flatMap((key) =>
      cellsIn(
        () => part.fields[key],
        (value) => setField(part, key, value),
      ),
    )
  const [exact = [], loose = []] = patternsFor(words, definitionOf(part.type).withoutBraces).map((pattern) =>
    [...inItems, ...inProps].flatMap((each) => spansOf(each.cell, pattern).map((span) => ({ ...each, span }))),
  )
  return exact.length > 0 && (!step.all || isCode(part) || loose.length < exact.length) ? exact : loose
}

function findWords(part: Part, words: string, step: Step): Occurrence {
  const found = bestOf(
    occurrencesOf(part, words, step),
    ({ cell, span }) => !/[\p{L}\p{N}]/u.test(cell.slice(0, span.from) + cell.slice(span.to)),
    () => true,
  )
  return theOne(part, words, preferringOld(found), ({ cell, span }) => cell.slice(Math.max(0, span.from - 20)))
}

function replaceWords(part: Part, words: string, put: string, step: Step): void {
  const everywhere = step.all ? occurrencesOf(part, words, step).filter(({ span }) => span.isWhole) : []
  if (everywhere.length > limits.editSteps || everywhere.length * put.length > limits.replyCharacters)
    throw new EditProblem(`${quoted(words)} is in too many places. Write the component again.`)
  const found = everywhere.length > 0 ? everywhere : [findWords(part, words, step)]
  const texts = new Map<Cell['write'], string>()
  // From the end, so that the earlier spans of a text stay where they were found.
  for (const { cell, span, write } of found.reverse()) {
    const text = texts.get(write) ?? cell
    const isLiteral = isCode(part) || part.literal.has(cell)
    const isProse = !isLiteral && (put === '' || hasMarkup(cell))
    const opensSentence =
      !isCode(part) && words !== capitalised(words) && cell.startsWith(capitalised(words), span.from)
    const cased = opensSentence ? capitalised(put) : put
    const changed = isProse ? replaceInProse(text, span, cased) : text.slice(0, span.from) + cased + text.slice(span.to)
    if (isLiteral) part.literal.add(changed)
    texts.set(write, changed)
  }
  for (const [write, text] of texts) write(text)
}
