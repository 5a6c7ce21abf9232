import { and, eq, isNotNull, sql } from 'drizzle-orm'

import { after } from '@/contract/time'
import { reminderLeads, SLOT_LENGTH, visitPath } from '@/contract/visits'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { visits } from '../../db/schema/visits'
import { conflict } from '../../errors'
import type { Party } from './guards'
import { icsFile } from './ics'
import { recordOf } from './record-queries'

const { id, slotStart, status, ending, reason, note } = visits

const confirmationsOf = builtOnce((db) =>
  db
    .select({ id, slotStart, status, ending, reason, note })
    .from(visits)
    .where(
      and(
        eq(visits.tenantId, sql.placeholder('tenantId')),
        eq(visits.calendarUid, sql.placeholder('calendarUid')),
        isNotNull(visits.confirmedAt)
      )
    )
    .orderBy(visits.sequence)
    .prepare('visit_confirmations')
)

/**
 * The calendar entry as it stands now, whichever of its visits is asked for. SEQUENCE counts the
 * confirmations and cancellations so far, so a calendar always takes the newer file.
 */
export async function calendarFile(ctx: Context, user: Party, id: string): Promise<string> {
  const { tenantId, calendarUid, place, meetingInstructions, name, phone } = await recordOf(
    ctx,
    user,
    id
  )
  const confirmations = await confirmationsOf(ctx.db).execute({ tenantId, calendarUid })
  const current = confirmations.at(-1)
  if (!current) throw conflict('never_confirmed', 'This visit has not been confirmed.')

  const cancellations = confirmations.filter(({ ending }) => ending && ending !== 'moved')
  const isCancelled = current.status === 'cancelled'
  const lines = isCancelled
    ? [current.reason]
    : [[name, phone].filter(Boolean).join(', '), meetingInstructions, current.note]

  return icsFile({
    uid: calendarUid,
    sequence: confirmations.length - 1 + cancellations.length,
    stamp: ctx.clock.now(),
    start: current.slotStart,
    end: after(current.slotStart, SLOT_LENGTH),
    isCancelled,
    summary: `Visit: ${place.title}`,
    description: lines.filter(Boolean).join('\n\n'),
    location: [place.address, place.area, place.city].filter(Boolean).join(', '),
    point: place,
    url: `${ctx.origin}/app${visitPath(current.id)}`,
    alarmLead: reminderLeads.hour
  })
}
