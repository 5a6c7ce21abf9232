import type { Appointment, VisitSide } from '@/contract/visits'
import { useMe } from '@/hooks/common/useMe'
import { useAgendaQuery } from '@/lib/api/visits'

const NONE: Appointment[] = []

export const useVisitSide = (): VisitSide => (useMe().role === 'owner' ? 'owner' : 'tenant')

export const useAppointments = (): Appointment[] => useAgendaQuery().data?.appointments ?? NONE

/** An owner's unanswered requests, or a tenant's visits that need a new time. */
export const useWaitingVisits = (): number | undefined => useAgendaQuery().data?.waitingCount
