import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with nothing set, the server stays on loopback with its own database', () => {
  expect(readSettings({ PORT: '', XDG_DATA_HOME: '/data' })).toMatchObject({
    host: '127.0.0.1',
    port: 4280,
    database: { url: undefined, dataDir: '/data/homework-planner' },
    codeSender: { delivery: 'terminal' },
    trustProxy: undefined,
    apple: undefined,
    google: undefined,
  });
});

test.each([
  [{ PORT: 'http' }, 'PORT'],
  [{ PORT: '70000' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://127.0.0.1/leeway' }, 'DATABASE_URL'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL'],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, 'MAIL_FROM'],
  [{ WEB_DIR: 'no-such-folder' }, 'WEB_DIR'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  [{ APPLE_KEY_ID: 'KEY' }, 'must be set together'],
  [{ APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY', APPLE_PRIVATE_KEY: 'x' }, 'APPLE_PRIVATE_KEY'],
])('%o is refused by name', (variables, name) => {
  expect(() => readSettings(variables)).toThrow(name);
});
