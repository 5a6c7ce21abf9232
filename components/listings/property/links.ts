import { residentsLink } from '@/lib/residents/links'
import { inboxLink } from '@/lib/tickets/inboxLink'

/** The screens with a property's whole lists. */
export const listLinksOf = (id: string) => ({
  residents: residentsLink(id),
  upcomingBookings: `/properties/${id}/bookings?period=upcoming`,
  pastBookings: `/properties/${id}/bookings?period=past`,
  tickets: inboxLink({ propertyId: id }),
  visits: `/properties/${id}/visits`
})
