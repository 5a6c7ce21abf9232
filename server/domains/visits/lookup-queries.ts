import { and, desc, eq, ne, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { visits, type VisitRow } from '../../db/schema/visits'
import { namedVisits, visitColumns, type NamedVisit } from './change-queries'
import { asOf } from './states'

const { placeholder } = sql

const visitsOfRequest = builtOnce((db) =>
  namedVisits(
    db,
    and(
      eq(visits.tenantId, placeholder('tenantId')),
      eq(visits.requestId, placeholder('requestId')),
      ne(visits.id, placeholder('id'))
    )
  ).prepare('visits_of_request')
)

/** The other visits of the same request: its moves, and all that came before it. */
export async function relativesOf(
  tx: Context,
  { id, tenantId, requestId }: VisitRow
): Promise<NamedVisit[]> {
  const rows = await visitsOfRequest(tx.db).execute({ id, tenantId, requestId })
  return rows.map((row) => asOf(row, tx.clock.now()))
}

const lastVisit = builtOnce((db) =>
  db
    .select(visitColumns)
    .from(visits)
    .where(
      sql`${visits.tenantId} = ${placeholder('tenantId')}
        and ${visits.propertyId} = ${placeholder('propertyId')}
        and ${visits.listedUntil} > ${placeholder('since')}
        and ${visits.liveUntil} > ${placeholder('since')}`
    )
    .orderBy(desc(visits.liveUntil), desc(visits.sequence))
    .limit(1)
    .prepare('last_visit_at_listing')
)

/** The tenant's visit to this listing that ended last, if that was after `since`. */
export async function lastVisitAt(
  tx: Context,
  between: Pick<VisitRow, 'tenantId' | 'propertyId'>,
  since: Date
): Promise<VisitRow | undefined> {
  const [row] = await lastVisit(tx.db).execute({ ...between, since: since.toISOString() })
  return row && asOf(row, tx.clock.now())
}

/** The confirmed visits to one listing that have not ended. Its values are `listingNow`'s. */
export const isConfirmedAtListing = sql`${visits.ownerId} = ${placeholder('ownerId')}
  and ${visits.status} = 'confirmed' and ${visits.propertyId} = ${placeholder('propertyId')}
  and ${visits.slotStart} > ${placeholder('now')}::timestamptz - interval '30 minutes'`

export interface OwnListing {
  id: string
  ownerId: string
}

export const listingNow = (ctx: Context, { id, ownerId }: OwnListing): Record<string, string> => ({
  ownerId,
  propertyId: id,
  now: ctx.clock.now().toISOString()
})

const confirmedVisits = builtOnce((db) =>
  namedVisits(db, isConfirmedAtListing).prepare('confirmed_visits_at_listing')
)

export const confirmedVisitsAt = (ctx: Context, listing: OwnListing): Promise<NamedVisit[]> =>
  confirmedVisits(ctx.db).execute(listingNow(ctx, listing))
