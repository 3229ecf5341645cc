import { describe, expect, it } from 'vitest';
import { Zone } from '../time/zone';
import { commitmentsOn, freeTimeBetween, windowsOn } from './availability';
import { everyDay, on, week } from './testing/examples';

const span = (start: number, end: number) => ({ start, end });
const shift = {
  id: 'shift',
  weekdays: [1],
  start: '20:00',
  end: '00:30',
  skipDates: ['2026-10-12'],
};
const dentist = { id: 'dentist', date: '2026-10-05', start: '16:00', end: '17:00' };
const student = week([], {
  studyWindows: everyDay('18:00-01:00', '16:00-18:30'),
  commitments: [shift, dentist],
});

describe('availability', () => {
  it('merges overlapping windows, and runs them past midnight', () => {
    expect(windowsOn(student, '2026-10-05')).toEqual([span(on(5, '16:00'), on(6, '01:00'))]);
  });

  it('lists the commitments of a day in order, without those skipped', () => {
    expect(commitmentsOn(student, '2026-10-05').map(({ commitmentId }) => commitmentId)).toEqual([
      'dentist',
      'shift',
    ]);
    expect(commitmentsOn(student, '2026-10-12')).toEqual([]);
    expect(
      commitmentsOn(
        { ...student, commitments: [{ ...dentist, skipDates: [dentist.date] }] },
        dentist.date,
      ),
    ).toEqual([]);
  });

  it('takes commitments out of windows, across midnight', () => {
    expect(freeTimeBetween(student, on(5, '00:30'), on(7, '00:15'))).toEqual([
      span(on(5, '00:30'), on(5, '01:00')),
      span(on(5, '17:00'), on(5, '20:00')),
      span(on(6, '00:30'), on(6, '01:00')),
      span(on(6, '16:00'), on(7, '00:15')),
    ]);
  });

  it('has an hour more in a window that the clocks go back in', () => {
    const zone = Zone.named(student.timeZone);
    const night = week([], { studyWindows: everyDay('00:00-03:00') });
    const free = freeTimeBetween(night, zone.at('2026-10-25'), zone.at('2026-11-09'));
    expect(free.map(({ start, end }) => (end - start) / 60).join('')).toBe('333333343333333');
  });
});
