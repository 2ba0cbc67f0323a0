import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{contract,server}/test/**/*.test.ts',
      'test/{api,commands,phone}/**/*.test.ts',
    ],
    globalSetup: 'test/support/prerequisites.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    // Each worker opens up to 40 connections, and PostgreSQL's default is 100.
    maxWorkers: 2,
  },
});
