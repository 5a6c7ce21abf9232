import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import type { Booking } from '@/contract/bookings'
import { shareReceipt } from '@/lib/bookings/receipt'
import { receiptedPayment } from '@/lib/bookings/state'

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
