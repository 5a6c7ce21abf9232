import type { z } from 'zod'

import { id as recordId } from '@/contract/fields'
import type { getSharedListing, ListingLink } from '@/contract/sharing'

import { actorOf, isManagedBy, type Actor, type LinkAccess } from '../../actor'
import type { Context } from '../../context'
import { stranger } from '../auth'
import { endLinksMadeFor, findLink, linkOfToken, makeLink } from '../links'
import { lockListing, readProperty } from '../properties'
import { readSlotDays } from '../visits'

const TEAM = 'team'
const SIGN = 'sign'

export type Shared = z.output<typeof getSharedListing.response>

async function lockAsSharer(tx: Context, actor: Actor, id: string): Promise<{ isTeam: boolean }> {
  const { ownerId } = await lockListing(tx, id)
  return { isTeam: isManagedBy(actor, { ownerId, propertyId: id }) }
}

/** The team has one link between them, and anyone else their own, which only they can end. */
export async function shareListing(tx: Context, actor: Actor, id: string): Promise<ListingLink> {
  await readProperty(tx, actor, id)
  const { isTeam } = await lockAsSharer(tx, actor, id)
  const url = await makeLink(tx, 'listing', id, { madeFor: isTeam ? TEAM : actor.id })
  if (!isTeam) return { url }
  return { url, signUrl: await makeLink(tx, 'listing', id, { madeFor: SIGN }) }
}

/** One's own link can be ended while the listing is a draft, since it would open again later. */
export async function stopSharing(tx: Context, actor: Actor, id: string): Promise<void> {
  if (!(await findLink(tx, 'listing', id, actor.id))) await readProperty(tx, actor, id)
  const { isTeam } = await lockAsSharer(tx, actor, id)
  await endLinksMadeFor(tx, isTeam ? [actor.id, TEAM, SIGN] : [actor.id], id)
}

const holderOf = (ctx: Context, subjectId: string): Actor => ({
  ...actorOf(stranger(ctx.clock.now())),
  link: { kind: 'listing', subjectId, isReadOnly: true }
})

/** A draft's link opens again once it is listed. */
export async function refuseUnlisted(tx: Context, { kind, subjectId }: LinkAccess): Promise<void> {
  if (kind === 'listing') await readProperty(tx, holderOf(tx, subjectId), subjectId)
}

/** A listing's id stands for a link, since the address that a signed-in person copies has only that. */
export async function listingOfToken(ctx: Context, token: string): Promise<Omit<Shared, 'slots'>> {
  const id = recordId.safeParse(token).data
  const { subjectId, madeFor } = id
    ? { subjectId: id, madeFor: null }
    : await linkOfToken(ctx, 'listing', token)
  const listing = await readProperty(ctx, holderOf(ctx, subjectId), subjectId)
  return { listing, source: madeFor === SIGN ? 'sign' : 'link' }
}

export async function readSharedListing(ctx: Context, token: string): Promise<Shared> {
  const shared = await listingOfToken(ctx, token)
  const { id } = shared.listing
  const holder = holderOf(ctx, id)
  const slots = await readSlotDays(ctx, holder, id)
  const byVideo = slots.offersVideoCall && (await readSlotDays(ctx, holder, id, { isVideo: true }))
  return { ...shared, slots, videoDays: byVideo?.days }
}
