import { obstacleMessages, slotRule, withoutNotice, type VisitSummary } from '@/contract/visits'
import { useNow } from '@/hooks/common/useNow'
import { useAvailabilityQuery } from '@/lib/api/visits'
import { travelWarning } from '@/lib/visits/wording'

import { useAppointments } from './useAgenda'

export interface ChoiceVerdict {
  /** Why the server would refuse to confirm it. */
  obstacle?: string
  warning?: string
}
export type CheckChoice = (visit: VisitSummary, start: string) => ChoiceVerdict

/** Holds a requested time against the owner's own rules and confirmed visits. */
export function useChoiceCheck(): CheckChoice {
  const now = useNow()
  const rules = useAvailabilityQuery().data
  const appointments = useAppointments()

  return ({ property: listing, propertyId, related }, start) => {
    const hostVisits = appointments.filter(({ visitId }) => visitId !== related?.id)
    const schedule = rules && withoutNotice({ now, listing, rules, hostVisits, tenantVisits: [] })
    const obstacle = schedule && slotRule(schedule).obstacleTo(start)
    // A phone's clock can be wrong, so what depends on it is left to the server.
    const isCertain = obstacle && obstacle !== 'past' && obstacle !== 'too_far'
    return isCertain
      ? { obstacle: obstacleMessages[obstacle] }
      : { warning: travelWarning({ ...listing, propertyId, start }, hostVisits) }
  }
}
