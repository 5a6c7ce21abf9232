import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { ListingVisits } from '@/components/visits/ListingVisits'
import type { Property } from '@/contract/properties'
import { openLink } from '@/lib/navigation'

export const OwnerSummary = ({ listing }: { listing: Property }): ReactElement => (
  <>
    {listing.status === 'draft' && (
      <Callout message="Only you can see this draft. Edit it and choose Available to publish it." />
    )}
    {!!listing.pinWarning && (
      <Callout
        tone="warning"
        title={listing.pinWarning}
        message="Tenants get directions to it. Edit the listing to move it."
      />
    )}
    <ListingVisits propertyId={listing.id} />
  </>
)

export const ManageListing = ({ listing: { id } }: { listing: Property }): ReactElement => (
  <Button label="Edit listing" onPress={() => openLink(`/properties/${id}/edit`)} />
)
