import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import type { Booking } from '@/contract/bookings'
import { canTenant } from '@/contract/bookings/rules'
import { formatRupees } from '@/contract/money'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useCancelBookingMutation } from '@/lib/api/bookings'

export function CancelBookingButton({ booking }: { booking: Booking }): ReactElement {
  const dialog = useDisclosure()
  const [cancel] = useCancelBookingMutation()
  return (
    <>
      {canTenant('cancel', booking, booking.readAt) && (
        <Button needsNetwork variant="dangerLink" label="Cancel booking" onPress={dialog.open} />
      )}
      <ConfirmDialog
        {...dialog}
        danger
        needsNetwork
        title="Cancel this booking?"
        message={
          booking.paymentStatus === 'paid'
            ? `You get all of ${formatRupees(booking.total)} back, and anyone can then book these dates.`
            : 'Anyone can then book these dates.'
        }
        cancelLabel="Keep it"
        confirmLabel="Yes, cancel"
        onConfirm={() => cancel({ id: booking.id })}
      />
    </>
  )
}
