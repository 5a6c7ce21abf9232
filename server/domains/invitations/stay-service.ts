import { and, eq, inArray } from 'drizzle-orm'
import chunk from 'lodash/chunk'

import { OPEN_END } from '@/contract/bookings/stays'
import { INVITATION_DAYS } from '@/contract/invitations'
import { after, DAY, instantAt } from '@/contract/time'

import { announce } from '../../announce'
import type { Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { invitations } from '../../db/schema/staff'
import { teamSubject } from '../../notices/people'
import { countUses, rateLimitError } from '../../rate-limits'
import { notify } from '../notifications'
import { deleteInvitations, described, withStay, type Invitation } from './queries'
import { dropInvitations, forgetInvitationNotice, sameNumberLimit } from './service'

/** A resident who has yet to accept. Their invitation has their id, and a copy of what it shows. */
interface Invitee {
  id: string
  propertyId: string
  name: string
  phone: string
  room: string | null
  startDate: string
  endDate: string | null
}

const ROWS_A_STATEMENT = 1000

/** It waits for as long as the stay lasts, and no less than any other invitation. */
function expiryOf(tx: Context, endDate: string): Date {
  const usual = after(tx.clock.now(), INVITATION_DAYS * DAY)
  const endOfStay = after(instantAt(endDate), DAY)
  return endOfStay > usual ? endOfStay : usual
}

function shownFields(tx: Context, { name, room, startDate, endDate }: Omit<Invitee, 'phone'>) {
  const storedEnd = endDate ?? OPEN_END
  return { name, room, startDate, endDate: storedEnd, expiresAt: expiryOf(tx, storedEnd) }
}

/** The numbers that were invited too often today. One number alone is refused instead. */
async function overInvited(tx: Context, ownerId: string, phones: string[]): Promise<Set<string>> {
  const uses = phones.map((phone) => ({
    limit: sameNumberLimit,
    subject: ownerId + phone,
    count: 1
  }))
  const over = (await countUses(tx, uses)).filter(({ count, limit }) => count > limit.max)
  if (over[0] && phones.length === 1) throw rateLimitError(tx, sameNumberLimit, over[0].resetsAt)
  return new Set(over.map(({ subject }) => subject.slice(ownerId.length)))
}

/** Asks each number's holder to accept, in place of whatever stay they were asked about before. */
export async function inviteToStays(
  tx: Context,
  owner: UserRow,
  invitees: Invitee[]
): Promise<Invitation[]> {
  const sent: Invitation[] = []
  for (const batch of chunk(invitees, ROWS_A_STATEMENT)) {
    const phones = batch.map(({ phone }) => phone)
    const leftInPeace = await overInvited(tx, owner.id, phones)
    const sender = { ownerId: owner.id, kind: 'resident', createdAt: tx.clock.now() } as const
    await dropInvitations(
      tx,
      and(
        eq(invitations.ownerId, owner.id),
        eq(invitations.kind, 'resident'),
        inArray(invitations.phone, phones)
      )
    )
    const values = batch.map((invitee) => {
      const { id, propertyId, phone } = invitee
      return { id, propertyId, phone, ...sender, ...shownFields(tx, invitee) }
    })
    const rows = await tx.db.insert(invitations).values(values).returning(described)
    for (const { holderId, phone, propertyTitle } of rows) {
      if (!propertyTitle || leftInPeace.has(phone)) continue
      await notify(tx, holderId, {
        kind: 'invitation.resident',
        values: { ownerName: owner.name, propertyTitle },
        subject: teamSubject(owner.id, owner.id)
      })
    }
    sent.push(...rows.map(withStay))
  }
  announce(tx, [owner.id, ...sent.map(({ holderId }) => holderId)], { topic: 'invitation' })
  return sent
}

/** Keeps a waiting invitation true to its resident's name, room and dates. */
export async function reviseStayInvitation(
  tx: Context,
  resident: Omit<Invitee, 'phone'>
): Promise<void> {
  const [revised] = await tx.db
    .update(invitations)
    .set(shownFields(tx, resident))
    .where(eq(invitations.id, resident.id))
    .returning({ ownerId: described.ownerId, holderId: described.holderId })
  if (revised) announce(tx, [revised.ownerId, revised.holderId], { topic: 'invitation' })
}

export async function dropStayInvitation(tx: Context, residentId: string): Promise<void> {
  for (const dropped of await deleteInvitations(tx, eq(invitations.id, residentId))) {
    await forgetInvitationNotice(tx, { ...dropped, kind: 'resident' })
    announce(tx, [dropped.ownerId, dropped.holderId], { topic: 'invitation' })
  }
}
