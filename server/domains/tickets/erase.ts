import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { tradespeople } from '../../db/schema/staff'
import { ticketEvents, tickets } from '../../db/schema/tickets'
import { forgetNotices } from '../notifications'
import { lockOwnerTickets } from './access'
import { ERASED_COLUMNS, ME_TOO } from './columns'
import { forgetEmergencyTexts } from './emergency-texts'
import { leaveGroup } from './groups'
import { loadTickets } from './queries'
import { moveStep } from './steps'
import { applyStep } from './timeline'

/** What a manager logged is the building's record, so it keeps its words and loses only its photos. */
async function blankWordsAndPhotos(tx: Context, id: string): Promise<void> {
  const byThem = eq(ticketEvents.actorId, id)
  const opened = tx.db
    .select({ id: ticketEvents.ticketId })
    .from(ticketEvents)
    .where(and(byThem, isNull(ticketEvents.fromStatus)))
  await tx.db.update(tickets).set({ coverPhotoId: null }).where(inArray(tickets.id, opened))
  const theirTradespeople = tx.db
    .select({ id: tradespeople.userId })
    .from(tradespeople)
    .where(eq(tradespeople.ownerId, id))
  await tx.db
    .update(ticketEvents)
    .set({ note: null, photoIds: [] })
    .where(sql`${ticketEvents.actorId} = any(${id}::uuid || array(${theirTradespeople}))`)

  const isOwnedByThem = eq(tickets.ownerId, id)
  const isReportedByThem = or(
    eq(tickets.tenantId, id),
    and(isOwnedByThem, or(isNull(tickets.tenantId), eq(tickets.isLogged, true)))
  )
  const reported = tx.db.select({ id: tickets.id }).from(tickets).where(isReportedByThem)
  await tx.db
    .update(ticketEvents)
    .set({ details: sql`${ticketEvents.details} - 'room'` })
    .where(and(eq(ticketEvents.kind, 'edited'), inArray(ticketEvents.ticketId, reported)))
  const quotes = tx.db
    .select({ words: sql`${ME_TOO}::text || ${tickets.title}` })
    .from(tickets)
    .where(isOwnedByThem)
  await tx.db
    .update(tickets)
    .set({ description: ERASED_COLUMNS.description })
    .where(and(isOwnedByThem, inArray(tickets.description, quotes)))
  const erased = await tx.db
    .update(tickets)
    .set(ERASED_COLUMNS)
    .where(isReportedByThem)
    .returning({ id: tickets.id, isLogged: tickets.isLogged })
  // Notices from before the resident joined quote the ticket without naming their account.
  await forgetNotices(tx, { subjectIds: erased.flatMap((each) => (each.isLogged ? each.id : [])) })
}

/** Removes this person's words from tickets, and cancels what they leave open. */
export async function eraseTickets(tx: Context, user: UserRow): Promise<void> {
  const isTheirs = or(eq(tickets.tenantId, user.id), eq(tickets.ownerId, user.id))
  const owners = await tx.db
    .selectDistinct({ ownerId: tickets.ownerId })
    .from(tickets)
    .where(isTheirs)
    .orderBy(tickets.ownerId)
  for (const { ownerId } of owners) await lockOwnerTickets(tx, ownerId)
  await blankWordsAndPhotos(tx, user.id)
  await forgetEmergencyTexts(tx, user.id)

  const open = await loadTickets(tx, and(isTheirs, isNull(tickets.closedAt)))
  for (const ticket of open) {
    const isOwner = ticket.ownerId === user.id
    // An owner's grouped reports are cancelled with the ticket that they follow.
    if (isOwner && ticket.parentId) continue
    const reason = `The ${isOwner ? 'owner' : 'tenant'} closed their account`
    const step = moveStep('cancelled', tx.clock.now(), reason)
    await leaveGroup(tx, null, await applyStep(tx, null, ticket, step))
  }
}
