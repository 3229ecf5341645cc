export interface RecognizedLine {
  text: string;
  frame: { left: number; top: number; width: number; height: number };
}

/** A line, with the height on the page that it would have if the photo were straight. */
type Cell = RecognizedLine & { level: number };

/** Tilts to try: up to about six degrees each way. */
const SLOPES = Array.from({ length: 81 }, (_, step) => (step - 40) / 400);
/** At the steepest tilt this costs one lined-up pair, so that chance alone never tilts a page. */
const COST_OF_SLOPE = 10;

const straighten = (lines: readonly RecognizedLine[], slope: number): Cell[] =>
  lines
    .map(({ text, frame }) => ({
      text,
      frame,
      level: frame.top + frame.height / 2 - (frame.left + frame.width / 2) * slope,
    }))
    .sort((a, b) => a.level - b.level);

/** Lines that share a good part of their width are above one another, never side by side. */
function areStacked({ frame: a }: Cell, { frame: b }: Cell): boolean {
  const shared = Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
  return shared > Math.min(a.width, b.width) / 2;
}

/** Each pair of neighbours on one level scores up to 1, or loses as much if it cannot be a row. */
const alignment = (cells: readonly Cell[], tolerance: number): number =>
  cells.reduce((score, cell, index) => {
    const previous = cells[index - 1];
    if (!previous) return score;
    const closeness = Math.max(0, 1 - (cell.level - previous.level) / tolerance);
    return score + (areStacked(previous, cell) ? -closeness : closeness);
  }, 0);

function groupRows(cells: readonly Cell[], tolerance: number): Cell[][] {
  const rows: Cell[][] = [];
  for (const cell of cells) {
    const row = rows.at(-1);
    const fits = (other: Cell): boolean =>
      cell.level - other.level <= tolerance && !areStacked(other, cell);
    if (row?.every(fits)) row.push(cell);
    else rows.push([cell]);
  }
  return rows;
}

/** Puts lines that were recognised out of order back into the rows of a slightly tilted page. */
export function rebuildRows(lines: readonly RecognizedLine[]): string {
  const written = lines.filter(({ text }) => text.trim());
  // Tilt makes the frames of long lines taller, so a low quartile is nearest the text's height.
  const heights = written.map(({ frame }) => frame.height).sort((a, b) => a - b);
  const tolerance = 0.6 * (heights[Math.floor(heights.length / 4)] ?? 0);
  const { cells } = SLOPES.map((slope) => {
    const cells = straighten(written, slope);
    return { cells, score: alignment(cells, tolerance) - COST_OF_SLOPE * Math.abs(slope) };
  }).reduce((best, next) => (next.score > best.score ? next : best));
  return groupRows(cells, tolerance)
    .map((row) => row.sort((a, b) => a.frame.left - b.frame.left))
    .map((row) => row.map(({ text }) => text.trim()).join('  '))
    .join('\n');
}
