import { createMigrate, type MigrationManifest, type PersistedState } from 'redux-persist'

import { user, type User } from '@/contract/accounts'

/**
 * Brings the stored session and drafts up to each version. Add a step whenever a draft's key or shape
 * changes; `upgrades.test.tsx` opens what each release stored.
 */
const steps: MigrationManifest = {
  // 0.2.0 stored this shape, without a version.
  1: (state) => state
}

export const STORED_VERSION = Math.max(...Object.keys(steps).map(Number))

const fitsContract = (stored: User): boolean =>
  user.safeParse({ ...stored, createdAt: new Date(stored.createdAt) }).success

/** An account that no step has brought to today's shape is read again from the server. */
export async function upgradeStored(
  stored: PersistedState,
  version: number
): Promise<PersistedState> {
  const state = await createMigrate(steps)(stored, version)
  const { session } = (state ?? {}) as { session?: { user: User | null } }
  if (session?.user && !fitsContract(session.user)) session.user = null
  return state
}
