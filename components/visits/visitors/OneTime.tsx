import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import { QueryState } from '@/components/common/QueryState'
import { dayOf } from '@/contract/time'
import type { Offering } from '@/hooks/visits/useOffering'

import { LostTimes } from '../LostTimes'
import { SlotPicker } from '../SlotPicker'

/** The team's choice of one of a listing's free times. */
export const OneTime = ({ slots, days, choice }: Offering): ReactElement => (
  <QueryState query={slots} skeleton="rows">
    {({ takesVisits }) =>
      takesVisits ? (
        <SlotPicker days={days} choice={choice} onPick={(start) => choice.setTimes([start])} />
      ) : (
        <Callout tone="warning" message="This listing is not taking visits now." />
      )
    }
  </QueryState>
)

/** For the footer, since that time can go while the picker is out of sight. */
export function OneTimeLost({ slots, days, choice }: Offering): ReactElement | null {
  function pick(start: string): void {
    choice.showDay(dayOf(start))
    choice.setTimes([start])
  }
  return slots.currentData ? <LostTimes lost={choice.lost} days={days} onPick={pick} /> : null
}
