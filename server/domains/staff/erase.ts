import { eq, or } from 'drizzle-orm'

import type { Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { invitations } from '../../db/schema/staff'
import { push } from '../../gateways/push'
import { dropInvitations } from '../invitations/service'
import { staffOf } from './queries'
import { release } from './service'

/** Ends every employment and invitation that this person is a side of, without naming them. */
export async function eraseStaff(tx: Context, user: UserRow): Promise<void> {
  const { ownerId, phone } = invitations
  await dropInvitations(tx, or(eq(ownerId, user.id), eq(phone, user.phone ?? '')))

  if (user.ownerId) {
    await release(tx, user.ownerId, user.id)
    await push(tx).notify(user.ownerId, {
      category: 'account',
      kind: 'staff.left',
      title: 'A staff member has left',
      body: 'They deleted their account. Their open tickets are now with you.',
      link: '/staff'
    })
  }
  for (const member of await staffOf(tx, user.id)) {
    await release(tx, user.id, member.id)
    await push(tx).notify(member.id, {
      category: 'account',
      kind: 'staff.removed',
      title: 'Your team has closed',
      body: 'The owner deleted their account. Pick a role to carry on.',
      link: '/invitations'
    })
  }
}
