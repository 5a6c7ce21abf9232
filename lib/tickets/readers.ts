import type { Resident } from '@/contract/residents'
import type { GroupedReport, Ticket } from '@/contract/tickets/records'
import { isReport, type Readers } from '@/contract/tickets/rules'
import { placeLabel } from '@/contract/tickets/wording'

// Every field that takes a note says who will read it, in these words.

export const TENANTS_READERS =
  'The owner, any managers and whoever does the repair read this. No other resident does.'
export const TEAM_ONLY = 'Only the owner, any managers and whoever does the repair read this.'

const hasNotJoined = ({ tenantId }: Pick<Ticket, 'tenantId'>): boolean => tenantId === null

const notJoined = (names: string | null): string =>
  `Not joined yet: ${names}. Call them, since they read this only once they join.`

/** For the description of a ticket that the team logs for a resident. */
export const loggedFor = (resident?: Pick<Resident, 'name' | 'accepted'>): string =>
  `${resident?.name ?? 'The resident'} reads this too${resident?.accepted === false ? ', once they join' : ''}.`

/** "Asha Menon · Room 204" */
export const residentOf = ({ tenantName, room }: GroupedReport): string =>
  placeLabel(tenantName, room)

/** "Asha Menon, Bilal Khan", or nothing when none of these reports is in the group. */
export function namesAmong({ reports = [] }: Pick<Ticket, 'reports'>, ids: string[]): string {
  const names = reports.filter(({ id }) => ids.includes(id)).map(({ tenantName }) => tenantName)
  return [...new Set(names)].join(', ')
}

/** Who hears of a repair time, when anyone reported the fault. */
export function whoIsTold({ reports = [], ...ticket }: Ticket): string | undefined {
  const reporters = isReport(ticket) ? [ticket] : reports
  if (!reporters.length) return undefined
  const unreached = reporters.filter(hasNotJoined)
  if (!unreached.length) return `We will tell the tenant${reporters.length > 1 ? 's' : ''}`
  return `Call those who have not joined: ${unreached.map(({ tenantName }) => tenantName).join(', ')}`
}

function whoReadsInTheApp(ticket: Ticket, readers: Readers, awaitedIds: string[]): string {
  if (ticket.side === 'tenant') return TENANTS_READERS
  if (isReport(ticket) && readers !== 'team') {
    return ticket.tenantId
      ? 'The tenant reads this, and is notified.'
      : notJoined(ticket.tenantName)
  }
  if (readers === 'team' || ticket.reportCount === 0) return TEAM_ONLY
  if (readers === 'awaited') {
    const unreached = namesAmong({ reports: ticket.reports?.filter(hasNotJoined) }, awaitedIds)
    const goesTo = `This goes to ${namesAmong(ticket, awaitedIds) || 'whoever you choose'}, and to no other resident.`
    return unreached ? `${goesTo} ${notJoined(unreached)}` : goesTo
  }
  return 'Every resident who reported it reads the words. They see no photos.'
}

export function whoReads(
  ticket: Ticket,
  readers: Readers = 'reporters',
  awaitedIds: string[] = []
): string {
  const inTheApp = whoReadsInTheApp(ticket, readers, awaitedIds)
  const { side, jobState, assigneeName } = ticket
  if (side !== 'team' || !jobState) return inTheApp
  return readers === 'team'
    ? `Only the owner, any managers and any staff who take this over read this. ${assigneeName}’s link never shows it.`
    : `${inTheApp} ${assigneeName} sees it on the link, but is not notified.`
}
