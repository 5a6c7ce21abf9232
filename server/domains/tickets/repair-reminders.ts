import { and, eq } from 'drizzle-orm'

import { isOpen } from '@/contract/tickets/rules'
import { after, dayOf } from '@/contract/time'
import { reminderLeads } from '@/contract/visits'

import type { Context } from '../../context'
import { tickets } from '../../db/schema/tickets'
import { job, schedule, unschedule } from '../../jobs/job'
import { notify } from '../notifications'
import { readPerson } from '../people'
import { briefingOn } from './notices'
import { isTurnedDown, teamOf, ticketWithId, type LoadedTicket } from './queries'

/** Each report of a group reminds its own resident, and the group its worker. */
async function remind(tx: Context, ticket: LoadedTicket, repairAt: Date): Promise<void> {
  const isSoon = after(repairAt, -reminderLeads.hour) <= tx.clock.now()
  if (!isSoon && dayOf(repairAt) === dayOf(tx.clock.now())) return
  if (await tx.db.$count(tickets, and(eq(tickets.id, ticket.id), isTurnedDown))) return
  const workerId = ticket.parentId ? null : ticket.assigneeId
  const { values, subject } = briefingOn(ticket, [workerId])
  const tell = (to: (string | null)[], workerToCall: string | null = null): Promise<void> =>
    notify(tx, to, {
      kind: 'ticket.repair_reminder',
      values: { ...values, repairAt, isSoon, workerToCall },
      subject
    })
  await tell([ticket.tenantId, workerId])

  // Nothing is sent to a tradesperson's number, so the team passes it on.
  if (!workerId || !ticket.jobState || !isSoon) return
  await tell(teamOf(ticket), (await readPerson(tx, workerId)).name)
}

export const remindOfRepair = job<{ id: string }>(
  'tickets.remind-of-repair',
  async (tx, { id }) => {
    const ticket = await ticketWithId(tx, id)
    const { repairAt } = ticket
    if (!isOpen(ticket.status) || !repairAt || repairAt <= tx.clock.now()) return
    await remind(tx, ticket, repairAt)
    await scheduleReminder(tx, ticket)
  }
)

/** One job a ticket, for its next reminder. False when none is left. */
async function scheduleReminder(tx: Context, { id, repairAt }: LoadedTicket): Promise<boolean> {
  const at = [reminderLeads.day, reminderLeads.hour]
    .flatMap((lead) => (repairAt ? after(repairAt, -lead) : []))
    .find((moment) => moment > tx.clock.now())
  if (at) await schedule(tx, remindOfRepair, { id }, { at, key: id })
  return !!at
}

export async function watchRepairTime(
  tx: Context,
  before: LoadedTicket,
  ticket: LoadedTicket
): Promise<void> {
  const isScheduled = await scheduleReminder(tx, ticket)
  if (!isScheduled && before.repairAt) await unschedule(tx, remindOfRepair, [ticket.id])
}
