import type { UserRow } from '../../db/schema/accounts'
import { hook } from '../../hooks'
import type { Invitation } from './queries'

/** Runs once the person has their new role, with them, the owner and a stay's property locked. */
export const invitationAccepted = hook<{ invitation: Invitation; person: UserRow }>(
  'invitation accepted'
)

/** The owner has withdrawn a resident's invitation, with the property locked. */
export const stayWithdrawn = hook<{ residentId: string }>('stay withdrawn')

/** The holder of a resident's number has declined, with the property locked. */
export const stayDeclined = hook<{ residentId: string; userId: string }>('stay declined')
