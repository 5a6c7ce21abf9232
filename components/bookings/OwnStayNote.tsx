import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { formatDay } from '@/contract/time'
import type { OwnStay } from '@/lib/bookings/state'
import { openLink } from '@/lib/navigation'

export const OwnStayNote = ({
  stay: { id, startDate, isPaid }
}: {
  stay: OwnStay
}): ReactElement => (
  <Callout
    title={isPaid ? 'You already have a booking here' : 'You are holding dates here'}
    message={
      isPaid
        ? `From ${formatDay(startDate)}, on some or all of these dates.`
        : `From ${formatDay(startDate)}, not yet confirmed.`
    }>
    <Button
      small
      variant="link"
      label="View that booking"
      onPress={() => openLink(`/bookings/${id}`)}
      className="self-start px-0"
    />
  </Callout>
)
