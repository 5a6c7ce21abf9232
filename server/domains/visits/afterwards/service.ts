import { and, eq } from 'drizzle-orm'

import type { Actor } from '../../../actor'
import { announce } from '../../../announce'
import type { Context } from '../../../context'
import { closedFollowUps, visitNotes } from '../../../db/schema/after-visits'
import { conflict } from '../../../errors'
import { sideOf } from '../access'
import { lockVisit, teamOf, type NamedVisit } from '../change-queries'
import { readVisit, type VisitDetail } from '../reading-service'
import { followUpOf } from './standing-queries'

/** The other side does not even hear that something has changed. */
async function answerOwnSide(tx: Context, actor: Actor, visit: NamedVisit): Promise<VisitDetail> {
  const readers = sideOf(actor, visit) === 'owner' ? await teamOf(tx, visit) : [actor.id]
  announce(tx, readers, { topic: 'visit' })
  return readVisit(tx, actor, visit)
}

export async function savePrivateNote(
  tx: Context,
  actor: Actor,
  id: string,
  text: string
): Promise<VisitDetail> {
  const visit = await lockVisit(tx, actor, id)
  const { requestId } = visit
  const side = sideOf(actor, visit)
  const words = { text, authorId: actor.id }
  if (text) {
    await tx.db
      .insert(visitNotes)
      .values({ requestId, side, ...words })
      .onConflictDoUpdate({ target: [visitNotes.requestId, visitNotes.side], set: words })
  } else {
    await tx.db
      .delete(visitNotes)
      .where(and(eq(visitNotes.requestId, requestId), eq(visitNotes.side, side)))
  }
  return answerOwnSide(tx, actor, visit)
}

export async function closeFollowUp(
  tx: Context,
  actor: Actor,
  id: string,
  reason: string | null = null
): Promise<VisitDetail> {
  const visit = await lockVisit(tx, actor, id)
  const outcome = (await followUpOf(tx, actor, id))?.outcome
  if (!outcome)
    throw conflict('not_attended', 'Only someone who came to their visit is followed up.')
  if (outcome === 'booked') throw conflict('already_booked', 'They have booked with you.')

  const closing = { reason, authorId: actor.id, closedAt: tx.clock.now() }
  await tx.db
    .insert(closedFollowUps)
    .values({ tenantId: visit.tenantId, propertyId: visit.propertyId, ...closing })
    .onConflictDoUpdate({
      target: [closedFollowUps.tenantId, closedFollowUps.propertyId],
      set: closing
    })
  return answerOwnSide(tx, actor, visit)
}

export async function reopenFollowUp(tx: Context, actor: Actor, id: string): Promise<VisitDetail> {
  const visit = await lockVisit(tx, actor, id)
  await tx.db
    .delete(closedFollowUps)
    .where(
      and(
        eq(closedFollowUps.tenantId, visit.tenantId),
        eq(closedFollowUps.propertyId, visit.propertyId)
      )
    )
  return answerOwnSide(tx, actor, visit)
}
