import { availableParallelism } from 'node:os'
import { fileURLToPath } from 'node:url'

import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    include: ['{contract,server,scripts}/**/*.test.ts'],
    globalSetup: 'server/testing/global-setup.ts',
    setupFiles: 'server/testing/seeded-properties.ts',
    // Each file has its own database and server, so files can share a worker's loaded modules.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000
  }
})
