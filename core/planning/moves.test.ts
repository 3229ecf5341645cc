import { describe, expect, it } from 'vitest';
import { refuseMove } from './moves';
import { homework, on, sitting, week } from './testing/examples';

const input = week(
  [
    homework(
      'a',
      on(12, '17:00'),
      [
        { pinned: true, planned: [sitting(6, '17:00', 30)] },
        { estMin: 100, planned: [sitting(7, '17:00', 50), sitting(8, '17:00', 50)] },
        { pinned: true, planned: [sitting(10, '17:00', 30)] },
      ],
      { gradeWeightPct: 30 },
    ),
    homework('b', on(12), [
      { planned: [sitting(8, '19:00', 30)] },
      { pinned: true, planned: [sitting(9, '19:00', 30)] },
    ]),
  ],
  { commitments: [{ id: 'shift', weekdays: [3], start: '22:00', end: '02:00' }] },
);

describe('dropping a sitting', () => {
  it.each([
    ['in the past', on(5, '07:55'), { kind: 'past' }],
    ['after the due time', on(12, '16:15'), { kind: 'after-due' }],
    ['on the buffer day', on(11, '23:30'), { kind: 'buffer-day' }],
    [
      'on a commitment from the night before',
      on(8, '01:30'),
      { kind: 'commitment', commitmentId: 'shift' },
    ],
    ['on a pin', on(9, '18:15'), { kind: 'on-pin', stepId: 'b2' }],
    ['on its own other sitting', on(8, '17:45'), { kind: 'on-pin', stepId: 'a2' }],
    ['before an earlier pin', on(6, '16:00'), { kind: 'out-of-order', stepId: 'a1' }],
    ['after a later pin', on(10, '17:30'), { kind: 'out-of-order', stepId: 'a3' }],
    ['over its own old place', on(7, '17:05'), null],
    ['outside the study windows', on(7, '07:00'), null],
    ['on unpinned work', on(8, '19:00'), null],
    ['right up to a pin', on(9, '18:10'), null],
  ])('%s', (_, to, refusal) => {
    expect(refuseMove(input, 'a2', on(7, '17:00'), to)).toEqual(refusal);
  });
});
