import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  daysBetween,
  mondayOf,
  MS_PER_MINUTE,
  toClockTime,
  toMinuteOfDay,
  weekdayOf,
} from './days';
import { instantFromMs, Zone } from './zone';

const utc = (text: string) => instantFromMs(Date.parse(`${text}Z`));

describe('days', () => {
  it('counts across months, years and leap days', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
    expect(daysBetween('2026-12-30', '2027-01-02')).toBe(3);
  });

  it('starts weekdays on Sunday and weeks on Monday', () => {
    expect(weekdayOf('2026-10-11')).toBe(0);
    expect(mondayOf('2026-10-11')).toBe('2026-10-05');
  });

  it('wraps clock times around midnight', () => {
    expect([toMinuteOfDay('16:05'), 1470, -15].map(toClockTime)).toEqual([
      '16:05',
      '00:30',
      '23:45',
    ]);
  });
});

describe('a zone', () => {
  it.each([
    ['an ordinary time', 'Asia/Kathmandu', '2027-02-08', '16:00', '2027-02-08T10:15'],
    ['a skipped time, moved forward', 'Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T01:30'],
    ['a repeated time, at its first', 'Europe/Berlin', '2026-10-25', '02:30', '2026-10-25T00:30'],
    ['a half-hour gap', 'Australia/Lord_Howe', '2026-10-04', '02:10', '2026-10-03T15:40'],
    ['a skipped midnight', 'America/Santiago', '2026-09-06', '00:00', '2026-09-06T04:00'],
  ])('finds %s', (_, name, day, time, instant) => {
    expect(Zone.named(name).at(day, time)).toBe(utc(instant));
  });

  it('has short and long days', () => {
    const zone = Zone.named('America/Chicago');
    const hours = (day: string) => (zone.midnightOf(zone.at(day, '12:00'), 1) - zone.at(day)) / 60;
    expect(['2027-03-14', '2027-03-15', '2026-11-01'].map(hours)).toEqual([23, 24, 25]);
  });

  it('reads the same clocks as Intl', () => {
    const names = fc.constantFrom(
      'America/Havana',
      'Africa/Casablanca',
      'Australia/Lord_Howe',
      'Pacific/Chatham',
    );
    const instants = fc.noBias(
      fc.integer({ min: utc('2026-01-01T00:00'), max: utc('2032-01-01T00:00') }),
    );
    const property = fc.property(names, instants, (timeZone, instant) => {
      const zone = Zone.named(timeZone);
      const clock = new Date(instant * MS_PER_MINUTE).toLocaleString('sv-SE', { timeZone });
      expect(`${zone.dayOf(instant)} ${zone.timeOf(instant)}:00`).toBe(clock);
    });
    fc.assert(property, { seed: 7, numRuns: 500 });
  });

  it('knows which names exist', () => {
    expect(['Europe/Paris', 'Mars/Olympus', ''].map(Zone.exists)).toEqual([true, false, false]);
  });
});
