import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { IconLine } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import type { Visit } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useReopenFollowUpMutation } from '@/lib/api/afterVisits'
import { firstName } from '@/lib/visits/wording'

import { ContactButtons, DecisionButtons } from './FollowUpButtons'
import { NotGoingAheadSheet } from './NotGoingAheadSheet'

/** The team's next step with someone who came. */
export function VisitFollowUp({ visit }: { visit: Visit }): ReactElement | null {
  const [reopen] = useReopenFollowUpMutation()
  const sheet = useDisclosure()
  if (!visit.followUp) return null
  const { outcome, reason } = visit.followUp
  const visitor = { ...visit, ...visit.counterpart }

  return (
    <Section title="Follow up" action={<ContactButtons visitor={visitor} />}>
      {outcome === 'open' && <DecisionButtons visitor={visitor} onNotGoingAhead={sheet.open} />}
      {outcome === 'booked' && (
        <IconLine
          icon="home"
          tone="success"
          text={`${firstName(visitor.name)} has booked with you`}
        />
      )}
      {outcome === 'not_going_ahead' && (
        <>
          <IconLine
            icon="close-circle-outline"
            text={`Not going ahead${reason ? `: ${reason}` : ''}`}
          />
          <Button
            small
            needsNetwork
            variant="soft"
            label="Put back on the list"
            onPress={() => reopen({ id: visit.id })}
          />
        </>
      )}
      <NotGoingAheadSheet visitor={visitor} {...sheet} />
    </Section>
  )
}
