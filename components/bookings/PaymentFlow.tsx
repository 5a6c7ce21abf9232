import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Screen } from '@/components/common/Screen'
import { Sheet } from '@/components/common/Sheet'
import type { Booking } from '@/contract/bookings'
import { formatRupees } from '@/contract/money'
import { useCheckout } from '@/hooks/bookings/useCheckout'
import { useHoldSeconds } from '@/hooks/bookings/useHoldSeconds'
import { onOurServer } from '@/lib/api/address'
import { replaceLink } from '@/lib/navigation'

import { BookedPlace } from './BookedPlace'
import { CheckoutFrame } from './CheckoutFrame'
import { heldFor, HoldNote } from './HoldNote'
import { isAwaitingMoney, outcomeOf, PaymentOutcome } from './PaymentOutcome'
import { ReceiptButton } from './ReceiptButton'
import { RefundNotes } from './RefundNotes'
import { StayEnds } from './StayEnds'

interface Props {
  booking: Booking
  reread: () => unknown
}

export function PaymentFlow({ booking, reread }: Props): ReactElement {
  const seconds = useHoldSeconds(booking)
  const checkout = useCheckout(booking, seconds > 0, reread)
  const isUnpaid = isAwaitingMoney(booking)
  const viewBooking = (): void => replaceLink(`/bookings/${booking.id}`)

  const footer = isUnpaid ? (
    checkout.step === 'over' && (
      <>
        <Button needsNetwork icon="refresh" label="Retry" onPress={checkout.retry} />
        {seconds ? (
          <Button variant="outline" label="View booking" onPress={viewBooking} />
        ) : (
          <Button
            variant="outline"
            label="Choose other dates"
            onPress={() => replaceLink(`/properties/${booking.propertyId}/book`)}
          />
        )}
      </>
    )
  ) : (
    <>
      <Button label="View booking" onPress={viewBooking} />
      <ReceiptButton booking={booking} />
    </>
  )

  return (
    <Screen
      title="Payment"
      footer={footer}
      offlineReason={isUnpaid ? 'Reconnect to pay.' : undefined}>
      <PaymentOutcome {...outcomeOf(booking, seconds > 0, checkout)} />
      <HoldNote seconds={seconds} />
      <RefundNotes payments={booking.payments} />
      <Card className="gap-3">
        <BookedPlace property={booking.property} />
        <StayEnds stay={booking} />
      </Card>
      <Sheet
        fill
        visible={isUnpaid && checkout.step === 'paying'}
        onClose={checkout.onClosed}
        title={`Pay ${formatRupees(booking.total)}`}
        subtitle={isUnpaid ? heldFor(seconds) : undefined}>
        {!!checkout.url && (
          <CheckoutFrame url={onOurServer(checkout.url)} onFinished={checkout.onFinished} />
        )}
      </Sheet>
    </Screen>
  )
}
