// Builds what `npm start` serves, or with --demo what `npm run demo` does, unless it is up to date.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './build-server';
import { buildWeb } from './build-web';

const NOT_SOURCE = /^(node_modules|\.expo|android|ios|testing)$|\.test\./;

const sourcesIn = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : join(folder, entry.name),
    );

function unlessFresh(output: string, folders: string[], build: () => void): void {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...['scripts', ...folders].flatMap(sourcesIn)]) {
    hash.update(file).update(readFileSync(file));
  }
  hash.update(
    JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))),
  );
  const [stampFile, stamp] = [`${output}.stamp`, hash.digest('hex')];
  if (existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp)
    return;
  build();
  writeFileSync(stampFile, stamp);
}

if (process.argv.includes('--demo')) {
  unlessFresh('dist/demo', ['core', 'mobile'], () =>
    buildWeb('dist/demo', { EXPO_PUBLIC_DEMO: '1' }),
  );
} else {
  unlessFresh('dist/web', ['core', 'mobile'], () => buildWeb('dist/web', { EXPO_PUBLIC_DEMO: '' }));
  unlessFresh('dist/server', ['core', 'server'], () => buildServer('dist/server'));
}
