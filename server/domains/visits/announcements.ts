import uniqBy from 'lodash/uniqBy'

import { socketEvents, type Change } from '@/contract/realtime'

import { announce, emitToRooms } from '../../announce'
import type { Context } from '../../context'
import type { VisitRow } from '../../db/schema/visits'
import { userRoom } from '../../gateways/realtime'
import { teamOf, type AtProperty } from './change-queries'

export const SLOTS_ROOM = 'slots:'

/** Refreshes every tenant's open slot picker at this owner's listings, and these people's. */
export function announceSlots(ctx: Context, ownerId: string, people: string[]): void {
  const change: Change = { topic: 'slots' }
  emitToRooms(ctx, [SLOTS_ROOM + ownerId, ...people.map(userRoom)], socketEvents.changed, change)
}

export async function announceSlotsAt(ctx: Context, at: AtProperty): Promise<void> {
  announceSlots(ctx, at.ownerId, await teamOf(ctx, at))
}

/** It names no visit, since one's change shows on others too, as a rival or as a successor. */
export async function announceVisits(
  ctx: Context,
  changed: (AtProperty & Partial<Pick<VisitRow, 'tenantId' | 'confirmedAt'>>)[]
): Promise<void> {
  const people = new Set(changed.map(({ tenantId }) => tenantId))
  for (const at of uniqBy(changed, 'propertyId')) {
    const { ownerId, propertyId } = at
    const team = await teamOf(ctx, at)
    for (const id of team) people.add(id)
    const holdsOrHeldTime = changed.some(
      (each) => each.propertyId === propertyId && each.confirmedAt
    )
    if (holdsOrHeldTime) announceSlots(ctx, ownerId, team)
  }
  announce(ctx, [...people], { topic: 'visit' })
}
