import { useRef, useState } from 'react'

import type { OwnerAvailability, OwnerRules } from '@/contract/visits'
import { useChangeAvailabilityMutation, visitsApi } from '@/lib/api/visits'
import { store } from '@/lib/store'

export type SaveRules = (changes: Partial<OwnerRules>) => Promise<void>

/** Each change shows at once and is saved at once. A refused one rejects, and goes back. */
export function useAvailabilityEditor(
  saved: OwnerAvailability,
  onNewCollision: () => void
): [OwnerAvailability, SaveRules] {
  const [change] = useChangeAvailabilityMutation()
  const [unsaved, setUnsaved] = useState<Partial<OwnerRules>>({})
  const inFlight = useRef(0)

  async function save(changes: Partial<OwnerRules>): Promise<void> {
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
