import { z } from 'zod';
import { LIMITS } from '../limits';
import { field } from '../records/fields';
import { recordSchema } from '../records/schema';

// The bodies and replies of the HTTP API. docs/api.md lists the routes.

export const roleSchema = z.enum(['student', 'parent']);
export const tierSchema = z.enum(['free', 'pro', 'family']);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Codes are read from a screen or a mail, so case, spaces and dashes do not count. */
const typedCode = (pattern: RegExp): z.ZodType<string, string> =>
  z
    .string()
    .max(40)
    .transform((text) => text.replace(/[\s-]/g, '').toUpperCase())
    .pipe(z.string().regex(pattern));

export const signInCodeSchema = typedCode(/^\d{6}$/);
export const joinCodeSchema = typedCode(/^[A-Z\d]{8}$/);

export const accountSchema = z.object({
  id: field.id,
  role: roleSchema,
  email: z.string().nullable(),
  /** What the account may use: its own purchase, or Pro through its family. */
  plan: tierSchema,
  /** What the account itself bought. */
  purchased: tierSchema,
  familyId: field.id.nullable(),
});

export const errorReplySchema = z.object({
  error: z.enum([
    'bad-request',
    'too-large',
    'too-many-requests',
    'signed-out',
    'account-deleted',
    'forbidden',
    'not-found',
    'wrong-code',
    'wrong-identity-token',
    'provider-not-configured',
    'mail-failed',
    'records-refused',
    'family-full',
    'already-in-family',
    'needs-family-plan',
    'needs-pro',
    'server-error',
  ]),
  message: z.string(),
  /** With `records-refused`: positions in the pushed list. Nothing in that push was stored. */
  refused: z.array(z.object({ index: z.int(), reason: z.string() })).optional(),
});

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeReplySchema = z.object({ delivery: z.enum(['mail', 'terminal']) });
export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  role: roleSchema,
});
const identityToken = z.string().min(1).max(8192);
export const googleRequestSchema = z.object({ identityToken, role: roleSchema });
export const appleRequestSchema = googleRequestSchema.extend({
  nonce: z.string().min(16).max(200),
  /** Lets the server revoke Apple's token when the account is deleted. */
  authorizationCode: z.string().max(2048).nullish(),
});
export const signInReplySchema = z.object({ token: z.string(), user: accountSchema });
export const planRequestSchema = z.object({ plan: tierSchema });
export const doneReplySchema = z.object({ ok: z.literal(true) });

export const pushRequestSchema = z.object({
  records: z.array(z.unknown()).max(LIMITS.recordsPerPush),
});
export const pushReplySchema = z.object({
  /** The server's version of each pushed record that lost, or whose time was pulled back. */
  corrections: z.array(recordSchema),
  serverTime: z.int(),
});
export const pullReplySchema = z.object({
  records: z.array(recordSchema),
  /** The `since` of the next pull. */
  since: z.int(),
  more: z.boolean(),
  serverTime: z.int(),
  user: accountSchema,
});

export const joinRequestSchema = z.object({ code: joinCodeSchema });
export const familyReplySchema = z.object({
  id: field.id,
  joinCode: z.string(),
  students: z.array(z.object({ id: field.id, name: z.string() })),
});

const subjectLabel = { subject: z.string(), color: field.color };
export const tonightReplySchema = z.object({
  timeZone: field.timeZone,
  today: field.day,
  steps: z.array(
    z.object({
      key: z.string(),
      title: z.string(),
      assignment: z.string(),
      ...subjectLabel,
      start: field.instant,
      minutes: z.int(),
      done: z.boolean(),
    }),
  ),
  /** Null when the week has no work. */
  weekCompletionPct: z.number().nullable(),
  streak: z.int(),
  upcoming: z.array(
    z.object({ id: field.id, title: z.string(), ...subjectLabel, dueAt: field.instant }),
  ),
  /** Null unless the student shares grades. */
  grades: z
    .object({
      gpa: z.number().nullable(),
      subjects: z.array(z.object({ id: field.id, name: z.string(), percent: z.number() })),
    })
    .nullable(),
});

export const extractRequestSchema = z.object({
  text: z.string().max(LIMITS.scanCharacters),
  today: field.day,
  locale: z.string().min(2).max(35),
});
export const extractReplySchema = z.object({
  items: z.array(
    z.object({
      title: field.title,
      dueDate: field.day,
      weightPct: field.percent.nullable(),
      templateId: field.templateId,
    }),
  ),
});

export type Role = z.infer<typeof roleSchema>;
export type Tier = z.infer<typeof tierSchema>;
export type Account = z.infer<typeof accountSchema>;
export type ErrorReply = z.infer<typeof errorReplySchema>;
export type CodeReply = z.infer<typeof codeReplySchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type AppleRequest = z.infer<typeof appleRequestSchema>;
export type GoogleRequest = z.infer<typeof googleRequestSchema>;
export type SignInReply = z.infer<typeof signInReplySchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
export type FamilyReply = z.infer<typeof familyReplySchema>;
export type TonightReply = z.infer<typeof tonightReplySchema>;
export type ExtractRequest = z.infer<typeof extractRequestSchema>;
export type ExtractReply = z.infer<typeof extractReplySchema>;
export type SyllabusItem = ExtractReply['items'][number];
