import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { ReasonSheet } from '@/components/common/ReasonSheet'
import { Screen } from '@/components/common/Screen'
import { MAX_VISIT_TEXT, can, type Visit } from '@/contract/visits'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useLink } from '@/hooks/common/useLink'
import { useNow } from '@/hooks/common/useNow'
import { useCancelVisitMutation } from '@/lib/api/visits'
import { openLink } from '@/lib/navigation'

import { Alternatives } from './Alternatives'
import { StillComing } from './day/StillComing'
import { VisitFeedback } from './VisitFeedback'
import { VisitBody } from './VisitBody'

const REASONS = ['My plans changed', 'I found another place', 'It is too far', 'I am unwell']

interface Props {
  visit: Visit
  onRefresh: () => unknown
}

export function TenantVisit({ visit, onRefresh }: Props): ReactElement {
  const { id, propertyId, status, alternatives, related, ending, homeIsLet, property } = visit
  const [cancel] = useCancelVisitMutation()
  const sheet = useDisclosure()
  const now = useNow()
  const isByLink = !!useLink()
  const openListing = (): void => openLink(`/properties/${propertyId}`)
  const pickTime = (): void => openLink(`/properties/${propertyId}/visit`)
  const cancelLabel = status === 'pending' ? 'Cancel request' : 'Cancel visit'
  const hasVisited = can('feedback', visit.side, visit, now)

  function footer(): ReactElement | undefined {
    if (can('cancel', visit.side, visit, now)) {
      return (
        <ButtonRow>
          <Button needsNetwork variant="soft" label={cancelLabel} onPress={sheet.open} />
          {!property.isPaused && !isByLink && (
            <Button needsNetwork variant="outline" label="Reschedule" onPress={pickTime} />
          )}
        </ButtonRow>
      )
    }
    if (isByLink || status === 'confirmed') return undefined
    if (hasVisited && visit.isVideo && !related && !property.isPaused) {
      return (
        <ButtonRow>
          <Button variant="outline" label="View listing" onPress={openListing} />
          <Button label="Visit in person" onPress={pickTime} />
        </ButtonRow>
      )
    }
    if (hasVisited) {
      return (
        <Button
          variant={visit.feedback?.interested === false ? 'outline' : 'primary'}
          label="View listing and book"
          onPress={openListing}
        />
      )
    }
    if (related && !alternatives) return undefined
    if (ending === 'withdrawn' || homeIsLet || property.isPaused) {
      return <Button label="Explore other homes" onPress={() => openLink('/explore')} />
    }
    return <Button variant="outline" label="Pick another time" onPress={pickTime} />
  }

  return (
    <Screen title="Visit" onRefresh={onRefresh} footer={footer()}>
      <VisitBody visit={visit}>
        <StillComing visit={visit} />
        {alternatives && <Alternatives visit={visit} alternatives={alternatives} />}
        {hasVisited && <VisitFeedback visit={visit} />}
      </VisitBody>
      <ReasonSheet
        {...sheet}
        danger
        optional
        title={cancelLabel}
        subtitle={related?.status === 'confirmed' ? 'You keep your confirmed time.' : undefined}
        draftKey={`visit-refusal:${id}`}
        presets={REASONS}
        maxLength={MAX_VISIT_TEXT}
        confirmLabel={cancelLabel}
        onConfirm={(reason) => cancel({ id, reason })}
      />
    </Screen>
  )
}
