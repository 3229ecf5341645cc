import { subject } from '@leeway/core/work/testing/drafts';
import { beforeEach, describe, expect, test } from 'vitest';
import { Backend } from '@/lib/api/backend';
import { standInTransport } from '@/lib/api/stand-in-transport';
import { clock, useServer } from './devices';

const server = useServer();

async function onStandIn() {
  const transport = standInTransport(clock.read);
  const signIn = async (role) =>
    (await new Backend(transport).verifyCode({ email: 'a@example.com', code: '000000', role }))
      .token;
  return { transport, signIn };
}

const BACKENDS = {
  'the server': async () => ({ transport: server.transport(), signIn: server.signIn }),
  "the demo's stand-in": onStandIn,
};

describe.each(Object.keys(BACKENDS))('%s', (name) => {
  let visitor, student, parent;
  const version = (difficulty, updatedAt) => ({
    ...subject('Maths', difficulty)[0],
    deleted: false,
    updatedAt,
  });

  beforeEach(async () => {
    const { transport, signIn } = await BACKENDS[name]();
    visitor = new Backend(transport);
    [student, parent] = [
      new Backend(transport, await signIn('student')),
      new Backend(transport, await signIn('parent')),
    ];
  });

  test('refuses a wrong code', async () => {
    await expect(
      visitor.verifyCode({ email: 'b@example.com', code: '123456', role: 'student' }),
    ).rejects.toMatchObject({ code: 'wrong-code' });
  });

  test('keeps the last write, and tells the loser', async () => {
    await student.push([version(3, 2000)]);
    expect((await student.push([version(1, 1000)])).corrections).toEqual([version(3, 2000)]);
    expect((await student.pull(0)).records).toEqual([version(3, 2000)]);
  });

  test('pulls by receipt time, and a repeated push is no news', async () => {
    await student.push([version(3, 2000)]);
    const { since } = await student.pull(0);
    await student.push([version(3, 2000)]);
    expect((await student.pull(since)).records).toEqual([]);
    await student.push([version(4, 2001)]);
    expect((await student.pull(since)).records).toEqual([version(4, 2001)]);
  });

  test('pulls a time from the future back to now', async () => {
    const { corrections, serverTime } = await student.push([version(3, clock.ms + 3_600_000)]);
    expect(corrections[0].updatedAt).toBeLessThanOrEqual(serverTime);
  });

  test('gives a family member Pro until they are removed', async () => {
    await parent.recordPurchase('family');
    const family = await parent.family();
    const { id, plan } = await student.joinFamily(family.joinCode);
    expect(plan).toBe('pro');
    expect(await parent.tonight(family.id, id)).toMatchObject({ steps: [], grades: null });
    await parent.removeStudent(family.id, id);
    expect(await student.account()).toMatchObject({ plan: 'free', familyId: null });
  });
});
