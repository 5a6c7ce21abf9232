import { bedsOf } from '@/contract/bookings/stays'

import type { Context } from '../../context'
import { ApiError, conflict } from '../../errors'
import type { ListingEdit } from '../properties'
import { fitBookingsInto, liveStays } from './beds'

const hasLiveBookings = async (ctx: Context, propertyId: string): Promise<boolean> =>
  (await liveStays(ctx, propertyId)).length > 0

const fieldConflict = (field: string, code: string, message: string): ApiError =>
  new ApiError(409, code, message, { fields: { [field]: message } })

export async function requireBookingsFit(
  tx: Context,
  { before, after }: ListingEdit
): Promise<void> {
  if (after.type !== before.type && (await hasLiveBookings(tx, before.id))) {
    throw fieldConflict(
      'type',
      'type_is_fixed',
      'The type cannot change while this listing has bookings or residents.'
    )
  }
  if (bedsOf(after) < bedsOf(before) && !(await fitBookingsInto(tx, before.id, bedsOf(after)))) {
    throw fieldConflict(
      'bedrooms',
      'too_few_beds',
      'The current and upcoming stays need more beds than that.'
    )
  }
}

export async function requireNoLiveBookings(tx: Context, { id }: { id: string }): Promise<void> {
  const stays = await liveStays(tx, id)
  if (!stays.length) return
  throw conflict(
    'has_live_bookings',
    stays.some(({ tenantId }) => tenantId)
      ? 'This listing has an active or upcoming booking, so it cannot be deleted. Pause it to stop new ones.'
      : 'This listing has residents, so it cannot be deleted. End their stays first, or pause it.'
  )
}
