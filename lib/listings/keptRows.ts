import type { Endpoint } from '@/contract/endpoint'
import type { Page } from '@/contract/paging'
import { listTickets } from '@/contract/tickets/endpoints'
import type { TicketSummary } from '@/contract/tickets/records'
import { isLive, listVisits, type VisitSummary } from '@/contract/visits'
import { readCopy } from '@/lib/offline/copies'

// One property's share of the owner's lists that the device keeps. Those may be cut short.

const keptAt =
  <Row extends { propertyId: string }>(list: Endpoint, args: object) =>
  (id: string): Row[] =>
    (readCopy(list, args) as Page<Row> | undefined)?.items.filter((row) => row.propertyId === id) ??
    []

export const keptOpenTicketsAt = keptAt<TicketSummary>(listTickets, { status: 'open' })

export const keptUpcomingVisitsAt = (id: string): VisitSummary[] =>
  keptAt<VisitSummary>(listVisits, {})(id).filter(({ status }) => isLive(status))
