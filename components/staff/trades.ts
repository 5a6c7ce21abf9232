import { CATEGORY_LABELS, type TicketCategory } from '@/contract/ticket-categories'

export const describeTrades = (trades: TicketCategory[]): string =>
  trades.map((trade) => CATEGORY_LABELS[trade]).join(', ') || 'No trades set'
