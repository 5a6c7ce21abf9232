import { useState } from 'react'

import { MINUTE } from '@/contract/time'
import type { SlotDays } from '@/contract/visits'
import { useSlotDaysQuery } from '@/lib/api/visits'

export interface VisitKind {
  isVideo: boolean
  /** Absent when the listing is shown in person only. */
  setVideo?: (isVideo: boolean) => void
  /** The free times for that kind. */
  days: SlotDays['days']
}

/** In person or by video call. Until the tenant picks, it is the kind that they last asked for. */
export function useVisitKind(slots: SlotDays, wasVideo = false): VisitKind {
  const { property, offersVideoCall, days } = slots
  const [picked, setVideo] = useState<boolean>()
  const isVideo = !!offersVideoCall && (picked ?? wasVideo)
  const { currentData: forVideo } = useSlotDaysQuery(
    { id: property.id, isVideo: true },
    { skip: !isVideo, pollingInterval: MINUTE, refetchOnMountOrArgChange: true }
  )
  const meanwhile = days.map(({ date, times }) => ({ date, times }))
  return {
    isVideo,
    setVideo: offersVideoCall && setVideo,
    days: isVideo ? (forVideo?.days ?? meanwhile) : days
  }
}
