import type { ReactElement } from 'react'

import { Button, type ButtonProps } from '@/components/common/Button'
import type { Booking } from '@/contract/bookings'
import { after, SECOND } from '@/contract/time'
import { quoteAt } from '@/lib/bookings/state'

import { PayTerms } from './PayTerms'

interface Props extends Pick<ButtonProps, 'label' | 'icon' | 'onPress'> {
  booking: Booking
  holdSeconds: number
}

/** A hold fixes the price, but midnight can still change its refund terms. */
export function PayHeld({ booking, holdSeconds, ...button }: Props): ReactElement {
  const serverNow = after(booking.holdExpiresAt ?? booking.readAt, (1 - holdSeconds) * SECOND)
  return (
    <>
      <PayTerms quote={quoteAt(booking, serverNow)} earlier={quoteAt(booking, booking.createdAt)} />
      <Button needsNetwork {...button} />
    </>
  )
}
