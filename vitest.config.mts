import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,backoffice,scripts}/**/*.test.{ts,mts}'],
        },
      },
      {
        test: {
          name: 'sync',
          include: ['test/{contract,simulation}/**/*.test.ts'],
          testTimeout: 180_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
