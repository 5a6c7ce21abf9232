import { useState, type ReactElement } from 'react'

import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import { EndlessList } from '@/components/common/EndlessList'
import { Screen } from '@/components/common/Screen'
import { ApproveSheet } from '@/components/joining/ApproveSheet'
import { JoinRequestCard } from '@/components/joining/JoinRequestCard'
import type { JoinRequest } from '@/contract/joining'
import { useDisclosure, type Disclosure } from '@/hooks/common/useDisclosure'
import { useParams } from '@/hooks/common/useParams'
import { useDeclineJoinRequestMutation, useJoinRequestsInfiniteQuery } from '@/lib/api/joining'

export default function JoinRequestsScreen(): ReactElement {
  const { propertyId } = useParams<{ propertyId?: string }>()
  const query = useJoinRequestsInfiniteQuery({ propertyId })
  const [decline] = useDeclineJoinRequestMutation()
  const [chosen, setChosen] = useState<JoinRequest>()
  const [approving, declining] = [useDisclosure(), useDisclosure()]

  const answer = (request: JoinRequest, how: Disclosure) => (): void => {
    setChosen(request)
    how.open()
  }

  return (
    <Screen title="Requests to join" scroll={false} className="pt-3">
      <EndlessList
        query={query}
        renderItem={(request) => (
          <JoinRequestCard
            request={request}
            onApprove={answer(request, approving)}
            onDecline={answer(request, declining)}
          />
        )}
        empty={{
          icon: 'person-add-outline',
          title: 'No one is waiting',
          message: 'Someone who opens a building’s link and is not on its list can ask to join.'
        }}
      />
      {chosen && (
        <>
          <ApproveSheet key={chosen.id} request={chosen} {...approving} />
          <ConfirmDialog
            {...declining}
            danger
            needsNetwork
            title={`Decline ${chosen.name}?`}
            message="They will be told that they were not added."
            confirmLabel="Decline"
            onConfirm={() => decline({ id: chosen.id })}
          />
        </>
      )}
    </Screen>
  )
}
