import { signInCodeDigits, signInCodeMinutes, signInLinkDigits } from '@va/contract/account'
import { sql } from 'kysely'
import { randomInt } from 'node:crypto'
import { after, anHourAgo, now, type Database } from '../database/database'
import type { Keys } from './deriveKeys'

type Store = { db: Database; keys: Keys }

/** What one mail holds. Using either uses up both. */
export type Secrets = { code: string; linkCode: string }

const codeLife = `${signInCodeMinutes} minutes`
const guessesPerClient = 5
/** One stranger's guesses leave the owner all of theirs. */
const guessesPerCode = 2 * guessesPerClient

/** Earlier codes stay good, or anyone could void one by asking for another mail. */
export async function issueCode(
  { db, keys }: Store,
  email: string,
): Promise<Secrets & { revoke: () => Promise<unknown> }> {
  const linkCode = Array.from({ length: signInLinkDigits }, () => randomInt(10)).join('')
  const code = linkCode.slice(0, signInCodeDigits)
  const row = {
    link_hash: keys.hash(`${email} ${linkCode}`),
    email_hash: keys.hash(email),
    code_hash: keys.hash(`${email} ${code}`),
    expires_at: after(codeLife),
  }
  await db.insertInto('sign_in_mails').values(row).execute()
  return {
    code,
    linkCode,
    revoke: () => db.deleteFrom('sign_in_mails').where('link_hash', '=', row.link_hash).execute(),
  }
}

/** When an address may get no more mail this hour, the unused mails of that hour serve in place of a new one. */
export async function renewCodes({ db, keys }: Store, email: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('sign_in_mails')
    .set({ expires_at: after(codeLife) })
    .where('link_hash', 'in', (query) =>
      query
        .selectFrom('sign_in_mails')
        .select('link_hash')
        .where('email_hash', '=', keys.hash(email))
        .where('is_used', '=', false)
        .where('sent_at', '>', anHourAgo)
        // Rows are always locked in this order, so that racing requests cannot deadlock.
        .orderBy('link_hash')
        .forUpdate(),
    )
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0
}

export async function redeemLink({ db, keys }: Store, email: string, linkCode: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('sign_in_mails')
    .set({ is_used: true })
    .where('link_hash', '=', keys.hash(`${email} ${linkCode}`))
    .where('is_used', '=', false)
    .where('expires_at', '>', now)
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0
}

/**
 * One statement, so that racing requests get no extra guess and no second use. A code that has had its guesses is not
 * compared at all, so `locked` says nothing of whether this one was right.
 */
export async function redeemCode(
  { db, keys }: Store,
  { email, code, client }: Record<'email' | 'code' | 'client', string>,
): Promise<'right' | 'wrong' | 'locked'> {
  const guesser = keys.hash(`${email} from ${client}`)
  const { rows } = await sql<{ is_right: boolean | null }>`
    with live as (
      select link_hash, guessers from sign_in_mails
      where email_hash = ${keys.hash(email)} and not is_used and expires_at > now()
      order by link_hash for update
    ), tried as (
      update sign_in_mails mail
      set is_used = code_hash = ${keys.hash(`${email} ${code}`)}, guessers = live.guessers || ${guesser}::text
      from live
      where mail.link_hash = live.link_hash
        and cardinality(live.guessers) < ${guessesPerCode}
        and cardinality(array_positions(live.guessers, ${guesser}::text)) < ${guessesPerClient}
      returning mail.link_hash, is_used
    )
    select is_used as is_right from live left join tried using (link_hash)`.execute(db)
  if (rows.some(({ is_right }) => is_right)) return 'right'
  return rows.length > 0 && rows.every(({ is_right }) => is_right === null) ? 'locked' : 'wrong'
}
