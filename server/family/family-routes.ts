import { joinRequestSchema } from '@leeway/core/api/contract';
import { field } from '@leeway/core/records/fields';
import { instantFromMs } from '@leeway/core/time/zone';
import { summarizeForParent } from '@leeway/core/work/parent-summary';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { limitPerAccount } from '../auth/require-sign-in';
import { readInput } from '../http/read-input';
import type { Services } from '../services';
import { readRecords } from '../sync/stored-records';
import { needsFamilyPlan, readFamily } from './families';
import { joinFamily, leaveFamily, removeStudent, requireOwnStudent } from './membership';

const seatSchema = z.object({ familyId: field.id, studentId: field.id });

export function addFamilyRoutes(app: FastifyInstance, { db, now }: Services): void {
  app.get('/family', async ({ account }) => readFamily(db, account));

  app.post('/family/join', limitPerAccount(10, '10 minutes'), async ({ account, body }) =>
    joinFamily(db, account, readInput(joinRequestSchema, body).code),
  );

  app.post('/family/leave', async ({ account }) => leaveFamily(db, account));

  app.delete('/family/:familyId/students/:studentId', async ({ account, params }) => {
    await removeStudent(db, account, readInput(seatSchema, params));
    return readFamily(db, account);
  });

  app.get('/family/:familyId/students/:studentId/tonight', async ({ account, params }) => {
    const seat = readInput(seatSchema, params);
    await requireOwnStudent(db, account, seat);
    if (account.plan !== 'family') throw needsFamilyPlan();
    return summarizeForParent(await readRecords(db, seat.studentId), instantFromMs(now()));
  });
}
