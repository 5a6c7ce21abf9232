import { eq } from 'drizzle-orm'
import type { z } from 'zod'

import { dayOf } from '@/contract/time'
import {
  collision,
  slotRule,
  withoutNotice,
  type AvailabilityChanges,
  type HostRules,
  type VisitSettings,
  type VisitSettingsChanges
} from '@/contract/visits'

import { announce } from '../../announce'
import { inTransaction, type Context } from '../../context'
import { builtOnce } from '../../db/database'
import { updateRow } from '../../db/rows'
import { users } from '../../db/schema/accounts'
import { properties } from '../../db/schema/properties'
import { ownerAvailability, visitSettings } from '../../db/schema/visits'
import { found } from '../../errors'
import { lockPeople } from '../people'
import { isOwnListing, lockOwn } from '../properties'
import { readAgenda } from './agenda-queries'
import { readRules } from './diary-queries'
import { tellVisitors } from './listing-changes'
import { announceSlots, instructionsChanged } from './notices'
import { settleRequests } from './settlement'

type Collision = z.output<typeof collision>

/** The confirmed visits that these rules would refuse if they were asked for now. */
async function collisionsWith(
  ctx: Context,
  ownerId: string,
  rules: HostRules
): Promise<Collision[]> {
  const { appointments } = await readAgenda(ctx, { id: ownerId, role: 'owner' })
  const now = ctx.clock.now()
  return appointments.flatMap((entry) => {
    const hostVisits = appointments.filter((other) => other !== entry)
    const listing = { ...entry, id: entry.propertyId }
    const rule = slotRule(withoutNotice({ now, listing, rules, hostVisits, tenantVisits: [] }))
    const obstacle = rule.obstacleTo(entry.start)
    const cause = collision.shape.cause.options.find((option) => option === obstacle)
    return cause ? { ...entry, cause } : []
  })
}

async function collisionsAt(
  ctx: Context,
  { id, ownerId }: { id: string; ownerId: string }
): Promise<Collision[]> {
  const all = await collisionsWith(ctx, ownerId, await readRules(ctx, ownerId))
  return all.filter(({ propertyId }) => propertyId === id)
}

type Availability = HostRules & { collisions: Collision[] }

function withoutPastBlocks(ctx: Context, rules: HostRules): HostRules {
  const today = dayOf(ctx.clock.now())
  const blocks = rules.blocks
    .filter(({ lastDate }) => lastDate >= today)
    .sort((a, b) => (a.date + a.from).localeCompare(b.date + b.from))
  return { ...rules, blocks }
}

export async function readAvailability(ctx: Context, ownerId: string): Promise<Availability> {
  const rules = withoutPastBlocks(ctx, await readRules(ctx, ownerId))
  return { ...rules, collisions: await collisionsWith(ctx, ownerId, rules) }
}

export const saveAvailability = (
  ctx: Context,
  ownerId: string,
  changes: AvailabilityChanges
): Promise<Availability> =>
  inTransaction(ctx, async (tx) => {
    await lockPeople(tx, ownerId)
    const rules = withoutPastBlocks(tx, { ...(await readRules(tx, ownerId)), ...changes })
    await tx.db
      .insert(ownerAvailability)
      .values({ ownerId, rules })
      .onConflictDoUpdate({ target: ownerAvailability.ownerId, set: { rules } })
    await settleRequests(tx, ownerId)
    announceSlots(tx, ownerId)
    return { ...rules, collisions: await collisionsWith(tx, ownerId, rules) }
  })

type Settings = Omit<VisitSettings, 'collisions'> & { collisions: Collision[] }

const settingsOfListing = builtOnce((db) =>
  db
    .select({
      title: properties.title,
      hours: { from: properties.slotStart, to: properties.slotEnd },
      autoConfirm: visitSettings.autoConfirm,
      meetingInstructions: visitSettings.meetingInstructions
    })
    .from(properties)
    .leftJoin(visitSettings, eq(visitSettings.propertyId, properties.id))
    .where(isOwnListing)
    .prepare('visit_settings')
)

export async function readSettings(ctx: Context, ownerId: string, id: string): Promise<Settings> {
  const { autoConfirm, ...settings } = found(
    await settingsOfListing(ctx.db).execute({ id, ownerId })
  )
  const collisions = await collisionsAt(ctx, { id, ownerId })
  const hosts = await ctx.db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(eq(users.id, ownerId))
  return { ...settings, hostId: ownerId, hosts, autoConfirm: autoConfirm ?? false, collisions }
}

export const saveSettings = (
  ctx: Context,
  ownerId: string,
  id: string,
  { hours, hostId: _, ...changes }: VisitSettingsChanges
): Promise<Settings> =>
  inTransaction(ctx, async (tx) => {
    await lockOwn(tx, ownerId, id)
    await lockPeople(tx, ownerId)
    const was = found(await settingsOfListing(tx.db).execute({ id, ownerId }))
    if (hours) {
      const values = { slotStart: hours.from, slotEnd: hours.to }
      await updateRow(tx.db, properties, id, values)
      await settleRequests(tx, ownerId)
      announce(tx, [ownerId], { topic: 'property', id })
    }
    const values = { propertyId: id, ...changes }
    await tx.db
      .insert(visitSettings)
      .values(values)
      .onConflictDoUpdate({ target: visitSettings.propertyId, set: values })
    const { meetingInstructions = was.meetingInstructions } = changes
    if (meetingInstructions !== was.meetingInstructions) {
      await tellVisitors(tx, { id, ownerId }, (visit) =>
        instructionsChanged(visit, !meetingInstructions)
      )
    }
    announceSlots(tx, ownerId)
    return readSettings(tx, ownerId, id)
  })
