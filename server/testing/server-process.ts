import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));

/** The real entry point in a process of its own, with only these settings. */
export function spawnServer(settings: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    cwd: fileURLToPath(new URL('.', import.meta.url)),
    env: { PORT: '0', ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exited = once(child, 'close').then(([code]) => code as number | null);

  async function printedAfter(prefix: string): Promise<string> {
    for (;;) {
      const line = output.stdout.split('\n').findLast((text) => text.startsWith(prefix));
      if (line) return line.slice(prefix.length);
      const event = await Promise.race([once(child.stdout, 'data'), exited]);
      if (!Array.isArray(event)) throw new Error(`The server ended: ${output.stderr}`);
    }
  }

  return {
    output,
    exited,
    ready: async () => ({
      url: await printedAfter('Leeway is running at '),
      codeFor: (email: string) => printedAfter(`Sign-in code for ${email}: `),
    }),
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exited;
    },
  };
}
