import { eq } from 'drizzle-orm'

import { dayOf } from '@/contract/time'
import type { AvailabilityChanges, HostRules } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { hostAvailability } from '../../db/schema/visits'
import { lockPeople } from '../people'
import { announceSlots } from './announcements'
import { collisionsOf, type Collision } from './collisions'
import { readRules } from './schedule-queries'
import { settleRequests } from './settlement'

type Availability = HostRules & { collisions: Collision[] }

function withoutPastBlocks(ctx: Context, rules: HostRules): HostRules {
  const today = dayOf(ctx.clock.now())
  const blocks = rules.blocks
    .filter(({ lastDate }) => lastDate >= today)
    .sort((a, b) => (a.date + a.from).localeCompare(b.date + b.from))
  return { ...rules, blocks }
}

export async function readAvailability(ctx: Context, actor: Actor): Promise<Availability> {
  const rules = withoutPastBlocks(ctx, await readRules(ctx, actor.id))
  return { ...rules, collisions: await collisionsOf(ctx, actor) }
}

export async function saveAvailability(
  tx: Context,
  actor: Actor<'owner' | 'staff'>,
  changes: AvailabilityChanges
): Promise<Availability> {
  const { id: hostId, ownerId } = actor
  await lockPeople(tx, ownerId, hostId)
  const rules = withoutPastBlocks(tx, { ...(await readRules(tx, hostId)), ...changes })
  await tx.db
    .insert(hostAvailability)
    .values({ hostId, rules })
    .onConflictDoUpdate({ target: hostAvailability.hostId, set: { rules } })
  await settleRequests(tx, ownerId, hostId)
  announceSlots(tx, ownerId, [ownerId, hostId])
  return { ...rules, collisions: await collisionsOf(tx, actor) }
}

export async function dropRules(tx: Context, hostId: string): Promise<void> {
  await tx.db.delete(hostAvailability).where(eq(hostAvailability.hostId, hostId))
}
