import { describe, expect, it } from 'vitest';
import { rebuildRows, type RecognizedLine } from './rebuild-rows';

const COLUMN_LEFTS = [40, 520, 760];
const TABLE = [
  ['Earth science, assessed work for the spring term'],
  ['Task', 'Due', 'Weight'],
  ['Rock cycle poster', 'Feb 2', '10%'],
  ['Mineral quiz', '', '5%'],
  ['Field report on the quarry', 'Mar 9', '25%'],
  ['Exam', 'May 4', '40%'],
];
const PROSE = [
  ['The field report is due on the ninth of March and'],
  ['counts.'],
  ['So does the quiz'],
];

/** Upright frames around each cell of a tilted page, in the order of columns from the right. */
function photograph(rows: string[][], degrees: number): RecognizedLine[] {
  const slope = Math.tan((degrees * Math.PI) / 180);
  return rows
    .flatMap((cells, row) =>
      cells.map((text, column) => {
        const left = COLUMN_LEFTS[column] ?? 0;
        const width = text.length * 14;
        const height = 24 + width * Math.abs(slope);
        const jitter = ((row + column) % 3) - 1;
        const middle = 200 + row * 36 + (left + width / 2) * slope + jitter;
        return { text, frame: { left, top: middle - height / 2, width, height } };
      }),
    )
    .sort((a, b) => b.frame.left - a.frame.left);
}

const asText = (rows: string[][]) => rows.map((row) => row.filter(Boolean).join('  ')).join('\n');

describe.each([0, 1, -2, 3, -5, 5])('at a tilt of %d degrees', (degrees) => {
  it('rebuilds the rows of a table', () => {
    expect(rebuildRows(photograph(TABLE, degrees))).toBe(asText(TABLE));
  });

  it('keeps lines of prose apart and in order', () => {
    expect(rebuildRows(photograph(PROSE, degrees))).toBe(asText(PROSE));
  });
});

it('gives no text for no lines', () => {
  expect(rebuildRows([])).toBe('');
});
