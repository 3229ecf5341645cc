import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name, include, setupFiles) => ({
  extends: true,
  test: { name, include, setupFiles },
});

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('mobile/', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      project('core', ['{core,scripts}/**/*.test.ts']),
      project('server', ['{server,e2e}/**/*.test.ts']),
      project('app', ['mobile/lib/**/*.test.ts'], ['mobile/lib/testing/set-up.ts']),
    ],
  },
});
