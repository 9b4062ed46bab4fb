import { sql } from 'kysely'
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'
import { after, type Database } from '../database/database'
import type { Caller } from '../http/caller'

export const turnLimits = {
  keptFor: '24 hours',
  /** How often a relay writes its turns' events and learns of cancels, and how often it reads for others' turns. */
  tickMs: 250,
  /** A turn that nobody reads from another relay is written no more often than this. */
  writeEveryMs: 1000,
  /** A silent turn is marked as alive this often. */
  beatMs: 2500,
  lostAfterMs: 8000,
  /** After an outage of PostgreSQL every turn looks lost, until its relay has had this long to write. */
  graceMs: 2000,
  bytesPerTurn: 4 * 1024 * 1024,
  /** Past this, a new ask erases the account's oldest finished turns. */
  bytesPerAccount: 16 * 1024 * 1024,
  /** Cancels in a day for which no ask came. */
  unaskedPerAccount: 1000,
} as const

/** A turn as its device names it. Each account has ids of its own. */
export type TurnName = Caller & { id: string }

/** A run of a turn's events, each a line of JSON. `last` is the number of its last, counting from 1. */
export type Chunk = { last: number; sealed: Buffer }

const [cipher, nonceBytes, tagBytes] = ['aes-256-gcm', 12, 16] as const

export function seal(lines: string[], last: number, key: Buffer): Chunk {
  const nonce = randomBytes(nonceBytes)
  const sealer = createCipheriv(cipher, key, nonce).setAAD(Buffer.from(String(last)))
  return { last, sealed: Buffer.concat([nonce, sealer.update(lines.join('\n')), sealer.final(), sealer.getAuthTag()]) }
}

export function unseal({ last, sealed }: Chunk, key: Buffer): string[] {
  const opener = createDecipheriv(cipher, key, sealed.subarray(0, nonceBytes))
    .setAAD(Buffer.from(String(last)))
    .setAuthTag(sealed.subarray(-tagBytes))
  return String(Buffer.concat([opener.update(sealed.subarray(nonceBytes, -tagBytes)), opener.final()])).split('\n')
}

/** Spends an id, and gives the new turn's serial number. Of all who try one id, on any relay, one succeeds. */
export async function claimTurn(db: Database, name: TurnName, keyHash: string): Promise<string | undefined> {
  const { userId, sessionId, id } = name
  const { rows } = await sql<{ serial: string }>`
    with spent as (
      insert into turn_ids (user_id, id, was_asked, expires_at) values (${userId}, ${id}, true, ${after(turnLimits.keptFor)})
      on conflict do nothing returning user_id, id
    ), evicted as (
      delete from turns where exists (select from spent) and serial = any(array(
        select serial from turns where serial in (
          select serial from (
            select serial, sum(bytes) over (order by serial desc) as held from turns where user_id = ${userId} and has_ended
          ) finished where held > ${turnLimits.bytesPerAccount}
        ) for update skip locked
      ))
    )
    insert into turns (user_id, id, session_id, key_hash) select user_id, id, ${sessionId}, ${keyHash} from spent
    returning serial`.execute(db)
  return rows[0]?.serial
}

/** For an ask that was refused, which may come again. If it was cancelled meanwhile, its id stays spent. */
export async function unclaimTurn(db: Database, serial: string): Promise<void> {
  await sql`
    with unclaimed as (delete from turns where serial = ${serial} returning user_id, id)
    delete from turn_ids where (user_id, id) in (select * from unclaimed)`.execute(db)
}

/** `isAdmitting`: its relay has yet to say whether the ask is within the limits. */
export type FoundTurn = { serial: string; isAdmitting: boolean }

/** Also tells the relay that runs the turn that someone is waiting for its writes. */
export async function findTurn(db: Database, name: TurnName, keyHash: string): Promise<FoundTurn | undefined> {
  const { rows } = await sql<FoundTurn>`
    update turns set is_followed = true from turn_ids
    where (turns.user_id, turns.id, key_hash) = (${name.userId}, ${name.id}, ${keyHash})
      and (turn_ids.user_id, turn_ids.id) = (turns.user_id, turns.id) and expires_at > now()
    returning serial, bytes = 0 and not has_ended and not ${looksLost} as "isAdmitting"`.execute(db)
  return rows[0]
}

const looksLost = sql`(alive_at < now() - ${`${turnLimits.lostAfterMs} ms`}::interval)`

/** The usual erasure, in one statement: a turn's row shows that its id is spent and its session not ended. */
export async function eraseOwnTurn(db: Database, { userId, id, sessionId }: TurnName): Promise<boolean> {
  const { numAffectedRows } =
    await sql`delete from turns where (user_id, id, session_id) = (${userId}, ${id}, ${sessionId})`.execute(db)
  return Boolean(numAffectedRows)
}

/** Spends the id, and erases its turn. Gives false if the account has spent too many ids without asking. */
export async function eraseTurn(db: Database, { userId, id }: TurnName): Promise<boolean> {
  const { rows } = await sql`
    with allowed as (
      select where exists (select from turn_ids where (user_id, id) = (${userId}, ${id}))
        or (select count(*) from turn_ids where user_id = ${userId} and not was_asked) < ${turnLimits.unaskedPerAccount}
    ), spent as (
      insert into turn_ids (user_id, id, was_asked, expires_at)
      select ${userId}, ${id}, false, ${after(turnLimits.keptFor)} from allowed on conflict do nothing
    )
    select true from allowed`.execute(db)
  // A statement of its own, so that it sees a claim which the one above had to wait for.
  await sql`delete from turns where (user_id, id) = (${userId}, ${id})`.execute(db)
  return rows.length > 0
}

export type Write = { serial: string; chunk?: Chunk; hasEnded: boolean }
type Written = { written: string[]; erased: string[]; followed: string[] }

/**
 * One statement for all of a relay's turns. It waits for no lock, so it cannot deadlock with a deletion: a turn that it
 * passes over is not among the `written`. Repeating a write does no harm.
 */
export async function writeTurns(db: Database, running: string[], writes: Write[]): Promise<Written> {
  const { rows } = await sql<Written>`
    with writes as (
      select given.* from unnest(
        ${writes.map(({ serial }) => serial)}::bigint[], ${writes.map(({ hasEnded }) => hasEnded)}::boolean[],
        ${writes.map(({ chunk }) => chunk?.last)}::integer[], ${writes.map(({ chunk }) => chunk?.sealed)}::bytea[]
      ) given (serial, has_ended, last, sealed) join turns using (serial) for no key update of turns skip locked
    ), added as (
      insert into turn_events select serial, last, sealed from writes where sealed is not null on conflict do nothing
    ), marked as (
      update turns set alive_at = now(), has_ended = writes.has_ended, bytes = bytes + coalesce(length(sealed), 0)
      from writes where turns.serial = writes.serial
    ), running as (
      select serial, is_followed from unnest(${running}::bigint[]) given (serial) left join turns using (serial)
    )
    select array(select serial from writes) as written,
      array(select serial from running where is_followed is null) as erased,
      array(select serial from running where is_followed) as followed`.execute(db)
  return rows[0] ?? { written: [], erased: [], followed: [] }
}

/** A turn with nothing new has one of these, with no chunk, and an erased one none. `reader` counts from 1. */
export type Reading = { reader: number; hasEnded: boolean; looksLost: boolean; last: number; sealed: Buffer | null }

/** One statement for all of a relay's readers. */
export async function readTurns(db: Database, readers: { serial: string; seen: number }[]): Promise<Reading[]> {
  const { rows } = await sql<Reading>`
    select reader::integer, has_ended as "hasEnded", ${looksLost} as "looksLost", last, sealed
    from unnest(${readers.map(({ serial }) => serial)}::bigint[], ${readers.map(({ seen }) => seen)}::integer[])
      with ordinality given (serial, seen, reader)
    join turns using (serial) left join turn_events on turn = serial and last > seen
    order by reader, last`.execute(db)
  return rows
}
