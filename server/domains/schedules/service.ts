import { and, eq, gte, isNotNull, isNull, type SQL } from 'drizzle-orm'

import {
  MAX_RUNNING_SCHEDULES,
  turnAfter,
  turnFrom,
  type NewSchedule,
  type ScheduleChange
} from '@/contract/schedules'
import { dayOf } from '@/contract/time'

import { managedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { properties } from '../../db/schema/properties'
import { schedules, scheduleTurns, type ScheduleRow } from '../../db/schema/schedules'
import { conflict, invalid } from '../../errors'
import { lockListing } from '../properties'
import { holdAssignee, lockOwnerTickets } from '../tickets'
import { nextDayOf, visibleSchedule } from './queries'
import { announceSchedule, updateSchedule, watchNextDay } from './turns'

type Team = Actor<'owner' | 'staff'>
type Running = ScheduleRow & { nextDay: string }

const ENDED = { nextDay: null, isPaused: false }

const todayOf = (tx: Context): string => dayOf(tx.clock.now())

const runningAt = (propertyId: string): SQL | undefined =>
  and(eq(schedules.propertyId, propertyId), isNotNull(schedules.nextDay))

async function lockSchedules(tx: Context, actor: Team, assigneeId?: string | null): Promise<void> {
  if (assigneeId && !(await holdAssignee(tx, actor.ownerId, assigneeId))) {
    throw invalid('assigneeId', 'Choose someone on the staff, or a saved tradesperson')
  }
  await lockOwnerTickets(tx, actor.ownerId)
}

async function lockRunning(
  tx: Context,
  actor: Team,
  id: string,
  assigneeId?: string | null
): Promise<Running> {
  await visibleSchedule(tx, actor, id)
  await lockSchedules(tx, actor, assigneeId)
  const schedule = await visibleSchedule(tx, actor, id)
  const nextDay = nextDayOf(schedule, todayOf(tx))
  if (!nextDay) throw conflict('schedule_ended', 'This planned work has ended')
  return { ...schedule, nextDay }
}

function assertToCome(tx: Context, firstDay: string): void {
  if (firstDay < todayOf(tx)) throw invalid('firstDay', 'Pick today or a later day')
}

export async function planWork(tx: Context, actor: Team, sent: NewSchedule): Promise<string> {
  const { propertyId, firstDay } = sent
  const isTheirs = managedBy(actor, properties.ownerId, properties.id)
  await lockListing(tx, propertyId, and(isTheirs, isNull(properties.archivedAt)))
  assertToCome(tx, firstDay)
  await lockSchedules(tx, actor, sent.assigneeId)
  if ((await tx.db.$count(schedules, runningAt(propertyId))) >= MAX_RUNNING_SCHEDULES) {
    const message = `A property can have ${MAX_RUNNING_SCHEDULES} planned jobs. End one first.`
    throw conflict('too_many_schedules', message)
  }
  const values = { ...sent, ownerId: actor.ownerId, nextDay: firstDay, createdAt: tx.clock.now() }
  const schedule = onlyRow(await tx.db.insert(schedules).values(values).returning())
  await watchNextDay(tx, schedule)
  await announceSchedule(tx, schedule)
  return schedule.id
}

/** Starting afresh from a day takes back the skips from then on. */
async function restartOn(tx: Context, id: string, firstDay: string): Promise<void> {
  assertToCome(tx, firstDay)
  const undone = await tx.db
    .delete(scheduleTurns)
    .where(and(eq(scheduleTurns.scheduleId, id), gte(scheduleTurns.day, firstDay)))
    .returning()
  if (undone.some(({ outcome }) => outcome !== 'skipped')) {
    throw invalid('firstDay', 'It has had its turn today. Pick a later day.')
  }
}

export async function changeSchedule(
  tx: Context,
  actor: Team,
  id: string,
  { paused, firstDay, ...sent }: ScheduleChange
): Promise<void> {
  const before = await lockRunning(tx, actor, id, sent.assigneeId)
  const { every = before.every } = sent
  const isRestarted = !!firstDay && (firstDay !== before.firstDay || firstDay >= todayOf(tx))
  if (isRestarted) await restartOn(tx, id, firstDay)
  const nextDay = isRestarted ? firstDay : before.nextDay
  // A new interval keeps the next day, and the old first day too if that still leads to it.
  const keepsFirstDay = !isRestarted && turnFrom({ ...before, every }, nextDay) === nextDay
  await updateSchedule(tx, before, {
    ...sent,
    nextDay,
    firstDay: keepsFirstDay ? before.firstDay : nextDay,
    isPaused: paused ?? before.isPaused
  })
}

export async function skipTurn(tx: Context, actor: Team, id: string, day?: string): Promise<void> {
  const schedule = await lockRunning(tx, actor, id)
  const { nextDay, every } = schedule
  if (!every) throw conflict('single_job', 'It is done only once. Change its day, or end it.')
  if (day && day !== nextDay) throw conflict('turn_changed', 'That is no longer the next turn')
  await tx.db.insert(scheduleTurns).values({ scheduleId: id, day: nextDay, outcome: 'skipped' })
  await updateSchedule(tx, schedule, { nextDay: turnAfter(schedule, nextDay) })
}

export async function endSchedule(tx: Context, actor: Team, id: string): Promise<void> {
  await lockSchedules(tx, actor)
  await updateSchedule(tx, await visibleSchedule(tx, actor, id), ENDED)
}

async function updateEach(
  tx: Context,
  ownerId: string,
  which: SQL | undefined,
  changes: Partial<ScheduleRow>
): Promise<void> {
  await lockOwnerTickets(tx, ownerId)
  const changed = await tx.db
    .update(schedules)
    .set(changes)
    .where(and(eq(schedules.ownerId, ownerId), which))
    .returning()
  for (const schedule of changed) await announceSchedule(tx, schedule)
}

export const dropAssignee = (
  tx: Context,
  { ownerId, userId }: { ownerId: string; userId: string }
): Promise<void> => updateEach(tx, ownerId, eq(schedules.assigneeId, userId), { assigneeId: null })

export const endSchedulesAt = (
  tx: Context,
  { id, ownerId }: { id: string; ownerId: string }
): Promise<void> => updateEach(tx, ownerId, runningAt(id), ENDED)

/** What a manager planned is the building's, so it stays when they go. */
export async function eraseSchedules(tx: Context, { id }: { id: string }): Promise<void> {
  const isTheirs = eq(schedules.ownerId, id)
  if (!(await tx.db.$count(schedules, isTheirs))) return
  await lockOwnerTickets(tx, id)
  await tx.db.delete(schedules).where(isTheirs)
}
