import sortBy from 'lodash/sortBy'
import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import { Chip, ChipRow } from '@/components/common/Chip'
import { dayOf, instantAt } from '@/contract/time'
import { listTimes, MAX_OTHER_TIMES, type SlotDays } from '@/contract/visits'
import { clockTime, dayAndTime } from '@/lib/visits/times'

function nearestTo(wanted: string, days: SlotDays['days']): string[] {
  const free = days.flatMap(({ date, times }) => times.map((time) => instantAt(date, time)))
  return sortBy(free, (start) => Math.abs(+start - Date.parse(wanted)))
    .slice(0, MAX_OTHER_TIMES)
    .map((start) => start.toISOString())
    .sort()
}

interface Props {
  lost: string[]
  days: SlotDays['days']
  /** Absent while another of the chosen times is still free. */
  onPick?: (start: string) => void
}

/** Says that a chosen time has gone, and offers the nearest ones that are free. */
export function LostTimes({ lost, days, onPick }: Props): ReactElement | null {
  const [wanted] = lost
  if (!wanted) return null
  const nearest = onPick ? nearestTo(wanted, days) : []
  const offer = nearest.length ? ' These are the nearest:' : ''
  return (
    <Callout tone="danger" message={`${listTimes(lost)} is no longer free.${offer}`}>
      {nearest.length > 0 && (
        <ChipRow label="Nearest free times">
          {nearest.map((start) => (
            <Chip
              key={start}
              label={dayOf(start) === dayOf(wanted) ? clockTime(start) : dayAndTime(start)}
              onPress={() => onPick?.(start)}
            />
          ))}
        </ChipRow>
      )}
    </Callout>
  )
}
