import { useState } from 'react'

import { dayOf, timeOf } from '@/contract/time'
import type { SlotDays } from '@/contract/visits'

export interface TimeChoice {
  /** The day on show: the preferred one or the first with room, until another is picked. */
  date: string
  showDay: (date: string) => void
  /** In the order that they were picked, and only those that are still free. */
  times: string[]
  /** Those that were picked and have gone since. */
  lost: string[]
  setTimes: (times: string[]) => void
}

export const isFreeIn = (days: SlotDays['days'], start: string): boolean =>
  days.some(({ date, times }) => date === dayOf(start) && times.includes(timeOf(start)))

export function useTimeChoice(
  days: SlotDays['days'] = [],
  preferred?: string,
  first?: string
): TimeChoice {
  const [shown, showDay] = useState(first && dayOf(first))
  const [picked, setTimes] = useState(first ? [first] : [])
  const isFree = (start: string): boolean => isFreeIn(days, start)
  const open = days.filter(({ times }) => times.length)
  const day =
    days.find(({ date }) => date === shown) ??
    open.find(({ date }) => date === preferred) ??
    open[0] ??
    days[0]

  return {
    date: day?.date ?? '',
    showDay,
    times: picked.filter(isFree),
    lost: picked.filter((start) => !isFree(start)),
    setTimes
  }
}
