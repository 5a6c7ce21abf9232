import { can, reminderLeads, type VisitSummary } from '@/contract/visits'

/** Not of someone who has only just asked for the time. "On my way" and "Running late" answer it too. */
export function isAskedIfComing(visit: VisitSummary, now: number): boolean {
  const { side, slotStart, createdAt, saidComing, signals } = visit
  const start = Date.parse(slotStart)
  const isAnswered = saidComing || signals.tenant
  const wasPlanned = Date.parse(createdAt) < start - reminderLeads.check
  return wasPlanned && now < start && !isAnswered && can('stillComing', side, visit, now)
}
