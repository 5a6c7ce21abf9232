import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import type { Property } from '@/contract/properties'

interface Props {
  listing: Pick<Property, 'status' | 'pinWarning'>
}

/** What its owner should put right. */
export const ListingWarnings = ({ listing }: Props): ReactElement => (
  <>
    {listing.status === 'draft' && (
      <Callout message="Tenants cannot find this draft. Edit it and choose Available to publish it." />
    )}
    {!!listing.pinWarning && (
      <Callout
        tone="warning"
        title={listing.pinWarning}
        message="Tenants get directions to it. Edit the listing to move it."
      />
    )}
  </>
)
