import { batchesOf } from '@va/contract/lists'
import { type } from 'arktype'
import CRC32 from 'crc-32'
import { sql } from 'drizzle-orm'
import { readJson, type Db } from '../db/database'

// Edits reach another device only in a backup, so they are stamped only when one is made or restored: each field that
// differs from last time gains a random stamp. A copy that has all of another's stamps is the newer one, and where each
// has a stamp of its own, both were changed. That takes no clock, and no device id that a cloned phone could share.

const Subject = type(
  "'records' | 'accounts' | 'rules' | 'budgets' | 'facts' | 'threads' | 'settings' | 'answers' | 'saved'",
)
export type Subject = typeof Subject.infer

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
}

/** By field. */
type Lists = Record<string, string[]>

/** `rivals` are the values that lost a conflict, until the user settles it. `sums` tell a change, and stay on the device. */
type Version = { stamps: Lists; sums: Record<string, number>; rivals?: Lists }

const Lists = type.Record('string', 'string[]').narrow((lists) => !Object.keys(lists).some((field) => field in {}))

export const ArrivingVersion = type({ '+': 'delete', subject: Subject, id: 'string', stamps: Lists, 'rivals?': Lists })
type ArrivingVersion = typeof ArrivingVersion.infer

export type Side = 'ours' | 'theirs'

export type Comparison = {
  /** The side that has seen all of the other's edits to a field, if only one has. */
  newer: (field: string) => Side | undefined
  differs: (field: string) => boolean
  /** Whether the backup has another value, which is to show. */
  takesTheirs: (field: string) => boolean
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
  stamped: () => ArrivingVersion[]
  store: (db: Db) => Promise<void>
}

const none: Version = { stamps: {}, sums: {} }
const keyOf = (subject: Subject, id: string): string => `${subject} ${id}`
const union = (...lists: (string[] | undefined)[]): string[] => [...new Set(lists.flatMap((list) => list ?? []))]
const hasAll = (list: string[] = [], wanted: string[] = []): boolean => wanted.every((each) => list.includes(each))
const newStamp = async (db: Db): Promise<string> => (await db.get<[string]>(sql`SELECT hex(randomblob(6))`))[0]

function sumsOf(values: Values): Version['sums'] {
  const sums: Version['sums'] = {}
  for (const [field, value] of Object.entries(values)) if (value !== undefined) sums[field] = CRC32.str(value)
  return sums
}

/** The same version if no value has changed. */
function withStamp(version: Version, values: Values, stamp: string): Version {
  const sums = sumsOf(values)
  const changed = Object.keys({ ...version.sums, ...sums }).filter((field) => sums[field] !== version.sums[field])
  if (changed.length === 0) return version
  const stamps = { ...version.stamps }
  for (const field of changed) stamps[field] = [...(stamps[field] ?? []), stamp]
  return { ...version, stamps, sums }
}

type Row = Version & { subject: Subject; id: string }

const readRows = (db: Db, where = sql`true`): Promise<Row[]> =>
  readJson(
    db,
    sql`SELECT json_group_array(json_set(version, '$.subject', subject, '$.id', id)) FROM versions WHERE ${where}`,
  )

async function putRows(db: Db, rows: Row[]): Promise<void> {
  for (const some of batchesOf(rows, 2000))
    await db.run(sql`
      REPLACE INTO versions SELECT value ->> 'subject', value ->> 'id', json_remove(value, '$.subject', '$.id')
      FROM json_each(${JSON.stringify(some)})`)
}

type Arriving = { versions: ArrivingVersion[]; createdAt: string; isStamped: boolean }

export async function openHistory(db: Db, backup?: Arriving): Promise<History> {
  const stored = new Map((await readRows(db)).map((row) => [keyOf(row.subject, row.id), row]))
  const arriving = new Map(backup?.versions.map((each) => [keyOf(each.subject, each.id), each]))
  const seen = new Map<string, Row>()
  const stamp = await newStamp(db)

  function keep(subject: Subject, id: string, version: Version): void {
    const [key, row] = [keyOf(subject, id), stored.get(keyOf(subject, id))]
    if (version === row) seen.set(key, row)
    else if (row || Object.keys(version.stamps).length > 0) seen.set(key, { ...version, subject, id })
  }

  const ourVersion = (subject: Subject, id: string, values: Values): Version =>
    withStamp(seen.get(keyOf(subject, id)) ?? stored.get(keyOf(subject, id)) ?? none, values, stamp)

  // All that an older backup holds counts as one edit, so that restoring it twice adds nothing.
  const theirVersion = (subject: Subject, id: string, values: Values): Omit<Version, 'sums'> =>
    arriving.get(keyOf(subject, id)) ?? withStamp(none, values, backup?.createdAt ?? '')

  function compare<Item>(tracked: Tracked<Item>, ourItem: Item, theirItem: Item, known?: Side): Merging<Item> {
    const { subject, idOf, valuesOf, asks = () => true, changedAt } = tracked
    const values = { ours: valuesOf(ourItem), theirs: valuesOf(theirItem) }
    const versions = {
      ours: ourVersion(subject, idOf(ourItem), values.ours),
      theirs: theirVersion(subject, idOf(theirItem), values.theirs),
    }
    const { ours, theirs } = versions
    const fields = Object.keys({ ...ours.stamps, ...theirs.stamps })
    const isDatedLater = !backup?.isStamped && changedAt !== undefined && changedAt(theirItem) > changedAt(ourItem)

    function newer(field: string): Side | undefined {
      const weHaveAll = hasAll(ours.stamps[field], theirs.stamps[field])
      if (known ?? weHaveAll === hasAll(theirs.stamps[field], ours.stamps[field])) return known
      return weHaveAll ? 'ours' : 'theirs'
    }
    const differs = (field: string): boolean => values.ours[field] !== values.theirs[field]
    const isSetOn = (side: Side, field: string): boolean => values[side][field] !== undefined

    function takesTheirs(field: string): boolean {
      if (!differs(field)) return false
      // Where one side cleared a field and the other changed it, the value stays.
      return newer(field)
        ? newer(field) === 'theirs'
        : isSetOn('theirs', field) && (!isSetOn('ours', field) || isDatedLater)
    }

    function settleOn(item: Item): void {
      const merged = valuesOf(item)
      const version: Version = { stamps: {}, sums: sumsOf(merged) }
      for (const field of union(fields, Object.keys(version.sums))) {
        const sides = (['ours', 'theirs'] as const).filter((side) => (newer(field) ?? side) === side)
        const stamps = union(ours.stamps[field], theirs.stamps[field])
        // Two values must never have the same stamps.
        const isTaken = (['ours', 'theirs'] as const).some(
          (side) => hasAll(versions[side].stamps[field], stamps) && values[side][field] !== merged[field],
        )
        version.stamps[field] = isTaken ? union(stamps, [`${stamp}+`]) : stamps
        const held = sides.flatMap((side) => [values[side][field] ?? [], versions[side].rivals?.[field] ?? []].flat())
        const rivals = union(held).filter((value) => value !== merged[field])
        if (rivals.length > 0 && asks(field)) version.rivals = { ...version.rivals, [field]: rivals }
      }
      keep(subject, idOf(ourItem), version)
    }

    const clashes = fields.filter(
      (field) => differs(field) && !newer(field) && isSetOn('ours', field) && isSetOn('theirs', field),
    )
    return { newer, differs, takesTheirs, clashes, settleOn }
  }

  const adopt: History['adopt'] = ({ subject, idOf, valuesOf }, item) => {
    const values = valuesOf(item)
    keep(subject, idOf(item), { ...theirVersion(subject, idOf(item), values), sums: sumsOf(values) })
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
    stamp: ({ subject, idOf, valuesOf }, item) =>
      keep(subject, idOf(item), ourVersion(subject, idOf(item), valuesOf(item))),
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
  (await readRows(db, sql`version -> 'rivals' NOTNULL`)).flatMap(({ subject, id, rivals: all = {} }) =>
    Object.entries(all).map(([field, rivals]) => ({ subject, id, field, rivals })),
  )

/** The choice is an edit, so that it settles the same conflict on the other device too. */
export async function endRivalry(db: Db, { subject, id, field }: Omit<Rivalry, 'rivals'>): Promise<void> {
  const [row] = await readRows(db, sql`subject = ${subject} AND id = ${id}`)
  if (!row) return
  const { [field]: ended, ...rivals } = row.rivals ?? {}
  const stamps = { ...row.stamps, [field]: union(row.stamps[field], [await newStamp(db)]) }
  await putRows(db, [{ ...row, stamps, rivals: Object.keys(rivals).length > 0 ? rivals : undefined }])
}
