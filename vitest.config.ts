import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', 'apps/server/**/*.test.ts'],
    // These need the servers that `npm run test:services` starts.
    exclude: [...defaultExclude, ...(process.env.TEST_S3_URL ? [] : ['apps/server/test/drills/**'])],
    setupFiles: ['./scripts/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
