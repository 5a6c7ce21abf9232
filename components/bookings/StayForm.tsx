import { skipToken } from '@reduxjs/toolkit/query'
import noop from 'lodash/noop'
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
import type { BookingOptions, StayRequest } from '@/contract/bookings'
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
import { useQuoteQuery } from '@/lib/api/bookings'
import { ownStayDuring } from '@/lib/bookings/state'
import { datesOf, limitWarning } from '@/lib/bookings/wording'

import { BookedPlace } from './BookedPlace'
import { HoldAndPay } from './HoldAndPay'
import { OwnStayNote } from './OwnStayNote'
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

interface Props {
  options: BookingOptions
  /** The stay to start from. */
  initial?: StayRequest
}

export function StayForm({ options, initial }: Props): ReactElement {
  const { property, today, rates, free } = options
  const [chosenUnit, setUnit] = useState(initial?.unit)
  const { unit, rent } = rates.find((rate) => rate.unit === chosenUnit) ?? rates[0]
  // Five nights must not become five months.
  const [lengths, setLengths] = useState(initial ? { [initial.unit]: initial.quantity } : {})
  const quantity = lengths[unit] ?? 1
  // Not today, since a stay that has begun cannot be cancelled.
  const [chosenDay, setStartDate] = useState(
    () => initial?.startDate ?? freeDayAfter(today, options, unit, 1) ?? today
  )
  const startDate = chosenDay < today ? today : chosenDay
  const [jumps, setJumps] = useState(0)

  const stay = stayOf(startDate, unit, quantity)
  const isFree = fits(free, stay)
  const nextFreeDay = freeDayAfter(startDate, options, unit, quantity)
  const freeUntil = free.findLast(({ from, to }) => from <= startDate && to && to >= startDate)?.to
  const quote = useQuoteQuery(isFree ? { id: property.id, startDate, unit, quantity } : skipToken)
  // The last price stays while the next loads, so that the page does not jump under the finger.
  const shownPrice = quote.error ? undefined : quote.data
  const warning = shownPrice && limitWarning(shownPrice.total)
  const ownStay = ownStayDuring(options, stay)
  const ownHold = options.own.find(({ isPaid }) => !isPaid)

  function jumpTo(day: string): void {
    setStartDate(day)
    setJumps(jumps + 1)
  }

  const footer = isFree ? (
    <>
      <Text variant="label" className="-mb-1 text-center">
        {datesOf({ ...stay, unit })}
      </Text>
      {shownPrice ? (
        <HoldAndPay propertyId={property.id} quote={shownPrice} disabled={!quote.currentData} />
      ) : (
        <Button disabled label="Pay" onPress={noop} />
      )}
    </>
  ) : (
    <>
      {ownStay ? (
        <OwnStayNote stay={ownStay} />
      ) : (
        <Callout
          tone="danger"
          title="These dates are unavailable"
          message={
            freeUntil
              ? `From ${formatDay(startDate)}, it is free only until ${formatDay(freeUntil)}.`
              : `${formatDay(startDate)} is already taken.`
          }
        />
      )}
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
        <Text variant="label">{`${formatRupees(rent)}/${unit}`}</Text>
      </BookedPlace>
      {ownHold && <OwnStayNote stay={ownHold} />}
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
          onChange={(length) => setLengths({ ...lengths, [unit]: length })}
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
            {`We hold these dates for ${HOLD_MINUTES} minutes while you pay.`}
          </Text>
        </Section>
      )}
    </Screen>
  )
}
