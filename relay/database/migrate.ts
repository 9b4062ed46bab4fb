import { sql } from 'kysely'
import type { Pool } from 'pg'
import { database } from './database'

/** Append-only: a database remembers by name which of these it has run. */
export const migrations: Record<string, string> = {
  '001_accounts': `
    create table users (
      id uuid primary key default gen_random_uuid(),
      auth_provider_id text not null unique,
      apple_token text,
      created_at timestamptz not null default now()
    );
    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (expires_at);
    create table sign_in_codes (
      email_hash text primary key,
      code_hash text not null,
      attempts integer not null,
      expires_at timestamptz not null
    );
    create table apple_nonces (nonce_hash text primary key, expires_at timestamptz not null);`,

  '002_referrals': `
    create table referrals (
      install_id text primary key,
      platform text,
      code text,
      created_at timestamptz not null default now()
    );`,

  // Unlogged, so that no question waits for a disk. If PostgreSQL crashes, the counts start again from zero.
  '003_limits': `
    create unlogged table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);
    create unlogged table ask_usage (
      user_id uuid primary key references users on delete cascade,
      minute_count integer not null default 0,
      minute_ends timestamptz not null default '-infinity',
      day_count integer not null default 0,
      day_ends timestamptz not null default '-infinity',
      leases timestamptz[] not null default '{}'
    );`,

  // `sign_in_codes` stays, since relays of the release before still write to it during an upgrade.
  '004_strangers': `
    create table sign_in_mails (
      link_hash text primary key,
      email_hash text not null,
      code_hash text not null,
      guessers text[] not null default '{}',
      is_used boolean not null default false,
      sent_at timestamptz not null default now(),
      expires_at timestamptz not null
    );
    create index on sign_in_mails (email_hash);
    insert into sign_in_mails (link_hash, email_hash, code_hash, expires_at)
      select code_hash, email_hash, code_hash, expires_at from sign_in_codes where attempts < 5 and expires_at > now();
    delete from sign_in_codes;
    create table token_usage (
      spender text not null,
      expires_at timestamptz not null,
      tokens bigint not null default 0,
      primary key (spender, expires_at)
    );`,

  // Unlogged, so that no row reaches the write-ahead log, a replica or their archives.
  '005_device_answers': `
    create unlogged table device_answers (id_hash text primary key, sealed text not null, expires_at timestamptz not null);`,

  // An id outlives its turn, which goes when it is erased or its session ends.
  '006_turns': `
    create table turn_ids (
      user_id uuid references users on delete cascade,
      id uuid,
      was_asked boolean not null,
      expires_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on turn_ids (expires_at);
    create table turns (
      serial bigint primary key generated always as identity,
      user_id uuid not null,
      id uuid not null,
      session_id uuid not null references sessions on delete cascade,
      key_hash text not null,
      bytes integer not null default 0,
      has_ended boolean not null default false,
      is_followed boolean not null default false,
      alive_at timestamptz not null default now(),
      unique (user_id, id),
      foreign key (user_id, id) references turn_ids on delete cascade
    ) with (fillfactor = 50);
    create index on turns (session_id);
    create table turn_events (
      turn bigint references turns on delete cascade,
      last integer,
      sealed bytea not null,
      primary key (turn, last)
    );`,
}

/** The id that Kysely's migrator locks, as the first release did. */
const lockId = '3853314791062309107'

/**
 * Runs in one transaction under a lock, so any number of relays may start at once. Kysely's own migrator locks for the
 * session, and behind PgBouncer that lock is never released.
 */
export async function migrate(pool: Pool): Promise<void> {
  await database(pool)
    .transaction()
    .execute(async (db) => {
      await sql`select pg_advisory_xact_lock(${lockId})`.execute(db)
      await sql`
        create table if not exists kysely_migration (name varchar(255) primary key, timestamp varchar(255) not null)`.execute(
        db,
      )
      const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db)
      const done = rows.map(({ name }) => name)
      if (done.some((name) => !(name in migrations))) throw new Error('a newer release has migrated it')

      for (const [name, script] of Object.entries(migrations)) {
        if (done.includes(name)) continue
        await sql.raw(script).execute(db)
        await sql`insert into kysely_migration values (${name}, ${new Date().toISOString()})`.execute(db)
      }
    })
}
