import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import type { Visit } from '@/contract/visits'
import { useAvailabilityQuery } from '@/lib/api/visits'
import { collisionCauses } from '@/lib/visits/wording'

/** For a visit that came to the owner, when its host left, at a time that they had already given. */
export function OverlapNote({ visit }: { visit: Visit }): ReactElement | null {
  const overlaps = useAvailabilityQuery().data?.collisions.some(
    ({ visitId, cause }) => visitId === visit.id && cause === 'overlap'
  )
  if (!overlaps) return null
  const handOver = visit.otherHosts.length ? 'Change its host, or cancel it' : 'Cancel one'
  return (
    <Callout
      tone="warning"
      title={collisionCauses.overlap}
      message={`${handOver} and offer other times.`}
    />
  )
}
