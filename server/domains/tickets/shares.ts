import { eq, inArray, or } from 'drizzle-orm'

import { formatRupees } from '@/contract/money'
import type { NewShare } from '@/contract/tickets/shares'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { residentShares } from '../../db/schema/payables'
import { tickets } from '../../db/schema/tickets'
import { conflict, invalid } from '../../errors'
import type { ShareChange } from '../../notices/payables'
import { forgetNotices, notify } from '../notifications'
import { lockFor } from './access'
import { ticketWithId, type LoadedTicket } from './queries'
import { sharedOf, shareOn, type Share } from './share-queries'
import { announceTicket } from './timeline'

// A share is between the owner and the resident, so it stays off the timeline that the worker reads.

const isOn = ({ id }: LoadedTicket) => eq(residentShares.ticketId, id)

/** Only the latest word on it stays in their list, so that no old amount misleads. */
async function tellResident(
  tx: Context,
  ticket: LoadedTicket,
  { amount, reason }: NewShare,
  change: ShareChange
): Promise<void> {
  const { id, propertyId, ownerId, tenantId } = ticket
  await forgetNotices(tx, { subjectIds: [id], kinds: ['ticket.share'] })
  await notify(tx, tenantId, {
    kind: 'ticket.share',
    values: { ticket, amount, reason, change },
    subject: { type: 'ticket', id, propertyId, names: [ownerId] }
  })
  announceTicket(tx, { ...ticket, assigneeId: null })
}

function assertUnsettled(share: Share | undefined): void {
  if (share?.settledAt) throw conflict('share_settled', 'It is settled. Mark it unsettled first.')
}

export async function setShare(
  tx: Context,
  actor: Actor,
  id: string,
  sent: NewShare
): Promise<void> {
  const ticket = await lockFor(tx, actor, 'chargeResident', id)
  const before = await shareOn(tx, id)
  if (before?.amount === sent.amount && before.reason === sent.reason) return
  assertUnsettled(before)

  const job = ticket.parentId ? await ticketWithId(tx, ticket.parentId) : ticket
  const cost = job.partsCost + job.labourCost
  const onOthers = await sharedOf(tx, job.id, id)
  if (sent.amount + onOthers > cost) {
    const others = onOthers ? `, and ${formatRupees(onOthers)} is on other residents` : ''
    throw invalid('amount', `The repair cost ${formatRupees(cost)}${others}`, 'more_than_cost')
  }
  const charge = { ...sent, chargedAt: tx.clock.now() }
  await tx.db
    .insert(residentShares)
    .values({ ...charge, ticketId: id, ownerId: ticket.ownerId, jobId: job.id })
    .onConflictDoUpdate({ target: residentShares.ticketId, set: charge })
  await tellResident(tx, ticket, sent, before ? 'changed' : 'charged')
}

export async function removeShare(tx: Context, actor: Actor, id: string): Promise<void> {
  const ticket = await lockFor(tx, actor, 'chargeResident', id)
  const share = await shareOn(tx, id)
  if (!share) return
  assertUnsettled(share)
  await tx.db.delete(residentShares).where(isOn(ticket))
  await tellResident(tx, ticket, share, 'removed')
}

export async function settleShare(
  tx: Context,
  actor: Actor,
  id: string,
  { settled }: { settled: boolean }
): Promise<void> {
  const ticket = await lockFor(tx, actor, 'chargeResident', id)
  const share = await shareOn(tx, id)
  if (!share) throw conflict('no_share', 'No part of this cost is on the resident')
  if (settled === !!share.settledAt) return
  const settledAt = settled ? tx.clock.now() : null
  await tx.db.update(residentShares).set({ settledAt }).where(isOn(ticket))
  await tellResident(tx, ticket, share, settled ? 'settled' : 'charged')
}

/** For a correction that lowers a job's cost. Residents never bear more than it cost. */
export async function assertCoversShares(tx: Context, jobId: string, cost: number): Promise<void> {
  const shared = await sharedOf(tx, jobId)
  if (shared <= cost) return
  throw conflict(
    'below_shares',
    `${formatRupees(shared)} of this cost is on residents. The owner must lower their share first.`
  )
}

/** A reason is the owner's words about the resident, so it goes with either account. */
export async function eraseShareReasons(tx: Context, { id }: { id: string }): Promise<void> {
  const theirs = tx.db
    .select({ id: tickets.id })
    .from(tickets)
    .where(or(eq(tickets.tenantId, id), eq(tickets.ownerId, id)))
  await tx.db
    .update(residentShares)
    .set({ reason: 'Removed with a deleted account' })
    .where(inArray(residentShares.ticketId, theirs))
}
