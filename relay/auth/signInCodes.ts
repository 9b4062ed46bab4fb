import { signInCodeDigits, signInCodeMinutes } from '@va/contract/account'
import { sql } from 'kysely'
import { randomInt } from 'node:crypto'
import { after, now, type Database } from '../database/database'
import type { Keys } from './deriveKeys'

type Store = { db: Database; keys: Keys }

const attemptsPerCode = 5

/** An address has one code at a time: a new one replaces the last. */
export async function issueCode({ db, keys }: Store, email: string): Promise<string> {
  const code = String(randomInt(10 ** signInCodeDigits)).padStart(signInCodeDigits, '0')
  const row = {
    email_hash: keys.hash(email),
    code_hash: keys.hash(`${email} ${code}`),
    attempts: 0,
    expires_at: after(`${signInCodeMinutes} minutes`),
  }
  await db
    .insertInto('sign_in_codes')
    .values(row)
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(row))
    .execute()
  return code
}

/** One statement, so that racing requests get no extra guess and no second use: the right code spends every attempt. */
export async function redeemCode({ db, keys }: Store, email: string, typed: string): Promise<boolean> {
  const code = typed.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, '')
  const isRight = sql<boolean>`code_hash = ${keys.hash(`${email} ${code}`)}`
  const row = await db
    .updateTable('sign_in_codes')
    .set({ attempts: sql`case when ${isRight} then ${attemptsPerCode} else attempts + 1 end` })
    .where('email_hash', '=', keys.hash(email))
    .where('attempts', '<', attemptsPerCode)
    .where('expires_at', '>', now)
    .returning(isRight.as('isRight'))
    .executeTakeFirst()
  return row?.isRight ?? false
}
