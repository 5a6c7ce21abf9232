import type { z } from 'zod'

import { id as recordId } from '@/contract/fields'
import type { getSharedListing, ListingLink } from '@/contract/sharing'

import { actorOf, isManagedBy, type Actor, type LinkAccess } from '../../actor'
import type { Context } from '../../context'
import { stranger } from '../auth'
import { endLinksMadeFor, linkOfToken, makeLink } from '../links'
import { lockListing, readProperty } from '../properties'
import { readSlotDays } from '../visits'

const TEAM = 'team'
const SIGN = 'sign'

export type Shared = z.output<typeof getSharedListing.response>

/** The team has one link between them, and anyone else their own, which only they can end. */
async function lockAsSharer(tx: Context, actor: Actor, id: string): Promise<string> {
  const { ownerId } = await readProperty(tx, actor, id)
  await lockListing(tx, id)
  return isManagedBy(actor, { ownerId, propertyId: id }) ? TEAM : actor.id
}

export async function shareListing(tx: Context, actor: Actor, id: string): Promise<ListingLink> {
  const madeFor = await lockAsSharer(tx, actor, id)
  const url = await makeLink(tx, 'listing', id, { madeFor })
  if (madeFor !== TEAM) return { url }
  return { url, signUrl: await makeLink(tx, 'listing', id, { madeFor: SIGN }) }
}

export async function stopSharing(tx: Context, actor: Actor, id: string): Promise<void> {
  const madeFor = await lockAsSharer(tx, actor, id)
  await endLinksMadeFor(tx, madeFor === TEAM ? [TEAM, SIGN] : [madeFor], id)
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
