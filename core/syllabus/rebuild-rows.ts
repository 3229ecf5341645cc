export interface RecognizedLine {
  text: string;
  frame: { left: number; top: number; width: number; height: number };
}

interface Cell {
  text: string;
  left: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Slopes to try, level first, in steps of a seventh of a degree up to about six degrees. */
const SLOPES = Array.from(
  { length: 81 },
  (_, step) => Math.ceil(step / 2) * (step % 2 ? 0.0025 : -0.0025),
);

const median = (values: readonly number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

/** An upright frame around tilted text is taller than the text, by its width times the slope. */
const textHeight = (cell: Cell, slope: number): number =>
  cell.height - cell.width * Math.abs(slope);

const levelOf = (cell: Cell, slope: number): number => cell.y - cell.x * slope;

function groupRows(cells: readonly Cell[], slope: number): Cell[][] {
  const tolerance = median(cells.map((cell) => textHeight(cell, slope))) * 0.6;
  const rows: Cell[][] = [];
  let rowLevel = -Infinity;
  for (const cell of [...cells].sort((a, b) => levelOf(a, slope) - levelOf(b, slope))) {
    if (levelOf(cell, slope) - rowLevel > tolerance) {
      rows.push([]);
      rowLevel = levelOf(cell, slope);
    }
    rows.at(-1)?.push(cell);
  }
  return rows;
}

/** How well cells line up at this slope: each neighbour on the same level scores up to 1. */
function alignment(cells: readonly Cell[], slope: number): number {
  const height = median(cells.map((cell) => textHeight(cell, slope)));
  if (height <= 0) return 0;
  const levels = cells.map((cell) => levelOf(cell, slope)).sort((a, b) => a - b);
  return levels
    .slice(1)
    .reduce(
      (sum, level, index) => sum + Math.max(0, 1 - (2 * (level - (levels[index] ?? 0))) / height),
      0,
    );
}

/** Puts lines that were recognised out of order back into the rows of a slightly tilted page. */
export function rebuildRows(lines: readonly RecognizedLine[]): string {
  const cells = lines
    .map(({ text, frame: { left, top, width, height } }) => ({
      text: text.trim(),
      left,
      x: left + width / 2,
      y: top + height / 2,
      width,
      height,
    }))
    .filter(({ text }) => text);
  const { slope } = SLOPES.map((slope) => ({ slope, score: alignment(cells, slope) })).reduce(
    (best, next) => (next.score > best.score ? next : best),
  );
  return groupRows(cells, slope)
    .map((row) =>
      row
        .sort((a, b) => a.left - b.left)
        .map(({ text }) => text)
        .join('  '),
    )
    .join('\n');
}
