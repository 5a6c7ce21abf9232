import uniqBy from 'lodash/uniqBy'
import { and, between, eq, sql } from 'drizzle-orm'

import { after, DAY } from '@/contract/time'
import { PICKER_DAYS, slotRule, timesTooClose } from '@/contract/visits'

import type { Context } from '../../context'
import { visits, type StoredEvent } from '../../db/schema/visits'
import { readVisits, type NamedVisit } from './change-queries'
import * as notices from './notices'
import { readRules, readSchedule } from './schedule-queries'
import { isAmong } from './states'

const isRequest = ({ kind }: StoredEvent): boolean =>
  kind === 'requested' || kind === 'move_requested'

/** The times of its last request that it no longer waits for. */
function lostTimes({ history, choices }: NamedVisit): Date[] {
  const asked = history.findLast(isRequest)?.times ?? []
  return asked.filter((time) => !isAmong(time, choices)).map((time) => new Date(time))
}

/** Whether its tenant could ask for that time now. */
export async function isStillFree(tx: Context, visit: NamedVisit, time: Date): Promise<boolean> {
  const { propertyId, tenantId, isVideo } = visit
  const schedule = await readSchedule(tx, propertyId, { tenantId, isVideo })
  const isOffered = schedule.takesVisits && (!isVideo || schedule.offersVideoCall)
  return isOffered && !slotRule(schedule).whyNot(time)
}

/** The requests near that time that lost it or a choice, and whose tenants have not asked since. */
const losersNear = (tx: Context, { ownerId, slotStart }: NamedVisit): Promise<NamedVisit[]> =>
  readVisits(
    tx,
    and(
      eq(visits.ownerId, ownerId),
      between(
        visits.slotStart,
        after(slotStart, -PICKER_DAYS * DAY),
        after(slotStart, PICKER_DAYS * DAY)
      ),
      sql`(${visits.ending} = 'slot_lost'
        or (${visits.status} = 'pending' and ${visits.history} @> '[{"kind": "time_lost"}]'))`,
      sql`not exists (
        select from visits later
        where later.tenant_id = ${visits.tenantId} and later.property_id = ${visits.propertyId}
          and later.sequence > ${visits.sequence})`,
      sql`exists (
        select from users where users.id = ${visits.tenantId}
          and users.role = 'tenant' and users.deleted_at is null)`
    )
  )

/** A visitor has given up their time, so those whom it turned away may want it. Save it first. */
export async function tellThoseWhoLost(tx: Context, freed: NamedVisit): Promise<void> {
  const losers = await losersNear(tx, freed)
  if (!losers.length) return
  const reopened = timesTooClose(freed.slotStart, await readRules(tx, freed.hostId))

  const openings: [NamedVisit, Date][] = []
  for (const loser of losers) {
    const isSameListing = loser.propertyId === freed.propertyId
    if (!isSameListing && loser.hostId !== freed.hostId) continue
    for (const time of lostTimes(loser)) {
      const wasRuledOut = isAmong(time, isSameListing ? [freed.slotStart] : reopened)
      if (wasRuledOut && (await isStillFree(tx, loser, time))) openings.push([loser, time])
    }
  }
  for (const [loser, time] of uniqBy(openings, ([{ id }]) => id)) {
    await notices.tell(tx, loser, notices.timeFreed(loser, time))
  }
}
