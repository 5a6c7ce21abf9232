import { useState, type ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { ReasonSheet } from '@/components/common/ReasonSheet'
import { IconLine } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { MAX_VISIT_TEXT, type Visit } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useGiveVisitFeedbackMutation } from '@/lib/api/visits'
import { firstName } from '@/lib/visits/wording'

import { feedbackLine } from './statusLines'

const FOR = ['Loved the place', 'Good location', 'Fair rent', 'Need a few days to decide']
export const REASONS_AGAINST = [
  'Rent is too high',
  'Too small',
  'Not like the photos',
  'Location',
  'Found another'
]

/** What the tenant thought of the place, which they can change. */
export function VisitFeedback({ visit }: { visit: Visit }): ReactElement {
  const [give] = useGiveVisitFeedbackMutation()
  const [interested, setInterested] = useState(true)
  const sheet = useDisclosure()
  const given = feedbackLine(visit)
  const earlierReason = visit.feedback?.interested === interested ? visit.feedback.reason : null

  const answer = (value: boolean, label: string): ReactElement => (
    <Button
      needsNetwork
      variant={visit.feedback?.interested === value ? 'primary' : 'soft'}
      icon={value ? 'heart-outline' : undefined}
      label={label}
      onPress={() => {
        setInterested(value)
        sheet.open()
      }}
    />
  )

  return (
    <Section title="What did you think?">
      {given && <IconLine {...given} />}
      <ButtonRow>
        {answer(true, 'Interested')}
        {answer(false, 'Not interested')}
      </ButtonRow>
      <ReasonSheet
        key={`${interested}:${earlierReason}`}
        draftKey={`visit-verdict:${visit.id}:${interested}`}
        initialReason={earlierReason}
        {...sheet}
        optional
        title={interested ? 'What did you like?' : 'What put you off?'}
        subtitle={`${firstName(visit.counterpart.name)} will see your answer.`}
        presets={interested ? FOR : REASONS_AGAINST}
        maxLength={MAX_VISIT_TEXT}
        confirmLabel="Send"
        onConfirm={(reason) => give({ id: visit.id, interested, reason })}
      />
    </Section>
  )
}
