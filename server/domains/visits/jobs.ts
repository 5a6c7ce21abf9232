import { after, dayOf, HOUR } from '@/contract/time'
import { reminderLeads, remindersFor, type ReminderKind } from '@/contract/visits'

import type { Context } from '../../context'
import type { VisitRow } from '../../db/schema/visits'
import { job, schedule } from '../../jobs/job'
import { lockStoredVisit, type NamedVisit } from './change-queries'
import { idsInGroupOf, relativesOf } from './lookup-queries'
import * as notices from './notices'
import { saveVisits } from './save-queries'
import { asOf, feedbackOf, noShowsOf, hasAnsweredCheck } from './states'

const NUDGE_LEAD = 3 * HOUR

interface Moment {
  at: Date
  prompt?: ReminderKind | 'nudge'
}

/** When the clock next matters to a visit, in order. */
function momentsOf({ status, slotStart, liveUntil, nudged }: VisitRow): Moment[] {
  if (status === 'pending') {
    const nudge: Moment = { at: after(slotStart, -NUDGE_LEAD), prompt: 'nudge' }
    return [...(nudged ? [] : [nudge]), { at: slotStart }]
  }
  if (status !== 'confirmed') return []
  return [
    { at: after(slotStart, -reminderLeads.day), prompt: 'day' },
    { at: after(slotStart, -reminderLeads.check), prompt: 'check' },
    { at: after(slotStart, -reminderLeads.hour), prompt: 'hour' },
    { at: liveUntil }
  ]
}

/** Each visit has one job, for its next moment, so its reminders follow every change. */
export async function scheduleNextVisitJob(tx: Context, visit: VisitRow, now: Date): Promise<void> {
  const next = momentsOf(visit).find(({ at }) => at > now)
  const payload = { id: visit.id, since: now.toISOString() }
  if (next) await schedule(tx, advanceVisit, payload, { at: next.at, key: visit.id })
}

/** Of a group, only the first visit reminds the host. */
export async function remindHost(
  tx: Context,
  visit: NamedVisit,
  kind: ReminderKind
): Promise<void> {
  const group = await idsInGroupOf(tx, visit)
  if (group[0] !== visit.id) return
  await notices.tell(tx, visit, notices.reminder(visit, kind, 'owner', group.length))
}

async function remind(tx: Context, visit: NamedVisit, kind: ReminderKind): Promise<void> {
  const isNoLongerTomorrow = kind === 'day' && dayOf(visit.slotStart) === dayOf(tx.clock.now())
  if (isNoLongerTomorrow || visit.slotStart <= tx.clock.now()) return
  if (kind === 'check' && hasAnsweredCheck(visit)) return
  await notices.tell(tx, visit, notices.reminder(visit, kind, 'tenant'))
  if (remindersFor.owner.includes(kind)) await remindHost(tx, visit, kind)
}

/** No one is asked how it was who has said so, did not come, or still waits to move it. */
async function noticesOfEnd(tx: Context, visit: NamedVisit): Promise<notices.Notice[]> {
  if (visit.status !== 'done') return notices.fellThrough(visit)
  const isMoving = (await relativesOf(tx, visit)).some(({ status }) => status === 'pending')
  return isMoving || feedbackOf(visit) || noShowsOf(visit).length ? [] : [notices.howWasIt(visit)]
}

export const advanceVisit = job<{ id: string; since: string }>(
  'visits.tick',
  async (tx, { id, since }) => {
    const stored = await lockStoredVisit(tx, null, id)
    const now = tx.clock.now()
    let visit = asOf(stored, now)

    if (visit.status !== stored.status) {
      await notices.tell(tx, visit, ...(await noticesOfEnd(tx, visit)))
    }

    // A late job sends only the newest prompt, and none once the visit has begun.
    const due = momentsOf(visit).findLast(({ at }) => at > new Date(since) && at <= now)?.prompt
    if (due === 'nudge') {
      visit = { ...visit, nudged: true }
      await notices.tell(tx, visit, notices.unanswered(visit))
    } else if (due) {
      await remind(tx, visit, due)
    }

    if (visit !== stored) await saveVisits(tx, visit)
    await scheduleNextVisitJob(tx, visit, now)
  }
)
