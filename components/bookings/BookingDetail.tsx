import type { ReactElement } from 'react'

import { Badge } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Fact } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Touchable } from '@/components/common/Touchable'
import { EndStayButton } from '@/components/residents/EndStayButton'
import type { Booking } from '@/contract/bookings'
import { formatRupees } from '@/contract/money'
import { paymentLink } from '@/hooks/bookings/useCheckout'
import { useHoldSeconds } from '@/hooks/bookings/useHoldSeconds'
import { useMe } from '@/hooks/common/useMe'
import { addressOf, STATUS_BADGES } from '@/lib/bookings/wording'
import { openLink, replaceLink } from '@/lib/navigation'

import { BookedPlace } from './BookedPlace'
import { CancelBookingButton } from './CancelBookingButton'
import { Counterpart } from './Counterpart'
import { HoldNote } from './HoldNote'
import { PaymentFacts } from './PaymentFacts'
import { isAwaitingMoney } from './PaymentOutcome'
import { PriceBreakdown } from './PriceBreakdown'
import { ReceiptButton } from './ReceiptButton'
import { RefundNotes } from './RefundNotes'
import { StayEnds } from './StayEnds'

interface Props {
  booking: Booking
  reread: () => unknown
}

export function BookingDetail({ booking, reread }: Props): ReactElement {
  const { property, status, source, room, tenant } = booking
  const isOwner = useMe().role === 'owner'
  const seconds = useHoldSeconds(booking)

  const nextStep = seconds ? (
    <Button
      needsNetwork
      label={status === 'failed' ? 'Retry payment' : `Pay ${formatRupees(booking.total)}`}
      onPress={() => replaceLink(paymentLink(booking))}
    />
  ) : (
    <Button
      needsNetwork
      label="Book again"
      onPress={() => openLink(`/properties/${property.id}/book`)}
    />
  )

  return (
    <Screen
      title="Booking"
      onRefresh={reread}
      footer={!isOwner && isAwaitingMoney(booking) && nextStep}
      offlineReason="Reconnect to pay.">
      <Touchable onPress={() => openLink(`/properties/${property.id}`)}>
        <BookedPlace property={property} detail={addressOf(property)}>
          <Badge {...STATUS_BADGES[status]} className="mt-1" />
        </BookedPlace>
      </Touchable>
      <HoldNote seconds={seconds} />
      <RefundNotes payments={booking.payments} />
      <StayEnds stay={booking} />
      {!!room && <Fact label="Room" value={room} />}

      <Section ruled title={isOwner ? 'Tenant' : 'Owner'} className="gap-0 pt-4">
        <Counterpart booking={booking} />
        {isOwner && !!tenant.email && <Fact label="E-mail" value={tenant.email} />}
      </Section>

      {source === 'resident' ? (
        <Callout tone="neutral" message="Added by the owner. Rent is paid outside the app." />
      ) : (
        <Section ruled title="Payment" className="pt-4">
          <PriceBreakdown stay={booking} />
          <PaymentFacts booking={booking} />
          <ReceiptButton booking={booking} />
        </Section>
      )}
      {isOwner ? <EndStayButton booking={booking} /> : <CancelBookingButton booking={booking} />}
    </Screen>
  )
}
