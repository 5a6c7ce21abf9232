import { useState } from 'react'

import { dayOf, instantAt } from '@/contract/time'
import type { SlotDays } from '@/contract/visits'
import { useSlotDaysQuery } from '@/lib/api/visits'

import { useTimeChoice, type TimeChoice } from './useTimeChoice'

interface Wanted {
  propertyId: string
  isVideo?: boolean
  /** The host whose times are wanted. Without it, the listing's. */
  shownBy?: string
  /** The times that the offers stand in for. */
  insteadOf: string[]
  startsOpen?: boolean
  /** For a picker that the caller shows and hides. */
  isShown?: boolean
  opensOnSameDay?: boolean
}

export interface Offering {
  isOpen: boolean
  open: () => void
  slots: { currentData?: SlotDays; error?: unknown; isFetching: boolean; refetch: () => unknown }
  days: SlotDays['days']
  choice: TimeChoice
}

const without = (starts: string[], days: SlotDays['days']): SlotDays['days'] =>
  days.map(({ date, times, placesLeft }) => {
    const isKept = (_: unknown, index: number): boolean =>
      !starts.includes(instantAt(date, times[index]).toISOString())
    return { date, times: times.filter(isKept), placesLeft: placesLeft?.filter(isKept) }
  })

/** The times that the team picks to offer. The slots are read only once they are asked for. */
export function useOffering(wanted: Wanted): Offering {
  const { propertyId: id, isVideo, insteadOf, startsOpen = false, opensOnSameDay } = wanted
  const [wasOpened, setOpen] = useState(startsOpen)
  const isOpen = wanted.isShown ?? wasOpened
  const slots = useSlotDaysQuery({ id, isVideo, hostId: wanted.shownBy }, { skip: !isOpen })
  const days = without(insteadOf, slots.currentData?.days ?? [])
  const [first] = insteadOf
  const choice = useTimeChoice(days, opensOnSameDay && first ? dayOf(first) : undefined)
  return { isOpen, open: () => setOpen(true), slots, days, choice }
}
