import fc from 'fast-check'

// The same cases on every run. `TEST_SEED=7 npm run test:api` tries others.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270106) })
