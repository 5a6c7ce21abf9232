import type { Booking } from '@/contract/bookings'
import { SECOND } from '@/contract/time'
import { bookingsApi, useBookingQuery } from '@/lib/api/bookings'

const isAboutToChange = ({ status, payments }: Booking): boolean =>
  status === 'pending_payment' ||
  payments.some(({ awaitsBank, refundStatus }) => awaitsBank || refundStatus === 'requested')

/** Asks again while money is moving: the socket drops while a UPI app is in front. */
export function useLiveBooking(id: string) {
  const known = bookingsApi.endpoints.booking.useQueryState({ id }).currentData
  return useBookingQuery(
    { id },
    { pollingInterval: known && isAboutToChange(known) ? 3 * SECOND : 0 }
  )
}
