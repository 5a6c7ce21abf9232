import mapKeys from 'lodash/mapKeys'
import { createMigrate, type MigrationManifest, type PersistedState } from 'redux-persist'

import { user, type User } from '@/contract/accounts'
import { setAsideKey } from '@/lib/forms/edits'

import type { Drafts } from './draftsSlice'

/** 0.2.0 kept the whole form of a saved record, which would undo whatever has changed since. */
function setAsideWholeForms(state: PersistedState): PersistedState {
  const { drafts } = state as { drafts?: Drafts }
  const isOfSavedRecord = (key: string): boolean => /^(listing:(?!new$)|visit-settings:)/.test(key)
  const moved = mapKeys(drafts, (_draft, key) => (isOfSavedRecord(key) ? setAsideKey(key) : key))
  return { ...state, drafts: moved } as PersistedState
}

/** 0.2.0 and 0.3.0 had no managers. */
function addManages(state: PersistedState): PersistedState {
  const { session } = state as { session?: { user: User | null } }
  if (!session?.user) return state
  return {
    ...state,
    session: { ...session, user: { ...session.user, manages: [] } }
  } as PersistedState
}

/**
 * Brings the stored session and drafts up to each version. Add a step whenever a draft's key or shape
 * changes; `upgrades.test.tsx` opens what each release stored.
 */
const steps: MigrationManifest = {
  1: setAsideWholeForms,
  2: addManages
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
