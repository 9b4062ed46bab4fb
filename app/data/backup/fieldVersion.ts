import { type } from 'arktype'

// Edits reach another device only in a backup, so they are stamped only when one is made or restored: each field that
// differs from last time gains a random stamp. A copy that knows of an edit and no longer holds it has replaced it. That
// takes no clock, and no device id that a cloned phone could share.

export const FieldVersion = type({
  '+': 'delete',
  /** Of every edit that this copy knows of. */
  stamps: 'string[]',
  /** Of the edits that gave it its value, unless that was the last one. */
  'from?': 'string[]',
  /** The stamp and the value of each edit that lost a conflict, until the user settles it. */
  'rivals?': type(['string', 'string']).array(),
})
export type FieldVersion = typeof FieldVersion.infer

export type Side = 'ours' | 'theirs'
export const otherThan = (side: Side): Side => (side === 'ours' ? 'theirs' : 'ours')
const sides = ['ours', 'theirs'] as const

/** A field on the device and in a backup. A cleared one has no value. */
export type Copies = Record<Side, FieldVersion & { value?: string }>
type Edit = [stamp: string, value: string | undefined]

export const afterEdit = (version: FieldVersion | undefined, stamp: string): FieldVersion => ({
  stamps: [...(version?.stamps ?? []), stamp],
  ...(version?.rivals && { rivals: version.rivals }),
})

const originsOf = ({ stamps, from }: FieldVersion): string[] => from ?? stamps.slice(-1)

const editsIn = (copy: Copies[Side]): Edit[] => [
  ...originsOf(copy).map((stamp): Edit => [stamp, copy.value]),
  ...(copy.rivals ?? []),
]

const hasReplaced = (copy: Copies[Side], stamp: string): boolean =>
  copy.stamps.includes(stamp) && !editsIn(copy).some(([held]) => held === stamp)

/** The side whose value came after the other's. There is none if both were changed, or neither. */
export function newerSide(copies: Copies): Side | undefined {
  function only(isTrue: (own: Copies[Side], other: Copies[Side]) => boolean): Side | undefined {
    const found = sides.filter((side) => isTrue(copies[side], copies[otherThan(side)]))
    return found.length === 1 ? found[0] : undefined
  }
  return (
    only((own, other) => other.stamps.every((stamp) => own.stamps.includes(stamp))) ??
    only((own, other) => originsOf(other).every((stamp) => hasReplaced(own, stamp)))
  )
}

/** The version of the `value` that was made of two copies. `known` is a side that has replaced all of the other's edits. */
export function joinVersions(copies: Copies, value: string | undefined, fresh: string, known?: Side): FieldVersion {
  const standing = new Map(
    known
      ? editsIn(copies[known])
      : sides.flatMap((side) =>
          editsIn(copies[side]).filter(([stamp]) => !hasReplaced(copies[otherThan(side)], stamp)),
        ),
  )
  const stamps = [...new Set([...copies.ours.stamps, ...copies.theirs.stamps])]
  const from = [...standing].flatMap(([stamp, held]) => (held === value ? stamp : []))
  const rivals = [...standing].filter((edit): edit is [string, string] => edit[1] !== undefined && edit[1] !== value)
  // A copy that knows as much and shows another value could otherwise never tell that this one is newer.
  const isTied = sides.some((side) => copies[side].stamps.length === stamps.length && copies[side].value !== value)
  if (isTied || from.length === 0) stamps.push(fresh)
  const isFromLast = from.every((stamp) => stamp === stamps.at(-1))
  return { stamps, ...(!isFromLast && { from }), ...(rivals.length > 0 && { rivals }) }
}
