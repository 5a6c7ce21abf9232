import type { BookingRow } from '../../db/schema/bookings'
import type { PropertyRow } from '../../db/schema/properties'
import { hook } from '../../hooks'

/** A paid booking or a resident has taken a place. Its handlers may lock no person. */
export const stayBooked = hook<{ property: PropertyRow; booking: BookingRow }>('stay booked')

/** A tenant asks to hold dates, with the listing locked. A handler refuses by throwing. */
export const beforeHold = hook<{ propertyId: string; tenantId: string }>('before hold')

/** Its tenant has cancelled a confirmed booking, which is locked. */
export const paidBookingCancelled = hook<BookingRow>('paid booking cancelled')
