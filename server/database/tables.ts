import type { Role, Tier } from '@leeway/core/api/contract';
import { bigint, bigserial, integer, pgTable, text } from 'drizzle-orm/pg-core';

// The columns as queries see them. Keys, indexes and cascades are in migrate.ts.

export const databaseFormat = pgTable('database_format', {
  version: integer('version').notNull(),
});

export const accounts = pgTable('accounts', {
  id: text('id').notNull(),
  role: text('role').$type<Role>().notNull(),
  email: text('email'),
  purchased: text('purchased').$type<Tier>().notNull(),
});

export const identities = pgTable('identities', {
  provider: text('provider').$type<'apple' | 'google'>().notNull(),
  subject: text('subject').notNull(),
  accountId: text('account_id').notNull(),
  /** Apple's token and the app that it was issued to, kept only to revoke it. */
  grant: text('apple_grant'),
  clientId: text('apple_client_id'),
});

export const sessions = pgTable('sessions', {
  tokenHash: text('token_hash').notNull(),
  /** Null once the account is deleted, which tells its other devices to wipe their copy. */
  accountId: text('account_id'),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text('email').notNull(),
  codeHash: text('code_hash').notNull(),
  expiresAt: bigint('expires_at', { mode: 'number' }).notNull(),
  tries: integer('tries').notNull(),
  sent: integer('sent').notNull(),
  lastSentAt: bigint('last_sent_at', { mode: 'number' }).notNull(),
});

export const families = pgTable('families', {
  id: text('id').notNull(),
  ownerId: text('owner_id').notNull(),
  joinCode: text('join_code').notNull(),
});

export const members = pgTable('members', {
  studentId: text('student_id').notNull(),
  familyId: text('family_id').notNull(),
  joinOrder: bigserial('join_order', { mode: 'number' }),
});

export const records = pgTable('records', {
  accountId: text('account_id').notNull(),
  key: text('key').notNull(),
  receivedAt: bigint('received_at', { mode: 'number' }).notNull(),
  /** The record as JSON. No query looks inside it. */
  body: text('body').notNull(),
});
