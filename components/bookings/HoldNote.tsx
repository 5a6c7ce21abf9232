import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import { formatCountdown } from '@/utils/time'

export const heldFor = (seconds: number): string =>
  seconds ? `Dates held for ${formatCountdown(seconds)}` : 'The hold has ended'

export const HoldNote = ({ seconds }: { seconds: number }): ReactElement | null =>
  seconds ? (
    <Callout
      tone="warning"
      icon="time"
      title={heldFor(seconds)}
      message="After that, anyone can book them."
    />
  ) : null
