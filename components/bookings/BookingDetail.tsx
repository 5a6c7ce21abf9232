import type { ReactElement } from 'react'

import { Badge } from '@/components/common/Badge'
import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Fact } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Touchable } from '@/components/common/Touchable'
import { DisownStayButton } from '@/components/residents/DisownStayButton'
import { EndStayButton } from '@/components/residents/EndStayButton'
import { ReportButton } from '@/components/tickets/form/ReportButton'
import type { Booking } from '@/contract/bookings'
import { paymentLink, TENANTS_BANK_WAIT } from '@/contract/bookings/payments'
import { formatRupees } from '@/contract/money'
import { useHoldSeconds } from '@/hooks/bookings/useHoldSeconds'
import { useMe } from '@/hooks/common/useMe'
import { awaitsBank, isUnpaid } from '@/lib/bookings/state'
import { addressOf, badgeOf, BANK_WAIT } from '@/lib/bookings/wording'
import { openLink, replaceLink } from '@/lib/navigation'
import { residentLink } from '@/lib/residents/links'

import { BookAgain } from './BookAgain'
import { BookedPlace } from './BookedPlace'
import { CancelBookingButton } from './CancelBookingButton'
import { Counterpart } from './Counterpart'
import { HoldNote } from './HoldNote'
import { PayHeld } from './PayHeld'
import { PaymentFacts } from './PaymentFacts'
import { PriceBreakdown } from './PriceBreakdown'
import { ReceiptButton } from './ReceiptButton'
import { RefundNotes } from './RefundNotes'
import { ReleaseHoldButton } from './ReleaseHoldButton'
import { StayEnds } from './StayEnds'

interface Props {
  booking: Booking
  reread: () => unknown
}

export function BookingDetail({ booking, reread }: Props): ReactElement {
  const { property, status, source, room, tenant } = booking
  const isOwner = useMe().role === 'owner'
  const seconds = useHoldSeconds(booking)
  const isPayer = !isOwner && isUnpaid(booking)
  const isLive = status === 'confirmed' || status === 'active'

  const nextStep = seconds ? (
    <PayHeld
      booking={booking}
      holdSeconds={seconds}
      label={status === 'failed' ? 'Retry payment' : `Pay ${formatRupees(booking.total)}`}
      onPress={() => replaceLink(paymentLink(booking))}
    />
  ) : (
    <BookAgain booking={booking} />
  )

  return (
    <Screen
      title="Booking"
      onRefresh={reread}
      footer={isPayer && !awaitsBank(booking) && nextStep}
      offlineReason="Reconnect to pay.">
      <Touchable onPress={() => openLink(`/properties/${property.id}`)}>
        <BookedPlace property={property} detail={addressOf(property)}>
          <Badge {...badgeOf(booking)} className="mt-1" />
        </BookedPlace>
      </Touchable>
      {isPayer && awaitsBank(booking) && <Callout icon="hourglass" {...BANK_WAIT} />}
      {isOwner && awaitsBank(booking) && <Callout icon="hourglass" message={TENANTS_BANK_WAIT} />}
      {!isOwner && status === 'active' && (
        <ReportButton variant="outline" propertyId={property.id} />
      )}
      <HoldNote seconds={seconds} />
      {isOwner && <ReleaseHoldButton booking={booking} isHeld={seconds > 0} />}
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
      {isOwner && isLive && (
        <Button
          variant="soft"
          label={source === 'resident' ? 'Change the room or dates' : 'Change the room'}
          onPress={() => openLink(residentLink(booking.id))}
        />
      )}
      {isLive &&
        source === 'resident' &&
        (isOwner ? <EndStayButton stay={booking} /> : <DisownStayButton booking={booking} />)}
      {!isOwner && <CancelBookingButton booking={booking} />}
    </Screen>
  )
}
