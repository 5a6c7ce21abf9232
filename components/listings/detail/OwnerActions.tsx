import type { ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import type { Property } from '@/contract/properties'
import { openLink } from '@/lib/navigation'

export const OwnerSummary = ({ listing }: { listing: Property }): ReactElement | null =>
  listing.status === 'draft' ? (
    <Callout message="Only you can see this draft. Edit it and choose Available to publish it." />
  ) : null

export const ManageListing = ({ listing: { id } }: { listing: Property }): ReactElement => (
  <ButtonRow>
    <Button
      variant="outline"
      label="Visit settings"
      onPress={() => openLink(`/properties/${id}/visit-settings`)}
    />
    <Button label="Edit listing" onPress={() => openLink(`/properties/${id}/edit`)} />
  </ButtonRow>
)
