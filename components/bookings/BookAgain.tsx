import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { answerOf } from '@/components/common/QueryState'
import type { Booking } from '@/contract/bookings'
import { fits } from '@/contract/bookings/stays'
import { useBookingOptionsQuery, useQuoteQuery } from '@/lib/api/bookings'
import { isTemporary } from '@/lib/api/errors'
import { bookedStay, ownStayDuring, quoteAt } from '@/lib/bookings/state'
import { whyNoHold } from '@/lib/bookings/wording'
import { openLink } from '@/lib/navigation'

import { HoldAndPay } from './HoldAndPay'
import { OwnStayNote } from './OwnStayNote'

const FRESH = { refetchOnMountOrArgChange: true }

const formLink = ({ propertyId }: Booking): string => `/properties/${propertyId}/book`

export const OtherDatesButton = ({ booking }: { booking: Booking }): ReactElement => (
  <Button
    needsNetwork
    variant="outline"
    label="Choose other dates"
    onPress={() => openLink(formLink(booking))}
  />
)

function ReviewButton({ booking }: { booking: Booking }): ReactElement {
  const { startDate, unit, quantity } = booking
  const link = `${formLink(booking)}?startDate=${startDate}&unit=${unit}&quantity=${quantity}`
  return <Button needsNetwork label="Book again" onPress={() => openLink(link)} />
}

function RetryButton({ booking }: { booking: Booking }): ReactElement | null {
  const { propertyId: id, startDate, unit, quantity, createdAt } = booking
  const { currentData: quote, error } = useQuoteQuery({ id, startDate, unit, quantity }, FRESH)
  if (!quote) return error ? <ReviewButton booking={booking} /> : null
  return (
    <>
      <HoldAndPay propertyId={id} quote={quote} lapsed={quoteAt(booking, createdAt)} />
      <OtherDatesButton booking={booking} />
    </>
  )
}

interface Props {
  booking: Booking
  /** Goes straight on to pay, without the form. */
  asRetry?: boolean
}

/** The next step once a hold has ended. The same stay is offered only when it can be had. */
export function BookAgain({ booking, asRetry = false }: Props): ReactElement {
  const query = useBookingOptionsQuery({ id: booking.propertyId }, FRESH)
  const options = answerOf(query)
  const refusal =
    query.error && !isTemporary(query.error)
      ? 'This listing is not taking bookings now.'
      : options && whyNoHold(options)
  if (refusal) {
    return (
      <>
        <Callout tone="neutral" message={refusal} />
        <Button variant="outline" label="Find another home" onPress={() => openLink('/explore')} />
      </>
    )
  }
  if (!options) return <OtherDatesButton booking={booking} />

  const stay = bookedStay(booking)
  const own = ownStayDuring(options, stay)
  const whyNot =
    (booking.startDate < options.today && 'The first day of this stay has passed.') ||
    (!options.rates.some(({ unit }) => unit === booking.unit) &&
      'This home can no longer be booked by the night.') ||
    (!fits(options.free, stay) && 'Someone else has taken these dates.')

  // Its Pay button asks before a second bed, and leaves no room for a note.
  if (asRetry && !whyNot) return <RetryButton booking={booking} />
  return (
    <>
      {own ? <OwnStayNote stay={own} /> : !!whyNot && <Callout tone="neutral" message={whyNot} />}
      {whyNot ? <OtherDatesButton booking={booking} /> : <ReviewButton booking={booking} />}
    </>
  )
}
