import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test, vi } from 'vitest';
import { readSettings } from '../settings';
import { serverForSuite } from '../testing/server-for-suite';
import { call, signIn } from '../testing/test-device';

const inbox = new Map<string, string>();
let outage = false;

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: (_, __, done) => done(outage ? new Error('Try later') : undefined),
  async onData(stream, { envelope }, done) {
    inbox.set(envelope.rcptTo.map(({ address }) => address).join(), await text(stream));
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void smtp.close());

const { codeSender } = readSettings({
  SMTP_URL: `smtp://leeway:p%40ss@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
  MAIL_FROM: 'Leeway <leeway@example.com>',
});
const { url } = await serverForSuite({ codeSender });
const codeFor = (email: string) => /code is (\d{6})\./.exec(inbox.get(email) ?? '')?.[1] ?? '';

test('the code that arrives by SMTP signs in', async () => {
  const email = "o'student+leeway@example.com";
  expect((await signIn({ url, codeFor }, 'student', email)).user.email).toBe(email);
  expect(inbox.get(email)).toContain('From: Leeway <leeway@example.com>');
});

test('a mail outage is reported, and costs the address none of its codes', async () => {
  const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const ask = () => call(url, 'POST /auth/code', { email: 'patient@example.com' });
  outage = true;
  for (let tries = 0; tries < 6; tries++) expect((await ask()).outcome).toBe('502 mail-failed');
  expect(logged).toHaveBeenCalledWith(expect.stringContaining('Try later'));
  outage = false;
  expect((await ask()).body).toEqual({ delivery: 'mail' });
});
