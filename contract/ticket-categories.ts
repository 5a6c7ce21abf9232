import { z } from 'zod'

/** What a fault is about. A staff member's trades come from the same list. */
export const ticketCategories = [
  'plumbing',
  'electrical',
  'appliance',
  'cleaning',
  'other'
] as const
export type TicketCategory = (typeof ticketCategories)[number]

export const ticketCategory = z.enum(
  ticketCategories,
  'Choose plumbing, electrical, appliance, cleaning or other'
)

export const CATEGORY_LABELS: Record<TicketCategory, string> = {
  plumbing: 'Plumbing',
  electrical: 'Electrical',
  appliance: 'Appliance',
  cleaning: 'Cleaning',
  other: 'Other'
}
