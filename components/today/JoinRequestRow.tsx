import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { JOIN_REQUESTS_PATH, type JoinRequest } from '@/contract/joining'
import { placeLabel } from '@/contract/tickets/wording'
import { openLink } from '@/lib/navigation'

import { TodayRow } from './TodayRow'

export const JoinRequestRow = ({ request }: { request: JoinRequest }): ReactElement => (
  <TodayRow
    title={request.name}
    detail={placeLabel(request.propertyTitle, request.room)}
    link={JOIN_REQUESTS_PATH}
    action={
      <Button
        small
        variant="outline"
        label="Answer"
        spokenLabel={`Answer ${request.name}’s request to join`}
        onPress={() => openLink(JOIN_REQUESTS_PATH)}
      />
    }
  />
)
