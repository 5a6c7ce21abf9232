import type { ReactElement } from 'react'

import { StayForm } from '@/components/bookings/StayForm'
import { EmptyState, NOT_FOUND } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { stayRequest } from '@/contract/bookings'
import { useParams } from '@/hooks/common/useParams'
import { useBookingOptionsQuery } from '@/lib/api/bookings'
import { messageOf, statusOf } from '@/lib/api/errors'
import { whyNoHold } from '@/lib/bookings/wording'

export default function BookScreen(): ReactElement {
  const params = useParams()
  const query = useBookingOptionsQuery({ id: params.id }, { refetchOnMountOrArgChange: true })
  const refusal =
    statusOf(query.error) === 409
      ? messageOf(query.error)
      : query.currentData && whyNoHold(query.currentData)
  if (refusal) {
    return (
      <Screen title="Book now">
        <EmptyState
          icon="calendar-outline"
          title="Not open for booking"
          message={refusal}
          action={NOT_FOUND.action}
        />
      </Screen>
    )
  }
  return (
    <QueryScreen title="Book now" query={query}>
      {(options) => <StayForm options={options} initial={stayRequest.safeParse(params).data} />}
    </QueryScreen>
  )
}
