import type { z } from 'zod'

import { dayOf } from '@/contract/time'
import {
  MAX_SECTION_COUNT,
  QUOTE_ROWS,
  SCHEDULE_ROWS,
  SECTION_ROWS,
  type getToday,
  type Section
} from '@/contract/today'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { waitingRequests } from '../joining'
import { quotesToAnswer, ticketsNeedingTeam } from '../tickets'
import { collisionsOf, visitsOn, visitsToAnswer } from '../visits'
import { firstStepsOf } from './queries'

const cut = <Row>({ items, count }: Section<Row>, rows = SECTION_ROWS): Section<Row> => ({
  items: items.slice(0, rows),
  count: Math.min(count, MAX_SECTION_COUNT)
})

export async function todayOf(
  ctx: Context,
  actor: Actor<'owner' | 'staff'>
): Promise<z.output<typeof getToday.response>> {
  const day = dayOf(ctx.clock.now())
  const tickets = await ticketsNeedingTeam(ctx, actor, SECTION_ROWS, SCHEDULE_ROWS)
  const requests = await visitsToAnswer(ctx, actor, SECTION_ROWS)
  const visits = (await visitsOn(ctx, actor, day)).filter(({ status }) => status === 'confirmed')
  const overlapping = (await collisionsOf(ctx, actor)).filter(({ cause }) => cause === 'overlap')
  const schedule = [
    ...visits.map((visit) => ({ at: visit.slotStart, visit })),
    ...tickets.repairsToday.items.flatMap((repair) =>
      repair.repairAt ? { at: repair.repairAt, repair } : []
    )
  ].sort((a, b) => a.at.getTime() - b.at.getTime())

  return {
    day,
    emergencies: cut(tickets.emergencies),
    visitsToAnswer: cut(requests),
    overlappingVisits: cut({ items: overlapping, count: overlapping.length }),
    quotesToAnswer: await quotesToAnswer(ctx, actor, QUOTE_ROWS),
    ticketsToAssign: cut(tickets.toAssign),
    overdue: cut(tickets.overdue),
    joinRequests: await waitingRequests(ctx, actor, SECTION_ROWS),
    schedule: cut(
      { items: schedule, count: visits.length + tickets.repairsToday.count },
      SCHEDULE_ROWS
    ),
    firstSteps: actor.role === 'owner' ? await firstStepsOf(ctx, actor.id) : null
  }
}
