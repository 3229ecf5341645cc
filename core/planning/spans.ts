import type { Instant } from '../time/zone';
import type { Sitting, Span } from './types';

export const endOf = ({ start, minutes }: Sitting): Instant => start + minutes;

export const spanOf = (sitting: Sitting): Span => ({ start: sitting.start, end: endOf(sitting) });

export const byStart = (a: { start: Instant }, b: { start: Instant }): number => a.start - b.start;

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

/** Sorted, with spans that overlap or touch joined into one. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  let last: Span | undefined;
  for (const { start, end } of [...spans].sort(byStart)) {
    if (end <= start) continue;
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push((last = { start, end }));
  }
  return merged;
}

/** An index into sorted `spans`; their length if none does. */
export function firstEndingAfter(spans: readonly Span[], instant: Instant): number {
  let index = 0;
  while (index < spans.length && spans[index]!.end <= instant) index += 1;
  return index;
}

/** What is left of sorted `spans` outside `from`–`to`. */
export function withoutSpan(spans: readonly Span[], from: Instant, to: Instant): readonly Span[] {
  let first = firstEndingAfter(spans, from);
  let past = first;
  while (past < spans.length && spans[past]!.start < to) past += 1;
  if (past === first || to <= from) return spans;
  const { start } = spans[first]!;
  const { end } = spans[past - 1]!;
  const left = spans.slice();
  if (start < from) left[first++] = { start, end: from };
  if (end > to && first < past) left[--past] = { start: to, end };
  else if (end > to) left.splice(first, 0, { start: to, end });
  if (first < past) left.splice(first, past - first);
  return left;
}

/** Sorted `spans` with `from`–`to`, which overlaps none, joined to those that it touches. */
export function withSpan(spans: readonly Span[], from: Instant, to: Instant): Span[] {
  const added = { start: from, end: to };
  const first = firstEndingAfter(spans, from - 1);
  let past = first;
  if (spans[past]?.end === from) added.start = spans[past++]!.start;
  if (spans[past]?.start === to) added.end = spans[past++]!.end;
  const joined = spans.slice();
  joined.splice(first, past - first, added);
  return joined;
}

export const clipSpans = (spans: readonly Span[], from: Instant, to: Instant): Span[] =>
  spans
    .map(({ start, end }) => ({ start: Math.max(start, from), end: Math.min(end, to) }))
    .filter(({ start, end }) => start < end);
