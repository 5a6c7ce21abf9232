import {
  and,
  arrayOverlaps,
  eq,
  getTableColumns,
  gt,
  inArray,
  notInArray,
  or,
  sql,
  type SQL
} from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import map from 'lodash/map'

import { after, DAY } from '@/contract/time'
import type { HostSchedule } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { fromManagers } from '../../db/conditions/managers'
import { users } from '../../db/schema/accounts'
import { properties } from '../../db/schema/properties'
import { visits, visitSettings, type VisitRow } from '../../db/schema/visits'
import { jsonOf, wholeRow } from '../../db/tuned'
import { found, notFound } from '../../errors'
import { teamAt } from '../staff'
import { visibleTo } from './access'
import { isPaused, listingHostId } from './schedule-queries'
import { asOf } from './states'

// A visit changes only under its owner's lock or its tenant's, the owner's being taken first. With
// both held, the row is safe. With one, lock all the rows to be changed in one statement, by id.
// The owner's lock also covers every host's schedule, and who may be a host.

const tenant = alias(users, 'tenant')
const host = alias(users, 'host')

const { sequence: _, seat, ...columns } = getTableColumns(visits)
export const visitColumns = columns

/** A visit with what its notifications say of it. */
export interface NamedVisit extends VisitRow {
  /** New times go by the listing's host, who need not be this visit's. */
  listing: HostSchedule['listing'] & { title: string; isPaused?: boolean; hostId?: string }
  tenantName: string
  hostName: string
  /** The team added the visitor, who has no account. */
  isGuest?: boolean
  /** The confirmed time that this request would move. */
  standsAt?: Date | null
  /** The owner and the listing's managers. */
  team?: string[]
}

export type AtProperty = Pick<NamedVisit, 'ownerId' | 'propertyId' | 'team'>

export const teamOf = async (ctx: Context, at: AtProperty): Promise<string[]> =>
  at.team ?? teamAt(ctx, at.ownerId, at.propertyId)

const namedVisit = wholeRow({
  ...columns,
  seat,
  listing: jsonOf({
    id: properties.id,
    title: properties.title,
    slotStart: properties.slotStart,
    slotEnd: properties.slotEnd,
    isPaused,
    hostId: listingHostId
  }),
  tenantName: tenant.name,
  isGuest: tenant.isGuest,
  hostName: host.name,
  team: sql<string[]>`${visits.ownerId} || array(select id ${sql.raw(fromManagers('visits'))})`
})

const standsAt = sql`(
  select slot_start from visits standing
  where standing.id = ${visits.replacesId} and standing.status = 'confirmed')`.mapWith(
  visits.slotStart
)

const toNamed = (rows: { visit: NamedVisit; standsAt: Date | null }[]): NamedVisit[] =>
  rows.map(({ visit, standsAt }) => Object.assign(visit, { standsAt }))

const selectVisits = (ctx: Context, where: SQL | undefined) =>
  ctx.db
    .select({ visit: namedVisit, standsAt })
    .from(visits)
    .innerJoin(properties, eq(properties.id, visits.propertyId))
    .innerJoin(tenant, eq(tenant.id, visits.tenantId))
    .innerJoin(host, eq(host.id, visits.hostId))
    .leftJoin(visitSettings, eq(visitSettings.propertyId, visits.propertyId))
    .where(where)

/** As the clock has left them. */
export async function readVisits(ctx: Context, where: SQL | undefined): Promise<NamedVisit[]> {
  return toNamed(await selectVisits(ctx, where)).map((row) => asOf(row, ctx.clock.now()))
}

const lockRows = async (tx: Context, where: SQL | undefined): Promise<NamedVisit[]> =>
  toNamed(await selectVisits(tx, where).orderBy(visits.id).for('no key update', { of: visits }))

async function lockVisits(tx: Context, where: SQL | undefined): Promise<NamedVisit[]> {
  return (await lockRows(tx, where)).map((row) => asOf(row, tx.clock.now()))
}

/** It takes deleted accounts too, since their visits remain. */
const lockAccounts = (tx: Context, ids: SQL) =>
  tx.db
    .select({ name: users.name, role: users.role, deletedAt: users.deletedAt })
    .from(users)
    .where(sql`${users.id} = any(${ids}::uuid[])`)
    .orderBy(sql`${users.role} is distinct from 'owner'`, users.id)
    .for('no key update')

/** Locks the owner and the tenant, and reads the visit as it is stored. A null actor is the clock. */
export async function lockStoredVisit(
  tx: Context,
  actor: Actor | null,
  id: string
): Promise<NamedVisit> {
  const isThisOne = eq(visits.id, id)
  const where = actor ? and(isThisOne, visibleTo(actor)) : isThisOne
  found(await lockAccounts(tx, sql`(select array[owner_id, tenant_id] from visits where ${where})`))
  return found(await lockRows(tx, isThisOne))
}

export const lockVisit = async (tx: Context, actor: Actor, id: string): Promise<NamedVisit> =>
  asOf(await lockStoredVisit(tx, actor, id), tx.clock.now())

/** Before several visits are locked one by one, so that their tenants' locks are taken in order. */
export function lockPartiesTo(tx: Context, actor: Actor, ids: string[]): Promise<unknown> {
  const where = and(inArray(visits.id, ids), visibleTo(actor))
  return lockAccounts(
    tx,
    sql`array(select unnest(array[owner_id, tenant_id]) from visits where ${where})`
  )
}

export const lockOwner = (tx: Context, ownerId: string): Promise<unknown> =>
  lockAccounts(tx, sql`array[${ownerId}]`)

/** "Not found" when either account was deleted, or changed role, while the request waited. */
export async function lockForRequest(
  tx: Context,
  tenantId: string,
  propertyId: string
): Promise<void> {
  const [owner, visitor] = await lockAccounts(
    tx,
    sql`(select array[owner_id, ${tenantId}::uuid] from properties where id = ${propertyId})`
  )
  if (owner?.role !== 'owner' || visitor?.role !== 'tenant' || visitor.deletedAt) throw notFound()
}

/** Live, or still asking for a new time. */
const isUpcoming = (ctx: Context): SQL => gt(visits.listedUntil, ctx.clock.now())

export const upcomingOf = (tx: Context, tenantId: string): Promise<NamedVisit[]> =>
  readVisits(tx, and(eq(visits.tenantId, tenantId), isUpcoming(tx)))

/** No choice or offer is still ahead this long after a visit's own time, which bounds a scan. */
const isRecent = (ctx: Context): SQL => gt(visits.slotStart, after(ctx.clock.now(), -17 * DAY))

export const lockUpcoming = (tx: Context, among: SQL | undefined): Promise<NamedVisit[]> =>
  lockVisits(tx, and(among, isRecent(tx), isUpcoming(tx)))

/** An owner's waiting requests, and the visits on which a time that is still ahead was offered. */
export const lockRequestsAndOffers = (tx: Context, ownerId: string): Promise<NamedVisit[]> =>
  lockUpcoming(
    tx,
    sql`${visits.ownerId} = ${ownerId}
      and ${tx.clock.now()}::timestamptz < any(${visits.choices} || ${visits.otherTimes})`
  )

/** The requests, to these visits' owner or from their tenants, with a choice among these times. */
export const lockRequestsFor = (
  tx: Context,
  group: [VisitRow, ...VisitRow[]],
  times: Date[]
): Promise<NamedVisit[]> =>
  lockVisits(
    tx,
    and(
      sql`${visits.status} = 'pending'`,
      gt(visits.liveUntil, tx.clock.now()),
      or(
        eq(visits.ownerId, group[0].ownerId),
        and(inArray(visits.tenantId, map(group, 'tenantId')), isUpcoming(tx))
      ),
      arrayOverlaps(visits.choices, times),
      notInArray(visits.requestId, map(group, 'requestId'))
    )
  )
