import { inArray } from 'drizzle-orm'

import { isLive } from '@/contract/visits'

import type { Context } from '../../context'
import { visits } from '../../db/schema/visits'
import type { DueAlert } from '../alerts'
import { readVisits, teamOf, upcomingOf, type NamedVisit } from './change-queries'
import { isStillFree } from './freed-time'
import { hasAnsweredCheck, isSameTime } from './states'

/** What became of the visit is old news once its visitor has arranged another at that listing. */
async function isOvertaken(tx: Context, visit: NamedVisit, isTenant: boolean): Promise<boolean> {
  return (await upcomingOf(tx, visit.tenantId)).some(
    ({ id, propertyId, status, slotStart }) =>
      propertyId === visit.propertyId &&
      id !== visit.replacesId &&
      // A host still needs to hear that their time is free, unless it has been taken again.
      (isTenant ? isLive(status) : status === 'confirmed' && isSameTime(slotStart, visit.slotStart))
  )
}

/** A request is for the whole team. All else is for those who were to meet. */
async function isStillTrue(tx: Context, alert: DueAlert, visit: NamedVisit): Promise<boolean> {
  const { userId, kind } = alert
  const isTenant = userId === visit.tenantId
  if (!isTenant && !(await teamOf(tx, visit)).includes(userId)) {
    return false
  }
  if (kind === 'visit_requested') return visit.status === 'pending'
  if (kind === 'visit_proposed') return visit.status === 'confirmed' && !!visit.otherTimes.length
  if (kind === 'visit_still_coming') return visit.status === 'confirmed' && !hasAnsweredCheck(visit)
  if (kind === 'visit_handed_over') return visit.status !== 'confirmed' || userId !== visit.hostId
  if (!isTenant && (userId !== visit.hostId || !visit.confirmedAt)) return false
  if (kind === 'visit_declined' || kind === 'visit_cancelled') {
    return !(await isOvertaken(tx, visit, isTenant))
  }
  return visit.status === 'confirmed'
}

interface Due {
  alerts: DueAlert[]
  drop: (alert: DueAlert) => void
  retime: (alert: DueAlert, at: Date) => void
}

export async function dropUntrueAlerts(tx: Context, { alerts, drop, retime }: Due): Promise<void> {
  const due = alerts.filter(({ subjectType }) => subjectType === 'visit')
  if (!due.length) return
  const ids = due.map(({ subjectId }) => subjectId)
  const concerned = await readVisits(tx, inArray(visits.id, ids))
  for (const alert of due) {
    const visit = concerned.find(({ id }) => id === alert.subjectId)
    if (!visit) continue
    if (alert.kind === 'visit_time_freed') {
      if (!alert.at || !(await isStillFree(tx, visit, alert.at))) drop(alert)
      continue
    }
    // A request that has lost its earliest time stands on the next.
    if (await isStillTrue(tx, alert, visit)) retime(alert, visit.slotStart)
    else drop(alert)
  }
}
