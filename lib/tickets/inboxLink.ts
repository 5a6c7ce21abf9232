import pickBy from 'lodash/pickBy'

import { ticketStatuses } from '@/contract/tickets/terms'

export const inboxViews = ['open', 'overdue', 'all', ...ticketStatuses] as const
export type InboxView = (typeof inboxViews)[number]

/** The team's ticket inbox, opened on one property or one view if they are given. */
export function inboxLink(start: { propertyId?: string; view?: InboxView } = {}): string {
  const query = new URLSearchParams(pickBy(start)).toString()
  return `/requests/maintenance${query && `?${query}`}`
}
