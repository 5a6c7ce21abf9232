import { randomUUID } from 'node:crypto'

import { and, eq, inArray, isNull } from 'drizzle-orm'
import chunk from 'lodash/chunk'

import { bedsOf, freeBed, lastDayOf, OPEN_END, type BedStay } from '@/contract/bookings/stays'
import { MAX_WAITING_RESIDENTS, stayProblem } from '@/contract/residents'
import { DAY, dayOf } from '@/contract/time'

import { managedBy, type Actor } from '../../actor'
import { inTransaction, type Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { residents } from '../../db/schema/residents'
import { conflict, invalid, notFound, type ApiError } from '../../errors'
import { countUses, rateLimitError, type RateLimit } from '../../rate-limits'
import { bookResidents, isLiveBooking, liveStays, noBedLeft, type ResidentStay } from '../bookings'
import { inviteToStays } from '../invitations'
import { lockPeople } from '../people'
import { announceResidents } from './announcements'
import { knownByPhone, repeatInSheet } from './repeats'

export interface ResidentEntry {
  propertyId: string
  name: string
  /** As E.164. */
  phone: string
  room?: string | null
  startDate?: string | null
  endDate?: string | null
}

export interface EntryOutcome {
  /** Null when it has a problem, and in a dry run. */
  id: string | null
  startDate: string
  endDate: string | null
  problem: { code: string; field: string | null; message: string } | null
}

type Newcomer = Omit<ResidentStay, 'bed'> & Pick<ResidentEntry, 'propertyId' | 'name' | 'phone'>
type Placed = Newcomer & BedStay

/** The locked owner and listings that people are being entered at. */
export interface Premises {
  owner: UserRow
  listings: Map<string, PropertyRow>
}

const ROWS_A_STATEMENT = 1000

const dailyLimit: RateLimit = {
  name: 'residents-entered',
  max: MAX_WAITING_RESIDENTS,
  window: DAY,
  message: 'You have entered as many residents as one day allows'
}

/** The listings in id order and then the owner, whose lock keeps each number to one resident. */
export async function lockPremises(tx: Context, actor: Actor, ids: string[]): Promise<Premises> {
  const wanted = [...new Set(ids)]
  const rows = await tx.db
    .select()
    .from(properties)
    .where(
      and(
        inArray(properties.id, wanted),
        managedBy(actor, properties.ownerId, properties.id),
        isNull(properties.archivedAt)
      )
    )
    .orderBy(properties.id)
    .for('no key update')
  if (!actor.ownerId || rows.length < wanted.length) throw notFound()
  const [owner] = await lockPeople(tx, actor.ownerId)
  if (!owner.phone) throw conflict('phone_unproven', 'Confirm your own phone number first')
  return { owner, listings: new Map(rows.map((row) => [row.id, row])) }
}

export const newcomerOf = (tx: Context, entry: ResidentEntry): Newcomer => ({
  id: randomUUID(),
  propertyId: entry.propertyId,
  name: entry.name,
  phone: entry.phone,
  room: entry.room ?? null,
  startDate: entry.startDate ?? dayOf(tx.clock.now()),
  endDate: entry.endDate ?? OPEN_END
})

export function ownNumber(actor: Actor, owner: UserRow, phone: string): ApiError | null {
  if (phone === actor.phone) return invalid('phone', 'That is your own number')
  return phone === owner.phone ? invalid('phone', 'That is the owner’s number') : null
}

/** What is wrong with an entry in itself, whoever else lives there. */
export function faultOf(
  tx: Context,
  actor: Actor,
  { owner, listings }: Premises,
  { propertyId, phone, startDate, endDate }: Newcomer
): ApiError | null {
  const dates = stayProblem({ startDate, endDate: lastDayOf(endDate) }, dayOf(tx.clock.now()))
  if (dates) return invalid(dates.field, dates.message)
  if (listings.get(propertyId)?.status !== 'draft') return ownNumber(actor, owner, phone)
  return conflict(
    'listing_draft',
    'Residents cannot see a draft. Make the listing available or unavailable first.'
  )
}

/** Hands out the free beds one at a time, in memory. It gives the reason when there is none. */
export async function bedFinder(
  tx: Context,
  { owner, listings }: Premises
): Promise<(newcomer: Newcomer) => Placed | ApiError> {
  const taken = new Map<string, BedStay[]>()
  for (const id of listings.keys()) taken.set(id, await liveStays(tx, id))
  let waiting = await tx.db.$count(
    bookings,
    and(eq(bookings.ownerId, owner.id), isNull(bookings.tenantId), isLiveBooking(tx.clock.now()))
  )

  return (newcomer) => {
    const [listing, stays] = [listings.get(newcomer.propertyId), taken.get(newcomer.propertyId)]
    if (!listing || !stays) throw notFound()
    const bed = freeBed(stays, bedsOf(listing), newcomer)
    if (!bed) return noBedLeft(listing)
    if (waiting >= MAX_WAITING_RESIDENTS) {
      return conflict('too_many_invitations', 'Too many of your residents have yet to join')
    }
    waiting++
    stays.push({ ...newcomer, bed })
    return { ...newcomer, bed }
  }
}

export async function storeResidents(
  tx: Context,
  { owner, listings }: Premises,
  placed: Placed[]
): Promise<void> {
  const [use] = await countUses(tx, [
    { limit: dailyLimit, subject: owner.id, count: placed.length }
  ])
  if (use && use.count > dailyLimit.max) throw rateLimitError(tx, dailyLimit, use.resetsAt)

  for (const listing of listings.values()) {
    const here = placed.filter(({ propertyId }) => propertyId === listing.id)
    for (const batch of chunk(here, ROWS_A_STATEMENT)) {
      await bookResidents(tx, listing, batch)
      await tx.db
        .insert(residents)
        .values(batch.map(({ id, name, phone }) => ({ id, name, phone, firstPhone: phone })))
    }
    if (here.length) await announceResidents(tx, { ownerId: owner.id, propertyId: listing.id })
  }
}

const problemOf = ({ code, message, details }: ApiError): EntryOutcome['problem'] => ({
  code,
  field: Object.keys(details.fields ?? {})[0] ?? null,
  message
})

/** Enters together all who can go in, in the order given, and says why each of the rest cannot. */
export function enterResidents(
  ctx: Context,
  actor: Actor,
  entries: ResidentEntry[],
  { dryRun = false } = {}
): Promise<EntryOutcome[]> {
  return inTransaction(ctx, async (tx) => {
    const premises = await lockPremises(
      tx,
      actor,
      entries.map(({ propertyId }) => propertyId)
    )
    const known = await knownByPhone(
      tx,
      premises.owner.id,
      entries.map(({ phone }) => phone)
    )
    const findBed = await bedFinder(tx, premises)
    const placed = new Map<string, Placed>()

    const outcomes = entries.map((entry): EntryOutcome => {
      const newcomer = newcomerOf(tx, entry)
      const earlier = placed.get(entry.phone)
      const result =
        faultOf(tx, actor, premises, newcomer) ??
        (earlier && conflict('repeated', `This number is already given for ${earlier.name}.`)) ??
        repeatInSheet(tx, actor, known(entry.phone), newcomer, !!entry.startDate) ??
        findBed(newcomer)
      const dates = { startDate: newcomer.startDate, endDate: lastDayOf(newcomer.endDate) }
      if (result instanceof Error) return { ...dates, id: null, problem: problemOf(result) }
      placed.set(entry.phone, result)
      return { ...dates, id: dryRun ? null : result.id, problem: null }
    })

    if (!dryRun) {
      await storeResidents(tx, premises, [...placed.values()])
      await inviteToStays(tx, premises.owner, [...placed.values()])
    }
    return outcomes
  })
}
