import type { z } from 'zod'

import { slotRule, withoutNotice, type collision, type ClosedReason } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { isHostedBy, readAppointments, type AgendaEntry } from './agenda-queries'
import { isComing } from './lookup-queries'
import { readRules } from './schedule-queries'

export type Collision = z.output<typeof collision>

const CAUSES: Partial<Record<ClosedReason, Collision['cause']>> = {
  outside_hours: 'outside_hours',
  blocked: 'blocked',
  travel: 'travel',
  taken: 'overlap'
}

/** Those of one host's confirmed visits that their rules would refuse if asked for now. A full slot is no cause. */
async function collisionsAmong(
  ctx: Context,
  hostId: string,
  all: AgendaEntry[]
): Promise<Collision[]> {
  const hosted = all.filter((entry) => entry.hostId === hostId)
  if (!hosted.length) return []
  const rules = await readRules(ctx, hostId)
  const now = ctx.clock.now()
  return hosted.flatMap((entry) => {
    const hostVisits = hosted.filter(({ propertyId }) => propertyId !== entry.propertyId)
    const listing = { ...entry, id: entry.propertyId }
    const rule = slotRule(
      withoutNotice({ now, listing, rules, hostVisits, tenantVisits: [], isVideo: entry.isVideo })
    )
    const overlaps = hostVisits.some(({ start }) => +start === +entry.start)
    const closedReason = overlaps ? 'taken' : rule.whyNot(entry.start)
    const cause = closedReason && CAUSES[closedReason]
    return cause ? { ...entry, cause } : []
  })
}

/** Among the visits that the actor shows. */
export const collisionsOf = async (ctx: Context, actor: Actor): Promise<Collision[]> =>
  collisionsAmong(ctx, actor.id, await readAppointments(ctx, actor, isHostedBy(ctx, actor.id)))

/** Among one listing's visits, each judged by its own host's rules. */
export async function collisionsAt(
  ctx: Context,
  owner: Actor,
  propertyId: string
): Promise<Collision[]> {
  const all = await readAppointments(ctx, owner, isComing(ctx))
  const isHere = (entry: { propertyId: string }): boolean => entry.propertyId === propertyId
  const collisions: Collision[] = []
  for (const hostId of new Set(all.filter(isHere).map((entry) => entry.hostId))) {
    collisions.push(...(await collisionsAmong(ctx, hostId, all)).filter(isHere))
  }
  return collisions.sort((a, b) => +a.start - +b.start)
}
