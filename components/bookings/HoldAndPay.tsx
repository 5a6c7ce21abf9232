import { useState, type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import type { Quote } from '@/contract/bookings'
import { paymentLink } from '@/contract/bookings/payments'
import { formatRupees } from '@/contract/money'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useScreenLinks } from '@/hooks/common/useScreenLinks'
import { useCreateBookingMutation } from '@/lib/api/bookings'
import type { ApiError } from '@/lib/api/errors'
import { changeBetween } from '@/lib/bookings/wording'

import { PayTerms } from './PayTerms'

interface Props {
  propertyId: string
  quote: Quote
  /** While the quote of another stay is on its way. */
  disabled?: boolean
  /** The lapsed booking that this one repeats. */
  lapsed?: Quote
}

const isSameStay = (one: Quote, other: Quote): boolean =>
  one.startDate === other.startDate && one.unit === other.unit && one.quantity === other.quantity

/** Holds the dates at exactly the price and terms that it shows, and goes on to pay. */
export function HoldAndPay({ propertyId, quote, disabled, lapsed }: Props): ReactElement {
  const [createBooking] = useCreateBookingMutation()
  const { replaceLink } = useScreenLinks()
  const secondBed = useDisclosure()
  const [firstSeen, setFirstSeen] = useState(lapsed ?? quote)
  if (!isSameStay(firstSeen, quote)) setFirstSeen(quote)
  const { startDate, unit, quantity, total, deposit, refundTerms } = quote

  async function hold(allowSecondBed: boolean): Promise<void> {
    const { data, error } = await createBooking({
      ...{ propertyId, startDate, unit, quantity, allowSecondBed },
      expectedTotal: total,
      expectedDeposit: deposit,
      expectedRefundTerms: refundTerms
    })
    if (data) return replaceLink(paymentLink(data))
    const { code } = error as ApiError
    if (code === 'already_booked') return secondBed.open()
    // The refusal has the quote read again, and `PayTerms` then says what changed.
    if (code !== 'price_changed' && code !== 'terms_changed') throw error
  }

  const isRetry = lapsed && !changeBetween(lapsed, quote)
  return (
    <>
      <PayTerms quote={quote} earlier={firstSeen} />
      <Button
        needsNetwork
        icon={isRetry ? 'refresh' : undefined}
        label={isRetry ? 'Retry' : `Pay ${formatRupees(total)}`}
        disabled={disabled}
        onPress={() => hold(false)}
      />
      <ConfirmDialog
        {...secondBed}
        needsNetwork
        title="Book a second bed?"
        message={`You already have a bed here on these dates. A second one costs another ${formatRupees(total)}.`}
        cancelLabel="No"
        confirmLabel="Book it"
        onConfirm={() => hold(true)}
      />
    </>
  )
}
