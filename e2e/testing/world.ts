import { withRecords } from '@leeway/core/records/ledger';
import { applyEdit } from '@leeway/core/work/apply-edit';
import { readSchoolwork } from '@leeway/core/work/schoolwork';
import { Backend } from '../../mobile/lib/api/backend';
import { httpTransport } from '../../mobile/lib/api/http-transport';
import { startTestServer } from '../../server/testing/start-test-server';
import { at, MONDAY_AFTERNOON, TIME_ZONE } from '@leeway/core/work/testing/drafts';

const PHONE = { width: 390, height: 844 };

/** The real server with the built app, the accounts on it, and browsers that share its clock. */
export class World {
  accounts = 0;
  contexts = [];
  /** Console errors, crashes, and requests to any other host. */
  complaints = [];

  static async start(browser, webDir = 'dist/web') {
    const world = new World();
    world.browser = browser;
    world.reset();
    world.server = await startTestServer({
      webDir: `${process.cwd()}/${webDir}`,
      now: () => world.nowMs(),
    });
    world.transport = httpTransport(world.server.url);
    return world;
  }

  nowMs = () => Date.now() + this.offsetMs;

  reset(when = MONDAY_AFTERNOON) {
    this.offsetMs = at(when) * 60_000 - Date.now();
    this.complaints = [];
  }

  /** Moves every clock on, firing the timers that fall due as a waking device would. */
  async moveClock(when) {
    const jumpMs = typeof when === 'number' ? when * 60_000 : at(when) * 60_000 - this.nowMs();
    this.offsetMs += jumpMs;
    for (const context of this.contexts) await context.clock.fastForward(jumpMs);
  }

  newEmail = () => `person${(this.accounts += 1)}@example.com`;

  /** An account whose records and plan are already on the server. */
  async account(drafts = [], { role = 'student', plan = 'free' } = {}) {
    const email = this.newEmail();
    const visitor = new Backend(this.transport);
    await visitor.requestCode(email);
    const { token } = await visitor.verifyCode({ email, code: this.server.codeFor(email), role });
    const backend = new Backend(this.transport, token);
    const user = await backend.recordPurchase(plan);
    const { written } = applyEdit(
      new Map(),
      drafts.flat(),
      Math.floor(this.nowMs() / 60_000),
      this.nowMs(),
    );
    for (let from = 0; from < written.length; from += 500)
      await backend.push(written.slice(from, from + 500));
    return { email, token, user, backend, stored: () => storedWork(backend) };
  }

  /** A separate browser, signed in if an account is given. */
  async device(account, { fakeClock = true, ...options } = {}) {
    const signIn = account
      ? [
          {
            name: 'leeway.sign-in',
            value: JSON.stringify({ token: account.token, user: account.user }),
          },
        ]
      : [];
    const context = await this.browser.newContext({
      viewport: PHONE,
      locale: 'en-US',
      timezoneId: TIME_ZONE,
      storageState: { cookies: [], origins: [{ origin: this.server.url, localStorage: signIn }] },
      ...options,
    });
    this.contexts.push(context);
    if (fakeClock) await context.clock.install({ time: this.nowMs() });
    context.on('request', (request) => {
      if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(this.server.url))
        this.complaints.push(request.url());
    });
    context.on('weberror', (error) => this.complaints.push(error.error().stack));
    context.on('console', (message) => {
      // The browser itself logs each refused or offline request, which tests cause on purpose.
      const expected =
        /^Failed to load resource|^WebSocket connection|when fetching the script/.test(
          message.text(),
        );
      if (['error', 'warning'].includes(message.type()) && !expected)
        this.complaints.push(message.text());
    });
    const page = await context.newPage();
    await page.goto(this.server.url);
    return page;
  }

  async student(drafts, { plan, ...options } = {}) {
    const account = await this.account(drafts, { plan });
    const page = await this.device(account, options);
    await page.getByRole('tab', { name: 'Today' }).waitFor();
    // From here on the whole app is on the device, as it is on a phone.
    await page.evaluate('navigator.serviceWorker.ready.then(() => {})');
    return { page, ...account };
  }

  async closeDevices() {
    for (const context of this.contexts.splice(0)) await context.close();
  }
}

async function storedWork(backend) {
  const records = [];
  for (let page = { since: 0, more: true }; page.more;) {
    page = await backend.pull(page.since);
    records.push(...page.records);
  }
  return readSchoolwork(withRecords(new Map(), records));
}
