import { and, eq, sql } from 'drizzle-orm'

import { after } from '@/contract/time'
import { reminderLeads, SLOT_LENGTH, visitPath } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { visits } from '../../db/schema/visits'
import { conflict, found } from '../../errors'
import { icsFile } from '../../ics'
import { findLink } from '../links'
import { sideOf, visibleTo } from './access'
import { readRecord } from './record-queries'

/**
 * The calendar entry as it stands now, whichever of its visits is asked for. SEQUENCE counts the
 * confirmations, cancellations and changes of host so far, so a calendar always takes the newer file.
 */
export async function calendarFile(ctx: Context, actor: Actor, id: string): Promise<string> {
  const entry = ctx.db
    .select({ tenantId: visits.tenantId, calendarUid: visits.calendarUid })
    .from(visits)
    .where(and(eq(visits.id, id), visibleTo(actor)))
  const all = await ctx.db
    .select({
      id: visits.id,
      ending: visits.ending,
      confirmedAt: visits.confirmedAt,
      hostChanges: visits.hostChanges
    })
    .from(visits)
    .where(sql`(${visits.tenantId}, ${visits.calendarUid}) = ${entry}`)
    .orderBy(visits.sequence)
  found(all)
  const confirmations = all.filter(({ confirmedAt }) => confirmedAt)
  const latest = confirmations.at(-1)
  if (!latest) throw conflict('never_confirmed', 'This visit has not been confirmed.')

  const visit = await readRecord(ctx, actor, latest.id)
  const { place } = visit
  const isTenant = sideOf(actor, visit) === 'tenant'
  const { name, phone } = isTenant ? visit.host : visit.tenant
  const isCancelled = visit.status === 'cancelled'
  const lines = isCancelled
    ? [visit.reason]
    : [
        [name, phone].filter(Boolean).join(', '),
        !isTenant && visit.hostId !== actor.id && `Shown by ${visit.host.name}`,
        visit.isVideo ? 'The host rings the visitor’s number.' : visit.meetingInstructions,
        visit.note
      ]
  const changes = confirmations.reduce(
    (count, { ending, hostChanges }) =>
      count + hostChanges + (ending && ending !== 'moved' ? 2 : 1),
    0
  )

  const link = actor.link && (await findLink(ctx, 'visit', actor.link.subjectId))
  return icsFile({
    uid: visit.calendarUid,
    sequence: changes - 1,
    stamp: ctx.clock.now(),
    start: visit.slotStart,
    end: after(visit.slotStart, SLOT_LENGTH),
    isCancelled,
    summary: `${visit.isVideo ? 'Video call' : 'Visit'}: ${place.title}`,
    description: lines.filter(Boolean).join('\n\n'),
    place: visit.isVideo
      ? undefined
      : { ...place, address: [place.address, place.area, place.city].filter(Boolean).join(', ') },
    url: link ?? `${ctx.origin}/app${visitPath(visit.id)}`,
    alarmLead: reminderLeads.hour
  })
}
