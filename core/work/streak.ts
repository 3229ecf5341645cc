import { type Folder, liveRecords } from '../records/ledger';
import type { Day } from '../time/days';
import { instantFromMs, type Zone } from '../time/zone';
import { remember } from './remember';
import type { Schoolwork } from './schoolwork';

const daysIn = remember((folder: Folder, zone: Zone): { worked: Day[]; missed: Day[] } => {
  const ticks = liveRecords(folder, 'tick');
  // A device that had not heard of a deletion may have recorded misses after it.
  const deletions = [...folder.values()].filter(
    ({ kind, deleted }) => deleted && (kind === 'assignment' || kind === 'step'),
  );
  const misses = liveRecords(folder, 'placement').flatMap(({ id, misses: all }) => {
    const deletion = deletions.find((record) => record.kind === 'assignment' || record.id === id);
    return deletion
      ? all.filter(({ day }) => day < zone.dayOf(instantFromMs(deletion.updatedAt)))
      : all;
  });
  return {
    worked: [
      ...ticks.map(({ day }) => day),
      ...liveRecords(folder, 'completion').map(({ at }) => zone.dayOf(at)),
    ],
    missed: misses.filter(({ key }) => !ticks.some(({ id }) => id === key)).map(({ day }) => day),
  };
});

/** A day with a tick adds one. A day with a miss and no tick ends it. Other days leave it alone. */
export function streakOf({ ledger, zone }: Schoolwork): number {
  const folders = [...ledger.values()].map((folder) => daysIn(folder, zone));
  const worked = new Set(folders.flatMap((days) => days.worked));
  let endedOn = '';
  for (const day of folders.flatMap((days) => days.missed)) {
    if (day > endedOn && !worked.has(day)) endedOn = day;
  }
  return [...worked].filter((day) => day > endedOn).length;
}
