// Reads one week per line of JSON and prints one plan per line. See docs/planner.md.
import { createInterface } from 'node:readline';
import { planWork } from '../core/planning/plan-work';
import { MS_PER_MINUTE } from '../core/time/days';
import { BadWeek, readWeek } from './plan-week';

function answer(line: string): object {
  try {
    const input = readWeek(line);
    const started = performance.now();
    const plan = planWork(input);
    const elapsedMs = performance.now() - started;
    const steps = [...plan].map(([stepId, sittings]) => [
      stepId,
      sittings.map(({ start, minutes }) => ({ start: new Date(start * MS_PER_MINUTE), minutes })),
    ]);
    return { steps: Object.fromEntries(steps), elapsedMs };
  } catch (error) {
    if (error instanceof BadWeek) return { error: error.message };
    throw error;
  }
}

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (line.trim() !== '') console.log(JSON.stringify(answer(line)));
}
