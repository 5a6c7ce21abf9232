import { afterAll, beforeAll, beforeEach } from 'vitest'

import { startTestServer } from './server'

/** A Wednesday, 10:00 in India. */
export const TEST_START = '2027-01-06T04:30:00Z'

/** One server for the file, its clock put back before each test. Tests make their own people. */
export function useServer({ now = TEST_START, ...options } = {}) {
  const server = {}
  beforeAll(async () => void Object.assign(server, await startTestServer({ now, ...options })))
  beforeEach(() => server.clock.set(now))
  afterAll(() => server.close())
  return server
}
