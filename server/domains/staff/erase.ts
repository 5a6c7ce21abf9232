import type { Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { teamSubject } from '../../notices/people'
import { notify } from '../notifications'
import { lockPeople } from '../people'
import { staffOf } from './queries'
import { endEmployment } from './service'

/** Ends every employment that this person is a side of, without naming them. */
export async function eraseStaff(tx: Context, user: UserRow): Promise<void> {
  const { id, ownerId } = user
  if (ownerId) {
    await endEmployment(tx, ownerId, user)
    await notify(tx, ownerId, { kind: 'staff.left', values: {}, subject: teamSubject(ownerId) })
  }
  const staffIds = (await staffOf(tx, id)).map((member) => member.id)
  for (const member of await lockPeople(tx, ...staffIds)) await endEmployment(tx, id, member)
  await notify(tx, staffIds, { kind: 'staff.team_closed', values: {}, subject: teamSubject(id) })
}
