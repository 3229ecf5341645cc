import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { LIMITS } from '../core/limits';

const FLAGS = ['--today', '2027-01-06', '--locale', 'en-GB'];
const TEXT = 'Café essay due 3/4 (20%)';
const REPLY = {
  items: [{ title: 'Café essay', dueDate: '2027-04-03', weightPct: 20, templateId: 'essay' }],
};

const extract = (args: string[], input = '') =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/extract.ts', ...args], {
    input,
    encoding: 'utf8',
  });

it('reads standard input', () => {
  expect(JSON.parse(extract(FLAGS, TEXT).stdout)).toEqual(REPLY);
});

it('reads a file', () => {
  const folder = mkdtempSync(join(tmpdir(), 'extract-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'page.txt');
  writeFileSync(path, TEXT);
  expect(JSON.parse(extract([...FLAGS, path]).stdout)).toEqual(REPLY);
});

it('needs no flags, and gives no items for an empty page', () => {
  expect(extract([])).toMatchObject({ status: 0, stdout: '{"items":[]}\n' });
});

it.each([
  ['--today', ['--today', '2027-02-30'], ''],
  ['--locale', ['--locale', 'x'], ''],
  ['--colour', ['--colour'], ''],
  ['missing.txt', ['missing.txt'], ''],
  ['one file', ['a.txt', 'b.txt'], ''],
  ['50000 characters', [], 'a'.repeat(LIMITS.scanCharacters + 1)],
])('fails with one line that names %s', (cause, args, input) => {
  const { status, stdout, stderr } = extract(args, input);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(cause)]);
});
