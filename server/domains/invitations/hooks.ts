import type { UserRow } from '../../db/schema/accounts'
import { hook } from '../../hooks'
import type { Invitation } from './queries'

/** Runs once the person has their new role, with them, the owner and a stay's property locked. */
export const invitationAccepted = hook<{ invitation: Invitation; person: UserRow }>(
  'invitation accepted'
)
