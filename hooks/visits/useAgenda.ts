import type { Appointment } from '@/contract/visits'
import { useAgendaQuery } from '@/lib/api/visits'

const NONE: Appointment[] = []

export const useAppointments = (): Appointment[] => useAgendaQuery().data?.appointments ?? NONE

/** The team's unanswered requests, or a tenant's visits that need a new time. */
export const useWaitingVisits = (): number | undefined => useAgendaQuery().data?.waitingCount
