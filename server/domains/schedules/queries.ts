import { and, desc, eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'

import { day } from '@/contract/fields'
import type { Page, PageQuery } from '@/contract/paging'
import { turnFrom, type Schedule, type ScheduleTurn } from '@/contract/schedules'
import { dayOf } from '@/contract/time'

import { managedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { cursorNumber, readCursor, toPage } from '../../db/paging'
import { schedules, scheduleTurns, type ScheduleRow } from '../../db/schema/schedules'
import { found } from '../../errors'

export type LoadedSchedule = ScheduleRow &
  Pick<Schedule, 'propertyTitle' | 'assigneeName' | 'openTicket'>

const loadedFields = {
  ...getTableColumns(schedules),
  propertyTitle: sql<string>`(select title from properties where id = schedules.property_id)`,
  assigneeName: sql<string | null>`(select name from users where id = schedules.assignee_id)`,
  openTicket: sql<Schedule['openTicket']>`(
    select json_build_object('id', id, 'number', number) from tickets
    where schedule_id = schedules.id and closed_at is null limit 1)`
}

export const runBy = (actor: Actor): SQL =>
  managedBy(actor, schedules.ownerId, schedules.propertyId)

/** This checks no access. */
export const loadSchedules = (ctx: Context, where: SQL | undefined): Promise<LoadedSchedule[]> =>
  ctx.db.select(loadedFields).from(schedules).where(where)

export const visibleSchedule = async (
  ctx: Context,
  actor: Actor,
  id: string
): Promise<LoadedSchedule> =>
  found(await loadSchedules(ctx, and(eq(schedules.id, id), runBy(actor))))

/** Turns that a pause let pass are not made up, but a single job still waits to be done. */
export function nextDayOf(schedule: ScheduleRow, today: string): string | null {
  const { isPaused, nextDay } = schedule
  return isPaused && nextDay && nextDay < today ? (turnFrom(schedule, today) ?? today) : nextDay
}

const present = (ctx: Context, schedule: LoadedSchedule): Schedule => ({
  ...schedule,
  paused: schedule.isPaused,
  nextDay: nextDayOf(schedule, dayOf(ctx.clock.now()))
})

export const readSchedule = async (ctx: Context, actor: Actor, id: string): Promise<Schedule> =>
  present(ctx, await visibleSchedule(ctx, actor, id))

const NEVER = '9999-12-31'
const listOrder = sql`coalesce(${schedules.nextDay}, '${sql.raw(NEVER)}'), -${schedules.sequence}`

export async function pageOfSchedules(
  ctx: Context,
  actor: Actor,
  { propertyId, cursor, limit }: PageQuery & { propertyId?: string }
): Promise<Page<Schedule>> {
  const last = readCursor(z.tuple([z.iso.date().regex(/^[1-9]/), cursorNumber]), cursor)
  const rows = await ctx.db
    .select(loadedFields)
    .from(schedules)
    .where(
      and(
        runBy(actor),
        propertyId ? eq(schedules.propertyId, propertyId) : undefined,
        last && sql`(${listOrder}) > (${last[0]}::date, ${-last[1]}::bigint)`
      )
    )
    .orderBy(listOrder)
    .limit(limit + 1)
  const page = toPage(rows, limit, ({ nextDay, sequence }) => [nextDay ?? NEVER, sequence])
  return { ...page, items: page.items.map((row) => present(ctx, row)) }
}

export async function pageOfTurns(
  ctx: Context,
  actor: Actor,
  id: string,
  { cursor, limit }: PageQuery
): Promise<Page<ScheduleTurn>> {
  const before = readCursor(day, cursor) ?? NEVER
  await visibleSchedule(ctx, actor, id)
  const rows = await ctx.db
    .select({
      ...getTableColumns(scheduleTurns),
      ticket: sql<ScheduleTurn['ticket']>`(
        select json_build_object('id', id, 'number', number, 'status', status,
          'cost', parts_cost + labour_cost,
          'assigneeName', (select name from users where id = tickets.assignee_id))
        from tickets where id = schedule_turns.ticket_id)`
    })
    .from(scheduleTurns)
    .where(and(eq(scheduleTurns.scheduleId, id), lt(scheduleTurns.day, before)))
    .orderBy(desc(scheduleTurns.day))
    .limit(limit + 1)
  return toPage(rows, limit, (turn) => turn.day)
}
