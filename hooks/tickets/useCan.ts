import type { TicketSummary } from '@/contract/tickets/records'
import { can, type TicketAction } from '@/contract/tickets/rules'
import { useNow } from '@/hooks/common/useNow'

/** Whether the ticket's reader can do this to it, by the rules that the server applies. */
export function useCan(ticket: TicketSummary): (action: TicketAction) => boolean {
  const now = useNow()
  return (action) => can(action, ticket.side, ticket, now)
}
