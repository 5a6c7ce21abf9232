import { and, eq, isNull, or, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { property } from '@/contract/properties'
import { managesProperty } from '@/contract/rights'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { hasBookingBy, momentAt } from '../../db/conditions/bookings'
import { users } from '../../db/schema/accounts'
import { photos } from '../../db/schema/media'
import { properties } from '../../db/schema/properties'
import { jsonListOf, jsonOf, prepared, type Placeholders } from '../../db/tuned'
import { found } from '../../errors'
import { presentPhoto } from '../media'
import { forStrangers, withoutContacts } from './strangers'
import { presentSummary, summaryFields, type Reader } from './summaries'

export type Detail = z.output<typeof property>

const { id, parentType, width, height, order } = photos
const gallery = jsonListOf(
  { id, parentType, width, height, order },
  sql`from ${photos} where ${photos.parentId} = ${properties.id} order by ${order}`
)

interface Values extends Reader {
  id: string
  /** The owner for whom the reader looks after this property, if any. */
  teamOwnerId: string | null
}

const readDetail = prepared((db, values: Placeholders<Values>) =>
  db
    .select({
      row: jsonOf({
        ...summaryFields(values),
        gallery,
        description: properties.description,
        slotStart: properties.slotStart,
        slotEnd: properties.slotEnd,
        ownerName: users.name
      })
    })
    .from(properties)
    .innerJoin(users, eq(users.id, properties.ownerId))
    .where(
      and(
        eq(properties.id, values.id),
        isNull(properties.archivedAt),
        or(
          properties.listed,
          eq(properties.ownerId, values.teamOwnerId),
          hasBookingBy(values.readerId)
        )
      )
    )
)

const seenByLink = (listing: Detail): Detail => ({
  ...forStrangers(listing),
  description: withoutContacts(listing.description, listing),
  amenities: listing.amenities.map((amenity) => withoutContacts(amenity, listing)),
  ownerName: ''
})

/** A draft opens for its owner, its managers, and those who have a booking there. */
export async function readProperty(ctx: Context, actor: Actor, id: string): Promise<Detail> {
  const moment = momentAt(ctx.clock.now())
  const teamOwnerId = managesProperty(actor, id) ? actor.ownerId : null
  const { row } = found(await readDetail(ctx, { id, readerId: actor.id, teamOwnerId, ...moment }))
  const listing = Object.assign(presentSummary(ctx, row, moment.today), {
    photos: row.gallery.map((photo) => presentPhoto(ctx, photo))
  })
  return actor.link ? seenByLink(listing) : listing
}
