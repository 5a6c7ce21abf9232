import { and, eq, getTableColumns, ne, or, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import { after } from '@/contract/time'
import { SLOT_LENGTH, SLOT_MINUTES, type HostSchedule } from '@/contract/visits'

import { announce } from '../../announce'
import { beforeCommit, type Context } from '../../context'
import { builtForShape, builtOnce, keyIsAmong, type Db } from '../../db/database'
import { insertRow } from '../../db/rows'
import { users } from '../../db/schema/accounts'
import { properties } from '../../db/schema/properties'
import { visits, type VisitRow } from '../../db/schema/visits'
import { found, notFound } from '../../errors'
import { isPaused } from './diary-queries'
import { asOf } from './states'

// A visit changes only under its owner's lock or its tenant's, the owner's being taken first. With
// both held, the row is safe. With one, lock all the rows to be changed in one statement, by id.

const { placeholder } = sql
const tenant = alias(users, 'tenant')
const owner = alias(users, 'owner')

const { sequence: _, ...columns } = getTableColumns(visits)
export const visitColumns = columns

/** A visit with what its notifications say of it. */
export interface NamedVisit extends VisitRow {
  listing: HostSchedule['listing'] & { title: string; isPaused?: boolean }
  tenantName: string
  ownerName: string
  /** The confirmed time that this request would move. */
  standsAt?: Date | null
}

export const namedVisits = (db: Db, where: SQL | undefined) =>
  db
    .select({
      ...columns,
      listing: {
        id: properties.id,
        title: properties.title,
        slotStart: properties.slotStart,
        slotEnd: properties.slotEnd,
        isPaused
      },
      tenantName: tenant.name,
      ownerName: owner.name,
      standsAt: sql`(
        select slot_start from visits standing
        where standing.id = ${visits.replacesId} and standing.status = 'confirmed')`.mapWith(
        visits.slotStart
      )
    })
    .from(visits)
    .innerJoin(properties, eq(properties.id, visits.propertyId))
    .innerJoin(tenant, eq(tenant.id, visits.tenantId))
    .innerJoin(owner, eq(owner.id, visits.ownerId))
    .where(where)

const lockedVisits = (db: Db, where: SQL | undefined) =>
  namedVisits(db, where).orderBy(visits.id).for('no key update', { of: visits })

const lockedPeople = (db: Db, ids: SQL) =>
  db
    .select({ id: users.id, name: users.name, role: users.role, deletedAt: users.deletedAt })
    .from(users)
    .where(sql`${users.id} = any(${ids}::uuid[])`)
    .orderBy(sql`${users.role} is distinct from 'owner'`)
    .for('no key update')

const peopleOfVisit = builtOnce((db) =>
  lockedPeople(
    db,
    sql`(
      select array[owner_id, tenant_id] from visits
      where id = ${placeholder('id')}
        and coalesce(${placeholder('userId')}::uuid, owner_id) in (owner_id, tenant_id))`
  ).prepare('lock_people_of_visit')
)

const visitById = builtOnce((db) =>
  namedVisits(db, eq(visits.id, placeholder('id'))).prepare('visit_to_change')
)

/** Locks both people and reads the visit as it is stored. A null `userId` is the clock. */
export async function lockStoredVisit(
  tx: Context,
  userId: string | null,
  id: string
): Promise<NamedVisit> {
  const [people, visit] = await Promise.all([
    peopleOfVisit(tx.db).execute({ id, userId }),
    visitById(tx.db).execute({ id })
  ])
  found(people)
  return found(visit)
}

export const lockVisit = async (tx: Context, userId: string, id: string): Promise<NamedVisit> =>
  asOf(await lockStoredVisit(tx, userId, id), tx.clock.now())

/** For a job, to which an account that has since been deleted is no failure. */
export const lockOwner = (tx: Context, ownerId: string): Promise<unknown> =>
  lockedPeople(tx.db, sql`array[${ownerId}]`)

const peopleOfRequest = builtOnce((db) =>
  lockedPeople(
    db,
    sql`(
      select array[owner_id, ${placeholder('tenantId')}::uuid] from properties
      where id = ${placeholder('propertyId')})`
  ).prepare('lock_people_of_request')
)

/** "Not found" when either account was deleted, or changed role, while the request waited. */
export async function lockForRequest(
  tx: Context,
  tenantId: string,
  propertyId: string
): Promise<Pick<NamedVisit, 'ownerName' | 'tenantName'>> {
  const [host, guest] = await peopleOfRequest(tx.db).execute({ tenantId, propertyId })
  if (host?.role !== 'owner' || guest?.role !== 'tenant' || guest.deletedAt) throw notFound()
  return { ownerName: host.name, tenantName: guest.name }
}

const isListedForTenant = sql`${visits.tenantId} = ${placeholder('tenantId')}
  and ${visits.listedUntil} > ${placeholder('now')}`

const listedVisits = builtOnce((db) => namedVisits(db, isListedForTenant).prepare('listed_visits'))

/** A tenant's live visits, and those that still ask for a new time. */
export async function upcomingOf(tx: Context, tenantId: string): Promise<NamedVisit[]> {
  const now = tx.clock.now()
  const rows = await listedVisits(tx.db).execute({ tenantId, now: now.toISOString() })
  return rows.map((row) => asOf(row, now))
}

// No choice or offer is still ahead 15 days after a visit's own time, which bounds the scan.
const proposalsOfOwner = builtOnce((db) =>
  lockedVisits(
    db,
    sql`${visits.ownerId} = ${placeholder('ownerId')}
      and ${visits.slotStart} > ${placeholder('now')}::timestamptz - interval '15 days'
      and ${placeholder('now')}::timestamptz < any(${visits.choices} || ${visits.otherTimes})`
  ).prepare('lock_requests_and_offers')
)

/** An owner's waiting requests, and the visits on which they have offered a time still ahead. */
export async function lockRequestsAndOffers(tx: Context, ownerId: string): Promise<NamedVisit[]> {
  const now = tx.clock.now()
  const rows = await proposalsOfOwner(tx.db).execute({ ownerId, now: now.toISOString() })
  return rows.map((row) => asOf(row, now))
}

const wantsTheTime = sql`${placeholder('start')} = any(${visits.choices})`

const rivalsOf = builtOnce((db) =>
  lockedVisits(
    db,
    and(
      sql`${visits.status} = 'pending' and ${visits.liveUntil} > ${placeholder('now')}`,
      ne(visits.id, placeholder('id')),
      or(
        sql`(${isListedForTenant} and ${wantsTheTime})`,
        sql`(${visits.ownerId} = ${placeholder('ownerId')} and (${wantsTheTime} or (
          ${visits.propertyId} <> ${placeholder('propertyId')}
          and ${visits.choices} && ${placeholder('tooClose')}::timestamptz[])))`
      )
    )
  ).prepare('lock_rival_requests')
)

/** The requests, of either person, with a choice that this confirmed visit rules out. */
export async function lockRivals(
  tx: Context,
  { id, ownerId, tenantId, propertyId, slotStart }: VisitRow,
  { now, rules }: HostSchedule & { now: Date }
): Promise<NamedVisit[]> {
  const reach = Math.ceil(rules.travelMinutes / SLOT_MINUTES)
  const tooClose = Array.from({ length: 2 * reach + 1 }, (_, index) =>
    after(slotStart, (index - reach) * SLOT_LENGTH).toISOString()
  )
  const times = { now: now.toISOString(), start: slotStart.toISOString(), tooClose }
  const rows = await rivalsOf(tx.db).execute({ id, ownerId, tenantId, propertyId, ...times })
  return rows.map((row) => asOf(row, now))
}

/** The visits of one person or listing. */
export type Among = ['tenantId' | 'ownerId' | 'propertyId', id: string]

/** The visits among these that have not ended, or that still ask for a new time. */
export async function lockUpcoming(tx: Context, [column, id]: Among): Promise<NamedVisit[]> {
  const now = tx.clock.now()
  const rows = await builtForShape(tx.db, `upcoming visits by ${column}`, (name) =>
    lockedVisits(
      tx.db,
      sql`${visits[column]} = ${placeholder('id')} and ${visits.listedUntil} > ${placeholder('now')}`
    ).prepare(name)
  ).execute({ id, now })
  return rows.map((row) => asOf(row, now))
}

const NAMES = Object.keys(columns) as (keyof VisitRow)[]
const FIXED: string[] = [
  'id',
  'propertyId',
  'ownerId',
  'tenantId',
  'calendarUid',
  'requestId',
  'createdAt'
]

const given = (name: keyof VisitRow): SQL => sql`given.${sql.identifier(name)}`
const givenRows = sql`json_to_recordset(${placeholder('rows')}::text::json) as given(${sql.join(
  NAMES.map((name) => sql`${sql.identifier(name)} ${sql.raw(columns[name].getSQLType())}`),
  sql`, `
)})`
const asRows = (list: VisitRow[]): { rows: string } => ({ rows: JSON.stringify(list) })

const updateVisits = builtOnce((db) =>
  db
    .update(visits)
    .set(
      Object.fromEntries(
        NAMES.filter((name) => !FIXED.includes(name)).map((name) => [name, given(name)])
      )
    )
    .from(givenRows)
    .where(sql`${keyIsAmong(visits.id, 'ids')} and ${visits.id} = given.id`)
    .prepare('save_visits')
)

/** It names no visit, since one's change shows on others too, as a rival or as a successor. */
function announceVisits(tx: Context, changed: VisitRow[]): void {
  const people = new Set(changed.flatMap(({ ownerId, tenantId }) => [ownerId, tenantId]))
  announce(tx, [...people], { topic: 'visit' })
}

export async function saveVisits(tx: Context, ...changed: VisitRow[]): Promise<void> {
  if (!changed.length) return
  const values = { ...asRows(changed), ids: changed.map(({ id }) => id) }
  await beforeCommit(tx, updateVisits(tx.db).execute(values))
  announceVisits(tx, changed)
}

export async function addVisit(tx: Context, visit: VisitRow): Promise<void> {
  await beforeCommit(tx, insertRow(tx.db, visits, visit))
  announceVisits(tx, [visit])
}
