import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Screen } from '@/components/common/Screen'
import type { Booking } from '@/contract/bookings'
import { useCheckout } from '@/hooks/bookings/useCheckout'
import { useHoldSeconds } from '@/hooks/bookings/useHoldSeconds'
import { awaitsBank, isUnpaid } from '@/lib/bookings/state'
import { replaceLink } from '@/lib/navigation'

import { BookAgain, OtherDatesButton } from './BookAgain'
import { BookedPlace } from './BookedPlace'
import { CheckoutSheet } from './CheckoutSheet'
import { HoldNote } from './HoldNote'
import { PayHeld } from './PayHeld'
import { outcomeOf, PaymentOutcome } from './PaymentOutcome'
import { ReceiptButton } from './ReceiptButton'
import { RefundNotes } from './RefundNotes'
import { StayEnds } from './StayEnds'

/** The same order would only be refused again. */
const FINAL_REFUSALS = ['too_many_attempts', 'payment_refused']

interface Props {
  booking: Booking
  reread: () => unknown
}

export function PaymentFlow({ booking, reread }: Props): ReactElement {
  const seconds = useHoldSeconds(booking)
  const checkout = useCheckout(booking, seconds > 0, reread)
  const view = { label: 'View booking', onPress: () => replaceLink(`/bookings/${booking.id}`) }
  const canPay = isUnpaid(booking) && !awaitsBank(booking)

  function footer(): ReactElement | null {
    if (isUnpaid(booking) && checkout.step !== 'over') return null
    if (!canPay) {
      return (
        <>
          <Button {...view} />
          <ReceiptButton booking={booking} />
        </>
      )
    }
    if (!seconds) return <BookAgain asRetry booking={booking} />
    return (
      <>
        {FINAL_REFUSALS.includes(checkout.error?.code ?? '') ? (
          <OtherDatesButton booking={booking} />
        ) : (
          <PayHeld
            booking={booking}
            holdSeconds={seconds}
            icon="refresh"
            label="Retry"
            onPress={checkout.open}
          />
        )}
        <Button variant="outline" {...view} />
      </>
    )
  }

  return (
    <Screen
      title="Payment"
      footer={footer()}
      offlineReason={canPay ? 'Reconnect to pay.' : undefined}>
      <PaymentOutcome {...outcomeOf(booking, seconds > 0, checkout)} />
      <HoldNote seconds={seconds} />
      <RefundNotes payments={booking.payments} />
      <Card className="gap-3">
        <BookedPlace property={booking.property} />
        <StayEnds stay={booking} />
      </Card>
      <CheckoutSheet booking={booking} checkout={checkout} holdSeconds={seconds} />
    </Screen>
  )
}
