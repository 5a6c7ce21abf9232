import type { GroupedReport, Ticket } from '@/contract/tickets/records'
import type { Readers } from '@/contract/tickets/rules'
import { placeLabel } from '@/contract/tickets/wording'

// Every field that takes a note says who will read it, in these words.

export const TENANTS_READERS =
  'The owner, any managers and whoever does the repair read this. No other resident does.'
export const TEAM_ONLY = 'Only the owner, any managers and whoever does the repair read this.'

/** "Asha Menon · Room 204" */
export const residentOf = ({ tenantName, room }: GroupedReport): string =>
  placeLabel(tenantName, room)

/** "Asha Menon, Bilal Khan", or nothing when none of these reports is in the group. */
export function namesAmong({ reports = [] }: Pick<Ticket, 'reports'>, ids: string[]): string {
  const names = reports.filter(({ id }) => ids.includes(id)).map(({ tenantName }) => tenantName)
  return [...new Set(names)].join(', ')
}

export function whoReads(
  ticket: Ticket,
  readers: Readers = 'reporters',
  awaitedIds: string[] = []
): string {
  if (ticket.side === 'tenant') return TENANTS_READERS
  if (ticket.tenantId && readers !== 'team') return 'The tenant reads this, and is notified.'
  if (readers === 'team' || ticket.reportCount === 0) return TEAM_ONLY
  if (readers === 'awaited') {
    return `This goes to ${namesAmong(ticket, awaitedIds) || 'whoever you choose'}, and to no other resident.`
  }
  return 'Every resident who reported it reads the words. They see no photos.'
}
