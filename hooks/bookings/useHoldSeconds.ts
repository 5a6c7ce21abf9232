import type { Booking } from '@/contract/bookings'
import { SECOND } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'
import { useOnline } from '@/hooks/common/useOnline'
import { bookingsApi } from '@/lib/api/bookings'

/** The seconds left on a hold, or 0. Counted by the server's clock, since a phone's can be wrong. */
export function useHoldSeconds({ id, holdExpiresAt, readAt }: Booking): number {
  const now = useNow(holdExpiresAt ? SECOND : undefined)
  const { fulfilledTimeStamp: receivedAt } = bookingsApi.endpoints.booking.useQueryState({ id })
  const online = useOnline()
  if (!holdExpiresAt) return 0
  // Offline, the answer may be a stored copy of unknown age.
  const serverNow = online && receivedAt ? Date.parse(readAt) + Math.max(0, now - receivedAt) : now
  return Math.max(0, Math.ceil((Date.parse(holdExpiresAt) - serverNow) / SECOND))
}
