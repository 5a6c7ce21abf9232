import { and, eq } from 'drizzle-orm'
import type { z } from 'zod'

import { REQUEST_DAYS, type approveJoinRequest } from '@/contract/joining'
import { after, DAY } from '@/contract/time'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { joinRequests } from '../../db/schema/joining'
import { conflict, found, invalid } from '../../errors'
import { whyNotMoveIn } from '../invitations'
import { notify } from '../notifications'
import { lockPeople } from '../people'
import { lockListing } from '../properties'
import { addResident, findWaitingResident, linkResident, readResident } from '../residents'
import { readRequests, waitsFor, type JoinRequest } from './queries'
import { closeRequests } from './removal'

type Approval = z.output<typeof approveJoinRequest.body>

/** Gives the request as it is once nothing else can answer, withdraw or replace it. */
async function lockRequest(
  tx: Context,
  actor: Actor,
  id: string
): Promise<{ request: JoinRequest; asker: UserRow }> {
  const isIt = and(eq(joinRequests.id, id), waitsFor(tx, actor))
  const { propertyId, ownerId, userId } = found(await readRequests(tx, isIt))
  await lockListing(tx, propertyId)
  const [, asker] = await lockPeople(tx, ownerId, userId)
  return { request: found(await readRequests(tx, isIt)), asker }
}

/** Someone on the list keeps the bed that was entered for them. Anyone else takes a free one. */
async function moveIn(
  tx: Context,
  actor: Actor<'owner' | 'staff'>,
  request: JoinRequest,
  { residentId, room = request.room }: Approval
): Promise<string> {
  const { propertyId, userId, name, phone } = request
  const listed = residentId
    ? await readResident(tx, actor, residentId)
    : await findWaitingResident(tx, propertyId, phone)
  if (!listed) return (await addResident(tx, actor, { propertyId, name, phone, room }, userId)).id
  if (listed.propertyId !== propertyId) {
    throw invalid('residentId', 'This resident belongs to another building')
  }
  if (listed.declined && !residentId) {
    throw conflict(
      'number_in_use',
      `This number is on your list for ${listed.name}. Correct that first, or choose Same person.`
    )
  }
  await linkResident(tx, listed.id, userId)
  return listed.id
}

export async function approve(
  tx: Context,
  actor: Actor<'owner' | 'staff'>,
  id: string,
  approval: Approval
): Promise<string> {
  const { request, asker } = await lockRequest(tx, actor, id)
  if (whyNotMoveIn(asker)) {
    throw conflict('cannot_accept', `${request.name} can no longer be a resident on this number.`)
  }
  const residentId = await moveIn(tx, actor, request, approval)
  await notify(tx, asker.id, {
    kind: 'join.approved',
    values: request,
    subject: {
      type: 'booking',
      id: residentId,
      propertyId: request.propertyId,
      names: [request.ownerId]
    }
  })
  return residentId
}

export async function decline(tx: Context, actor: Actor, id: string): Promise<void> {
  const { request } = await lockRequest(tx, actor, id)
  const expiresAt = after(tx.clock.now(), REQUEST_DAYS * DAY)
  await tx.db.update(joinRequests).set({ declined: true, expiresAt }).where(eq(joinRequests.id, id))
  await closeRequests(tx, [request])
  await notify(tx, request.userId, {
    kind: 'join.declined',
    values: request,
    subject: { type: 'join_request', id, names: [request.ownerId] }
  })
}
