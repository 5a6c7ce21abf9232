import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { PauseOffer } from '@/components/visits/PauseOffer'
import { ReviewCard } from '@/components/visits/ReviewCard'
import { useAnswering } from '@/components/visits/useAnswering'
import { LET_REASON, type VisitReview } from '@/contract/visits'
import { useParams } from '@/hooks/common/useParams'
import { useKeepVisitsMutation, useVisitReviewQuery } from '@/lib/api/visits'
import { openLink } from '@/lib/navigation'
import { reviewCauses } from '@/lib/visits/wording'

const TITLE = 'Keep or cancel'

function Review({ id, review }: { id: string; review: VisitReview }): ReactElement {
  const { title, isPaused, visits } = review
  const [keep] = useKeepVisitsMutation()
  const answering = useAnswering()
  const keepAll = (): unknown => keep({ id, visitIds: visits.map((visit) => visit.id) })

  return (
    <Screen
      title={TITLE}
      subtitle={title}
      offlineReason="Reconnect to keep or cancel these."
      footer={
        visits.length > 1 && (
          <Button needsNetwork label={`Keep all ${visits.length}`} onPress={keepAll} />
        )
      }>
      {visits[0] ? (
        <Text>{reviewCauses[visits[0].cause]} Each visit is still on unless you cancel it.</Text>
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing left to decide"
          message="The visits that you kept are in your agenda."
          action={{ label: 'See your visits', onPress: () => openLink('/requests/visits') }}
        />
      )}
      {visits.map((visit) => (
        <ReviewCard
          key={visit.id}
          visit={visit}
          onKeep={() => keep({ id, visitIds: [visit.id] })}
          onCancel={() => answering.decline(visit, visit.cause === 'booked' ? LET_REASON : '')}
        />
      ))}
      {!isPaused && visits.some(({ cause }) => cause === 'booked') && (
        <PauseOffer propertyId={id} />
      )}
      {answering.overlays}
    </Screen>
  )
}

export default function VisitReviewScreen(): ReactElement {
  const { id } = useParams()
  const query = useVisitReviewQuery({ id }, { refetchOnMountOrArgChange: true })
  return (
    <QueryScreen title={TITLE} query={query} skeleton="rows">
      {(review) => <Review id={id} review={review} />}
    </QueryScreen>
  )
}
