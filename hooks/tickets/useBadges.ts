import type { TicketSummary } from '@/contract/tickets/records'
import { can } from '@/contract/tickets/rules'
import { useNow } from '@/hooks/common/useNow'
import { OPEN_TASKS, useTicketCountsQuery, useTicketsInfiniteQuery } from '@/lib/api/tickets'

export function useOpenTasks(): TicketSummary[] | undefined {
  return useTicketsInfiniteQuery(OPEN_TASKS).data?.pages[0]?.items
}

export const useUnassignedCount = (): number | undefined => useTicketCountsQuery().data?.submitted

export const useUnstartedCount = (): number | undefined =>
  useOpenTasks()?.filter(({ status }) => status === 'assigned').length

/** Tickets that wait for the tenant, or for their rating. */
export function useTenantsTurnCount(): number | undefined {
  const now = useNow()
  return useTicketsInfiniteQuery({}).data?.pages[0]?.items.filter(
    (ticket) => ticket.waitingOn === 'tenant' || can('rate', ticket.side, ticket, now)
  ).length
}
