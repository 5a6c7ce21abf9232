import type { Ticket } from '@/contract/tickets/records'

export interface Showing {
  visible: boolean
  onClose: () => void
}

export interface TicketSheetProps extends Showing {
  ticket: Ticket
}

export const RECONNECT = 'Reconnect to change this ticket.'
