import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import type { OwnJoinRequest } from '@/contract/joining'
import { roomLabel } from '@/contract/tickets/wording'
import { useOwnJoinRequestsQuery, useWithdrawJoinRequestMutation } from '@/lib/api/joining'

interface Props {
  request: OwnJoinRequest
  /** On the button that clears a declined request. */
  clearLabel: string
}

export function OwnRequestNote({ request, clearLabel }: Props): ReactElement {
  const { id, propertyTitle, name, room, declined } = request
  const [withdraw] = useWithdrawJoinRequestMutation()
  return (
    <Callout
      tone={declined ? 'warning' : 'info'}
      icon={declined ? undefined : 'time'}
      title={declined ? 'Your request was declined' : 'Waiting for approval'}
      message={
        declined
          ? `${propertyTitle} did not add you. If you live there, speak to the owner or manager.`
          : `You asked to join ${propertyTitle} as ${name}${room ? `, ${roomLabel(room)}` : ''}. You will see the answer here, or when you next sign in.`
      }>
      <Button
        small
        needsNetwork
        variant="link"
        label={declined ? clearLabel : 'Withdraw request'}
        onPress={() => withdraw({ id })}
        className="-ml-2 self-start"
      />
    </Callout>
  )
}

/** For someone with no role yet, who has no notifications to look in. */
export function OwnJoinRequests(): ReactElement {
  const { data } = useOwnJoinRequestsQuery()
  return (
    <>
      {data?.items.map((request) => (
        <OwnRequestNote key={request.id} request={request} clearLabel="Dismiss" />
      ))}
    </>
  )
}
