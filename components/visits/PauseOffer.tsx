import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { usePauseListing, WHAT_PAUSING_DOES } from '@/hooks/visits/usePauseListing'

/** For a home that is let while its listing still takes requests. */
export const PauseOffer = ({ propertyId }: { propertyId: string }): ReactElement => (
  <Callout icon="pause-circle" title="Pause this listing?" message={WHAT_PAUSING_DOES}>
    <Button
      small
      needsNetwork
      variant="outline"
      label="Pause listing"
      className="mt-1 self-start px-4"
      onPress={usePauseListing(propertyId)}
    />
  </Callout>
)
