import type { TicketSummary } from '@/contract/tickets/records'
import { can } from '@/contract/tickets/rules'
import { useNow } from '@/hooks/common/useNow'
import { useTicketCountsQuery, useTicketsInfiniteQuery } from '@/lib/api/tickets'

/** The list that a tab opens on, so that its badge costs no request of its own. */
export const OPEN_TASKS = { status: 'open', limit: 50 } as const

export function useOpenTasks(): TicketSummary[] | undefined {
  return useTicketsInfiniteQuery(OPEN_TASKS).data?.pages[0]?.items
}

export const useUnassignedCount = (): number | undefined => useTicketCountsQuery().data?.submitted

export const useUnstartedCount = (): number | undefined =>
  useOpenTasks()?.filter(({ status }) => status === 'assigned').length

/** Tickets that wait on the tenant, or for their verdict. */
export function useTenantsTurnCount(): number | undefined {
  const now = useNow()
  return useTicketsInfiniteQuery({}).data?.pages[0]?.items.filter(
    (ticket) => ticket.waitingOn === 'tenant' || can('rate', ticket, 'tenant', now)
  ).length
}
