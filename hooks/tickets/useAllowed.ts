import { can, type TicketAction, type TicketState } from '@/contract/tickets/rules'
import { useViewer } from './useViewer'
import { useNow } from '@/hooks/common/useNow'

/** Whether the signed-in person may do this to the ticket, by the rules that the server applies. */
export function useAllowed(ticket: TicketState): (action: TicketAction) => boolean {
  const { role } = useViewer()
  const now = useNow()
  return (action) => can(action, ticket, role, now)
}
