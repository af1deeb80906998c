import { defineConfig } from 'vitest/config';

// `.test.ts` files run here in Node; `.test.tsx` files run under Jest's phone presets.
export default defineConfig({
  test: { include: ['{src,scripts}/**/__tests__/**/*.test.ts'], testTimeout: 120_000 },
});
