import { defineConfig } from 'vitest/config';

// `.test.tsx` files render native code and belong to Jest; `e2e/` belongs to Playwright.
export default defineConfig({
  test: {
    include: ['{timing,relay,stand-in,cli,src}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: '100%',
  },
});
