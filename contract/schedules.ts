import { z } from 'zod'

import { endpoint, type Received } from './endpoint'
import { count, day, id, idParams } from './fields'
import { pageOf, pageQuery } from './paging'
import { ticketCategory } from './ticket-categories'
import { ticketTitle } from './tickets/inputs'
import { ticketStatuses } from './tickets/terms'
import { addDays, addMonths, daysBetween } from './time'

export const MAX_RUNNING_SCHEDULES = 100
export const MAX_INTERVAL_COUNT = 365

export const SCHEDULES_LINK = '/schedules'
export const scheduleLink = (scheduleId: string): string => `${SCHEDULES_LINK}/${scheduleId}`

export const intervalUnits = ['day', 'week', 'month'] as const
export const turnOutcomes = ['opened', 'skipped', 'last_still_open'] as const

const COUNT = `Enter a number from 1 to ${MAX_INTERVAL_COUNT}`

export const interval = z.object({
  count: count(COUNT).pipe(z.number().min(1, COUNT).max(MAX_INTERVAL_COUNT, COUNT)),
  unit: z.enum(intervalUnits, 'Choose day, week or month')
})
export type Interval = z.output<typeof interval>

export interface Timing {
  firstDay: string
  every: Interval | null
}

const monthsOf = (day: string): number => +day.slice(0, 4) * 12 + +day.slice(5, 7)

/**
 * The first turn on or after a day, or null when a single job's day has passed. Each is counted from
 * the first day, so 31 January gives 28 February and then 31 March.
 */
export function turnFrom({ firstDay, every }: Timing, from: string): string | null {
  if (from <= firstDay) return firstDay
  if (!every) return null
  if (every.unit !== 'month') {
    const days = every.count * (every.unit === 'week' ? 7 : 1)
    return addDays(firstDay, Math.ceil(daysBetween(firstDay, from) / days) * days)
  }
  const months = Math.ceil((monthsOf(from) - monthsOf(firstDay)) / every.count) * every.count
  const turn = addMonths(firstDay, months)
  return turn >= from ? turn : addMonths(firstDay, months + every.count)
}

export const turnAfter = (timing: Timing, day: string): string | null =>
  turnFrom(timing, addDays(day, 1))

/** "Every 3 months" */
export function intervalLabel(every: Interval | null): string {
  if (!every) return 'Once'
  if (every.count === 12 && every.unit === 'month') return 'Every year'
  return every.count === 1 ? `Every ${every.unit}` : `Every ${every.count} ${every.unit}s`
}

export const newSchedule = z.object({
  propertyId: z.guid('Choose the property').toLowerCase(),
  category: ticketCategory,
  title: ticketTitle,
  firstDay: z.string('Pick the day').min(1, 'Pick the day').pipe(day),
  /** Without it, the job is done once. */
  every: interval.nullish(),
  assigneeId: id.nullish()
})
export type NewSchedule = z.output<typeof newSchedule>

/** `firstDay` becomes the next day, and later turns count from it. */
export const scheduleChange = newSchedule
  .omit({ propertyId: true })
  .extend({ paused: z.boolean('Give true or false') })
  .partial()
export type ScheduleChange = z.output<typeof scheduleChange>

export const schedule = z.object({
  id: z.string(),
  propertyId: z.string(),
  propertyTitle: z.string(),
  category: ticketCategory,
  title: z.string(),
  firstDay: z.string(),
  every: z.object({ count: z.number(), unit: z.enum(intervalUnits) }).nullable(),
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  /** Null once it has ended. While it is paused, the day that resuming today would give. */
  nextDay: z.string().nullable(),
  paused: z.boolean(),
  /** Its ticket that is still open. No other is made meanwhile. */
  openTicket: z.object({ id: z.string(), number: z.number() }).nullable()
})
export type Schedule = Received<typeof schedule>

export const scheduleTurn = z.object({
  id: z.string(),
  day: z.string(),
  outcome: z.enum(turnOutcomes),
  ticket: z
    .object({
      id: z.string(),
      number: z.number(),
      status: z.enum(ticketStatuses),
      assigneeName: z.string().nullable(),
      cost: z.number()
    })
    .nullable()
})
export type ScheduleTurn = Received<typeof scheduleTurn>

const access = ['manageTickets'] as const
const onSchedule = { access, params: idParams, response: schedule } as const

export const createSchedule = endpoint({
  method: 'POST',
  path: '/schedules',
  summary: 'Plan work that opens a ticket on its day, once or at an interval',
  access,
  creates: true,
  body: newSchedule,
  response: schedule
})

export const listSchedules = endpoint({
  method: 'GET',
  path: '/schedules',
  summary: 'List planned work, soonest first, and then what has ended',
  access,
  query: pageQuery.extend({ propertyId: id.optional() }),
  response: pageOf(schedule)
})

export const getSchedule = endpoint({
  ...onSchedule,
  method: 'GET',
  path: '/schedules/:id',
  summary: 'Read one piece of planned work'
})

export const listScheduleTurns = endpoint({
  ...onSchedule,
  method: 'GET',
  path: '/schedules/:id/turns',
  summary: 'List what became of each turn, latest first, with its ticket and cost',
  query: pageQuery,
  response: pageOf(scheduleTurn)
})

export const changeSchedule = endpoint({
  ...onSchedule,
  method: 'PATCH',
  path: '/schedules/:id',
  summary: 'Change, pause or resume planned work. Tickets that it has opened stay as they are',
  body: scheduleChange
})

export const skipScheduleTurn = endpoint({
  ...onSchedule,
  method: 'POST',
  path: '/schedules/:id/skip',
  summary: 'Skip the next turn. With `day`, it is a 409 unless that is the next turn',
  body: z.object({ day: day.optional() })
})

export const endSchedule = endpoint({
  ...onSchedule,
  method: 'DELETE',
  path: '/schedules/:id',
  summary: 'End planned work. Its history and any open ticket stay'
})
