import { useState, type ReactElement, type ReactNode } from 'react'

import { Card } from '@/components/common/Card'
import { EndlessList } from '@/components/common/EndlessList'
import { IconLine, Row } from '@/components/common/Row'
import { dayOf } from '@/contract/time'
import { visitPath } from '@/contract/visits'
import { DECIDING_DAYS, type FollowUp } from '@/contract/visits/afterwards'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useFollowUpsInfiniteQuery } from '@/lib/api/afterVisits'
import { openLink } from '@/lib/navigation'
import { dayAndTime } from '@/lib/visits/times'
import { formatNearDay } from '@/utils/time'

import { PlansLine } from '../PlansLine'
import { feedbackLine } from '../statusLines'
import { UnderHeading } from '../UnderHeading'
import { ContactButtons, DecisionButtons } from './FollowUpButtons'
import { NotGoingAheadSheet } from './NotGoingAheadSheet'

function headingOf({ feedback }: FollowUp): string {
  if (!feedback) return 'Still deciding'
  return feedback.interested ? 'Interested' : 'Not interested'
}

interface CardProps {
  visitor: FollowUp
  onNotGoingAhead: () => void
}

function FollowUpCard({ visitor, onNotGoingAhead }: CardProps): ReactElement {
  const { id, name, propertyTitle, slotStart, feedback, privateNote, isVideo, comingAt } = visitor
  const verdict = feedbackLine(visitor)
  return (
    <Card className="pb-3 pt-1" actions={<DecisionButtons {...{ visitor, onNotGoingAhead }} />}>
      <Row
        title={name}
        detail={`${formatNearDay(dayOf(slotStart))} · ${propertyTitle}`}
        trailing={<ContactButtons visitor={visitor} />}
        onPress={() => openLink(visitPath(id))}
      />
      {verdict && !!feedback?.reason && (
        <IconLine {...verdict} text={`“${feedback.reason}”`} lines={2} />
      )}
      {isVideo && <IconLine icon="videocam-outline" text="Saw it by video call" />}
      {!!comingAt && (
        <IconLine
          icon="calendar-outline"
          tone="info"
          text={`Next visit: ${dayAndTime(comingAt)}`}
        />
      )}
      <PlansLine plans={visitor.plans} />
      {!!privateNote && <IconLine icon="lock-closed-outline" text={privateNote} lines={3} />}
    </Card>
  )
}

export function FollowUpList({ header }: { header: ReactNode }): ReactElement {
  const sheet = useDisclosure()
  const [closing, setClosing] = useState<FollowUp>()
  return (
    <>
      <EndlessList
        query={useFollowUpsInfiniteQuery({})}
        header={header}
        empty={{
          icon: 'people-outline',
          title: 'No one to follow up',
          message: `Those who came to a visit and have not booked stay here for ${DECIDING_DAYS} days.`
        }}
        renderItem={(visit, previous) => (
          <UnderHeading {...{ visit, previous, headingOf }}>
            <FollowUpCard
              visitor={visit}
              onNotGoingAhead={() => {
                setClosing(visit)
                sheet.open()
              }}
            />
          </UnderHeading>
        )}
      />
      {closing && <NotGoingAheadSheet key={closing.id} visitor={closing} {...sheet} />}
    </>
  )
}
