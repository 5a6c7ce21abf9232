import { useEffect, useState } from 'react'

import type { Booking } from '@/contract/bookings'
import {
  useAbandonPaymentMutation,
  useCreateBookingMutation,
  usePayForBookingMutation
} from '@/lib/api/bookings'
import type { ApiError } from '@/lib/api/errors'
import { replaceLink } from '@/lib/navigation'

export const paymentLink = ({ id }: { id: string }): string => `/bookings/${id}/pay`

export interface Checkout {
  step: 'opening' | 'paying' | 'checking' | 'over'
  url?: string
  /** Why the last try did not reach Razorpay's page. */
  error?: ApiError
  /** Pays for the same hold while it lasts, and after that books the same dates afresh. */
  retry: () => Promise<void>
  onFinished: () => void
  onClosed: () => void
}

/** Opens the payment of a held booking at once. What came of it is read only from the server. */
export function useCheckout(booking: Booking, isHeld: boolean, reread: () => unknown): Checkout {
  const { id, propertyId, startDate, unit, quantity } = booking
  const [pay, order] = usePayForBookingMutation()
  const [abandon] = useAbandonPaymentMutation()
  const [bookAfresh, freshBooking] = useCreateBookingMutation()
  const [opensAtOnce] = useState(isHeld)
  const [ended, setEnded] = useState<{ request?: string; step: 'checking' | 'over' }>()

  useEffect(() => {
    if (opensAtOnce) void pay({ id })
  }, [id, opensAtOnce, pay])

  async function end(tellServer?: () => unknown): Promise<void> {
    const request = order.requestId
    if (ended?.request === request) return
    setEnded({ request, step: 'checking' })
    await tellServer?.()
    await reread()
    setEnded({ request, step: 'over' })
  }

  async function retry(): Promise<void> {
    if (isHeld) return void pay({ id })
    const { data } = await bookAfresh({ propertyId, startDate, unit, quantity })
    if (data) replaceLink(paymentLink(data))
  }

  function stepNow(): Checkout['step'] {
    if (order.isLoading || (opensAtOnce && order.isUninitialized)) return 'opening'
    if (!order.isSuccess) return 'over'
    return ended?.request === order.requestId ? ended.step : 'paying'
  }

  return {
    step: stepNow(),
    url: order.data?.checkoutUrl,
    error: (isHeld ? order.error : freshBooking.error) as ApiError | undefined,
    retry,
    onFinished: () => void end(),
    onClosed: () => void end(() => abandon({ id }))
  }
}
