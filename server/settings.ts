import { createPrivateKey } from 'node:crypto';
import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { APPLE_ISSUER, type AppleSettings } from './auth/apple';
import { type CodeSender, mailSender, terminalSender } from './auth/code-senders';
import { describeIssue } from './http/read-input';
import type { ServerOptions } from './start-server';

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http(s):// address' });
const wholeNumber = (least: number, most: number): z.ZodType<number> => {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number({ error }).int({ error }).min(least, { error }).max(most, { error });
};
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(4280),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// address' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  WEB_DIR: z
    .string()
    .refine((folder) => existsSync(join(folder, 'index.html')), 'must be a folder with index.html')
    .optional(),
  TRUST_PROXY: list
    .refine(
      (entries) => entries.every((entry) => proxy.safeParse(entry).success),
      "must list the proxies' IP addresses or ranges",
    )
    .optional(),
  // A school signs in a whole year group at once from one address.
  SIGN_INS_PER_MINUTE: wholeNumber(1, 1_000_000).default(300),
  APPLE_CLIENT_IDS: list.optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  APPLE_URL: webUrl.default(APPLE_ISSUER),
  GOOGLE_CLIENT_IDS: list.optional(),
  GOOGLE_KEYS_URL: webUrl.default('https://www.googleapis.com/oauth2/v3/certs'),
});
type Environment = z.infer<typeof environmentSchema>;

function defaultDataDir({ XDG_DATA_HOME, LOCALAPPDATA }: NodeJS.ProcessEnv): string {
  const userData = XDG_DATA_HOME || LOCALAPPDATA || join(homedir(), '.local', 'share');
  return join(userData, 'homework-planner');
}

function chooseCodeSender({ SMTP_URL, MAIL_FROM }: Environment): CodeSender {
  if (!SMTP_URL) return terminalSender;
  if (!MAIL_FROM) throw new Error('MAIL_FROM: must be set when SMTP_URL is');
  return mailSender(SMTP_URL, MAIL_FROM);
}

function readAppleKey(env: Environment): AppleSettings['signingKey'] {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: pem } = env;
  if (!teamId && !keyId && !pem) return undefined;
  if (!teamId || !keyId || !pem) {
    throw new Error('APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY: must be set together');
  }
  try {
    return { teamId, keyId, privateKey: createPrivateKey(pem.replaceAll('\\n', '\n')) };
  } catch {
    throw new Error('APPLE_PRIVATE_KEY: must be the text of the .p8 file');
  }
}

/** Throws an error that names the first bad setting. An empty setting counts as unset. */
export function readSettings(variables: NodeJS.ProcessEnv): ServerOptions {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error) throw new Error(describeIssue(error));
  const signingKey = readAppleKey(env);
  return {
    host: env.HOST,
    port: env.PORT,
    database: {
      url: env.DATABASE_URL,
      dataDir: resolve(env.DATA_DIR ?? defaultDataDir(variables)),
    },
    webDir: env.WEB_DIR,
    trustProxy: env.TRUST_PROXY,
    signInsPerMinute: env.SIGN_INS_PER_MINUTE,
    now: Date.now,
    codeSender: chooseCodeSender(env),
    apple: env.APPLE_CLIENT_IDS && {
      clientIds: env.APPLE_CLIENT_IDS,
      url: env.APPLE_URL,
      signingKey,
    },
    google: env.GOOGLE_CLIENT_IDS && {
      clientIds: env.GOOGLE_CLIENT_IDS,
      keysUrl: env.GOOGLE_KEYS_URL,
    },
  };
}
