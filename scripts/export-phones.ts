// Compiles both phone bundles, which catches any import that only the web accepts.
import { resolve } from 'node:path';
import { runExpo } from './expo';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  resolve('dist/phones'),
  ...bytecode,
]);
