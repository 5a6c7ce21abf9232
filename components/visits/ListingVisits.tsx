import type { ReactElement } from 'react'

import { Row } from '@/components/common/Row'
import { Section } from '@/components/common/Section'
import { useVisitSettingsQuery } from '@/lib/api/visits'
import { openLink } from '@/lib/navigation'
import { formatHours } from '@/lib/visits/times'

import { Collisions } from './Collisions'
import { VisitFunnel } from './VisitFunnel'

/** What an owner sees of visits on their own listing. */
export function ListingVisits({ propertyId }: { propertyId: string }): ReactElement {
  const settings = useVisitSettingsQuery({ id: propertyId }).currentData
  const confirming = settings?.autoConfirm ? 'Confirmed automatically' : 'You confirm each one'
  return (
    <Section ruled title="Visits">
      {settings && <Collisions collisions={settings.collisions} />}
      <VisitFunnel propertyId={propertyId} />
      <Row
        icon="options-outline"
        title="Visit settings"
        detail={settings && `${formatHours(settings.hours)} · ${confirming}`}
        onPress={() => openLink(`/properties/${propertyId}/visit-settings`)}
      />
    </Section>
  )
}
