import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';
import { fill, tap, text } from './testing/actions';

test('the homework-planner command serves the app, and prints the sign-in code', async ({ page }, {
  outputDir,
}) => {
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: outputDir };
  const command = spawn(process.execPath, ['bin/homework-planner.mjs'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  command.stdout.on('data', (chunk) => (output += chunk));
  async function printed(pattern) {
    await expect.poll(() => output, { timeout: 60_000 }).toMatch(pattern);
    return pattern.exec(output)[1];
  }

  try {
    await page.goto(await printed(/running at (\S+)\n/));
    await fill(page, { 'E-mail': 'student@example.com' });
    await tap(page, 'Send me a code');
    await expect(text(page, /Look in its terminal/)).toBeVisible();
    await fill(page, { Code: await printed(/code for student@example.com: (\d{6})/) });
    await tap(page, 'Sign in');
    await expect(text(page, 'When can you study?')).toBeVisible();
  } finally {
    command.kill();
    await once(command, 'exit');
  }
});
