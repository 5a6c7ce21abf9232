import { skipToken } from '@reduxjs/toolkit/query'
import { useState, type ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { DayPicker } from '@/components/common/DayPicker'
import { Waiting } from '@/components/common/QueryState'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Segments } from '@/components/common/Segments'
import { Stepper } from '@/components/common/Stepper'
import { Text } from '@/components/common/Text'
import type { BookingOptions } from '@/contract/bookings'
import { HOLD_MINUTES } from '@/contract/bookings/rules'
import {
  firstFreeDay,
  fits,
  lastStartDate,
  MAX_QUANTITY,
  stayOf,
  type StayUnit
} from '@/contract/bookings/stays'
import { formatRupees } from '@/contract/money'
import { addDays, formatDay } from '@/contract/time'
import { paymentLink } from '@/hooks/bookings/useCheckout'
import { useCreateBookingMutation, useQuoteQuery } from '@/lib/api/bookings'
import { datesOf, limitWarning } from '@/lib/bookings/wording'
import { replaceLink } from '@/lib/navigation'

import { BookedPlace } from './BookedPlace'
import { PriceBreakdown } from './PriceBreakdown'

const UNIT_WORDS = {
  month: { choice: 'By the month', start: 'Move-in date', length: 'Months' },
  night: { choice: 'By the night', start: 'Check-in date', length: 'Nights' }
}

function freeDayAfter(
  day: string,
  { free, today }: BookingOptions,
  unit: StayUnit,
  quantity: number
): string | null {
  const later = free.map(({ from, to }) => ({ from: from > day ? from : addDays(day, 1), to }))
  const first = firstFreeDay(later, unit, quantity)
  return first && first <= lastStartDate(today) ? first : null
}

export function StayForm({ options }: { options: BookingOptions }): ReactElement {
  const { property, today, rates, free } = options
  const [chosenUnit, setUnit] = useState<StayUnit>()
  const { unit, rent } = rates.find((rate) => rate.unit === chosenUnit) ?? rates[0]
  const [chosenQuantity, setQuantity] = useState(1)
  const quantity = Math.min(chosenQuantity, MAX_QUANTITY[unit])
  // Not today, since a stay that has begun cannot be cancelled.
  const [chosenDay, setStartDate] = useState(() => freeDayAfter(today, options, unit, 1) ?? today)
  const startDate = chosenDay < today ? today : chosenDay
  const [jumps, setJumps] = useState(0)

  const stay = stayOf(startDate, unit, quantity)
  const isFree = fits(free, stay)
  const nextFreeDay = freeDayAfter(startDate, options, unit, quantity)
  const freeUntil = free.findLast(({ from, to }) => from <= startDate && to && to >= startDate)?.to
  const request = { startDate, unit, quantity }
  const quote = useQuoteQuery(isFree ? { id: property.id, ...request } : skipToken)
  // The last price stays while the next loads, so that the page does not jump under the finger.
  const shownPrice = quote.error ? undefined : quote.data
  const warning = shownPrice && limitWarning(shownPrice.total)
  const [createBooking] = useCreateBookingMutation()

  async function hold(): Promise<void> {
    replaceLink(paymentLink(await createBooking({ propertyId: property.id, ...request }).unwrap()))
  }

  function jumpTo(day: string): void {
    setStartDate(day)
    setJumps(jumps + 1)
  }

  const footer = isFree ? (
    <>
      <Text variant="detail" className="text-center">
        {datesOf({ ...stay, unit })}
      </Text>
      <Button
        needsNetwork
        label={shownPrice ? `Pay ${formatRupees(shownPrice.total)}` : 'Pay'}
        disabled={!quote.currentData}
        onPress={hold}
      />
    </>
  ) : (
    <>
      <Callout
        tone="danger"
        title="These dates are unavailable"
        message={
          freeUntil
            ? `From ${formatDay(startDate)}, it is free only until ${formatDay(freeUntil)}.`
            : `${formatDay(startDate)} is already taken.`
        }
      />
      {nextFreeDay && (
        <Button
          variant="outline"
          label={`Start on ${formatDay(nextFreeDay)}`}
          onPress={() => jumpTo(nextFreeDay)}
        />
      )}
    </>
  )

  return (
    <Screen title="Book now" footer={footer} offlineReason="Reconnect to book.">
      <BookedPlace property={property}>
        <Text variant="label">{`${formatRupees(rent)} a ${unit}`}</Text>
      </BookedPlace>
      {rates.length > 1 && (
        <Segments
          label="Kind of stay"
          options={rates.map((rate) => ({ value: rate.unit, label: UNIT_WORDS[rate.unit].choice }))}
          value={unit}
          onChange={setUnit}
        />
      )}
      <Section ruled title={UNIT_WORDS[unit].start} className="gap-0 pt-4">
        <DayPicker
          // A new picker opens on the month of its value.
          key={jumps}
          allowsTaken
          label={UNIT_WORDS[unit].start}
          value={startDate}
          onChange={setStartDate}
          min={today}
          max={lastStartDate(today)}
          isTaken={(day) => day >= today && !fits(free, { startDate: day, endDate: day })}
          isMarked={(day) => day >= startDate && day <= stay.endDate}
        />
        <Stepper
          label={UNIT_WORDS[unit].length}
          value={quantity}
          onChange={setQuantity}
          min={1}
          max={MAX_QUANTITY[unit]}
        />
      </Section>
      {isFree && (
        <Section ruled title="Price" className="pt-4">
          {shownPrice ? (
            <PriceBreakdown stay={shownPrice} />
          ) : (
            <Waiting query={quote} skeleton="rows" />
          )}
          {!!warning && <Callout tone="warning" message={warning} />}
          <Text variant="detail">
            {`We hold these dates for ${HOLD_MINUTES} minutes while you pay. `}
            {startDate > today
              ? `Cancel before ${formatDay(startDate)} for a full refund.`
              : 'A stay that starts today cannot be cancelled.'}
          </Text>
        </Section>
      )}
    </Screen>
  )
}
