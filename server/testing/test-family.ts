import { familyReplySchema } from '@leeway/core/api/contract';
import { signIn, type SignInTarget, type TestDevice } from './test-device';

/** A parent on the Family plan, with the given students already in. */
export async function startFamily(server: SignInTarget, ...students: TestDevice[]) {
  const parent = await signIn(server, 'parent');
  await parent.call('PUT /me/plan', { plan: 'family' });
  const read = async () => familyReplySchema.parse((await parent.call('GET /family')).body);
  const { id, joinCode } = await read();
  const join = (student: TestDevice) => student.call('POST /family/join', { code: joinCode });
  const pathOf = (student: TestDevice) => `/family/${id}/students/${student.user.id}`;
  const tonight = (student: TestDevice) => parent.call(`GET ${pathOf(student)}/tonight`);
  for (const student of students) await join(student);
  return { parent, id, joinCode, read, join, pathOf, tonight };
}
