import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import type { Booking } from '@/contract/bookings'
import { receiptedPayment, shareReceipt } from '@/lib/bookings/receipt'

export function ReceiptButton({ booking }: { booking: Booking }): ReactElement | null {
  const payment = receiptedPayment(booking)
  return payment ? (
    <Button
      variant="outline"
      icon="receipt-outline"
      label="Share receipt"
      onPress={() => shareReceipt(booking, payment)}
    />
  ) : null
}
