import { eq } from 'drizzle-orm'

import { turnAfter } from '@/contract/schedules'
import { dayOf, instantAt } from '@/contract/time'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { schedules, scheduleTurns, type ScheduleRow } from '../../db/schema/schedules'
import { job, schedule as scheduleJob } from '../../jobs/job'
import { notify } from '../notifications'
import { automaticAssignee, teamAt } from '../staff'
import { holdAssignee, lockOwnerTickets, openPlannedTicket } from '../tickets'
import { loadSchedules, type LoadedSchedule } from './queries'

// The lock on an owner's tickets guards their schedules too. People are held before it is taken.

/**
 * The job has no key, so that no request waits for its row while it waits for their lock. One left
 * over from an earlier day finds nothing due.
 */
export async function watchNextDay(tx: Context, schedule: ScheduleRow): Promise<void> {
  const { id, nextDay, isPaused } = schedule
  if (nextDay && !isPaused) await scheduleJob(tx, takeTurn, { id }, { at: instantAt(nextDay) })
}

export async function announceSchedule(tx: Context, schedule: ScheduleRow): Promise<void> {
  const { id, ownerId, propertyId } = schedule
  announce(tx, await teamAt(tx, ownerId, propertyId), { topic: 'schedule', id })
}

export async function updateSchedule(
  tx: Context,
  before: ScheduleRow,
  changes: Partial<ScheduleRow>
): Promise<void> {
  await tx.db.update(schedules).set(changes).where(eq(schedules.id, before.id))
  const schedule = { ...before, ...changes }
  if (before.isPaused || schedule.nextDay !== before.nextDay) await watchNextDay(tx, schedule)
  await announceSchedule(tx, schedule)
}

async function tellTeamStillOpen(
  tx: Context,
  { id, ownerId, propertyId, title, propertyTitle }: LoadedSchedule,
  { number }: { number: number }
): Promise<void> {
  await notify(tx, await teamAt(tx, ownerId, propertyId), {
    kind: 'schedule.last_still_open',
    values: { title, propertyTitle, number },
    subject: { type: 'schedule', id, propertyId, names: [ownerId] }
  })
}

/** However many turns have fallen due, it takes one, and the next is the first after today. */
export async function takeTurnIfDue(tx: Context, { id }: { id: string }): Promise<void> {
  const today = dayOf(tx.clock.now())
  async function readIfDue(): Promise<(LoadedSchedule & { day: string }) | undefined> {
    const [row] = await loadSchedules(tx, eq(schedules.id, id))
    if (row?.nextDay && row.nextDay <= today && !row.isPaused) return { ...row, day: row.nextDay }
  }
  const seen = await readIfDue()
  if (!seen) return
  const { ownerId, assigneeId, category } = seen
  const chosen = assigneeId ? await holdAssignee(tx, ownerId, assigneeId) : undefined
  const assignee = chosen ?? (await automaticAssignee(tx, ownerId, category))
  await lockOwnerTickets(tx, ownerId)
  const schedule = await readIfDue()
  if (!schedule) return
  if (schedule.assigneeId !== assigneeId || schedule.category !== category) {
    // It was changed meanwhile, so the wrong person is held.
    return watchNextDay(tx, schedule)
  }

  const { openTicket, day } = schedule
  if (openTicket) await tellTeamStillOpen(tx, schedule, openTicket)
  const ticketId = openTicket ? null : await openPlannedTicket(tx, schedule, assignee)
  const outcome = ticketId ? 'opened' : 'last_still_open'
  await tx.db.insert(scheduleTurns).values({ scheduleId: id, day, outcome, ticketId })
  await updateSchedule(tx, schedule, { nextDay: turnAfter(schedule, today) })
}

export const takeTurn = job<{ id: string }>('schedules.take-turn', takeTurnIfDue)
