import { useEffect, useEffectEvent, useState } from 'react'

import type { Booking } from '@/contract/bookings'
import { useOnline } from '@/hooks/common/useOnline'
import { useParams } from '@/hooks/common/useParams'
import { useAbandonPaymentMutation, usePayForBookingMutation } from '@/lib/api/bookings'
import type { ApiError } from '@/lib/api/errors'
import { awaitsBank } from '@/lib/bookings/state'

interface Progress {
  step: 'opening' | 'paying' | 'checking' | 'over'
  url?: string
  /** Why the last try did not reach Razorpay's page. */
  error?: ApiError
}

export interface Checkout extends Progress {
  open: () => Promise<void>
  onFinished: () => void
  onClosed: () => void
}

function firstStep(booking: Booking, isHeld: boolean, hasReturned: boolean): Progress['step'] {
  if (!isHeld || awaitsBank(booking)) return 'over'
  if (!hasReturned) return 'opening'
  // A browser's Back button leaves the checkout without a word to the server.
  return booking.status === 'pending_payment' ? 'checking' : 'over'
}

/** Opens the payment of a held booking at once. What came of it is read only from the server. */
export function useCheckout(booking: Booking, isHeld: boolean, reread: () => unknown): Checkout {
  const { id } = booking
  const { returned } = useParams<{ returned?: string }>()
  const [pay] = usePayForBookingMutation()
  const online = useOnline()
  const [abandon, closing] = useAbandonPaymentMutation()
  const [progress, setProgress] = useState<Progress>({
    step: firstStep(booking, isHeld, !!returned)
  })
  // A refusal to pay twice must not outlast the bank's answer.
  if (progress.error && awaitsBank(booking)) setProgress({ step: 'over' })

  const openOrder = (): Promise<void> =>
    pay({ id }).then(({ data, error }) =>
      setProgress(
        data
          ? { step: 'paying', url: data.checkoutUrl }
          : { step: 'over', error: error as ApiError }
      )
    )

  const check = (wasClosed: boolean): Promise<void> =>
    Promise.resolve(wasClosed ? abandon({ id }) : undefined)
      .then(() => reread())
      .then(() => setProgress({ step: 'over' }))

  function end(wasClosed: boolean): void {
    if (progress.step !== 'paying') return
    setProgress({ ...progress, step: 'checking' })
    void check(wasClosed)
  }

  const start = useEffectEvent(() => {
    if (progress.step === 'opening') void openOrder()
    if (progress.step === 'checking') void check(true)
  })
  useEffect(() => start(), [])

  // The sheet was closed with no connection, so the server has yet to hear of it.
  const tellServer = useEffectEvent(() => void (closing.isError && abandon({ id })))
  useEffect(() => {
    if (online) tellServer()
  }, [online])

  return {
    ...progress,
    open() {
      closing.reset()
      setProgress({ step: 'opening' })
      return openOrder()
    },
    onFinished: () => end(false),
    onClosed: () => end(true)
  }
}
