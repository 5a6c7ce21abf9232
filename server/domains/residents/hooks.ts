import { hook } from '../../hooks'
import type { ResidentRecord } from './queries'

// Each runs with the listing locked, and gives the resident as they are afterwards.

/** An account has accepted the stay. */
export const residentJoined = hook<{ resident: ResidentRecord; userId: string }>('resident joined')

/** An account that had accepted the stay has said that they do not live there. */
export const residentUnlinked = hook<{ resident: ResidentRecord; userId: string }>(
  'resident unlinked'
)

/** The team has ended the stay with effect from now. It does not run when a last day passes. */
export const residentLeft = hook<{ resident: ResidentRecord }>('resident left')

/** The name or number to call of someone who has not joined may have changed. */
export const residentCorrected = hook<{ resident: ResidentRecord }>('resident corrected')
