import type { ReactElement } from 'react'

import { Sheet } from '@/components/common/Sheet'
import type { Booking } from '@/contract/bookings'
import { formatRupees } from '@/contract/money'
import type { Checkout } from '@/hooks/bookings/useCheckout'
import { onOurServer } from '@/lib/api/address'
import { isUnpaid } from '@/lib/bookings/state'

import { CheckoutFrame } from './CheckoutFrame'
import { heldFor } from './HoldNote'

export interface CheckoutSheetProps {
  booking: Booking
  checkout: Checkout
  holdSeconds: number
}

export const CheckoutSheet = ({
  booking,
  checkout,
  holdSeconds
}: CheckoutSheetProps): ReactElement => (
  <Sheet
    fill
    visible={isUnpaid(booking) && checkout.step === 'paying'}
    onClose={checkout.onClosed}
    title={`Pay ${formatRupees(booking.total)}`}
    subtitle={isUnpaid(booking) ? heldFor(holdSeconds) : undefined}>
    {!!checkout.url && (
      <CheckoutFrame url={onOurServer(checkout.url)} onFinished={checkout.onFinished} />
    )}
  </Sheet>
)
