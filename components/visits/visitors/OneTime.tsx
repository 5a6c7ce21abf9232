import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import { QueryState } from '@/components/common/QueryState'
import type { Offering } from '@/hooks/visits/useOffering'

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
