import { inboxLink } from '@/lib/tickets/inboxLink'

/** The screens with a property's whole lists. */
export const listLinksOf = (id: string) => ({
  residents: `/properties/${id}/residents?period=active`,
  upcomingBookings: `/properties/${id}/residents?period=upcoming`,
  pastBookings: `/properties/${id}/residents?period=past`,
  tickets: inboxLink({ propertyId: id }),
  visits: `/properties/${id}/visits`
})
