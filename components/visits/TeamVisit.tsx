import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Screen } from '@/components/common/Screen'
import { can, visitPath, wasLet, type Visit } from '@/contract/visits'
import { useNow } from '@/hooks/common/useNow'
import { openLink } from '@/lib/navigation'

import { VisitFollowUp } from './afterwards/VisitFollowUp'
import { feedbackLine } from './statusLines'
import { OverlapNote } from './OverlapNote'
import { Offers } from './Offers'
import { PauseOffer } from './PauseOffer'
import { ProposeButton } from './ProposeButton'
import { RequestedTimes } from './RequestedTimes'
import { useAnswering } from './useAnswering'
import { VisitBody } from './VisitBody'
import { SendGuestLink } from './visitors/GuestLink'

interface Props {
  visit: Visit
  onRefresh: () => unknown
}

export function TeamVisit({ visit, onRefresh }: Props): ReactElement {
  const answering = useAnswering()
  const now = useNow()
  const isRequest = can('confirm', visit.side, visit, now)
  const feedback = feedbackLine(visit)
  const mayRetime = (how: 'propose' | 'move'): boolean =>
    !visit.property.isPaused && can(how, visit.side, visit, now)

  return (
    <Screen
      title={isRequest ? 'Visit request' : 'Visit'}
      onRefresh={onRefresh}
      footer={
        can('cancel', visit.side, visit, now) && (
          <ButtonRow>
            <Button
              needsNetwork
              variant="soft"
              label={isRequest ? 'Decline or offer other times' : 'Cancel visit'}
              onPress={() => answering.decline(visit)}
            />
            {mayRetime('propose') && <ProposeButton visit={visit} />}
            {mayRetime('move') && (
              <Button
                needsNetwork
                variant="outline"
                label="Change time"
                onPress={() => openLink(`${visitPath(visit.id)}/move`)}
              />
            )}
          </ButtonRow>
        )
      }>
      <VisitBody visit={visit}>
        <OverlapNote visit={visit} />
        <SendGuestLink visit={visit} />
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
