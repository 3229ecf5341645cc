import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join, resolve, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { runExpo } from './expo';

const require = createRequire(import.meta.url);

// They are copied after the export: files in Expo's `public` folder would go into the phone bundles too.
const OCR_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

const filesIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => /\.\w+$/.test(name));

function writeOfflineWorker(folder: string): void {
  const hashed = filesIn(folder).filter((name) => /^(_expo|assets)\b/.test(name));
  const files = ['/', ...hashed.map((name) => `/${name.replaceAll(sep, '/')}`)];
  const build = JSON.stringify({ name: `leeway-${Date.now()}`, files });
  const worker = readFileSync('scripts/offline-worker.js', 'utf8');
  writeFileSync(join(folder, 'offline-worker.js'), `const BUILD = ${build};\n${worker}`);
}

export function buildWeb(folder: string, settings: Record<string, string> = {}): void {
  // The web build always talks to the server that serves it.
  runExpo(['export', '--platform', 'web', '--output-dir', resolve(folder)], {
    ...settings,
    EXPO_PUBLIC_API_URL: '',
  });
  writeOfflineWorker(folder);
  for (const file of OCR_FILES) cpSync(require.resolve(file), join(folder, 'ocr', basename(file)));

  for (const name of filesIn(folder).filter((file) => /\.(js|ttf|html)$/.test(file))) {
    const path = join(folder, name);
    const bytes = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(bytes));
    writeFileSync(
      `${path}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}
