import { eq, sql } from 'drizzle-orm'

import type { VisitSource } from '@/contract/visits'

import type { Context } from '../../context'
import { visitSourceRows } from '../../db/schema/visit-sources'
import { visits } from '../../db/schema/visits'

/** Where the request of a row of `visits` came from. */
export const visitSource = sql<VisitSource>`coalesce((
  select source from visit_sources where visit_sources.request_id = ${visits.requestId}), 'app')`

/** Only a request's first visit sets it: asking again does not change where someone came from. */
export async function recordSource(
  tx: Context,
  visitId: string,
  source: VisitSource
): Promise<void> {
  if (source === 'app') return
  const request = tx.db
    .select({ requestId: visits.requestId, source: sql<VisitSource>`${source}::text`.as('source') })
    .from(visits)
    .where(sql`${eq(visits.id, visitId)} and ${eq(visits.requestId, visits.id)}`)
  await tx.db.insert(visitSourceRows).select(request).onConflictDoNothing()
}
