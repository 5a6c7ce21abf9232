import { ticketStatuses } from '@/contract/tickets/terms'

export const inboxViews = ['open', 'overdue', 'all', ...ticketStatuses] as const
export type InboxView = (typeof inboxViews)[number]

/** The team's ticket inbox as it was left, on one property or on all. */
export const inboxPath = (propertyId?: string): string =>
  `/requests/maintenance${propertyId ? `?propertyId=${propertyId}` : ''}`

interface Start {
  propertyId?: string
  view?: InboxView
}

/** The same, started afresh on a view. */
export const inboxLink = ({ propertyId, view = 'open' }: Start = {}): string =>
  `${inboxPath(propertyId)}${propertyId ? '&' : '?'}view=${view}`
