import { sql } from 'drizzle-orm';
import { databaseFormat } from './tables';
import type { Queries } from './types';

/** Entry n takes a database from format n to n + 1. Released entries never change. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `create table accounts (
      id text primary key,
      role text not null,
      email text unique,
      purchased text not null
    )`,
    `create table identities (
      provider text not null,
      subject text not null,
      account_id text not null references accounts on delete cascade,
      apple_grant text,
      apple_client_id text,
      primary key (provider, subject)
    )`,
    `create index on identities (account_id)`,
    `create table sessions (
      token_hash text primary key,
      account_id text references accounts on delete set null
    )`,
    `create index on sessions (account_id)`,
    `create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      expires_at bigint not null,
      tries integer not null,
      sent integer not null,
      last_sent_at bigint not null
    )`,
    `create index on sign_in_codes (last_sent_at)`,
    `create table families (
      id text primary key,
      owner_id text not null unique references accounts on delete cascade,
      join_code text not null unique
    )`,
    `create table members (
      student_id text primary key references accounts on delete cascade,
      family_id text not null references families on delete cascade,
      join_order bigserial
    )`,
    `create index on members (family_id)`,
    `create table records (
      account_id text not null references accounts on delete cascade,
      key text not null,
      received_at bigint not null,
      body text not null,
      primary key (account_id, key)
    )`,
    `create unique index on records (account_id, received_at)`,
  ],
];

const FORMAT = MIGRATIONS.length;

export async function migrate(db: Queries): Promise<void> {
  await db.transaction(async (tx) => {
    // Instances that start together take turns.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('leeway migrations'))`);
    await tx.execute(sql`create table if not exists database_format (version integer not null)`);
    const [{ version } = { version: 0 }] = await tx.select().from(databaseFormat);
    if (version === FORMAT) return;
    if (version > FORMAT) {
      throw new Error(
        `The database has format ${version}, but this version of Leeway reads only up to format ${FORMAT}. Update Leeway.`,
      );
    }
    for (const statement of MIGRATIONS.slice(version).flat()) await tx.execute(sql.raw(statement));
    await tx.delete(databaseFormat);
    await tx.insert(databaseFormat).values({ version: FORMAT });
  });
}
