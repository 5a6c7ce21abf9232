import {
  CATEGORY_LABELS,
  ticketCategories,
  type TicketCategory
} from '@/contract/ticket-categories'

export const TRADE_OPTIONS = ticketCategories.map((value) => ({
  value,
  label: CATEGORY_LABELS[value]
}))

export const describeTrades = (trades: TicketCategory[]): string =>
  trades.map((trade) => CATEGORY_LABELS[trade]).join(', ') || 'No trades set'
