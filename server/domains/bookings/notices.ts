import type { Context } from '../../context'
import type { BookingRow } from '../../db/schema/bookings'
import type { News } from '../../notices'
import { notify } from '../notifications'

/** No booking notice names the tenant, but the owner's title goes with the owner's account. */
export const notifyOfBooking = (
  ctx: Context,
  { id, propertyId, ownerId }: BookingRow,
  userId: string | null,
  news: News
): Promise<void> =>
  notify(ctx, userId, { ...news, subject: { type: 'booking', id, propertyId, names: [ownerId] } })
