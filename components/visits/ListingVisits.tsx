import type { ReactElement } from 'react'

import { Row } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { visitReviewPath, type VisitSettings } from '@/contract/visits'
import { useVisitReviewQuery, useVisitSettingsQuery } from '@/lib/api/visits'
import { openLink } from '@/lib/navigation'
import { managerHosting } from '@/lib/visits/hosts'
import { formatHours } from '@/lib/visits/times'
import { reviewCauses } from '@/lib/visits/wording'
import { plural } from '@/utils/text'

import { Collisions } from './Collisions'
import { VisitFunnel } from './VisitFunnel'

interface Props {
  propertyId: string
}

function describeSettings(settings: VisitSettings): string {
  const host = managerHosting(settings)
  const confirming = settings.autoConfirm
    ? 'Confirmed automatically'
    : !host && 'You confirm each one'
  return [formatHours(settings.hours), host && `Shown by ${host.name}`, confirming]
    .filter(Boolean)
    .join(' · ')
}

/** A listing's confirmed visits that need its owner's attention. */
export function VisitWarnings({ propertyId }: Props): ReactElement {
  const settings = useVisitSettingsQuery({ id: propertyId }).currentData
  const toReview = useVisitReviewQuery({ id: propertyId }).currentData?.visits ?? []
  return (
    <>
      {toReview[0] && (
        <Row
          icon="alert-circle"
          tone="warning"
          title={`Keep or cancel ${plural(toReview.length, 'confirmed visit')}`}
          detail={reviewCauses[toReview[0].cause]}
          onPress={() => openLink(visitReviewPath(propertyId))}
        />
      )}
      {settings && <Collisions collisions={settings.collisions} />}
    </>
  )
}

/** What an owner sees of visits on their own listing. */
export function ListingVisits({ propertyId }: Props): ReactElement {
  const settings = useVisitSettingsQuery({ id: propertyId }).currentData
  return (
    <Section ruled title="Visits">
      <VisitWarnings propertyId={propertyId} />
      <VisitFunnel propertyId={propertyId} />
      <Row
        icon="options-outline"
        title="Visit settings"
        detail={settings && describeSettings(settings)}
        onPress={() => openLink(`/properties/${propertyId}/visit-settings`)}
      />
    </Section>
  )
}
