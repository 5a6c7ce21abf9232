import {
  MAX_VISITORS_PER_SLOT,
  NO_RULES,
  closedReasonMessages,
  slotRule,
  withoutNotice,
  type VisitSummary
} from '@/contract/visits'
import { useNow } from '@/hooks/common/useNow'
import { useAvailabilityQuery } from '@/lib/api/visits'
import { firstName, travelWarning } from '@/lib/visits/wording'

import { useAppointments } from './useAgenda'

export interface ChoiceProblems {
  /** Why the server would refuse to confirm it. */
  whyNot?: string
  warning?: string
}
export type CheckChoice = (visit: VisitSummary, start: string) => ChoiceProblems

/** Checks a requested time against its host's visits, and their hours when the reader is the host. */
export function useChoiceCheck(): CheckChoice {
  const now = useNow()
  const ownRules = useAvailabilityQuery().data
  const appointments = useAppointments()

  return ({ property: listing, propertyId, related, hostId, hostName, isHost, isVideo }, start) => {
    const hostVisits = appointments.filter(
      (each) =>
        each.visitId !== related?.id && (each.hostId === hostId || each.propertyId === propertyId)
    )
    const rules = (isHost && ownRules) || NO_RULES
    // A request loses its time as soon as the slot fills, so one that has it still has room.
    const room = { visitorsPerSlot: MAX_VISITORS_PER_SLOT, isVideo }
    const schedule = withoutNotice({ now, listing, rules, hostVisits, tenantVisits: [], ...room })
    const closedReason = slotRule(schedule).whyNot(start)
    // A phone's clock can be wrong, so what depends on it is left to the server.
    if (closedReason && closedReason !== 'past' && closedReason !== 'too_far') {
      return { whyNot: closedReasonMessages[closedReason] }
    }
    const whose = isHost ? 'your' : `${firstName(hostName)}’s`
    return { warning: travelWarning({ ...listing, propertyId, start, isVideo }, hostVisits, whose) }
  }
}
