import { refuseMove } from '../planning/moves';
import type { RecordOf } from '../records/schema';
import type { Instant } from '../time/zone';
import { planInputOf, type Schoolwork } from './schoolwork';

/** Pins that stand where a drop would be refused, as after a new commitment or a longer step. */
export function blockedPins(work: Schoolwork, now: Instant): RecordOf<'pin'>[] {
  const pinned = work.active.flatMap(({ steps }) => steps.filter((step) => step.pinned));
  if (pinned.length === 0) return [];
  const input = planInputOf(work, now);
  return pinned
    .filter(({ id, planned }) =>
      planned.some(({ start }) => start >= now && refuseMove(input, id, start, start)),
    )
    .flatMap(({ records }) => records.pin ?? []);
}
