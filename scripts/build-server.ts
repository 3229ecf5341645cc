import { cpSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { buildSync } from 'esbuild';

const PGLITE = dirname(createRequire(import.meta.url).resolve('@electric-sql/pglite'));

/** The server as one file with no dependencies, so that installing the package fetches nothing. */
export function buildServer(folder: string): void {
  buildSync({
    entryPoints: ['server/main.ts'],
    outfile: join(folder, 'main.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    // The bundled CommonJS packages need `require` for Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
  // PGlite looks for these beside the script that it runs in.
  for (const name of readdirSync(PGLITE).filter((file) => /\.(wasm|data)$/.test(file))) {
    cpSync(join(PGLITE, name), join(folder, name));
  }
}
