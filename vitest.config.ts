import { defineConfig } from 'vitest/config';
import { WORKER_COUNT } from './test/support/worker-count.ts';

export default defineConfig({
  test: {
    include: ['{domain,server}/test/**/*.test.ts', 'test/**/*.test.ts'],
    maxWorkers: WORKER_COUNT,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
    experimental: { diagnostics: false },
  },
});
