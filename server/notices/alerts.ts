import type { TicketCategory } from '@/contract/ticket-categories'

export type VisitAlertKind =
  | 'visit_requested'
  | 'visit_confirmed'
  | 'visit_declined'
  | 'visit_moved'
  | 'visit_proposed'
  | 'visit_cancelled'
  | 'visit_handed_over'
  | 'visit_still_coming'
  | 'visit_time_freed'
  | 'visit_reminder'

export interface TicketName {
  category: TicketCategory
  number: number
}

/**
 * News for a text or an e-mail. It has no room for anything that a tenant typed, a note or a cost.
 * `at` is the time that it concerns, which lets it through the quiet hours when that is near.
 */
export type Alert =
  | { kind: VisitAlertKind; at: Date }
  | { kind: 'ticket_new' | 'ticket_quote' | 'ticket_completed'; ticket: TicketName }
  | { kind: 'ticket_assigned' | 'ticket_unanswered'; ticket: TicketName; at?: Date | null }
  | { kind: 'repair_time'; ticket: TicketName; at: Date }
