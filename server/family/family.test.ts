import { tonightReplySchema } from '@leeway/core/api/contract';
import { instantFromMs } from '@leeway/core/time/zone';
import { describe, expect, test } from 'vitest';
import { preference, someSchoolwork } from '../testing/sample-records';
import { serverForSuite, START_MS } from '../testing/server-for-suite';
import { signIn } from '../testing/test-device';
import { startFamily } from '../testing/test-family';

const server = await serverForSuite();
const newStudent = () => signIn(server);

describe('membership', () => {
  test('a parent has a family only after buying Family, and keeps the same one', async () => {
    const parent = await signIn(server, 'parent');
    await parent.call('PUT /me/plan', { plan: 'pro' });
    expect((await parent.call('GET /family')).outcome).toBe('403 needs-family-plan');

    const bought = await parent.call('PUT /me/plan', { plan: 'family' });
    expect(bought.body).toMatchObject({ plan: 'family', familyId: expect.any(String) });
    await parent.call('PUT /me/plan', { plan: 'free' });
    expect(await parent.call('PUT /me/plan', { plan: 'family' })).toEqual(bought);
  });

  test('a student who buys Family has the plan but no family', async () => {
    const student = await newStudent();
    const { body } = await student.call('PUT /me/plan', { plan: 'family' });
    expect(body).toMatchObject({ plan: 'family', purchased: 'family', familyId: null });
  });

  test('joining gives Pro, however the code is typed and however often', async () => {
    const [family, student] = [await startFamily(server), await newStudent()];
    const code = ` ${family.joinCode.slice(0, 4)}-${family.joinCode.slice(4)}`.toLowerCase();
    const joined = await student.call('POST /family/join', { code });
    expect(joined.body).toMatchObject({ plan: 'pro', purchased: 'free', familyId: family.id });
    expect(await family.join(student)).toEqual(joined);
    expect((await family.read()).students).toHaveLength(1);
  });

  test('a student is in one family at a time', async () => {
    const student = await newStudent();
    const families = [await startFamily(server), await startFamily(server)];
    const answers = await Promise.all(families.map(({ join }) => join(student)));
    expect(answers.map(({ outcome }) => outcome).sort()).toEqual(['200', '409 already-in-family']);
  });

  test('of the students who race for the last seat, one gets it', async () => {
    const family = await startFamily(server, await newStudent(), await newStudent());
    const rivals = await Promise.all([newStudent(), newStudent(), newStudent(), newStudent()]);
    const outcomes = (await Promise.all(rivals.map(family.join))).map(({ outcome }) => outcome);
    expect(outcomes.sort()).toEqual(['200', ...Array(3).fill('409 family-full')]);
    expect((await family.read()).students).toHaveLength(3);
  });

  test('wrong codes are limited for that student, not for classmates', async () => {
    const [family, student] = [await startFamily(server), await newStudent()];
    for (let tries = 0; tries < 10; tries++) {
      const { outcome } = await student.call('POST /family/join', { code: '00000000' });
      expect(outcome).toBe('404 not-found');
    }
    expect((await family.join(student)).outcome).toBe('429 too-many-requests');
    expect((await family.join(await newStudent())).outcome).toBe('200');
  });

  test('students are listed in joining order, by chosen name or else address', async () => {
    const [named, blank, erased] = await Promise.all([newStudent(), newStudent(), newStudent()]);
    await named.push(preference('displayName', 'Eldest'));
    await blank.push(preference('displayName', ''));
    await erased.push({ ...preference('displayName', 'Gone'), deleted: true });
    const { students } = await (await startFamily(server, named, blank, erased)).read();
    expect(students.map(({ name }) => name)).toEqual([
      'Eldest',
      blank.user.email,
      erased.user.email,
    ]);
  });

  test('a removed student loses Pro, is no longer visible and cannot reuse the code', async () => {
    const student = await newStudent();
    const family = await startFamily(server, student);
    const { body } = await family.parent.call(`DELETE ${family.pathOf(student)}`);
    expect(body).toMatchObject({ id: family.id, students: [] });
    expect((await family.tonight(student)).outcome).toBe('404 not-found');
    expect((await student.call('GET /me')).body).toEqual(student.user);
    expect((await family.join(student)).outcome).toBe('404 not-found');
  });

  test('a student who leaves is no longer visible, and may leave twice', async () => {
    const student = await newStudent();
    const family = await startFamily(server, student);
    expect((await student.call('POST /family/leave')).body).toEqual(student.user);
    expect((await student.call('POST /family/leave')).body).toEqual(student.user);
    expect((await family.tonight(student)).outcome).toBe('404 not-found');
  });

  test('a downgrade ends Pro, joining and the Parent View, but not managing', async () => {
    const student = await newStudent();
    const family = await startFamily(server, student);
    await family.parent.call('PUT /me/plan', { plan: 'free' });
    expect((await student.pull()).user).toMatchObject({ plan: 'free', familyId: family.id });
    expect((await family.tonight(student)).outcome).toBe('403 needs-family-plan');
    expect((await family.join(await newStudent())).outcome).toBe('403 needs-family-plan');
    expect((await family.read()).students).toHaveLength(1);
    expect((await family.parent.call(`DELETE ${family.pathOf(student)}`)).outcome).toBe('200');
  });
});

test("the Parent View shows the student's evening, and grades only once they are shared", async () => {
  const student = await newStudent();
  const tomorrowMorning = instantFromMs(START_MS) + 23 * 60;
  await student.push(...someSchoolwork(tomorrowMorning));
  const before = await student.pull();
  const family = await startFamily(server, student);
  const look = async () => tonightReplySchema.parse((await family.tonight(student)).body);

  expect(await look()).toMatchObject({
    timeZone: 'America/Chicago',
    today: '2027-01-06',
    steps: [{ title: 'Write up', assignment: 'Lab report', subject: 'Biology', done: false }],
    upcoming: [{ title: 'Lab report', dueAt: tomorrowMorning }],
    grades: null,
  });
  expect((await student.pull(before.since)).records).toEqual([]);

  await student.push(preference('shareGrades', true));
  expect((await look()).grades).toMatchObject({ subjects: [{ name: 'Biology', percent: 90 }] });
});
