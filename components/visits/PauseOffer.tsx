import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { usePosition } from '@/hooks/common/usePosition'
import { usePauseListing, WHAT_PAUSING_DOES } from '@/hooks/visits/usePauseListing'

/** For a home that is let while its listing still takes requests. Only its owner can pause it. */
export function PauseOffer({ propertyId }: { propertyId: string }): ReactElement | null {
  const pause = usePauseListing(propertyId)
  if (usePosition() !== 'owner') return null
  return (
    <Callout icon="pause-circle" title="Pause this listing?" message={WHAT_PAUSING_DOES}>
      <Button
        small
        needsNetwork
        variant="outline"
        label="Pause listing"
        className="mt-1 self-start px-4"
        onPress={pause}
      />
    </Callout>
  )
}
