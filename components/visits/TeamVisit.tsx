import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Screen } from '@/components/common/Screen'
import { can, wasLet, type Visit } from '@/contract/visits'
import { useNow } from '@/hooks/common/useNow'

import { VisitFollowUp } from './afterwards/VisitFollowUp'
import { feedbackLine } from './statusLines'
import { OverlapNote } from './OverlapNote'
import { Offers } from './Offers'
import { PauseOffer } from './PauseOffer'
import { RequestedTimes } from './RequestedTimes'
import { useAnswering } from './useAnswering'
import { VisitBody } from './VisitBody'

interface Props {
  visit: Visit
  onRefresh: () => unknown
}

export function TeamVisit({ visit, onRefresh }: Props): ReactElement {
  const answering = useAnswering()
  const now = useNow()
  const isRequest = can('confirm', visit.side, visit, now)
  const feedback = feedbackLine(visit)

  return (
    <Screen
      title={isRequest ? 'Visit request' : 'Visit'}
      onRefresh={onRefresh}
      footer={
        can('cancel', visit.side, visit, now) && (
          <Button
            needsNetwork
            variant="soft"
            label={isRequest ? 'Decline or offer other times' : 'Cancel visit'}
            onPress={() => answering.decline(visit)}
          />
        )
      }>
      <VisitBody visit={visit}>
        <OverlapNote visit={visit} />
        {isRequest && <RequestedTimes visit={visit} answering={answering} />}
        <Offers visit={visit} />
        {wasLet(visit) && !visit.property.isPaused && <PauseOffer propertyId={visit.propertyId} />}
        {feedback && (
          <Callout tone={feedback.tone ?? 'neutral'} icon={feedback.icon} message={feedback.text} />
        )}
        <VisitFollowUp visit={visit} />
      </VisitBody>
      {answering.overlays}
    </Screen>
  )
}
