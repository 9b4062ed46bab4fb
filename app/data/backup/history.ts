import { batchesOf } from '@va/contract/lists'
import { type } from 'arktype'
import CRC32 from 'crc-32'
import { sql, type SQL } from 'drizzle-orm'
import { eachPage, readJson, type Db } from '../db/database'
import { afterEdit, FieldVersion, joinVersions, newerSide, type Copies, type Side } from './fieldVersion'
import { stampOfOldTick } from './stateFields'

/** An item's version, as a backup holds it. */
export const Version = type({
  '+': 'delete',
  subject: "'records' | 'accounts' | 'rules' | 'budgets' | 'facts' | 'threads' | 'settings' | 'answers' | 'saved'",
  id: 'string',
  fields: type.Record('string', FieldVersion).narrow((fields) => !Object.keys(fields).some((field) => field in {})),
})
type Version = typeof Version.infer
export type Subject = Version['subject']

/** `sums` tell which fields have changed since. They stay on the device. */
type Row = Version & { sums: Record<string, number> }

/** What the user has set of one item, by field. */
export type Values = Record<string, string | undefined>

/** How the items of one subject are told apart and compared. */
export type Tracked<Item> = {
  subject: Subject
  idOf: (item: Item) => string
  valuesOf: (item: Item) => Values
  /** Whether the user is asked when both sides changed this field. They are, unless this says otherwise. */
  asks?: (field: string) => boolean
  /** For a backup from before stamps, where the time chooses which of two values shows until the user does. */
  changedAt?: (item: Item) => string
  /** What the user knows an item by, if it can be ticked. */
  nameOf?: (item: Item) => string | undefined
}

export type Comparison = {
  newer: (field: string) => Side | undefined
  differs: (field: string) => boolean
  /** Whether the backup has another value, which is to show. */
  takesTheirs: (field: string) => boolean
  /** Whether both sides had the field, and each cleared it without knowing that the other had. */
  isClearedOnBoth: (field: string) => boolean
  /** The fields that each side set to a value of its own. */
  clashes: string[]
}

type Merging<Item> = Comparison & {
  /** Notes what was made of the two. */
  settleOn: (merged: Item) => void
}

/** The versions of one account, in memory for one backup or one restore. */
export type History = {
  /** Stamps an item for a backup. */
  stamp: <Item>(tracked: Tracked<Item>, item: Item) => void
  /** For an item that only the backup has. */
  adopt: <Item>(tracked: Tracked<Item>, item: Item) => void
  /** `known` is the newer side, where something other than stamps proves that. */
  compare: <Item>(tracked: Tracked<Item>, ours: Item, theirs: Item, known?: Side) => Merging<Item>
  /** Of items with one field: those that only the backup has, or of which its copy is to show. */
  choose: <Item>(tracked: Tracked<Item>, own: Item[], theirs: Item[]) => Item[]
  /** The names of the items that took a tick from a backup which cannot say whether it was removed here since. */
  reticked: Set<string>
  stamped: () => Version[]
  store: (db: Db) => Promise<void>
}

const batch = 2000
const keyOf = ({ subject, id }: Pick<Version, 'subject' | 'id'>): string => `${subject} ${id}`
const newStamp = async (db: Db): Promise<string> => (await db.get<[string]>(sql`SELECT hex(randomblob(6))`))[0]

function sumsOf(values: Values): Row['sums'] {
  const sums: Row['sums'] = {}
  for (const [field, value] of Object.entries(values)) if (value !== undefined) sums[field] = CRC32.str(value)
  return sums
}

/** The same row if no value has changed. */
function withStamp(row: Row, values: Values, stamp: string): Row {
  const sums = sumsOf(values)
  const changed = Object.keys({ ...row.sums, ...sums }).filter((field) => sums[field] !== row.sums[field])
  if (changed.length === 0) return row
  const fields = { ...row.fields }
  for (const field of changed) fields[field] = afterEdit(fields[field], stamp)
  return { ...row, fields, sums }
}

const readRows = (db: Db, where: SQL): Promise<Row[]> =>
  readJson(
    db,
    sql`SELECT json_group_array(json_set(version, '$.subject', subject, '$.id', id))
      FROM (SELECT * FROM versions WHERE ${where})`,
  )

async function putRows(db: Db, rows: Row[]): Promise<void> {
  for (const some of batchesOf(rows, batch)) {
    const tuples = some.map(({ subject, id, fields, sums }) => [
      ...[subject, id, Object.values(fields).some(({ rivals }) => rivals)],
      { fields, sums },
    ])
    await db.run(sql`REPLACE INTO versions
      SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(${JSON.stringify(tuples)})`)
  }
}

type Arriving = { versions: Version[]; createdAt: string; isStamped: boolean }

export async function openHistory(db: Db, backup?: Arriving): Promise<History> {
  const stored = new Map<string, Row>()
  await eachPage<Row>(
    (last) =>
      readRows(
        db,
        sql`(subject, id) > (${last?.subject ?? ''}, ${last?.id ?? ''}) ORDER BY subject, id LIMIT ${batch}`,
      ),
    (rows) => rows.forEach((row) => stored.set(keyOf(row), row)),
  )
  const arriving = new Map(backup?.versions.map((each) => [keyOf(each), each.fields]))
  const seen = new Map<string, Row>()
  const reticked = new Set<string>()
  const [stamp, mergeStamp] = [await newStamp(db), await newStamp(db)]

  function keep(row: Row): void {
    if (stored.has(keyOf(row)) || Object.keys(row.fields).length > 0) seen.set(keyOf(row), row)
  }

  const blank = (subject: Subject, id: string): Row => ({ subject, id, fields: {}, sums: {} })

  function ourRow(subject: Subject, id: string, values: Values): Row {
    const key = keyOf({ subject, id })
    return withStamp(seen.get(key) ?? stored.get(key) ?? blank(subject, id), values, stamp)
  }

  // All that an older backup holds counts as one edit, so that restoring it twice adds nothing.
  const theirFields = (subject: Subject, id: string, values: Values): Row['fields'] =>
    arriving.get(keyOf({ subject, id })) ??
    Object.fromEntries(
      Object.entries(values).flatMap(([field, value]) =>
        value === undefined ? [] : [[field, { stamps: [stampOfOldTick(field, value) ?? backup?.createdAt ?? ''] }]],
      ),
    )

  function compare<Item>(tracked: Tracked<Item>, ourItem: Item, theirItem: Item, known?: Side): Merging<Item> {
    const { subject, idOf, valuesOf, asks = () => true, changedAt, nameOf } = tracked
    const [ours, theirs] = [valuesOf(ourItem), valuesOf(theirItem)]
    const [row, arrived] = [ourRow(subject, idOf(ourItem), ours), theirFields(subject, idOf(theirItem), theirs)]
    const isDatedLater = !backup?.isStamped && changedAt !== undefined && changedAt(theirItem) > changedAt(ourItem)
    const copiesOf = (field: string): Copies => ({
      ours: { stamps: [], ...row.fields[field], value: ours[field] },
      theirs: { stamps: [], ...arrived[field], value: theirs[field] },
    })
    const newer = (field: string): Side | undefined => known ?? newerSide(copiesOf(field))
    const differs = (field: string): boolean => ours[field] !== theirs[field]
    const isSetOnBoth = (field: string): boolean => ours[field] !== undefined && theirs[field] !== undefined

    function takesTheirs(field: string): boolean {
      if (!differs(field)) return false
      if (newer(field)) return newer(field) === 'theirs'
      // Where one side cleared a field and the other changed it, the value stays.
      return isSetOnBoth(field) ? isDatedLater : ours[field] === undefined
    }

    function isClearedOnBoth(field: string): boolean {
      const copies = Object.values(copiesOf(field))
      const { size } = new Set(copies.flatMap(({ stamps }) => stamps))
      return copies.every(({ value, stamps }) => value === undefined && stamps.length < size)
    }

    function settleOn(item: Item): void {
      const merged = valuesOf(item)
      const isNewTick = (field: string): boolean =>
        ours[field] === undefined && stampOfOldTick(field, merged[field]) !== undefined && takesTheirs(field)
      const name = !backup?.isStamped && !known && Object.keys(merged).some(isNewTick) && nameOf?.(item)
      if (name) reticked.add(name)
      const [sums, fields] = [sumsOf(merged), { ...row.fields }]
      for (const field of Object.keys({ ...fields, ...arrived, ...sums })) {
        const { rivals, ...joined } = joinVersions(copiesOf(field), merged[field], mergeStamp, known)
        fields[field] = rivals && asks(field) ? { ...joined, rivals } : joined
      }
      keep(JSON.stringify([fields, sums]) === JSON.stringify([row.fields, row.sums]) ? row : { ...row, fields, sums })
    }

    const clashes = Object.keys(ours).filter((field) => differs(field) && isSetOnBoth(field) && !newer(field))
    return { newer, differs, takesTheirs, isClearedOnBoth, clashes, settleOn }
  }

  const adopt: History['adopt'] = ({ subject, idOf, valuesOf }, item) => {
    const [id, values] = [idOf(item), valuesOf(item)]
    keep({ subject, id, fields: theirFields(subject, id, values), sums: sumsOf(values) })
  }

  const choose: History['choose'] = (tracked, own, list) => {
    const byId = new Map(own.map((item) => [tracked.idOf(item), item]))
    return list.filter((theirs) => {
      const ours = byId.get(tracked.idOf(theirs))
      if (!ours) {
        adopt(tracked, theirs)
        return true
      }
      const { takesTheirs, settleOn } = compare(tracked, ours, theirs)
      const isTaken = Object.keys(tracked.valuesOf(theirs)).some(takesTheirs)
      settleOn(isTaken ? theirs : ours)
      return isTaken
    })
  }

  return {
    compare,
    adopt,
    choose,
    reticked,
    stamp: ({ subject, idOf, valuesOf }, item) => keep(ourRow(subject, idOf(item), valuesOf(item))),
    stamped: () => [...seen.values()].map(({ sums, ...version }) => version),
    store: (db) =>
      putRows(
        db,
        [...seen].flatMap(([key, row]) => (row === stored.get(key) ? [] : row)),
      ),
  }
}

export type Rivalry = { subject: Subject; id: string; field: string; rivals: string[] }

export const listRivalries = async (db: Db): Promise<Rivalry[]> =>
  (await readRows(db, sql`has_rivals`)).flatMap(({ subject, id, fields }) =>
    Object.entries(fields).flatMap(([field, { rivals }]) =>
      rivals ? { subject, id, field, rivals: [...new Set(rivals.map(([, value]) => value))] } : [],
    ),
  )

/** The choice is an edit, so that it settles the same conflict on the other device too. */
export async function endRivalry(db: Db, { subject, id, field }: Rivalry): Promise<void> {
  const [row] = await readRows(db, sql`subject = ${subject} AND id = ${id}`)
  if (!row) return
  const { stamps } = afterEdit(row.fields[field], await newStamp(db))
  await putRows(db, [{ ...row, fields: { ...row.fields, [field]: { stamps } } }])
}
