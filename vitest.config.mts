import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,server,src,dev,test,scripts}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'src/native/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
