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

/** What is left of sorted `spans` outside `cut`. */
export function withoutSpan(spans: readonly Span[], cut: Span): Span[] {
  const left: Span[] = [];
  for (const span of spans) {
    if (cut.end <= cut.start || !overlaps(span, cut)) left.push(span);
    else {
      if (span.start < cut.start) left.push({ start: span.start, end: cut.start });
      if (span.end > cut.end) left.push({ start: cut.end, end: span.end });
    }
  }
  return left;
}

export const clipSpans = (spans: readonly Span[], from: Instant, to: Instant): Span[] =>
  spans
    .map(({ start, end }) => ({ start: Math.max(start, from), end: Math.min(end, to) }))
    .filter(({ start, end }) => start < end);
