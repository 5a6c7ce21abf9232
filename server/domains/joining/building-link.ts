import { and, eq, isNull, type SQL } from 'drizzle-orm'

import { managedBy, type Actor } from '../../actor'
import { announce } from '../../announce'
import type { Context } from '../../context'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { conflict, found } from '../../errors'
import { endLinks, findLink, makeLink, subjectOfToken } from '../links'
import { lockListing } from '../properties'
import { teamAt } from '../staff'

const runBy = (actor: Actor): SQL | undefined =>
  and(managedBy(actor, properties.ownerId, properties.id), isNull(properties.archivedAt))

const readListing = async (ctx: Context, id: string, access?: SQL): Promise<PropertyRow> =>
  found(
    await ctx.db
      .select()
      .from(properties)
      .where(and(eq(properties.id, id), access))
  )

const isListed = eq(properties.listed, true)

/** The building that a token opens. A draft is its team's secret, so its link waits until it is listed. */
export const buildingOf = async (ctx: Context, token: string): Promise<PropertyRow> =>
  readListing(ctx, await subjectOfToken(ctx, 'building', token), isListed)

export const lockBuildingOf = async (tx: Context, token: string): Promise<PropertyRow> =>
  lockListing(tx, await subjectOfToken(tx, 'building', token), isListed)

function assertNotDraft({ status }: PropertyRow): void {
  if (status !== 'draft') return
  throw conflict(
    'listing_draft',
    'A draft’s link does not open. Make the listing available or unavailable first.'
  )
}

async function announceLink(tx: Context, { id, ownerId }: PropertyRow): Promise<void> {
  announce(tx, await teamAt(tx, ownerId, id), { topic: 'invitation' })
}

export async function readJoinLink(
  ctx: Context,
  actor: Actor,
  id: string
): Promise<{ propertyTitle: string; url: string | null; isDraft: boolean }> {
  const { title, status } = await readListing(ctx, id, runBy(actor))
  const url = await findLink(ctx, 'building', id)
  return { propertyTitle: title, url, isDraft: status === 'draft' }
}

export async function makeBuildingLink(tx: Context, actor: Actor, id: string): Promise<string> {
  const property = await lockListing(tx, id, runBy(actor))
  assertNotDraft(property)
  await announceLink(tx, property)
  return makeLink(tx, 'building', id)
}

export async function endBuildingLink(tx: Context, actor: Actor, id: string): Promise<void> {
  await announceLink(tx, await lockListing(tx, id, runBy(actor)))
  await endLinks(tx, 'building', id)
}
