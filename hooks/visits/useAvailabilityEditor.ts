import { useRef, useState } from 'react'

import type { HostAvailability, HostRules } from '@/contract/visits'
import { useChangeAvailabilityMutation, visitsApi } from '@/lib/api/visits'
import { store } from '@/lib/store'

export type SaveRules = (changes: Partial<HostRules>) => Promise<void>

/** Each change shows at once and is saved at once. A refused one rejects, and goes back. */
export function useAvailabilityEditor(
  saved: HostAvailability,
  onNewCollision: () => void
): [HostAvailability, SaveRules] {
  const [change] = useChangeAvailabilityMutation()
  const [unsaved, setUnsaved] = useState<Partial<HostRules>>({})
  const inFlight = useRef(0)

  async function save(changes: Partial<HostRules>): Promise<void> {
    setUnsaved((earlier) => ({ ...earlier, ...changes }))
    inFlight.current++
    try {
      const answer = await change(changes).unwrap()
      store.dispatch(visitsApi.util.updateQueryData('availability', undefined, () => answer))
      const known = saved.collisions.map(({ visitId }) => visitId)
      if (answer.collisions.some(({ visitId }) => !known.includes(visitId))) onNewCollision()
    } finally {
      if (--inFlight.current === 0) setUnsaved({})
    }
  }

  return [{ ...saved, ...unsaved }, save]
}
