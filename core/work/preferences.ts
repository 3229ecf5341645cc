import { type Folder, liveRecords } from '../records/ledger';
import type { Draft, Preferences } from '../records/schema';
import { ALL_WEEKDAYS } from '../time/days';
import { remember } from './remember';

const DEFAULT_PREFERENCES: Preferences = {
  displayName: '',
  timeZone: 'UTC',
  studyWindows: Object.fromEntries(
    ALL_WEEKDAYS.map((weekday) => [weekday, [{ start: '16:00', end: '21:30' }]]),
  ),
  dailyCapMin: 180,
  nudgeTime: '16:00',
  theme: 'system',
  pomodoroWorkMin: 25,
  pomodoroBreakMin: 5,
  shareGrades: false,
  onboarded: false,
};

export const readPreferences = remember((folder: Folder) =>
  liveRecords(folder, 'preference').reduce<Preferences>(
    (all, { value }) => ({ ...all, ...value }),
    DEFAULT_PREFERENCES,
  ),
);

export const setPreferences = (values: Partial<Preferences>): Draft[] =>
  Object.entries(values).map(([id, value]) => ({ kind: 'preference', id, value: { [id]: value } }));
