import type { BookingRow } from '../../db/schema/bookings'
import type { PropertyRow } from '../../db/schema/properties'
import { hook } from '../../hooks'

/** A paid booking or a resident has taken a place. Its handlers may lock no person. */
export const stayBooked = hook<{ property: PropertyRow; booking: BookingRow }>('stay booked')
