import type { Ticket } from '@/contract/tickets/records'

/** The quote that waits, or else the approved amount. */
export const standingPrice = ({ quotes, approvedAmount }: Ticket): number | null =>
  quotes?.findLast(({ status }) => status === 'pending')?.amount ?? approvedAmount ?? null
