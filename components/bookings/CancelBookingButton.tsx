import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import type { Booking } from '@/contract/bookings'
import { chargeOf } from '@/contract/bookings/payments'
import { can, isRefundableByRazorpay, REFUND_MONTHS } from '@/contract/bookings/rules'
import { formatRupees } from '@/contract/money'
import { dayOf } from '@/contract/time'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useCancelBookingMutation } from '@/lib/api/bookings'
import { awaitsBank, receiptedPayment } from '@/lib/bookings/state'

function consequenceOf(booking: Booking): string {
  const paid = receiptedPayment(booking)
  if (!paid?.paidAt) {
    const late = awaitsBank(booking) ? ' If your bank takes the money, you get it back.' : ''
    return `Anyone can then book these dates.${late}`
  }
  const refund = `You get all of ${formatRupees(chargeOf(paid))} back, and anyone can then book these dates.`
  return isRefundableByRazorpay(dayOf(paid.paidAt), dayOf(booking.readAt))
    ? refund
    : `${refund} You paid over ${REFUND_MONTHS} months ago, so it may not go back the same way. We would then contact you to arrange it.`
}

export function CancelBookingButton({ booking }: { booking: Booking }): ReactElement {
  const dialog = useDisclosure()
  const [cancel] = useCancelBookingMutation()
  return (
    <>
      {can('cancel', booking, booking.readAt) && (
        <Button needsNetwork variant="dangerLink" label="Cancel booking" onPress={dialog.open} />
      )}
      <ConfirmDialog
        {...dialog}
        danger
        needsNetwork
        title="Cancel this booking?"
        message={consequenceOf(booking)}
        cancelLabel="Keep it"
        confirmLabel="Yes, cancel"
        onConfirm={() => cancel({ id: booking.id })}
      />
    </>
  )
}
