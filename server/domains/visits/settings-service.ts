import { eq } from 'drizzle-orm'

import type { VisitSettings, VisitSettingsChanges } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { properties } from '../../db/schema/properties'
import { visitSettings } from '../../db/schema/visits'
import { found } from '../../errors'
import { lockPeople } from '../people'
import { lockOwnListing, saveVisitHours } from '../properties'
import { isManagedListing } from './access'
import { announceSlotsAt } from './announcements'
import { collisionsAt, type Collision } from './collisions'
import { passRequests, requireHost } from './host-service'
import { tellVisitors } from './listing-changes'
import { possibleHosts } from './lookup-queries'
import { instructionsChanged } from './notices'
import { listingHostId } from './schedule-queries'
import { settleRequests } from './settlement'

type Settings = Omit<VisitSettings, 'collisions'> & { collisions: Collision[] }
type Stored = Omit<Settings, 'collisions' | 'hosts'>

async function readStored(ctx: Context, owner: Actor, id: string): Promise<Stored> {
  const { autoConfirm, visitorsPerSlot, offersVideoCall, ...settings } = found(
    await ctx.db
      .select({
        title: properties.title,
        hours: { from: properties.slotStart, to: properties.slotEnd },
        hostId: listingHostId,
        autoConfirm: visitSettings.autoConfirm,
        visitorsPerSlot: visitSettings.visitorsPerSlot,
        offersVideoCall: visitSettings.offersVideoCall,
        meetingInstructions: visitSettings.meetingInstructions
      })
      .from(properties)
      .leftJoin(visitSettings, eq(visitSettings.propertyId, properties.id))
      .where(isManagedListing(owner, id))
  )
  return {
    ...settings,
    autoConfirm: autoConfirm ?? false,
    visitorsPerSlot: visitorsPerSlot ?? 1,
    offersVideoCall: offersVideoCall ?? false
  }
}

export const readSettings = async (
  ctx: Context,
  owner: Actor<'owner'>,
  id: string
): Promise<Settings> => ({
  ...(await readStored(ctx, owner, id)),
  hosts: await possibleHosts(ctx, { id, ownerId: owner.id }),
  collisions: await collisionsAt(ctx, owner, id)
})

export async function saveSettings(
  tx: Context,
  owner: Actor<'owner'>,
  id: string,
  { hours, hostId: named, ...changes }: VisitSettingsChanges
): Promise<Settings> {
  const { ownerId } = owner
  const listing = await lockOwnListing(tx, ownerId, id)
  await lockPeople(tx, ownerId)
  const was = await readStored(tx, owner, id)
  const hostId = named === undefined ? was.hostId : (named ?? ownerId)
  const hasNewHost = hostId !== was.hostId
  if (hasNewHost) await requireHost(tx, listing, hostId)

  const values = { propertyId: id, hostId: hostId === ownerId ? null : hostId, ...changes }
  await tx.db
    .insert(visitSettings)
    .values(values)
    .onConflictDoUpdate({ target: visitSettings.propertyId, set: values })
  if (hours) await saveVisitHours(tx, listing, hours)
  if (hasNewHost) await passRequests(tx, id, was.hostId, hostId)
  const hasFewerPlaces = (changes.visitorsPerSlot ?? Infinity) < was.visitorsPerSlot
  if (hours || hasNewHost || hasFewerPlaces) await settleRequests(tx, ownerId)

  const { meetingInstructions = was.meetingInstructions } = changes
  if (meetingInstructions !== was.meetingInstructions) {
    await tellVisitors(tx, listing, (visit) => instructionsChanged(visit, !meetingInstructions))
  }
  await announceSlotsAt(tx, { ownerId, propertyId: id })
  return readSettings(tx, owner, id)
}
