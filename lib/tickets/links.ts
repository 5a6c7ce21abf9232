const withQuery = (path: string, query: Record<string, string>): string =>
  `${path}?${new URLSearchParams(query).toString()}`

export const residentTicketsLink = (residentId: string): string =>
  withQuery('/tickets/history', { residentId })

export const roomTicketsLink = (propertyId: string, room: string): string =>
  withQuery('/tickets/history', { propertyId, room })

/** New ticket, with this resident under "Reported by". */
export const logTicketLink = (residentId: string): string =>
  withQuery('/tickets/new', { residentId })
