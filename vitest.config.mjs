import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('mobile/', import.meta.url)) } },
  test: {
    include: ['{core,server,scripts,e2e}/**/*.test.ts', 'mobile/lib/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
