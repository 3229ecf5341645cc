import { LIMITS } from '@leeway/core/limits';
import type { AnyRecord } from '@leeway/core/records/schema';
import { describe, expect, test } from 'vitest';
import { subject, subjects } from '../testing/sample-records';
import { MINUTE_MS, serverForSuite } from '../testing/server-for-suite';
import { signIn } from '../testing/test-device';

const server = await serverForSuite();
const older = subject('bio', { name: 'Older', updatedAt: 1 });
const newer = subject('bio', { name: 'Newer', updatedAt: 2 });

describe('push', () => {
  test('the last write wins, and the loser is told', async () => {
    const device = await signIn(server);
    expect((await device.push(newer)).corrections).toEqual([]);
    expect((await device.push(older)).corrections).toEqual([newer]);
    expect((await device.pull()).records).toEqual([newer]);
  });

  test('equal times are settled the same way in either order', async () => {
    const rival = { ...older, name: 'Rival' };
    const [first, second] = [await signIn(server), await signIn(server)];
    for (const record of [older, rival]) await first.push(record);
    for (const record of [rival, older]) await second.push(record);
    expect((await first.pull()).records).toEqual((await second.pull()).records);
  });

  test('a repeated or empty push changes nothing', async () => {
    const device = await signIn(server);
    await device.push(newer);
    const { since } = await device.pull();
    expect((await device.push(newer)).corrections).toEqual([]);
    expect((await device.push()).corrections).toEqual([]);
    expect(await device.pull(since)).toMatchObject({ records: [], since, more: false });
  });

  test('of several versions in one push the latest is kept, and kinds do not clash', async () => {
    const device = await signIn(server);
    const pace: AnyRecord = { kind: 'pace', id: 'bio', updatedAt: 0, deleted: true, factor: 1.1 };
    await device.push(older, newer, pace, older);
    expect((await device.pull()).records).toEqual([newer, pace]);
  });

  test('a time from the future is pulled back, so that a later edit still wins', async () => {
    const device = await signIn(server);
    const now = server.clock.ms;
    expect(await device.push({ ...older, updatedAt: now + 60 * MINUTE_MS })).toEqual({
      corrections: [{ ...older, updatedAt: now }],
      serverTime: now,
    });
    const later = { ...newer, updatedAt: (server.clock.ms += MINUTE_MS) };
    await device.push(later);
    expect((await device.pull()).records).toEqual([later]);
  });

  test('text comes back as it was typed', async () => {
    const device = await signIn(server);
    const record = subject('bio', { name: `It's "100%" \\ $1; <b>生物</b> 🧬\n` });
    await device.push(record);
    expect((await device.pull()).records).toEqual([record]);
  });

  test('bad records are named by position, and nothing is stored', async () => {
    const device = await signIn(server);
    const records = [newer, { ...newer, difficulty: 9 }, null, { ...newer, name: 'a\0b' }];
    const { outcome, body } = await device.call('POST /sync/push', { records });
    expect(outcome).toBe('422 records-refused');
    expect(body).toMatchObject({
      refused: [
        { index: 1, reason: expect.stringContaining('difficulty') },
        { index: 2 },
        { index: 3 },
      ],
    });
    expect((await device.pull()).records).toEqual([]);
  });

  test('too many records are refused whole', async () => {
    const device = await signIn(server);
    const records = subjects(LIMITS.recordsPerPush + 1);
    expect((await device.call('POST /sync/push', { records })).outcome).toBe('413 too-large');
    expect((await device.pull()).records).toEqual([]);
  });

  test('a parent has no records', async () => {
    const parent = await signIn(server, 'parent');
    expect((await parent.call('POST /sync/push', { records: [newer] })).outcome).toBe(
      '403 forbidden',
    );
    expect(await parent.pull()).toMatchObject({ records: [], user: parent.user });
  });
});

describe('pull', () => {
  test("an old edit reaches a device that pulled since, even if the server's clock steps back", async () => {
    const device = await signIn(server);
    await device.push(subject('art', { updatedAt: server.clock.ms }));
    const { since } = await device.pull();
    server.clock.ms -= 60 * MINUTE_MS;
    await device.push(older);
    expect((await device.pull(since)).records).toEqual([older]);
  });

  test('a page holds 1,000 records, and says whether more follow', async () => {
    const device = await signIn(server);
    const records = subjects(1001);
    await device.push(...records.slice(0, 500));
    await device.push(...records.slice(500, 1000));
    expect((await device.pull()).more).toBe(false);
    await device.push(...records.slice(1000));
    const pages = await device.pullPages();
    expect(pages.map((page) => page.records.length)).toEqual([1000, 1]);
    expect(pages.flatMap((page) => page.records)).toEqual(records);
  });

  test('large records make shorter pages', async () => {
    const device = await signIn(server);
    const misses = Array(5000).fill({ key: 'k'.repeat(80), day: '2027-01-05', minutes: 25 });
    const records = ['a', 'b', 'c'].map((id): AnyRecord => ({
      kind: 'placement',
      id,
      updatedAt: 1,
      deleted: false,
      assignmentId: 'lab',
      basis: 'b',
      sittings: [],
      misses,
    }));
    await device.push(...records);
    const pages = await device.pullPages();
    expect(pages.map((page) => page.records.map(({ id }) => id))).toEqual([['a', 'b'], ['c']]);
  });

  test('a device that pulls while others push misses nothing', async () => {
    const device = await signIn(server);
    const seen: AnyRecord[] = [];
    let since = 0;
    let pushing = true;
    const pushes = Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        device.push(...subjects(1 + (index % 3) * 20, `${index}-`)),
      ),
    ).finally(() => (pushing = false));
    for (let last = false; !last;) {
      last = !pushing;
      const page = await device.pull(since);
      seen.push(...page.records);
      since = page.since;
    }
    await pushes;
    expect(seen).toHaveLength(630);
    expect(seen).toEqual((await device.pull()).records);
  });

  test.each(['-1', '1.5', 'yesterday', '1e30'])('since=%s is refused', async (since) => {
    const device = await signIn(server);
    expect((await device.call(`GET /sync/pull?since=${since}`)).outcome).toBe('400 bad-request');
  });
});
