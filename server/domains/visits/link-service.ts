import { eq, lte } from 'drizzle-orm'

import { after, DAY } from '@/contract/time'
import { VISIT_LINK_AFTERLIFE } from '@/contract/visits'

import type { Actor, LinkAccess } from '../../actor'
import type { Context } from '../../context'
import { visits, type VisitRow } from '../../db/schema/visits'
import { conflict, found, notFound } from '../../errors'
import { recurringJob } from '../../jobs/job'
import { endLinks, endLinksToAny, makeLink } from '../links'
import { lockVisit } from './change-queries'
import { lockGuestVisit } from './guards'

const isLongOver = (ctx: Context, { liveUntil }: Pick<VisitRow, 'liveUntil'>): boolean =>
  after(liveUntil, VISIT_LINK_AFTERLIFE) <= ctx.clock.now()

/** A link acts as its visitor, so the team never gets one for someone who has an account. */
export async function giveVisitLink(
  tx: Context,
  actor: Actor,
  id: string
): Promise<{ url: string }> {
  const visit = await lockGuestVisit(tx, actor, id)
  if (visit.ending === 'moved') throw conflict('visit_cancelled', 'This visit has been moved.')
  if (isLongOver(tx, visit)) throw conflict(`visit_${visit.status}`, 'This visit is over.')
  return { url: await makeLink(tx, 'visit', id, { personId: visit.tenantId }) }
}

export async function endVisitLink(tx: Context, actor: Actor, id: string): Promise<void> {
  await lockVisit(tx, actor, id)
  await endLinks(tx, 'visit', id)
}

export async function refuseOldVisitLink(tx: Context, link: LinkAccess): Promise<void> {
  if (link.kind !== 'visit') return
  const visit = found(
    await tx.db
      .select({ liveUntil: visits.liveUntil })
      .from(visits)
      .where(eq(visits.id, link.subjectId))
  )
  if (isLongOver(tx, visit)) throw notFound()
}

export const dropOldVisitLinks = recurringJob('visits.drop-old-links', DAY, (ctx) => {
  const isOld = lte(visits.liveUntil, after(ctx.clock.now(), -VISIT_LINK_AFTERLIFE))
  return endLinksToAny(ctx, 'visit', ctx.db.select({ id: visits.id }).from(visits).where(isOld))
})
