import { defineConfig } from 'vitest/config'

import base from '../../vitest.config.mjs'

export default defineConfig({
  ...base,
  test: {
    ...base.test,
    include: ['e2e/deployment/*.test.ts'],
    maxWorkers: 2,
    testTimeout: 420_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } }
  }
})
