import { isDeepStrictEqual } from 'node:util'

import { isOpen } from '@/contract/tickets/rules'
import { placeLabel, ticketName } from '@/contract/tickets/wording'
import { after, HOUR, SECOND } from '@/contract/time'
import { reminderLeads } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { conflict, invalid } from '../../errors'
import { icsFile } from '../../ics'
import { lockFor } from './access'
import { readTicket } from './detail-queries'
import { assertRoomOnTimeline, STILL_TO_COME } from './plan-service'
import { repairTimeStep } from './steps'
import { applyStep } from './timeline'

export async function scheduleRepair(
  tx: Context,
  actor: Actor,
  id: string,
  { repairAt, forWorker }: { repairAt: Date | null; forWorker?: boolean }
): Promise<void> {
  const ticket = await lockFor(tx, actor, 'plan', id)
  if (repairAt?.getTime() === ticket.repairAt?.getTime()) return
  if (repairAt && repairAt <= tx.clock.now()) throw invalid('repairAt', STILL_TO_COME)
  const isAgreed = !!repairAt && !!ticket.offeredTimes?.includes(repairAt.toISOString())
  await applyStep(tx, actor, ticket, {
    ...repairTimeStep(repairAt, tx.clock.now(), isAgreed),
    isWorkers: !!repairAt && (forWorker || actor.id === ticket.assigneeId)
  })
}

export async function acceptTime(
  tx: Context,
  actor: Actor,
  id: string,
  { repairAt }: { repairAt: Date }
): Promise<void> {
  const ticket = await lockFor(tx, actor, 'answerTime', id)
  if (repairAt.getTime() !== ticket.repairAt?.getTime()) {
    throw conflict('time_changed', 'The repair time has just changed. Check the new one.')
  }
  if (ticket.isRepairAgreed) return
  if (repairAt <= tx.clock.now()) throw conflict('time_passed', 'That time has passed')
  await applyStep(tx, actor, ticket, {
    kind: 'time_accepted',
    changes: { isRepairAgreed: true, offeredTimes: null },
    details: { times: [repairAt.toISOString()] }
  })
}

/** The repair time stands until the worker takes one of these, or sets another. */
export async function offerTimes(
  tx: Context,
  actor: Actor,
  id: string,
  sent: { times: Date[] }
): Promise<void> {
  const ticket = await lockFor(tx, actor, 'answerTime', id)
  if (sent.times.some((time) => time <= tx.clock.now())) throw invalid('times', STILL_TO_COME)
  if (sent.times.some((time) => time.getTime() === ticket.repairAt?.getTime())) {
    throw invalid(
      'times',
      'The repair is already set for one of these. Accept it, or pick another.'
    )
  }
  const times = [...new Set(sent.times.map((time) => time.toISOString()))].sort()
  if (isDeepStrictEqual(times, ticket.offeredTimes)) return
  await assertRoomOnTimeline(tx, actor, id)
  await applyStep(tx, actor, ticket, {
    kind: 'times_offered',
    changes: { isRepairAgreed: false, offeredTimes: times },
    details: { times }
  })
}

/** It holds no link, since a calendar may be shared and a job's link grants the job. */
export async function repairCalendarFile(ctx: Context, actor: Actor, id: string): Promise<string> {
  const ticket = await readTicket(ctx, actor, id)
  const { repairAt, place } = ticket
  if (!repairAt || !isOpen(ticket.status)) throw conflict('no_repair_time', 'No repair is planned')
  const now = ctx.clock.now()
  return icsFile({
    uid: id,
    // A calendar takes the file with the higher one.
    sequence: Math.floor((now.getTime() - ticket.createdAt.getTime()) / SECOND),
    stamp: now,
    start: repairAt,
    end: after(repairAt, HOUR),
    isCancelled: false,
    summary: `${ticketName(ticket)}: ${placeLabel(ticket.propertyTitle, ticket.room)}`,
    description: ticket.title ?? ticket.description,
    place,
    alarmLead: reminderLeads.hour
  })
}
