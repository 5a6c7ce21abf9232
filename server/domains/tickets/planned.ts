import type { Context } from '../../context'
import { openTicket, type Fault } from './opening'
import { assignByRule } from './report-service'
import type { Person } from './steps'

type PlannedJob = Pick<Fault, 'ownerId' | 'propertyId' | 'category'> & { id: string; title: string }

/** One turn of a schedule, which nobody reported. Hold the assignee first. Gives the ticket's id. */
export async function openPlannedTicket(
  tx: Context,
  { id: scheduleId, ownerId, propertyId, category, title }: PlannedJob,
  assignee?: Person
): Promise<string> {
  const job = { scheduleId, ownerId, propertyId, category, title, description: title }
  const ticket = await openTicket(tx, null, { ...job, urgency: 'normal' })
  return (await assignByRule(tx, ticket, assignee)).id
}
